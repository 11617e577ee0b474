"""Behaviour that all reports share."""

from datetime import UTC, datetime

import pytest

from homeround.audit.models import AuditEvent
from homeround.reports.csv_export import stream_report_rows
from homeround.reports.enums import ReportType
from homeround.reports.registry import REPORT_DEFINITIONS
from homeround.reports.schemas import ReportFilters
from tests.reports.support import (
    DATE_RANGE,
    add_minutes,
    filter_nonzero_counts,
    get_report,
    get_total_counts,
    list_csv_rows,
)

PATH = "/admin/reports/planned-visits"


@pytest.mark.parametrize("report_type", ReportType)
async def test_new_organisation_has_no_records(admin_client, report_type):
    assert await get_total_counts(admin_client, report_type) == {}
    assert await list_csv_rows(admin_client, report_type) == []


@pytest.mark.parametrize("path", [PATH, f"{PATH}/records.csv"])
async def test_care_worker_is_forbidden(worker_client, path):
    assert (await worker_client.get(path, params=DATE_RANGE)).status_code == 403


@pytest.mark.parametrize(
    ("to_date", "expected_status"), [("2027-01-13", 422), ("2028-01-14", 200), ("2028-01-15", 422)]
)
async def test_range_spans_1_to_366_days(admin_client, to_date, expected_status):
    response = await admin_client.get(PATH, params=DATE_RANGE | {"to_date": to_date})
    assert response.status_code == expected_status


async def test_visits_cannot_be_grouped_by_cause(admin_client):
    response = await admin_client.get(PATH, params=DATE_RANGE | {"group_by": "cause"})
    assert response.json()["details"]["errors"][0]["field"] == "group_by"


async def test_days_follow_local_midnight_across_a_clock_change(
    admin_client, factory, service_user
):
    for day, hour in [(29, 22), (30, 23), (31, 23)]:
        factory.create_visit(
            service_user, planned_start=datetime(2027, 10, day, hour, 30, tzinfo=UTC)
        )
    date_range = {"from_date": "2027-10-30", "to_date": "2027-11-01"}

    report = await get_report(admin_client, "planned-visits", **date_range)
    rows = await list_csv_rows(admin_client, "planned-visits", **date_range)

    assert [day["counts"]["scheduled"] for day in report["days"]] == [0, 2, 0]
    assert [row["Planned start"] for row in rows] == ["2027-10-31 00:30:00", "2027-10-31 23:30:00"]


async def test_group_with_most_exceptions_is_first(admin_client, factory, service_user, visit):
    factory.create_visit(service_user, status="missed")
    groups = (await get_report(admin_client, "planned-visits"))["groups"]
    assert [(group["label"], filter_nonzero_counts(group)) for group in groups] == [
        ("Unassigned", {"missed": 1}),
        ("Grace Okafor", {"scheduled": 1}),
    ]


async def test_people_with_one_name_are_separate_groups(admin_client, factory, visit):
    factory.create_visit(factory.create_service_user())
    report = await get_report(admin_client, "planned-visits", group_by="service_user")
    assert [group["label"] for group in report["groups"]] == ["Margaret Ellis"] * 2


@pytest.mark.parametrize("filter_name", ["worker_id", "service_user_id"])
async def test_filter_applies_to_totals_and_csv(admin_client, factory, visit, filter_name):
    factory.create_visit(factory.create_service_user(), factory.create_worker())
    filters = {filter_name: str(getattr(visit, filter_name))}
    assert await get_total_counts(admin_client, "planned-visits", **filters) == {"scheduled": 1}
    assert len(await list_csv_rows(admin_client, "planned-visits", **filters)) == 1


async def test_name_that_starts_like_a_formula_stays_text(admin_client, factory):
    factory.create_visit(factory.create_service_user(full_name="=1+1"))
    [row] = await list_csv_rows(admin_client, "planned-visits")
    assert row["Service user"] == "'=1+1"


async def test_export_is_audited(admin_client, administrator, database):
    await list_csv_rows(admin_client, "punctuality")
    event = database.get_row(AuditEvent, action="export_report", actor_id=administrator.id)
    assert event.new_values == {"report": "Punctuality", **DATE_RANGE}


async def test_export_holds_no_connection_between_chunks(
    admin_client, resources, factory, service_user, visit
):
    factory.create_visit(service_user, planned_start=add_minutes(24 * 60))
    definition = REPORT_DEFINITIONS[ReportType.PLANNED_VISITS]
    chunks = stream_report_rows(
        resources, admin_client.claims, definition, ReportFilters(**DATE_RANGE)
    )
    assert [resources.database.engine.pool.checkedout() async for _ in chunks] == [0, 0]


async def test_only_the_latest_exceptions_are_listed(
    admin_client, factory, service_user, monkeypatch
):
    monkeypatch.setattr("homeround.reports.aggregation.MAX_EXCEPTION_COUNT", 2)
    for day_offset in (-1, 0, 0, 1):
        planned_start = add_minutes(day_offset * 24 * 60)
        factory.create_visit(service_user, planned_start=planned_start, status="missed")
    exceptions = (await get_report(admin_client, "planned-visits"))["exceptions"]
    assert [exception["at"][:10] for exception in exceptions] == ["2027-01-16", "2027-01-15"]
