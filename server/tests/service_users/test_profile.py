import hashlib
from datetime import date, timedelta

import pytest

from homeround.audit.models import AuditEvent


async def get_profile(client, service_user):
    return (await client.get(f"/service-users/{service_user.id}")).raise_for_status().json()


async def test_directory_lists_only_assigned_service_users(worker_client, visit, factory, worker):
    factory.create_visit(
        factory.create_service_user(full_name="Colleague's"), factory.create_worker()
    )
    factory.create_visit(
        factory.create_service_user(full_name="Cancelled"), worker, status="cancelled"
    )

    response = await worker_client.get("/service-users")

    assert [entry["full_name"] for entry in response.json()["items"]] == ["Margaret Ellis"]


@pytest.mark.parametrize("path_suffix", ["", "/mar?month=2027-01"])
async def test_another_workers_service_user_is_not_found(
    create_client, factory, visit, service_user, path_suffix
):
    other_client = create_client(factory.create_worker())

    response = await other_client.get(f"/service-users/{service_user.id}{path_suffix}")

    assert response.status_code == 404


async def test_profile_has_the_hash_of_the_qr_token_and_not_the_token(
    worker_client, visit, service_user
):
    profile = await get_profile(worker_client, service_user)

    assert profile["qr_token_hash"] == hashlib.sha256(service_user.qr_token.encode()).hexdigest()
    assert service_user.qr_token not in str(profile)


async def test_profile_omits_ended_medications(worker_client, visit, service_user, factory, clock):
    factory.create_medication(service_user, name="Current")
    factory.create_medication(service_user, name="Stopped", stopped_at=clock.get_time())
    factory.create_medication(service_user, name="Finished", end_date=date(2027, 1, 14))

    profile = await get_profile(worker_client, service_user)

    assert [medication["name"] for medication in profile["medications"]] == ["Current"]


async def test_profile_omits_inactive_schedules(worker_client, visit, service_user, factory):
    factory.create_schedule(service_user, description="Morning call")
    factory.create_schedule(service_user, description="Lunch call", active=False)

    profile = await get_profile(worker_client, service_user)

    assert [schedule["description"] for schedule in profile["schedules"]] == ["Morning call"]


async def test_profile_has_colleagues_notes_newest_first(
    worker_client, visit, service_user, factory, clock
):
    colleagues_visit = factory.create_visit(service_user, factory.create_worker())
    factory.create_note(colleagues_visit, occurred_at=clock.get_time() - timedelta(days=1))
    factory.create_note(visit)

    notes = (await get_profile(worker_client, service_user))["recent_notes"]

    assert [note["author_name"] for note in notes] == ["Grace Okafor", "Tom Bright"]


async def test_profile_read_is_audited(worker_client, visit, service_user, worker, database):
    await get_profile(worker_client, service_user)

    event = database.get_row(AuditEvent, action="read")
    assert (event.actor_id, event.entity_id) == (worker.id, service_user.id)
