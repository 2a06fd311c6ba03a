"""The number on the app's icon: the sum of the Inbox and Team chat tabs' badges."""

from sqlalchemy import case, exists, func, select

from ansero.core.enums import ConversationStatus, DevicePlatform
from ansero.features.team_chat.membership import build_membership_condition
from ansero.models.conversations import Conversation
from ansero.models.notifications import DeviceToken
from ansero.models.team_chat import TeamChannel, TeamMessage, TeamReadMark
from ansero.models.users import User

UNREAD_CONVERSATION_COUNT = (
    select(func.count())
    .where(Conversation.assignee_id == User.id, Conversation.unread > 0)
    .where(Conversation.status == ConversationStatus.OPEN)
    .correlate(User)
    .scalar_subquery()
)
HAS_UNREAD_TEAM_MESSAGE = (
    exists()
    .where(TeamMessage.company_id == User.company_id, TeamMessage.channel_key == TeamChannel.key)
    .where(TeamMessage.sequence_number > func.coalesce(TeamReadMark.sequence_number, 0))
    .where(TeamMessage.author_id != User.id)
    .correlate_except(TeamMessage)
)
UNREAD_TEAM_CHANNEL_COUNT = (
    select(func.count().filter(HAS_UNREAD_TEAM_MESSAGE))
    .select_from(TeamChannel)
    .outerjoin(
        TeamReadMark,
        (TeamReadMark.user_id == User.id) & (TeamReadMark.channel_key == TeamChannel.key),
    )
    .where(TeamChannel.company_id == User.company_id)
    .where(build_membership_condition(User, TeamChannel.key))
    .correlate(User)
    .scalar_subquery()
)

# A column for a statement over device tokens and their users. Only iOS pushes carry a badge.
BADGE_COUNT = case(
    (
        DeviceToken.platform == DevicePlatform.IOS,
        UNREAD_CONVERSATION_COUNT + UNREAD_TEAM_CHANNEL_COUNT,
    ),
    else_=0,
).label("badge_count")
