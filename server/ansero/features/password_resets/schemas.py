from datetime import datetime

from ansero.core.schemas import RequestModel, ResponseModel
from ansero.features.users.schemas import Email


class ResetRequest(RequestModel):
    email: Email


class ResetResponse(ResponseModel):
    # A property of the server, never of the address.
    is_mail_configured: bool


class PasswordLinkCreate(RequestModel):
    is_mailed: bool = False


class PasswordLinkRead(ResponseModel):
    url: str
    expires_at: datetime
    is_mail_configured: bool


class PasswordForm(RequestModel):
    password: str = ""
    confirmation: str = ""
