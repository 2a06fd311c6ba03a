from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.queries import select_records
from ansero.models.deals import PipelineStage


async def list_stages(session: AsyncSession, company_id: UUID) -> list[PipelineStage]:
    statement = select_records(PipelineStage, company_id).order_by(PipelineStage.position)
    return list(await session.scalars(statement))
