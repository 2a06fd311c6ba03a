import enum
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from pydantic import TypeAdapter
from sqlalchemy import (
    Computed,
    DateTime,
    Dialect,
    Enum,
    ForeignKey,
    Index,
    MetaData,
    Text,
    TypeDecorator,
    Uuid,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {
        str: Text,
        datetime: DateTime(timezone=True),
        list[UUID]: ARRAY(Uuid),
        list[str]: ARRAY(Text),
        enum.Enum: Enum(
            enum.Enum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }
    __mapper_args__ = {"eager_defaults": True}


class Record(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)


class CompanyRecord(Record):
    __abstract__ = True

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), sort_order=-1)


class Versioned:
    """The app compares versions to discard a response or event that arrives after a newer one."""

    version: Mapped[int] = mapped_column(default=1, onupdate=text("version + 1"))


class Archivable:
    """An archived record is hidden from lists and look-ups but keeps its name in history."""

    archived_at: Mapped[datetime | None]


class WithPhoto:
    photo_media_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL"), index=True
    )
    photo_url: Mapped[str | None] = mapped_column(
        Computed("'/media/' || photo_media_id::text", persisted=True)
    )


class PydanticJson(TypeDecorator[Any]):
    """A JSONB column that holds value_type. Assign a new value: mutation is not tracked."""

    impl = JSONB
    cache_ok = True

    def __init__(self, value_type: Any) -> None:
        super().__init__(none_as_null=True)
        self.value_type = value_type
        self._adapter = TypeAdapter(value_type)

    def process_result_value(self, value: Any, dialect: Dialect) -> Any:
        return None if value is None else self._adapter.validate_python(value)


def create_search_index(table_name: str) -> Index:
    return Index(
        f"ix_{table_name}_search_text",
        "company_id",
        "search_text",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        # A short pending list bounds the stall of the insert that merges it.
        postgresql_with={"gin_pending_list_limit": 256},
    )
