from datetime import time

import pytest

from homeround.alerts.models import Alert
from tests.administrations.support import list_mar_rows
from tests.visits.support import list_mar_codes, list_open_causes, post_no_access, run_deadline_job


@pytest.fixture
def post_absence(admin_client, service_user):
    path = f"/admin/service-users/{service_user.id}/absences"
    defaults = {"starts_at": "2027-01-16T00:00Z", "reason": "In hospital"}
    return lambda **fields: admin_client.post(path, json=defaults | fields)


async def end_absence(admin_client, absence, ends_at):
    path = f"/admin/absences/{absence['id']}/end"
    (await admin_client.post(path, json={"ends_at": ends_at})).raise_for_status()


async def test_absence_cancels_its_visits_with_one_alert(
    post_absence, schedule, list_visits, database
):
    await post_absence(ends_at="2027-01-18T12:00Z")

    assert [visit.planned_start.day for visit in list_visits("cancelled")] == [16, 17, 18]
    assert sum("In hospital" in alert.body for alert in database.list_rows(Alert)) == 1


async def test_nothing_is_due_during_an_absence(
    post_absence, schedule, factory, service_user, admin_client
):
    factory.create_medication(service_user, times=[time(10)])

    await post_absence(ends_at="2027-01-17T00:00Z")

    [row] = await list_mar_rows(admin_client, service_user)
    assert [cell["status"] for cell in row["cells"][14:17]] == ["due", "absent", "due"]
    assert (await admin_client.get("/admin/unallocated-doses?day_count=3")).json()["items"] == []


async def test_absence_leaves_a_started_visit_alone(
    post_absence, factory, service_user, worker, list_visits
):
    factory.create_visit(service_user, worker, status="in_progress")

    await post_absence(starts_at="2027-01-15T08:00Z")

    assert len(list_visits("in_progress")) == 1


async def test_return_restores_the_later_visits(post_absence, schedule, admin_client, list_visits):
    absence = (await post_absence()).json()

    await end_absence(admin_client, absence, "2027-01-17T14:00Z")

    assert [visit.planned_start.day for visit in list_visits("cancelled")] == [16, 17]


async def test_restored_visits_follow_a_schedule_edited_during_the_absence(
    post_absence, schedule, admin_client, list_visits
):
    absence = (await post_absence()).json()
    await admin_client.patch(f"/admin/schedules/{schedule['id']}", json={"start_time": "11:00"})

    await end_absence(admin_client, absence, "2027-01-17T14:00Z")

    assert {visit.planned_start.hour for visit in list_visits("scheduled")} == {11}


async def test_return_after_a_long_absence_generates_visits_at_once(
    post_absence, schedule, admin_client, list_visits, clock
):
    absence = (await post_absence(starts_at=clock.get_time())).json()
    clock.set_time(clock.get_time().replace(month=3))

    await end_absence(admin_client, absence, clock.get_time())

    assert list_visits("scheduled")[0].planned_start.date() == clock.get_time().date()


async def test_withdrawn_absence_leaves_no_cancelled_visit(
    post_absence, schedule, admin_client, list_visits, service_user
):
    absence = (await post_absence(starts_at="2027-01-16T10:15Z")).json()

    await end_absence(admin_client, absence, absence["starts_at"])

    response = await admin_client.get(f"/admin/service-users/{service_user.id}/absences")
    assert response.json()["items"] == list_visits("cancelled") == []


async def test_overlapping_absence_is_refused(post_absence):
    await post_absence()

    response = await post_absence(starts_at="2027-02-01T00:00Z")

    assert response.json()["code"] == "absence_overlap"


async def test_absence_must_end_after_it_starts(post_absence):
    assert (await post_absence(ends_at="2027-01-16T00:00Z")).status_code == 422


async def test_backdated_absence_leaves_no_missed_visit_or_dose(
    post_absence, admin_client, database, factory, job_resources, service_user, visit
):
    factory.create_medication(service_user)
    await run_deadline_job(job_resources, "11:00")

    await post_absence(starts_at="2027-01-15T02:00Z")

    assert database.reload_row(visit).status == "cancelled"
    assert await list_mar_codes(admin_client, service_user) == [None]
    assert list_open_causes(database) == []


async def test_backdated_absence_keeps_a_no_access_report(
    post_absence, worker_client, database, visit
):
    await post_no_access(worker_client, visit)

    await post_absence(starts_at="2027-01-15T02:00Z")

    assert database.reload_row(visit).missed_reason == "no_access"


async def test_withdrawing_a_backdated_absence_makes_its_visit_missed_again(
    post_absence, admin_client, database, job_resources, visit
):
    await run_deadline_job(job_resources, "11:00")
    absence = (await post_absence(starts_at="2027-01-15T02:00Z")).json()

    await end_absence(admin_client, absence, absence["starts_at"])

    await run_deadline_job(job_resources, "11:01")
    assert database.reload_row(visit).status == "missed"
