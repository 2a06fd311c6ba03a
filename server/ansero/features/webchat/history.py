"""Reads messages in the visitor's schema, for responses and socket frames alike."""

from datetime import timedelta

from sqlalchemy import ColumnElement, true

from ansero.core.context import AppContext
from ansero.core.enums import Direction, MessageStatus
from ansero.core.schemas import Page, PageQuery
from ansero.core.transactions import open_transaction
from ansero.features.media.signed_urls import build_signed_url
from ansero.features.outbox.actions import get_team_emoji
from ansero.features.webchat import queries
from ansero.features.webchat.schemas import Sender, VisitorMedia, VisitorMessage, VisitorQuote
from ansero.features.webchat.visitors import Visitor
from ansero.integrations.media.storage import ORIGINAL, THUMBNAIL
from ansero.models.conversations import Conversation
from ansero.models.media import Media
from ansero.models.messages import Message
from ansero.models.users import User

MEDIA_URL_LIFETIME = timedelta(days=2)


async def get_history_page(
    context: AppContext, visitor: Visitor, query: PageQuery
) -> Page[VisitorMessage]:
    """Newest first. A cursor is the id of the previous page's last message."""
    condition: ColumnElement[bool] = true()
    if query.cursor:
        async with open_transaction(context) as session:
            boundary = await queries.get_visitor_message(session, visitor, query.cursor)
        condition = Message.sequence_number < boundary.sequence_number
    messages = await list_messages(context, visitor, condition, query.limit + 1)
    items = messages[: query.limit]
    return Page(items=items, next_cursor=items[-1].id if len(messages) > query.limit else None)


async def get_message(context: AppContext, visitor: Visitor, external_id: str) -> VisitorMessage:
    [message] = await list_messages(context, visitor, Message.external_id == external_id, limit=1)
    return message


async def list_messages(
    context: AppContext, visitor: Visitor, condition: ColumnElement[bool], limit: int
) -> list[VisitorMessage]:
    statement = (
        queries.select_visitor_messages(visitor)
        .add_columns(User.name, Message.sequence_number <= Conversation.last_read_sequence_number)
        .outerjoin(User, User.id == Message.author_id)
        .where(condition)
        .limit(limit)
    )
    async with open_transaction(context) as session:
        rows = await session.execute(statement)
        return [_build_message(context, visitor, *row) for row in rows]


def _build_message(
    context: AppContext,
    visitor: Visitor,
    message: Message,
    author_name: str | None,
    is_read_by_agent: bool,
) -> VisitorMessage:
    is_own = message.direction == Direction.IN
    own_status = MessageStatus.READ if is_read_by_agent else MessageStatus.DELIVERED
    client_id = str(message.external_id).removeprefix(visitor.message_id_prefix)
    own_emojis = (reaction.emoji for reaction in message.reactions if reaction.user_id is None)
    return VisitorMessage(
        id=message.external_id,
        client_id=client_id if is_own else None,
        version=message.version,
        sender=_get_sender(message),
        author_name=author_name.split()[0] if author_name else None,
        created_at=message.created_at,
        status=own_status if is_own else message.status,
        type=message.type,
        body=message.body,
        is_edited=_is_edited_after_sending(message),
        media=_build_media(context, message.media) if message.media else None,
        interactive=message.interactive,
        quote=_build_quote(message.quoted_message),
        visitor_reaction=next(own_emojis, None),
        company_reaction=get_team_emoji(message),
    )


def _build_quote(message: Message | None) -> VisitorQuote | None:
    if message is None or not queries.is_public_message(message.direction, message.status):
        return None
    return VisitorQuote(
        id=message.external_id,
        sender=_get_sender(message),
        type=message.type,
        body=message.preview.body,
    )


def _build_media(context: AppContext, media: Media) -> VisitorMedia:
    # A URL that is constant for a day stays in the browser's cache.
    signed_at = context.clock().replace(hour=0, minute=0, second=0, microsecond=0)

    def build_url(variant: str) -> str:
        return build_signed_url(
            context.settings, media.id, signed_at, variant=variant, lifetime=MEDIA_URL_LIFETIME
        )

    return VisitorMedia(
        url=build_url(ORIGINAL),
        thumbnail_url=build_url(THUMBNAIL) if media.thumbnail_url else None,
        file_name=media.file_name,
        size_bytes=media.size_bytes,
        width=media.width,
        height=media.height,
    )


def _get_sender(message: Message) -> Sender:
    return "visitor" if message.direction == Direction.IN else "company"


def _is_edited_after_sending(message: Message) -> bool:
    sent_at = message.sent_at or message.created_at
    return message.edited_at is not None and message.edited_at >= sent_at
