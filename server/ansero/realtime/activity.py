"""Who is viewing or typing in a conversation. It is relayed between processes, never stored."""

from uuid import UUID

from sqlalchemy import func, select

from ansero.core.context import AppContext
from ansero.core.transactions import open_transaction
from ansero.features.conversations.visibility import VIEWER_IDS
from ansero.models.conversations import Conversation
from ansero.realtime.events import Event
from ansero.realtime.frames import Activity, ActivityEvent

ACTIVITY_CHANNEL = "activity"


async def publish_activity(context: AppContext, activity: Activity) -> None:
    async with open_transaction(context) as session:
        await session.execute(select(func.pg_notify(ACTIVITY_CHANNEL, activity.model_dump_json())))


async def build_activity_event(context: AppContext, payload: str) -> tuple[UUID, Event] | None:
    """Return the company and the event, or None if the sender cannot see the conversation."""
    activity = Activity.model_validate_json(payload)
    statement = select(Conversation.company_id, VIEWER_IDS).where(
        Conversation.id == activity.conversation_id
    )
    async with open_transaction(context) as session:
        row = (await session.execute(statement)).one_or_none()
    if row is None or (activity.user_id and activity.user_id not in row.viewer_ids):
        return None
    recipient_ids = set(row.viewer_ids) - {activity.user_id}
    return row.company_id, Event(ActivityEvent(data=activity).type, activity, recipient_ids)
