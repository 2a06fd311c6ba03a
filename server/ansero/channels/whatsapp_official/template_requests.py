"""The template object of POST /{phone_number_id}/messages."""

from urllib.parse import quote

from ansero.channels.outbound import OutboundMedia, OutboundMessage
from ansero.core.enums import MessageType
from ansero.core.schemas import JsonObject
from ansero.core.template_content import FilledTemplate, TemplateComponent, TemplateVariable

URL_SAFE_CHARACTERS = "/?&=#%+:@,"


def build_template_content(
    message: OutboundMessage, template: FilledTemplate, media_id: str | None
) -> JsonObject:
    header_parameters = _build_text_parameters(template, "header")
    if message.media and template.header_media_type and media_id:
        header_parameters = [
            _build_media_parameter(template.header_media_type, message.media, media_id)
        ]
    components = [
        {"type": "header", "parameters": header_parameters},
        {"type": "body", "parameters": _build_text_parameters(template, "body")},
        *(_build_button(message, template, index) for index in range(len(template.buttons))),
    ]
    return {
        "name": template.name,
        "language": {"code": template.language},
        "components": [component for component in components if component["parameters"]],
    }


def _build_button(message: OutboundMessage, template: FilledTemplate, index: int) -> JsonObject:
    kind = template.buttons[index].kind
    parameters = _build_text_parameters(template, "button", index)
    if kind == "quick_reply":
        parameters = [{"type": "payload", "payload": message.get_option_id(index)}]
    return {"type": "button", "sub_type": kind, "index": str(index), "parameters": parameters}


def _build_media_parameter(
    media_type: MessageType, media: OutboundMedia, media_id: str
) -> JsonObject:
    file_name = {"filename": media.file_name} if media_type == MessageType.DOCUMENT else {}
    return {"type": media_type, media_type: {"id": media_id, **file_name}}


def _build_text_parameters(
    template: FilledTemplate, component: TemplateComponent, button_index: int | None = None
) -> list[JsonObject]:
    return [
        _build_text_parameter(variable, template.values[variable.key])
        for variable in template.variables
        if (variable.component, variable.button_index) == (component, button_index)
    ]


def _build_text_parameter(variable: TemplateVariable, value: str) -> JsonObject:
    text = quote(value, safe=URL_SAFE_CHARACTERS) if variable.component == "button" else value
    name = {} if variable.name.isdigit() else {"parameter_name": variable.name}
    return {"type": "text", "text": text, **name}
