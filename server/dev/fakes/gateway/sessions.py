"""The gateway's sessions. No phone can scan the QR code, so a session links itself."""

import base64
import io
import os
from http import HTTPStatus

from fastapi import APIRouter, HTTPException
from PIL import Image, ImageDraw

from ansero.core.schemas import JsonObject
from dev.fakes.state import FakeState

QR_REQUESTS_UNTIL_LINKED = 5
QR_MODULE_COUNT = 45
LINKED_PHONE = {"id": "14155550101@c.us", "pushName": "Lumen Dental"}

# Seeded connections are stored without a call to the gateway. Their names give their status.
SEEDED_STATUSES = {"demo": "WORKING", "stopped": "STOPPED", "unpaired": "SCAN_QR_CODE"}


def create_sessions_router(state: FakeState) -> APIRouter:
    router = APIRouter()
    sessions = state.gateway_sessions

    @router.get("/sessions/{name}")
    def get_session(name: str) -> JsonObject:
        if seeded_status := SEEDED_STATUSES.get(name.partition("-")[0]):
            sessions.setdefault(name, {"name": name, "status": seeded_status})
        if name not in sessions:
            raise HTTPException(HTTPStatus.NOT_FOUND, "Session not found")
        sessions[name]["me"] = LINKED_PHONE if sessions[name]["status"] == "WORKING" else None
        return sessions[name]

    @router.post("/sessions")
    def create_session(body: JsonObject) -> None:
        sessions[body["name"]] = body | {"status": "SCAN_QR_CODE"}

    @router.put("/sessions/{name}")
    def update_session(name: str, body: JsonObject) -> None:
        get_session(name).update(body)

    @router.post("/sessions/{name}/restart")
    def restart_session(name: str) -> None:
        session = get_session(name)
        is_linked = session["status"] in ("WORKING", "STOPPED")
        session.update(status="WORKING" if is_linked else "SCAN_QR_CODE", qr_request_count=0)

    @router.delete("/sessions/{name}")
    def delete_session(name: str) -> None:
        sessions.pop(name, None)

    @router.get("/{name}/auth/qr")
    def get_qr_code(name: str) -> JsonObject:
        session = get_session(name)
        session["qr_request_count"] = session.get("qr_request_count", 0) + 1
        if session["qr_request_count"] >= QR_REQUESTS_UNTIL_LINKED:
            session["status"] = "WORKING"
        return {"mimetype": "image/png", "data": base64.b64encode(_draw_qr_code()).decode()}

    @router.post("/{name}/auth/request-code")
    def request_pairing_code() -> JsonObject:
        return {"code": "K7QM-2XPD"}

    return router


def _draw_qr_code() -> bytes:
    """Random modules between three finder patterns: it encodes nothing."""
    size = (QR_MODULE_COUNT, QR_MODULE_COUNT)
    image = Image.frombytes("1", size, os.urandom(QR_MODULE_COUNT**2))
    draw = ImageDraw.Draw(image)
    for x, y in [(3, 3), (QR_MODULE_COUNT - 4, 3), (3, QR_MODULE_COUNT - 4)]:
        for radius, color in [(4, "white"), (3, "black"), (2, "white"), (1, "black")]:
            draw.rectangle((x - radius, y - radius, x + radius, y + radius), fill=color)
    output = io.BytesIO()
    image.resize((QR_MODULE_COUNT * 12, QR_MODULE_COUNT * 12)).save(output, "PNG")
    return output.getvalue()
