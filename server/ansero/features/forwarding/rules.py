from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import Direction
from ansero.core.errors import NotFoundError
from ansero.features.messages.errors import NoteIsInternalError
from ansero.features.messages.queries import select_visible_messages
from ansero.models.messages import Message
from ansero.models.users import User


async def require_forwardable(
    session: AsyncSession, user: User, source_id: UUID, direction: Direction
) -> None:
    """The copy is otherwise a normal message, so its conversation's rules apply to it."""
    source = await session.scalar(
        select_visible_messages(user).where(Message.id == source_id, Message.deleted_at.is_(None))
    )
    if source is None:
        raise NotFoundError(f"Message {source_id} not found")
    if source.direction == Direction.NOTE and direction != Direction.NOTE:
        raise NoteIsInternalError(f"direction must be note to forward note {source_id}")
