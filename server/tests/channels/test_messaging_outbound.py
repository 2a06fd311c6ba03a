import base64
from uuid import uuid4

import pytest

from ansero.channels.errors import ChannelError, FailureKind
from ansero.channels.instagram.message_ids import ESCAPE_SEQUENCES, normalize_message_id
from ansero.channels.meta.graph import GraphError
from ansero.channels.meta.messaging.errors import classify_error
from ansero.channels.meta.messaging.requests import build_message_body, build_reaction_body
from ansero.channels.outbound import MessageReference, OutboundMedia, OutboundMessage, Recipient
from ansero.core.content import Interactive, InteractiveOption
from ansero.core.enums import MessageType
from ansero.features.connections.adapters import create_adapter

RECIPIENT = Recipient("7000000001", None)
FIRST_ATTACHMENT = MessageReference("m_1#0", is_outbound=False)


def build_interactive_content(body, kind, option):
    interactive = Interactive(kind=kind, options=[option])
    message = OutboundMessage(uuid4(), MessageType.INTERACTIVE, body, interactive=interactive)
    return build_message_body(RECIPIENT, message)["message"]


def encode_instagram_id(text):
    return base64.b64encode(text).decode().translate(str.maketrans(ESCAPE_SEQUENCES))


@pytest.mark.parametrize(
    ("code", "subcode", "expected_kind"),
    [
        (10, 2018278, FailureKind.WINDOW_CLOSED),
        (10, 1893063, FailureKind.CONNECTION),
        (10, None, FailureKind.MESSAGE),
        (200, 1545041, FailureKind.MESSAGE),
        (190, 463, FailureKind.CONNECTION),
        (613, None, FailureKind.RETRYABLE),
        (80006, None, FailureKind.RETRYABLE),
    ],
)
def test_error_is_classified_by_subcode_then_code(code, subcode, expected_kind):
    assert classify_error(GraphError(code=code, error_subcode=subcode)).kind == expected_kind


def test_unknown_error_gives_its_message_without_the_code():
    error = GraphError(code=100, message="(#100) No matching user found")

    assert classify_error(error).reason == "No matching user found"


def test_list_row_too_long_for_a_quick_reply_is_spelled_out():
    option = InteractiveOption(title="Thursday late afternoon", description="With Dr Rao")

    content = build_interactive_content("When?", "list", option)

    assert content["text"] == "When?\n\nThursday late afternoon – With Dr Rao"
    assert len(content["quick_replies"][0]["title"]) == 20


def test_buttons_with_a_body_too_long_for_a_template_become_quick_replies():
    content = build_interactive_content("a" * 641, "buttons", InteractiveOption(title="Yes"))

    assert [reply["title"] for reply in content["quick_replies"]] == ["Yes"]


def test_reply_to_one_of_several_attachments_quotes_their_message():
    message = OutboundMessage(uuid4(), MessageType.TEXT, "This one", reply_to=FIRST_ATTACHMENT)

    assert build_message_body(RECIPIENT, message)["reply_to"] == {"mid": "m_1"}


def test_reaction_to_one_of_several_attachments_targets_their_message():
    body = build_reaction_body(RECIPIENT, FIRST_ATTACHMENT, "👍")

    assert body["payload"]["message_id"] == "m_1"


def test_instagram_send_id_is_converted_to_its_webhook_form():
    send_id = encode_instagram_id(b"new_ig_dm_item:1:IGMessageID:42")

    assert normalize_message_id(send_id) == encode_instagram_id(b"ig_dm_item:1:IGMessageID:42")


async def test_failed_caption_does_not_repeat_the_file(context, messenger, network):
    media = OutboundMedia(b"content", "image/jpeg", "scan.jpg", "https://ansero.test/signed")
    message = OutboundMessage(uuid4(), MessageType.IMAGE, "Your scan", media=media)
    network.answer_next_request(200, {"message_id": "m_file"})
    network.answer_next_request(400, {"error": {"code": 613}})

    with pytest.raises(ChannelError) as error:
        await create_adapter(context, messenger.connection).send_message(RECIPIENT, message)

    assert error.value.failure.kind == FailureKind.MESSAGE
