"""The one rule for who receives a notification, by push and on the socket."""

from typing import Any

from sqlalchemy import ColumnElement, any_, case, func, or_, select

from ansero.core.enums import Availability, NotificationKind, Role
from ansero.features.conversations.visibility import build_visibility_condition
from ansero.models.conversations import Conversation
from ansero.models.notifications import Notification
from ansero.models.users import User


def _select_user_ids(*conditions: ColumnElement[bool]) -> ColumnElement[Any]:
    """The ids of the eligible users who meet conditions, or null if there is none."""
    return (
        select(func.array_agg(User.id))
        .where(User.company_id == Notification.company_id, User.active)
        .where(User.id.is_distinct_from(Notification.actor_id))
        .where(or_(Notification.conversation_id.is_(None), build_visibility_condition(User)))
        .where(*conditions)
        .correlate(Notification, Conversation)
        .scalar_subquery()
    )


IS_READ_MESSAGE = (Notification.kind == NotificationKind.MESSAGE) & (Conversation.unread == 0)
NAMED_USER_IDS = _select_user_ids(User.id == any_(Notification.recipient_ids))
ASSIGNEE_IDS = _select_user_ids(User.id == Conversation.assignee_id)
AVAILABLE_MEMBER_IDS = _select_user_ids(
    Conversation.queue_id == any_(User.queue_ids), User.availability == Availability.ONLINE
)
SUPERVISOR_IDS = _select_user_ids(User.role != Role.AGENT)

# A column for a statement over notifications and their conversations. Null means nobody.
RECIPIENT_IDS = case(
    (IS_READ_MESSAGE, None),
    (Notification.recipient_ids.is_not(None), NAMED_USER_IDS),
    else_=func.coalesce(ASSIGNEE_IDS, AVAILABLE_MEMBER_IDS, SUPERVISOR_IDS),
).label("user_ids")
