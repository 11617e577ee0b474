from datetime import date, time

import pytest

from homeround.core.local_time import list_dates
from tests.doses.builders import parse_local

FEBRUARY = (date(2027, 2, 1), date(2027, 2, 28))


@pytest.mark.parametrize(
    ("recurrence", "expected_days"),
    [
        ({"frequency": "weekly", "days_of_week": [1]}, [1, 8, 15, 22]),
        ({"frequency": "interval", "interval_days": 10, "start_date": "2027-01-25"}, [4, 14, 24]),
        ({"start_date": "2027-02-03", "end_date": "2027-02-05"}, [3, 4, 5]),
    ],
)
def test_unrecorded_dose_is_missed_only_on_its_dates(builder, recurrence, expected_days):
    builder.add_medication("08:00", **recurrence)
    for local_date in list_dates(*FEBRUARY):
        builder.close_visit(builder.add_visit("08:00", local_date=local_date))

    [row] = builder.build_mar(*FEBRUARY)

    codes = {cell.date.day: cell.outcome_code for cell in row.cells if cell.status != "not_due"}
    assert codes == dict.fromkeys(expected_days, "M")


def test_cell_is_blank_until_the_visit_closes_and_then_a_derived_miss(builder):
    builder.add_medication("08:00")
    visit = builder.add_visit("08:00")
    cell = builder.get_only_cell()
    assert (cell.status, cell.outcome_code, cell.is_derived) == ("due", None, False)

    builder.close_visit(visit)

    cell = builder.get_only_cell()
    assert (cell.status, cell.outcome_code, cell.is_derived) == ("no_record", "M", True)


def test_dose_given_after_midnight_is_in_the_column_of_its_due_date(builder):
    due_date, next_date = date(2027, 1, 31), date(2027, 2, 1)
    medication = builder.add_medication("23:30")
    visit = builder.add_visit("23:45", local_date=due_date)
    builder.add_visit("23:45", local_date=next_date)
    builder.add_administration(
        visit,
        medication,
        parse_local("23:30", due_date),
        occurred_at=parse_local("00:10", next_date),
    )

    [row] = builder.build_mar(due_date, next_date)

    assert [(cell.status, cell.outcome_code) for cell in row.cells] == [
        ("recorded", "G"),
        ("due", None),
    ]


def test_late_dose_stays_on_the_row_of_its_due_time(builder):
    medication = builder.add_medication("08:00", "11:00")
    builder.add_administration(builder.add_visit("10:30"), medication, parse_local("08:00"))

    codes = {row.dose_time: row.cells[0].outcome_code for row in builder.build_mar()}

    assert codes == {time(8): "G", time(11): None}


@pytest.mark.parametrize(
    ("outcomes", "expected_code", "has_conflict"),
    [
        (["refused", "given"], "G", False),
        (["given", "refused"], "G", True),
        (["given", "given"], "G", True),
        (["refused", "not_required"], "N/R", False),
        (["missed"], "M", False),
    ],
)
def test_cell_combines_the_records_of_one_dose(builder, outcomes, expected_code, has_conflict):
    medication, visit = builder.add_medication("08:00"), builder.add_visit("08:00")
    for outcome in outcomes:
        builder.add_administration(visit, medication, parse_local("08:00"), outcome)

    cell = builder.get_only_cell()

    assert (cell.outcome_code, cell.has_conflict) == (expected_code, has_conflict)
    assert not cell.is_derived
    assert [row.outcome for row in cell.administrations] == outcomes


def test_two_prn_doses_on_one_day_are_not_a_conflict(builder):
    medication = builder.add_medication(frequency="prn")
    for start_time in ("08:00", "14:00"):
        builder.add_administration(builder.add_visit(start_time), medication, None)

    cell = builder.get_only_cell()

    assert (cell.outcome_code, cell.has_conflict, len(cell.administrations)) == ("G", False, 2)


def test_prn_medication_is_never_missed(builder):
    builder.add_medication(frequency="prn")
    builder.close_visit(builder.add_visit("08:00"))

    assert builder.get_only_cell().outcome_code is None
