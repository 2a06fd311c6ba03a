"""Substring search over contact name, phone and message text.

No single plan suits every term. A common term fills the page from the newest conversations, where
the trigram index would return most of the table. A rare term is only found quickly by that index.
"""

import re
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, or_, select, true, union
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.search_text import build_search_term
from ansero.features.contacts.search import build_contact_search_condition
from ansero.features.conversations.excerpts import build_excerpt
from ansero.features.conversations.schemas import SearchMatch
from ansero.features.conversations.visibility import build_visibility_condition
from ansero.models.contacts import Contact
from ansero.models.conversations import Conversation
from ansero.models.messages import Message
from ansero.models.users import User

RECENT_CONVERSATION_COUNT = 500

# pg_trgm needs three letters or digits in a row, or one at the start of a word.
HAS_TRIGRAM = re.compile(r"[^\W_]{3}|[\W_][^\W_]")

# By conversation id. The value is None when only the contact matches.
Matches = dict[UUID, SearchMatch | None]


async def find_matches(
    session: AsyncSession,
    user: User,
    conditions: Sequence[ColumnElement[bool]],
    query: str,
    limit: int,
) -> Matches:
    """Return up to limit of the newest conversations that user may see and that meet conditions."""
    conditions = [build_visibility_condition(user), *conditions]
    recent_matches = await _match_conversations(
        session, conditions, query, limit, candidate_limit=RECENT_CONVERSATION_COUNT
    )
    if len(recent_matches) == limit or not HAS_TRIGRAM.search(build_search_term(query)):
        return recent_matches
    is_indexed_match = Conversation.id.in_(_select_indexed_matches(user.company_id, query))
    return await _match_conversations(
        session, [*conditions, is_indexed_match], query, limit, candidate_limit=limit
    )


async def _match_conversations(
    session: AsyncSession,
    conditions: Sequence[ColumnElement[bool]],
    query: str,
    limit: int,
    *,
    candidate_limit: int,
) -> Matches:
    term = build_search_term(query)
    candidates = (
        select(Conversation.id, Conversation.contact_id, Conversation.last_message_at)
        .where(*conditions)
        .order_by(Conversation.last_message_at.desc(), Conversation.id.desc())
        .limit(candidate_limit)
        .subquery()
    )
    # strpos, unlike LIKE, keeps the planner from consulting the trigram index per conversation.
    message = (
        select(Message.id, Message.body)
        .where(
            Message.conversation_id == candidates.c.id, func.strpos(Message.search_text, term) > 0
        )
        .order_by(Message.sequence_number.desc())
        .limit(1)
        .lateral()
    )
    statement = (
        select(candidates.c.id, message.c.id, message.c.body)
        .join_from(candidates, Contact, Contact.id == candidates.c.contact_id)
        .outerjoin(message, true())
        .where(or_(message.c.id.is_not(None), build_contact_search_condition(query)))
        .order_by(candidates.c.last_message_at.desc(), candidates.c.id.desc())
        .limit(limit)
    )
    return {
        conversation_id: (
            SearchMatch(message_id=message_id, excerpt=build_excerpt(body, term)) if body else None
        )
        for conversation_id, message_id, body in await session.execute(statement)
    }


def _select_indexed_matches(company_id: UUID, query: str) -> Select[UUID]:
    by_message = select(Message.conversation_id).where(
        Message.company_id == company_id,
        Message.search_text.contains(build_search_term(query), autoescape=True),
    )
    by_contact = (
        select(Conversation.id)
        .join(Contact)
        .where(Contact.company_id == company_id, build_contact_search_condition(query))
    )
    return select(union(by_message, by_contact).subquery().c.conversation_id)
