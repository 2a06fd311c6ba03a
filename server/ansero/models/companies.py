from datetime import datetime

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped

from ansero.models.base import Archivable, CompanyRecord, Record


class Company(Record):
    __tablename__ = "companies"

    name: Mapped[str]
    timezone: Mapped[str]
    currency: Mapped[str]
    country_code: Mapped[str]
    created_at: Mapped[datetime]


class Queue(CompanyRecord, Archivable):
    __tablename__ = "queues"
    __table_args__ = (
        Index(
            "uq_queues_name",
            "company_id",
            text("lower(name)"),
            unique=True,
            postgresql_where="archived_at IS NULL",
        ),
    )

    name: Mapped[str]


class Tag(CompanyRecord):
    __tablename__ = "tags"
    __table_args__ = (Index("uq_tags_name", "company_id", text("lower(name)"), unique=True),)

    name: Mapped[str]
    color: Mapped[str]
