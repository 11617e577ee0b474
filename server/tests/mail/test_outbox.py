import asyncio
from dataclasses import replace

import pytest

from homeround.mail.jobs import send_outbox_messages
from homeround.mail.mailer import SmtpMailer
from homeround.mail.models import OutboxMessage
from tests.auth.support import extract_link_token, set_password


@pytest.fixture
async def smtp_resources(job_resources, smtp_server):
    address = await smtp_server.start_listening()
    return replace(job_resources, mailer=SmtpMailer(f"smtp://{address}"))


@pytest.fixture(autouse=True)
async def request_password_reset(client, worker):
    await client.post("/auth/request-password-reset", json={"email": worker.email})


async def test_delivered_link_sets_the_password(client, smtp_resources, smtp_server):
    await send_outbox_messages(smtp_resources)

    token = extract_link_token(smtp_server.messages[0].get_content())
    assert (await set_password(client, token)).status_code == 204


async def test_concurrent_and_repeated_runs_send_once(smtp_resources, smtp_server):
    await asyncio.gather(*(send_outbox_messages(smtp_resources) for _ in range(3)))
    await send_outbox_messages(smtp_resources)

    assert len(smtp_server.messages) == 1


async def test_refused_message_is_retried_after_a_delay(clock, smtp_resources, smtp_server):
    smtp_server.reply = "451 Try again later"
    await send_outbox_messages(smtp_resources)
    smtp_server.reply = "250 OK"
    await send_outbox_messages(smtp_resources)
    assert smtp_server.messages == []

    clock.advance_time(minutes=1)
    await send_outbox_messages(smtp_resources)

    assert len(smtp_server.messages) == 1


async def test_message_with_an_expired_link_is_deleted(
    clock, database, smtp_resources, smtp_server
):
    clock.advance_time(hours=1)

    await send_outbox_messages(smtp_resources)

    assert (smtp_server.messages, database.list_rows(OutboxMessage)) == ([], [])
