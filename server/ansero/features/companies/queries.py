from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from ansero.models.companies import Company


async def lock_company(session: AsyncSession, company_id: UUID) -> Company:
    """Serialize changes whose rules span rows, such as stage order or the last administrator."""
    return await session.get_one(
        Company, company_id, with_for_update={"key_share": True}, populate_existing=True
    )
