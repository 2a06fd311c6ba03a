import pytest

from tests.support.accounts import PASSWORD_HASH, sign_in
from tests.support.factories import create_user


async def test_token_from_sign_in_authenticates_requests(client, user):
    token = (await sign_in(client, user.email)).json()["token"]

    response = await client.get("/company", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["id"] == str(user.company_id)


async def test_email_is_compared_trimmed_and_without_case(client, user):
    response = await sign_in(client, f" {user.email.title()} ")

    assert response.json()["user"]["email"] == user.email


@pytest.mark.parametrize("password", ["wrong", "", "é" * 100])
async def test_wrong_password_is_refused(client, user, password):
    response = await sign_in(client, user.email, password)

    assert (response.status_code, response.json()["detail"]) == (401, "invalid credentials")


async def test_unknown_email_is_refused_like_wrong_password(client):
    response = await sign_in(client, "unknown@example.com")

    assert (response.status_code, response.json()["detail"]) == (401, "invalid credentials")


async def test_disabled_user_cannot_sign_in(client, session, company):
    user = await create_user(session, company, password_hash=PASSWORD_HASH, active=False)

    response = await sign_in(client, user.email)

    assert (response.status_code, response.json()["detail"]) == (403, "user disabled")


async def test_signing_out_revokes_token(agent_client):
    await agent_client.post("/auth/logout")

    assert (await agent_client.get("/company")).status_code == 401


async def test_session_expires_30_days_after_last_use(agent_client, clock):
    clock.advance_time(days=30, seconds=1)

    assert (await agent_client.get("/company")).status_code == 401


async def test_use_extends_session(agent_client, clock):
    clock.advance_time(days=20)
    await agent_client.get("/company")
    clock.advance_time(days=20)

    assert (await agent_client.get("/company")).status_code == 200
