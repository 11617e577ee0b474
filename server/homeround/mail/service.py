from datetime import datetime

from homeround.core.context import ServiceContext
from homeround.mail.mailer import MailMessage
from homeround.mail.models import OutboxMessage


def enqueue_message(context: ServiceContext, message: MailMessage, expires_at: datetime) -> None:
    """Store `message` in the transaction of `context`. A job retries it until `expires_at`."""
    context.session.add(
        OutboxMessage(
            org_id=context.org_id,
            recipient=message.recipient,
            subject=message.subject,
            body=message.body,
            next_attempt_at=context.now,
            expires_at=expires_at,
        )
    )
