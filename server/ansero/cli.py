import asyncio
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated

import asyncpg
import typer
import uvicorn
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.api.sockets import MAX_FRAME_SIZE_BYTES
from ansero.core.clock import get_utc_now
from ansero.core.database import create_engine
from ansero.core.enums import Role
from ansero.core.errors import DomainError
from ansero.core.settings import DatabaseSettings, Settings
from ansero.features.companies import service as companies
from ansero.features.companies.schemas import CompanyCreate
from ansero.features.users.schemas import UserCreate
from ansero.features.users.service import create_user
from ansero.migrations.runner import OutdatedSchemaError, require_current_schema, upgrade_database
from ansero.realtime.change_log import write_changes

cli = typer.Typer(
    help="The Ansero server. Settings come from environment variables.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


@contextmanager
def report_errors() -> Iterator[None]:
    """Turn an operator's mistake into one line and exit status 1."""
    try:
        yield
    except ValidationError as error:
        is_settings_error = error.title.endswith("Settings")
        for detail in error.errors():
            field = ".".join(map(str, detail["loc"]))
            typer.echo(
                f"{field.upper() if is_settings_error else field}: {detail['msg']}", err=True
            )
        raise typer.Exit(1) from error
    except (DomainError, OutdatedSchemaError) as error:
        sys.exit(str(error))
    except (OSError, asyncpg.PostgresError) as error:
        sys.exit(f"Cannot use the database at DATABASE_URL: {error}")


def load_settings() -> Settings:
    with report_errors():
        settings = Settings()
        asyncio.run(require_current_schema(settings.database_url))
    return settings


@cli.command("migrate")
def migrate_database() -> None:
    """Bring the database schema up to date."""
    with report_errors():
        asyncio.run(upgrade_database(DatabaseSettings().database_url))


@cli.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000, workers: int = 1) -> None:
    """Run the HTTP API and its WebSocket."""
    load_settings()
    uvicorn.run(
        "ansero.main:create_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        access_log=False,
        log_config=None,
        # With the default of 5 s, a busy host kills each worker before its imports finish.
        timeout_worker_healthcheck=120,
        ws_max_size=MAX_FRAME_SIZE_BYTES,
        # Frames are small, and compression would cost CPU and memory for each socket.
        ws_per_message_deflate=False,
    )


@cli.command("worker")
def start_worker() -> None:
    """Run background jobs and their schedule."""
    # Imported here, so that API processes do not hold Celery in memory.
    from ansero.worker import run_worker

    run_worker(load_settings())


@cli.command("create-company")
def create_company(
    name: Annotated[str, typer.Option()],
    admin_name: Annotated[str, typer.Option()],
    admin_email: Annotated[str, typer.Option()],
    timezone: str = "UTC",
    currency: str = "USD",
    country_code: str = "US",
    password_stdin: Annotated[
        bool, typer.Option("--password-stdin", help="Read the password from standard input.")
    ] = False,
) -> None:
    """Create a company and its first administrator."""
    with report_errors():
        database_url = DatabaseSettings().database_url
        asyncio.run(require_current_schema(database_url))
        company = CompanyCreate(
            name=name, timezone=timezone, currency=currency, country_code=country_code
        )
        password = (
            sys.stdin.readline().rstrip("\r\n")
            if password_stdin
            else typer.prompt("Password", hide_input=True, confirmation_prompt=True)
        )
        admin = UserCreate(name=admin_name, email=admin_email, role=Role.ADMIN, password=password)
        asyncio.run(store_company(database_url, company, admin))
    typer.echo(f"Created {company.name}. Sign in as {admin.email}.")


async def store_company(database_url: str, request: CompanyCreate, admin: UserCreate) -> None:
    engine = create_engine(database_url)
    try:
        async with AsyncSession(engine) as session, session.begin():
            company = await companies.create_company(session, request, get_utc_now())
            await create_user(session, company.id, admin)
            await write_changes(session)
    finally:
        await engine.dispose()
