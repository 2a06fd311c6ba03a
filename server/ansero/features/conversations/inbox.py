"""Inbox pages and tab counts. Statements are built once: building costs as much as running."""

from datetime import datetime
from itertools import chain
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ColumnElement, Select, bindparam, exists, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from ansero.core.enums import ConversationStatus, Role
from ansero.core.pagination import CursorCodec
from ansero.core.queries import select_capped_count
from ansero.core.rows import fetch_rows, get_schema_columns
from ansero.core.schemas import Page
from ansero.features.auth.roles import require_role
from ansero.features.contacts.schemas import ContactSummary
from ansero.features.conversations.schemas import (
    MAX_TAB_COUNT,
    ConversationRead,
    InboxCounts,
    InboxQuery,
    InboxTab,
)
from ansero.features.conversations.search import find_matches
from ansero.features.conversations.visibility import (
    IS_VISIBLE_TO_VIEWER,
    VIEWER,
    build_viewer_parameters,
)
from ansero.models.contacts import Contact
from ansero.models.conversations import Conversation
from ansero.models.users import User

RowSelect = Select[*tuple[Any, ...]]

CURSOR_CODEC = CursorCodec(tuple[datetime, UUID])

IS_UNRESOLVED = Conversation.status != ConversationStatus.RESOLVED
IS_MINE = (Conversation.status == ConversationStatus.OPEN) & (Conversation.assignee_id == VIEWER.id)
TAB_CONDITIONS = {
    InboxTab.MINE: IS_MINE,
    InboxTab.QUEUE: Conversation.status == ConversationStatus.WAITING,
    InboxTab.ALL: IS_UNRESOLVED,
}

CONTACT_FIELDS = [(column.key, column) for column in get_schema_columns(Contact, ContactSummary)]
SELECT_ROWS: RowSelect = select(
    *get_schema_columns(Conversation, ConversationRead),
    func.json_build_object(*chain(*CONTACT_FIELDS), type_=JSON).label("contact"),
).join_from(Conversation, Contact)


def _get_sort_column(tab: InboxTab | None) -> InstrumentedAttribute[Any]:
    return Conversation.waiting_since if tab == InboxTab.QUEUE else Conversation.last_message_at


def _apply_tab(statement: RowSelect, tab: InboxTab | None) -> RowSelect:
    """Keep what the viewer sees in tab: longest wait first in the queue, otherwise newest first."""
    sort_key = [_get_sort_column(tab), Conversation.id]
    order = sort_key if tab == InboxTab.QUEUE else [column.desc() for column in sort_key]
    statement = statement.where(IS_VISIBLE_TO_VIEWER).order_by(*order)
    return statement.where(TAB_CONDITIONS[tab]) if tab else statement


SELECT_PAGE_BY_TAB = {
    tab: _apply_tab(SELECT_ROWS, tab).limit(bindparam("row_limit")) for tab in [None, *InboxTab]
}
SELECT_COUNTS = select(
    *(
        select_capped_count(_apply_tab(select(Conversation.id), tab), MAX_TAB_COUNT).label(tab)
        for tab in InboxTab
    ),
    select(func.count())
    .where(IS_VISIBLE_TO_VIEWER, IS_MINE, Conversation.unread > 0)
    .label("unread"),
    exists().where(IS_VISIBLE_TO_VIEWER).label("has_conversations"),
)


async def list_conversations(
    session: AsyncSession, user: User, query: InboxQuery
) -> Page[ConversationRead]:
    if query.tab == InboxTab.ALL:
        require_role(user, Role.SUPERVISOR)
    search_query = query.q.strip()
    ignores_tab = search_query or query.status or query.assignee_id or query.resolved_since
    tab = None if ignores_tab else query.tab
    row_limit = query.limit + 1

    conditions = _build_filter_conditions(query)
    if query.cursor:
        conditions.append(_build_cursor_condition(tab, query.cursor))
    matches = {}
    if search_query:
        matches = await find_matches(session, user, conditions, search_query, row_limit)
        conditions = [Conversation.id.in_(matches)]

    statement = SELECT_PAGE_BY_TAB[tab]
    if conditions:
        statement = statement.where(*conditions)
    parameters = {"row_limit": row_limit, **build_viewer_parameters(user)}
    rows, next_cursor = CURSOR_CODEC.split_page(
        await fetch_rows(session, statement, parameters),
        query.limit,
        lambda row: (row[_get_sort_column(tab).key], row["id"]),
    )
    for row in rows:
        row["search_match"] = matches.get(row["id"])
    return Page[ConversationRead](items=rows, next_cursor=next_cursor)


async def count_conversations(session: AsyncSession, user: User) -> InboxCounts:
    [counts] = await fetch_rows(session, SELECT_COUNTS, build_viewer_parameters(user))
    return InboxCounts.model_validate(counts)


def _build_cursor_condition(tab: InboxTab | None, cursor: str) -> ColumnElement[bool]:
    sort_key = tuple_(_get_sort_column(tab), Conversation.id)
    cursor_key = CURSOR_CODEC.decode_cursor(cursor)
    return sort_key > cursor_key if tab == InboxTab.QUEUE else sort_key < cursor_key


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
