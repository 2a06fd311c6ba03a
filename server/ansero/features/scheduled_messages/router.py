from fastapi import APIRouter

router = APIRouter(tags=["scheduled_messages"])
