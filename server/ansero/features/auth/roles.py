from ansero.core.enums import Role
from ansero.core.errors import ForbiddenError
from ansero.models.users import User

ROLE_RANKS = {Role.AGENT: 0, Role.SUPERVISOR: 1, Role.ADMIN: 2}


def has_role(user: User, min_role: Role) -> bool:
    return ROLE_RANKS[user.role] >= ROLE_RANKS[min_role]


def require_role(user: User, min_role: Role) -> None:
    if not has_role(user, min_role):
        raise ForbiddenError(f"role must be at least {min_role}, got {user.role}")
