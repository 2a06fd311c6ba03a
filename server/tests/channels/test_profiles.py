import httpx

from ansero.features.inbound.tasks import retry_profile_fetches
from dev.fakes.state import FakeFile
from tests.support.api import list_conversations
from tests.support.media import build_image


async def get_contact(client):
    [conversation] = await list_conversations(client)
    return conversation["contact"]


async def test_first_message_fetches_name_and_photo(agent_client, instagram, fake_state):
    photo = fake_state.add_file(FakeFile(build_image(), "image/jpeg"))
    profile = {"name": "Sara Lind", "profile_pic": fake_state.base_url + photo.path}
    fake_state.profiles[instagram.customer_id] = profile

    await instagram.send_as_customer()

    contact = await get_contact(agent_client)
    assert contact["name"] == "Sara Lind"
    assert (await agent_client.get(contact["photo_url"])).status_code == 200


async def test_profile_without_name_uses_the_username(agent_client, instagram, fake_state):
    fake_state.profiles[instagram.customer_id] = {"username": "sara.lind"}

    await instagram.send_as_customer()

    assert (await get_contact(agent_client))["name"] == "@sara.lind"


async def test_refused_profile_keeps_the_message(agent_client, messenger, network):
    network.answer_next_request(400, {"error": {"code": 100, "error_subcode": 2018218}})

    await messenger.send_as_customer("Are you open?")

    [conversation] = await list_conversations(agent_client)
    assert conversation["contact"]["name"] == "Messenger user"
    assert conversation["last_message"]["body"] == "Are you open?"


async def test_unreachable_profile_is_retried(agent_client, messenger, network, context, clock):
    network.fail_next_request(httpx.ConnectError("refused"))
    await messenger.send_as_customer(customer_name="Hugo Alves")

    clock.advance_time(seconds=1)
    await retry_profile_fetches(context)

    assert (await get_contact(agent_client))["name"] == "Hugo Alves"


async def test_consecutive_messages_fetch_the_profile_once(messenger, network):
    await messenger.send_as_customer()
    await messenger.send_as_customer()

    assert len(network.requests) == 1
