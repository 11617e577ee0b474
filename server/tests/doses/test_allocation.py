from datetime import UTC, date, datetime

import pytest

from homeround.doses.history import AbsencePeriod
from homeround.visits.enums import VisitStatus
from tests.doses.builders import TOMORROW, parse_local


@pytest.mark.parametrize(
    ("dose_time", "is_due"),
    [("05:59", False), ("06:00", True), ("07:15", True), ("08:30", True), ("08:31", False)],
)
def test_dose_is_due_within_60_minutes_of_the_visit(builder, dose_time, is_due):
    builder.add_medication(dose_time)
    visit = builder.add_visit("07:00")

    assert bool(builder.list_due_times(visit)) is is_due


@pytest.mark.parametrize(
    ("start_times", "expected_start_time"),
    [
        pytest.param(["07:30", "08:00"], "08:00", id="window end is excluded"),
        pytest.param(["07:00", "08:20"], "08:20", id="nearest visit"),
        pytest.param(["08:30", "07:00"], "07:00", id="earlier visit on a tie"),
    ],
)
def test_dose_belongs_to_one_of_two_visits(builder, start_times, expected_start_time):
    builder.add_medication("08:00")
    visits = {start_time: builder.add_visit(start_time) for start_time in start_times}

    owners = [start_time for start_time, visit in visits.items() if builder.list_due_times(visit)]

    assert owners == [expected_start_time]


def test_recorded_dose_stays_when_a_nearer_visit_is_added(builder):
    medication = builder.add_medication("08:00")
    visit = builder.add_visit("07:00")
    builder.add_administration(visit, medication, parse_local("08:00"))

    nearer_visit = builder.add_visit("08:00")

    assert builder.list_due_times(visit) == [parse_local("08:00")]
    assert builder.list_due_times(nearer_visit) == []


def test_closed_visit_gains_no_dose_from_a_cancelled_neighbour(builder):
    builder.add_medication("08:00")
    visit, neighbour = builder.add_visit("07:00"), builder.add_visit("08:00")
    builder.close_visit(visit)

    builder.cancel_visit(neighbour)

    assert builder.list_due_times(visit) == []
    assert builder.get_only_cell().status == "no_visit"


def test_closed_visit_gains_no_dose_from_a_backdated_medication(builder):
    visit = builder.add_visit("08:00")
    builder.close_visit(visit)

    builder.add_medication("08:00")

    assert builder.list_due_times(visit) == []
    assert builder.get_only_cell().outcome_code is None


def test_missed_visit_loses_no_dose_to_a_nearer_visit(builder):
    builder.add_medication("08:00")
    visit = builder.add_visit("07:00")
    builder.close_visit(visit, VisitStatus.MISSED)

    nearer_visit = builder.add_visit("08:00")

    assert builder.list_due_times(visit) == [parse_local("08:00")]
    assert builder.list_not_given_times(nearer_visit) == [parse_local("08:00")]


def test_reopened_visit_takes_doses_again(builder):
    visit = builder.add_visit("08:00")
    builder.close_visit(visit, VisitStatus.MISSED)
    builder.add_medication("08:00")

    visit.status = VisitStatus.IN_PROGRESS

    assert builder.list_due_times(visit) == [parse_local("08:00")]


def test_self_administered_medication_is_listed_but_never_due(builder):
    medication = builder.add_medication("08:00", support_level="self")

    visit_doses = builder.get_visit_doses(builder.add_visit("08:00"))

    assert visit_doses.self_medication_ids == [medication.id]
    assert visit_doses.doses == visit_doses.not_given_yet == []


def test_prn_medication_is_offered_but_never_due(builder):
    medication = builder.add_medication(frequency="prn")

    visit_doses = builder.get_visit_doses(builder.add_visit("15:00"))

    assert visit_doses.prn_medication_ids == [medication.id]
    assert visit_doses.doses == []


def test_stop_withdraws_an_earlier_dose_that_still_awaits_its_visit(builder):
    builder.add_medication("08:00", stopped_at=parse_local("08:10"))
    visit = builder.add_visit("08:15")

    assert builder.list_due_times(visit) == builder.list_not_given_times(visit) == []
    builder.close_visit(visit)
    assert builder.get_only_cell().status == "not_due"


def test_change_at_midnight_leaves_the_previous_evenings_dose_due(builder):
    midnight = parse_local("00:00", TOMORROW)
    builder.add_medication("23:30", stopped_at=midnight, is_stop_scheduled=True)

    visit = builder.add_visit("00:05", local_date=TOMORROW)

    assert builder.list_due_times(visit) == [parse_local("23:30")]


def test_nothing_is_due_during_an_absence(builder):
    builder.add_medication("08:00")
    builder.history.absences.append(AbsencePeriod(starts_at=parse_local("06:00"), ends_at=None))

    assert builder.list_due_times(builder.add_visit("08:00")) == []
    assert builder.get_only_cell().status == "absent"


@pytest.mark.parametrize(
    ("local_date", "dose_times", "expected_hour", "expected_minute"),
    [
        pytest.param(date(2027, 3, 28), ["08:00"], 7, 0, id="summer time"),
        pytest.param(date(2027, 3, 28), ["01:30"], 1, 30, id="skipped time moves an hour on"),
        pytest.param(date(2027, 3, 28), ["01:30", "02:30"], 1, 30, id="skipped onto another"),
        pytest.param(date(2027, 10, 31), ["01:30"], 0, 30, id="first of a repeated time"),
    ],
)
def test_dose_is_due_once_on_a_clock_change(
    builder, local_date, dose_times, expected_hour, expected_minute
):
    builder.add_medication(*dose_times)
    visit = builder.add_visit("00:00", 540, local_date=local_date)

    expected = datetime(*local_date.timetuple()[:3], expected_hour, expected_minute, tzinfo=UTC)
    assert builder.list_due_times(visit) == [expected]
