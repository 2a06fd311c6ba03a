import asyncio

from sqlalchemy import select

from ansero.models.conversations import ConversationCycle
from tests.support.api import get_conversation, get_thread
from tests.support.factories import create_tag, create_user


async def post_action(client, conversation, action, **body):
    return await client.post(f"/conversations/{conversation.id}/{action}", json=body)


async def test_assigning_opens_conversation(agent_client, agent, waiting_conversation):
    response = await post_action(
        agent_client, waiting_conversation, "assign", assignee_id=str(agent.id)
    )

    assert (response.json()["status"], response.json()["assignee_id"]) == ("open", str(agent.id))


async def test_one_of_two_simultaneous_claims_wins(
    agent_client, colleague_client, agent, colleague, waiting_conversation
):
    responses = await asyncio.gather(
        post_action(agent_client, waiting_conversation, "assign", assignee_id=str(agent.id)),
        post_action(
            colleague_client, waiting_conversation, "assign", assignee_id=str(colleague.id)
        ),
    )

    accepted, refused = sorted(responses, key=lambda response: response.status_code)
    names = {str(user.id): user.name for user in (agent, colleague)}
    assert refused.json()["parameters"] == {"assignee_name": names[accepted.json()["assignee_id"]]}


async def test_agent_hands_over_own_conversation(agent_client, conversation, colleague):
    response = await post_action(
        agent_client, conversation, "assign", assignee_id=str(colleague.id)
    )

    assert response.json()["assignee_id"] == str(colleague.id)


async def test_agent_cannot_transfer_colleagues_conversation(colleague_client, conversation, queue):
    response = await post_action(colleague_client, conversation, "transfer", queue_id=str(queue.id))

    assert response.json()["code"] == "reassign_forbidden"


async def test_supervisor_reassigns_any_conversation(supervisor_client, conversation, colleague):
    assignee_id = str(colleague.id)

    response = await post_action(supervisor_client, conversation, "assign", assignee_id=assignee_id)

    assert response.json()["assignee_id"] == assignee_id


async def test_disabled_user_cannot_be_assigned(agent_client, session, company, conversation):
    user = await create_user(session, company, active=False)

    response = await post_action(agent_client, conversation, "assign", assignee_id=str(user.id))

    assert response.status_code == 404


async def test_transfer_unassigns_and_sets_waiting(agent_client, conversation, other_queue):
    response = await post_action(
        agent_client, conversation, "transfer", queue_id=str(other_queue.id)
    )

    assert (response.json()["status"], response.json()["assignee_id"]) == ("waiting", None)


async def test_actions_appear_as_events_in_thread(agent_client, conversation, queue, agent):
    await post_action(agent_client, conversation, "transfer", queue_id=str(queue.id))
    await post_action(agent_client, conversation, "assign", assignee_id=str(agent.id))
    await post_action(agent_client, conversation, "resolve")

    events = (await get_thread(agent_client, conversation))["events"]

    assert [(event["type"], event["subject_name"]) for event in reversed(events)] == [
        ("transferred", queue.name),
        ("assigned", agent.name),
        ("resolved", None),
    ]


async def test_resolve_is_refused_after_unseen_customer_message(
    agent_client, conversation, whatsapp
):
    await whatsapp.post_text("One more thing", phone=conversation.contact.phone)

    response = await post_action(agent_client, conversation, "resolve", last_seen_sequence_number=0)

    assert response.json()["code"] == "customer_replied"


async def test_resolve_requiring_no_claim_is_refused_after_colleague_claim(
    colleague_client, conversation
):
    response = await post_action(colleague_client, conversation, "resolve", require_unclaimed=True)

    assert response.json()["code"] == "already_claimed"


async def test_reopening_leaves_resolved_cycle_unchanged(
    agent_client, session, conversation, whatsapp, agent, clock
):
    resolved_at = clock()
    await post_action(agent_client, conversation, "resolve")
    clock.advance_time(days=4)

    await whatsapp.post_text("Hello again", phone=conversation.contact.phone)

    cycles = await session.execute(
        select(ConversationCycle.resolved_at, ConversationCycle.assignee_id)
        .where(ConversationCycle.conversation_id == conversation.id)
        .order_by(ConversationCycle.opened_at)
    )
    assert cycles.all() == [(resolved_at, agent.id), (None, None)]


async def test_tag_update_keeps_tags_that_it_does_not_name(
    agent_client, session, company, conversation
):
    tag_ids = [str((await create_tag(session, company, name)).id) for name in ("VIP", "Urgent")]

    for tag_id in tag_ids:
        await agent_client.patch(
            f"/conversations/{conversation.id}/tags", json={"added_ids": [tag_id]}
        )

    assert (await get_conversation(agent_client, conversation))["tag_ids"] == tag_ids
