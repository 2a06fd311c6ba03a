from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from ansero.models.base import CompanyRecord, Versioned


class QuickReply(CompanyRecord, Versioned):
    __tablename__ = "quick_replies"
    __table_args__ = (UniqueConstraint("company_id", "shortcut"),)

    shortcut: Mapped[str]
    body: Mapped[str]
