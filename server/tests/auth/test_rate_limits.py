import asyncio

from ansero.features.auth.credentials import ACCOUNT_FAILURE_LIMIT, ADDRESS_FAILURE_LIMIT
from tests.support.accounts import sign_in

MAX_FAILURE_COUNT = ACCOUNT_FAILURE_LIMIT.max_request_count
# Refused without hashing, which keeps 100 attempts quick.
OVERSIZED_PASSWORD = "x" * 73


async def exhaust_attempts(client, email):
    for _ in range(MAX_FAILURE_COUNT):
        assert (await sign_in(client, email, "wrong")).status_code == 401


async def test_correct_password_is_refused_after_too_many_failures(client, user):
    await exhaust_attempts(client, user.email)

    response = await sign_in(client, user.email)

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")


async def test_limit_ends_with_its_window(client, user, clock):
    await exhaust_attempts(client, user.email)

    clock.advance_time(minutes=15)

    assert (await sign_in(client, user.email)).status_code == 200


async def test_failures_from_another_address_do_not_lock_user_out(create_client_at, client, user):
    await exhaust_attempts(create_client_at("203.0.113.7"), user.email)

    assert (await sign_in(client, user.email)).status_code == 200


async def test_addresses_of_one_ipv6_network_share_limit(create_client_at, user):
    await exhaust_attempts(create_client_at("2001:db8::1"), user.email)

    assert (await sign_in(create_client_at("2001:db8::2"), user.email)).status_code == 429


async def test_ipv4_mapped_addresses_have_separate_limits(create_client_at, user):
    await exhaust_attempts(create_client_at("::ffff:203.0.113.7"), user.email)

    assert (await sign_in(create_client_at("::ffff:203.0.113.8"), user.email)).status_code == 200


async def test_successful_sign_ins_are_not_limited(client, user):
    requests = [sign_in(client, user.email) for _ in range(2 * MAX_FAILURE_COUNT)]

    responses = await asyncio.gather(*requests)

    assert {response.status_code for response in responses} == {200}


async def test_concurrent_failures_get_no_more_answers_than_limit(client, user):
    requests = [sign_in(client, user.email, "wrong") for _ in range(2 * MAX_FAILURE_COUNT)]

    responses = await asyncio.gather(*requests)

    assert [response.status_code for response in responses].count(401) == MAX_FAILURE_COUNT


async def test_failures_across_accounts_limit_address(client, user):
    for index in range(ADDRESS_FAILURE_LIMIT.max_request_count):
        await sign_in(client, f"unknown{index}@example.com", OVERSIZED_PASSWORD)

    assert (await sign_in(client, user.email)).status_code == 429
