"""What every adapter in the registry must do."""

from uuid import uuid4

import httpx
import pytest

from ansero.channels.errors import ChannelError, FailureKind
from ansero.channels.outbound import OutboundMedia, OutboundMessage, Recipient
from ansero.channels.registry import ADAPTERS
from ansero.core.enums import Channel, ConnectionStatus, MessageType
from ansero.features.connections.adapters import create_adapter

# The server itself hosts web chat, so it has no outside service to fail or to deliver to.
REMOTE_CHANNELS = [channel for channel in ADAPTERS if channel != Channel.WEBCHAT]
MEDIA_TYPES = {"image", "video", "audio", "sticker", "document"}

RECIPIENT = Recipient("901@lid", "+14155550142")

on_remote_channels = pytest.mark.parametrize("channel", REMOTE_CHANNELS)


@pytest.fixture(params=ADAPTERS)
def channel(request):
    return request.param


@pytest.fixture
async def adapter(context, create_account, channel):
    return create_adapter(context, (await create_account(channel)).connection)


def build_text():
    return OutboundMessage(uuid4(), MessageType.TEXT, "See you at 14:30")


async def get_send_failure_kind(adapter):
    with pytest.raises(ChannelError) as error:
        await adapter.send_message(RECIPIENT, build_text())
    return error.value.failure.kind


async def test_valid_account_connects(adapter):
    assert (await adapter.connect_account()).status == ConnectionStatus.CONNECTED


async def test_each_message_gets_its_own_id(adapter):
    first_id = await adapter.send_message(RECIPIENT, build_text())

    assert await adapter.send_message(RECIPIENT, build_text()) != first_id


async def test_capabilities_cover_every_media_type(adapter):
    assert {rule.type for rule in adapter.capabilities.media_rules} == MEDIA_TYPES


@on_remote_channels
async def test_every_declared_media_type_is_delivered(adapter, fake_state):
    for rule in adapter.capabilities.media_rules:
        mime_type = (rule.mime_types or ["application/zip"])[0]
        media = OutboundMedia(b"content", mime_type, "file", "https://ansero.test/signed")
        message = OutboundMessage(uuid4(), rule.type, None, media=media)

        assert fake_state.messages[await adapter.send_message(RECIPIENT, message)].media_url


@on_remote_channels
@pytest.mark.parametrize(
    ("error", "expected_kind"),
    [
        (httpx.ConnectError("refused"), FailureKind.RETRYABLE),
        (httpx.ReadTimeout("timed out"), FailureKind.UNKNOWN_OUTCOME),
    ],
)
async def test_network_error_is_classified(adapter, network, error, expected_kind):
    network.fail_next_request(error)

    assert await get_send_failure_kind(adapter) == expected_kind


@on_remote_channels
@pytest.mark.parametrize(
    ("status_code", "body", "expected_kind"),
    [
        (429, {"error": {"code": 4}}, FailureKind.RETRYABLE),
        (401, {"error": {"code": 190}}, FailureKind.CONNECTION),
        (400, {"error": {"code": 100}}, FailureKind.MESSAGE),
        (502, "Bad Gateway", FailureKind.UNKNOWN_OUTCOME),
    ],
)
async def test_error_response_is_classified(adapter, network, status_code, body, expected_kind):
    network.answer_next_request(status_code, body)

    assert await get_send_failure_kind(adapter) == expected_kind


@on_remote_channels
async def test_media_is_not_downloaded_from_another_host(adapter, network):
    with pytest.raises(ChannelError):
        await anext(adapter.download_media("https://other.test/photo.jpg"))

    assert all(request.url.host == "fakes.test" for request in network.requests)
