from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from ansero.core.enums import MessageType, TemplateApproval
from ansero.core.template_content import TemplateButton, TemplateVariable
from ansero.models.base import CompanyRecord, PydanticJson


class Template(CompanyRecord):
    """A copy of a template in the connection's WhatsApp Business account."""

    __tablename__ = "templates"
    __table_args__ = (
        UniqueConstraint("connection_id", "name", "language"),
        Index(None, "company_id"),
    )

    connection_id: Mapped[UUID] = mapped_column(ForeignKey("connections.id"))
    name: Mapped[str]
    language: Mapped[str]
    approval: Mapped[TemplateApproval]
    is_supported: Mapped[bool]
    header_text: Mapped[str | None]
    header_media_type: Mapped[MessageType | None]
    body: Mapped[str]
    footer: Mapped[str | None]
    buttons: Mapped[list[TemplateButton]] = mapped_column(PydanticJson(list[TemplateButton]))
    variables: Mapped[list[TemplateVariable]] = mapped_column(PydanticJson(list[TemplateVariable]))
    # When the request that returned this copy started.
    fetched_at: Mapped[datetime]

    @property
    def variable_count(self) -> int:
        return len(self.variables)
