from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

import httpx

from ansero.core.context import AppContext
from ansero.core.transactions import open_transaction
from ansero.features.connections.adapters import build_account
from ansero.models.connections import Connection
from dev.fakes.state import ChatKey, ChatMessage, FakeState
from dev.simulator import queries
from dev.simulator.channel import ChannelSimulator, Draft, UnsupportedActionError
from dev.simulator.registry import SIMULATORS


@dataclass(frozen=True)
class Simulator:
    context: AppContext
    state: FakeState
    api_client: httpx.AsyncClient
    started_at: datetime

    async def get_channel(self, connection_id: UUID) -> ChannelSimulator:
        async with open_transaction(self.context) as session:
            connection = await session.get_one(Connection, connection_id)
        account = build_account(self.context.settings, connection)
        return SIMULATORS[connection.channel](
            account, self.api_client, self.state, self.context.settings
        )

    async def list_messages(self, channel: ChannelSimulator, customer_id: str) -> list[ChatMessage]:
        """Messages since started_at are only those that the channel's fake has seen."""
        await channel.refresh_chat(customer_id)
        key = ChatKey(channel.account.external_id, customer_id)
        async with open_transaction(self.context) as session:
            history = await queries.list_history(
                session, channel.account.connection_id, customer_id
            )
        for message in history:
            if message.sent_at < self.started_at and message.id not in self.state.messages:
                self.state.add_message(key, message)
        return sorted(self.state.chats[key], key=lambda message: message.sent_at)

    async def send_message(
        self, channel: ChannelSimulator, customer_id: str, draft: Draft
    ) -> ChatMessage:
        if draft.referral and draft.referral.kind not in channel.referral_kinds:
            raise UnsupportedActionError("Customers can’t send that on this channel.")
        message = ChatMessage(
            id=await channel.send_message(customer_id, draft),
            sender="customer",
            type=draft.type,
            body=draft.body,
            reply_to_id=draft.reply_to_id,
            media_url=self.state.files[draft.file_id].path if draft.file_id else None,
            sent_at=draft.sent_at,
        )
        self.state.add_message(ChatKey(channel.account.external_id, customer_id), message)
        return message

    def start_receipts(self, key: ChatKey, message: ChatMessage) -> None:
        self.context.background.start_task(self._send_receipts(key, message))

    async def _send_receipts(self, key: ChatKey, message: ChatMessage) -> None:
        async with open_transaction(self.context) as session:
            connection_id = await queries.find_connection_id(session, key.account_id)
        if connection_id:
            channel = await self.get_channel(connection_id)
            await channel.send_receipts(key.customer_id, message.id)
