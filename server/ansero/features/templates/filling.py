from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.template_content import (
    MAX_TEMPLATE_HEADER_LENGTH,
    PLACEHOLDER,
    FilledTemplate,
    TemplateComponent,
    TemplateLayout,
)
from ansero.features.messages.store import set_body
from ansero.features.templates.errors import InvalidTemplateValuesError, TemplateUnavailableError
from ansero.features.templates.queries import select_sendable_templates
from ansero.features.templates.schemas import TemplateSelection
from ansero.models.media import Media
from ansero.models.messages import Message
from ansero.models.templates import Template


async def fill_template(
    session: AsyncSession, message: Message, selection: TemplateSelection
) -> None:
    """Set the message's text from an approved template. message.media is the header's file."""
    statement = select_sendable_templates(message.connection_id)
    template = await session.scalar(statement.where(Template.id == selection.id))
    if template is None:
        raise TemplateUnavailableError(
            f"Template {selection.id} is not approved for Connection {message.connection_id}"
        )
    values = selection.values
    _require_complete_values(template, values, message.media)
    layout = TemplateLayout.model_validate(template)
    if template.header_text:
        layout.header_text = _fill_header(template.header_text, values)
    message.template_name = template.name
    message.template = FilledTemplate(**layout.model_dump(), values=values)
    set_body(message, _fill_text(template.body, "body", values))


def _require_complete_values(
    template: Template, values: dict[str, str], media: Media | None
) -> None:
    expected_keys = sorted(variable.key for variable in template.variables)
    if sorted(values) != expected_keys:
        raise InvalidTemplateValuesError(f"values must have exactly the keys {expected_keys}")
    media_type = media.type if media else None
    if media_type != template.header_media_type:
        raise InvalidTemplateValuesError(
            f"media type must be {template.header_media_type}, got {media_type}"
        )


def _fill_header(text: str, values: dict[str, str]) -> str:
    header = _fill_text(text, "header", values)
    if len(header) > MAX_TEMPLATE_HEADER_LENGTH:
        raise InvalidTemplateValuesError(
            f"header length must be <= {MAX_TEMPLATE_HEADER_LENGTH}, got {len(header)}"
        )
    return header


def _fill_text(text: str, component: TemplateComponent, values: dict[str, str]) -> str:
    return PLACEHOLDER.sub(lambda match: values[f"{component}_{match[1]}"], text)
