import asyncio
from collections.abc import AsyncIterator
from typing import Any
from urllib.parse import quote

from pydantic import BaseModel

from ansero.channels.downloads import META_CDN_DOMAINS, AllowedHosts, stream_download
from ansero.channels.errors import ChannelError, FailureKind
from ansero.channels.meta.graph import GraphClient
from ansero.channels.outbound import OutboundMedia, OutboundMessage
from ansero.core.enums import MessageType

# Conversion, upload and send must together end within the dispatch lease.
UPLOAD_TIMEOUT_SECONDS = 35
UPLOAD_FAILURE_REASON = "the file could not be uploaded to WhatsApp"


class UploadResponse(BaseModel):
    id: str


class MediaLocation(BaseModel):
    url: str


async def upload_media(graph: GraphClient, phone_number_id: str, media: OutboundMedia) -> str:
    """Return WhatsApp's media id. An upload reaches no customer, so repeating it is safe."""
    mime_type = "audio/ogg; codecs=opus" if media.mime_type == "audio/ogg" else media.mime_type
    try:
        async with asyncio.timeout(UPLOAD_TIMEOUT_SECONDS):
            response = await graph.call_api(
                "POST",
                f"{phone_number_id}/media",
                UploadResponse,
                data={"messaging_product": "whatsapp", "type": mime_type},
                files={"file": (media.file_name, media.content, mime_type)},
            )
    except TimeoutError as error:
        raise ChannelError(FailureKind.RETRYABLE, UPLOAD_FAILURE_REASON) from error
    except ChannelError as error:
        if error.failure.kind == FailureKind.UNKNOWN_OUTCOME:
            raise ChannelError(FailureKind.RETRYABLE, UPLOAD_FAILURE_REASON) from error
        raise
    return response.id


async def download_media(graph: GraphClient, media_id: str) -> AsyncIterator[bytes]:
    """The URL expires after 5 minutes, so every attempt asks for a new one."""
    location = await graph.call_api("GET", quote(media_id, safe=""), MediaLocation)
    allowed_hosts = AllowedHosts(graph.base_url, META_CDN_DOMAINS)
    headers = {"Authorization": f"Bearer {graph.access_token}"}
    async for chunk in stream_download(graph.http_client, location.url, allowed_hosts, headers):
        yield chunk


def build_media_content(message: OutboundMessage, media_id: str) -> dict[str, Any]:
    content: dict[str, Any] = {"id": media_id}
    if message.body:
        content["caption"] = message.body
    if message.type == MessageType.AUDIO:
        content["voice"] = True
    if message.type == MessageType.DOCUMENT and message.media:
        content["filename"] = message.media.file_name
    return content
