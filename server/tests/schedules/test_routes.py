from datetime import date, time

import pytest

from homeround.alerts.models import Alert
from homeround.audit.models import AuditEvent
from homeround.tasks.models import Task
from homeround.visits.models import Visit

TODAY = date(2027, 1, 15)
SATURDAY = date(2027, 1, 16)
WEEKDAYS = [1, 2, 3, 4, 5]
EVERY_DAY = [*WEEKDAYS, 6, 7]


@pytest.fixture
def update_schedule(admin_client, schedule):
    return lambda **body: admin_client.patch(f"/admin/schedules/{schedule['id']}", json=body)


async def test_new_schedule_generates_28_days_at_once(schedule, database):
    assert len(database.list_rows(Visit, schedule_id=schedule["id"])) == 28


async def test_generated_visit_has_the_usual_worker_and_tasks(schedule, worker_client):
    [visit] = (await worker_client.get(f"/visits?date={TODAY}")).json()["items"]
    assert [task["title"] for task in visit["tasks"]] == ["Prepare lunch"]


async def test_new_schedule_skips_a_time_that_has_passed(admin_client, schedule_body, database):
    await admin_client.post("/admin/schedules", json=schedule_body | {"start_time": "07:00"})
    assert min(visit.schedule_date or date.max for visit in database.list_rows(Visit)) == SATURDAY


async def test_new_schedule_is_one_alert(schedule, database, worker):
    assert database.get_row(Alert, worker_id=worker.id).type == "schedule_change"


async def test_list_holds_the_service_users_schedules(schedule, admin_client, service_user):
    response = await admin_client.get(f"/admin/schedules?service_user_id={service_user.id}")
    assert response.json()["items"] == [schedule]


async def test_worker_of_another_organisation_is_refused(
    admin_client, schedule_body, other_factory
):
    body = schedule_body | {"default_worker_id": other_factory.create_worker().id}
    assert (await admin_client.post("/admin/schedules", json=body)).status_code == 404


async def test_edit_moves_future_visits(update_schedule, database):
    await update_schedule(start_time="13:00")
    assert database.get_row(Visit, schedule_date=SATURDAY).planned_start.time() == time(13)


async def test_edit_replaces_future_tasks(update_schedule, database):
    await update_schedule(task_titles=["Wash up"])
    visit = database.get_row(Visit, schedule_date=SATURDAY)
    assert database.get_row(Task, visit_id=visit.id, is_removed=False).title == "Wash up"


@pytest.mark.parametrize("visit_values", [{"is_edited": True}, {"status": "in_progress"}])
async def test_edit_leaves_an_edited_or_started_visit(update_schedule, database, visit_values):
    visit = database.get_row(Visit, schedule_date=TODAY)
    database.update_row(visit, **visit_values)
    await update_schedule(start_time="13:00")
    assert database.reload_row(visit).planned_start == visit.planned_start


async def test_edit_never_moves_a_visit_into_the_past(update_schedule, database):
    await update_schedule(start_time="07:00")
    assert database.get_row(Visit, schedule_date=TODAY).planned_start.time() == time(12)


async def test_removing_a_day_cancels_its_visits(update_schedule, database):
    await update_schedule(days_of_week=WEEKDAYS)
    assert database.get_row(Visit, schedule_date=SATURDAY).status == "cancelled"


async def test_restoring_a_day_reinstates_its_visits(update_schedule, database):
    await update_schedule(days_of_week=WEEKDAYS)
    await update_schedule(days_of_week=EVERY_DAY)
    assert database.get_row(Visit, schedule_date=SATURDAY).status == "scheduled"


async def test_edit_keeps_a_cancellation_by_an_admin(update_schedule, admin_client, database):
    visit = database.get_row(Visit, schedule_date=SATURDAY)
    await admin_client.post(f"/admin/visits/{visit.id}/cancel", json={"reason": "With family"})
    await update_schedule(start_time="13:00")
    assert database.reload_row(visit).status == "cancelled"


async def test_ending_a_schedule_cancels_its_future_visits(update_schedule, schedule, database):
    await update_schedule(active=False)
    visits = database.list_rows(Visit, schedule_id=schedule["id"])
    assert {visit.status for visit in visits} == {"cancelled"}


async def test_stale_edit_is_a_conflict(update_schedule):
    await update_schedule(duration_min=45, expected_version=1)
    response = await update_schedule(duration_min=60, expected_version=1)
    assert response.json()["code"] == "edit_conflict"


async def test_edit_is_audited_with_old_and_new_values(update_schedule, schedule, database):
    await update_schedule(duration_min=45)
    event = database.get_row(AuditEvent, entity_id=schedule["id"], action="update")
    assert (event.old_values, event.new_values) == ({"duration_min": 30}, {"duration_min": 45})
