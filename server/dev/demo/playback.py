"""Applies a transcript's steps through the server's services, each at its own past time."""

import re
from dataclasses import dataclass, field
from datetime import datetime
from pathlib import Path
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.channels.errors import ChannelFailure, FailureKind
from ansero.channels.events import Customer, InboundContent, MessageEdited, MessageReceived
from ansero.core.content import Interactive, InteractiveOption
from ansero.core.enums import Direction, MessageType
from ansero.features.conversations import state
from ansero.features.conversations.schemas import TagsUpdate
from ansero.features.conversations.service import update_tags
from ansero.features.inbound.service import apply_event
from ansero.features.messages.editing import edit_message
from ansero.features.messages.schemas import MessageCreate, MessageEdit
from ansero.features.messages.sending import create_message
from ansero.features.messages.store import record_message_change, set_reaction
from ansero.features.outbox.statuses import advance_status, fail_message
from ansero.models.conversations import Conversation
from ansero.models.media import Media
from ansero.models.messages import Message
from ansero.models.users import User
from dev.demo import transcript
from dev.demo.files import create_demo_media
from dev.demo.ratings import rate_conversation
from dev.demo.records import Demo
from dev.samples.recordings import build_audio

ATTACHMENT_DIRECTORY = Path(__file__).with_name("attachments")


@dataclass(frozen=True)
class Playback:
    session: AsyncSession
    demo: Demo
    conversation: Conversation
    customer: Customer
    messages: list[Message] = field(default_factory=list)

    async def apply_step(self, step: transcript.Step, now: datetime) -> None:
        session, conversation = self.session, self.conversation
        match step:
            case transcript.InboundStep():
                self.messages.append(await self._receive_message(step, now))
            case transcript.ReplyStep():
                self.messages.append(await self._send_reply(step, now))
            case transcript.NoteStep():
                self.messages.append(await self._add_note(step, now))
            case transcript.EditStep():
                await self._edit_message(self.messages[-1], step.edit, now)
            case transcript.ReactionStep():
                user_id = self._get_user(step.by).id if step.by else None
                set_reaction(session, self.messages[-1], user_id, step.react)
            case transcript.AssignStep():
                assignee = self._get_user(step.assign)
                actor = self._get_user(step.by or step.assign)
                await state.assign_to_user(session, conversation, assignee, actor, now)
            case transcript.TransferStep():
                queue, actor = self.demo.queues[step.transfer], self._get_user(step.by)
                await state.transfer_to_queue(session, conversation, queue, actor, now)
            case transcript.TagStep():
                request = TagsUpdate(added_ids={self.demo.tags[step.tag].id})
                await update_tags(session, self._get_user(step.by), conversation.id, request, now)
            case transcript.ResolveStep():
                actor = self._get_user(step.resolved_by)
                await state.mark_resolved(session, conversation, actor, now)
                if step.rating:
                    await rate_conversation(session, conversation, self.customer, step.rating, now)

    async def _receive_message(self, step: transcript.InboundStep, now: datetime) -> Message:
        event = MessageReceived(
            external_id=uuid4().hex,
            customer=self.customer,
            content=InboundContent(
                type=step.type, body=step.customer or None, details=step.details
            ),
            reply_to_external_id=self._get_message(step.quote).external_id if step.quote else None,
            timestamp=now,
        )
        await apply_event(self.session, self.conversation.connection_id, event, now)
        statement = select(Message).where(Message.external_id == event.external_id)
        message = (await self.session.scalars(statement)).one()
        message.media = await self._create_media(step)
        record_message_change(self.session, message)
        return message

    async def _send_reply(self, step: transcript.ReplyStep, now: datetime) -> Message:
        options = [InteractiveOption(title=title) for title in step.buttons]
        author = self._get_user(step.by)
        media = await self._create_media(step)
        if media:
            media.uploader_id = author.id
        request = MessageCreate(
            client_id=uuid4(),
            type=MessageType.INTERACTIVE if options else step.type,
            media_id=media.id if media else None,
            body=step.reply,
            interactive=Interactive(kind="buttons", options=options) if options else None,
            reply_to_id=self._get_message(step.quote).id if step.quote else None,
        )
        self.conversation.unread = 0
        message = await create_message(self.session, author, self.conversation.id, request, now)
        if step.failure:
            failure = ChannelFailure(kind=FailureKind.RETRYABLE, reason=step.failure)
            await fail_message(self.session, message, failure)
        else:
            message.external_id = uuid4().hex
            await advance_status(self.session, message, step.status, now)
        return message

    async def _add_note(self, step: transcript.NoteStep, now: datetime) -> Message:
        request = MessageCreate(
            client_id=uuid4(),
            direction=Direction.NOTE,
            body=step.note,
            mention_ids={self._get_user(name).id for name in re.findall(r"@(\w+)", step.note)},
        )
        author = self._get_user(step.by)
        return await create_message(self.session, author, self.conversation.id, request, now)

    async def _edit_message(self, message: Message, body: str, now: datetime) -> None:
        if message.author_id:
            author = await self.session.get_one(User, message.author_id)
            await edit_message(self.session, author, message.id, MessageEdit(body=body), now)
        else:
            event = MessageEdited(target_external_id=message.external_id, body=body, timestamp=now)
            await apply_event(self.session, message.connection_id, event, now)

    async def _create_media(self, step: transcript.MessageStep) -> Media | None:
        if step.voice_seconds:
            content = build_audio(step.voice_seconds)
        elif step.file:
            content = (ATTACHMENT_DIRECTORY / step.file).read_bytes()
        else:
            return None
        file_name = step.file if step.type == MessageType.DOCUMENT else None
        return await create_demo_media(self.session, self.demo, content, step.type, file_name)

    def _get_user(self, first_name: str) -> User:
        [user] = [user for name, user in self.demo.users.items() if name.startswith(first_name)]
        return user

    def _get_message(self, prefix: str) -> Message:
        [message] = [item for item in self.messages if (item.body or "").startswith(prefix)]
        return message
