"""The parts of a Messenger or Instagram webhook that the server reads."""

from typing import Any

from pydantic import AliasChoices, AliasPath, Field

from ansero.channels.parsing import (
    UNKNOWN_TIMESTAMP,
    ChannelTimestamp,
    ExternalId,
    OrDefault,
    Payload,
)

OptionalText = OrDefault[str | None]


class Entry(Payload):
    id: OrDefault[str] = ""
    messaging: OrDefault[list[Any]] = []
    # Holds the events of threads that another app owns.
    standby: OrDefault[list[Any]] = []


class Coordinates(Payload):
    lat: float = Field(ge=-90, le=90)
    long: float = Field(ge=-180, le=180)


class TemplateElement(Payload):
    title: OptionalText = None
    subtitle: OptionalText = None


class AttachmentPayload(Payload):
    url: OptionalText = None
    title: OptionalText = Field(default=None, validation_alias=AliasChoices("title", "text"))
    sticker_id: OptionalText = None
    coordinates: OrDefault[Coordinates | None] = None
    elements: OrDefault[list[TemplateElement]] = Field(
        default=[],
        validation_alias=AliasChoices("elements", "buttons", AliasPath("product", "elements")),
    )


class Attachment(Payload):
    type: OrDefault[str] = "unknown"
    url: OptionalText = None
    title: OptionalText = None
    payload: OrDefault[AttachmentPayload] = AttachmentPayload()


class Story(Payload):
    url: OptionalText = None


class Message(Payload):
    mid: ExternalId
    text: OptionalText = None
    attachments: OrDefault[list[Attachment]] = []
    option_id: OptionalText = Field(
        default=None, validation_alias=AliasPath("quick_reply", "payload")
    )
    quoted_id: OrDefault[ExternalId | None] = Field(
        default=None, validation_alias=AliasPath("reply_to", "mid")
    )
    story: OrDefault[Story | None] = Field(
        default=None, validation_alias=AliasPath("reply_to", "story")
    )
    ad_title: OptionalText = Field(
        default=None, validation_alias=AliasPath("referral", "ads_context_data", "ad_title")
    )
    is_echo: OrDefault[bool] = False
    is_deleted: OrDefault[bool] = False


class Postback(Payload):
    mid: OrDefault[ExternalId | None] = None
    title: OptionalText = None
    payload: OptionalText = None


class Reaction(Payload):
    mid: ExternalId
    action: str
    emoji: OptionalText = None


class Edit(Payload):
    mid: ExternalId
    text: str


class Receipt(Payload):
    mid: OrDefault[ExternalId | None] = None
    mids: OrDefault[list[ExternalId]] = []
    watermark: OrDefault[ChannelTimestamp | None] = None


class PolicyEnforcement(Payload):
    action: str


class MessagingEvent(Payload):
    sender_id: OrDefault[ExternalId | None] = Field(
        default=None,
        validation_alias=AliasChoices(AliasPath("sender", "id"), AliasPath("sender", "user_ref")),
    )
    recipient_id: OrDefault[ExternalId | None] = Field(
        default=None, validation_alias=AliasPath("recipient", "id")
    )
    timestamp: OrDefault[ChannelTimestamp] = UNKNOWN_TIMESTAMP
    message: OrDefault[Message | None] = None
    postback: OrDefault[Postback | None] = None
    reaction: OrDefault[Reaction | None] = None
    message_edit: OrDefault[Edit | None] = None
    delivery: OrDefault[Receipt | None] = None
    read: OrDefault[Receipt | None] = None
    policy_enforcement: OrDefault[PolicyEnforcement | None] = Field(
        default=None, validation_alias=AliasChoices("policy-enforcement", "policy_enforcement")
    )
