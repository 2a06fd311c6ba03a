"""The content of an inbound WhatsApp message, by message type."""

from typing import Any

from pydantic import AliasChoices, AliasPath, Field, TypeAdapter, ValidationError

from ansero.channels.events import InboundContent, InboundMedia
from ansero.channels.parsing import Payload
from ansero.core.content import ContactCard, Location, MessageDetails
from ansero.core.enums import MessageType


class Text(Payload):
    body: str


class Media(Payload):
    id: str
    mime_type: str | None = None
    caption: str | None = None
    filename: str | None = None


class Phone(Payload):
    phone: str


class SharedContact(Payload):
    name: str = Field(default="", validation_alias=AliasPath("name", "formatted_name"))
    phones: list[Phone] = []


class Option(Payload):
    id: str | None = Field(default=None, validation_alias=AliasChoices("id", "payload"))
    title: str = Field(validation_alias=AliasChoices("title", "text"))


class InteractiveReply(Payload):
    option: Option = Field(validation_alias=AliasChoices("button_reply", "list_reply"))


class OrderItem(Payload):
    product_retailer_id: str
    quantity: int


class Order(Payload):
    product_items: list[OrderItem]
    text: str = ""


SHARED_CONTACTS = TypeAdapter(list[SharedContact])


def parse_content(message_type: str, payload: Any) -> InboundContent:
    """An unknown type or a malformed payload becomes a placeholder, so no message is dropped."""
    try:
        return _parse_known_content(message_type, payload)
    except ValidationError:
        return InboundContent(type=MessageType.UNSUPPORTED)


def _parse_known_content(message_type: str, payload: Any) -> InboundContent:
    match message_type:
        case "text":
            return InboundContent(type=MessageType.TEXT, body=Text.model_validate(payload).body)
        case "image" | "video" | "audio" | "sticker" | "document":
            return _build_media_content(MessageType(message_type), Media.model_validate(payload))
        case "location":
            details = MessageDetails(location=Location.model_validate(payload))
            return InboundContent(type=MessageType.LOCATION, details=details)
        case "contacts":
            return _build_contacts_content(SHARED_CONTACTS.validate_python(payload))
        case "button":
            return _build_option_content(Option.model_validate(payload))
        case "interactive":
            return _build_option_content(InteractiveReply.model_validate(payload).option)
        case "order":
            return _build_order_content(Order.model_validate(payload))
        case _:
            return InboundContent(type=MessageType.UNSUPPORTED)


def _build_media_content(message_type: MessageType, media: Media) -> InboundContent:
    return InboundContent(
        type=message_type,
        body=media.caption,
        media=InboundMedia(reference=media.id, mime_type=media.mime_type, file_name=media.filename),
    )


def _build_contacts_content(contacts: list[SharedContact]) -> InboundContent:
    cards = [
        ContactCard(name=contact.name, phones=[item.phone for item in contact.phones])
        for contact in contacts
    ]
    return InboundContent(
        type=MessageType.CONTACT_CARD, details=MessageDetails(contact_cards=cards)
    )


def _build_option_content(option: Option) -> InboundContent:
    return InboundContent(type=MessageType.TEXT, body=option.title, option_id=option.id)


def _build_order_content(order: Order) -> InboundContent:
    lines = [f"{item.quantity} × {item.product_retailer_id}" for item in order.product_items]
    body = "\n".join(["*Order*", *lines, order.text]).strip()
    return InboundContent(type=MessageType.TEXT, body=body)
