from sqlalchemy.ext.asyncio import AsyncSession

from ansero.features.quick_replies.schemas import QuickReplyWrite
from ansero.features.quick_replies.service import create_quick_reply
from dev.demo.records import Demo

QUICK_REPLIES = {
    "hello": "Hi {{contact}}, this is {{agent}} from Lumen Dental. How can I help?",
    "hours": "We’re open Monday to Friday from 08:00 to 18:00, and on Saturday until 13:00.",
    "address": "We’re at 240 Alder Street, second floor. There is free parking behind the clinic.",
    "insurance": "Could you send a photo of both sides of your insurance card, {{contact}}?",
    "instalments": "Treatments over $500 can be paid in up to 12 monthly instalments.",
    "thanks": "You’re welcome, {{contact}}! Write to us here whenever you need anything.",
}


async def seed_quick_replies(session: AsyncSession, demo: Demo) -> None:
    for shortcut, body in QUICK_REPLIES.items():
        request = QuickReplyWrite(shortcut=shortcut, body=body)
        await create_quick_reply(session, demo.company.id, request)
