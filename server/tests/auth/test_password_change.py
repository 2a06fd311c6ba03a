import pytest

from ansero.features.auth.service import PASSWORD_CHANGE_LIMIT
from tests.support.accounts import PASSWORD, sign_in

NEW_PASSWORD = "battery staple"


@pytest.fixture
async def user_client(create_client, user):
    return await create_client(user)


async def change_password(client, current_password=PASSWORD):
    body = {"current_password": current_password, "new_password": NEW_PASSWORD}
    return await client.put("/auth/password", json=body)


async def test_new_password_replaces_current_one(user_client, client, user):
    await change_password(user_client)

    assert (await sign_in(client, user.email, NEW_PASSWORD)).status_code == 200
    assert (await sign_in(client, user.email, PASSWORD)).status_code == 401


async def test_change_revokes_only_other_sessions(user_client, create_client, user):
    other_client = await create_client(user)

    await change_password(user_client)

    assert (await user_client.get("/company")).status_code == 200
    assert (await other_client.get("/company")).status_code == 401


async def test_wrong_current_password_is_field_error(user_client):
    response = await change_password(user_client, "wrong")

    assert (response.status_code, response.json()["field"]) == (400, "current_password")


async def test_attempts_are_rate_limited(user_client):
    for _ in range(PASSWORD_CHANGE_LIMIT.max_request_count):
        await change_password(user_client, "wrong")

    assert (await change_password(user_client)).status_code == 429
