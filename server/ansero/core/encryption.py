import base64
import hmac
import json

from cryptography.fernet import Fernet

from ansero.core.settings import Settings


def derive_key(settings: Settings, purpose: str) -> str:
    """Return a key of its own for each use of SECRET_KEY."""
    digest = hmac.digest(
        settings.secret_key.get_secret_value().encode(), purpose.encode(), "sha256"
    )
    return base64.urlsafe_b64encode(digest).decode()


def encrypt_credentials(settings: Settings, credentials: dict[str, str]) -> bytes:
    return _create_cipher(settings).encrypt(json.dumps(credentials).encode())


def decrypt_credentials(settings: Settings, ciphertext: bytes) -> dict[str, str]:
    credentials: dict[str, str] = json.loads(_create_cipher(settings).decrypt(ciphertext))
    return credentials


def _create_cipher(settings: Settings) -> Fernet:
    return Fernet(derive_key(settings, "credentials"))
