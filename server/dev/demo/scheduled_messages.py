from datetime import timedelta
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from ansero.features.messages.schemas import MessageCreate
from ansero.features.messages.sending import create_message
from dev.demo.records import Demo

# Contact, author, hours after the current one, and text.
SCHEDULED_MESSAGES = [
    ("Hugo Alves", "Bea Novak", 2, "Thanks for coming in today, Hugo. How does the tooth feel?"),
    ("Tom Becker", "Ben Cole", 3.5, "Hi Tom, your implant plan is ready. Shall we go through it?"),
    ("Marina Costa", "Ana Reis", 20, "Hi Marina, see you on Friday at 14:30 for your scan!"),
    ("Sara Lind", "Ana Reis", 24, "Hi Sara, have you had a chance to look at the veneer quote?"),
]


async def seed_scheduled_messages(session: AsyncSession, demo: Demo) -> None:
    hour_start = demo.now.replace(minute=0, second=0, microsecond=0)
    for contact_name, author_name, hour_count, body in SCHEDULED_MESSAGES:
        scheduled_for = hour_start + timedelta(hours=hour_count)
        request = MessageCreate(client_id=uuid4(), body=body, scheduled_for=scheduled_for)
        conversation = demo.conversations[contact_name]
        await create_message(session, demo.users[author_name], conversation.id, request, demo.now)
