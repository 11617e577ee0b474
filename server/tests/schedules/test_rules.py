from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from hypothesis import given
from hypothesis import strategies as st

from homeround.schedules.rules import compute_planned_window

LONDON = ZoneInfo("Europe/London")
SPRING_CHANGE_DATE = date(2027, 3, 28)
AUTUMN_CHANGE_DATE = date(2027, 10, 31)


def test_start_is_a_local_clock_time():
    window = compute_planned_window(SPRING_CHANGE_DATE, time(8), 30, LONDON)
    assert window.start == datetime(2027, 3, 28, 7, tzinfo=UTC)


def test_night_visit_across_a_clock_change_ends_at_its_usual_clock_time():
    window = compute_planned_window(date(2027, 10, 30), time(22), 540, LONDON)
    assert window.end.astimezone(LONDON).time() == time(7)


def test_repeated_start_time_uses_its_first_occurrence():
    window = compute_planned_window(AUTUMN_CHANGE_DATE, time(1, 15), 30, LONDON)
    assert window.start == datetime(2027, 10, 31, 0, 15, tzinfo=UTC)


def test_visit_in_the_skipped_hour_moves_an_hour_on():
    window = compute_planned_window(SPRING_CHANGE_DATE, time(1, 30), 30, LONDON)
    assert [instant.astimezone(LONDON).time() for instant in window] == [time(2, 30), time(3)]


@given(
    change_date=st.sampled_from([SPRING_CHANGE_DATE, AUTUMN_CHANGE_DATE]),
    days_before=st.integers(0, 1),
    start_time=st.builds(time, st.integers(0, 23), st.integers(0, 59)),
    duration_min=st.integers(1, 1440),
)
def test_every_window_has_a_storable_duration(change_date, days_before, start_time, duration_min):
    local_date = change_date - timedelta(days=days_before)
    window = compute_planned_window(local_date, start_time, duration_min, LONDON)
    assert timedelta(0) < window.end - window.start <= timedelta(hours=25)
