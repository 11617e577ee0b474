from kombu.transport.sqlalchemy import Transport
from sqlalchemy.exc import OperationalError, PendingRollbackError

from homeround.database.session import build_engine_url


class ReconnectingTransport(Transport):
    # Kombu does not roll back after a lost connection, so its next statement raises
    # PendingRollbackError. Unless that reconnects too, a database restart stops the jobs.
    connection_errors = (OperationalError, PendingRollbackError)


def build_broker_url(database_url: str) -> str:
    """Return `<transport class>+<SQLAlchemy URL>`."""
    engine_url = build_engine_url(database_url).render_as_string(hide_password=False)
    return f"{__name__}.{ReconnectingTransport.__name__}+{engine_url}"
