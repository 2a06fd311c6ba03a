from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from ansero.features.deals.moves import move_deal
from ansero.features.deals.schemas import DealCreate
from ansero.features.deals.service import create_deal
from ansero.features.pipeline_stages.queries import list_stages
from ansero.features.pipeline_stages.schemas import StageCreate
from ansero.features.pipeline_stages.service import create_stage
from dev.demo.records import Demo

ADDED_STAGES = [
    StageCreate(name="Consult", color="#0891b2", position=1),
    StageCreate(name="Proposal", color="#ea7a17", position=2),
]

# Title, value, contact, owner, and how many days ago the deal entered each stage.
DEALS: list[tuple[str, int, str, str, dict[str, float]]] = [
    ("Smile makeover", 5400, "Beatriz Nunes", "Ana Reis", {"New": 0.1}),
    ("Night guard", 450, "Daniel Frost", "Bea Novak", {"New": 1.13}),
    ("Braces for Leo", 3200, "Priya Nair", "Dev Patel", {"New": 2.06}),
    ("Deep cleaning", 600, "Omar Farouk", "Cleo Diaz", {"New": 4.17}),
    ("Wisdom teeth", 1800, "Aisha Khan", "Ana Reis", {"New": 6.1, "Consult": 1.04}),
    ("Dental bridge", 2700, "Victor Osei", "Cleo Diaz", {"New": 9.2, "Consult": 3.12}),
    ("Retainers", 700, "Chloe Martin", "Dev Patel", {"New": 12.1, "Consult": 7.08}),
    (
        "Clear aligners",
        4800,
        "Marina Costa",
        "Ana Reis",
        {"New": 16.02, "Consult": 9.21, "Proposal": 2.07},
    ),
    ("Two implants", 6200, "Tom Becker", "Ana Reis", {"New": 11.1, "Proposal": 3.05}),
    ("Porcelain veneers", 3600, "Sara Lind", "Dev Patel", {"Consult": 14.1, "Proposal": 5.15}),
    ("Family care plan", 1450, "Noah Park", "Ben Cole", {"New": 13.2, "Proposal": 6.03}),
    ("Whitening", 550, "Lucas Silva", "Bea Novak", {"New": 10.1, "Proposal": 8.19}),
    ("Ceramic crown", 1250, "Hugo Alves", "Ben Cole", {"New": 21.1, "Proposal": 8.2, "Won": 1.09}),
    ("Root canal", 980, "Ruth Adler", "Cleo Diaz", {"Consult": 15.1, "Won": 4.14}),
    ("Yearly care plan", 420, "Emma Rossi", "Ana Reis", {"New": 30.1, "Won": 12.05}),
    ("Lingual braces", 7500, "Olga Petrova", "Dev Patel", {"Proposal": 25.1, "Lost": 9.11}),
]
NOTES = {
    "Clear aligners": (
        "Upper and lower, about 14 months. Interested in the 12-month plan at $400 a month."
    ),
    "Two implants": "Lower molars. Needs a bone scan before we confirm the price.",
    "Lingual braces": "Moving abroad in spring.",
}


async def seed_deals(session: AsyncSession, demo: Demo) -> None:
    for stage_request in ADDED_STAGES:
        await create_stage(session, demo.company.id, stage_request)
    stages = {stage.name: stage for stage in await list_stages(session, demo.company.id)}

    for title, value, contact_name, owner_name, ages in DEALS:
        contact, owner = demo.contacts[contact_name], demo.users[owner_name]
        (first_stage, created_at), *moves = [
            (stages[name], demo.now - timedelta(days=age)) for name, age in ages.items()
        ]
        contact.created_at = min(contact.created_at, created_at)
        request = DealCreate(
            contact_id=contact.id,
            stage_id=first_stage.id,
            title=title,
            value=value,
            notes=NOTES.get(title, ""),
        )
        deal = await create_deal(session, owner, request, created_at)
        for stage, moved_at in moves:
            move_deal(session, deal, stage, owner, moved_at)
