from typing import Any

from dev.fakes.meta import ACCESS_TOKEN, APP_SECRET, post_meta_webhook
from dev.fakes.whatsapp.graph import get_business_account_id
from dev.fakes.whatsapp.webhooks import build_contact, build_message, build_status, build_webhook
from dev.simulator.channel import ChannelSimulator, Draft


class WhatsAppSimulator(ChannelSimulator):
    referral_kinds = ("ad",)

    @staticmethod
    def build_credentials(external_id: str) -> dict[str, str]:
        return {
            "access_token": ACCESS_TOKEN,
            "app_secret": APP_SECRET,
            "business_account_id": get_business_account_id(external_id),
        }

    async def send_message(self, customer_id: str, draft: Draft) -> str:
        message_type, content = self._build_content(draft)
        message = build_message(customer_id, message_type, content, draft.sent_at)
        if draft.reply_to_id:
            message["context"] = {"id": draft.reply_to_id}
        if ad := draft.referral:
            message["referral"] = {"source_url": ad.url, "headline": ad.headline, "body": ad.body}
        contact = build_contact(customer_id, draft.customer_name)
        await self._post_value(contacts=[contact], messages=[message])
        return str(message["id"])

    async def send_receipts(self, customer_id: str, message_id: str) -> None:
        for status in ("sent", "delivered", "read"):
            await self._post_value(statuses=[build_status(message_id, status, self.state.clock())])

    async def send_edit(self, customer_id: str, message_id: str, body: str) -> None:
        message = {"type": "text", "text": {"body": body}}
        content = {"original_message_id": message_id, "message": message}
        await self._post_update(customer_id, "edit", content)

    async def send_deletion(self, customer_id: str, message_id: str) -> None:
        await self._post_update(customer_id, "revoke", {"original_message_id": message_id})

    async def send_reaction(self, customer_id: str, message_id: str, emoji: str | None) -> None:
        content = {"message_id": message_id} | ({"emoji": emoji} if emoji else {})
        await self._post_update(customer_id, "reaction", content)

    async def send_connection_error(self) -> None:
        await self._post_value(
            field="account_update", event="DISABLED_UPDATE", ban_info={"waba_ban_state": "DISABLE"}
        )

    def _build_content(self, draft: Draft) -> tuple[str, Any]:
        prompt = self.state.messages.get(draft.reply_to_id or "")
        if draft.option_id and prompt and prompt.type == "template":
            return "button", {"payload": draft.option_id, "text": draft.body}
        if draft.option_id:
            reply = {"id": draft.option_id, "title": draft.body}
            return "interactive", {"type": "button_reply", "button_reply": reply}
        if draft.file_id:
            file = self.state.files[draft.file_id]
            media = {"id": file.id, "mime_type": file.mime_type, "filename": file.name}
            return draft.type, media | {"caption": draft.body}
        if draft.location:
            return "location", draft.location.model_dump(exclude_none=True)
        if card := draft.contact_card:
            phones = [{"phone": phone} for phone in card.phones]
            return "contacts", [{"name": {"formatted_name": card.name}, "phones": phones}]
        return draft.type, {"body": draft.body}

    async def _post_update(self, customer_id: str, message_type: str, content: Any) -> None:
        message = build_message(customer_id, message_type, content, self.state.clock())
        await self._post_value(messages=[message])

    async def _post_value(self, **value: Any) -> None:
        body = build_webhook(self.account.external_id, **value)
        await post_meta_webhook(self.api_client, body, self.account.credentials["app_secret"])
