from collections.abc import Collection
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import EventType
from ansero.features.notifications.queries import SELECT_NOTIFICATIONS
from ansero.features.notifications.schemas import NotificationRead
from ansero.models.notifications import Notification
from ansero.realtime.event_source import Entity, EventSource


async def load_notifications(
    session: AsyncSession, notification_ids: Collection[UUID]
) -> list[Entity]:
    rows = await session.execute(SELECT_NOTIFICATIONS.where(Notification.id.in_(notification_ids)))
    return [Entity(row.id, row, row.user_ids or []) for row in rows]


EVENT_SOURCES = [EventSource([EventType.NOTIFICATION_NEW], NotificationRead, load_notifications)]
