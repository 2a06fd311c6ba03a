from dataclasses import dataclass, field
from datetime import datetime

from ansero.core.context import AppContext
from ansero.models.companies import Company, Queue, Tag
from ansero.models.connections import Connection
from ansero.models.contacts import Contact
from ansero.models.conversations import Conversation
from ansero.models.users import User


@dataclass(frozen=True)
class Demo:
    """The records that earlier seed functions have created, by name."""

    context: AppContext
    now: datetime
    company: Company
    users: dict[str, User] = field(default_factory=dict)
    queues: dict[str, Queue] = field(default_factory=dict)
    tags: dict[str, Tag] = field(default_factory=dict)
    connections: dict[str, Connection] = field(default_factory=dict)
    contacts: dict[str, Contact] = field(default_factory=dict)
    # Each contact's first conversation in the transcripts, by the contact's name.
    conversations: dict[str, Conversation] = field(default_factory=dict)
