import pytest

from homeround.visits.enums import VisitStatus
from tests.doses.builders import parse_local


@pytest.fixture
def first_visit(builder):
    builder.add_medication("08:00")
    return builder.add_visit("08:00", worker_name="Tom Bright")


@pytest.fixture
def second_visit(builder, first_visit):
    return builder.add_visit("07:45", worker_name="Grace Okafor")


def test_first_created_visit_is_prompted_and_the_other_names_its_worker(
    builder, first_visit, second_visit
):
    [first_dose] = builder.get_visit_doses(first_visit).doses
    [second_dose] = builder.get_visit_doses(second_visit).doses

    assert (first_dose.is_responsible, first_dose.responsible_worker_name) == (True, None)
    assert (second_dose.is_responsible, second_dose.responsible_worker_name) == (
        False,
        "Tom Bright",
    )


def test_primary_medication_visit_is_prompted(builder, first_visit, second_visit):
    second_visit.is_primary_medication_visit = True

    assert builder.get_visit_doses(second_visit).doses[0].is_responsible
    assert not builder.get_visit_doses(first_visit).doses[0].is_responsible


def test_open_visit_takes_over_from_a_missed_one(builder, first_visit, second_visit):
    builder.close_visit(first_visit, VisitStatus.MISSED)

    assert builder.get_visit_doses(second_visit).doses[0].is_responsible
    assert builder.get_only_cell().outcome_code is None


def test_dose_is_missed_once_both_visits_are_closed(builder, first_visit, second_visit):
    builder.close_visit(first_visit, VisitStatus.MISSED)
    builder.close_visit(second_visit, VisitStatus.MISSED)

    assert builder.get_only_cell().outcome_code == "M"


def test_only_doses_within_60_minutes_of_both_visits_are_shared(builder):
    builder.add_medication("08:00", "13:00")
    long_visit, short_visit = builder.add_visit("08:00", 360), builder.add_visit("08:00")

    assert builder.list_due_times(long_visit) == [parse_local("08:00"), parse_local("13:00")]
    assert builder.list_due_times(short_visit) == [parse_local("08:00")]


def test_assigned_visit_takes_over_from_an_unassigned_one(builder, first_visit, second_visit):
    first_visit.worker_name = None

    assert builder.get_visit_doses(second_visit).doses[0].is_responsible
