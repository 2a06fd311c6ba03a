from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement

from ansero.core.context import AppContext
from ansero.core.enums import Direction
from ansero.core.transactions import open_transaction
from ansero.features.conversations.schemas import ConversationRead
from ansero.features.messages.schemas import MessageRead
from ansero.features.webchat import history, limits, queries
from ansero.features.webchat.schemas import MessageFrame, TypingFrame, VisitorFrame
from ansero.features.webchat.visitors import Visitor
from ansero.models.conversations import Conversation
from ansero.models.messages import Message
from ansero.realtime.activity import publish_activity
from ansero.realtime.events import Event
from ansero.realtime.frames import Activity, ActivityState, CloseCode, PingFrame
from ansero.realtime.subscriber import Subscriber
from ansero.realtime.user_subscriber import PONG_FRAME


class VisitorSubscriber(Subscriber):
    """Never forwards a team event. An event only triggers a read through the visitor's query."""

    def __init__(
        self, context: AppContext, visitor: Visitor, conversation: Conversation | None
    ) -> None:
        super().__init__(visitor.connection.company_id, visitor.id)
        self._context = context
        self._visitor = visitor
        self._conversation_id = conversation.id if conversation else None
        self._read_sequence_number = conversation.last_read_sequence_number if conversation else 0
        self._typing_user_id: UUID | None = None
        self._is_visitor_typing = False
        self._typing_published_at: datetime | None = None

    def handle_event(self, event: Event) -> None:
        start_task = self._context.background.start_task
        match data := event.data:
            case MessageRead() if data.conversation_id == self._conversation_id:
                if queries.is_public_message(data.direction, data.status):
                    start_task(self._queue_latest_message(Message.id == data.id))
            case MessageRead(external_id=str(external_id)):
                if external_id.startswith(self._visitor.message_id_prefix):
                    # The message has created a conversation, which the next socket finds.
                    self.request_close(CloseCode.RESYNC)
            case ConversationRead() if data.id == self._conversation_id:
                start_task(self._queue_read_receipt())
            case Activity() if data.conversation_id == self._conversation_id and data.user_id:
                self._queue_agent_typing(data)

    async def handle_frame(self, text: str) -> None:
        match VisitorFrame.model_validate_json(text).root:
            case PingFrame():
                self.queue_frame(PONG_FRAME)
            case TypingFrame(is_typing=is_typing):
                await self._publish_visitor_typing(is_typing)

    async def _queue_latest_message(self, condition: ColumnElement[bool]) -> None:
        try:
            messages = await history.list_messages(self._context, self._visitor, condition, limit=1)
        except Exception:
            self.request_close(CloseCode.RESYNC)
            raise
        for message in messages:
            self.queue_frame(MessageFrame(data=message).model_dump_json())

    async def _queue_read_receipt(self) -> None:
        """The widget treats every message before a read one as read."""
        conversation = await _load_conversation(self._context, self._visitor)
        if conversation and conversation.last_read_sequence_number > self._read_sequence_number:
            is_newly_read = Message.sequence_number.between(
                self._read_sequence_number + 1, conversation.last_read_sequence_number
            )
            self._read_sequence_number = conversation.last_read_sequence_number
            await self._queue_latest_message(is_newly_read & (Message.direction == Direction.IN))

    def _queue_agent_typing(self, activity: Activity) -> None:
        is_typing = activity.state == ActivityState.TYPING and activity.is_reply
        if is_typing or activity.user_id == self._typing_user_id:
            self._typing_user_id = activity.user_id if is_typing else None
            self.queue_frame(TypingFrame(is_typing=is_typing).model_dump_json())

    async def _publish_visitor_typing(self, is_typing: bool) -> None:
        now = self._context.clock()
        published_at = self._typing_published_at
        is_due = published_at is None or now - published_at >= limits.MIN_TYPING_INTERVAL
        if self._conversation_id is None or not (is_due if is_typing else self._is_visitor_typing):
            return
        self._is_visitor_typing = is_typing
        if is_typing:
            self._typing_published_at = now
        state = ActivityState.TYPING if is_typing else ActivityState.LEFT
        activity = Activity(conversation_id=self._conversation_id, user_id=None, state=state)
        await publish_activity(self._context, activity)


async def create_visitor_subscriber(context: AppContext, visitor: Visitor) -> VisitorSubscriber:
    return VisitorSubscriber(context, visitor, await _load_conversation(context, visitor))


async def _load_conversation(context: AppContext, visitor: Visitor) -> Conversation | None:
    async with open_transaction(context) as session:
        return await queries.find_visitor_conversation(session, visitor)
