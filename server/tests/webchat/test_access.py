from dataclasses import replace

import pytest

from ansero.core.enums import Channel
from ansero.features.webchat import limits
from ansero.realtime.frames import CloseCode
from tests.support.media import build_pdf
from tests.support.sockets import connect_socket
from tests.support.visitors import ORIGIN, get_chat_path


@pytest.fixture
def allow_one_request(monkeypatch):
    def allow_one_request(name):
        monkeypatch.setattr(limits, name, replace(getattr(limits, name), max_request_count=1))

    return allow_one_request


@pytest.fixture
def forged_token(visitor, other_visitor):
    """other_visitor's id with visitor's signature."""
    return f"{other_visitor.token.split('.')[0]}.{visitor.token.split('.')[1]}"


async def test_config_names_the_company(visitor, company):
    assert (await visitor.send_request("GET", "")).json()["company_name"] == company.name


@pytest.mark.parametrize("origin", [f"{ORIGIN}.test", ORIGIN.replace("https", "http"), "null"])
async def test_other_origin_is_refused(visitor, origin):
    embedded_visitor = replace(visitor, origin=origin)

    responses = [
        await embedded_visitor.send_request("GET", ""),
        await embedded_visitor.send_request("POST", "/visitors"),
        await embedded_visitor.post_text(),
    ]

    assert [response.status_code for response in responses] == [403] * 3


async def test_socket_refuses_other_origin(visitor, socket_base_url):
    url = f"{socket_base_url}{visitor.chat_path}/ws"
    async with connect_socket(url, origin="https://other.test") as socket:
        await socket.send_frame({"type": "auth", "token": visitor.token})

        assert await socket.wait_for_close_code() == CloseCode.UNAUTHENTICATED


async def test_request_with_forged_token_is_refused(visitor, forged_token):
    assert (await replace(visitor, token=forged_token).get_history()).status_code == 401


async def test_socket_refuses_forged_token(visitor, forged_token, open_socket):
    socket = await open_socket(forged_token, f"{visitor.chat_path}/ws")

    assert await socket.wait_for_close_code() == CloseCode.UNAUTHENTICATED


async def test_token_is_valid_on_one_connection_only(visitor, create_account):
    account = await create_account(Channel.WEBCHAT, allowed_origins=[ORIGIN])

    response = await replace(visitor, chat_path=get_chat_path(account.connection)).get_history()

    assert response.status_code == 401


async def test_token_is_no_session_token(visitor):
    response = await replace(visitor, chat_path="").send_request("GET", "/conversations")

    assert response.status_code == 401


async def test_connection_of_another_channel_is_not_found(client, connection):
    assert (await client.post(f"{get_chat_path(connection)}/visitors")).status_code == 404


async def test_archived_connection_is_not_found(visitor, admin_client, webchat):
    (await admin_client.delete(f"/connections/{webchat.id}")).raise_for_status()

    assert (await visitor.post_text()).status_code == 404


async def test_tokens_are_rate_limited(visitor, allow_one_request):
    allow_one_request("TOKENS_PER_ADDRESS")

    assert (await visitor.send_request("POST", "/visitors")).status_code == 429


@pytest.mark.parametrize(
    "name", ["MESSAGES_PER_VISITOR", "MESSAGES_PER_ADDRESS", "REQUESTS_PER_VISITOR"]
)
async def test_messages_are_rate_limited_for_a_minute(visitor, allow_one_request, clock, name):
    allow_one_request(name)
    await visitor.send_text()

    assert (await visitor.post_text()).status_code == 429
    clock.advance_time(minutes=1)
    assert (await visitor.post_text()).status_code == 201


async def test_uploads_are_rate_limited(visitor, allow_one_request):
    allow_one_request("UPLOADS_PER_ADDRESS")

    responses = [await visitor.post_file(build_pdf(), "Form.pdf") for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 429]
