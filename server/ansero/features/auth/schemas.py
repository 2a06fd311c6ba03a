from typing import Annotated

from pydantic import StringConstraints

from ansero.core.schemas import RequestModel, ResponseModel
from ansero.features.auth.passwords import NewPassword
from ansero.features.companies.schemas import CompanyRead
from ansero.features.users.schemas import UserRead


class LoginRequest(RequestModel):
    email: Annotated[str, StringConstraints(strip_whitespace=True, to_lower=True, max_length=320)]
    password: str


class PasswordChange(RequestModel):
    current_password: str
    new_password: NewPassword


class LoginResponse(ResponseModel):
    token: str
    user: UserRead
    company: CompanyRead
