import pytest

from homeround.audit.models import AuditEvent
from tests.visits.support import build_instant, fetch_json, format_instant


@pytest.fixture
def visit(factory, clock, service_user, worker):
    """Planned for 09:00 to 09:30, and left open until 14:05."""
    clock.set_time(build_instant("09:00", 3))
    return factory.create_visit(
        service_user,
        worker,
        planned_start=build_instant("09:00"),
        status="completed",
        check_in_at=build_instant("09:02"),
        check_out_at=build_instant("14:05"),
        closed_at=build_instant("14:05"),
    )


@pytest.fixture
def correct_times(admin_client, visit):
    body = {"visit_id": visit.id, "reason": "Forgot to check out"}
    path = "/admin/late-entries/time-corrections"
    return lambda **fields: admin_client.post(path, json=body | fields)


@pytest.fixture
def correct_task(admin_client, factory, visit):
    task = factory.create_task(visit, status="done")
    body = {"task_id": task.id, "status": "not_done", "reason": "Ticked by mistake"}
    path = "/admin/late-entries/task-corrections"
    return lambda **fields: admin_client.post(path, json=body | fields)


async def test_worker_sees_a_corrected_time_with_the_original(correct_times, worker_client, visit):
    await correct_times(check_out_at=build_instant("09:35"))

    body = await fetch_json(worker_client, f"/visits/{visit.id}")
    assert body["check_out_at"] == format_instant("09:35")
    assert body["late_entry"] == {
        "entered_by_name": "Priya Shah",
        "reason": "Leaving time corrected from Fri 15 Jan 14:05 to Fri 15 Jan 09:35."
        " Forgot to check out",
    }


async def test_time_correction_audits_the_original(correct_times, database):
    await correct_times(check_out_at=build_instant("09:35"))

    event = database.get_row(AuditEvent, action="correct")
    assert event.old_values["check_out_at"] == format_instant("14:05")


@pytest.mark.parametrize(
    "fields",
    [
        {"check_out_at": build_instant("14:05")},
        {"check_out_at": build_instant("09:01")},
        {"check_in_at": build_instant("09:00", -2)},
    ],
    ids=["unchanged", "before the check-in", "two days early"],
)
async def test_invalid_time_is_refused(correct_times, fields):
    assert (await correct_times(**fields)).status_code == 422


async def test_visit_in_progress_cannot_be_corrected(correct_times, database, visit):
    database.update_row(visit, status="in_progress", check_out_at=None)

    assert (await correct_times(check_out_at=build_instant("09:35"))).status_code == 422


async def test_corrected_task_names_its_earlier_outcome(correct_task):
    [task] = (await correct_task()).json()["tasks"]

    assert (task["status"], task["reason"]) == ("not_done", "Ticked by mistake")
    assert "corrected from Done to Not done" in task["late_entry"]["reason"]


async def test_correction_is_listed_with_its_worker_and_admin_user(correct_task, admin_client):
    await correct_task()

    [entry] = (await fetch_json(admin_client, "/admin/late-entries"))["items"]
    assert entry["kind"] == "correction"
    assert (entry["worker_name"], entry["entered_by_name"]) == ("Grace Okafor", "Priya Shah")


async def test_stale_correction_is_a_conflict(correct_task, visit):
    await correct_task(expected_version=visit.version)

    response = await correct_task(status="done", expected_version=visit.version)

    assert response.json()["code"] == "edit_conflict"
