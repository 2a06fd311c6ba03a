"""Converts rows of SELECT_NOTIFICATIONS to one push for each recipient's device."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.settings import Settings
from ansero.features.media.signed_urls import build_signed_url
from ansero.features.notifications.initials import build_initials_url
from ansero.features.notifications.previews import truncate_text
from ansero.features.notifications.queries import list_devices
from ansero.features.notifications.schemas import NotificationRead
from ansero.integrations.media.storage import THUMBNAIL
from ansero.integrations.push import Push

# On Android, expo-notifications gives the data keys title and body a meaning of its own.
DATA_FIELDS = NotificationRead.model_fields.keys() - {"title", "body", "person_name"}


async def build_pushes(
    session: AsyncSession, settings: Settings, rows: Sequence[Any], now: datetime
) -> list[Push]:
    user_ids = {user_id for row in rows for user_id in row.user_ids or []}
    devices = await list_devices(session, user_ids, now)
    pushes = []
    for row in rows:
        recipient_ids = set(row.user_ids or [])
        if recipient_devices := [device for device in devices if device.user_id in recipient_ids]:
            pushes += _build_device_pushes(settings, row, recipient_devices, now)
    return pushes


def _build_device_pushes(
    settings: Settings, row: Any, devices: Sequence[Any], now: datetime
) -> list[Push]:
    notification = NotificationRead.model_validate(row)
    notification.photo_url = _build_image_url(settings, row, now)
    data = notification.model_dump(mode="json", include=DATA_FIELDS, exclude_none=True)
    return [
        Push(
            token=device.token,
            platform=device.platform,
            notification_id=str(row.id),
            kind=row.kind,
            thread_id=str(row.conversation_id or row.connection_id or row.channel_key),
            title=truncate_text(row.title),
            body=row.body,
            image_url=notification.photo_url,
            badge_count=device.badge_count,
            data=data | {"recipient_id": str(device.user_id)},
        )
        for device in devices
    ]


def _build_image_url(settings: Settings, row: Any, now: datetime) -> str | None:
    if row.photo_id:
        return build_signed_url(settings, row.photo_id, now, variant=THUMBNAIL)
    return build_initials_url(settings, row.person_name) if row.person_name else None
