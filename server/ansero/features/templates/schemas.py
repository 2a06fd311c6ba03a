from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from ansero.core.content import TrimmedText
from ansero.core.schemas import RequestModel
from ansero.core.template_content import MAX_TEMPLATE_BODY_LENGTH, TemplateDefinition

MAX_VALUE_COUNT = 200

# WhatsApp refuses a value with a line break, a tab or a run of spaces.
TemplateValue = Annotated[
    TrimmedText,
    Field(max_length=MAX_TEMPLATE_BODY_LENGTH),
    AfterValidator(lambda value: " ".join(value.split())),
]


class TemplateSelection(RequestModel):
    id: UUID
    values: dict[str, TemplateValue] = Field(
        default={}, max_length=MAX_VALUE_COUNT, description="By variable key."
    )


class TemplateRead(TemplateDefinition):
    id: UUID
    connection_id: UUID
    variable_count: int
