import asyncio
from string import ascii_lowercase
from typing import Annotated

from passlib.context import CryptContext
from pydantic import AfterValidator, Field, ValidationInfo

from ansero.features.auth.errors import WeakPasswordError

MIN_PASSWORD_LENGTH = 8
# bcrypt reads no more than this.
MAX_PASSWORD_BYTES = 72
GUESSABLE_SEQUENCES = ["password", "01234567890", "09876543210", "qwertyuiop", ascii_lowercase]

CRYPT_CONTEXT = CryptContext(schemes=["bcrypt"])


def _validate_password_size(password: str) -> str:
    size_bytes = len(password.encode())
    if size_bytes > MAX_PASSWORD_BYTES:
        raise ValueError(f"password must be <= {MAX_PASSWORD_BYTES} bytes, got {size_bytes}")
    return password


def is_guessable(password: str) -> bool:
    text = password.lower()
    return len(set(text)) == 1 or any(text in sequence for sequence in GUESSABLE_SEQUENCES)


def _validate_password_strength(password: str, info: ValidationInfo) -> str:
    if is_guessable(password):
        raise WeakPasswordError(info.field_name)
    return password


NewPassword = Annotated[
    str,
    Field(min_length=MIN_PASSWORD_LENGTH),
    AfterValidator(_validate_password_size),
    AfterValidator(_validate_password_strength),
]


async def hash_password(password: str) -> str:
    return await asyncio.to_thread(CRYPT_CONTEXT.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """A missing hash takes as long as a wrong password, so timing does not reveal accounts."""
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        return False
    return await asyncio.to_thread(CRYPT_CONTEXT.verify, password, password_hash)
