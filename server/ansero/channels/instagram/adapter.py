from dataclasses import replace
from typing import ClassVar

import httpx
from pydantic import BaseModel

from ansero.channels.adapter import AccountState, ChannelAccount
from ansero.channels.capabilities import Capabilities
from ansero.channels.errors import ChannelError, FailureKind
from ansero.channels.instagram.capabilities import CAPABILITIES
from ansero.channels.instagram.message_ids import normalize_message_id
from ansero.channels.meta.graph import EmptyResponse, GraphClient
from ansero.channels.meta.messaging.adapter import MessagingAdapter
from ansero.channels.meta.messaging.errors import classify_error
from ansero.channels.meta.subscriptions import WEBHOOK_FIELDS
from ansero.channels.outbound import OutboundMessage, Recipient
from ansero.channels.parsing import Payload
from ansero.core.enums import Channel, ConnectionStatus
from ansero.core.settings import Settings


class InstagramUser(Payload):
    user_id: str
    username: str


class TokenResponse(BaseModel):
    access_token: str


class InstagramAdapter(MessagingAdapter):
    capabilities: ClassVar[Capabilities] = CAPABILITIES

    def __init__(
        self, account: ChannelAccount, http_client: httpx.AsyncClient, settings: Settings
    ) -> None:
        access_token = account.credentials["access_token"]
        graph = GraphClient(http_client, settings.instagram_graph_url, access_token, classify_error)
        super().__init__(graph, profile_fields="name,username,profile_pic")
        self._user_id = account.external_id

    async def connect_account(self) -> AccountState:
        user = await self._graph.call_api(
            "GET", "me", InstagramUser, params={"fields": "user_id,username"}
        )
        if user.user_id != self._user_id:
            reason = f"the access token is for @{user.username}, whose account ID is {user.user_id}"
            raise ChannelError(FailureKind.CONNECTION, reason)
        params = {"subscribed_fields": ",".join(WEBHOOK_FIELDS[Channel.INSTAGRAM])}
        await self._graph.call_api("POST", "me/subscribed_apps", EmptyResponse, params=params)
        return AccountState(ConnectionStatus.CONNECTED, handle=f"@{user.username}")

    async def check_account(self) -> AccountState:
        """Subscribe again: Meta cancels a subscription after an hour of failed webhooks."""
        return await self.connect_account()

    async def send_message(self, recipient: Recipient, message: OutboundMessage) -> str:
        return normalize_message_id(await super().send_message(recipient, message))

    async def renew_access_token(self) -> str:
        """Return a token for 60 more days. The current one must be unexpired and over 24 h old."""
        unversioned_graph = replace(self._graph, base_url=self._graph.base_url.rpartition("/")[0])
        params = {"grant_type": "ig_refresh_token", "access_token": self._graph.access_token}
        response = await unversioned_graph.call_api(
            "GET", "refresh_access_token", TokenResponse, params=params
        )
        return response.access_token
