from datetime import time

import pytest
from sqlalchemy import event

from homeround.audit.models import AuditEvent
from tests.administrations.support import get_todays_cell, list_mar_rows, map_codes_by_day
from tests.doses.builders import parse_local


@pytest.fixture
def executed_statements(resources):
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    listener = (resources.database.engine.sync_engine, "before_cursor_execute", record_statement)
    event.listen(*listener)
    yield statements
    event.remove(*listener)


async def test_chart_has_a_row_for_each_dose_time_and_a_cell_for_each_day(
    worker_client, visit, service_user, factory
):
    factory.create_medication(service_user, times=[time(9), time(18)])

    rows = await list_mar_rows(worker_client, service_user, "2027-02")

    assert [(row["dose_time"], len(row["cells"])) for row in rows] == [("09:00", 28), ("18:00", 28)]


async def test_query_count_is_the_same_for_2_and_20_medications(
    worker_client, visit, service_user, factory, executed_statements
):
    query_counts = {}
    for added_count in (2, 18):
        for _ in range(added_count):
            factory.create_administration(visit, factory.create_medication(service_user))
        executed_statements.clear()
        row_count = len(await list_mar_rows(worker_client, service_user))
        query_counts[row_count] = len(executed_statements)

    assert query_counts[2] == query_counts[20] > 0


async def test_no_access_derives_a_miss(worker_client, visit, service_user, factory):
    factory.create_medication(service_user)

    await worker_client.post_action(f"/visits/{visit.id}/no-access", reason="No reply")

    cell = await get_todays_cell(worker_client, service_user)
    assert (cell["outcome_code"], cell["is_derived"]) == ("M", True)


async def test_medication_entered_after_a_visit_closed_is_not_missed_there(
    worker_client, visit, service_user, factory
):
    await worker_client.post_action(f"/visits/{visit.id}/no-access", reason="No reply")

    factory.create_medication(service_user)

    assert (await get_todays_cell(worker_client, service_user))["outcome_code"] is None


async def test_chart_is_the_same_for_a_worker_and_an_admin(
    worker_client, admin_client, visit, service_user, factory
):
    medication = factory.create_medication(service_user, times=[time(7)])
    colleagues_visit = factory.create_visit(
        service_user, factory.create_worker(), planned_start=parse_local("07:00")
    )
    factory.create_administration(colleagues_visit, medication)

    rows = await list_mar_rows(worker_client, service_user)

    assert rows == await list_mar_rows(admin_client, service_user)
    assert map_codes_by_day(rows[0]) == {15: "G"}


async def test_month_omits_a_medication_that_was_not_in_use(admin_client, service_user, factory):
    factory.create_medication(service_user, stopped_at=parse_local("09:00"))

    assert await list_mar_rows(admin_client, service_user, "2026-10") == []
    assert await list_mar_rows(admin_client, service_user, "2027-02") == []


async def test_read_is_audited(worker_client, visit, service_user, worker, database):
    await list_mar_rows(worker_client, service_user)

    audit_event = database.get_row(AuditEvent, action="read_mar")
    assert (audit_event.actor_id, audit_event.entity_id) == (worker.id, service_user.id)


@pytest.mark.parametrize("month", ["2027-13", "2027-1", "0001-01", "9999-12", "January"])
async def test_invalid_month_is_rejected(admin_client, service_user, month):
    response = await admin_client.get(f"/service-users/{service_user.id}/mar?month={month}")

    assert response.status_code == 422
