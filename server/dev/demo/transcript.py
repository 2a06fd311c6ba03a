"""The format of transcripts/*.toml. Users are named by their first names."""

import re
import tomllib
from datetime import timedelta
from pathlib import Path
from typing import Annotated

from pydantic import BaseModel, BeforeValidator, ConfigDict

from ansero.core.content import MessageDetails
from ansero.core.enums import MessageStatus, MessageType

TRANSCRIPT_DIRECTORY = Path(__file__).with_name("transcripts")
DURATION_UNITS = {"d": "days", "h": "hours", "m": "minutes"}


def parse_duration(text: str) -> timedelta:
    """Parse text such as "1d 2h 30m"."""
    parts = re.findall(r"(\d+)([dhm])", text)
    return timedelta(**{DURATION_UNITS[unit]: int(count) for count, unit in parts})


class BaseStep(BaseModel):
    model_config = ConfigDict(extra="forbid")

    # The time before now. Without it, the step closely follows the previous one.
    ago: Annotated[timedelta, BeforeValidator(parse_duration)] | None = None


class MessageStep(BaseStep):
    type: MessageType = MessageType.TEXT
    # The start of an earlier message's text.
    quote: str | None = None
    # A file name in attachments/.
    file: str | None = None
    voice_seconds: int | None = None


class InboundStep(MessageStep):
    customer: str
    details: MessageDetails | None = None


class ReplyStep(MessageStep):
    reply: str
    by: str
    buttons: list[str] = []
    status: MessageStatus = MessageStatus.READ
    failure: str | None = None


class NoteStep(BaseStep):
    note: str
    by: str


class EditStep(BaseStep):
    """The author edits the latest message."""

    edit: str


class ReactionStep(BaseStep):
    """A user, or else the customer, reacts to the latest message."""

    react: str
    by: str | None = None


class AssignStep(BaseStep):
    assign: str
    by: str | None = None


class TransferStep(BaseStep):
    transfer: str
    by: str


class TagStep(BaseStep):
    tag: str
    by: str


class ResolveStep(BaseStep):
    resolved_by: str
    rating: int | None = None


Step = (
    InboundStep
    | ReplyStep
    | NoteStep
    | EditStep
    | ReactionStep
    | AssignStep
    | TransferStep
    | TagStep
    | ResolveStep
)


class Transcript(BaseModel):
    model_config = ConfigDict(extra="forbid")

    name: str
    connection: str = "Main line"
    phone: str | None = None
    username: str | None = None
    has_check_ins: bool = False
    steps: list[Step]


def load_transcripts() -> list[Transcript]:
    return [
        Transcript.model_validate(conversation)
        for path in sorted(TRANSCRIPT_DIRECTORY.glob("*.toml"))
        for conversation in tomllib.loads(path.read_text("utf-8"))["conversations"]
    ]
