import httpx
import pytest

from ansero.features.outbox.tasks import retry_channel_actions
from tests.support.factories import create_message


@pytest.fixture
async def message(session, conversation):
    return await create_message(session, conversation)


async def put_reaction(client, message, emoji):
    return await client.put(f"/messages/{message.id}/reaction", json={"emoji": emoji})


def get_sent_emojis(network):
    return [body["reaction"]["emoji"] for body in network.get_json_bodies("/messages")]


async def test_reaction_is_sent_to_channel(agent_client, message, network):
    await put_reaction(agent_client, message, "👍")

    [body] = network.get_json_bodies("/messages")
    assert body["reaction"] == {"message_id": message.external_id, "emoji": "👍"}


async def test_user_has_one_reaction_per_message(agent_client, message, agent):
    await put_reaction(agent_client, message, "👍")

    response = await put_reaction(agent_client, message, "🙏")

    assert response.json()["reactions"] == [{"emoji": "🙏", "user_id": str(agent.id)}]


async def test_removing_last_reaction_clears_it_on_channel(agent_client, message, network):
    await put_reaction(agent_client, message, "👍")

    await put_reaction(agent_client, message, None)

    assert get_sent_emojis(network) == ["👍", ""]


async def test_removing_reaction_restores_colleagues_on_channel(
    agent_client, colleague_client, message, network
):
    await put_reaction(colleague_client, message, "🙏")
    await put_reaction(agent_client, message, "👍")

    await put_reaction(agent_client, message, None)

    assert get_sent_emojis(network) == ["🙏", "👍", "🙏"]


async def test_worker_retries_reaction_after_network_failure(
    agent_client, context, message, network, clock
):
    network.fail_next_request(httpx.ConnectError("refused"))
    await put_reaction(agent_client, message, "👍")
    clock.advance_time(seconds=1)

    await retry_channel_actions(context)

    assert get_sent_emojis(network) == ["👍", "👍"]


@pytest.mark.parametrize("emoji", ["❤️", "👍🏽", "🇧🇷", "1️⃣", "👩‍👩‍👧"])
async def test_composite_emoji_is_accepted(agent_client, message, emoji):
    response = await put_reaction(agent_client, message, emoji)

    assert response.status_code == 200


@pytest.mark.parametrize("emoji", ["ok", "1", "👍👍"])
async def test_anything_but_one_emoji_is_refused(agent_client, message, emoji):
    response = await put_reaction(agent_client, message, emoji)

    assert response.status_code == 422
