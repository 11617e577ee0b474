import asyncio
import subprocess
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select, text

from dev.analyzers import OfflineAnalyzer
from dev.api_process import EXECUTABLE, build_environment
from homeround.audit.models import AuditEvent
from homeround.jobs.context import process_rows
from homeround.jobs.models import PeriodicJobRun
from homeround.jobs.registry import list_periodic_jobs, run_periodic_job
from homeround.visits.models import Visit

APPLICATION_NAME = "job-runner-under-test"


@pytest.fixture
def start_job_process(settings, database):
    environment = build_environment(settings) | {"PGAPPNAME": APPLICATION_NAME}
    command = [EXECUTABLE, "run-jobs"]
    processes = []

    def start_process():
        processes.append(subprocess.Popen(command, env=environment))
        return processes[-1]

    yield start_process
    for process in processes:
        process.kill()
        process.wait()


async def wait_until(predicate):
    async with asyncio.timeout(120):
        while not predicate():  # noqa: ASYNC110 - the state is in another process
            await asyncio.sleep(0.05)


async def test_health_reports_when_the_jobs_last_ran(job_resources, client):
    for job in list_periodic_jobs(OfflineAnalyzer()):
        await run_periodic_job(job_resources, job)
    health = (await client.get("/health")).json()
    assert health["periodic_jobs_last_ran_at"] == "2027-01-15T09:00:00Z"


async def test_failing_row_does_not_block_the_others(job_resources, visit):
    processed_ids = []

    async def fail_on_first_row(context, row_id):
        processed_ids.append(row_id)
        if len(processed_ids) == 1:
            raise ValueError("first row")

    with pytest.raises(ExceptionGroup):
        await process_rows(job_resources, select(Visit.org_id, Visit.id), fail_on_first_row)
    assert len(processed_ids) == 2


async def test_killed_process_replaced_by_two_loses_and_doubles_nothing(
    start_job_process, factory, service_user, worker, database
):
    start_times = [datetime.now(UTC) - timedelta(days=days) for days in range(1, 61)]
    visits = [factory.create_visit(service_user, worker, planned_start=at) for at in start_times]

    first_process = start_job_process()
    await wait_until(lambda: database.list_rows(Visit, status="missed"))
    first_process.kill()
    start_job_process()
    start_job_process()
    await wait_until(lambda: not database.list_rows(Visit, status="scheduled"))

    events = database.list_rows(AuditEvent, action="mark_missed")
    assert sorted(event.entity_id for event in events) == sorted(visit.id for visit in visits)


async def test_jobs_continue_after_their_connections_are_lost(
    start_job_process, factory, service_user, worker, database
):
    start_job_process()
    await wait_until(lambda: database.list_rows(PeriodicJobRun, name="handle_visit_deadlines"))
    with database.engine.begin() as connection:
        connection.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                " WHERE datname = current_database() AND application_name = :name"
            ),
            {"name": APPLICATION_NAME},
        )

    yesterday = datetime.now(UTC) - timedelta(days=1)
    visit = factory.create_visit(service_user, worker, planned_start=yesterday)
    await wait_until(lambda: database.reload_row(visit).closed_at)
    assert database.reload_row(visit).status == "missed"
