from uuid import uuid4

import pytest
from sqlalchemy import update

from ansero.models.conversations import ConversationCycle
from tests.isolation import cases
from tests.support.api import get_json
from tests.support.operations import OPERATIONS
from tests.support.valid_requests import RECORD_SOURCES, build_valid_values, format_id

LIST_OPERATIONS = [
    operation
    for operation in OPERATIONS
    if operation.method == "GET" and operation.min_role
    if not any(field.is_required for field in operation.fields.values())
]


@pytest.fixture
async def matching_ids(other_factory, session, now):
    """For each filter, an id that matches a record of the other company."""
    client, conversation = other_factory.client, other_factory.conversation
    tag_id = await other_factory.create_tag()
    await client.patch(f"/conversations/{conversation.id}/tags", json={"added_ids": [str(tag_id)]})
    deal_path = f"/deals/{await other_factory.create_deal()}"
    deal = (await client.patch(deal_path, json={"owner_id": str(other_factory.user.id)})).json()
    appointment = await get_json(
        client, f"/appointments/{await other_factory.create_appointment()}"
    )
    rate_cycle = update(ConversationCycle).values(rating=5, rated_at=now, resolved_at=now)
    await session.execute(rate_cycle.where(ConversationCycle.id == conversation.cycle_id))
    return {
        "assignee_id": conversation.assignee_id,
        "contact_id": conversation.contact_id,
        "owner_id": deal["owner_id"],
        "professional_id": appointment["professional_id"],
        "queue_id": conversation.queue_id,
        "stage_id": deal["stage_id"],
        "tag_id": tag_id,
    }


async def has_effect(operation, field, factory, record_id):
    values = await build_valid_values(operation, factory)
    responses = [
        await operation.send_request(factory.client, values | {field.name: format_id(field, value)})
        for value in (uuid4(), record_id)
    ]
    return len({response.raise_for_status().text for response in responses}) > 1


@cases.parametrize_fields(cases.FILTERS)
async def test_filter_matches_nothing_of_other_company(
    operation, field, own_factory, other_factory, matching_ids
):
    assert not await has_effect(operation, field, own_factory, matching_ids[field.name])
    assert await has_effect(operation, field, other_factory, matching_ids[field.name])


async def test_lists_hold_no_id_of_other_company(own_factory, other_factory):
    sources = dict.fromkeys(RECORD_SOURCES.values())
    other_ids = [str(await get_record_id(other_factory)) for get_record_id in sources]

    for operation in LIST_OPERATIONS:
        text = (await operation.send_request(own_factory.client, {})).raise_for_status().text
        assert not [other_id for other_id in other_ids if other_id in text], str(operation)
