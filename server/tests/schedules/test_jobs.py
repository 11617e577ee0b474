import asyncio
from datetime import UTC, date, datetime

import pytest

from homeround.alerts.models import Alert
from homeround.schedules.jobs import generate_visits
from homeround.service_users.models import Absence
from homeround.visits.models import Visit


@pytest.fixture
def schedule(factory, service_user, worker):
    return factory.create_schedule(service_user, default_worker_id=worker.id)


def list_visit_dates(database, schedule):
    return sorted(
        visit.schedule_date for visit in database.list_rows(Visit, schedule_id=schedule.id)
    )


async def test_concurrent_runs_generate_each_date_once(job_resources, schedule, database):
    await asyncio.gather(*(generate_visits(job_resources) for _ in range(4)))
    assert len(list_visit_dates(database, schedule)) == 28


async def test_generation_catches_up_after_downtime(job_resources, schedule, database, clock):
    await generate_visits(job_resources)
    clock.advance_time(days=5)
    await generate_visits(job_resources)
    assert len(list_visit_dates(database, schedule)) == 33


async def test_routine_generation_sends_no_alert(job_resources, schedule, database):
    await generate_visits(job_resources)
    assert database.list_rows(Alert) == []


async def test_absence_has_no_visits(job_resources, schedule, database, factory):
    factory.create_row(
        Absence,
        service_user_id=schedule.service_user_id,
        starts_at=datetime(2027, 1, 16, tzinfo=UTC),
        reason="In hospital",
    )
    await generate_visits(job_resources)
    assert list_visit_dates(database, schedule) == [date(2027, 1, 15)]
