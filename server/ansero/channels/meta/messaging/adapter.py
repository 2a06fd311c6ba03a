from collections.abc import AsyncIterator
from typing import ClassVar
from urllib.parse import quote

from pydantic import BaseModel

from ansero.channels.downloads import META_CDN_DOMAINS, AllowedHosts, stream_download
from ansero.channels.errors import ChannelError, FailureKind
from ansero.channels.meta.graph import EmptyResponse, GraphClient
from ansero.channels.meta.messaging import requests
from ansero.channels.outbound import MessageReference, OutboundMessage, Recipient
from ansero.channels.profiles import Profile
from ansero.core.enums import MessageType

MESSAGES_PATH = "me/messages"


class SendResponse(BaseModel):
    message_id: str


class ProfileResponse(BaseModel):
    name: str | None = None
    username: str | None = None
    profile_pic: str | None = None


class MessagingAdapter:
    """The calls that Messenger and Instagram share."""

    credential_names: ClassVar[tuple[str, ...]] = ("access_token", "app_secret")

    def __init__(self, graph: GraphClient, profile_fields: str) -> None:
        self._graph = graph
        self._profile_fields = profile_fields

    async def send_message(self, recipient: Recipient, message: OutboundMessage) -> str:
        body = requests.build_message_body(recipient, message)
        response = await self._graph.call_api("POST", MESSAGES_PATH, SendResponse, json=body)
        if message.media and message.body:
            await self._send_caption(recipient, message)
        return response.message_id

    def download_media(self, reference: str) -> AsyncIterator[bytes]:
        allowed_hosts = AllowedHosts(self._graph.base_url, META_CDN_DOMAINS)
        return stream_download(self._graph.http_client, reference, allowed_hosts)

    async def send_edit(self, recipient: Recipient, target: MessageReference, body: str) -> None:
        raise ChannelError(FailureKind.MESSAGE, "Meta does not let businesses edit messages")

    async def send_reaction(
        self, recipient: Recipient, target: MessageReference, emoji: str | None
    ) -> None:
        body = requests.build_reaction_body(recipient, target, emoji)
        await self._graph.call_api("POST", MESSAGES_PATH, EmptyResponse, json=body)

    async def send_read_receipt(self, recipient: Recipient, target: MessageReference) -> None:
        body = requests.build_action_body(recipient, "mark_seen")
        await self._graph.call_api("POST", MESSAGES_PATH, EmptyResponse, json=body)

    async def fetch_profile(self, recipient: Recipient) -> Profile:
        path = quote(recipient.external_id, safe="")
        response = await self._graph.call_api(
            "GET", path, ProfileResponse, params={"fields": self._profile_fields}
        )
        return Profile(response.name, response.username, photo_url=response.profile_pic)

    async def _send_caption(self, recipient: Recipient, message: OutboundMessage) -> None:
        """A caption is a second message. An automatic retry would send the file twice."""
        caption = OutboundMessage(message.id, MessageType.TEXT, message.body)
        try:
            await self.send_message(recipient, caption)
        except ChannelError as error:
            reason = "the file was delivered, but its caption may not have been"
            raise ChannelError(FailureKind.MESSAGE, reason) from error
