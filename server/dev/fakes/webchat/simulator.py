from typing import Any
from uuid import uuid4

import httpx

from ansero.core.enums import MessageStatus
from ansero.core.schemas import Page
from ansero.features.webchat.schemas import VisitorMessage
from ansero.features.webchat.tokens import build_visitor_token
from dev.fakes.state import ChatKey, ChatMessage, ChatOption
from dev.simulator.channel import ChannelSimulator, Draft, UnsupportedActionError


class WebChatSimulator(ChannelSimulator):
    """Web chat has no outside service, so this calls the visitor API as the widget does."""

    async def send_message(self, customer_id: str, draft: Draft) -> str:
        fields = {"client_id": uuid4().hex, "name": draft.customer_name}
        if draft.option_id:
            fields["reply_to_id"], fields["option_index"] = draft.option_id.rsplit(":", 1)
        elif draft.reply_to_id:
            fields["reply_to_id"] = draft.reply_to_id
        if draft.file_id:
            file = self.state.files[draft.file_id]
            params = fields | {"file_name": file.name or "file"}
            response = await self._call_api(
                customer_id, "POST", "/files", params=params, content=file.content
            )
        elif draft.body:
            body = fields | {"body": draft.body}
            response = await self._call_api(customer_id, "POST", "/messages", json=body)
        else:
            raise UnsupportedActionError("Web chat visitors can only send text and files.")
        return str(response.json()["id"])

    async def send_receipts(self, customer_id: str, message_id: str) -> None:
        body = {"last_message_id": message_id, "status": "read"}
        await self._call_api(customer_id, "POST", "/receipts", json=body)

    async def send_edit(self, customer_id: str, message_id: str, body: str) -> None:
        await self._call_api(customer_id, "PATCH", f"/messages/{message_id}", json={"body": body})

    async def send_reaction(self, customer_id: str, message_id: str, emoji: str | None) -> None:
        path = f"/messages/{message_id}/reaction"
        await self._call_api(customer_id, "PUT", path, json={"emoji": emoji})

    async def refresh_chat(self, customer_id: str) -> None:
        response = await self._call_api(customer_id, "GET", "/messages", params={"limit": 100})
        key = ChatKey(self.account.external_id, customer_id)
        for message in reversed(Page[VisitorMessage].model_validate(response.json()).items):
            if message.sender == "company" and message.id not in self.state.messages:
                self.state.deliver_message(key, _build_chat_message(message))
            if message.is_edited and message.body:
                self.state.edit_message(message.id, message.body)
            self.state.set_reaction(message.id, "company", message.company_reaction)
            self.state.set_reaction(message.id, "customer", message.visitor_reaction)
            if message.sender == "visitor" and message.status == MessageStatus.READ:
                self.state.mark_read(message.id)

    async def _call_api(
        self, customer_id: str, method: str, path: str, **options: Any
    ) -> httpx.Response:
        connection_id = self.account.connection_id
        token = build_visitor_token(self.settings, connection_id, customer_id)
        response = await self.api_client.request(
            method,
            f"/webchat/connections/{connection_id}{path}",
            headers={"Authorization": f"Bearer {token}"},
            **options,
        )
        return response.raise_for_status()


def _build_chat_message(message: VisitorMessage) -> ChatMessage:
    options = message.interactive.options if message.interactive else []
    return ChatMessage(
        id=message.id,
        type=message.type,
        body=message.body,
        reply_to_id=message.quote.id if message.quote else None,
        options=[
            ChatOption(id=f"{message.id}:{index}", title=option.title)
            for index, option in enumerate(options)
        ],
        media_url=message.media.url if message.media else None,
        sent_at=message.created_at,
    )
