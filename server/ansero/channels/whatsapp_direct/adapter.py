import re
from collections.abc import AsyncIterator
from typing import ClassVar
from urllib.parse import quote

import httpx
from pydantic import BaseModel, Field

from ansero.channels.adapter import AccountState, ChannelAccount
from ansero.channels.capabilities import Capabilities
from ansero.channels.downloads import AllowedHosts, stream_download
from ansero.channels.errors import ChannelError, FailureKind
from ansero.channels.outbound import MessageReference, OutboundMessage, Recipient
from ansero.channels.profiles import Profile
from ansero.channels.whatsapp_direct import identifiers, requests
from ansero.channels.whatsapp_direct.capabilities import CAPABILITIES
from ansero.channels.whatsapp_direct.chats import GatewayChats
from ansero.channels.whatsapp_direct.gateway import NOT_ANSWERING_REASON, GatewayClient
from ansero.channels.whatsapp_direct.session import GatewaySession
from ansero.core.enums import ConnectionStatus
from ansero.core.settings import Settings

PROFILE_PHOTO_HOSTS = AllowedHosts("https://pps.whatsapp.net", ["whatsapp.net"])


class SendResponse(BaseModel):
    id: str


class NumberLookup(BaseModel):
    is_registered: bool = Field(validation_alias="numberExists")
    chat_id: str | None = Field(default=None, validation_alias="chatId")


class ProfilePicture(BaseModel):
    url: str | None = Field(default=None, validation_alias="profilePictureURL")


class WhatsAppDirectAdapter:
    capabilities: ClassVar[Capabilities] = CAPABILITIES
    credential_names: ClassVar[tuple[str, ...]] = ("webhook_key",)

    def __init__(
        self, account: ChannelAccount, http_client: httpx.AsyncClient, settings: Settings
    ) -> None:
        self._session_name = account.external_id
        self._gateway = GatewayClient(http_client, settings)
        self.session = GatewaySession(self._gateway, account)
        self.chats = GatewayChats(self._gateway, account.external_id)

    async def connect_account(self) -> AccountState:
        await self.session.start_session()
        return await self.session.fetch_state()

    async def check_account(self) -> AccountState:
        """A gateway that is down receives no messages, so it is an error and not a delay."""
        try:
            return await self.session.fetch_state()
        except ChannelError as error:
            if error.failure.kind == FailureKind.CONNECTION:
                raise
            return AccountState(ConnectionStatus.ERROR, error=NOT_ANSWERING_REASON)

    async def send_message(self, recipient: Recipient, message: OutboundMessage) -> str:
        body = {
            "session": self._session_name,
            "chatId": await self._resolve_chat_id(recipient),
            **requests.build_message_content(recipient, message),
        }
        path = requests.SEND_PATHS[message.type]
        response = await self._gateway.call_api("POST", path, SendResponse, json=body)
        return identifiers.get_raw_message_id(response.id)

    def download_media(self, reference: str) -> AsyncIterator[bytes]:
        """The API key opens every company's sessions, so it is sent only for this one's files."""
        file_path = rf"/api/(files/{re.escape(self._session_name)}/\w[\w.@-]*)\Z"
        if match := re.search(file_path, reference):
            return self._gateway.download_file(match[1])
        return stream_download(self._gateway.http_client, reference, PROFILE_PHOTO_HOSTS)

    async def send_edit(self, recipient: Recipient, target: MessageReference, body: str) -> None:
        chat_id = quote(identifiers.get_chat_id(recipient), safe="")
        message_id = quote(identifiers.build_message_id(recipient, target), safe="")
        path = f"{self._session_name}/chats/{chat_id}/messages/{message_id}"
        await self._gateway.send_command("PUT", path, json={"text": body})

    async def send_reaction(
        self, recipient: Recipient, target: MessageReference, emoji: str | None
    ) -> None:
        message_id = identifiers.build_message_id(recipient, target)
        body = {"session": self._session_name, "messageId": message_id, "reaction": emoji or ""}
        await self._gateway.send_command("PUT", "reaction", json=body)

    async def send_read_receipt(self, recipient: Recipient, target: MessageReference) -> None:
        body = {
            "session": self._session_name,
            "chatId": identifiers.get_chat_id(recipient),
            "messageIds": [identifiers.build_message_id(recipient, target)],
        }
        await self._gateway.send_command("POST", "sendSeen", json=body)

    async def fetch_profile(self, recipient: Recipient) -> Profile:
        params = {"session": self._session_name, "contactId": identifiers.get_chat_id(recipient)}
        picture = await self._gateway.call_api(
            "GET", "contacts/profile-picture", ProfilePicture, params=params
        )
        return Profile(photo_url=picture.url)

    async def _resolve_chat_id(self, recipient: Recipient) -> str:
        """WhatsApp can know a dialled number under another form, or not at all."""
        chat_id = identifiers.get_chat_id(recipient)
        if chat_id.endswith(identifiers.OPAQUE_ID_SUFFIX):
            return chat_id
        params = {"session": self._session_name, "phone": chat_id.partition("@")[0]}
        number = await self._gateway.call_api(
            "GET", "contacts/check-exists", NumberLookup, params=params
        )
        if not number.is_registered:
            raise ChannelError(FailureKind.MESSAGE, "this number is not on WhatsApp")
        return number.chat_id or chat_id
