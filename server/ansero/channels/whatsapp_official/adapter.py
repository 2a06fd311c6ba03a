from collections.abc import AsyncIterator
from typing import ClassVar

import httpx
from pydantic import AliasPath, BaseModel, Field

from ansero.channels.adapter import AccountState, ChannelAccount
from ansero.channels.capabilities import Capabilities
from ansero.channels.errors import ChannelError, FailureKind
from ansero.channels.meta.graph import EmptyResponse, GraphClient
from ansero.channels.outbound import MessageReference, OutboundMessage, Recipient
from ansero.channels.whatsapp_official import media, requests, templates
from ansero.channels.whatsapp_official.capabilities import CAPABILITIES
from ansero.channels.whatsapp_official.errors import classify_error
from ansero.core.enums import ConnectionStatus
from ansero.core.settings import Settings
from ansero.core.template_content import TemplateDefinition


class PhoneNumber(BaseModel):
    id: str | None = None
    display_phone_number: str | None = None
    sending_status: str | None = Field(
        default=None, validation_alias=AliasPath("health_status", "can_send_message")
    )


class PhoneNumberList(BaseModel):
    data: list[PhoneNumber]


class SendResponse(BaseModel):
    message_id: str = Field(validation_alias=AliasPath("messages", 0, "id"))


class WhatsAppOfficialAdapter:
    capabilities: ClassVar[Capabilities] = CAPABILITIES
    credential_names: ClassVar[tuple[str, ...]] = (
        "access_token",
        "app_secret",
        "business_account_id",
    )

    def __init__(
        self, account: ChannelAccount, http_client: httpx.AsyncClient, settings: Settings
    ) -> None:
        self._phone_number_id = account.external_id
        self._business_account_id = account.credentials["business_account_id"]
        self._messages_path = f"{account.external_id}/messages"
        self._graph = GraphClient(
            http_client,
            settings.meta_graph_url,
            account.credentials["access_token"],
            classify_error,
            account.credentials["app_secret"],
        )

    async def connect_account(self) -> AccountState:
        state = await self.check_account()
        account_numbers = await self._graph.call_api(
            "GET", f"{self._business_account_id}/phone_numbers", PhoneNumberList
        )
        if all(number.id != self._phone_number_id for number in account_numbers.data):
            reason = "this number does not belong to that business account"
            raise ChannelError(FailureKind.CONNECTION, reason)
        await self._graph.call_api(
            "POST", f"{self._business_account_id}/subscribed_apps", EmptyResponse
        )
        return state

    async def check_account(self) -> AccountState:
        params = {"fields": "display_phone_number,health_status"}
        number = await self._graph.call_api(
            "GET", self._phone_number_id, PhoneNumber, params=params
        )
        if number.sending_status == "BLOCKED":
            reason = "Meta is blocking messages from this number"
            return AccountState(ConnectionStatus.ERROR, number.display_phone_number, reason)
        return AccountState(ConnectionStatus.CONNECTED, number.display_phone_number)

    async def fetch_templates(self) -> list[TemplateDefinition]:
        return await templates.fetch_templates(self._graph, self._business_account_id)

    async def send_message(self, recipient: Recipient, message: OutboundMessage) -> str:
        media_id = None
        if message.media:
            media_id = await media.upload_media(self._graph, self._phone_number_id, message.media)
        body = requests.build_message_body(recipient, message, media_id)
        response = await self._graph.call_api("POST", self._messages_path, SendResponse, json=body)
        return response.message_id

    def download_media(self, reference: str) -> AsyncIterator[bytes]:
        return media.download_media(self._graph, reference)

    async def send_edit(self, recipient: Recipient, target: MessageReference, body: str) -> None:
        raise ChannelError(FailureKind.MESSAGE, "WhatsApp does not let businesses edit messages")

    async def send_reaction(
        self, recipient: Recipient, target: MessageReference, emoji: str | None
    ) -> None:
        body = requests.build_reaction_body(recipient, target, emoji)
        await self._graph.call_api("POST", self._messages_path, EmptyResponse, json=body)

    async def send_read_receipt(self, recipient: Recipient, target: MessageReference) -> None:
        body = requests.build_read_receipt_body(target)
        await self._graph.call_api("POST", self._messages_path, EmptyResponse, json=body)
