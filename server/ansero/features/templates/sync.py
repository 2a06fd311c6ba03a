"""Keeps a connection's templates equal to those in its account."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.channels.registry import get_capabilities
from ansero.channels.templates import TemplateSource
from ansero.core.context import AppContext
from ansero.core.enums import EventType
from ansero.core.jobs import JobType, enqueue_job
from ansero.core.queries import get_record
from ansero.core.template_content import TemplateDefinition
from ansero.core.transactions import open_transaction
from ansero.features.connections.adapters import create_adapter
from ansero.features.connections.errors import translate_channel_errors
from ansero.features.connections.queries import lock_connection_unscoped
from ansero.models.connections import Connection
from ansero.models.templates import Template
from ansero.realtime.change_log import record_change, record_removal


async def sync_templates(context: AppContext, connection_id: UUID) -> None:
    async with open_transaction(context) as session:
        connection = await session.get_one(Connection, connection_id)
    if connection.archived_at:
        return
    adapter = create_adapter(context, connection)
    if not isinstance(adapter, TemplateSource):
        return
    fetched_at = context.clock()
    definitions = await adapter.fetch_templates()
    async with open_transaction(context) as session:
        await store_templates(session, connection_id, definitions, fetched_at)


SYNC_TEMPLATES = JobType("sync_templates", sync_templates)


def enqueue_template_sync(session: AsyncSession, connection: Connection, now: datetime) -> None:
    if get_capabilities(connection.channel).has_templates:
        enqueue_job(session, SYNC_TEMPLATES, connection.id, now)


async def refresh_templates(context: AppContext, company_id: UUID, connection_id: UUID) -> None:
    async with open_transaction(context) as session:
        await get_record(session, Connection, company_id, connection_id)
    with translate_channel_errors():
        await sync_templates(context, connection_id)


async def store_templates(
    session: AsyncSession,
    connection_id: UUID,
    definitions: list[TemplateDefinition],
    fetched_at: datetime,
) -> None:
    """Of two overlapping syncs, the one that started later wins."""
    connection = await lock_connection_unscoped(session, connection_id)
    templates = await session.scalars(
        select(Template).where(Template.connection_id == connection_id)
    )
    unlisted_templates = {(item.name, item.language): item for item in templates}
    if any(template.fetched_at > fetched_at for template in unlisted_templates.values()):
        return
    # A template can appear on two pages if the list changes between the requests.
    for key, definition in {(item.name, item.language): item for item in definitions}.items():
        template = unlisted_templates.pop(key, None) or Template(
            id=uuid4(), company_id=connection.company_id, connection_id=connection_id
        )
        template.fetched_at = fetched_at
        _apply_definition(session, template, definition)
    for template in unlisted_templates.values():
        record_removal(session, EventType.TEMPLATE_UPDATED, template)
        await session.delete(template)


def _apply_definition(
    session: AsyncSession, template: Template, definition: TemplateDefinition
) -> None:
    changes = {name: value for name, value in definition if getattr(template, name) != value}
    for name, value in changes.items():
        setattr(template, name, value)
    if changes:
        session.add(template)
        record_change(session, EventType.TEMPLATE_UPDATED, template)
