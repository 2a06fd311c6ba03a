import pytest

from dev.samples.recordings import build_video
from tests.support import factories
from tests.support.api import list_messages, send_message
from tests.support.media import build_image, build_pdf, upload_media
from tests.support.templates import build_listed_template, send_template, sync_templates

INVOICE_VALUES = {"header_invoice_number": "2041", "body_first_name": "Aisha", "button_1": "n 41"}


@pytest.fixture
async def templates(agent_client, connection):
    return await sync_templates(agent_client, connection)


@pytest.fixture
def send_named_template(agent_client, conversation, templates):
    async def send_named_template(name, values=None, **fields):
        return await send_template(agent_client, conversation, templates[name], values, **fields)

    return send_named_template


def get_sent_components(network):
    [body] = network.get_json_bodies("/messages")
    return body["template"]["components"]


async def test_template_is_sent_with_the_window_closed(send_named_template, clock, fake_state):
    clock.advance_time(hours=25)

    response = await send_named_template("check_up_due", {"body_1": "Aisha"})

    [delivered_message] = fake_state.messages.values()
    assert delivered_message.body.startswith("Hi Aisha, it has been six months")
    assert response.json()["body"] == delivered_message.body


async def test_template_does_not_open_the_window(
    agent_client, conversation, send_named_template, clock
):
    clock.advance_time(hours=25)
    await send_named_template("check_up_due", {"body_1": "Aisha"})

    assert (await send_message(agent_client, conversation)).json()["code"] == "window_closed"


async def test_named_and_button_values_reach_their_components(send_named_template, network):
    await send_named_template("invoice_ready", INVOICE_VALUES)

    header, body, button = get_sent_components(network)
    assert header["parameters"] == [
        {"type": "text", "text": "2041", "parameter_name": "invoice_number"}
    ]
    assert body["parameters"] == [{"type": "text", "text": "Aisha", "parameter_name": "first_name"}]
    assert button == {
        "type": "button",
        "sub_type": "url",
        "index": "1",
        "parameters": [{"type": "text", "text": "n%2041"}],
    }


async def test_positional_values_are_sent_in_numeric_order(
    agent_client, connection, conversation, fake_state, network
):
    body = " ".join(f"{{{{{number}}}}}" for number in [*range(10, 0, -1), 1])
    fake_state.templates = [build_listed_template("countdown", body=body)]
    template = (await sync_templates(agent_client, connection))["countdown"]
    values = {f"body_{number}": str(number) for number in range(1, 11)}

    await send_template(agent_client, conversation, template, values)

    [component] = get_sent_components(network)
    assert [item["text"] for item in component["parameters"]] == list(values.values())


@pytest.mark.parametrize(
    ("media_type", "build_content", "expected_fields"),
    [
        ("image", build_image, {}),
        ("video", lambda: build_video(1), {}),
        ("document", build_pdf, {"filename": "upload"}),
    ],
)
async def test_header_file_is_uploaded(
    agent_client, conversation, network, fake_state, media_type, build_content, expected_fields
):
    header = {"type": "HEADER", "format": media_type.upper()}
    fake_state.templates = [build_listed_template("result", header)]
    template = (await sync_templates(agent_client, conversation.connection))["result"]
    media = await upload_media(agent_client, build_content())

    await send_template(agent_client, conversation, template, media_id=media["id"])

    [file_id] = fake_state.files
    expected_parameter = {"type": media_type, media_type: {"id": file_id, **expected_fields}}
    assert get_sent_components(network) == [{"type": "header", "parameters": [expected_parameter]}]


@pytest.mark.parametrize(
    ("value", "expected"), [(" Aisha\n\t     Khan ", "Aisha Khan"), (r"{{1}} \1", r"{{1}} \1")]
)
async def test_value_becomes_one_line_of_literal_text(send_named_template, value, expected):
    response = await send_named_template("check_up_due", {"body_1": value})

    assert response.json()["body"].startswith(f"Hi {expected},")


@pytest.mark.parametrize(
    ("name", "values", "expected_code"),
    [
        ("whitening_offer", {}, "template_unavailable"),
        ("scan_result", {}, "invalid_template_values"),
        ("invoice_ready", {"body_first_name": "Aisha"}, "invalid_template_values"),
        (
            "invoice_ready",
            INVOICE_VALUES | {"header_invoice_number": "9" * 53},
            "invalid_template_values",
        ),
        ("check_up_due", {"body_1": " "}, "validation_error"),
        ("check_up_due", {"body_1": "a" * 1000}, "text_too_long"),
    ],
)
async def test_invalid_template_is_refused(send_named_template, name, values, expected_code):
    assert (await send_named_template(name, values)).json()["code"] == expected_code


async def test_template_of_another_connection_is_refused(
    agent_client, session, settings, company, conversation
):
    other_connection = await factories.create_connection(session, settings, company)
    template = (await sync_templates(agent_client, other_connection))["check_up_due"]

    response = await send_template(agent_client, conversation, template, {"body_1": "Aisha"})

    assert response.json()["code"] == "template_unavailable"


async def test_button_tap_quotes_the_template(
    agent_client, conversation, send_named_template, whatsapp, fake_state
):
    values = {"body_1": "Aisha", "body_2": "Dr. Haddad", "body_3": "Friday"}
    await send_named_template("appointment_confirmation", values)
    [delivered_message] = fake_state.messages.values()
    option = delivered_message.options[1]

    content = {"payload": option.id, "text": option.title}
    await whatsapp.post_message("button", content, phone=conversation.contact.phone)

    prompt, answer = await list_messages(agent_client, conversation)
    assert (answer["body"], answer["reply_to_id"]) == ("Reschedule", prompt["id"])


async def test_reply_quotes_the_template(
    agent_client, conversation, send_named_template, fake_state
):
    message = (await send_named_template("check_up_due", {"body_1": "Aisha"})).json()

    await send_message(agent_client, conversation, reply_to_id=message["id"])

    delivered_template, delivered_reply = fake_state.messages.values()
    assert delivered_reply.reply_to_id == delivered_template.id


async def test_reaction_reaches_the_template(agent_client, send_named_template, fake_state):
    message = (await send_named_template("check_up_due", {"body_1": "Aisha"})).json()

    await agent_client.put(f"/messages/{message['id']}/reaction", json={"emoji": "👍"})

    [delivered_template] = fake_state.messages.values()
    assert delivered_template.reactions == {"company": "👍"}
