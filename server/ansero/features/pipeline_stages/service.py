from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import EventType
from ansero.core.errors import DestinationRequiredError, DuplicateNameError, InvalidRequestError
from ansero.core.queries import get_record, lock_record
from ansero.features.companies.queries import lock_company
from ansero.features.deals.moves import lock_stage_deals, move_deal
from ansero.features.pipeline_stages.errors import LastStageError
from ansero.features.pipeline_stages.queries import list_stages
from ansero.features.pipeline_stages.schemas import StageCreate, StageUpdate
from ansero.models.deals import PipelineStage
from ansero.models.users import User
from ansero.realtime.change_log import record_change, record_removal


async def create_stage(
    session: AsyncSession, company_id: UUID, request: StageCreate
) -> PipelineStage:
    await lock_company(session, company_id)
    other_stages = await list_stages(session, company_id)
    stage = PipelineStage(
        id=uuid4(), company_id=company_id, **request.model_dump(exclude={"position"})
    )
    _validate_stage(stage, other_stages)
    index = (
        _get_default_index(stage, other_stages) if request.position is None else request.position
    )
    session.add(stage)
    _renumber_stages(session, [*other_stages[:index], stage, *other_stages[index:]])
    return stage


async def update_stage(
    session: AsyncSession, company_id: UUID, stage_id: UUID, request: StageUpdate, now: datetime
) -> PipelineStage:
    stage, other_stages = await _lock_stage(session, company_id, stage_id)
    was_closing = stage.is_closing
    for field_name, value in request.model_dump(exclude_none=True).items():
        setattr(stage, field_name, value)
    _validate_stage(stage, other_stages)
    index = stage.position
    _renumber_stages(session, [*other_stages[:index], stage, *other_stages[index:]])
    record_change(session, EventType.STAGE_UPDATED, stage)
    if stage.is_closing != was_closing:
        for deal in await lock_stage_deals(session, stage):
            deal.closed_at = None if was_closing else now
            record_change(session, EventType.DEAL_UPDATED, deal)
    return stage


async def delete_stage(
    session: AsyncSession, admin: User, stage_id: UUID, destination_id: UUID | None, now: datetime
) -> None:
    stage, other_stages = await _lock_stage(session, admin.company_id, stage_id)
    if not other_stages:
        raise LastStageError("a pipeline needs at least 1 stage")
    deals = await lock_stage_deals(session, stage)
    if destination_id is not None and destination_id != stage.id:
        destination = await get_record(session, PipelineStage, admin.company_id, destination_id)
        for deal in deals:
            move_deal(session, deal, destination, admin, now)
    elif deals:
        raise DestinationRequiredError(
            f"destination_id must be another stage, because this one has {len(deals)} deals"
        )
    stage.archived_at = now
    record_removal(session, EventType.STAGE_UPDATED, stage)
    _renumber_stages(session, other_stages)


async def _lock_stage(
    session: AsyncSession, company_id: UUID, stage_id: UUID
) -> tuple[PipelineStage, list[PipelineStage]]:
    """Return the stage and, in order, the company's other stages."""
    await lock_company(session, company_id)
    stage = await lock_record(session, PipelineStage, company_id, stage_id)
    return stage, [other for other in await list_stages(session, company_id) if other is not stage]


def _validate_stage(stage: PipelineStage, other_stages: list[PipelineStage]) -> None:
    if stage.is_won and stage.is_lost:
        raise InvalidRequestError("is_won and is_lost must not both be true")
    if any(other.name.casefold() == stage.name.casefold() for other in other_stages):
        raise DuplicateNameError(f"stage name {stage.name!r} is already in use")


def _get_default_index(stage: PipelineStage, other_stages: list[PipelineStage]) -> int:
    """An open stage follows the last open one. A won or lost stage goes last."""
    if stage.is_closing:
        return len(other_stages)
    return max((other.position + 1 for other in other_stages if not other.is_closing), default=0)


def _renumber_stages(session: AsyncSession, stages: list[PipelineStage]) -> None:
    for position, stage in enumerate(stages):
        if stage.position != position:
            stage.position = position
            record_change(session, EventType.STAGE_UPDATED, stage)
