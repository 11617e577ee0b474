import asyncio
from datetime import timedelta

import pytest

from homeround.alerts.models import Alert
from homeround.audit.models import AuditEvent
from homeround.follow_ups.models import FollowUp
from homeround.jobs.visit_deadlines import handle_visit_deadlines
from tests.visits.support import list_open_causes


@pytest.fixture
def run_job_at(job_resources, clock):
    async def run_job(hour, minute):
        clock.set_time(clock.get_time().replace(hour=hour, minute=minute))
        await handle_visit_deadlines(job_resources)

    return run_job


@pytest.mark.parametrize(("minute", "expected_count"), [(44, 0), (45, 1)])
async def test_due_alert_is_15_minutes_ahead(visit, run_job_at, database, minute, expected_count):
    await run_job_at(8, minute)
    assert len(database.list_rows(Alert, type="visit_due", visit_id=visit.id)) == expected_count


async def test_moved_visit_gets_another_due_alert(visit, run_job_at, database):
    await run_job_at(8, 45)
    delay = timedelta(hours=2)
    database.update_row(
        visit, planned_start=visit.planned_start + delay, planned_end=visit.planned_end + delay
    )
    await run_job_at(10, 45)
    assert len(database.list_rows(Alert, type="visit_due")) == 2


@pytest.mark.parametrize(("minute", "expected_causes"), [(14, []), (15, ["late_check_in"])])
async def test_visit_is_late_after_15_minutes(visit, run_job_at, database, minute, expected_causes):
    await run_job_at(9, minute)
    assert list_open_causes(database) == expected_causes


async def test_lateness_alerts_the_worker_and_an_admin(visit, run_job_at, database, administrator):
    await run_job_at(9, 15)
    alerts = database.list_rows(Alert, type="late_checkin")
    assert {alert.worker_id for alert in alerts} == {visit.worker_id, administrator.id}


async def test_resolved_follow_up_is_not_reopened(visit, run_job_at, database, clock):
    await run_job_at(9, 15)
    database.update_row(database.get_row(FollowUp), resolved_at=clock.get_time())
    await run_job_at(9, 20)
    assert list_open_causes(database) == []


@pytest.mark.parametrize(("minute", "expected_status"), [(29, "scheduled"), (30, "missed")])
async def test_visit_is_missed_an_hour_after_its_end(
    visit, run_job_at, database, minute, expected_status
):
    await run_job_at(10, minute)
    assert database.reload_row(visit).status == expected_status


async def test_late_follow_up_becomes_a_missed_visit(visit, run_job_at, database):
    await run_job_at(9, 15)
    await run_job_at(10, 30)
    assert list_open_causes(database) == ["missed_visit"]


async def test_after_downtime_a_missed_visit_is_reported_once(
    visit, run_job_at, database, administrator
):
    await run_job_at(18, 0)
    assert [alert.title for alert in database.list_rows(Alert)] == ["Missed visit"]


async def test_missing_check_out_opens_a_follow_up(visit, run_job_at, database):
    database.update_row(visit, status="in_progress")
    await run_job_at(10, 30)
    assert list_open_causes(database) == ["late_check_out"]


@pytest.mark.parametrize(("hours_ahead", "expected_causes"), [(13, []), (12, ["unassigned_visit"])])
async def test_unassigned_visit_is_reported_12_hours_ahead(
    factory, service_user, clock, run_job_at, database, hours_ahead, expected_causes
):
    factory.create_visit(
        service_user, planned_start=clock.get_time() + timedelta(hours=hours_ahead)
    )
    await run_job_at(9, 0)
    assert list_open_causes(database) == expected_causes


async def test_visit_that_loses_its_worker_again_is_reported_once_more(
    factory, service_user, worker, admin_client, clock, run_job_at, database
):
    visit = factory.create_visit(service_user, planned_start=clock.get_time() + timedelta(hours=5))
    for minute, worker_id in enumerate([worker.id, None]):
        await run_job_at(9, minute)
        await admin_client.patch(f"/admin/visits/{visit.id}", json={"worker_id": worker_id})

    await run_job_at(9, 2)
    follow_up = database.get_row(FollowUp, cause="unassigned_visit", resolved_at=None)
    await admin_client.post(f"/admin/follow-ups/{follow_up.id}/resolve", json={"note": "Son goes"})
    await run_job_at(9, 3)

    assert len(database.list_rows(FollowUp)) == 2


async def test_concurrent_runs_act_once(visit, job_resources, clock, database):
    clock.advance_time(hours=2)
    await asyncio.gather(*(handle_visit_deadlines(job_resources) for _ in range(5)))
    assert len(database.list_rows(AuditEvent, action="mark_missed")) == 1


async def test_another_organisations_admin_is_not_alerted(
    visit, run_job_at, database, other_factory
):
    other_administrator = other_factory.create_worker(role="administrator")
    await run_job_at(10, 30)
    assert database.list_rows(Alert, worker_id=other_administrator.id) == []


async def test_missed_visit_that_is_scheduled_again_can_be_missed_again(
    visit, run_job_at, database, admin_client
):
    await run_job_at(10, 30)
    planned_start = visit.planned_start + timedelta(minutes=10)
    await admin_client.patch(f"/admin/visits/{visit.id}", json={"planned_start": planned_start})
    await run_job_at(10, 31)
    assert database.reload_row(visit).status == "missed"
