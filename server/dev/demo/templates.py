from datetime import timedelta
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from ansero.channels.whatsapp_official.template_payloads import ListedTemplate
from ansero.channels.whatsapp_official.templates import parse_template
from ansero.core.enums import MessageStatus, MessageType
from ansero.features.messages.schemas import MessageCreate
from ansero.features.messages.sending import create_message
from ansero.features.outbox.statuses import advance_status
from ansero.features.templates.queries import select_sendable_templates
from ansero.features.templates.schemas import TemplateSelection
from ansero.features.templates.sync import store_templates
from ansero.models.templates import Template
from dev.demo.records import Demo
from dev.fakes.state import load_templates


async def seed_templates(session: AsyncSession, demo: Demo) -> None:
    connection_id = demo.connections["Main line"].id
    definitions = [parse_template(ListedTemplate.model_validate(item)) for item in load_templates()]
    await store_templates(session, connection_id, definitions, demo.now)

    statement = select_sendable_templates(connection_id).where(Template.name == "follow_up_visit")
    selection = TemplateSelection(
        id=(await session.scalars(statement)).one().id,
        values={"body_1": "Aisha", "body_2": "Dr. Haddad", "body_3": "13:00"},
    )
    request = MessageCreate(client_id=uuid4(), type=MessageType.TEMPLATE, template=selection)
    sent_at = demo.now - timedelta(minutes=57)
    conversation = demo.conversations["Aisha Khan"]
    conversation.unread = 0
    message = await create_message(
        session, demo.users["Ana Reis"], conversation.id, request, sent_at
    )
    message.external_id = uuid4().hex
    await advance_status(session, message, MessageStatus.DELIVERED, sent_at)
