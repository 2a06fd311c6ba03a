from collections.abc import Sequence
from datetime import timedelta

from passlib.hash import bcrypt
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import Availability, Role
from ansero.features.queues.service import create_queue
from ansero.features.tags.schemas import TagWrite
from ansero.features.tags.service import create_tag
from ansero.models.companies import Company, Queue
from ansero.models.users import User
from dev.demo.records import Demo

PASSWORD = "ansero-demo"
# The lowest cost factor, so that creating a user and signing in take no time.
PASSWORD_HASH = bcrypt.using(rounds=4).hash(PASSWORD)

EMAIL_DOMAIN = "lumendental.example"
EMPTY_COMPANY_EMAIL = "olivia@harborbikes.example"
LOGINS = {
    "Admin": f"ana@{EMAIL_DOMAIN}",
    "Supervisor": f"ben@{EMAIL_DOMAIN}",
    "Agent": f"bea@{EMAIL_DOMAIN}",
    "Empty company": EMPTY_COMPANY_EMAIL,
}

QUEUE_NAMES = ["Reception", "Sales", "Billing"]
TAG_COLORS = {
    "VIP": "#ea7a17",
    "Urgent": "#dc2626",
    "New patient": "#16a34a",
    "Aligners": "#2563eb",
    "Implants": "#0891b2",
    "Insurance": "#6366f1",
}
USERS = [
    ("Ana Reis", Role.ADMIN, QUEUE_NAMES, Availability.ONLINE),
    ("Ben Cole", Role.SUPERVISOR, QUEUE_NAMES, Availability.ONLINE),
    ("Bea Novak", Role.AGENT, ["Reception"], Availability.ONLINE),
    ("Cleo Diaz", Role.AGENT, ["Billing", "Sales"], Availability.ONLINE),
    ("Dev Patel", Role.AGENT, ["Sales"], Availability.AWAY),
    ("Grace Lim", Role.AGENT, ["Reception", "Billing"], Availability.AWAY),
    ("Finn Walsh", Role.AGENT, ["Reception"], Availability.AWAY),
]


async def seed_team(session: AsyncSession, demo: Demo) -> None:
    for name in QUEUE_NAMES:
        demo.queues[name] = await create_queue(session, demo.company.id, name=name)
    for name, color in TAG_COLORS.items():
        request = TagWrite(name=name, color=color)
        demo.tags[name] = await create_tag(session, demo.company.id, request)
    for name, role, queue_names, availability in USERS:
        email = f"{name.split()[0].lower()}@{EMAIL_DOMAIN}"
        queues = [demo.queues[queue_name] for queue_name in queue_names]
        user = await create_test_user(session, demo.company, name, email, role, queues)
        user.availability = availability
        user.last_seen_at = demo.now
        demo.users[name] = user
    demo.users["Finn Walsh"].active = False
    demo.users["Finn Walsh"].last_seen_at = demo.now - timedelta(days=45)


async def create_test_user(
    session: AsyncSession,
    company: Company,
    name: str,
    email: str,
    role: Role,
    queues: Sequence[Queue] = (),
) -> User:
    user = User(
        company_id=company.id,
        name=name,
        email=email,
        role=role,
        queue_ids=[queue.id for queue in queues],
        availability=Availability.ONLINE,
        password_hash=PASSWORD_HASH,
    )
    session.add(user)
    await session.flush()
    return user
