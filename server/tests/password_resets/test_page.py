import asyncio
from uuid import uuid4

import pytest

from ansero.realtime.frames import CloseCode
from tests.support.accounts import PASSWORD, sign_in
from tests.support.factories import create_company, create_user

NEW_PASSWORD = "battery stäple"


async def issue_link(admin_client, user):
    return await admin_client.post(f"/users/{user.id}/password-links", json={})


async def submit_form(client, url, password=NEW_PASSWORD, confirmation=NEW_PASSWORD):
    return await client.post(url, data={"password": password, "confirmation": confirmation})


@pytest.fixture
async def url(admin_client, user):
    return (await issue_link(admin_client, user)).json()["url"]


async def test_form_replaces_password(client, user, url):
    await submit_form(client, url)

    assert (await sign_in(client, user.email, NEW_PASSWORD)).status_code == 200
    assert (await sign_in(client, user.email, PASSWORD)).status_code == 401


async def test_result_page_names_the_server(client, url, settings):
    response = await submit_form(client, url)

    assert settings.public_url.removeprefix("https://") in response.text


async def test_opening_link_does_not_use_it(client, user, url):
    await client.get(url)

    assert user.email in (await client.get(url)).text


async def test_one_of_two_concurrent_submissions_succeeds(client, url):
    responses = await asyncio.gather(submit_form(client, url), submit_form(client, url))

    assert sorted(response.status_code for response in responses) == [200, 410]


async def test_reset_revokes_sessions(client, connect_user, user, url):
    socket = await connect_user(user)

    await submit_form(client, url)

    assert await socket.wait_for_close_code() == CloseCode.UNAUTHENTICATED


async def test_reset_revokes_other_links(admin_client, client, user, url):
    await submit_form(client, (await issue_link(admin_client, user)).json()["url"])

    assert (await client.get(url)).status_code == 410


async def test_link_from_admin_expires_after_seven_days(client, clock, url):
    clock.advance_time(days=7)

    assert (await submit_form(client, url)).status_code == 410


async def test_disabling_user_revokes_link(admin_client, client, user, url):
    await admin_client.patch(f"/users/{user.id}", json={"active": False})

    assert (await client.get(url)).status_code == 410


async def test_email_change_revokes_link(admin_client, client, user, url):
    await admin_client.patch(f"/users/{user.id}", json={"email": f"{uuid4().hex}@example.com"})

    assert (await client.get(url)).status_code == 410


@pytest.mark.parametrize("removed_character_count", [1, 33, 50])
async def test_truncated_link_is_refused(client, url, removed_character_count):
    assert (await submit_form(client, url[:-removed_character_count])).status_code == 410


@pytest.mark.parametrize(
    ("password", "expected_message"),
    [
        ("short", "at least 8 characters"),
        ("é" * 36 + "a", "too long"),
        ("12345678", "too easy to guess"),
        ("another password", "don’t match"),
    ],
)
async def test_invalid_form_shows_reason_and_keeps_link(client, url, password, expected_message):
    response = await submit_form(client, url, password)

    assert expected_message in response.text
    assert (await client.get(url)).status_code == 200


async def test_link_for_user_of_another_company_is_refused(admin_client, session):
    user = await create_user(session, await create_company(session))

    assert (await issue_link(admin_client, user)).status_code == 404
