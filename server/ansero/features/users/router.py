from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from ansero.api.dependencies import AdminDep, NowDep, SessionDep, UserDep
from ansero.core.schemas import Page
from ansero.features.users import administration, queries, service
from ansero.features.users.schemas import (
    AvailabilityUpdate,
    ProfilePhotoUpdate,
    ProfileUpdate,
    UserCreate,
    UserRead,
    UserUpdate,
)
from ansero.models.users import User

router = APIRouter(tags=["users"])


@router.get("/users")
async def list_users(session: SessionDep, user: UserDep) -> Page[UserRead]:
    return Page[UserRead](items=await queries.list_users(session, user.company_id))


@router.post("/users", response_model=UserRead, status_code=HTTPStatus.CREATED)
async def create_user(body: UserCreate, session: SessionDep, admin: AdminDep, now: NowDep) -> User:
    return await service.invite_user(session, admin.company_id, body, now)


@router.patch("/users/{user_id}", response_model=UserRead)
async def update_user(
    user_id: UUID, body: UserUpdate, session: SessionDep, admin: AdminDep, now: NowDep
) -> User:
    return await administration.update_user(session, admin, user_id, body, now)


@router.patch("/me", response_model=UserRead)
async def update_profile(body: ProfileUpdate, session: SessionDep, user: UserDep) -> User:
    return await service.rename_user(session, user, name=body.name)


@router.put("/me/photo", response_model=UserRead)
async def set_photo(body: ProfilePhotoUpdate, session: SessionDep, user: UserDep) -> User:
    return await service.set_photo(session, user, body.media_id)


@router.put("/me/availability", response_model=UserRead)
async def set_availability(body: AvailabilityUpdate, session: SessionDep, user: UserDep) -> User:
    return await service.set_availability(session, user, body.availability)
