import pytest

from homeround.visits.enums import VisitStatus
from tests.doses.builders import YESTERDAY, parse_local


def test_unallocated_dose_of_the_day_is_offered_and_blocks_nothing(builder):
    builder.add_medication("08:00", "22:00", start_date="2027-01-15")

    visit_doses = builder.get_visit_doses(builder.add_visit("07:00"))

    assert [(d.due_at, d.is_responsible) for d in visit_doses.doses] == [
        (parse_local("08:00"), True)
    ]
    assert [(d.due_at, d.is_responsible) for d in visit_doses.not_given_yet] == [
        (parse_local("22:00"), False)
    ]


@pytest.mark.parametrize(("outcome", "is_offered"), [("refused", True), ("given", False)])
def test_earlier_dose_is_offered_until_it_is_given(builder, outcome, is_offered):
    medication = builder.add_medication("08:00")
    builder.add_administration(
        builder.add_visit("08:00"), medication, parse_local("08:00"), outcome
    )

    assert bool(builder.list_not_given_times(builder.add_visit("12:00"))) is is_offered


@pytest.mark.parametrize(("start_time", "is_offered"), [("08:00", True), ("08:01", False)])
def test_earlier_dose_is_offered_for_12_hours(builder, start_time, is_offered):
    builder.add_medication("20:00", end_date=YESTERDAY)
    builder.add_visit("20:00", local_date=YESTERDAY)

    assert bool(builder.list_not_given_times(builder.add_visit(start_time))) is is_offered


def test_prefetched_visit_omits_a_dose_that_a_colleague_has_yet_to_give(builder):
    builder.add_medication("08:00")
    builder.add_visit("08:00")

    assert builder.list_not_given_times(builder.add_visit("12:00"), parse_local("06:00")) == []


def test_dose_recorded_from_the_list_stays_there_with_its_record(builder):
    medication = builder.add_medication("08:00")
    visit = builder.add_visit("12:00")

    administration = builder.add_administration(visit, medication, parse_local("08:00"))

    [dose] = builder.get_visit_doses(visit).not_given_yet
    assert dose.administration == administration


def test_replacement_visit_is_offered_the_upcoming_dose_of_a_closed_visit(builder):
    builder.add_medication("08:30")
    builder.close_visit(builder.add_visit("07:00"), VisitStatus.MISSED)

    assert builder.list_not_given_times(builder.add_visit("07:45")) == [parse_local("08:30")]


def test_old_dose_is_not_offered_on_the_day_that_its_replacement_starts(builder):
    old = builder.add_medication("22:00", stopped_at=parse_local("00:00"), is_stop_scheduled=True)
    builder.add_medication("08:00", start_date="2027-01-15", replaced_medication_id=old.id)

    assert builder.list_not_given_times(builder.add_visit("08:00")) == []
