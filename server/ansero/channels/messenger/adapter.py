from typing import ClassVar

import httpx
from pydantic import BaseModel

from ansero.channels.adapter import AccountState, ChannelAccount
from ansero.channels.capabilities import Capabilities
from ansero.channels.errors import ChannelError, FailureKind
from ansero.channels.messenger.capabilities import CAPABILITIES
from ansero.channels.meta.graph import EmptyResponse, GraphClient
from ansero.channels.meta.messaging.adapter import MessagingAdapter
from ansero.channels.meta.messaging.errors import classify_error
from ansero.channels.meta.subscriptions import WEBHOOK_FIELDS
from ansero.core.enums import Channel, ConnectionStatus
from ansero.core.settings import Settings


class FacebookPage(BaseModel):
    id: str
    name: str | None = None


class MessengerAdapter(MessagingAdapter):
    capabilities: ClassVar[Capabilities] = CAPABILITIES

    def __init__(
        self, account: ChannelAccount, http_client: httpx.AsyncClient, settings: Settings
    ) -> None:
        graph = GraphClient(
            http_client,
            settings.meta_graph_url,
            account.credentials["access_token"],
            classify_error,
            account.credentials["app_secret"],
        )
        super().__init__(graph, profile_fields="name,profile_pic")
        self._page_id = account.external_id

    async def connect_account(self) -> AccountState:
        page = await self._graph.call_api("GET", "me", FacebookPage, params={"fields": "id,name"})
        if page.id != self._page_id:
            raise ChannelError(FailureKind.CONNECTION, "the access token is not for this Page")
        params = {"subscribed_fields": ",".join(WEBHOOK_FIELDS[Channel.MESSENGER])}
        await self._graph.call_api(
            "POST", f"{self._page_id}/subscribed_apps", EmptyResponse, params=params
        )
        return AccountState(ConnectionStatus.CONNECTED, handle=page.name)

    async def check_account(self) -> AccountState:
        """Subscribe again: Meta cancels a subscription after an hour of failed webhooks."""
        return await self.connect_account()
