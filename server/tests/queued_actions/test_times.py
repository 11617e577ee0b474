import pytest

from homeround.audit.models import AuditEvent
from homeround.queued_actions.rules import derive_times
from tests.visits.support import build_instant, format_instant, list_open_causes, post_check_in

HOUR_MS = 3_600_000
WINDOW = build_instant("09:10"), build_instant("09:40")


@pytest.mark.parametrize(
    ("device_at", "sent_at", "recorded_at", "offset_ms", "expected_time", "expected_marks"),
    [
        pytest.param("09:12", "09:12", "09:12", 0, "09:12", "", id="online"),
        pytest.param("09:12", "09:17", "09:17", 0, "09:12", "", id="five minutes of delay"),
        pytest.param("09:12", "14:00", "14:00", 0, "09:12", "delayed_sync", id="offline"),
        pytest.param("12:12", "12:12", "09:12", None, "09:12", "clock_skew", id="fast clock"),
        pytest.param(
            "12:12", "17:00", "14:00", -3 * HOUR_MS, "09:12", "delayed_sync clock_skew", id="both"
        ),
        pytest.param(
            "09:09", "09:12", "09:15", None, "09:12", "delayed_sync clock_skew", id="two small gaps"
        ),
        pytest.param("10:12", None, "09:12", -HOUR_MS, "09:12", "clock_skew", id="no header"),
        pytest.param("09:12:01", "09:12", "09:12", 0, "09:12", "", id="clock adjusted by a second"),
    ],
)
def test_verified_time(device_at, sent_at, recorded_at, offset_ms, expected_time, expected_marks):
    times = derive_times(
        device_at=build_instant(device_at),
        recorded_at=build_instant(recorded_at),
        device_sent_at=sent_at and build_instant(sent_at),
        clock_offset_ms=offset_ms,
        planned_window=WINDOW,
    )

    assert (times.occurred_at, " ".join(times.marks)) == (
        build_instant(expected_time),
        expected_marks,
    )


@pytest.mark.parametrize(
    ("device_at", "sent_at", "offset_ms", "expected_time"),
    [
        pytest.param(
            build_instant("10:12"), "14:00", -HOUR_MS, "09:12", id="clock corrected after the tap"
        ),
        pytest.param(
            build_instant("10:12"), "15:00", 0, "09:12", id="clock changed before the tap"
        ),
        pytest.param(build_instant("14:30"), "14:00", 0, "14:00", id="in the future"),
        pytest.param(build_instant("09:12", -31), "14:00", 0, "14:00", id="over 30 days back"),
    ],
)
def test_unverified_time(device_at, sent_at, offset_ms, expected_time):
    times = derive_times(
        device_at=device_at,
        recorded_at=build_instant("14:00"),
        device_sent_at=build_instant(sent_at),
        clock_offset_ms=offset_ms,
        planned_window=WINDOW,
    )

    assert (times.occurred_at, times.is_verified) == (build_instant(expected_time), False)


async def test_audit_event_has_all_three_times(worker_client, database, worker, visit):
    await post_check_in(
        worker_client, visit, device_time=build_instant("12:00"), clock_offset_ms=-3 * HOUR_MS
    )

    audit_event = database.get_row(AuditEvent, action="check_in")
    assert (audit_event.device_at, audit_event.occurred_at, audit_event.at) == (
        build_instant("12:00"),
        build_instant("09:00"),
        build_instant("09:00"),
    )
    assert (audit_event.actor_id, audit_event.time_marks) == (worker.id, ["clock_skew"])


async def test_check_in_is_accepted_when_the_clock_corrects_itself(
    worker_client, clock, database, visit
):
    clock.set_time(build_instant("14:00"))

    response = await post_check_in(
        worker_client, visit, device_at=build_instant("10:12"), clock_offset_ms=-HOUR_MS
    )

    assert response.json()["check_in_at"] == format_instant("09:12")
    assert "time_unverified" in database.get_row(AuditEvent, action="check_in").time_marks
    assert list_open_causes(database) == []


async def test_unverified_time_outside_the_window_opens_a_follow_up(
    worker_client, clock, database, visit
):
    clock.set_time(build_instant("09:45"))

    response = await post_check_in(worker_client, visit, device_at=build_instant("10:12"))

    assert response.json()["check_in_at"] == format_instant("09:45")
    assert list_open_causes(database) == ["time_unverified"]
