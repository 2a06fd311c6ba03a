import pytest

from dev.fakes.messaging.simulator import get_timestamp_ms
from dev.fakes.state import FakeFile
from tests.support.api import list_messages, list_only_thread_messages, send_message
from tests.support.media import build_image

LINK = "https://example.com/offer"


@pytest.fixture
def post_event(messenger, clock):
    async def post_event(**fields):
        await messenger.simulator.post_event(messenger.customer_id, clock(), **fields)

    return post_event


@pytest.fixture
def photo(fake_state):
    file = fake_state.add_file(FakeFile(build_image(), "image/jpeg"))
    return {"type": "image", "payload": {"url": fake_state.base_url + file.path}}


async def test_each_attachment_becomes_a_message(agent_client, post_event, photo):
    await post_event(message={"mid": "m_1", "text": "Both sides", "attachments": [photo, photo]})

    messages = await list_only_thread_messages(agent_client)
    assert [(item["type"], item["body"]) for item in messages] == [
        ("image", "Both sides"),
        ("image", None),
    ]


async def test_deletion_removes_every_attachment(agent_client, post_event, photo):
    await post_event(message={"mid": "m_1", "attachments": [photo, photo]})

    await post_event(message={"mid": "m_1", "is_deleted": True})

    messages = await list_only_thread_messages(agent_client)
    assert [(bool(item["deleted_at"]), item["media_url"]) for item in messages] == [
        (True, None)
    ] * 2


async def test_reaction_by_the_business_is_not_the_customers(agent_client, messenger):
    message_id = await messenger.send_as_customer()

    await messenger.simulator.send_reaction(messenger.connection.external_id, message_id, "👍")

    [message] = await list_only_thread_messages(agent_client)
    assert message["reactions"] == []


async def test_link_preview_does_not_repeat_the_link(agent_client, post_event):
    preview = {"type": "fallback", "payload": {"url": LINK, "title": "Whitening"}}

    await post_event(message={"mid": "m_1", "text": f"See {LINK}", "attachments": [preview]})

    [message] = await list_only_thread_messages(agent_client)
    assert message["body"] == f"See {LINK}\nWhitening"


async def test_story_mention_keeps_only_the_link(agent_client, post_event):
    mention = {"type": "story_mention", "payload": {"url": LINK}}

    await post_event(message={"mid": "m_1", "attachments": [mention]})

    [message] = await list_only_thread_messages(agent_client)
    assert (message["details"]["referral"]["url"], message["media_url"]) == (LINK, None)


@pytest.mark.parametrize(
    "fields", [{"is_unsupported": True}, {"attachments": [{"type": "image", "payload": None}]}]
)
async def test_unreadable_message_becomes_a_placeholder(agent_client, post_event, fields):
    await post_event(message={"mid": "m_1", **fields})

    [message] = await list_only_thread_messages(agent_client)
    assert message["type"] == "unsupported"


async def test_redelivered_postback_without_id_appears_once(agent_client, post_event):
    await post_event(postback={"title": "Get started", "payload": "START"})
    await post_event(postback={"title": "Get started", "payload": "START"})

    [message] = await list_only_thread_messages(agent_client)
    assert message["body"] == "Get started"


async def test_standby_message_appears(agent_client, messenger):
    event = {"sender": {"id": messenger.customer_id}, "message": {"mid": "m_1", "text": "Hello"}}

    await messenger.simulator.post_entry(standby=["malformed", event])

    [message] = await list_only_thread_messages(agent_client)
    assert message["body"] == "Hello"


async def test_watermark_covers_only_earlier_messages(
    agent_client, messenger, open_conversation, post_event, clock
):
    conversation = await open_conversation(messenger)
    await send_message(agent_client, conversation)
    await send_message(agent_client, conversation)
    watermark = get_timestamp_ms(clock())
    clock.advance_time(seconds=1)
    await send_message(agent_client, conversation)

    await post_event(read={"watermark": watermark})
    await post_event(delivery={"watermark": watermark})

    statuses = [item["status"] for item in await list_messages(agent_client, conversation)]
    assert statuses == ["received", "read", "read", "sent"]


async def test_watermark_leaves_notes_unchanged(
    agent_client, messenger, open_conversation, post_event, clock
):
    conversation = await open_conversation(messenger)
    await send_message(agent_client, conversation, direction="note")

    await post_event(read={"watermark": get_timestamp_ms(clock())})

    assert (await list_messages(agent_client, conversation))[-1]["status"] == "sent"
