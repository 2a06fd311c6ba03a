from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from ansero.core.enums import ConversationStatus, Role
from ansero.core.pagination import CursorCodec
from ansero.core.schemas import Page
from ansero.features.auth.roles import require_role
from ansero.features.contacts.schemas import ContactSummary
from ansero.features.conversations.schemas import (
    ConversationRead,
    InboxCounts,
    InboxQuery,
    InboxTab,
)
from ansero.features.conversations.search import find_matches
from ansero.features.conversations.visibility import build_visibility_condition
from ansero.models.contacts import Contact
from ansero.models.conversations import Conversation
from ansero.models.users import User

CURSOR_CODEC = CursorCodec(tuple[datetime, UUID])

IS_UNRESOLVED = Conversation.status != ConversationStatus.RESOLVED

# Selecting columns instead of entities halves the time that a page takes.
SELECT_ROWS: Select[*tuple[Any, ...]] = select(
    *(column for column in Conversation.__table__.c if column.key in ConversationRead.model_fields),
    Bundle("contact", *(Contact.__table__.c[name] for name in ContactSummary.model_fields)),
).join_from(Conversation, Contact)


async def list_conversations(
    session: AsyncSession, user: User, query: InboxQuery
) -> Page[ConversationRead]:
    if query.tab == InboxTab.ALL:
        require_role(user, Role.SUPERVISOR)
    search_query = query.q.strip()
    ignores_tab = search_query or query.status or query.assignee_id or query.resolved_since
    tab = None if ignores_tab else query.tab
    conditions = [build_visibility_condition(user), *_build_filter_conditions(query)]
    if tab:
        conditions.append(_build_tab_condition(tab, user))

    is_longest_wait_first = tab == InboxTab.QUEUE
    sort_column = (
        Conversation.waiting_since if is_longest_wait_first else Conversation.last_message_at
    )
    if query.cursor:
        sort_key = tuple_(sort_column, Conversation.id)
        cursor_key = CURSOR_CODEC.decode_cursor(query.cursor)
        conditions.append(sort_key > cursor_key if is_longest_wait_first else sort_key < cursor_key)

    matches = {}
    if search_query:
        matches = await find_matches(session, user, conditions, search_query, query.limit + 1)
        conditions = [Conversation.id.in_(matches)]

    order = [sort_column, Conversation.id]
    statement = (
        SELECT_ROWS.where(*conditions)
        .order_by(*(column if is_longest_wait_first else column.desc() for column in order))
        .limit(query.limit + 1)
    )
    rows, next_cursor = CURSOR_CODEC.split_page(
        (await session.execute(statement)).mappings().all(),
        query.limit,
        lambda row: (row[sort_column.key], row["id"]),
    )
    items = [{**row, "search_match": matches.get(row["id"])} for row in rows]
    return Page[ConversationRead](items=items, next_cursor=next_cursor)


async def count_conversations(session: AsyncSession, user: User) -> InboxCounts:
    is_visible = build_visibility_condition(user)
    is_mine = _build_tab_condition(InboxTab.MINE, user)
    statement = select(
        *(func.count().filter(_build_tab_condition(tab, user)).label(tab) for tab in InboxTab),
        func.count().filter(is_mine, Conversation.unread > 0).label("unread"),
        exists().where(is_visible).correlate(None).label("has_conversations"),
    ).where(is_visible, IS_UNRESOLVED)
    return InboxCounts.model_validate((await session.execute(statement)).mappings().one())


def _build_tab_condition(tab: InboxTab, user: User) -> ColumnElement[bool]:
    match tab:
        case InboxTab.MINE:
            is_open = Conversation.status == ConversationStatus.OPEN
            return is_open & (Conversation.assignee_id == user.id)
        case InboxTab.QUEUE:
            return Conversation.status == ConversationStatus.WAITING
        case InboxTab.ALL:
            return IS_UNRESOLVED


def _build_filter_conditions(query: InboxQuery) -> list[ColumnElement[bool]]:
    conditions: list[ColumnElement[bool]] = []
    if query.status:
        conditions.append(Conversation.status.in_(query.status))
    if query.channel:
        conditions.append(Conversation.channel.in_(query.channel))
    if query.queue_id:
        conditions.append(Conversation.queue_id.in_(query.queue_id))
    if query.assignee_id:
        conditions.append(Conversation.assignee_id.in_(query.assignee_id))
    if query.tag_id:
        conditions.append(Conversation.tag_ids.overlap(query.tag_id))
    if query.contact_id:
        conditions.append(Conversation.contact_id == query.contact_id)
    if query.unread:
        conditions.append(Conversation.unread > 0)
    if query.unanswered:
        conditions.append(Conversation.is_unanswered.is_(True))
    if query.without_queue:
        conditions.append(Conversation.queue_id.is_(None))
    if query.resolved_since:
        conditions.append(Conversation.resolved_at >= query.resolved_since)
    return conditions
