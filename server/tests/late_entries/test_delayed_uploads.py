"""Entries that were still on the device when the office closed their visit."""

import pytest

from homeround.administrations.models import Administration
from homeround.rejected_actions.models import RejectedAction
from tests.visits.support import (
    build_instant,
    format_instant,
    get_error,
    list_open_causes,
    post_check_in,
    post_check_out,
    post_dose,
    post_task,
)

TAP_TIME = build_instant("09:20")


@pytest.fixture
def close_visit(worker_client, admin_client, clock, worker, visit):
    """The worker checks in at 09:00, the office closes the visit at 11:00, and it is 14:00."""

    async def post_late_entry(**fields):
        await post_check_in(worker_client, visit)
        clock.set_time(build_instant("11:00"))
        body = {"visit_id": visit.id, "worker_id": worker.id, "reason": "No signal", **fields}
        (await admin_client.post("/admin/late-entries", json=body)).raise_for_status()
        clock.set_time(build_instant("14:00"))

    return post_late_entry


async def test_task_and_check_out_enter_the_record(close_visit, worker_client, factory, visit):
    task = factory.create_task(visit)
    await close_visit()

    await post_task(worker_client, task, device_at=TAP_TIME)
    body = (await post_check_out(worker_client, visit, device_at=TAP_TIME)).json()

    assert (body["tasks"][0]["status"], body["check_out_at"]) == ("done", format_instant("09:20"))


async def test_check_out_adds_no_dose_to_the_closed_visit(
    close_visit, worker_client, factory, service_user, visit
):
    await close_visit()
    factory.create_medication(service_user)

    response = await post_check_out(worker_client, visit, device_at=TAP_TIME)

    assert response.json()["doses"] == []


async def test_check_out_tapped_after_the_closure_is_rejected(close_visit, worker_client, visit):
    await close_visit()

    assert get_error(await post_check_out(worker_client, visit)) == (409, "visit_not_in_progress")


async def test_dose_after_the_estimated_check_out_time_is_recorded(
    close_visit, worker_client, factory, service_user, visit
):
    medication = factory.create_medication(service_user)
    await close_visit(check_out_at=build_instant("09:15"))

    response = await post_dose(worker_client, visit, medication, device_at=TAP_TIME)

    assert response.status_code == 200


async def test_entry_with_an_unverified_time_opens_a_follow_up(
    close_visit, worker_client, database, factory, service_user, visit
):
    medication = factory.create_medication(service_user)
    await close_visit()

    response = await post_dose(worker_client, visit, medication, device_at=build_instant("18:00"))

    assert (response.status_code, list_open_causes(database)) == (200, ["time_unverified"])


async def test_task_that_an_admin_entered_is_held_for_review(
    close_visit, worker_client, database, factory, visit
):
    task = factory.create_task(visit)
    await close_visit(tasks=[{"task_id": task.id, "status": "done"}])

    await post_task(worker_client, task, "not_done", reason="Declined", device_at=TAP_TIME)

    assert database.reload_row(task).status == "done"
    assert database.get_row(RejectedAction).task_id == task.id


async def test_prn_dose_that_an_admin_entered_is_not_recorded_twice(
    close_visit, worker_client, database, factory, service_user, visit
):
    medication = factory.create_medication(service_user, frequency="prn", times=[])
    dose = {"outcome": "given", "due_at": None, "reason": "Knee pain", "unit_count": 2}
    await close_visit(administrations=[{"medication_id": medication.id, **dose}])

    await post_dose(worker_client, visit, medication, device_at=TAP_TIME, **dose)

    assert len(database.list_rows(Administration)) == 1
    assert database.get_row(RejectedAction).is_reported_given
