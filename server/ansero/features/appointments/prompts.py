"""What a confirmation request says, and in which conversation."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from ansero.core.content import Interactive, InteractiveOption
from ansero.core.enums import MessageType
from ansero.features.appointments.answers import OPTION_TITLES
from ansero.features.appointments.errors import ConfirmationWindowClosedError
from ansero.features.messages.rules import is_reply_window_open
from ansero.features.messages.schemas import MessageContent
from ansero.models.appointments import Appointment
from ansero.models.conversations import Conversation


@dataclass(frozen=True)
class Prompt:
    conversation_id: UUID
    content: MessageContent


def build_prompt(
    conversations: Sequence[Conversation],
    appointment: Appointment,
    local_start: datetime,
    *,
    send_at: datetime,
) -> Prompt:
    """Use the first of conversations whose reply window is open at send_at."""
    for conversation in conversations:
        if is_reply_window_open(conversation, send_at):
            return Prompt(conversation.id, _build_buttons_content(appointment, local_start))
    raise ConfirmationWindowClosedError(
        f"Contact {appointment.contact_id} has no open reply window at {send_at}"
    )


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
