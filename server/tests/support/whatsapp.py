import json

from ansero.channels.meta.signature import compute_signature
from dev.fakes.meta import APP_SECRET
from dev.fakes.whatsapp.webhooks import build_contact, build_message, build_status, build_webhook

CUSTOMER_PHONE = "+14155550142"


async def post_meta_webhook(client, body, app_secret=APP_SECRET):
    content = body if isinstance(body, bytes) else json.dumps(body).encode()
    headers = {"X-Hub-Signature-256": compute_signature(content, app_secret)}
    return await client.post("/webhooks/meta", content=content, headers=headers)


class WhatsAppWebhooks:
    """Posts signed webhooks for one connection."""

    def __init__(self, client, connection, clock):
        self._client = client
        self._phone_number_id = connection.external_id
        self._clock = clock

    def build_message(self, message_type, content, phone=CUSTOMER_PHONE, **fields):
        return build_message(phone, message_type, content, self._clock()) | fields

    async def post_value(self, **value):
        return await post_meta_webhook(self._client, build_webhook(self._phone_number_id, **value))

    async def post_message(
        self, message_type, content, phone=CUSTOMER_PHONE, name="Marina Costa", **fields
    ):
        message = self.build_message(message_type, content, phone, **fields)
        response = await self.post_value(contacts=[build_contact(phone, name)], messages=[message])
        response.raise_for_status()
        return message["id"]

    async def post_text(self, body, **fields):
        return await self.post_message("text", {"body": body}, **fields)

    async def post_status(self, external_id, status, **fields):
        status = build_status(external_id, status, self._clock()) | fields
        (await self.post_value(statuses=[status])).raise_for_status()
