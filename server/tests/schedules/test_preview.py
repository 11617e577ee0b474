from datetime import time

import pytest

from homeround.alerts.models import Alert
from homeround.audit.models import AuditEvent
from homeround.schedules.models import CareSchedule
from homeround.visits.models import Visit
from tests.visits.support import build_instant, format_instant


@pytest.fixture
def preview_update(admin_client, schedule):
    async def post_preview(**body):
        response = await admin_client.post(f"/admin/schedules/{schedule['id']}/preview", json=body)
        return response.raise_for_status().json()

    return post_preview


def list_stored_values(database):
    return [
        {name: value for name, value in vars(row).items() if not name.startswith("_")}
        for model in (CareSchedule, Visit, Alert, AuditEvent)
        for row in database.list_rows(model, order_by=model.id)
    ]


async def test_removed_weekday_lists_only_the_doses_that_lose_their_visit(
    preview_update, factory, service_user
):
    factory.create_medication(service_user, times=[time(12), time(22)])

    preview = await preview_update(days_of_week=[1, 2, 3, 4, 5, 7])

    assert [dose["due_at"] for dose in preview["unallocated_doses"]] == [
        format_instant("12:00", day_offset) for day_offset in (1, 8, 15, 22)
    ]


async def test_stopped_schedule_keeps_the_dose_of_an_edited_visit(
    preview_update, database, factory, service_user, schedule
):
    factory.create_medication(service_user, times=[time(12)])
    database.update_row(database.list_rows(Visit, schedule_id=schedule["id"])[0], is_edited=True)

    assert len((await preview_update(active=False))["unallocated_doses"]) == 27


async def test_change_of_worker_names_both_unsynced_devices(preview_update, factory):
    preview = await preview_update(default_worker_id=factory.create_worker().id)

    names = [worker["full_name"] for worker in preview["unsynced_workers"]]
    assert names == ["Grace Okafor", "Tom Bright"]


async def test_new_schedule_lists_its_overlaps(admin_client, schedule_body, factory, worker):
    other_service_user = factory.create_service_user(full_name="Harjit Sandhu")
    factory.create_visit(other_service_user, worker, planned_start=build_instant("12:15", 3))

    response = await admin_client.post("/admin/schedules/preview", json=schedule_body)

    [overlap] = response.json()["overlaps"]
    assert overlap["other_visit"]["service_user_name"] == "Harjit Sandhu"


async def test_previews_store_nothing(preview_update, admin_client, schedule_body, database):
    expected_values = list_stored_values(database)

    await preview_update(start_time="15:00", days_of_week=[1])
    (await admin_client.post("/admin/schedules/preview", json=schedule_body)).raise_for_status()

    assert list_stored_values(database) == expected_values
