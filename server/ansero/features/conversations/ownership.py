from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.enums import ConversationStatus, Role
from ansero.features.auth.roles import has_role
from ansero.features.conversations.errors import AlreadyClaimedError, ReassignForbiddenError
from ansero.models.conversations import Conversation
from ansero.models.users import User


def _belongs_to_colleague(conversation: Conversation, user: User) -> bool:
    return conversation.status == ConversationStatus.OPEN and conversation.assignee_id != user.id


async def require_unclaimed(session: AsyncSession, conversation: Conversation, user: User) -> None:
    if _belongs_to_colleague(conversation, user):
        assignee = await session.get_one(User, conversation.assignee_id)
        raise AlreadyClaimedError(
            f"Conversation {conversation.id} is assigned to {assignee.name}",
            assignee_name=assignee.name,
        )


def require_reassign_permission(conversation: Conversation, user: User) -> None:
    if _belongs_to_colleague(conversation, user) and not has_role(user, Role.SUPERVISOR):
        raise ReassignForbiddenError(
            f"role {user.role} cannot reassign a conversation of User {conversation.assignee_id}"
        )
