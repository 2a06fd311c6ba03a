from uuid import UUID

from fastapi import APIRouter

from ansero.api.dependencies import SessionDep, UserDep
from ansero.core.schemas import Page
from ansero.features.ratings import queries
from ansero.features.ratings.schemas import RatingRead

router = APIRouter(prefix="/ratings", tags=["ratings"])


@router.get("")
async def list_latest_ratings(
    contact_id: UUID, session: SessionDep, user: UserDep
) -> Page[RatingRead]:
    return Page[RatingRead](items=await queries.list_latest_ratings(session, user, contact_id))
