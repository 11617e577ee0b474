import asyncio
from dataclasses import replace
from datetime import timedelta

import pytest

from homeround.mail.models import OutboxMessage
from homeround.workers.models import Worker
from tests.auth.support import (
    NEW_PASSWORD,
    PASSWORD_HASH,
    extract_link_token,
    set_password,
    sign_in,
)
from tests.visits.support import get_error

REMOVALS = [{"active": False}, {"role": "care_worker"}]


async def invite_worker(admin_client, email="Aisha@Example.com"):
    body = {"full_name": "Aisha Khan", "email": email, "role": "care_worker"}
    return await admin_client.post("/admin/workers", json=body)


async def update_worker(admin_client, worker, **changes):
    return await admin_client.patch(f"/admin/workers/{worker.id}", json=changes)


async def test_invited_worker_sets_a_password_and_signs_in(client, admin_client):
    invitation = (await invite_worker(admin_client)).json()

    await set_password(client, invitation["invitation_token"])

    assert (await sign_in(client, "aisha@example.com", NEW_PASSWORD)).status_code == 200


async def test_invitation_is_emailed(admin_client, database):
    invitation = (await invite_worker(admin_client)).json()

    message = database.get_row(OutboxMessage, recipient="aisha@example.com")
    assert extract_link_token(message.body) == invitation["invitation_token"]


async def test_invitation_expires_after_seven_days(client, admin_client, clock):
    token = (await invite_worker(admin_client)).json()["invitation_token"]
    clock.advance_time(days=7)

    assert get_error(await set_password(client, token)) == (400, "invalid_password_token")


async def test_admin_gets_a_link_without_mail_or_public_url(app, resources, admin_client):
    settings = resources.settings.model_copy(update={"public_url": None})
    app.state.resources = replace(resources, mailer=None, settings=settings)

    invitation = (await invite_worker(admin_client)).json()

    assert not invitation["is_emailed"]
    assert extract_link_token(invitation["url"]) == invitation["invitation_token"]


@pytest.mark.parametrize("email", ["aisha", "a@b@example.com", "a@example.com\nBcc: b@example.com"])
async def test_malformed_email_is_rejected(admin_client, email):
    assert get_error(await invite_worker(admin_client, email)) == (422, "validation_failed")


async def test_email_is_unique_across_organisations(admin_client, other_factory, worker):
    email = other_factory.create_worker().email.upper()

    assert get_error(await invite_worker(admin_client, email)) == (409, "email_in_use")
    assert (await update_worker(admin_client, worker, email=email)).json()["code"] == "email_in_use"


async def test_list_holds_only_the_organisations_workers(admin_client, worker):
    items = (await admin_client.get("/admin/workers")).json()["items"]

    assert [item["full_name"] for item in items] == ["Grace Okafor", "Priya Shah"]


async def test_coordinator_reads_accounts_but_cannot_change_them(create_client, factory, worker):
    client = create_client(factory.create_worker(role="coordinator"))

    assert (await client.get("/admin/workers")).status_code == 200
    assert (await invite_worker(client)).status_code == 403
    assert (await update_worker(client, worker, role="coordinator")).status_code == 403
    assert (await client.post(f"/admin/workers/{worker.id}/password-link")).status_code == 403


async def test_stale_edit_is_a_conflict(admin_client, worker):
    await update_worker(admin_client, worker, full_name="Grace Obi", expected_version=1)

    response = await update_worker(admin_client, worker, role="coordinator", expected_version=1)

    assert get_error(response) == (409, "edit_conflict")


async def test_required_field_cannot_be_set_to_null(admin_client, worker):
    assert (await update_worker(admin_client, worker, full_name=None)).status_code == 422


async def test_disabling_unassigns_unstarted_visits_and_schedules(
    admin_client, clock, database, factory, service_user, worker
):
    schedule = factory.create_schedule(service_user, default_worker_id=worker.id)
    started_visit = factory.create_visit(service_user, worker, status="in_progress")
    tomorrow = clock.get_time() + timedelta(days=1)
    future_visit = factory.create_visit(service_user, worker, planned_start=tomorrow)

    await update_worker(admin_client, worker, active=False)

    assert database.reload_row(schedule).default_worker_id is None
    assert database.reload_row(future_visit).worker_id is None
    assert database.reload_row(started_visit).worker_id == worker.id


async def test_remote_sign_out_takes_effect_at_once(admin_client, worker_client, worker):
    await admin_client.post(f"/admin/workers/{worker.id}/sign-out")

    assert (await worker_client.get("/me")).status_code == 401


@pytest.mark.parametrize("changes", REMOVALS)
async def test_last_administrator_with_a_password_is_kept(
    admin_client, administrator, factory, changes
):
    factory.create_worker(role="administrator", password_hash=None)

    response = await update_worker(admin_client, administrator, **changes)

    assert get_error(response) == (409, "last_administrator")


@pytest.mark.parametrize("changes", REMOVALS)
async def test_administrator_can_remove_themselves_if_another_remains(
    admin_client, administrator, factory, changes
):
    factory.create_worker(role="administrator", password_hash=PASSWORD_HASH)

    response = await update_worker(admin_client, administrator, **changes)

    assert changes.items() <= response.json().items()


async def test_two_administrators_cannot_disable_each_other(create_client, database, factory):
    first, second = (
        factory.create_worker(role="administrator", password_hash=PASSWORD_HASH) for _ in range(2)
    )

    await asyncio.gather(
        update_worker(create_client(first), second, active=False),
        update_worker(create_client(second), first, active=False),
    )

    assert len(database.list_rows(Worker, role="administrator", active=True)) == 1
