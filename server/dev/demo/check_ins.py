"""An aligner patient's weekly check-ins, which make one thread several hundred messages long."""

from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import Direction, MessageStatus, MessageType
from ansero.features.messages.store import append_to_thread, build_message
from ansero.models.conversations import Conversation

WEEK = timedelta(weeks=1)
MESSAGE_INTERVAL = timedelta(minutes=3)

# Each exchange is the patient's message and the clinic's reply. The lists have coprime lengths,
# so no two weeks read the same.
OPENINGS = [
    ("Tray {tray} is in!", "Right on schedule. How does it fit?"),
    ("Morning! I switched to tray {tray} last night", "Good morning, Noah. How does it feel?"),
    ("Weekly report: tray {tray} 🦷", "Thanks, Noah! Any soreness?"),
]
FIT_REPORTS = [
    ("Tight on the lower front teeth", "That means it’s working. It should ease in two days."),
    ("I barely notice this one", "Lovely. Some trays move less than others."),
    ("There’s a tiny gap above one canine", "Use the chewies there for five minutes, twice a day."),
    ("A bit sore at breakfast, fine now", "Changing trays at bedtime helps you sleep through it."),
    ("The edge rubs my tongue a little", "Cover it with a dab of the wax from your kit."),
]
QUESTIONS = [
    ("Can I drink coffee with them in?", "Only water, sorry! Heat warps them and coffee stains."),
    ("I left them out for five hours at a wedding", "It happens. Wear this tray one extra night."),
    ("What’s the best way to clean them?", "A soft brush, clear soap and cool water."),
    ("I’m away next week. What should I pack?", "The next tray, the last one and your case."),
    ("Is sparkling water OK?", "Plain is fine. Take them out for anything flavoured."),
    ("Can I play football in them?", "Swap them for a mouthguard during the match."),
    ("My daughter says my smile looks different", "She’s right! Compare it with your first scan."),
    ("The dog found my spare case 🙈", "They all do. There’s a new one for you at reception."),
    ("Floss goes through much more easily now", "That’s the crowding opening up. Good sign."),
    ("One tooth feels slightly loose", "A little movement is normal. Call us if it hurts."),
    ("Could I whiten at the same time?", "Best to wait until the attachments come off."),
]
CLOSINGS = [
    ("Got it, thanks", "Any time. Talk next week!"),
    ("I averaged 22 hours a day this week", "Perfect. Keep it up 💪"),
    ("Thanks, Ana", "You’re welcome. I’ve added it to your chart."),
    ("Great, have a good week", "You too, Noah!"),
]


def add_check_ins(
    session: AsyncSession, conversation: Conversation, start_time: datetime, end_time: datetime
) -> None:
    """Add one check-in for each whole week between start_time and end_time."""
    for week_index in range(1, (end_time - start_time) // WEEK):
        topics = (OPENINGS, FIT_REPORTS, QUESTIONS, CLOSINGS)
        texts = [text for exchanges in topics for text in exchanges[week_index % len(exchanges)]]
        for index, text in enumerate(texts):
            created_at = start_time + week_index * WEEK + index * MESSAGE_INTERVAL
            is_reply = index % 2 == 1
            message = build_message(
                conversation,
                body=text.format(tray=week_index + 1),
                type=MessageType.TEXT,
                direction=Direction.OUT if is_reply else Direction.IN,
                status=MessageStatus.READ if is_reply else MessageStatus.RECEIVED,
                author_id=conversation.assignee_id if is_reply else None,
                sent_at=created_at if is_reply else None,
                external_id=uuid4().hex,
            )
            append_to_thread(session, message, created_at)
