from fastapi import APIRouter

router = APIRouter(tags=["password_resets"])
