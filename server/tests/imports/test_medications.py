from datetime import date, time

import pytest

from homeround.alerts.models import Alert
from homeround.medications.models import Medication
from tests.imports.support import MEDICATION_ROW, list_preview_cells

pytestmark = pytest.mark.usefixtures("service_user")


@pytest.fixture
async def stopped_medication(imports, admin_client, database, service_user):
    await imports.import_file("medications", [MEDICATION_ROW])
    path = f"/admin/medications/{database.get_row(Medication).id}/stop"
    (await admin_client.post(path, json={"stop_reason": "GP stopped it"})).raise_for_status()


async def test_prescription_is_stored_as_written(imports, database):
    row = MEDICATION_ROW | {"Frequency": "BD", "Times": "8am & 8pm", "Days": "Mon-Sun"}

    await imports.import_file("medications", [row])

    stored = database.get_row(Medication)
    assert (stored.dose, stored.frequency, stored.days_of_week) == ("2.5 mg", "daily", None)
    assert (stored.times, stored.start_date) == ([time(8), time(20)], date(2027, 1, 4))


@pytest.mark.parametrize(
    "cells", [{"Hours between doses": "4"}, {"min_interval_minutes": "240"}, {"Min interval": "4h"}]
)
async def test_heading_gives_the_unit_of_the_minimum_interval(imports, database, cells):
    report = await imports.import_file("medications", [MEDICATION_ROW | cells])

    assert database.get_row(Medication).min_interval_minutes == 240
    assert list_preview_cells(report, "Hours between doses") == ["4 h"]


@pytest.mark.parametrize(
    ("cells", "expected_column"),
    [
        ({"Dose": ""}, "Dose"),
        ({"Dose": "N/A"}, "Dose"),
        ({"Dose": "2"}, "Dose"),
        ({"Frequency": ""}, "Frequency"),
        ({"Frequency": "as directed"}, "Frequency"),
        ({"Frequency": "twice daily"}, "Times"),
        ({"Frequency": "twice daily", "Times": ""}, "Times"),
        ({"Times": "morning"}, "Times"),
        ({"Frequency": "PRN"}, "Times"),
        ({"Days": "Mon"}, "Days"),
        ({"Frequency": "weekly"}, "Days"),
        ({"Frequency": "weekly", "Days": "daily"}, "Days"),
        ({"Frequency": "once a week", "Days": "Mon, Thu"}, "Days"),
        ({"Frequency": "interval"}, "Every how many days"),
        ({"Frequency": "every 3 days", "interval_days": "2"}, "interval_days"),
        ({"Start date": ""}, "Start date"),
        ({"End date": "03/01/2027"}, "End date"),
    ],
)
async def test_missing_or_contradictory_value_is_never_guessed(imports, cells, expected_column):
    error = await imports.get_only_error("medications", [MEDICATION_ROW | cells])

    assert error["column"] == expected_column


@pytest.mark.parametrize("cells", [{"Dose": "25 mg"}, {"Times": "09:00"}, {"Strength": "5 mg"}])
async def test_edited_row_does_not_create_a_second_prescription(imports, cells):
    await imports.import_file("medications", [MEDICATION_ROW])

    error = await imports.get_only_error("medications", [MEDICATION_ROW | cells])

    assert [error["column"]] == list(cells)


async def test_two_rows_for_one_dose_are_an_error(imports):
    rows = [MEDICATION_ROW, MEDICATION_ROW | {"Times": "08:00, 20:00"}]

    assert (await imports.get_only_error("medications", rows))["row"] == 3


@pytest.mark.parametrize(
    ("first_cells", "second_cells"),
    [
        ({}, {"Times": "20:00", "Dose": "5 mg"}),
        ({}, {"Frequency": "PRN", "Times": "PRN"}),
        ({"Strength": "1 mg"}, {"Strength": "3 mg"}),
        ({"End date": "10/01/2027"}, {"Start date": "11/01/2027", "End date": ""}),
        ({"Frequency": "weekly", "Days": "Mon"}, {"Days": "Tue"}),
        ({"Frequency": "alternate days"}, {"Start date": "05/01/2027"}),
    ],
)
async def test_separate_prescriptions_of_one_medication_are_created_once(
    imports, first_cells, second_cells
):
    rows = [MEDICATION_ROW | first_cells, MEDICATION_ROW | first_cells | second_cells]

    reports = [await imports.import_file("medications", rows) for _ in range(2)]

    assert [report["created_count"] for report in reports] == [2, 0]


async def test_ambiguous_dose_time_is_an_error(imports):
    error = await imports.get_only_error("medications", [MEDICATION_ROW | {"Times": "6.30"}])

    assert "could be morning or evening" in error["message"]


async def test_old_file_does_not_restart_a_stopped_medication(imports, stopped_medication):
    report = await imports.import_file("medications", [MEDICATION_ROW])

    assert report["created_count"] == 0
    assert "has been stopped" in report["warnings"][0]["message"]


async def test_course_that_starts_after_the_stop_is_created(imports, stopped_medication):
    row = MEDICATION_ROW | {"Start date": "16/01/2027"}

    assert (await imports.import_file("medications", [row]))["created_count"] == 1


async def test_visiting_worker_gets_one_alert_for_all_their_service_users(
    imports, database, factory, worker, visit
):
    factory.create_visit(factory.create_service_user(full_name="Edith Cole"), worker)
    factory.create_service_user(full_name="Ivy Dean")
    names = ["Margaret Ellis", "Edith Cole", "Ivy Dean"]

    await imports.import_file(
        "medications", [MEDICATION_ROW | {"Service user": name} for name in names]
    )

    alert = database.get_row(Alert)
    assert (alert.worker_id, alert.title) == (worker.id, "2 new medicines")
    assert [line.partition(":")[0] for line in alert.body.splitlines()] == names[:2]
