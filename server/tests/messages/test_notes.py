from ansero.features.outbox.tasks import sweep_outbox
from tests.support.api import get_conversation, send_message
from tests.support.factories import create_note, create_user


async def test_note_is_not_sent_to_channel(agent_client, context, conversation, network):
    response = await send_message(agent_client, conversation, direction="note")
    await sweep_outbox(context)
    await context.background.wait_until_idle()

    assert response.json()["direction"] == "note"
    assert network.requests == []


async def test_reaction_to_note_is_not_sent_to_channel(
    agent_client, session, conversation, agent, network
):
    note = await create_note(session, conversation, agent)

    response = await agent_client.put(f"/messages/{note.id}/reaction", json={"emoji": "👍"})

    assert response.status_code == 200
    assert network.requests == []


async def test_retrying_note_sends_nothing(agent_client, session, conversation, agent, network):
    note = await create_note(session, conversation, agent)

    await agent_client.post(f"/messages/{note.id}/retry")

    assert network.requests == []


async def test_reply_cannot_quote_note(agent_client, session, conversation, agent):
    note = await create_note(session, conversation, agent)

    response = await send_message(agent_client, conversation, reply_to_id=str(note.id))

    assert response.json()["code"] == "note_is_internal"


async def test_note_leaves_conversation_waiting(agent_client, waiting_conversation):
    await send_message(agent_client, waiting_conversation, direction="note")

    assert (await get_conversation(agent_client, waiting_conversation))["status"] == "waiting"


async def test_note_is_accepted_after_window_closes(agent_client, conversation, clock):
    clock.advance_time(hours=25)

    response = await send_message(agent_client, conversation, direction="note")

    assert response.status_code == 201


async def test_note_mentions_colleague_who_can_see_conversation(
    agent_client, conversation, colleague
):
    mention_ids = [str(colleague.id)]

    response = await send_message(
        agent_client, conversation, direction="note", mention_ids=mention_ids
    )

    assert response.json()["mention_ids"] == mention_ids


async def test_note_cannot_mention_user_without_access(
    agent_client, session, conversation, company
):
    mention_ids = [str((await create_user(session, company)).id)]

    response = await send_message(
        agent_client, conversation, direction="note", mention_ids=mention_ids
    )

    assert response.json()["code"] == "invalid_mention"
