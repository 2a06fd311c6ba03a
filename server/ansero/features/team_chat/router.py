from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from ansero.api.dependencies import NowDep, SessionDep, UserDep
from ansero.core.schemas import Page, PageQuery
from ansero.features.team_chat import queries, read_marks, sending
from ansero.features.team_chat.keys import ChannelKey
from ansero.features.team_chat.schemas import (
    TeamChannelRead,
    TeamMessageCreate,
    TeamMessageRead,
    TeamReadMarkRead,
    TeamReadMarkUpdate,
)
from ansero.models.team_chat import TeamMessage, TeamReadMark

router = APIRouter(prefix="/team-channels", tags=["team_chat"])


@router.get("")
async def list_team_channels(session: SessionDep, user: UserDep) -> Page[TeamChannelRead]:
    """The user's channels that have at least one message."""
    return Page(items=await queries.list_channels(session, user))


@router.get("/{channel_key}/messages")
async def list_team_messages(
    channel_key: ChannelKey,
    query: Annotated[PageQuery, Query()],
    session: SessionDep,
    user: UserDep,
) -> Page[TeamMessageRead]:
    """Newest first."""
    return await queries.list_messages(session, user, channel_key, query)


@router.post(
    "/{channel_key}/messages", response_model=TeamMessageRead, status_code=HTTPStatus.CREATED
)
async def create_team_message(
    channel_key: ChannelKey,
    body: TeamMessageCreate,
    session: SessionDep,
    user: UserDep,
    now: NowDep,
) -> TeamMessage:
    return await sending.create_message(session, user, channel_key, body, now)


@router.put("/{channel_key}/read-mark", response_model=TeamReadMarkRead)
async def mark_team_channel_read(
    channel_key: ChannelKey, body: TeamReadMarkUpdate, session: SessionDep, user: UserDep
) -> TeamReadMark:
    return await read_marks.mark_read(session, user, channel_key, body.sequence_number)
