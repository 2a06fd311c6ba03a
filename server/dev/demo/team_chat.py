from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.features.team_chat.keys import DIRECT_PREFIX, GENERAL_KEY, QUEUE_PREFIX
from ansero.features.team_chat.membership import require_member
from ansero.features.team_chat.read_marks import mark_read
from ansero.features.team_chat.schemas import TeamMessageCreate
from ansero.features.team_chat.sending import create_message
from ansero.models.companies import Queue
from ansero.models.messages import Message
from ansero.models.users import User
from dev.demo.records import Demo

MINUTES_PER_DAY = 24 * 60


@dataclass(frozen=True)
class Line:
    minutes_ago: int
    author_name: str
    body: str = ""
    is_unread: bool = False
    # The line forwards the attachment in this contact's conversation.
    contact_name: str | None = None


GENERAL_LINES = [
    Line(50 * MINUTES_PER_DAY, "Finn Walsh", "Last day on Friday. Thank you all, it’s been a joy!"),
    Line(1500, "Ana Reis", "We close at *16:00* next Thursday for first-aid training."),
    Line(1490, "Cleo Diaz", "Noted. I’ll move the two late appointments."),
    Line(30, "Ben Cole", "Team lunch is Friday at 12:30 🍕"),
]
QUEUE_LINES = {
    "Reception": [
        Line(115, "Grace Lim", "Morning! Room 2 is ready for Dr. Haddad."),
        Line(113, "Ana Reis", "Thanks, Grace 🙌"),
        Line(82, "Ben Cole", "Messenger is down, so keep an eye on the other channels."),
        Line(57, "Ana Reis", "I’ll reconnect it before lunch"),
        Line(56, "Ana Reis", "Holding 13:00 for Aisha Khan"),
        Line(6, "Ben Cole", "Marina can’t come today, so 15:00 is free.", is_unread=True),
        Line(4, "Bea Novak", "Priya Nair chipped a tooth.", is_unread=True),
        Line(4, "Bea Novak", "@Ana can we fit her in?", is_unread=True),
    ],
    "Sales": [
        Line(1560, "Dev Patel", "Three aligner quotes went out this morning."),
        Line(1555, "Ben Cole", "Nice work @Dev. Offer the 12-month plan if they hesitate."),
        Line(1440, "Ana Reis", "Hugo said yes to the crown 🎉"),
    ],
    "Billing": [
        Line(2900, "Ben Cole", "How are we doing on last month’s insurance claims?"),
        Line(2880, "Cleo Diaz", "Last month’s claims are all in"),
    ],
}
# Ana's direct messages, by colleague.
DIRECT_LINES = {
    "Ben Cole": [
        Line(20, "Ben Cole", "Any news on Tom’s implants?"),
        Line(6, "Ana Reis", contact_name="Tom Becker"),
        Line(6, "Ana Reis", "Could you show this to Dr. Yang?"),
        Line(5, "Ben Cole", "Left you a note on Marina’s chat", is_unread=True),
    ],
    "Cleo Diaz": [
        Line(14, "Cleo Diaz", "Emma’s invoice is number 2041."),
        Line(10, "Ana Reis", "Thanks, found the invoice"),
    ],
    "Dev Patel": [Line(44, "Dev Patel", "Back in an hour")],
    "Grace Lim": [Line(1450, "Grace Lim", "Can you cover my Thursday shift?")],
    "Finn Walsh": [Line(46 * MINUTES_PER_DAY, "Finn Walsh", "My keys are in the top drawer.")],
}


def build_queue_key(queue: Queue) -> str:
    return f"{QUEUE_PREFIX}{queue.id}"


def build_direct_key(*users: User) -> str:
    return DIRECT_PREFIX + ":".join(sorted(str(user.id) for user in users))


async def seed_team_chat(session: AsyncSession, demo: Demo) -> None:
    await _seed_channel(session, demo, GENERAL_KEY, GENERAL_LINES)
    for name, lines in QUEUE_LINES.items():
        await _seed_channel(session, demo, build_queue_key(demo.queues[name]), lines)
    for name, lines in DIRECT_LINES.items():
        channel_key = build_direct_key(demo.users["Ana Reis"], demo.users[name])
        await _seed_channel(session, demo, channel_key, lines)


async def _seed_channel(
    session: AsyncSession, demo: Demo, channel_key: str, lines: list[Line]
) -> None:
    disabled_users = [user for user in demo.users.values() if not user.active]
    # The history includes messages from before these users were disabled.
    for user in disabled_users:
        user.active = True
    for line in lines:
        request = await _build_request(session, demo, line)
        sent_at = demo.now - timedelta(minutes=line.minutes_ago)
        await create_message(session, demo.users[line.author_name], channel_key, request, sent_at)
    for user in disabled_users:
        user.active = False

    member_ids = await require_member(session, demo.users["Ana Reis"], channel_key)
    read_count = sum(not line.is_unread for line in lines)
    for user in demo.users.values():
        if user.id in member_ids:
            wrote_last = user.name == lines[-1].author_name
            await mark_read(session, user, channel_key, len(lines) if wrote_last else read_count)


async def _build_request(session: AsyncSession, demo: Demo, line: Line) -> TeamMessageCreate:
    if line.contact_name is None:
        users = demo.users.values()
        mention_ids = {user.id for user in users if f"@{user.name.split()[0]}" in line.body}
        return TeamMessageCreate(client_id=uuid4(), body=line.body, mention_ids=mention_ids)
    sources = await session.scalars(
        select(Message)
        .where(Message.conversation_id == demo.conversations[line.contact_name].id)
        .where(Message.media_id.is_not(None))
        .limit(1)
    )
    return TeamMessageCreate(client_id=uuid4(), forwarded_message_id=sources.one().id)
