from fastapi import APIRouter

from ansero.api.dependencies import NowDep, SessionDep, SupervisorDep
from ansero.features.reports import live, service
from ansero.features.reports.schemas import LivePanelRead, ReportPeriod, ReportRead

router = APIRouter(prefix="/reports", tags=["reports"])


@router.get("")
async def get_report(
    session: SessionDep, user: SupervisorDep, now: NowDep, period: ReportPeriod = ReportPeriod.TODAY
) -> ReportRead:
    return await service.build_report(session, user.company_id, period, now)


@router.get("/live")
async def get_live_panel(session: SessionDep, user: SupervisorDep, now: NowDep) -> LivePanelRead:
    return await live.build_live_panel(session, user.company_id, now)
