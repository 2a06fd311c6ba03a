from fastapi import APIRouter

router = APIRouter(tags=["pipeline_stages"])
