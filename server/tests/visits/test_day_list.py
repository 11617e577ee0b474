import hashlib
from datetime import UTC, datetime
from uuid import UUID

import pytest
from sqlalchemy import event

from tests.visits.support import (
    build_instant,
    cancel_visit,
    fetch_json,
    get_error,
)


async def list_visit_ids(client, local_date):
    return [
        UUID(item["id"]) for item in (await fetch_json(client, "/visits", date=local_date))["items"]
    ]


async def test_new_worker_has_no_visits(worker_client):
    assert await fetch_json(worker_client, "/visits") == {"items": []}


async def test_lists_only_own_visits_in_start_order(
    worker_client, factory, service_user, worker, visit
):
    earlier = factory.create_visit(service_user, worker, planned_start=build_instant("07:00"))
    factory.create_visit(
        service_user, factory.create_worker(), planned_start=build_instant("08:00")
    )

    assert await list_visit_ids(worker_client, "2027-01-15") == [earlier.id, visit.id]


async def test_overnight_visit_is_on_both_dates(worker_client, factory, service_user, worker):
    visit = factory.create_visit(service_user, worker, planned_start=build_instant("23:45"))

    assert await list_visit_ids(worker_client, "2027-01-15") == [visit.id]
    assert await list_visit_ids(worker_client, "2027-01-16") == [visit.id]


async def test_visit_that_ends_at_midnight_is_not_on_the_next_date(
    worker_client, factory, service_user, worker
):
    factory.create_visit(service_user, worker, planned_start=build_instant("23:30"))

    assert await list_visit_ids(worker_client, "2027-01-16") == []


async def test_date_is_local_in_summer(worker_client, factory, service_user, worker):
    visit = factory.create_visit(
        service_user, worker, planned_start=datetime(2027, 6, 1, 23, 10, tzinfo=UTC)
    )

    assert await list_visit_ids(worker_client, "2027-06-01") == []
    assert await list_visit_ids(worker_client, "2027-06-02") == [visit.id]


async def test_only_today_holds_an_older_visit_in_progress(
    worker_client, factory, service_user, worker
):
    visit = factory.create_visit(
        service_user, worker, planned_start=build_instant("20:00", -3), status="in_progress"
    )

    assert await list_visit_ids(worker_client, "2027-01-15") == [visit.id]
    assert await list_visit_ids(worker_client, "2027-01-16") == []


async def test_visit_holds_all_that_its_screen_shows(worker_client, factory, worker):
    service_user = factory.create_service_user(
        care_needs="Walks with a frame.", access_notes="Key safe 1941"
    )
    schedule = factory.create_schedule(service_user, notes="Breakfast first.")
    colleague = factory.create_worker(full_name="Tom Bright")
    visit = factory.create_visit(service_user, worker, schedule_id=schedule.id)
    factory.create_visit(service_user, colleague, planned_start=build_instant("09:15"))
    yesterday = factory.create_visit(
        service_user, colleague, planned_start=build_instant("20:00", -1)
    )
    factory.create_note(yesterday, body="Ankle swollen.", occurred_at=build_instant("20:10", -1))
    factory.create_note(visit, body="Slept well 😀")
    factory.create_task(visit, title="Wash")
    factory.create_task(visit, title="Dress")
    medication = factory.create_medication(service_user)

    [item] = (await fetch_json(worker_client, "/visits"))["items"]

    assert item["service_user"]["care_needs"] == "Walks with a frame."
    assert item["service_user"]["access_notes"] == "Key safe 1941"
    assert item["schedule"] == {"description": "Morning call", "notes": "Breakfast first."}
    assert [other["worker_name"] for other in item["overlapping_visits"]] == ["Tom Bright"]
    assert (item["last_note"]["author_name"], item["last_note"]["body"]) == (
        "Tom Bright",
        "Ankle swollen.",
    )
    assert [note["body"] for note in item["notes"]] == ["Slept well 😀"]
    assert [task["title"] for task in item["tasks"]] == ["Wash", "Dress"]
    assert [dose["medication_id"] for dose in item["doses"]] == [str(medication.id)]
    assert item == await fetch_json(worker_client, f"/visits/{visit.id}")


async def test_visit_has_the_hash_of_the_qr_token_but_not_the_token(
    worker_client, service_user, visit
):
    response = await worker_client.get(f"/visits/{visit.id}")

    expected_hash = hashlib.sha256(service_user.qr_token.encode()).hexdigest()
    assert response.json()["service_user"]["qr_token_hash"] == expected_hash
    assert service_user.qr_token not in response.text


async def test_cancelled_visit_shows_only_its_card(worker_client, admin_client, factory, worker):
    service_user = factory.create_service_user(access_notes="Key safe 1941", allergies="Latex")
    visit = factory.create_visit(service_user, worker)
    factory.create_task(visit)
    factory.create_note(visit)
    factory.create_medication(service_user)
    await cancel_visit(admin_client, visit)

    [item] = (await fetch_json(worker_client, "/visits"))["items"]

    assert (item["status"], item["cancel_reason"]) == ("cancelled", "In hospital")
    assert {key for key, value in item["service_user"].items() if value} == {
        "id",
        "full_name",
        "address",
    }
    assert item["tasks"] == item["notes"] == item["doses"] == item["medications"] == []


async def test_colleagues_visit_is_not_found(worker_client, factory, service_user, visit):
    other_visit = factory.create_visit(service_user, factory.create_worker())

    assert get_error(await worker_client.get(f"/visits/{other_visit.id}")) == (404, "not_found")


@pytest.mark.parametrize(
    ("queued_action_count", "expected"), [("0", build_instant("09:00")), ("2", None)]
)
async def test_only_a_device_with_an_empty_queue_counts_as_synced(
    worker_client, database, worker, queued_action_count, expected
):
    await worker_client.get("/visits", headers={"X-Queued-Action-Count": queued_action_count})

    assert database.reload_row(worker).last_synced_at == expected


async def test_query_count_does_not_grow_with_the_visits(
    worker_client, resources, factory, worker, visit
):
    async def count_queries():
        statements = []

        def record_statement(connection, cursor, statement, *_):
            statements.append(statement)

        engine = resources.database.engine.sync_engine
        event.listen(engine, "before_cursor_execute", record_statement)
        await fetch_json(worker_client, "/visits")
        event.remove(engine, "before_cursor_execute", record_statement)
        return len(statements)

    single_visit_count = await count_queries()
    for _ in range(11):
        factory.create_task(factory.create_visit(factory.create_service_user(), worker))

    assert await count_queries() == single_visit_count


@pytest.mark.parametrize("local_date", ["0001-01-01", "9999-12-31", "2027-02-30", "today"])
async def test_invalid_date_is_refused(worker_client, local_date):
    response = await worker_client.get("/visits", params={"date": local_date})

    assert get_error(response) == (422, "validation_failed")
