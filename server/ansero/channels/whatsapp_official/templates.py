"""Reads a business account's message templates."""

from ansero.channels.errors import ChannelError, FailureKind
from ansero.channels.meta.graph import GraphClient
from ansero.channels.whatsapp_official.template_payloads import (
    Button,
    Component,
    ListedTemplate,
    TemplatePage,
)
from ansero.core.enums import MessageType, TemplateApproval
from ansero.core.template_content import (
    PLACEHOLDER,
    TemplateButton,
    TemplateComponent,
    TemplateDefinition,
    TemplateVariable,
)

PAGE_SIZE = 100
# Meta allows an account 6,000 templates.
MAX_PAGE_COUNT = 100

REMOVED_STATUSES = {"ARCHIVED", "DELETED", "PENDING_DELETION"}
APPROVALS = {
    "APPROVED": TemplateApproval.APPROVED,
    "PENDING": TemplateApproval.PENDING,
    "IN_APPEAL": TemplateApproval.PENDING,
}
HEADER_MEDIA_TYPES = {
    "TEXT": None,
    "IMAGE": MessageType.IMAGE,
    "VIDEO": MessageType.VIDEO,
    "DOCUMENT": MessageType.DOCUMENT,
}
COMPONENT_TYPES = {"HEADER", "BODY", "FOOTER", "BUTTONS"}
BUTTON_TYPES = {"QUICK_REPLY", "URL", "PHONE_NUMBER"}


async def fetch_templates(graph: GraphClient, business_account_id: str) -> list[TemplateDefinition]:
    path = f"{business_account_id}/message_templates"
    params: dict[str, str | int] = {"limit": PAGE_SIZE}
    items: list[ListedTemplate] = []
    for _ in range(MAX_PAGE_COUNT):
        page = await graph.call_api("GET", path, TemplatePage, params=params)
        items += page.data
        if not page.next_url or not page.cursor:
            return [parse_template(item) for item in items if item.status not in REMOVED_STATUSES]
        params["after"] = page.cursor
    raise ChannelError(FailureKind.MESSAGE, "this account has too many templates")


def parse_template(template: ListedTemplate) -> TemplateDefinition:
    header, body = template.get_component("HEADER"), template.get_component("BODY")
    buttons = template.get_component("BUTTONS").buttons
    return TemplateDefinition(
        name=template.name,
        language=template.language,
        approval=APPROVALS.get(template.status, TemplateApproval.REJECTED),
        is_supported=(
            header.format in HEADER_MEDIA_TYPES
            and all(component.type in COMPONENT_TYPES for component in template.components)
            and all(button.type in BUTTON_TYPES for button in buttons)
        ),
        header_text=header.text,
        header_media_type=HEADER_MEDIA_TYPES.get(header.format),
        body=body.text or "",
        footer=template.get_component("FOOTER").text,
        buttons=[
            TemplateButton(kind=button.type.lower(), title=button.text, url=button.url)
            for button in buttons
            if button.type in BUTTON_TYPES
        ],
        variables=[
            *_parse_text_variables("header", header),
            *_parse_text_variables("body", body),
            *_parse_button_variables(buttons),
        ],
    )


def _parse_text_variables(
    component: TemplateComponent, source: Component
) -> list[TemplateVariable]:
    """Positional values are sent in numeric order, wherever their placeholders are."""
    names = list(dict.fromkeys(PLACEHOLDER.findall(source.text or "")))
    if all(name.isdigit() for name in names):
        names.sort(key=int)
    examples = source.examples_by_name
    return [
        TemplateVariable(
            key=f"{component}_{name}", component=component, name=name, example=examples.get(name)
        )
        for name in names
    ]


def _parse_button_variables(buttons: list[Button]) -> list[TemplateVariable]:
    return [
        TemplateVariable(
            key=f"button_{index}", component="button", name=match[1], button_index=index
        )
        for index, button in enumerate(buttons)
        if (match := PLACEHOLDER.search(button.url or ""))
    ]
