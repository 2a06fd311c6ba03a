from typing import Protocol, runtime_checkable

from ansero.core.template_content import TemplateDefinition


@runtime_checkable
class TemplateSource(Protocol):
    """An adapter whose account has message templates."""

    async def fetch_templates(self) -> list[TemplateDefinition]: ...
