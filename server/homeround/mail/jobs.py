"""Sends the mail outbox."""

import logging
from datetime import timedelta

from sqlalchemy import delete, select

from homeround.core.dependencies import Resources
from homeround.mail.mailer import MailDeliveryError, Mailer, MailMessage
from homeround.mail.models import OutboxMessage

logger = logging.getLogger(__name__)

RETRY_DELAYS = tuple(timedelta(minutes=minutes) for minutes in (1, 2, 5, 15, 30))
# An unresponsive mail server must not delay the other periodic jobs for long.
MAX_RUN_DURATION = timedelta(seconds=10)


async def send_outbox_messages(resources: Resources) -> None:
    """Delete expired messages and send those that are due."""
    started_at = resources.clock.get_time()
    async with resources.database.begin_transaction(None) as session:
        await session.execute(delete(OutboxMessage).where(OutboxMessage.expires_at <= started_at))
    while resources.mailer and resources.clock.get_time() - started_at < MAX_RUN_DURATION:
        if not await _send_next_message(resources, resources.mailer):
            return


async def _send_next_message(resources: Resources, mailer: Mailer) -> bool:
    """Return whether a message was due.

    The row stays locked during delivery: another runner skips it, and a killed one releases it.
    """
    now = resources.clock.get_time()
    statement = (
        select(OutboxMessage)
        .where(OutboxMessage.next_attempt_at <= now)
        .order_by(OutboxMessage.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    async with resources.database.begin_transaction(None) as session:
        message = await session.scalar(statement)
        if message is None:
            return False
        try:
            await mailer.send_message(MailMessage(message.recipient, message.subject, message.body))
        except MailDeliveryError as error:
            logger.warning("Outbox message %s was not delivered: %s", message.id, error)
            delay = RETRY_DELAYS[min(message.attempt_count, len(RETRY_DELAYS) - 1)]
            message.next_attempt_at = now + delay
            message.attempt_count += 1
        else:
            await session.delete(message)
    return True
