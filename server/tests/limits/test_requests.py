import pytest

from ansero.core.context import MAX_USER_REQUESTS_PER_MINUTE
from ansero.core.sanitize import MAX_JSON_DEPTH
from ansero.core.schemas import MAX_PAGE_SIZE
from ansero.features.messages.schemas import MAX_BODY_LENGTH
from ansero.features.webhooks.router import MAX_WEBHOOK_SIZE_BYTES
from ansero.main import MAX_BODY_SIZE_BYTES
from tests.support.api import send_message
from tests.support.operations import OPERATIONS

JSON_HEADERS = {"Content-Type": "application/json"}
CHUNK_SIZE_BYTES = 64 * 1024

# Valid for both routes, which ignore the other's fields.
BODY_TEMPLATE = '{"name": "Tom", "object": "page", "entry": [], "extra": %s}'
MAX_SIZES = {"/contacts": MAX_BODY_SIZE_BYTES, "/webhooks/meta": MAX_WEBHOOK_SIZE_BYTES}


@pytest.fixture(params=MAX_SIZES)
def path(request):
    return request.param


@pytest.fixture
def post_content(agent_client, path):
    return lambda content: agent_client.post(path, content=content, headers=JSON_HEADERS)


@pytest.fixture
def exhausted_quota(context, agent, now):
    for _ in range(MAX_USER_REQUESTS_PER_MINUTE):
        context.user_rate_limiter.count_request(agent.id, now)


def build_nested_body(depth):
    return BODY_TEMPLATE % ("[" * depth + "]" * depth)


async def test_body_at_size_limit_is_accepted(post_content, path):
    assert (await post_content(build_nested_body(1).ljust(MAX_SIZES[path]))).is_success


async def test_body_above_size_limit_is_refused(post_content, path):
    response = await post_content(build_nested_body(1).ljust(MAX_SIZES[path] + 1))

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


async def test_chunked_body_is_not_read_past_size_limit(post_content, path):
    max_chunk_count = MAX_SIZES[path] // CHUNK_SIZE_BYTES
    unread_chunks = [b" " * CHUNK_SIZE_BYTES] * (max_chunk_count + 10)

    async def stream_chunks():
        while unread_chunks:
            yield unread_chunks.pop()

    response = await post_content(stream_chunks())

    assert (response.status_code, len(unread_chunks)) == (413, 9)


async def test_nesting_at_limit_is_accepted(post_content):
    assert (await post_content(build_nested_body(MAX_JSON_DEPTH))).is_success


async def test_nesting_above_limit_is_refused(post_content):
    response = await post_content(build_nested_body(MAX_JSON_DEPTH + 1))

    assert f"nesting depth must be <= {MAX_JSON_DEPTH}" in response.json()["detail"]


async def test_nesting_above_recursion_limit_is_refused(post_content):
    response = await post_content(build_nested_body(100_000))

    assert (response.status_code, response.json()["code"]) == (400, "validation_error")


async def test_json_syntax_error_names_no_field(post_content):
    error = (await post_content('{"name":')).json()

    assert (error["code"], error["field"]) == ("validation_error", None)


def test_every_paged_route_has_the_same_page_size_limit():
    fields = [operation.fields.get("limit") for operation in OPERATIONS]

    assert {field.schema["maximum"] for field in fields if field} == {MAX_PAGE_SIZE}


async def test_page_above_size_limit_is_refused(agent_client):
    response = await agent_client.get("/conversations", params={"limit": MAX_PAGE_SIZE + 1})

    assert (response.status_code, response.json()["field"]) == (422, "limit")


async def test_text_at_length_limit_is_accepted(agent_client, conversation):
    body = "👍" * MAX_BODY_LENGTH

    assert (await send_message(agent_client, conversation, body, direction="note")).is_success


async def test_text_above_length_limit_is_refused(agent_client, conversation):
    body = "a" * (MAX_BODY_LENGTH + 1)

    response = await send_message(agent_client, conversation, body, direction="note")

    assert (response.status_code, response.json()["field"]) == (422, "body")


@pytest.mark.usefixtures("exhausted_quota")
async def test_request_above_rate_limit_is_refused(agent_client):
    response = await agent_client.get("/tags")

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")


@pytest.mark.usefixtures("exhausted_quota")
async def test_rate_limit_does_not_affect_colleague(colleague_client):
    assert (await colleague_client.get("/tags")).is_success


@pytest.mark.usefixtures("exhausted_quota")
async def test_rate_limit_resets_after_a_minute(agent_client, clock):
    clock.advance_time(minutes=1)

    assert (await agent_client.get("/tags")).is_success
