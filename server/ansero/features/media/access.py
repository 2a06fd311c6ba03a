"""Who may read a file. A user may attach whatever they may read."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, or_
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import MediaStatus, MessageType
from ansero.core.errors import NotFoundError
from ansero.core.queries import select_records
from ansero.features.conversations.visibility import build_visibility_condition
from ansero.features.media.references import build_is_referenced_condition
from ansero.features.team_chat.membership import build_membership_condition
from ansero.integrations.media.errors import InvalidMediaError
from ansero.models.contacts import Contact
from ansero.models.conversations import Conversation
from ansero.models.media import Media, Sticker
from ansero.models.messages import Message
from ansero.models.team_chat import TeamMessage
from ansero.models.users import User


def _build_access_conditions(user: User) -> list[ColumnElement[bool]]:
    """One condition for each kind of record that references media. Any of them grants access."""
    return [
        exists().where(Contact.photo_media_id == Media.id),
        exists().where(User.photo_media_id == Media.id),
        exists().where(Sticker.media_id == Media.id),
        exists().where(
            Message.media_id == Media.id,
            Message.conversation_id == Conversation.id,
            build_visibility_condition(user),
        ),
        exists().where(
            TeamMessage.media_id == Media.id,
            build_membership_condition(user, TeamMessage.channel_key),
        ),
    ]


async def get_visible_media(session: AsyncSession, user: User, media_id: UUID) -> Media:
    return await _get_media(session, _select_visible_media(user), media_id)


async def get_attachable_media(
    session: AsyncSession, user: User, media_id: UUID, media_type: MessageType | None = None
) -> Media:
    """FOR KEY SHARE stops erasure from deleting the row before the reference commits."""
    statement = _select_visible_media(user).with_for_update(of=Media, read=True, key_share=True)
    media = await _get_media(session, statement, media_id)
    if media.status != MediaStatus.READY:
        raise InvalidMediaError(f"Media {media_id} must have status ready, got {media.status}")
    if media_type and media.type != media_type:
        raise InvalidMediaError(f"Media {media_id} must have type {media_type}, got {media.type}")
    return media


def _select_visible_media(user: User) -> Select[Media]:
    is_own_upload = (Media.uploader_id == user.id) & ~build_is_referenced_condition()
    is_visible = or_(*_build_access_conditions(user), is_own_upload)
    return select_records(Media, user.company_id).where(is_visible)


async def _get_media(session: AsyncSession, statement: Select[Media], media_id: UUID) -> Media:
    media = await session.scalar(statement.where(Media.id == media_id))
    if media is None:
        raise NotFoundError(f"Media {media_id} not found")
    return media
