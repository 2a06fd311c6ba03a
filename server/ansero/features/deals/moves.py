"""Stage changes. Callers lock the stage before its deals."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import EventType
from ansero.core.queries import add_row_lock
from ansero.models.deals import Deal, DealEvent, PipelineStage
from ansero.models.users import User
from ansero.realtime.change_log import record_change


def move_deal(
    session: AsyncSession, deal: Deal, stage: PipelineStage, user: User, now: datetime
) -> None:
    if deal.stage_id != stage.id:
        enter_stage(session, deal, stage, user, now, from_stage_id=deal.stage_id)


def enter_stage(
    session: AsyncSession,
    deal: Deal,
    stage: PipelineStage,
    user: User,
    now: datetime,
    *,
    from_stage_id: UUID | None,
) -> None:
    deal.stage_id = stage.id
    deal.stage_entered_at = now
    deal.closed_at = now if stage.is_closing else None
    event = DealEvent(
        deal_id=deal.id, from_stage_id=from_stage_id, to_stage_id=stage.id, user_id=user.id, at=now
    )
    session.add(event)
    record_change(session, EventType.DEAL_UPDATED, deal)


async def lock_stage_deals(session: AsyncSession, stage: PipelineStage) -> list[Deal]:
    statement = select(Deal).where(Deal.company_id == stage.company_id, Deal.stage_id == stage.id)
    return list(await session.scalars(add_row_lock(statement.order_by(Deal.id), Deal)))
