import hmac


def compute_signature(body: bytes, app_secret: str) -> str:
    return "sha256=" + hmac.new(app_secret.encode(), body, "sha256").hexdigest()


def is_signature_valid(body: bytes, signature: str, app_secret: str) -> bool:
    return hmac.compare_digest(signature.encode(), compute_signature(body, app_secret).encode())


def compute_app_secret_proof(access_token: str, app_secret: str) -> str:
    return hmac.new(app_secret.encode(), access_token.encode(), "sha256").hexdigest()
