from dataclasses import dataclass
from uuid import uuid4

import httpx

ORIGIN = "https://www.lumendental.example"


def get_chat_path(connection):
    return f"/webchat/connections/{connection.id}"


@dataclass(frozen=True)
class VisitorClient:
    client: httpx.AsyncClient
    chat_path: str
    token: str
    origin: str = ORIGIN

    async def send_request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.token}", "Origin": self.origin}
        return await self.client.request(method, self.chat_path + path, headers=headers, **options)

    async def post_text(self, body="Hello", **fields):
        request = {"client_id": uuid4().hex, "body": body, **fields}
        return await self.send_request("POST", "/messages", json=request)

    async def send_text(self, body="Hello", **fields):
        return (await self.post_text(body, **fields)).raise_for_status().json()

    async def post_file(self, content, file_name):
        params = {"client_id": uuid4().hex, "file_name": file_name}
        return await self.send_request("POST", "/files", params=params, content=content)

    async def edit_message(self, message, body):
        return await self.send_request("PATCH", f"/messages/{message['id']}", json={"body": body})

    async def react_to_message(self, message, emoji):
        path = f"/messages/{message['id']}/reaction"
        return await self.send_request("PUT", path, json={"emoji": emoji})

    async def post_receipt(self, message, status):
        receipt = {"last_message_id": message["id"], "status": status}
        return await self.send_request("POST", "/receipts", json=receipt)

    async def get_history(self, **params):
        return await self.send_request("GET", "/messages", params=params)

    async def list_messages(self):
        """Oldest first."""
        return (await self.get_history()).raise_for_status().json()["items"][::-1]

    async def list_bodies(self):
        return [message["body"] for message in await self.list_messages()]


async def create_visitor(client, connection):
    chat_path = get_chat_path(connection)
    response = await client.post(f"{chat_path}/visitors", headers={"Origin": ORIGIN})
    return VisitorClient(client, chat_path, response.raise_for_status().json()["token"])
