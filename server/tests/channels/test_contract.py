"""What every adapter in the registry must do."""

from contextlib import nullcontext
from uuid import uuid4

import httpx
import pytest

from ansero.channels.errors import ChannelError, FailureKind
from ansero.channels.outbound import MessageReference, OutboundMedia, OutboundMessage, Recipient
from ansero.channels.registry import ADAPTERS
from ansero.core.content import Interactive, InteractiveOption
from ansero.core.enums import Channel, ConnectionStatus, MessageType
from ansero.features.connections.adapters import create_adapter
from dev.fakes.state import ChatKey, ChatMessage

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


def build_text(**fields):
    return OutboundMessage(uuid4(), MessageType.TEXT, "See you at 14:30", **fields)


async def send_target(adapter):
    return MessageReference(await adapter.send_message(RECIPIENT, build_text()), is_outbound=True)


async def get_send_failure_kind(adapter):
    with pytest.raises(ChannelError) as error:
        await adapter.send_message(RECIPIENT, build_text())
    return error.value.failure.kind


async def test_valid_account_connects(adapter):
    assert (await adapter.connect_account()).status == ConnectionStatus.CONNECTED


async def test_each_message_gets_its_own_id(adapter):
    assert await send_target(adapter) != await send_target(adapter)


async def test_capabilities_cover_every_media_type(adapter):
    assert {rule.type for rule in adapter.capabilities.media_rules} == MEDIA_TYPES


@on_remote_channels
async def test_reply_is_delivered_with_its_quote(adapter, fake_state):
    target = await send_target(adapter)

    external_id = await adapter.send_message(RECIPIENT, build_text(reply_to=target))

    delivered = fake_state.messages[external_id]
    assert (delivered.body, delivered.reply_to_id) == ("See you at 14:30", target.external_id)


@on_remote_channels
async def test_every_declared_media_type_is_delivered(adapter, fake_state):
    for rule in adapter.capabilities.media_rules:
        mime_type = (rule.mime_types or ["application/zip"])[0]
        media = OutboundMedia(b"content", mime_type, "file", "https://ansero.test/signed")
        message = OutboundMessage(uuid4(), rule.type, None, media=media)

        assert fake_state.messages[await adapter.send_message(RECIPIENT, message)].media_url


@pytest.mark.parametrize("kind", ["buttons", "list"])
@pytest.mark.parametrize(
    "channel", [channel for channel in REMOTE_CHANNELS if ADAPTERS[channel].capabilities.has_lists]
)
async def test_options_are_delivered_with_their_ids(adapter, fake_state, kind):
    options = [InteractiveOption(title="Yes"), InteractiveOption(title="No")]
    interactive = Interactive(kind=kind, options=options)
    message = OutboundMessage(uuid4(), MessageType.INTERACTIVE, "Coming?", interactive=interactive)

    delivered = fake_state.messages[await adapter.send_message(RECIPIENT, message)]

    assert [(option.id, option.title) for option in delivered.options] == [
        (message.get_option_id(0), "Yes"),
        (message.get_option_id(1), "No"),
    ]


@on_remote_channels
@pytest.mark.parametrize(("emoji", "expected"), [("🎉", {"company": "🎉"}), (None, {})])
async def test_reaction_replaces_the_previous_one(adapter, fake_state, emoji, expected):
    target = await send_target(adapter)
    await adapter.send_reaction(RECIPIENT, target, "👍")

    await adapter.send_reaction(RECIPIENT, target, emoji)

    assert fake_state.messages[target.external_id].reactions == expected


@on_remote_channels
async def test_edit_is_delivered_only_where_declared(adapter, fake_state):
    target = await send_target(adapter)

    with nullcontext() if adapter.capabilities.can_edit else pytest.raises(ChannelError):
        await adapter.send_edit(RECIPIENT, target, "See you at 15:00")

    assert fake_state.messages[target.external_id].is_edited == adapter.capabilities.can_edit


@on_remote_channels
async def test_read_receipt_is_delivered(context, create_account, channel, fake_state):
    connection = (await create_account(channel)).connection
    message = ChatMessage(id="INBOUND", sender="customer")
    fake_state.add_message(ChatKey(connection.external_id, RECIPIENT.external_id), message)
    target = MessageReference(message.id, is_outbound=False)

    await create_adapter(context, connection).send_read_receipt(RECIPIENT, target)

    assert message.is_read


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
