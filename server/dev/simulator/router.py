from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Depends, Request

from ansero.api.dependencies import SessionDep
from dev.fakes.state import CapturedMessage, ChatMessage
from dev.simulator import queries
from dev.simulator.channel import ChannelSimulator, Draft
from dev.simulator.service import Simulator

CHAT_PATH = "/connections/{connection_id}/customers/{customer_id}/messages"

router = APIRouter(prefix="/simulator")


async def get_simulator(request: Request) -> Simulator:
    simulator: Simulator = request.app.state.simulator
    return simulator


SimulatorDep = Annotated[Simulator, Depends(get_simulator)]


async def get_channel(connection_id: UUID, simulator: SimulatorDep) -> ChannelSimulator:
    return await simulator.get_channel(connection_id)


ChannelDep = Annotated[ChannelSimulator, Depends(get_channel)]


@router.get("/connections")
async def list_connections(session: SessionDep) -> list[queries.ConnectionSummary]:
    return await queries.list_connections(session)


@router.post("/connections/{connection_id}/error")
async def raise_connection_error(channel: ChannelDep) -> None:
    await channel.send_connection_error()


@router.get("/connections/{connection_id}/customers")
async def list_customers(connection_id: UUID, session: SessionDep) -> list[queries.CustomerSummary]:
    return await queries.list_customers(session, connection_id)


@router.get(CHAT_PATH)
async def list_messages(
    customer_id: str, channel: ChannelDep, simulator: SimulatorDep
) -> list[ChatMessage]:
    return await simulator.list_messages(channel, customer_id)


@router.post(CHAT_PATH)
async def send_message(
    customer_id: str, draft: Draft, channel: ChannelDep, simulator: SimulatorDep
) -> ChatMessage:
    return await simulator.send_message(channel, customer_id, draft)


@router.patch(CHAT_PATH + "/{message_id}")
async def edit_message(
    customer_id: str, message_id: str, body: Annotated[str, Body(embed=True)], channel: ChannelDep
) -> None:
    await channel.send_edit(customer_id, message_id, body)
    channel.state.edit_message(message_id, body)


@router.delete(CHAT_PATH + "/{message_id}")
async def delete_message(customer_id: str, message_id: str, channel: ChannelDep) -> None:
    await channel.send_deletion(customer_id, message_id)
    channel.state.delete_message(message_id)


@router.put(CHAT_PATH + "/{message_id}/reaction")
async def react_to_message(
    customer_id: str,
    message_id: str,
    channel: ChannelDep,
    emoji: Annotated[str | None, Body(embed=True)] = None,
) -> None:
    await channel.send_reaction(customer_id, message_id, emoji)
    channel.state.set_reaction(message_id, "customer", emoji)


@router.get("/captured-messages")
async def list_captured_messages(simulator: SimulatorDep) -> list[CapturedMessage]:
    return simulator.state.captured_messages
