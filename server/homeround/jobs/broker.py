from kombu.transport.sqlalchemy import Transport
from sqlalchemy.exc import OperationalError, PendingRollbackError


class ReconnectingTransport(Transport):
    # Kombu does not roll back after a lost connection, so its next statement raises
    # PendingRollbackError. Unless that reconnects too, a database restart stops the jobs.
    connection_errors = (OperationalError, PendingRollbackError)
