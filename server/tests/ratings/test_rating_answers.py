import pytest

from tests.support import factories
from tests.support.api import get_conversation, get_json, get_thread, list_messages, send_message
from tests.support.clock import START_TIME
from tests.support.ratings import list_rating_requests, reply_and_resolve, tap_rating


@pytest.fixture(autouse=True)
async def rating_request(agent_client, conversation):
    await reply_and_resolve(agent_client, conversation)
    [request] = await list_rating_requests(agent_client, conversation)
    return request


@pytest.fixture
def post_text(whatsapp, conversation):
    async def post_text(body, **fields):
        await whatsapp.post_text(body, phone=conversation.contact.phone, **fields)

    return post_text


async def get_status_and_rating(client, conversation):
    body = await get_conversation(client, conversation)
    return body["status"], body["rating"]


async def list_ratings(client, conversation):
    page = await get_json(client, "/ratings", contact_id=str(conversation.contact_id))
    return [item["rating"] for item in page["items"]]


@pytest.mark.parametrize(("body", "rating"), [("5", 5), (" 1 ", 1), ("4!", 4)])
async def test_lone_digit_is_the_rating(agent_client, conversation, post_text, body, rating):
    await post_text(body)

    assert await get_status_and_rating(agent_client, conversation) == ("resolved", rating)


async def test_rating_leaves_nothing_unread(agent_client, conversation, post_text):
    await post_text("5")

    assert (await get_conversation(agent_client, conversation))["unread"] == 0


async def test_rating_shows_in_thread(agent_client, conversation, post_text):
    await post_text("5")

    events = (await get_thread(agent_client, conversation))["events"]
    assert [event["rating"] for event in events if event["type"] == "rated"] == [5]


@pytest.mark.parametrize("body", ["0", "6", "10", "5 more minutes"])
async def test_other_text_reopens(agent_client, conversation, post_text, body):
    await post_text(body)

    assert await get_status_and_rating(agent_client, conversation) == ("waiting", None)
    assert await list_ratings(agent_client, conversation) == []


@pytest.mark.parametrize(("seconds", "expected"), [(0, ("resolved", 5)), (1, ("waiting", None))])
async def test_digit_counts_for_24_hours(
    agent_client, conversation, post_text, clock, seconds, expected
):
    clock.advance_time(hours=24, seconds=seconds)

    await post_text("5")

    assert await get_status_and_rating(agent_client, conversation) == expected


async def test_digit_written_before_request_reopens(agent_client, conversation, post_text):
    await post_text("2", timestamp=str(int(START_TIME.timestamp()) - 5))

    assert await get_status_and_rating(agent_client, conversation) == ("waiting", None)


async def test_digit_after_another_message_is_no_rating(agent_client, conversation, post_text):
    await post_text("How many visits are left?")
    await post_text("2")

    assert await list_ratings(agent_client, conversation) == []


async def test_digit_after_later_options_is_no_rating(agent_client, conversation, post_text):
    interactive = {"kind": "list", "options": [{"title": "Monday"}, {"title": "Friday"}]}
    await send_message(agent_client, conversation, type="interactive", interactive=interactive)

    await post_text("2")

    assert await list_ratings(agent_client, conversation) == []


@pytest.mark.parametrize(
    ("quoted_type", "expected"), [("interactive", ("resolved", 1)), ("text", ("waiting", None))]
)
async def test_quoting_digit_is_the_rating_only_if_it_quotes_the_request(
    agent_client, conversation, post_text, quoted_type, expected
):
    messages = await list_messages(agent_client, conversation)
    [quoted_message] = [message for message in messages if message["type"] == quoted_type]

    await post_text("1", context={"id": quoted_message["external_id"]})

    assert await get_status_and_rating(agent_client, conversation) == expected


async def test_list_reply_has_no_timeout(
    agent_client, conversation, whatsapp, rating_request, clock
):
    clock.advance_time(days=3)

    await tap_rating(whatsapp, conversation, rating_request, 4)

    assert await get_status_and_rating(agent_client, conversation) == ("resolved", 4)


async def test_unknown_option_is_no_rating(agent_client, conversation, whatsapp, rating_request):
    await tap_rating(whatsapp, conversation, rating_request, 6)

    assert await list_ratings(agent_client, conversation) == []


async def test_second_list_reply_corrects_rating(
    agent_client, conversation, whatsapp, rating_request
):
    await tap_rating(whatsapp, conversation, rating_request, 1)
    await tap_rating(whatsapp, conversation, rating_request, 5)

    assert await list_ratings(agent_client, conversation) == [5]


async def test_list_reply_after_reopen_rates_earlier_cycle(
    agent_client, colleague_client, agent, conversation, whatsapp, rating_request
):
    await send_message(colleague_client, conversation)

    await tap_rating(whatsapp, conversation, rating_request, 4)

    page = await get_json(agent_client, "/ratings", contact_id=str(conversation.contact_id))
    assert [(item["rating"], item["assignee_id"]) for item in page["items"]] == [(4, str(agent.id))]
    assert await get_status_and_rating(agent_client, conversation) == ("open", None)


async def test_ratings_of_hidden_conversation_are_not_listed(
    create_client, session, company, conversation, post_text
):
    await post_text("5")
    non_member_client = await create_client(await factories.create_user(session, company))

    assert await list_ratings(non_member_client, conversation) == []
