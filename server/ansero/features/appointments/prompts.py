"""What a confirmation request says, and in which conversation."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.content import Interactive, InteractiveOption
from ansero.core.enums import MessageType
from ansero.core.template_content import TemplateButton
from ansero.features.appointments.answers import OPTION_TITLES
from ansero.features.appointments.errors import ConfirmationWindowClosedError
from ansero.features.messages.rules import is_reply_window_open
from ansero.features.messages.schemas import MessageContent
from ansero.features.templates.queries import select_sendable_templates
from ansero.features.templates.schemas import TemplateSelection
from ansero.models.appointments import Appointment
from ansero.models.conversations import Conversation
from ansero.models.templates import Template

TEMPLATE_NAME = "appointment_confirmation"
TEMPLATE_BUTTONS = [TemplateButton(kind="quick_reply", title=title) for title in OPTION_TITLES]
# The contact, the professional and the start.
TEMPLATE_KEYS = ["body_1", "body_2", "body_3"]


@dataclass(frozen=True)
class Prompt:
    conversation_id: UUID
    content: MessageContent


async def build_prompt(
    session: AsyncSession,
    conversations: Sequence[Conversation],
    appointment: Appointment,
    local_start: datetime,
    *,
    send_at: datetime,
) -> Prompt:
    """Use the first of conversations whose reply window is open at send_at, or else a template."""
    for conversation in conversations:
        if is_reply_window_open(conversation, send_at):
            return Prompt(conversation.id, _build_buttons_content(appointment, local_start))
    for conversation in conversations:
        if template := await _find_template(session, conversation.connection_id):
            values = [
                conversation.contact.name,
                appointment.professional_name,
                _format_start(local_start),
            ]
            return Prompt(conversation.id, _build_template_content(template, values))
    raise ConfirmationWindowClosedError(
        f"Contact {appointment.contact_id} has no open reply window at {send_at}"
    )


async def _find_template(session: AsyncSession, connection_id: UUID) -> Template | None:
    statement = select_sendable_templates(connection_id).where(
        Template.name == TEMPLATE_NAME, Template.header_media_type.is_(None)
    )
    for template in await session.scalars(statement.order_by(Template.language)):
        keys = [variable.key for variable in template.variables]
        if keys == TEMPLATE_KEYS and template.buttons == TEMPLATE_BUTTONS:
            return template
    return None


def _build_template_content(template: Template, values: list[str]) -> MessageContent:
    values_by_key = dict(zip(TEMPLATE_KEYS, values, strict=True))
    selection = TemplateSelection(id=template.id, values=values_by_key)
    return MessageContent(type=MessageType.TEMPLATE, template=selection)


def _build_buttons_content(appointment: Appointment, local_start: datetime) -> MessageContent:
    body = (
        f"Please confirm your appointment with {appointment.professional_name}"
        f" on {_format_start(local_start)}."
    )
    options = [InteractiveOption(title=title) for title in OPTION_TITLES]
    return MessageContent(
        type=MessageType.INTERACTIVE,
        body=body,
        interactive=Interactive(kind="buttons", options=options),
    )


def _format_start(local_start: datetime) -> str:
    return f"{local_start:%A} {local_start.day} {local_start:%B} at {local_start:%H:%M}"
