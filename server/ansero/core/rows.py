"""Reads that bypass the ORM's entities, for the lists that the app requests most often."""

from collections.abc import Mapping
from typing import Any

from pydantic import BaseModel
from sqlalchemy import Executable
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.sql.elements import KeyedColumnElement

from ansero.models.base import Base

RowDict = dict[str, Any]


def get_schema_columns(model: type[Base], schema: type[BaseModel]) -> list[KeyedColumnElement[Any]]:
    """Return the columns of model that schema has a field for."""
    return [column for column in model.__table__.columns if column.key in schema.model_fields]


async def fetch_rows(
    session: AsyncSession, statement: Executable, parameters: Mapping[str, object]
) -> list[RowDict]:
    """Pydantic validates a dict several times faster than an entity or a Row. Does not flush."""
    connection = await session.connection()
    result = await connection.execute(statement, parameters)
    keys = list(result.keys())
    return [dict(zip(keys, row, strict=True)) for row in result.all()]
