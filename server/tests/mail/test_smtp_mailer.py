import pytest

from homeround.mail.mailer import MailDeliveryError, MailMessage, SmtpMailer

MESSAGE = MailMessage("zoe@example.com", "Your account", "Hello Zoë")


async def test_message_is_sent_over_starttls_with_credentials(smtp_server, tls_context):
    address = await smtp_server.start_listening(tls_context=tls_context, require_starttls=True)
    mailer = SmtpMailer(f"smtp://office:p%40ss@{address}?from=care@example.com")

    await mailer.send_message(MESSAGE)

    [message] = smtp_server.messages
    assert smtp_server.credentials == [(b"office", b"p@ss")]
    assert (message["From"], message["To"]) == ("Homeround <care@example.com>", "zoe@example.com")
    assert message.get_content().strip() == "Hello Zoë"


async def test_message_is_sent_over_implicit_tls(smtp_server, tls_context):
    address = await smtp_server.start_listening(implicit_tls_context=tls_context)

    await SmtpMailer(f"smtps://{address}").send_message(MESSAGE)

    assert len(smtp_server.messages) == 1


async def test_untrusted_certificate_is_refused(smtp_server, tls_context, monkeypatch):
    address = await smtp_server.start_listening(tls_context=tls_context)
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises(MailDeliveryError, match="CERTIFICATE_VERIFY_FAILED"):
        await SmtpMailer(f"smtp://{address}").send_message(MESSAGE)


async def test_remote_server_without_starttls_is_refused(smtp_server, monkeypatch):
    address = await smtp_server.start_listening()
    monkeypatch.setattr("homeround.mail.mailer.LOOPBACK_HOSTNAMES", frozenset())

    with pytest.raises(MailDeliveryError, match="STARTTLS"):
        await SmtpMailer(f"smtp://{address}").send_message(MESSAGE)


async def test_unencodable_header_is_a_delivery_error(smtp_server):
    mailer = SmtpMailer(f"smtp://{await smtp_server.start_listening()}")

    with pytest.raises(MailDeliveryError):
        await mailer.send_message(MailMessage("zoe@example.com", "Two\nlines", "Hello"))


async def test_error_omits_a_reply_that_quotes_the_recipient(smtp_server):
    mailer = SmtpMailer(f"smtp://{await smtp_server.start_listening()}")
    smtp_server.reply = f"550 No mailbox for {MESSAGE.recipient}"

    with pytest.raises(MailDeliveryError, match=r"failed: SMTPDataError \(550\)$"):
        await mailer.send_message(MESSAGE)
