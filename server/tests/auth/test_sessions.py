import asyncio
from datetime import timedelta

import pytest

from homeround.auth.jobs import purge_expired_credentials
from homeround.auth.models import AuthSession, PasswordToken, RateLimit
from homeround.auth.sessions import open_disabled_worker_context
from homeround.core.errors import ForbiddenError, InvalidTokenError
from tests.auth.support import get_profile, refresh_tokens, sign_in
from tests.visits.support import get_error


async def test_access_token_expires_after_15_minutes(client, clock, tokens):
    clock.advance_time(minutes=15)

    assert get_error(await get_profile(client, tokens)) == (401, "invalid_token")


async def test_refresh_issues_a_new_pair(client, clock, tokens):
    clock.advance_time(minutes=20)

    successor = (await refresh_tokens(client, tokens)).json()

    assert successor["refresh_token"] != tokens["refresh_token"]
    assert (await get_profile(client, successor)).status_code == 200


async def test_repeated_refreshes_return_the_same_successor(client, tokens):
    responses = await asyncio.gather(*(refresh_tokens(client, tokens) for _ in range(5)))

    assert len({response.json()["refresh_token"] for response in responses}) == 1


async def test_previous_token_fails_once_its_successor_is_used(client, tokens):
    await refresh_tokens(client, (await refresh_tokens(client, tokens)).json())

    assert get_error(await refresh_tokens(client, tokens)) == (401, "invalid_token")


async def test_access_and_refresh_tokens_are_not_interchangeable(client, tokens):
    swapped = {"access_token": tokens["refresh_token"], "refresh_token": tokens["access_token"]}

    assert (await get_profile(client, swapped)).status_code == 401
    assert (await refresh_tokens(client, swapped)).status_code == 401


async def test_sign_out_invalidates_both_tokens(client, tokens):
    await client.post("/auth/sign-out", json=tokens)

    assert (await get_profile(client, tokens)).status_code == 401
    assert (await refresh_tokens(client, tokens)).status_code == 401


async def test_sign_out_leaves_other_sessions_active(client, tokens, worker_client):
    await client.post("/auth/sign-out", json=tokens)

    assert (await worker_client.get("/me")).status_code == 200


async def test_background_refresh_does_not_extend_the_session(client, clock, tokens):
    clock.advance_time(hours=11, minutes=59)
    successor = (await refresh_tokens(client, tokens)).json()
    clock.advance_time(minutes=1)

    assert get_error(await refresh_tokens(client, successor)) == (401, "session_expired")


@pytest.mark.parametrize(("offline_hours", "expected_status"), [(13, 200), (72, 200), (73, 401)])
async def test_offline_activity_counts_for_three_days(
    client, clock, tokens, offline_hours, expected_status
):
    clock.advance_time(hours=offline_hours)

    response = await refresh_tokens(client, tokens, last_activity_at=clock.get_time())

    assert response.status_code == expected_status


async def test_activity_in_the_future_counts_as_now(client, clock, tokens):
    await refresh_tokens(client, tokens, last_activity_at=clock.get_time() + timedelta(days=1))
    clock.advance_time(hours=12)

    assert get_error(await refresh_tokens(client, tokens)) == (401, "session_expired")


async def test_expired_session_cannot_be_revived(client, clock, tokens):
    clock.advance_time(hours=13)
    await refresh_tokens(client, tokens)

    response = await refresh_tokens(client, tokens, last_activity_at=clock.get_time())

    assert response.status_code == 401


@pytest.fixture
async def disabled_tokens(admin_client, worker, tokens):
    await admin_client.patch(f"/admin/workers/{worker.id}", json={"active": False})
    return tokens


async def resolve_disabled_worker_id(resources, tokens):
    async with open_disabled_worker_context(resources, tokens["refresh_token"]) as context:
        return context.actor.id


async def test_disabled_account_is_reported_for_both_tokens(client, disabled_tokens):
    assert get_error(await refresh_tokens(client, disabled_tokens)) == (403, "account_disabled")
    assert get_error(await get_profile(client, disabled_tokens)) == (403, "account_disabled")


async def test_enabling_an_account_does_not_restore_its_sessions(
    client, admin_client, worker, disabled_tokens
):
    await admin_client.patch(f"/admin/workers/{worker.id}", json={"active": True})

    assert (await refresh_tokens(client, disabled_tokens)).status_code == 401
    assert (await sign_in(client, worker.email)).status_code == 200


async def test_disabled_workers_token_resolves_for_30_days(
    resources, job_resources, clock, worker, disabled_tokens
):
    clock.advance_time(days=30)
    await purge_expired_credentials(job_resources)
    assert await resolve_disabled_worker_id(resources, disabled_tokens) == worker.id

    clock.advance_time(seconds=1)
    with pytest.raises(InvalidTokenError):
        await resolve_disabled_worker_id(resources, disabled_tokens)


async def test_active_workers_token_does_not_resolve_as_disabled(resources, tokens):
    with pytest.raises(ForbiddenError):
        await resolve_disabled_worker_id(resources, tokens)


async def test_token_of_a_lost_device_never_resolves(
    resources, admin_client, worker, disabled_tokens
):
    await admin_client.post(f"/admin/workers/{worker.id}/sign-out")

    with pytest.raises(InvalidTokenError):
        await resolve_disabled_worker_id(resources, disabled_tokens)


@pytest.mark.parametrize(("elapsed_days", "expected_count"), [(0, 1), (31, 0)])
async def test_purge_deletes_only_expired_rows(
    client, clock, database, job_resources, worker, tokens, elapsed_days, expected_count
):
    await client.post("/auth/request-password-reset", json={"email": worker.email})
    clock.advance_time(days=elapsed_days)

    await purge_expired_credentials(job_resources)

    for model in (AuthSession, PasswordToken, RateLimit):
        assert len(database.list_rows(model)) == expected_count
