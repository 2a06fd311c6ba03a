from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from ansero.api.dependencies import NowDep, SessionDep, UserDep
from ansero.core.schemas import Page
from ansero.features.deals import queries, service
from ansero.features.deals.schemas import (
    DealCreate,
    DealDetail,
    DealQuery,
    DealRead,
    DealUpdate,
    StageTotal,
)
from ansero.models.deals import Deal

router = APIRouter(prefix="/deals", tags=["deals"])


@router.get("")
async def list_deals(
    query: Annotated[DealQuery, Query()], session: SessionDep, user: UserDep
) -> Page[DealRead]:
    return await queries.list_deals(session, user.company_id, query)


@router.get("/totals")
async def list_stage_totals(
    session: SessionDep, user: UserDep, owner_id: UUID | None = None
) -> Page[StageTotal]:
    return await queries.list_stage_totals(session, user.company_id, owner_id=owner_id)


@router.post("", response_model=DealDetail, status_code=HTTPStatus.CREATED)
async def create_deal(body: DealCreate, session: SessionDep, user: UserDep, now: NowDep) -> Deal:
    return await service.create_deal(session, user, body, now)


@router.get("/{deal_id}", response_model=DealDetail)
async def get_deal(deal_id: UUID, session: SessionDep, user: UserDep) -> Deal:
    return await queries.get_deal_with_history(session, user.company_id, deal_id)


@router.patch("/{deal_id}", response_model=DealDetail)
async def update_deal(
    deal_id: UUID, body: DealUpdate, session: SessionDep, user: UserDep, now: NowDep
) -> Deal:
    return await service.update_deal(session, user, deal_id, body, now)


@router.delete("/{deal_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_deal(deal_id: UUID, session: SessionDep, user: UserDep) -> None:
    await service.delete_deal(session, user.company_id, deal_id)
