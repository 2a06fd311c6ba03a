from typing import Any

from kombu.transport.sqlalchemy import Transport
from sqlalchemy import make_url
from sqlalchemy.exc import SQLAlchemyError

from ansero.core.settings import Settings


class PostgresqlTransport(Transport):
    """Reconnects after every database error.

    Kombu's own transport does so only after OperationalError. A connection lost during a query
    raises PendingRollbackError, and workers that create the broker's tables at the same time raise
    IntegrityError. Either would stop the consumer.
    """

    connection_errors: tuple[type[Any], ...] = (SQLAlchemyError,)


def get_broker_settings(settings: Settings) -> dict[str, str]:
    if settings.broker_url:
        return {"broker_url": settings.broker_url}
    # SQLAlchemy does not accept the postgres:// scheme.
    database_url = make_url(settings.database_url).set(drivername="postgresql")
    return {
        "broker_url": database_url.render_as_string(hide_password=False),
        "broker_transport": f"{__name__}:{PostgresqlTransport.__name__}",
    }
