import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from ansero.cli import cli
from ansero.models.companies import Company
from tests.support.accounts import PASSWORD, sign_in


@pytest.fixture
def email():
    return f"{uuid4().hex}@example.com"


@pytest.fixture
def run_command(database_url):
    async def run_command(*arguments, stdin=None, **environment):
        # Commands start their own event loop, so they need their own thread.
        env = {"DATABASE_URL": database_url, **environment}
        return await asyncio.to_thread(CliRunner().invoke, cli, arguments, stdin, env)

    return run_command


@pytest.fixture
def create_company(run_command, email):
    async def create_company(*options, stdin=f"{PASSWORD}\n{PASSWORD}\n"):
        defaults = ["--name=Lumen Dental", "--admin-name=Ana Reis", f"--admin-email={email}"]
        return await run_command("create-company", *defaults, *options, stdin=stdin)

    return create_company


@pytest.mark.parametrize("options", [[], ["--password-stdin"]])
async def test_first_administrator_can_sign_in(create_company, client, email, options):
    await create_company(*options)

    assert (await sign_in(client, email)).json()["user"]["role"] == "admin"


async def test_regional_options_are_stored(create_company, client, email):
    await create_company("--timezone=Europe/Lisbon", "--currency=eur", "--country-code=pt")

    company = (await sign_in(client, email)).json()["company"]

    values = [company["timezone"], company["currency"], company["country_code"]]
    assert values == ["Europe/Lisbon", "EUR", "PT"]


async def test_duplicate_email_creates_no_company(create_company, session, agent):
    result = await create_company("--name=Second Clinic", f"--admin-email={agent.email}")

    assert result.exit_code == 1
    assert await session.scalar(select(Company).where(Company.name == "Second Clinic")) is None


async def test_short_password_is_reported_without_its_value(create_company):
    result = await create_company("--password-stdin", stdin="hunter2\n")

    assert result.exit_code == 1
    assert result.stderr.startswith("password: ")
    assert "hunter2" not in result.output


async def test_unknown_timezone_is_reported(create_company):
    result = await create_company("--timezone=Lisbon")

    assert (result.exit_code, result.stderr.partition(":")[0]) == (1, "timezone")


async def test_migrate_accepts_current_database(run_command):
    assert (await run_command("migrate")).exit_code == 0


@pytest.mark.parametrize("command", ["serve", "worker"])
async def test_process_does_not_start_without_secret_key(run_command, command):
    result = await run_command(command, SECRET_KEY="")

    assert result.exit_code == 1
    assert "SECRET_KEY: Field required" in result.stderr
