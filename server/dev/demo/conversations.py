from datetime import datetime, timedelta
from zlib import crc32

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.channels.events import Customer
from ansero.features.contacts.identities import create_identity, find_or_create_contact
from ansero.features.conversations.state import create_conversation
from ansero.models.conversations import Conversation
from ansero.models.jobs import PendingJob
from ansero.models.messages import Message
from dev.demo.check_ins import add_check_ins
from dev.demo.playback import Playback
from dev.demo.records import Demo
from dev.demo.transcript import Transcript, load_transcripts

STEP_INTERVAL = timedelta(seconds=20)


async def seed_conversations(session: AsyncSession, demo: Demo) -> None:
    for transcript in load_transcripts():
        await _play_transcript(session, demo, transcript)
    # The messages are history: the channels need no read receipt or edit for them.
    message_ids = select(Message.id).where(Message.company_id == demo.company.id)
    await session.execute(delete(PendingJob).where(PendingJob.entity_id.in_(message_ids)))


async def _play_transcript(session: AsyncSession, demo: Demo, transcript: Transcript) -> None:
    customer = Customer(
        external_id=transcript.phone or str(crc32(transcript.name.encode())),
        phone=transcript.phone,
        name=transcript.name,
        username=transcript.username,
    )
    previous_time = demo.now - (transcript.steps[0].ago or timedelta())
    conversation = await _start_conversation(session, demo, transcript, customer, previous_time)
    playback = Playback(session, demo, conversation, customer)
    for step in transcript.steps:
        step_time = demo.now - step.ago if step.ago else previous_time + STEP_INTERVAL
        if transcript.has_check_ins:
            add_check_ins(session, conversation, previous_time, step_time)
        await playback.apply_step(step, step_time)
        previous_time = step_time
    connection = conversation.connection
    connection.last_event_at = max(connection.last_event_at or previous_time, previous_time)


async def _start_conversation(
    session: AsyncSession, demo: Demo, transcript: Transcript, customer: Customer, now: datetime
) -> Conversation:
    connection = demo.connections[transcript.connection]
    contact = demo.contacts.get(transcript.name)
    contact = contact or await find_or_create_contact(session, connection, customer, now)
    contact.created_at = min(contact.created_at, now)
    identity = await create_identity(session, connection, contact, customer)
    conversation = await create_conversation(session, connection, contact, identity, now)
    demo.contacts[transcript.name] = contact
    demo.conversations.setdefault(transcript.name, conversation)
    return conversation
