import hmac


def compute_signature(body: bytes, webhook_key: str) -> str:
    return hmac.new(webhook_key.encode(), body, "sha512").hexdigest()
