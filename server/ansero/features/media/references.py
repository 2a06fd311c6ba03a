from functools import cache

from sqlalchemy import ColumnElement, exists, or_

from ansero.models.media import Media


@cache
def build_is_referenced_condition() -> ColumnElement[bool]:
    """Built from the schema's foreign keys, so a new table's references count automatically."""
    return or_(
        *(
            exists().where(foreign_key.parent == Media.id)
            for table in Media.metadata.tables.values()
            for foreign_key in table.foreign_keys
            if foreign_key.column.table is Media.__table__
        )
    )
