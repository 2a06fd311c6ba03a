"""What causes a notification, and its wording. Each adds one INSERT to the caller's transaction."""

from collections.abc import Collection
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import NotificationKind
from ansero.core.transactions import run_after_commit
from ansero.features.notifications.dispatch import dispatch_notifications
from ansero.features.notifications.previews import format_preview, truncate_text
from ansero.models.connections import Connection
from ansero.models.conversations import Conversation
from ansero.models.messages import Message
from ansero.models.notifications import Notification
from ansero.models.users import User


def notify_inbound_message(
    session: AsyncSession, message: Message, *, deferred_until: datetime | None
) -> None:
    _add_notification(
        session,
        message.company_id,
        NotificationKind.MESSAGE,
        _format_message(message),
        conversation_id=message.conversation_id,
        next_attempt_at=deferred_until,
    )


async def release_deferred_notifications(session: AsyncSession, conversation_id: UUID) -> None:
    await session.execute(
        update(Notification)
        .where(Notification.conversation_id == conversation_id, Notification.attempt_count == 0)
        .values(next_attempt_at=None)
    )
    run_after_commit(session, dispatch_notifications)


def notify_owner_change(
    session: AsyncSession, conversation: Conversation, actor: User, queue_name: str | None = None
) -> None:
    """Call after the change. queue_name is the destination of a transfer."""
    if conversation.assignee_id == actor.id:
        return
    if conversation.assignee_id:
        body = f"{actor.name} assigned this conversation to you"
    elif queue_name:
        body = f"{actor.name} transferred this conversation to {queue_name}"
    else:
        body = f"{actor.name} returned this conversation to the queue"
    _add_notification(
        session,
        conversation.company_id,
        NotificationKind.ASSIGNMENT,
        body,
        conversation_id=conversation.id,
        actor_id=actor.id,
        recipient_ids=[conversation.assignee_id] if conversation.assignee_id else None,
    )


def notify_mentions(
    session: AsyncSession, note: Message, author: User, user_ids: Collection[UUID]
) -> None:
    if not user_ids:
        return
    _add_notification(
        session,
        note.company_id,
        NotificationKind.MENTION,
        f"{author.name} mentioned you: {_format_message(note)}",
        conversation_id=note.conversation_id,
        message_id=note.id,
        actor_id=author.id,
        recipient_ids=list(user_ids),
    )


def notify_failed_send(session: AsyncSession, message: Message) -> None:
    if message.author_id is None:
        return
    subject = "Your scheduled message" if message.scheduled_for else "Your message"
    _add_notification(
        session,
        message.company_id,
        NotificationKind.FAILED_SEND,
        f"{subject} failed: {message.failure_reason}",
        conversation_id=message.conversation_id,
        message_id=message.id,
        recipient_ids=[message.author_id],
    )


def notify_broken_connection(session: AsyncSession, connection: Connection) -> None:
    _add_notification(
        session,
        connection.company_id,
        NotificationKind.BROKEN_CONNECTION,
        f"Messages may not get through: {connection.error or 'it is disconnected'}",
        title=f"{connection.label} needs attention",
        connection_id=connection.id,
    )


def notify_team_message(
    session: AsyncSession,
    author: User,
    recipient_ids: Collection[UUID],
    *,
    channel_key: str,
    channel_name: str | None,
    preview: str,
) -> None:
    """channel_name is None for a direct message."""
    _add_notification(
        session,
        author.company_id,
        NotificationKind.TEAM_MESSAGE,
        preview,
        title=f"{author.name} in {channel_name or 'Team chat'}",
        channel_key=channel_key,
        actor_id=author.id,
        recipient_ids=list(recipient_ids),
    )


def _format_message(message: Message) -> str:
    return format_preview(message.type, message.body, message.media)


def _add_notification(
    session: AsyncSession, company_id: UUID, kind: NotificationKind, body: str, **fields: Any
) -> None:
    session.add(Notification(company_id=company_id, kind=kind, body=truncate_text(body), **fields))
    run_after_commit(session, dispatch_notifications)
