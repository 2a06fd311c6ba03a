from tests.support.api import get_json, send_message


async def list_templates(client):
    """By name."""
    return {item["name"]: item for item in (await get_json(client, "/templates"))["items"]}


async def sync_templates(client, connection):
    (await client.post(f"/connections/{connection.id}/templates/sync")).raise_for_status()
    return await list_templates(client)


async def send_template(client, conversation, template, values=None, **fields):
    selection = {"id": template["id"], "values": values or {}}
    return await send_message(client, conversation, type="template", template=selection, **fields)


def build_listed_template(name, *components, status="APPROVED", body="Hello"):
    components = [{"type": "BODY", "text": body}, *components]
    return {"name": name, "language": "en_US", "status": status, "components": components}
