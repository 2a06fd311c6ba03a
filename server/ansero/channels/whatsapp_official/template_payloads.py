"""The response of GET /{business_account_id}/message_templates."""

from pydantic import AliasChoices, AliasPath, BaseModel, Field


class Button(BaseModel):
    type: str
    text: str = ""
    url: str | None = None


class NamedExample(BaseModel):
    param_name: str
    example: str


class Component(BaseModel):
    type: str
    format: str = "TEXT"
    text: str | None = None
    buttons: list[Button] = []
    positional_examples: list[str] | str = Field(
        default=[],
        validation_alias=AliasChoices(
            AliasPath("example", "body_text", 0), AliasPath("example", "header_text")
        ),
    )
    named_examples: list[NamedExample] = Field(
        default=[],
        validation_alias=AliasChoices(
            AliasPath("example", "body_text_named_params"),
            AliasPath("example", "header_text_named_params"),
        ),
    )

    @property
    def examples_by_name(self) -> dict[str, str]:
        examples = self.positional_examples
        numbered = enumerate([examples] if isinstance(examples, str) else examples, start=1)
        named = {item.param_name: item.example for item in self.named_examples}
        return {str(number): example for number, example in numbered} | named


class ListedTemplate(BaseModel):
    name: str
    language: str
    status: str
    components: list[Component] = []

    def get_component(self, component_type: str) -> Component:
        """A component that the template lacks is returned empty."""
        matches = (item for item in self.components if item.type == component_type)
        return next(matches, Component(type=component_type))


class TemplatePage(BaseModel):
    data: list[ListedTemplate]
    next_url: str | None = Field(default=None, validation_alias=AliasPath("paging", "next"))
    cursor: str | None = Field(
        default=None, validation_alias=AliasPath("paging", "cursors", "after")
    )
