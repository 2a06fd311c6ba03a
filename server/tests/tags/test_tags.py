from tests.support.api import get_conversation, get_sync_cursor, list_changes
from tests.support.factories import create_company, create_conversation, create_tag


async def test_duplicate_name_is_field_error(admin_client, session, company):
    await create_tag(session, company, name="Urgent")

    response = await admin_client.post("/tags", json={"name": "urgent", "color": "#dc2626"})

    assert (response.status_code, response.json()["field"]) == (409, "name")


async def test_color_change_keeps_name(admin_client, session, company):
    tag = await create_tag(session, company, name="Urgent")

    result = (await admin_client.patch(f"/tags/{tag.id}", json={"color": "#DC2626"})).json()

    assert (result["name"], result["color"]) == ("Urgent", "#dc2626")


async def test_deleted_tag_is_detached(admin_client, session, company, connection):
    tag = await create_tag(session, company, name="Urgent")
    other_tag = await create_tag(session, company, name="VIP")
    conversation = await create_conversation(session, connection, tag_ids=[tag.id, other_tag.id])

    await admin_client.delete(f"/tags/{tag.id}")

    assert (await get_conversation(admin_client, conversation))["tag_ids"] == [str(other_tag.id)]


async def test_deletion_is_published(admin_client, session, company, connection):
    tag = await create_tag(session, company, name="Urgent")
    conversation = await create_conversation(session, connection, tag_ids=[tag.id])
    cursor = await get_sync_cursor(admin_client)

    await admin_client.delete(f"/tags/{tag.id}")

    changes = await list_changes(admin_client, cursor)
    assert [change["data"]["id"] for change in changes] == [str(conversation.id), str(tag.id)]


async def test_removal_answers_alike_for_deleted_tag_and_tag_of_other_company(
    agent_client, session, conversation
):
    tag = await create_tag(session, await create_company(session), name="Urgent")
    path = f"/conversations/{conversation.id}/tags"
    body = {"removed_ids": [str(tag.id)]}

    other_company_response = await agent_client.patch(path, json=body)
    await session.delete(tag)
    await session.flush()
    deleted_response = await agent_client.patch(path, json=body)

    assert other_company_response.json() == deleted_response.json()


async def test_removal_of_tag_that_is_not_applied_changes_nothing(
    agent_client, session, company, conversation
):
    tag = await create_tag(session, company, name="Urgent")
    body = {"removed_ids": [str(tag.id)]}

    response = await agent_client.patch(f"/conversations/{conversation.id}/tags", json=body)

    assert response.json()["version"] == conversation.version
