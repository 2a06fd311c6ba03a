from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from ansero.core.errors import NotFoundError
from ansero.core.pagination import CursorCodec
from ansero.core.queries import select_records
from ansero.core.schemas import Page
from ansero.features.deals.schemas import DealQuery, DealRead, StageTotal
from ansero.models.deals import Deal, DealSubtotal, PipelineStage

CURSOR_CODEC = CursorCodec(tuple[datetime, UUID])


async def list_deals(session: AsyncSession, company_id: UUID, query: DealQuery) -> Page[DealRead]:
    filters = query.model_dump(include={"stage_id", "owner_id", "contact_id"}, exclude_none=True)
    statement = (
        select_records(Deal, company_id)
        .filter_by(**filters)
        .order_by(Deal.stage_entered_at.desc(), Deal.id.desc())
        .limit(query.limit + 1)
    )
    if query.cursor:
        cursor_key = CURSOR_CODEC.decode_cursor(query.cursor)
        statement = statement.where(tuple_(Deal.stage_entered_at, Deal.id) < cursor_key)
    deals, next_cursor = CURSOR_CODEC.split_page(
        (await session.scalars(statement)).all(),
        query.limit,
        lambda deal: (deal.stage_entered_at, deal.id),
    )
    return Page[DealRead](items=deals, next_cursor=next_cursor)


async def list_stage_totals(
    session: AsyncSession, company_id: UUID, *, owner_id: UUID | None
) -> Page[StageTotal]:
    """A stage without deals is left out."""
    deal_count = func.sum(DealSubtotal.deal_count).label("deal_count")
    total_value = func.sum(DealSubtotal.total_value).label("total_value")
    statement = (
        select(DealSubtotal.stage_id, deal_count, total_value)
        .where(DealSubtotal.company_id == company_id)
        .group_by(DealSubtotal.stage_id)
        .having(deal_count > 0)
    )
    if owner_id:
        statement = statement.where(DealSubtotal.owner_id == owner_id)
    return Page[StageTotal](items=(await session.execute(statement)).all())


async def get_deal_with_history(session: AsyncSession, company_id: UUID, deal_id: UUID) -> Deal:
    deal = await session.scalar(
        select_records(Deal, company_id)
        .where(Deal.id == deal_id)
        .options(selectinload(Deal.history))
        .execution_options(populate_existing=True)
    )
    if deal is None:
        raise NotFoundError(f"Deal {deal_id} not found")
    return deal


async def lock_target_stage(
    session: AsyncSession, company_id: UUID, stage_id: UUID
) -> PipelineStage:
    """FOR SHARE keeps the stage from being deleted while a deal enters it."""
    statement = select_records(PipelineStage, company_id).where(PipelineStage.id == stage_id)
    stage = await session.scalar(statement.with_for_update(read=True))
    if stage is None:
        raise NotFoundError(f"PipelineStage {stage_id} not found")
    return stage
