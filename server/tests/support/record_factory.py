from dataclasses import dataclass
from uuid import uuid4

import httpx
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import Channel, MessageStatus
from ansero.models.companies import Company
from ansero.models.conversations import Conversation
from ansero.models.users import User
from tests.support import factories
from tests.support.api import send_message
from tests.support.appointments import FRIDAY_START, create_professional
from tests.support.media import send_media, upload_media
from tests.support.templates import sync_templates


@dataclass(frozen=True)
class RecordFactory:
    """Each method returns the id of a record of company. Messages are user's, in conversation."""

    session: AsyncSession
    company: Company
    conversation: Conversation
    user: User
    client: httpx.AsyncClient
    admin_client: httpx.AsyncClient

    async def get_conversation(self):
        return self.conversation.id

    async def get_contact(self):
        return self.conversation.contact_id

    async def get_connection(self):
        return self.conversation.connection_id

    async def get_queue(self):
        return self.conversation.queue_id

    async def get_queue_channel(self):
        return f"queue:{self.conversation.queue_id}"

    async def create_user(self):
        queue_ids = [self.conversation.queue_id]
        return (await factories.create_user(self.session, self.company, queue_ids=queue_ids)).id

    async def create_queue(self):
        return (await factories.create_queue(self.session, self.company, uuid4().hex)).id

    async def create_tag(self):
        return (await factories.create_tag(self.session, self.company, uuid4().hex)).id

    async def create_professional(self):
        return (await create_professional(self.session, self.company, uuid4().hex)).id

    async def create_gateway_connection(self):
        return await self._post_record("/connections", channel=Channel.WHATSAPP_DIRECT, label="Lab")

    async def create_reply(self, **fields):
        return (
            await factories.create_reply(self.session, self.conversation, self.user, **fields)
        ).id

    async def create_failed_reply(self):
        return await self.create_reply(status=MessageStatus.FAILED)

    async def create_note(self):
        return (await factories.create_note(self.session, self.conversation, self.user)).id

    async def create_scheduled_message(self):
        response = await send_message(self.client, self.conversation, scheduled_for=FRIDAY_START)
        return response.raise_for_status().json()["id"]

    async def create_team_message(self):
        path = f"/team-channels/{await self.get_queue_channel()}/messages"
        return await self._post_record(path, client_id=uuid4(), body="Hello")

    async def create_media(self, media_type="image"):
        media = await upload_media(self.client, type=media_type)
        (await send_media(self.client, self.conversation, media)).raise_for_status()
        return media["id"]

    async def create_sticker_media(self):
        return await self.create_media("sticker")

    async def create_sticker(self):
        return await self._post_record("/stickers", media_id=await self.create_sticker_media())

    async def create_template(self):
        templates = await sync_templates(self.client, self.conversation.connection)
        return templates["check_up_due"]["id"]

    async def create_quick_reply(self):
        return await self._post_record("/quick-replies", shortcut=uuid4().hex, body="Hello")

    async def create_stage(self):
        return await self._post_record("/pipeline-stages", name=uuid4().hex)

    async def create_deal(self):
        fields = {"contact_id": await self.get_contact(), "stage_id": await self.create_stage()}
        return await self._post_record("/deals", title="Clear aligners", **fields)

    async def create_appointment(self):
        return await self._post_record(
            "/appointments",
            contact_id=await self.get_contact(),
            professional_id=await self.create_professional(),
            start=FRIDAY_START,
            duration_min=30,
        )

    async def _post_record(self, path, **fields):
        body = {name: str(value) for name, value in fields.items()}
        return (await self.admin_client.post(path, json=body)).raise_for_status().json()["id"]
