"""Expiring URLs for readers that have no session: channels, push relays and the chat widget."""

import hmac
from datetime import datetime, timedelta
from urllib.parse import urlencode
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.encryption import derive_key
from ansero.core.errors import NotFoundError
from ansero.core.settings import Settings
from ansero.features.media.schemas import SignedUrlQuery
from ansero.integrations.media.storage import ORIGINAL
from ansero.models.media import Media

DEFAULT_LIFETIME = timedelta(days=1)


def build_signed_url(
    settings: Settings,
    media_id: UUID,
    now: datetime,
    *,
    variant: str = ORIGINAL,
    lifetime: timedelta = DEFAULT_LIFETIME,
) -> str:
    expires = int((now + lifetime).timestamp())
    signature = _compute_signature(settings, media_id, variant, expires)
    query = urlencode({"variant": variant, "expires": expires, "signature": signature})
    return f"{settings.public_url}/media/{media_id}/signed?{query}"


async def get_signed_media(
    session: AsyncSession, settings: Settings, media_id: UUID, query: SignedUrlQuery, now: datetime
) -> Media:
    expected_signature = _compute_signature(settings, media_id, query.variant, query.expires)
    is_authentic = hmac.compare_digest(query.signature.encode(), expected_signature.encode())
    is_valid = is_authentic and now.timestamp() <= query.expires
    media = await session.get(Media, media_id) if is_valid else None
    if media is None:
        raise NotFoundError(f"signed URL for Media {media_id} is invalid or has expired")
    return media


def _compute_signature(settings: Settings, media_id: UUID, variant: str, expires: int) -> str:
    key = derive_key(settings, "media_urls").encode()
    return hmac.digest(key, f"{media_id}:{expires}:{variant}".encode(), "sha256").hex()
