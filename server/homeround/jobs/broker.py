"""Keeps Celery's worker and beat running through a database restart."""

import logging

from celery.beat import ScheduleEntry, Scheduler, SchedulingError
from kombu import Producer
from kombu.transport.sqlalchemy import Transport
from sqlalchemy.exc import OperationalError, PendingRollbackError

logger = logging.getLogger(__name__)


class ReconnectingTransport(Transport):
    # Kombu does not roll back after a lost connection, so its next statement raises
    # PendingRollbackError. Unless that reconnects too, a database restart stops the jobs.
    connection_errors = (OperationalError, PendingRollbackError)  # type: ignore[assignment]


class ReconnectingScheduler(Scheduler):
    """Beat caches one producer, which fails permanently once an outage outlasts its retries."""

    def apply_entry(self, entry: ScheduleEntry, producer: Producer | None = None) -> None:
        try:
            self.apply_async(entry, producer=producer, advance=False)
        except SchedulingError as error:
            logger.warning("Job %s was not scheduled: %s", entry.name, error.__context__)
            del self.producer, self.connection
