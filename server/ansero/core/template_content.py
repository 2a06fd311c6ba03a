"""Message templates, shared by the database, the API and the channel adapters."""

import re
from typing import Literal

from pydantic import Field

from ansero.core.enums import MessageType, TemplateApproval
from ansero.core.schemas import ResponseModel

MAX_TEMPLATE_BODY_LENGTH = 1024
MAX_TEMPLATE_HEADER_LENGTH = 60

PLACEHOLDER = re.compile(r"\{\{(\w+)\}\}", re.ASCII)

TemplateComponent = Literal["header", "body", "button"]


class TemplateButton(ResponseModel):
    kind: Literal["quick_reply", "url", "phone_number"]
    title: str
    url: str | None = None


class TemplateVariable(ResponseModel):
    key: str = Field(description="Unique in the template: header_1, body_name or button_0.")
    component: TemplateComponent
    name: str = Field(description="The number or name between the placeholder's braces.")
    button_index: int | None = None
    example: str | None = None


class TemplateLayout(ResponseModel):
    name: str
    language: str
    header_text: str | None
    header_media_type: MessageType | None
    footer: str | None
    buttons: list[TemplateButton]
    variables: list[TemplateVariable]


class TemplateDefinition(TemplateLayout):
    body: str
    approval: TemplateApproval
    is_supported: bool = Field(description="False if it has a part that this server cannot fill.")


class FilledTemplate(TemplateLayout):
    """A message's own copy, with header_text filled in. The filled body is the message's body."""

    values: dict[str, str] = Field(description="By variable key.")
