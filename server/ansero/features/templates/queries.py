from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import TemplateApproval
from ansero.core.queries import select_records
from ansero.models.connections import Connection
from ansero.models.templates import Template


async def list_templates(session: AsyncSession, company_id: UUID) -> Sequence[Template]:
    statement = (
        select_records(Template, company_id)
        .join(Connection, Connection.id == Template.connection_id)
        .where(Connection.archived_at.is_(None))
        .order_by(Template.name, Template.language)
    )
    return (await session.scalars(statement)).all()


def select_sendable_templates(connection_id: UUID) -> Select[Template]:
    return select(Template).where(
        Template.connection_id == connection_id,
        Template.approval == TemplateApproval.APPROVED,
        Template.is_supported,
    )
