import asyncio

import pytest

from homeround.audit.models import AuditEvent
from tests.auth.support import (
    PASSWORD,
    PASSWORD_HASH,
    exhaust_email_limit,
    fail_sign_ins,
    get_profile,
    sign_in,
)
from tests.visits.support import get_error


async def test_access_token_identifies_the_worker(client, worker, tokens):
    assert (await get_profile(client, tokens)).json()["id"] == str(worker.id)


async def test_sign_in_is_audited(database, worker, tokens):
    assert database.get_row(AuditEvent, action="sign_in").actor_id == worker.id


async def test_email_matching_ignores_case_and_outer_spaces(client, worker):
    assert (await sign_in(client, "  Grace@Example.COM ")).status_code == 200


async def test_wrong_password_and_unknown_email_get_the_same_reply(client, worker):
    wrong_password = await sign_in(client, worker.email, "wrong")
    unknown_email = await sign_in(client, "nobody@example.com")

    assert get_error(wrong_password) == (401, "invalid_credentials")
    assert unknown_email.json() == wrong_password.json()


async def test_invited_worker_cannot_sign_in_with_an_empty_password(client, factory):
    response = await sign_in(client, factory.create_worker().email, "")

    assert get_error(response) == (401, "invalid_credentials")


async def test_disabled_account_is_revealed_only_with_its_password(client, database, worker):
    database.update_row(worker, active=False)

    assert get_error(await sign_in(client, worker.email)) == (403, "account_disabled")
    assert get_error(await sign_in(client, worker.email, "wrong")) == (401, "invalid_credentials")


@pytest.mark.parametrize(
    "body",
    [
        r'{"email": "a\u0000@example.com", "password": "x"}',
        r'{"email": "a@example.com", "password": "\ud800"}',
    ],
)
async def test_unstorable_text_is_a_validation_error(client, body):
    headers = {"Content-Type": "application/json"}
    response = await client.post("/auth/sign-in", content=body, headers=headers)

    assert get_error(response) == (422, "validation_failed")


async def test_ten_failures_block_the_correct_password(client, clock, worker):
    await fail_sign_ins(client, worker.email, 10)
    clock.advance_time(minutes=5)

    response = await sign_in(client, worker.email)

    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "600"


async def test_rate_limit_ends_after_15_minutes(client, clock, worker):
    await fail_sign_ins(client, worker.email, 10)
    clock.advance_time(minutes=15)

    assert (await sign_in(client, worker.email)).status_code == 200


async def test_concurrent_failures_cannot_exceed_the_limit(client, worker):
    responses = await fail_sign_ins(client, worker.email, 25)

    assert sorted(response.status_code for response in responses) == [401] * 10 + [429] * 15


async def test_success_resets_the_failure_count(client, worker):
    await fail_sign_ins(client, worker.email, 9)
    await sign_in(client, worker.email)
    await fail_sign_ins(client, worker.email, 9)

    assert (await sign_in(client, worker.email)).status_code == 200


@pytest.mark.parametrize(
    ("failing_address", "address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 200),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
    ],
)
async def test_failures_block_only_their_ipv4_address_or_ipv6_subnet(
    create_remote_client, worker, failing_address, address, expected_status
):
    await fail_sign_ins(create_remote_client(failing_address), worker.email, 10)

    response = await sign_in(create_remote_client(address), worker.email)

    assert response.status_code == expected_status


async def test_failures_do_not_block_another_email_at_the_same_address(client, factory, worker):
    colleague = factory.create_worker(password_hash=PASSWORD_HASH)
    await fail_sign_ins(client, colleague.email, 10)

    assert (await sign_in(client, worker.email)).status_code == 200


async def test_one_address_cannot_exhaust_the_email_limit(client, create_remote_client, worker):
    await fail_sign_ins(create_remote_client("192.0.2.1"), worker.email, 110)

    assert (await sign_in(client, worker.email)).status_code == 200


async def test_email_limit_blocks_every_address(client, create_remote_client, worker):
    await exhaust_email_limit(create_remote_client, worker.email)

    assert get_error(await sign_in(client, worker.email)) == (429, "rate_limited")


async def test_console_sign_in_shares_the_failure_count(client, worker):
    await fail_sign_ins(client, worker.email, 10)

    body = {"email": worker.email, "password": PASSWORD}
    response = await client.post("/auth/console/sign-in", json=body)

    assert get_error(response) == (429, "rate_limited")


async def test_40_concurrent_sign_ins_all_succeed(client, worker):
    responses = await asyncio.gather(*(sign_in(client, worker.email) for _ in range(40)))

    assert {response.status_code for response in responses} == {200}
