from http import HTTPStatus

from fastapi import APIRouter

from ansero.api.dependencies import AdminDep, SessionDep, UserDep
from ansero.core.schemas import Page
from ansero.features.users import queries, service
from ansero.features.users.schemas import AvailabilityUpdate, UserCreate, UserRead
from ansero.models.users import User

router = APIRouter(tags=["users"])


@router.get("/users")
async def list_users(session: SessionDep, user: UserDep) -> Page[UserRead]:
    return Page[UserRead](items=await queries.list_users(session, user.company_id))


@router.post("/users", response_model=UserRead, status_code=HTTPStatus.CREATED)
async def create_user(body: UserCreate, session: SessionDep, admin: AdminDep) -> User:
    return await service.create_user(session, admin.company_id, body)


@router.put("/me/availability", response_model=UserRead)
async def set_availability(body: AvailabilityUpdate, session: SessionDep, user: UserDep) -> User:
    return await service.set_availability(session, user, body.availability)
