from tests.support.api import get_json


async def get_stage_ids(client):
    """By stage name."""
    stages = (await get_json(client, "/pipeline-stages"))["items"]
    return {stage["name"]: stage["id"] for stage in stages}


async def post_deal(client, contact, **fields):
    defaults = {
        "contact_id": str(contact.id),
        "stage_id": (await get_stage_ids(client))["New"],
        "title": "Clear aligners",
        "value": "4800",
    }
    return await client.post("/deals", json=defaults | fields)


async def create_deal(client, contact, **fields):
    return (await post_deal(client, contact, **fields)).raise_for_status().json()
