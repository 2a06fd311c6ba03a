"""What an agent and a customer must see of each other's actions, on every channel."""

import pytest

from ansero.channels.registry import ADAPTERS, get_capabilities
from ansero.features.media.tasks import download_pending_media
from dev.fakes.state import ChatKey, ChatMessage, FakeFile
from tests.support.api import list_messages, send_message
from tests.support.media import build_pdf

OPTIONS = [{"title": "Morning"}, {"title": "Afternoon"}]


@pytest.fixture(params=ADAPTERS)
def channel(request):
    return request.param


@pytest.fixture
async def account(create_account, channel):
    return await create_account(channel)


@pytest.fixture
async def conversation(open_conversation, account):
    return await open_conversation(account)


@pytest.fixture
def chat_key(account):
    return ChatKey(account.connection.external_id, account.customer_id)


@pytest.fixture
def get_last_chat_message(account, fake_state, chat_key):
    """As the customer sees it."""

    async def get_last_chat_message():
        await account.simulator.refresh_chat(account.customer_id)
        return fake_state.chats[chat_key][-1]

    return get_last_chat_message


@pytest.fixture
def get_last_thread_message(agent_client, conversation):
    """As the agent sees it."""

    async def get_last_thread_message():
        return (await list_messages(agent_client, conversation))[-1]

    return get_last_thread_message


@pytest.fixture
async def reply(agent_client, conversation):
    return (await send_message(agent_client, conversation, "See you at 14:30")).json()


async def test_agent_quote_is_delivered(agent_client, conversation, reply, get_last_chat_message):
    target = await get_last_chat_message()

    await send_message(agent_client, conversation, "Or later", reply_to_id=reply["id"])

    message = await get_last_chat_message()
    assert (message.body, message.reply_to_id) == ("Or later", target.id)


async def test_customer_quote_is_received(
    account, reply, get_last_chat_message, get_last_thread_message
):
    await account.send_as_customer("Perfect", reply_to_id=(await get_last_chat_message()).id)

    message = await get_last_thread_message()
    assert (message["body"], message["reply_to_id"]) == ("Perfect", reply["id"])


async def test_note_is_not_delivered(agent_client, conversation, reply, get_last_chat_message):
    await send_message(agent_client, conversation, "Often late", direction="note")

    assert (await get_last_chat_message()).body == reply["body"]


async def test_customer_file_is_received(
    context, agent_client, account, fake_state, get_last_thread_message
):
    file = fake_state.add_file(FakeFile(build_pdf(), "application/pdf", "Insurance.pdf"))

    await account.send_as_customer(None, type="document", file_id=file.id)
    await download_pending_media(context)

    media = (await get_last_thread_message())["media"]
    assert (await agent_client.get(media["url"])).content == file.content


@pytest.mark.parametrize("kind", ["buttons", "list"])
async def test_choice_is_matched_to_its_prompt(
    agent_client, account, conversation, get_last_chat_message, get_last_thread_message, kind
):
    interactive = {"kind": kind, "options": OPTIONS}
    prompt = await send_message(
        agent_client, conversation, "When?", type="interactive", interactive=interactive
    )

    if get_capabilities(account.connection.channel).has_lists:
        option = (await get_last_chat_message()).options[1]
        await account.send_as_customer(option.title, option_id=option.id)
    else:
        await account.send_as_customer("2")

    assert (await get_last_thread_message())["reply_to_id"] == prompt.json()["id"]


@pytest.mark.parametrize(("emoji", "expected"), [("🎉", {"company": "🎉"}), (None, {})])
async def test_agent_reaction_replaces_the_previous_one(
    agent_client, reply, get_last_chat_message, emoji, expected
):
    await agent_client.put(f"/messages/{reply['id']}/reaction", json={"emoji": "👍"})

    await agent_client.put(f"/messages/{reply['id']}/reaction", json={"emoji": emoji})

    assert (await get_last_chat_message()).reactions == expected


async def test_customer_reaction_is_received(
    account, reply, get_last_chat_message, get_last_thread_message
):
    target = await get_last_chat_message()

    await account.simulator.send_reaction(account.customer_id, target.id, "👍")

    assert (await get_last_thread_message())["reactions"] == [{"emoji": "👍", "user_id": None}]


async def test_edit_is_delivered_only_where_declared(
    agent_client, channel, reply, get_last_chat_message
):
    await agent_client.patch(f"/messages/{reply['id']}", json={"body": "See you at 15:00"})

    is_delivered = (await get_last_chat_message()).body == "See you at 15:00"
    assert is_delivered == get_capabilities(channel).can_edit


async def test_customer_receipt_is_received(
    account, reply, get_last_chat_message, get_last_thread_message
):
    await account.simulator.send_receipts(account.customer_id, (await get_last_chat_message()).id)

    assert (await get_last_thread_message())["status"] == "read"


async def test_agent_receipt_is_delivered(
    agent_client,
    account,
    conversation,
    fake_state,
    chat_key,
    get_last_chat_message,
    get_last_thread_message,
):
    message_id = await account.send_as_customer()
    fake_state.add_message(chat_key, ChatMessage(id=message_id, sender="customer"))
    read_mark = {"last_seen_sequence_number": (await get_last_thread_message())["sequence_number"]}

    await agent_client.post(f"/conversations/{conversation.id}/read", json=read_mark)

    assert (await get_last_chat_message()).is_read
