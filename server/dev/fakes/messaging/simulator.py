from datetime import datetime
from typing import Any, ClassVar

from dev.fakes.messaging.graph import build_access_token, create_message_id
from dev.fakes.meta import APP_SECRET, post_meta_webhook
from dev.simulator.channel import ChannelSimulator, Draft, UnsupportedActionError


class MessengerSimulator(ChannelSimulator):
    webhook_object: ClassVar[str] = "page"
    referral_kinds: ClassVar[tuple[str, ...]] = ("ad",)

    @staticmethod
    def build_credentials(external_id: str) -> dict[str, str]:
        return {"access_token": build_access_token(external_id), "app_secret": APP_SECRET}

    async def send_message(self, customer_id: str, draft: Draft) -> str:
        self.state.profiles.setdefault(customer_id, {"name": draft.customer_name})
        message_id = create_message_id()
        message = {"mid": message_id, "text": draft.body, **self._build_content(draft)}
        if draft.reply_to_id:
            message["reply_to"] = {"mid": draft.reply_to_id}
        await self.post_event(customer_id, draft.sent_at, message=message)
        return message_id

    async def send_receipts(self, customer_id: str, message_id: str) -> None:
        watermark = get_timestamp_ms(self.state.clock())
        await self.post_event(customer_id, delivery={"mids": [message_id], "watermark": watermark})
        await self.post_event(customer_id, read={"watermark": watermark})

    async def send_edit(self, customer_id: str, message_id: str, body: str) -> None:
        await self.post_event(customer_id, message_edit={"mid": message_id, "text": body})

    async def send_deletion(self, customer_id: str, message_id: str) -> None:
        await self.post_event(customer_id, message={"mid": message_id, "is_deleted": True})

    async def send_reaction(self, customer_id: str, message_id: str, emoji: str | None) -> None:
        reaction = {"mid": message_id, "action": "react" if emoji else "unreact", "emoji": emoji}
        await self.post_event(customer_id, reaction=reaction)

    async def send_connection_error(self) -> None:
        await self.post_entry(messaging=[{"policy-enforcement": {"action": "block"}}])

    async def post_event(
        self, sender_id: str, sent_at: datetime | None = None, **fields: Any
    ) -> None:
        event = {
            "sender": {"id": sender_id},
            "recipient": {"id": self.account.external_id},
            "timestamp": get_timestamp_ms(sent_at or self.state.clock()),
        }
        await self.post_entry(messaging=[event | fields])

    async def post_entry(self, **fields: Any) -> None:
        entry = {"id": self.account.external_id, **fields}
        body = {"object": self.webhook_object, "entry": [entry]}
        await post_meta_webhook(self.api_client, body, self.account.credentials["app_secret"])

    def _build_content(self, draft: Draft) -> dict[str, Any]:
        if draft.location or draft.contact_card:
            raise UnsupportedActionError("Customers can’t share that on this channel.")
        if draft.referral and draft.referral.kind == "story_reply":
            return {"reply_to": {"story": {"url": draft.referral.url}}}
        if draft.referral:
            return {"referral": {"ads_context_data": {"ad_title": draft.referral.headline}}}
        if draft.file_id:
            file = self.state.files[draft.file_id]
            payload = {"url": f"{self.state.base_url}{file.path}/{file.name or file.id}"}
            attachment_type = draft.type.replace("document", "file")
            return {"attachments": [{"type": attachment_type, "payload": payload}]}
        return {"quick_reply": {"payload": draft.option_id}} if draft.option_id else {}


class InstagramSimulator(MessengerSimulator):
    webhook_object = "instagram"
    referral_kinds = ("ad", "story_reply")

    async def send_receipts(self, customer_id: str, message_id: str) -> None:
        await self.post_event(customer_id, read={"mid": message_id})


def get_timestamp_ms(time: datetime) -> int:
    return int(time.timestamp() * 1000)
