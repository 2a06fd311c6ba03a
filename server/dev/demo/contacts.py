from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from ansero.features.contacts.schemas import ContactCreate
from ansero.features.contacts.service import create_contact
from dev.demo.records import Demo

NOTES = {
    "Marina Costa": "Prefers afternoons. A little nervous about scans, so allow extra time.",
    "Tom Becker": "Comparing quotes from two clinics. Travels most Mondays.",
    "Aisha Khan": "Allergic to latex.",
    "Noah Park": "Books for the whole family: two adults and two children.",
    "Ruth Adler": "Hard of hearing. Please write instead of calling.",
}
CONTACTS_WITHOUT_CONVERSATION = [
    ("Beatriz Nunes", "415 555 0191", "Referred by Marina Costa."),
    ("Daniel Frost", "415 555 0192", "Asked at the front desk about night guards."),
]


async def seed_contacts(session: AsyncSession, demo: Demo) -> None:
    for name, notes in NOTES.items():
        demo.contacts[name].notes = notes
    created_at = demo.now - timedelta(days=2)
    for name, phone, notes in CONTACTS_WITHOUT_CONVERSATION:
        request = ContactCreate(name=name, phone=phone, notes=notes)
        demo.contacts[name] = await create_contact(session, demo.company.id, request, created_at)
