"""Delivery of one email message over SMTP."""

from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid
from typing import Protocol
from urllib.parse import parse_qs, unquote, urlsplit

import aiosmtplib

from homeround.core.logs import describe_exception
from homeround.settings import Settings, SettingsError

DEFAULT_PORT_BY_SCHEME = {"smtp": 587, "smtps": 465}
LOOPBACK_HOSTNAMES = frozenset({"localhost", "127.0.0.1", "::1"})
SMTP_TIMEOUT_SECONDS = 20


@dataclass(frozen=True)
class MailMessage:
    recipient: str
    subject: str
    body: str


class MailDeliveryError(Exception):
    """The message could not be encoded, or the mail server was unreachable or refused it."""


class Mailer(Protocol):
    async def send_message(self, message: MailMessage) -> None:
        """Deliver `message`, or raise `MailDeliveryError`."""


class SmtpMailer:
    """Sends through `smtp[s]://[user:password@]host[:port][?from=address]`.

    `smtps` connects with TLS and `smtp` requires STARTTLS; both verify the certificate. A
    loopback `smtp` relay may omit STARTTLS, because that traffic never leaves the host.
    """

    def __init__(self, smtp_url: str) -> None:
        url = urlsplit(smtp_url)
        if url.scheme not in DEFAULT_PORT_BY_SCHEME or not url.hostname:
            raise ValueError("smtp_url must be an smtp:// or smtps:// URL with a host")
        self._hostname = url.hostname
        self._port = url.port or DEFAULT_PORT_BY_SCHEME[url.scheme]
        self._uses_implicit_tls = url.scheme == "smtps"
        self._username = unquote(url.username) if url.username else None
        self._password = unquote(url.password) if url.password else None
        self._sender = parse_qs(url.query).get("from", [self._get_default_sender()])[0]

    async def send_message(self, message: MailMessage) -> None:
        requires_starttls = not self._uses_implicit_tls and self._hostname not in LOOPBACK_HOSTNAMES
        try:
            await aiosmtplib.send(
                self._build_email(message),
                hostname=self._hostname,
                port=self._port,
                username=self._username,
                password=self._password,
                use_tls=self._uses_implicit_tls,
                # None upgrades the connection only if the server offers STARTTLS.
                start_tls=True if requires_starttls else None,
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError, ValueError) as error:
            raise MailDeliveryError(
                f"SMTP delivery via {self._hostname} failed: {describe_exception(error)}"
            ) from error

    def _get_default_sender(self) -> str:
        if self._username and "@" in self._username:
            return self._username
        return f"homeround@{self._hostname}"

    def _build_email(self, message: MailMessage) -> EmailMessage:
        email = EmailMessage()
        email["From"] = formataddr(("Homeround", self._sender))
        email["To"] = message.recipient
        email["Subject"] = message.subject
        email["Date"] = formatdate()
        email["Message-ID"] = make_msgid(domain=self._sender.rpartition("@")[2])
        email["Auto-Submitted"] = "auto-generated"
        email.set_content(message.body)
        return email


def create_mailer(settings: Settings) -> Mailer | None:
    if settings.smtp_url is None:
        return None
    if settings.public_url is None:
        raise SettingsError("HOMEROUND_PUBLIC_URL is not set, and links in emails require it")
    try:
        return SmtpMailer(settings.smtp_url.get_secret_value())
    except ValueError:
        # The original message can quote part of the password.
        raise SettingsError(
            "HOMEROUND_SMTP_URL is invalid: must be smtp[s]://[USER:PASSWORD@]HOST[:PORT]"
        ) from None
