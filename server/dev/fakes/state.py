"""What the outside services hold in memory: customers' chats, files, mail and pushes."""

import tomllib
from collections import defaultdict
from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import datetime
from pathlib import Path
from typing import Any, Literal, NamedTuple
from uuid import uuid4

from pydantic import BaseModel, Field

from ansero.core.clock import Clock, get_utc_now

TEMPLATES_PATH = Path(__file__).parent / "whatsapp" / "templates.toml"

Sender = Literal["customer", "company"]


class ChatKey(NamedTuple):
    # The connection's external_id.
    account_id: str
    # An E.164 phone on WhatsApp, the channel's user id elsewhere.
    customer_id: str


class ChatOption(BaseModel):
    id: str
    title: str


class ChatMessage(BaseModel):
    """A message as the customer's own app shows it. id is the channel's message id."""

    id: str
    sender: Sender = "company"
    type: str = "text"
    body: str | None = None
    reply_to_id: str | None = None
    options: list[ChatOption] = []
    media_url: str | None = None
    # Set for the file in a template's header.
    media_type: str | None = None
    reactions: dict[Sender, str] = {}
    is_edited: bool = False
    is_read: bool = False
    sent_at: datetime = Field(default_factory=get_utc_now)


class CapturedMessage(BaseModel):
    kind: Literal["mail", "push"]
    # An e-mail address or a device token.
    recipient: str
    title: str
    body: str
    data: dict[str, Any] = {}
    sent_at: datetime = Field(default_factory=get_utc_now)


@dataclass(frozen=True)
class FakeFile:
    content: bytes
    mime_type: str
    name: str | None = None
    id: str = field(default_factory=lambda: uuid4().hex)

    @property
    def path(self) -> str:
        return f"/files/{self.id}"


def load_templates() -> list[dict[str, Any]]:
    return list(tomllib.loads(TEMPLATES_PATH.read_text(encoding="utf-8"))["templates"])


class FakeState:
    def __init__(self, base_url: str = "https://fakes.test", clock: Clock = get_utc_now) -> None:
        self.base_url = base_url
        self.clock = clock
        self.chats: defaultdict[ChatKey, list[ChatMessage]] = defaultdict(list)
        self.messages: dict[str, ChatMessage] = {}
        self.files: dict[str, FakeFile] = {}
        # Messenger and Instagram profiles by user id.
        self.profiles: dict[str, dict[str, str]] = {}
        self.gateway_sessions: dict[str, dict[str, Any]] = {}
        self.templates = load_templates()
        self.captured_messages: list[CapturedMessage] = []
        # Without a listener the fakes only answer requests and send no webhook.
        self.delivery_listeners: list[Callable[[ChatKey, ChatMessage], object]] = []

    def add_message(self, key: ChatKey, message: ChatMessage) -> None:
        self.chats[key].append(message)
        self.messages[message.id] = message

    def deliver_message(self, key: ChatKey, message: ChatMessage) -> None:
        self.add_message(key, message)
        for notify_listener in self.delivery_listeners:
            notify_listener(key, message)

    def edit_message(self, message_id: str, body: str) -> None:
        if message := self.messages.get(message_id):
            message.body = body
            message.is_edited = True

    def delete_message(self, message_id: str) -> None:
        if message := self.messages.get(message_id):
            message.type = "deleted"
            message.body = None
            message.media_url = None

    def set_reaction(self, message_id: str, sender: Sender, emoji: str | None) -> None:
        if message := self.messages.get(message_id):
            message.reactions.pop(sender, None)
            if emoji:
                message.reactions[sender] = emoji

    def mark_read(self, message_id: str) -> None:
        if message := self.messages.get(message_id):
            message.is_read = True

    def add_file(self, file: FakeFile) -> FakeFile:
        self.files[file.id] = file
        return file
