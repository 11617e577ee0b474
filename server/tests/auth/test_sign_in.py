import asyncio

import pytest

from homeround.audit.models import AuditEvent
from tests.auth.support import get_profile, sign_in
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


async def fail_sign_ins(client, email, count):
    return await asyncio.gather(*(sign_in(client, email, "wrong") for _ in range(count)))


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


async def test_40_concurrent_sign_ins_all_succeed(client, worker):
    responses = await asyncio.gather(*(sign_in(client, worker.email) for _ in range(40)))

    assert {response.status_code for response in responses} == {200}
