"""The text of each email. None mentions a service user."""

from homeround.core.context import ServiceContext
from homeround.core.local_time import format_day_and_time
from homeround.mail.mailer import MailMessage
from homeround.workers.models import Worker
from homeround.workers.schemas import PasswordLink


def build_invitation_message(
    context: ServiceContext, worker: Worker, link: PasswordLink
) -> MailMessage:
    return _build_message(
        worker,
        "Your Homeround account is ready",
        f"{context.organisation.name} has set up a Homeround account for you.",
        _describe_link(context, link),
        f"Then open the Homeround app and sign in as {worker.email}.",
    )


def build_password_reset_message(
    context: ServiceContext, worker: Worker, link: PasswordLink
) -> MailMessage:
    return _build_message(
        worker,
        "Choose a new Homeround password",
        f"A new password was requested for your account with {context.organisation.name}.",
        _describe_link(context, link),
        "If you didn't ask for this, ignore this email. Your password stays the same.",
    )


def _describe_link(context: ServiceContext, link: PasswordLink) -> str:
    expiry = format_day_and_time(link.expires_at, context.zone)
    return f"Choose your password here:\n\n{link.url}\n\nThe link works once, until {expiry}."


def _build_message(worker: Worker, subject: str, *paragraphs: str) -> MailMessage:
    body = "\n\n".join((f"Hello {worker.full_name},", *paragraphs))
    return MailMessage(recipient=worker.email, subject=subject, body=body)
