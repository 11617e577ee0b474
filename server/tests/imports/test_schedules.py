import pytest

from homeround.alerts.models import Alert
from homeround.schedules import bulk_creation
from homeround.schedules.jobs import generate_visits
from homeround.schedules.models import CareSchedule
from homeround.tasks.models import Task
from homeround.visits.models import Visit
from tests.imports.support import SCHEDULE_ROW, list_locations, list_preview_cells

pytestmark = pytest.mark.usefixtures("service_user", "worker")

ASSIGNED_ROW = SCHEDULE_ROW | {"Carer": "Grace Okafor"}


async def test_visits_and_their_tasks_are_generated_at_once(imports, database, worker):
    await imports.import_file("schedules", [ASSIGNED_ROW | {"Tasks": "Lunch; Wash up"}])

    visits = database.list_rows(Visit, worker_id=worker.id)
    tasks = database.list_rows(Task, visit_id=visits[0].id, order_by=Task.position)
    assert len(visits) == 20
    assert [(task.position, task.title) for task in tasks] == [(0, "Lunch"), (1, "Wash up")]


async def test_periodic_job_completes_the_visits_of_a_large_import(
    imports, database, job_resources, worker, monkeypatch
):
    monkeypatch.setattr(bulk_creation, "MAX_IMMEDIATE_VISIT_COUNT", 7)
    await imports.import_file("schedules", [ASSIGNED_ROW])
    assert len(database.list_rows(Visit, worker_id=worker.id)) == 5

    await generate_visits(job_resources)

    assert len(database.list_rows(Visit, worker_id=worker.id)) == 20


async def test_worker_gets_one_alert_that_opens_the_earliest_visit(imports, database, worker):
    rows = [ASSIGNED_ROW | {"Visit name": "Tea call", "Start time": "5pm"}, ASSIGNED_ROW]

    await imports.import_file("schedules", rows)

    alert = database.get_row(Alert, worker_id=worker.id)
    first_visit = database.list_rows(Visit, worker_id=worker.id, order_by=Visit.planned_start)[0]
    assert (alert.title, alert.visit_id) == ("2 new regular visits", first_visit.id)


@pytest.mark.parametrize(
    ("start", "end", "expected_minutes"), [("12:00", "12.45", "45"), ("10pm", "7am", "540")]
)
async def test_end_time_gives_the_duration(imports, start, end, expected_minutes):
    row = SCHEDULE_ROW | {"Start time": start, "End time": end, "Minutes": ""}

    report = await imports.check_file("schedules", [row])

    assert list_preview_cells(report, "Length in minutes") == [expected_minutes]


@pytest.mark.parametrize(
    ("start", "end", "minutes"),
    [("12:00", "01:00", ""), ("6pm", "6.30", ""), ("12:00", "13:00", "30")],
)
async def test_ambiguous_or_contradictory_end_time_is_an_error(imports, start, end, minutes):
    row = SCHEDULE_ROW | {"Start time": start, "End time": end, "Minutes": minutes}

    assert (await imports.get_only_error("schedules", [row]))["column"] == "End time"


async def test_ambiguous_start_time_error_says_how_to_write_it(imports):
    error = await imports.get_only_error("schedules", [SCHEDULE_ROW | {"Start time": "6.30"}])

    assert error["message"] == (
        "“6.30” could be morning or evening. Add am or pm, or write it like 06:30 or 18:30."
    )


@pytest.mark.parametrize(
    "heading",
    [
        "End date",
        "end_date",
        "Start date",
        "Until",
        "Valid to",
        "Last visit",
        "Date",
        "To date",
        "Stop date",
        "Discharge date",
        "Date of discharge",
        "Termination date",
        "PackageEndDate",
    ],
)
async def test_date_range_column_is_an_error_even_if_omissions_are_accepted(imports, heading):
    row = SCHEDULE_ROW | {heading: "20/01/2027"}

    response = await imports.post_file("schedules", [row], accept_omissions=True)

    assert list_locations(response.json()["details"]["errors"]) == [(1, heading)]


@pytest.mark.parametrize(
    "heading",
    [
        "Review date",
        "Last updated",
        "Gender",
        "Invoice to",
        "Care plan up to date",
        "CarePlanUpToDate",
        "Stop number",
    ],
)
async def test_unrelated_column_is_not_read_as_a_date_range(imports, heading):
    report = await imports.check_file("schedules", [SCHEDULE_ROW | {heading: "1"}])

    assert report["errors"] == []


async def test_invalid_cell_does_not_hide_an_unknown_person(imports):
    row = SCHEDULE_ROW | {"Service user": "Nobody Known", "Start time": "8"}

    report = await imports.check_file("schedules", [row])

    assert list_locations(report["errors"]) == [(2, "Service user"), (2, "Start time")]


@pytest.mark.parametrize(
    "cells", [{"Start time": "12:30"}, {"Carer": "Priya Shah"}, {"Days": "Mon"}]
)
async def test_edited_row_does_not_create_a_second_schedule(imports, cells):
    await imports.import_file("schedules", [ASSIGNED_ROW])

    error = await imports.get_only_error("schedules", [ASSIGNED_ROW | cells])

    assert [error["column"]] == list(cells)


async def test_overlapping_schedule_is_added_when_the_file_lists_both(imports):
    await imports.import_file("schedules", [ASSIGNED_ROW])
    rows = [SCHEDULE_ROW, ASSIGNED_ROW]

    reports = [await imports.import_file("schedules", rows) for _ in range(2)]

    assert [report["created_count"] for report in reports] == [1, 0]


async def test_unassigned_row_equals_its_schedule_after_assignment(imports, database, worker):
    await imports.import_file("schedules", [SCHEDULE_ROW])
    database.update_row(database.get_row(CareSchedule), default_worker_id=worker.id)

    assert (await imports.import_file("schedules", [SCHEDULE_ROW]))["unchanged_count"] == 1


@pytest.mark.parametrize(("minutes", "expected_count"), [("30", 0), ("45", 1)])
async def test_ended_schedule_blocks_only_an_equal_row(imports, database, minutes, expected_count):
    await imports.import_file("schedules", [SCHEDULE_ROW])
    database.update_row(database.get_row(CareSchedule), active=False)

    report = await imports.import_file("schedules", [SCHEDULE_ROW | {"Minutes": minutes}])

    assert report["created_count"] == expected_count
