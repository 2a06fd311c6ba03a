from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from ansero.core.content import MessagePreview
from ansero.core.enums import Channel, ConversationEventType, ConversationStatus
from ansero.core.schemas import PageQuery, RequestModel, ResponseModel, SequenceNumber, Timestamp
from ansero.features.contacts.schemas import ContactSummary

MAX_FILTER_VALUE_COUNT = 100
MAX_TAB_COUNT = 1000

TabCount = Annotated[int, Field(le=MAX_TAB_COUNT, description="Counting stops at the maximum.")]


class InboxTab(StrEnum):
    MINE = auto()
    QUEUE = auto()
    ALL = auto()


class InboxQuery(PageQuery):
    tab: InboxTab | None = Field(
        default=None,
        description="Ignored with q, status, assignee_id or resolved_since, which reach past it.",
    )
    q: str = Field(default="", max_length=200)
    status: list[ConversationStatus] = Field(default=[], max_length=MAX_FILTER_VALUE_COUNT)
    channel: list[Channel] = Field(default=[], max_length=MAX_FILTER_VALUE_COUNT)
    queue_id: list[UUID] = Field(default=[], max_length=MAX_FILTER_VALUE_COUNT)
    assignee_id: list[UUID] = Field(default=[], max_length=MAX_FILTER_VALUE_COUNT)
    tag_id: list[UUID] = Field(default=[], max_length=MAX_FILTER_VALUE_COUNT)
    contact_id: UUID | None = None
    unread: bool = False
    unanswered: bool = False
    without_queue: bool = False
    resolved_since: Timestamp | None = None


class AssignRequest(RequestModel):
    assignee_id: UUID | None = Field(description="Null returns the conversation to its queue.")
    is_claim: bool = Field(
        default=False, description="Refuse, whatever the role, if a colleague has the conversation."
    )


class TransferRequest(RequestModel):
    queue_id: UUID


class ResolveRequest(RequestModel):
    last_seen_sequence_number: SequenceNumber | None = Field(
        default=None, description="Refuse if the customer has written after this position."
    )
    request_rating: bool = True
    require_unclaimed: bool = Field(
        default=False, description="Refuse if a colleague has the conversation."
    )


class TagsUpdate(RequestModel):
    """A difference, so that a queued update keeps the tags that colleagues changed meanwhile."""

    added_ids: set[UUID] = Field(default=set(), max_length=MAX_FILTER_VALUE_COUNT)
    removed_ids: set[UUID] = Field(default=set(), max_length=MAX_FILTER_VALUE_COUNT)


class ReadRequest(RequestModel):
    last_seen_sequence_number: SequenceNumber


class SearchMatch(ResponseModel):
    message_id: UUID
    excerpt: str


class ConversationRead(ResponseModel):
    id: UUID
    version: int
    company_id: UUID
    contact_id: UUID
    contact: ContactSummary
    connection_id: UUID
    channel: Channel
    queue_id: UUID | None
    assignee_id: UUID | None
    status: ConversationStatus
    waiting_since: datetime | None
    tag_ids: list[UUID]
    unread: int
    is_unanswered: bool
    last_message: MessagePreview | None
    last_message_at: datetime
    last_customer_message_at: datetime | None
    last_sequence_number: int
    last_inbound_sequence_number: int
    first_response_at: datetime | None
    resolved_at: datetime | None
    rating: int | None
    search_match: SearchMatch | None = None


class InboxCounts(ResponseModel):
    mine: TabCount
    queue: TabCount
    all: TabCount
    unread: int = Field(description="The user's open conversations that have unread messages.")
    has_conversations: bool = Field(description="Whether the user can see any, even resolved.")


class ConversationEventRead(ResponseModel):
    id: UUID
    conversation_id: UUID
    sequence_number: int
    type: ConversationEventType
    actor_id: UUID | None
    subject_name: str | None
    rating: int | None
    created_at: datetime
