"""Turns the body of a send request into what the customer's WhatsApp shows."""

from uuid import uuid4

from ansero.core.schemas import JsonObject
from dev.fakes.state import ChatKey, ChatMessage, ChatOption, FakeState
from dev.fakes.whatsapp.templates import render_template


def create_message_id() -> str:
    return f"wamid.{uuid4().hex}"


def deliver_request(state: FakeState, phone_number_id: str, body: JsonObject) -> str:
    """Return the new message's id."""
    if reaction := body.get("reaction"):
        state.set_reaction(reaction["message_id"], "company", reaction["emoji"])
        return create_message_id()
    customer_id = f"+{body['to']}" if "to" in body else body["recipient"]
    message = _parse_message(state, body)
    state.deliver_message(ChatKey(phone_number_id, customer_id), message)
    return message.id


def _parse_message(state: FakeState, body: JsonObject) -> ChatMessage:
    content = body[body["type"]]
    reply_to_id = body.get("context", {}).get("message_id")
    message = ChatMessage(id=create_message_id(), type=body["type"], reply_to_id=reply_to_id)
    match message.type:
        case "text":
            message.body = content["body"]
        case "interactive":
            message.body = content["body"]["text"]
            message.options = _parse_options(content["action"])
        case "template":
            render_template(state, message, content)
        case _:
            message.body = content.get("caption")
            message.media_url = content.get("link") or f"/files/{content['id']}"
    return message


def _parse_options(action: JsonObject) -> list[ChatOption]:
    buttons = [button["reply"] for button in action.get("buttons", [])]
    rows = [row for section in action.get("sections", []) for row in section["rows"]]
    return [ChatOption.model_validate(option) for option in buttons + rows]
