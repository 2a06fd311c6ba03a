from fastapi import APIRouter
from sqlalchemy import text

from ansero.api.dependencies import SessionDep

router = APIRouter(tags=["health"])


@router.get("/health")
async def check_health(session: SessionDep) -> dict[str, str]:
    await session.execute(text("SELECT 1"))
    return {"status": "ok"}
