from collections.abc import Collection, Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from ansero.features.auth.sessions import SESSION_LIFETIME
from ansero.features.notifications.badges import BADGE_COUNT
from ansero.features.notifications.recipients import RECIPIENT_IDS
from ansero.models.contacts import Contact
from ansero.models.conversations import Conversation
from ansero.models.notifications import DeviceToken, Notification
from ansero.models.users import User, UserSession

Actor = aliased(User)

HAS_CONTACT = Contact.id.is_not(None)

# The fields of NotificationRead, and what sending needs besides.
SELECT_NOTIFICATIONS = (
    select(
        Notification.id,
        Notification.company_id,
        Notification.kind,
        Notification.body,
        Notification.conversation_id,
        Notification.message_id,
        Notification.connection_id,
        Notification.channel_key,
        Notification.attempt_count,
        Conversation.channel,
        func.coalesce(Notification.title, Contact.name).label("title"),
        func.coalesce(Contact.name, Actor.name).label("person_name"),
        case((HAS_CONTACT, Contact.photo_url), else_=Actor.photo_url).label("photo_url"),
        case((HAS_CONTACT, Contact.photo_media_id), else_=Actor.photo_media_id).label("photo_id"),
        RECIPIENT_IDS,
    )
    .select_from(Notification)
    .outerjoin(Conversation, Conversation.id == Notification.conversation_id)
    .outerjoin(Contact, Contact.id == Conversation.contact_id)
    .outerjoin(Actor, Actor.id == Notification.actor_id)
)

SELECT_DEVICES = (
    select(DeviceToken.user_id, DeviceToken.token, DeviceToken.platform, BADGE_COUNT)
    .select_from(DeviceToken)
    .join(User, User.id == DeviceToken.user_id)
    .join(UserSession, UserSession.id == DeviceToken.session_id)
    .where(DeviceToken.user_id.in_(bindparam("user_ids")))
    .where(UserSession.last_used_at >= bindparam("min_last_used_at"))
)


async def list_devices(
    session: AsyncSession, user_ids: Collection[UUID], now: datetime
) -> Sequence[Any]:
    parameters = {"user_ids": list(user_ids), "min_last_used_at": now - SESSION_LIFETIME}
    return (await session.execute(SELECT_DEVICES, parameters)).all()
