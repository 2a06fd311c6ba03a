"""Shortcuts for the end-to-end tests' set-up. Only `python -m dev.e2e` serves them."""

from itertools import count
from secrets import token_hex
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body
from sqlalchemy import select

from ansero.api.dependencies import ContextDep, NowDep, SessionDep
from ansero.core.enums import Channel, Role
from ansero.core.schemas import ResponseModel
from ansero.features.users.schemas import UserRead
from ansero.models.companies import Company, Queue
from ansero.models.users import User
from dev.demo.seed import COMPANY_NAME, create_test_company, seed_demo
from dev.demo.team import LOGINS, create_test_user
from dev.simulator.registry import SIMULATORS
from dev.simulator.router import ChannelDep

router = APIRouter(prefix="/e2e")
account_numbers = count(16_283_000_000)


class Account(ResponseModel):
    external_id: str
    credentials: dict[str, str]


@router.get("/database-url")
async def get_database_url(context: ContextDep) -> str:
    return context.settings.database_url


@router.post("/companies")
async def create_company(session: SessionDep, now: NowDep) -> UUID:
    return (await create_test_company(session, COMPANY_NAME, now)).id


@router.post("/companies/{company_id}/users", response_model=UserRead)
async def create_user(
    company_id: UUID,
    name: Annotated[str, Body()],
    role: Annotated[Role, Body()],
    queue_ids: Annotated[list[UUID], Body()],
    session: SessionDep,
) -> User:
    company = await session.get_one(Company, company_id)
    queues = [await session.get_one(Queue, queue_id) for queue_id in queue_ids]
    email = f"{name.split()[0].lower()}@lumen-{token_hex(4)}.example"
    return await create_test_user(session, company, name, email, role, queues)


@router.post("/accounts/{channel}")
async def create_account(channel: Channel) -> Account:
    """Return an unused account on the channel's fake. Its id is also a valid phone number."""
    external_id = str(next(account_numbers))
    credentials = SIMULATORS[channel].build_credentials(external_id)
    return Account(external_id=external_id, credentials=credentials)


@router.post("/connections/{connection_id}/qr-scan")
async def scan_qr_code(channel: ChannelDep) -> None:
    channel.state.gateway_sessions[channel.account.external_id]["status"] = "WORKING"


@router.put("/demo")
async def ensure_demo(context: ContextDep, session: SessionDep) -> None:
    if await session.scalar(select(User.id).where(User.email == LOGINS["Admin"])) is None:
        await seed_demo(context)
