"""Invariants over random prescriptions, visits and office changes around both clock changes."""

from collections import Counter
from datetime import date, timedelta

from hypothesis import given, settings
from hypothesis import strategies as st

from homeround.administrations.enums import Outcome
from homeround.core.local_time import list_dates, resolve_local_time
from homeround.doses.history import CLOSED_STATUSES, AbsencePeriod
from homeround.visits.enums import VisitStatus
from tests.doses.builders import ZONE, HistoryBuilder, parse_local

FIRST_DATES = [date(2027, 1, 30), date(2027, 3, 27), date(2027, 10, 30)]

# Night hours only, so that visits collide with each other, midnight and the clock change.
clock_times = st.builds(
    "{:02}:{:02}".format, st.sampled_from([22, 23, 0, 1, 2, 3]), st.sampled_from([0, 30])
)
recurrences = st.one_of(
    st.just({}),
    st.sets(st.integers(1, 7), min_size=1).map(
        lambda days: {"frequency": "weekly", "days_of_week": sorted(days)}
    ),
    st.integers(1, 3).map(lambda days: {"frequency": "interval", "interval_days": days}),
)


def add_random_medication(draw, builder, dates):
    times = sorted(draw(st.sets(clock_times, min_size=1, max_size=3)))
    builder.add_medication(*times, start_date=dates[0], end_date=dates[-1], **draw(recurrences))


def add_random_visit(draw, builder, dates):
    builder.add_visit(
        draw(clock_times),
        draw(st.sampled_from([15, 30, 90, 540])),
        local_date=draw(st.sampled_from(dates)),
        is_primary_medication_visit=draw(st.booleans()),
    )


def draw_care_plan(draw):
    first_date = draw(st.sampled_from(FIRST_DATES))
    builder, dates = HistoryBuilder(), list_dates(first_date, first_date + timedelta(days=2))
    for _ in range(draw(st.integers(1, 2))):
        add_random_medication(draw, builder, dates)
    for _ in range(draw(st.integers(2, 7))):
        add_random_visit(draw, builder, dates)
    return builder, dates


def perform_random_visits(draw, builder):
    for visit in builder.history.visits:
        visit.status = draw(st.sampled_from([VisitStatus.IN_PROGRESS, VisitStatus.SCHEDULED]))
        if visit.status == VisitStatus.SCHEDULED:
            continue
        visit_doses = builder.get_visit_doses(visit)
        medications = {medication.id: medication for medication in visit_doses.medications}
        for dose in visit_doses.doses + visit_doses.not_given_yet:
            for outcome in draw(st.lists(st.sampled_from(Outcome), max_size=2)):
                medication = medications[dose.medication_id]
                builder.add_administration(visit, medication, dose.due_at, outcome)
        if draw(st.booleans()):
            builder.close_visit(visit, draw(st.sampled_from(sorted(CLOSED_STATUSES))))


def apply_random_office_changes(draw, builder, dates):
    instants = st.builds(parse_local, clock_times, st.sampled_from(dates))
    for visit in [v for v in builder.history.visits if v.status == VisitStatus.SCHEDULED]:
        offset = timedelta(minutes=draw(st.integers(-180, 180)))
        visit.planned_start += offset
        visit.planned_end += offset
        if draw(st.booleans()):
            builder.cancel_visit(visit)
    for medication in builder.history.medications:
        medication.stopped_at = draw(st.none() | instants)
        medication.is_stop_scheduled = draw(st.booleans())
    if draw(st.booleans()):
        builder.history.absences.append(AbsencePeriod(starts_at=draw(instants), ends_at=None))
    add_random_medication(draw, builder, dates)
    add_random_visit(draw, builder, dates)


def map_cells(builder, dates):
    rows = builder.build_mar(dates[0], dates[-1])
    return {(r.medication_id, c.due_at): c for r in rows for c in r.cells if c.due_at is not None}


def list_prescribed_doses(builder, dates):
    return {
        (medication.id, resolve_local_time(local_date, dose_time, ZONE))
        for medication in builder.history.medications
        for local_date in dates[:: medication.interval_days or 1]
        if local_date.isoweekday() in (medication.days_of_week or range(1, 8))
        for dose_time in medication.times
    }


@given(st.data())
def test_each_dose_is_prompted_exactly_once_or_is_unallocated(data):
    builder, dates = draw_care_plan(data.draw)

    prompted = [
        (dose.medication_id, dose.due_at)
        for visit in builder.history.visits
        for dose in builder.get_visit_doses(visit).doses
        if dose.is_responsible
    ]
    cells = map_cells(builder, dates)
    unallocated = [key for key, cell in cells.items() if cell.status == "no_visit"]

    assert Counter(prompted + unallocated) == Counter(list_prescribed_doses(builder, dates))


@settings(max_examples=60)
@given(st.data())
def test_admin_changes_never_alter_a_recorded_cell(data):
    builder, dates = draw_care_plan(data.draw)
    perform_random_visits(data.draw, builder)
    recorded = {key: c for key, c in map_cells(builder, dates).items() if c.administrations}

    apply_random_office_changes(data.draw, builder, dates)

    cells = map_cells(builder, dates)
    assert {key: cells[key] for key in recorded} == recorded


@settings(max_examples=60)
@given(st.data())
def test_admin_changes_never_alter_the_doses_of_a_closed_visit(data):
    builder, dates = draw_care_plan(data.draw)
    perform_random_visits(data.draw, builder)
    closed_visits = [visit for visit in builder.history.visits if visit.is_closed]
    expected = [builder.list_due_times(visit) for visit in closed_visits]

    apply_random_office_changes(data.draw, builder, dates)

    assert [builder.list_due_times(visit) for visit in closed_visits] == expected


@settings(max_examples=60)
@given(st.data())
def test_a_given_is_hidden_only_by_a_correction(data):
    builder, dates = draw_care_plan(data.draw)
    perform_random_visits(data.draw, builder)
    apply_random_office_changes(data.draw, builder, dates)
    for administration in builder.history.administrations:
        administration.is_superseded = data.draw(st.booleans())

    shown = {key for key, cell in map_cells(builder, dates).items() if cell.outcome_code == "G"}

    assert shown == {
        (row.medication_id, row.due_at)
        for row in builder.history.administrations
        if row.outcome == Outcome.GIVEN and not row.is_superseded
    }
