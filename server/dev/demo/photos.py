import unicodedata
from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import MessageType
from ansero.models.base import WithPhoto
from dev.demo.files import create_demo_media
from dev.demo.records import Demo

PORTRAIT_DIRECTORY = Path(__file__).with_name("portraits")


async def seed_photos(session: AsyncSession, demo: Demo) -> None:
    people: dict[str, WithPhoto] = {**demo.users, **demo.contacts}
    for name, person in people.items():
        if portrait := _read_portrait(name):
            media = await create_demo_media(session, demo, portrait, MessageType.IMAGE)
            person.photo_media_id = media.id


def _read_portrait(name: str) -> bytes | None:
    ascii_name = unicodedata.normalize("NFD", name).encode("ascii", "ignore").decode()
    path = PORTRAIT_DIRECTORY / f"{ascii_name.lower().replace(' ', '-')}.png"
    return path.read_bytes() if path.exists() else None
