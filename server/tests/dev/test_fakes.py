import asyncio
from email.message import EmailMessage

import aiosmtplib
import httpx

from dev.fakes.mail import serve_mail
from dev.fakes.state import FakeState
from dev.processes import open_listener


async def test_graph_api_refuses_a_wrong_token(network):
    async with httpx.AsyncClient(transport=network) as client:
        headers = {"Authorization": "Bearer wrong"}
        response = await client.get("https://fakes.test/meta/100", headers=headers)

    assert response.status_code == 401
    assert response.json()["error"]["code"] == 190


async def test_mail_server_captures_a_message():
    state, listener = FakeState(), open_listener()
    server_task = asyncio.create_task(serve_mail(state, listener))
    mail = EmailMessage()
    mail["From"], mail["To"], mail["Subject"] = "ana@example.com", "ben@example.com", "Olá"
    mail.set_content("Até já")
    host, port = listener.getsockname()

    await aiosmtplib.send(mail, hostname=host, port=port, local_hostname="localhost")

    server_task.cancel()
    [message] = state.captured_messages
    assert (message.recipient, message.title) == ("ben@example.com", "Olá")
    assert message.body.strip() == "Até já"
