import asyncio
import email
import email.policy
import ssl

import pytest
import trustme
from aiosmtpd.smtp import SMTP, AuthResult


class SmtpServer:
    """A real SMTP server on loopback that records what it receives."""

    def __init__(self):
        self.messages = []
        self.credentials = []
        self.reply = "250 OK"

    async def start_listening(self, implicit_tls_context=None, **options):
        self.listener = await asyncio.get_running_loop().create_server(
            lambda: SMTP(self, hostname="localhost", authenticator=self.record_login, **options),
            host="127.0.0.1",
            port=0,
            ssl=implicit_tls_context,
        )
        return f"127.0.0.1:{self.listener.sockets[0].getsockname()[1]}"

    def record_login(self, server, session, envelope, mechanism, login):
        self.credentials.append(tuple(login))
        return AuthResult(success=True)

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.reply.startswith("250"):
            message = email.message_from_bytes(envelope.content, policy=email.policy.default)
            self.messages.append(message)
        return self.reply


@pytest.fixture
async def smtp_server():
    server = SmtpServer()
    yield server
    server.listener.close()


@pytest.fixture
def tls_context(tmp_path, monkeypatch):
    """A server context whose certificate authority this process trusts."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    return context
