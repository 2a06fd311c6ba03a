import json
from typing import Any

from ansero.channels.whatsapp_direct.signature import compute_signature
from ansero.core.schemas import JsonObject
from dev.fakes.gateway.api import build_message_payload, create_message_id
from dev.fakes.state import ChatMessage
from dev.simulator.channel import ChannelSimulator, Draft

DELIVERED_ACK = 2
READ_ACK = 3


class GatewaySimulator(ChannelSimulator):
    @staticmethod
    def build_credentials(external_id: str) -> dict[str, str]:
        return {"webhook_key": "webhook-key"}

    async def send_message(self, customer_id: str, draft: Draft) -> str:
        fields = draft.model_dump(include={"body", "reply_to_id", "sent_at"})
        message = ChatMessage(id=create_message_id(), sender="customer", **fields)
        payload = {
            **build_message_payload(customer_id, message),
            **self._build_content(draft),
            "_data": {"Info": {"PushName": draft.customer_name}},
        }
        await self.post_event("message.any", payload)
        return message.id

    async def send_receipts(self, customer_id: str, message_id: str) -> None:
        payload = build_message_payload(customer_id, ChatMessage(id=message_id))
        for ack in (DELIVERED_ACK, READ_ACK):
            await self.post_event("message.ack", payload | {"ack": ack})

    async def send_edit(self, customer_id: str, message_id: str, body: str) -> None:
        await self.post_event("message.edited", {"editedMessageId": message_id, "body": body})

    async def send_deletion(self, customer_id: str, message_id: str) -> None:
        await self.post_event("message.revoked", {"revokedMessageId": message_id})

    async def send_reaction(self, customer_id: str, message_id: str, emoji: str | None) -> None:
        target = build_message_payload(customer_id, ChatMessage(id=message_id))
        reaction = {"messageId": target["id"], "text": emoji or ""}
        await self.post_event("message.reaction", {"fromMe": False, "reaction": reaction})

    async def send_connection_error(self) -> None:
        self.state.gateway_sessions.setdefault(self.account.external_id, {})["status"] = "FAILED"
        payload = {"status": "FAILED", "data": {"reason": {"event": "LoggedOut"}}}
        await self.post_event("session.status", payload)

    async def post_event(self, event: str, payload: JsonObject, **fields: Any) -> None:
        body = {"event": event, "session": self.account.external_id, "payload": payload, **fields}
        content = json.dumps(body).encode()
        signature = compute_signature(content, self.account.credentials["webhook_key"])
        response = await self.api_client.post(
            f"/webhooks/whatsapp-direct/{self.account.connection_id}",
            content=content,
            headers={"X-Webhook-Hmac": signature},
        )
        response.raise_for_status()

    def _build_content(self, draft: Draft) -> JsonObject:
        if draft.file_id:
            file = self.state.files[draft.file_id]
            url = f"{self.state.base_url}/api/files/{self.account.external_id}/{file.id}"
            file_name = file.name if draft.type == "document" else None
            media = {"url": url, "mimetype": file.mime_type, "filename": file_name}
            return {"hasMedia": True, "media": media}
        if card := draft.contact_card:
            lines = [f"FN:{card.name}", *(f"TEL;type=CELL:{phone}" for phone in card.phones)]
            return {"vCards": ["\n".join(["BEGIN:VCARD", "VERSION:3.0", *lines, "END:VCARD"])]}
        return {"location": draft.location.model_dump()} if draft.location else {}
