from uuid import uuid4

import pytest

from tests.support.accounts import PASSWORD, sign_in
from tests.support.factories import create_company, create_queue, create_user


async def post_user(client, **fields):
    defaults = {"name": "Iris Moreno", "email": f"{uuid4().hex}@example.com", "role": "agent"}
    return await client.post("/users", json=defaults | fields)


async def test_created_user_can_sign_in(admin_client, client, queue):
    user = (await post_user(admin_client, password=PASSWORD, queue_ids=[str(queue.id)])).json()

    response = await sign_in(client, user["email"])

    assert response.json()["user"]["queue_ids"] == [str(queue.id)]


async def test_user_without_password_cannot_sign_in(admin_client, client):
    user = (await post_user(admin_client)).json()

    assert user["has_password"] is False
    assert (await sign_in(client, user["email"], "")).status_code == 401


async def test_email_is_stored_trimmed_and_in_lower_case(admin_client):
    response = await post_user(admin_client, email=" Iris.Moreno@Example.com ")

    assert response.json()["email"] == "iris.moreno@example.com"


async def test_email_is_unique_across_companies(admin_client, session):
    other_user = await create_user(session, await create_company(session))

    error = (await post_user(admin_client, email=other_user.email.upper())).json()

    assert (error["code"], error["field"]) == ("duplicate_email", "email")


@pytest.mark.parametrize("password", ["seven77", "é" * 36 + "a", "12345678", "Password", "a" * 9])
async def test_weak_or_oversized_password_is_field_error(admin_client, password):
    response = await post_user(admin_client, password=password)

    assert (response.status_code, response.json()["field"]) == (422, "password")


async def test_queue_of_another_company_is_not_found(admin_client, session):
    queue = await create_queue(session, await create_company(session), name="Sales")

    assert (await post_user(admin_client, queue_ids=[str(queue.id)])).status_code == 404
