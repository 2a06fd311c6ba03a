from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import EventType
from ansero.core.errors import ConflictError
from ansero.core.queries import find_record_by_client_id, get_record, lock_record
from ansero.core.transactions import flush_unique
from ansero.features.deals.moves import enter_stage, move_deal
from ansero.features.deals.queries import get_deal_with_history, lock_target_stage
from ansero.features.deals.schemas import DealCreate, DealUpdate
from ansero.features.users.queries import get_active_user
from ansero.models.contacts import Contact
from ansero.models.deals import Deal
from ansero.models.users import User
from ansero.realtime.change_log import record_change, record_removal


async def create_deal(
    session: AsyncSession, user: User, request: DealCreate, now: datetime
) -> Deal:
    company_id = user.company_id
    if await find_record_by_client_id(session, Deal, company_id, request.id):
        return await get_deal_with_history(session, company_id, request.id)
    stage = await lock_target_stage(session, company_id, request.stage_id)
    owner = await get_active_user(session, company_id, request.owner_id or user.id)
    deal = Deal(
        **request.model_dump(exclude={"contact_id", "owner_id"}),
        company_id=company_id,
        contact=await get_record(session, Contact, company_id, request.contact_id),
        owner_id=owner.id,
        created_at=now,
        stage_entered_at=now,
    )
    session.add(deal)
    await flush_unique(session, ConflictError(f"id {request.id} is already in use"))
    enter_stage(session, deal, stage, user, now, from_stage_id=None)
    return await get_deal_with_history(session, company_id, deal.id)


async def update_deal(
    session: AsyncSession, user: User, deal_id: UUID, request: DealUpdate, now: datetime
) -> Deal:
    company_id = user.company_id
    stage = None
    if request.stage_id:
        stage = await lock_target_stage(session, company_id, request.stage_id)
    deal = await lock_record(session, Deal, company_id, deal_id)
    if request.owner_id and request.owner_id != deal.owner_id:
        deal.owner_id = (await get_active_user(session, company_id, request.owner_id)).id
    fields = request.model_dump(include={"title", "value", "notes"}, exclude_none=True)
    for field_name, value in fields.items():
        setattr(deal, field_name, value)
    if stage:
        move_deal(session, deal, stage, user, now)
    record_change(session, EventType.DEAL_UPDATED, deal)
    return await get_deal_with_history(session, company_id, deal.id)


async def delete_deal(session: AsyncSession, company_id: UUID, deal_id: UUID) -> None:
    deal = await lock_record(session, Deal, company_id, deal_id)
    record_removal(session, EventType.DEAL_UPDATED, deal)
    await session.delete(deal)
