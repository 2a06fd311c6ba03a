"""The gateway session that links one phone."""

from typing import Any

from pydantic import AliasPath, BaseModel, Field

from ansero.channels.adapter import AccountState, ChannelAccount
from ansero.channels.errors import ChannelError, FailureKind
from ansero.channels.whatsapp_direct.gateway import GatewayClient, SessionNotFoundError
from ansero.channels.whatsapp_direct.statuses import get_session_state

WEBHOOK_EVENTS = [
    "session.status",
    "message.any",
    "message.ack",
    "message.reaction",
    "message.edited",
    "message.revoked",
]
IGNORED_CHAT_TYPES = ["status", "groups", "channels", "broadcast", "bots"]


class Webhook(BaseModel):
    url: str


class SessionInfo(BaseModel):
    status: str
    chat_id: str | None = Field(default=None, validation_alias=AliasPath("me", "id"))
    webhooks: list[Webhook] | None = Field(
        default=None, validation_alias=AliasPath("config", "webhooks")
    )


class QrCode(BaseModel):
    mimetype: str
    data: str


class PairingCode(BaseModel):
    code: str


class GatewaySession:
    def __init__(self, gateway: GatewayClient, account: ChannelAccount) -> None:
        self._gateway = gateway
        self._account = account
        self._name = account.external_id
        self._path = f"sessions/{account.external_id}"
        self._webhook_path = f"/webhooks/whatsapp-direct/{account.connection_id}"

    async def start_session(self) -> None:
        config = self._build_config()
        try:
            info = await self._fetch_info()
        except SessionNotFoundError:
            body = {"name": self._name, "start": True, "config": config}
            await self._gateway.send_command("POST", "sessions", json=body)
            return
        # All companies share the gateway, so a session that reports elsewhere is never taken over.
        if info.webhooks and not any(
            hook.url.endswith(self._webhook_path) for hook in info.webhooks
        ):
            raise ChannelError(FailureKind.CONNECTION, "this gateway session is already in use")
        await self._gateway.send_command("PUT", self._path, json={"config": config})
        await self._gateway.send_command("POST", f"{self._path}/restart")

    async def delete_session(self) -> None:
        await self._gateway.send_command("DELETE", self._path)

    async def fetch_state(self) -> AccountState:
        info = await self._fetch_info()
        return get_session_state(info.status, info.chat_id)

    async def fetch_qr_code_url(self) -> str | None:
        """Return a data URL, or None while the session is not waiting to be paired."""
        if (await self._fetch_info()).status != "SCAN_QR_CODE":
            return None
        code = await self._gateway.call_api(
            "GET", f"{self._name}/auth/qr", QrCode, params={"format": "image"}
        )
        return f"data:{code.mimetype};base64,{code.data}"

    async def request_pairing_code(self, phone: str) -> str:
        body = {"phoneNumber": phone.removeprefix("+")}
        path = f"{self._name}/auth/request-code"
        return (await self._gateway.call_api("POST", path, PairingCode, json=body)).code

    async def _fetch_info(self) -> SessionInfo:
        return await self._gateway.call_api("GET", self._path, SessionInfo)

    def _build_config(self) -> dict[str, Any]:
        webhook = {
            "url": self._gateway.settings.public_url + self._webhook_path,
            "events": WEBHOOK_EVENTS,
            "hmac": {"key": self._account.credentials["webhook_key"]},
            "retries": {"policy": "exponential", "delaySeconds": 2, "attempts": 12},
        }
        return {"ignore": dict.fromkeys(IGNORED_CHAT_TYPES, True), "webhooks": [webhook]}
