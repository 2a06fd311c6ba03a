from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from ansero.api.dependencies import NowDep, SessionDep, UserDep
from ansero.core.queries import get_record
from ansero.core.schemas import Page
from ansero.features.contacts import conversations, deletion, service
from ansero.features.contacts.schemas import (
    ContactCount,
    ContactCreate,
    ContactDeletionPreview,
    ContactQuery,
    ContactRead,
    ContactUpdate,
    ConversationStart,
)
from ansero.features.conversations.schemas import ConversationRead
from ansero.models.contacts import Contact
from ansero.models.conversations import Conversation

router = APIRouter(prefix="/contacts", tags=["contacts"])


@router.get("")
async def list_contacts(
    query: Annotated[ContactQuery, Query()], session: SessionDep, user: UserDep
) -> Page[ContactRead]:
    return await service.list_contacts(session, user.company_id, query)


@router.get("/count")
async def count_contacts(session: SessionDep, user: UserDep) -> ContactCount:
    return ContactCount(total_count=await service.count_contacts(session, user.company_id))


@router.post("", response_model=ContactRead, status_code=HTTPStatus.CREATED)
async def create_contact(
    body: ContactCreate, session: SessionDep, user: UserDep, now: NowDep
) -> Contact:
    return await service.create_contact(session, user.company_id, body, now)


@router.get("/{contact_id}", response_model=ContactRead)
async def get_contact(contact_id: UUID, session: SessionDep, user: UserDep) -> Contact:
    return await get_record(session, Contact, user.company_id, contact_id)


@router.patch("/{contact_id}", response_model=ContactRead)
async def update_contact(
    contact_id: UUID, body: ContactUpdate, session: SessionDep, user: UserDep
) -> Contact:
    return await service.update_contact(session, user, contact_id, body)


@router.get("/{contact_id}/deletion-preview")
async def preview_contact_deletion(
    contact_id: UUID, session: SessionDep, user: UserDep
) -> ContactDeletionPreview:
    return await deletion.preview_deletion(session, user, contact_id)


@router.delete("/{contact_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_contact(contact_id: UUID, session: SessionDep, user: UserDep) -> None:
    await deletion.delete_contact(session, user, contact_id)


@router.post("/{contact_id}/conversations", response_model=ConversationRead)
async def start_conversation(
    contact_id: UUID, body: ConversationStart, session: SessionDep, user: UserDep, now: NowDep
) -> Conversation:
    return await conversations.start_conversation(
        session, user, contact_id, connection_id=body.connection_id, now=now
    )
