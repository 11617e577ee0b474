from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

import pytest
from sqlalchemy import text
from sqlalchemy.exc import ProgrammingError

from homeround.audit.models import AuditEvent
from homeround.database.session import Identity
from homeround.service_users.models import ServiceUser
from homeround.verifications.models import PillVerification
from tests.privacy.support import (
    export_service_user,
    find_tables_with_text,
    reassign_visits_together,
)
from tests.verifications.support import post_photos
from tests.visits.support import get_error

# Eight years before the test clock.
CUTOFF = datetime(2019, 1, 15, 9, tzinfo=UTC)
EXPIRED_VALUES = {"active": False, "care_ended_at": CUTOFF - timedelta(seconds=1)}


@pytest.fixture
def erase_record(admin_client, database, service_user):
    async def expire_and_erase():
        database.update_row(service_user, **EXPIRED_VALUES)
        (await post_erasure(admin_client, service_user)).raise_for_status()

    return expire_and_erase


async def post_erasure(client, service_user):
    return await client.post(f"/admin/service-users/{service_user.id}/erase")


async def list_expired_names(client, **parameters):
    response = await client.get("/admin/expired-records", params=parameters)
    return [item["full_name"] for item in response.json()["items"]]


async def test_list_holds_only_own_records_past_the_period(admin_client, factory, other_factory):
    factory.create_service_user(full_name="Expired", **EXPIRED_VALUES)
    factory.create_service_user(full_name="At the cutoff", active=False, care_ended_at=CUTOFF)
    factory.create_service_user(full_name="Active")
    other_factory.create_service_user(**EXPIRED_VALUES)
    assert await list_expired_names(admin_client) == ["Expired"]


async def test_list_follows_the_setting(admin_client, factory):
    factory.create_service_user(active=False, care_ended_at=CUTOFF)
    await admin_client.patch("/admin/organisation", json={"retention_years": 7})
    assert await list_expired_names(admin_client) == ["Margaret Ellis"]


async def test_pages_run_from_the_oldest_record(admin_client, factory):
    for year in (2017, 2016):
        factory.create_service_user(full_name=str(year), care_ended_at=CUTOFF.replace(year=year))
    cursor = (await admin_client.get("/admin/expired-records?limit=1")).json()["next_cursor"]
    assert await list_expired_names(admin_client, cursor=cursor) == ["2017"]


async def test_no_table_keeps_the_person_or_their_care(recorded_visit, erase_record, database):
    copies = {"action_receipt", "alert", "audit_event", "follow_up", "rejected_action"}
    assert find_tables_with_text(database, "Alpha") >= copies

    await erase_record()

    for erased_text in ("Alpha", "Margaret"):
        assert find_tables_with_text(database, erased_text) == set()


async def test_photos_are_deleted(recorded_visit, erase_record, database, resources):
    verification = database.get_row(PillVerification, visit_id=recorded_visit.id)
    await erase_record()
    for reference in (verification.before_image_ref, verification.after_image_ref):
        with pytest.raises(FileNotFoundError):
            resources.media_store.load_media(reference)


async def test_photos_of_an_uncommitted_upload_are_deleted(
    erase_record, worker_client, factory, visit, service_user, settings, monkeypatch
):
    async def raise_error(*_args, **_kwargs):
        raise ConnectionError

    def count_files():
        return len(list(settings.media_directory.glob(f"*/{service_user.id.hex}_*")))

    monkeypatch.setattr("homeround.verifications.service.publish_event", raise_error)
    administration = factory.create_administration(visit, factory.create_medication(service_user))
    response = await post_photos(worker_client, administration)
    assert (response.status_code, count_files()) == (500, 2)

    await erase_record()

    assert count_files() == 0


async def test_photo_whose_reference_has_no_service_user_id_is_deleted(
    recorded_visit, erase_record, database, settings
):
    reference = uuid4()
    path = settings.media_directory / reference.hex[:2] / reference.hex
    path.parent.mkdir(exist_ok=True)
    path.touch()
    verification = database.get_row(PillVerification, visit_id=recorded_visit.id)
    database.update_row(verification, after_image_ref=str(reference))
    await erase_record()
    assert not path.exists()


async def test_other_photo_in_the_same_directory_is_kept(erase_record, service_user, resources):
    other_id = UUID(service_user.id.hex[:2] + uuid4().hex[2:])
    reference = resources.media_store.save_media(other_id, b"photo")
    await erase_record()
    assert resources.media_store.load_media(reference) == b"photo"


async def test_other_record_is_unchanged(
    recorded_visit, erase_record, admin_client, other_service_user
):
    before = await export_service_user(admin_client, other_service_user)
    await erase_record()
    after = await export_service_user(admin_client, other_service_user)
    assert after.tables["audit_event"].pop()["action"] == "export_record"
    assert (after.tables, after.archive.namelist()) == (before.tables, before.archive.namelist())


async def test_alert_about_several_people_is_deleted(
    erase_record, admin_client, factory, clock, database, worker, service_user, other_service_user
):
    people = [other_service_user, service_user]
    await reassign_visits_together(admin_client, factory, clock, people, worker)
    assert "alert" in find_tables_with_text(database, "Margaret")
    await erase_record()
    assert find_tables_with_text(database, "Margaret") == set()


async def test_general_alert_is_kept_if_it_may_name_a_namesake(
    recorded_visit, erase_record, factory, database
):
    factory.create_service_user(full_name="Margaret Ellis")
    await erase_record()
    assert find_tables_with_text(database, "Alpha") == {"alert", "audit_event"}


async def test_trail_keeps_every_event_and_records_the_erasure(
    recorded_visit, erase_record, admin_client, database
):
    event_count = len(database.list_rows(AuditEvent))
    await erase_record()
    [erasure, *earlier_events] = (await admin_client.get("/admin/audit-events")).json()["items"]
    assert len(earlier_events) == event_count
    assert (erasure["action"], erasure["actor_name"]) == ("erase", "Priya Shah")


async def test_failed_photo_deletion_keeps_the_record(
    recorded_visit, admin_client, database, service_user, resources, monkeypatch
):
    def raise_error(_reference):
        raise PermissionError

    monkeypatch.setattr(resources.media_store, "delete_media", raise_error)
    database.update_row(service_user, **EXPIRED_VALUES)
    assert (await post_erasure(admin_client, service_user)).status_code == 500
    assert await list_expired_names(admin_client) == ["Margaret Ellis"]


@pytest.mark.parametrize("care_ended_at", [None, CUTOFF])
async def test_record_within_the_period_is_refused(admin_client, factory, care_ended_at):
    service_user = factory.create_service_user(care_ended_at=care_ended_at)
    response = await post_erasure(admin_client, service_user)
    assert get_error(response) == (409, "retention_period_active")


async def test_record_of_another_organisation_is_not_found(admin_client, other_factory):
    response = await post_erasure(admin_client, other_factory.create_service_user(**EXPIRED_VALUES))
    assert response.status_code == 404


async def test_coordinator_can_neither_list_nor_erase(create_client, factory):
    client = create_client(factory.create_worker(role="coordinator"))
    response = await post_erasure(client, factory.create_service_user(**EXPIRED_VALUES))
    assert response.status_code == (await client.get("/admin/expired-records")).status_code == 403


@pytest.mark.parametrize(
    ("role", "values"), [("coordinator", EXPIRED_VALUES), ("administrator", {})]
)
async def test_database_repeats_the_checks(resources, factory, clock, role, values):
    actor, service_user = factory.create_worker(role=role), factory.create_service_user(**values)
    identity = Identity(actor.org_id, actor.id, clock.get_time())
    with pytest.raises(ProgrammingError, match="not erasable"):
        async with resources.database.begin_transaction(identity) as session:
            statement = text("SELECT erase_service_user(:id, '{}')")
            await session.execute(statement, {"id": service_user.id})


@pytest.mark.parametrize(
    ("setting", "assignments"),
    [
        ("unrelated", "new_values = NULL"),
        ("erased_service_user_id", "new_values = NULL"),
        ("key_header", "new_values = NULL"),
        ("key_header", "actor_id = id"),
    ],
)
def test_owner_cannot_change_the_events_of_a_kept_record(
    factory, service_user, clock, owner_engine, setting, assignments
):
    factory.create_row(
        AuditEvent,
        entity=ServiceUser.__tablename__,
        entity_id=service_user.id,
        service_user_id=service_user.id,
        action="create",
        at=clock.get_time(),
        new_values={"full_name": "Margaret Ellis"},
    )
    with pytest.raises(ProgrammingError, match="append-only"), owner_engine.begin() as connection:
        connection.execute(text(f"SET LOCAL homeround.{setting} = '{service_user.id.hex}'"))
        connection.execute(text(f"UPDATE audit_event SET {assignments}"))
