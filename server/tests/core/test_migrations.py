from alembic.autogenerate import compare_metadata
from alembic.runtime.migration import MigrationContext

from ansero.migrations.runner import run_in_transaction
from ansero.models.base import Base


async def test_migrations_produce_the_schema_of_the_models(database_url):
    differences = await run_in_transaction(
        database_url,
        lambda connection: compare_metadata(MigrationContext.configure(connection), Base.metadata),
    )

    assert differences == []
