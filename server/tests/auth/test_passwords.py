import asyncio
from dataclasses import replace

import pytest

from homeround.auth.passwords import hash_password, verify_password
from homeround.mail.jobs import send_outbox_messages
from homeround.mail.models import OutboxMessage
from tests.auth.support import (
    NEW_PASSWORD,
    PASSWORD,
    exhaust_email_limit,
    extract_link_token,
    fail_sign_ins,
    get_profile,
    set_password,
    sign_in,
)
from tests.visits.support import get_error

INVALID_TOKEN = (400, "invalid_password_token")


async def request_reset(client, email, **options):
    return await client.post("/auth/request-password-reset", json={"email": email}, **options)


async def change_password(client, current_password):
    body = {"current_password": current_password, "new_password": NEW_PASSWORD}
    return await client.post("/auth/change-password", json=body)


@pytest.fixture
async def reset_token(client, worker, job_resources, mailer):
    await request_reset(client, worker.email)
    await send_outbox_messages(job_resources)
    return extract_link_token(mailer.messages[0].body)


async def test_reset_replaces_the_password(client, worker, reset_token):
    await set_password(client, reset_token)

    assert (await sign_in(client, worker.email, NEW_PASSWORD)).status_code == 200
    assert (await sign_in(client, worker.email, PASSWORD)).status_code == 401


async def test_reset_ends_existing_sessions(client, tokens, reset_token):
    await set_password(client, reset_token)

    assert (await get_profile(client, tokens)).status_code == 401


async def test_reset_clears_the_limit_of_another_address(
    client, create_remote_client, worker, reset_token
):
    await fail_sign_ins(client, worker.email, 10)

    await set_password(create_remote_client("192.0.2.1"), reset_token)

    assert (await sign_in(client, worker.email, NEW_PASSWORD)).status_code == 200


async def test_reset_clears_the_email_limit(client, create_remote_client, worker, reset_token):
    await exhaust_email_limit(create_remote_client, worker.email)

    await set_password(client, reset_token)

    assert (await sign_in(client, worker.email, NEW_PASSWORD)).status_code == 200


async def test_token_works_once_even_concurrently(client, reset_token):
    responses = await asyncio.gather(*(set_password(client, reset_token) for _ in range(2)))

    assert sorted(response.status_code for response in responses) == [204, 400]


async def test_reset_token_expires_after_an_hour(client, clock, reset_token):
    clock.advance_time(hours=1)

    assert get_error(await set_password(client, reset_token)) == INVALID_TOKEN


async def test_short_password_does_not_consume_the_token(client, worker, reset_token):
    assert (await set_password(client, reset_token, "short")).status_code == 422

    response = await client.post("/auth/check-password-token", json={"token": reset_token})
    assert response.json()["email"] == worker.email


@pytest.mark.parametrize("changes", [{"active": False}, {"email": "new@example.com"}])
async def test_account_change_invalidates_tokens(
    client, admin_client, worker, reset_token, changes
):
    await admin_client.patch(f"/admin/workers/{worker.id}", json=changes)

    assert get_error(await set_password(client, reset_token)) == INVALID_TOKEN


async def test_new_admin_link_invalidates_earlier_tokens(client, admin_client, worker, reset_token):
    link = (await admin_client.post(f"/admin/workers/{worker.id}/password-link")).json()

    assert get_error(await set_password(client, reset_token)) == INVALID_TOKEN
    assert (await set_password(client, link["invitation_token"])).status_code == 204


async def test_reset_reply_does_not_reveal_accounts(client, database, factory, worker):
    emails = [worker.email, factory.create_worker(active=False).email, "nobody@example.com"]

    replies = {(await request_reset(client, email)).text for email in emails}

    assert replies == {'{"is_mail_configured":true}'}
    assert database.get_row(OutboxMessage).recipient == worker.email


async def test_reset_link_ignores_the_host_header(client, database, worker):
    await request_reset(client, worker.email, headers={"Host": "other.test"})

    assert "https://homeround.test/set-password/" in database.get_row(OutboxMessage).body


async def test_reset_emails_are_rate_limited(client, database, worker):
    responses = [await request_reset(client, worker.email) for _ in range(6)]

    assert get_error(responses[-1]) == (429, "rate_limited")
    assert len(database.list_rows(OutboxMessage)) == 5


async def test_reset_reports_that_no_mail_server_is_set(app, client, resources, worker):
    app.state.resources = replace(resources, mailer=None)

    assert (await request_reset(client, worker.email)).json() == {"is_mail_configured": False}


async def test_change_replaces_the_password(client, worker, worker_client):
    await change_password(worker_client, PASSWORD)

    assert (await sign_in(client, worker.email, NEW_PASSWORD)).status_code == 200


async def test_change_keeps_only_the_current_session(client, worker_client, tokens):
    await change_password(worker_client, PASSWORD)

    assert (await worker_client.get("/me")).status_code == 200
    assert (await get_profile(client, tokens)).status_code == 401


async def test_change_requires_the_current_password(worker_client):
    assert get_error(await change_password(worker_client, "wrong")) == (400, "incorrect_password")


async def test_change_is_rate_limited(worker_client):
    await asyncio.gather(*(change_password(worker_client, "wrong") for _ in range(10)))

    assert get_error(await change_password(worker_client, PASSWORD)) == (429, "rate_limited")


async def test_composed_and_decomposed_accents_match():
    assert await verify_password("cafe\u0301 au lait", await hash_password("caf\u00e9 au lait"))
