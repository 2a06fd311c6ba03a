from collections.abc import AsyncIterator, Callable, Coroutine
from contextlib import asynccontextmanager
from typing import Any, Concatenate, ParamSpec

from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from ansero.core.context import AppContext
from ansero.core.errors import DomainError
from ansero.realtime.change_log import write_changes

P = ParamSpec("P")

UNIQUE_VIOLATION = "23505"


@asynccontextmanager
async def open_transaction(context: AppContext) -> AsyncIterator[AsyncSession]:
    """Commit the block's writes with their change log rows, or roll back if it raises."""
    async with AsyncSession(context.engine, expire_on_commit=False) as session:
        yield session
        await write_changes(session)
        await session.commit()
    for function, args, kwargs in session.info.pop("after_commit", []):
        context.background.start_task(function(context, *args, **kwargs))


@asynccontextmanager
async def open_read_session(context: AppContext) -> AsyncIterator[AsyncSession]:
    """For reads without locks. It saves the round trips of BEGIN and COMMIT."""
    async with AsyncSession(context.engine) as session:
        await session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
        yield session


def run_after_commit(
    session: AsyncSession,
    function: Callable[Concatenate[AppContext, P], Coroutine[Any, Any, None]],
    *args: P.args,
    **kwargs: P.kwargs,
) -> None:
    """Start function(context, ...) in the background once the transaction has committed."""
    session.info.setdefault("after_commit", []).append((function, args, kwargs))


async def flush_unique(session: AsyncSession, duplicate_error: DomainError) -> None:
    """Flush the session and raise duplicate_error if that violates a unique constraint."""
    try:
        await session.flush()
    except IntegrityError as error:
        if getattr(error.orig, "sqlstate", None) == UNIQUE_VIOLATION:
            raise duplicate_error from error
        raise
