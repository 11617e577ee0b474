from functools import partial

import pytest

from homeround.follow_ups.models import FollowUp
from tests.reports.support import (
    START,
    add_minutes,
    create_completed_visit,
    get_report,
    get_total_counts,
    list_csv_rows,
)


@pytest.fixture
def complete_visit(factory, service_user, worker):
    return partial(create_completed_visit, factory, service_user, worker)


async def test_cancelled_visits_add_no_planned_time(
    admin_client, factory, service_user, complete_visit
):
    complete_visit()
    for status in ("missed", "cancelled"):
        factory.create_visit(service_user, status=status)
    measures = (await get_report(admin_client, "planned-visits"))["totals"]["measures"]
    assert measures == {"planned_minutes": 60, "actual_minutes": 25, "untimed_count": 0}


async def test_unknown_check_out_adds_no_actual_time(admin_client, complete_visit):
    complete_visit(check_out_at=None)
    measures = (await get_report(admin_client, "planned-visits"))["totals"]["measures"]
    assert measures == {"planned_minutes": 30, "actual_minutes": None, "untimed_count": 1}


async def test_csv_states_planned_and_actual_minutes(admin_client, complete_visit):
    complete_visit()
    [row] = await list_csv_rows(admin_client, "planned-visits")
    assert (row["Status"], row["Planned minutes"], row["Actual minutes"]) == (
        "Completed",
        "30.0",
        "25.0",
    )


@pytest.mark.parametrize(
    ("delay_minutes", "expected"),
    [
        (-16, "early"),
        (-15, "on_time"),
        (15, "on_time"),
        (16, "late"),
        (30, "late"),
        (31, "very_late"),
    ],
)
async def test_punctuality_bands(admin_client, complete_visit, delay_minutes, expected):
    complete_visit(check_in_at=add_minutes(delay_minutes))
    assert await get_total_counts(admin_client, "punctuality") == {expected: 1}


async def test_punctual_check_in_uploaded_hours_later_is_on_time(
    admin_client, worker_client, visit, clock
):
    clock.advance_time(hours=5)
    position = {"method": "gps", "lat": 53.905, "lng": -1.693, "accuracy_m": 10}
    await worker_client.post_action(f"/visits/{visit.id}/check-in", device_at=START, **position)
    assert await get_total_counts(admin_client, "punctuality") == {"on_time": 1}


async def test_typical_delay_is_the_median(admin_client, complete_visit):
    for delay_minutes in (-2, 4, 100):
        complete_visit(check_in_at=add_minutes(delay_minutes))
    report = await get_report(admin_client, "punctuality")
    assert report["totals"]["measures"] == {"median_minutes": 4}


async def test_unverified_arrival_time_is_marked(admin_client, complete_visit):
    complete_visit(check_in_at=add_minutes(20), check_in_time_marks=["time_unverified"])
    [exception] = (await get_report(admin_client, "punctuality"))["exceptions"]
    [row] = await list_csv_rows(admin_client, "punctuality")
    assert (exception["detail"], row["Time not verified"]) == (
        "20 min late, time not verified",
        "Yes",
    )


@pytest.mark.parametrize("report_type", ["planned-visits", "punctuality", "manual-check-ins"])
async def test_csv_states_that_an_admin_corrected_an_arrival(
    admin_client, complete_visit, report_type
):
    visit = complete_visit(check_in_at=add_minutes(-5), check_in_method="manual", check_out_at=None)
    body = {"visit_id": visit.id, "check_in_at": add_minutes(-20), "reason": "Forgot to check in"}
    (await admin_client.post("/admin/late-entries/time-corrections", json=body)).raise_for_status()
    [row] = await list_csv_rows(admin_client, report_type)
    assert row["Office entry or correction"].startswith("Arrival corrected from Fri 15 Jan 08:55")


async def test_missed_visits_are_counted_by_cause(
    admin_client, factory, service_user, worker, visit, complete_visit
):
    complete_visit()
    for holder, reason in [(worker, "no_check_in"), (worker, "no_access"), (None, "no_check_in")]:
        factory.create_visit(service_user, holder, status="missed", missed_reason=reason)
    counts = await get_total_counts(admin_client, "missed-visits")
    assert counts == {"attended": 1, "no_check_in": 1, "no_access": 1, "unassigned": 1}


async def test_missed_visit_csv_has_the_resolution(
    admin_client, factory, service_user, worker, complete_visit
):
    complete_visit()
    visit = factory.create_visit(service_user, worker, status="missed", missed_reason="no_access")
    factory.create_row(
        FollowUp,
        cause="no_access",
        visit_id=visit.id,
        title="No answer",
        summary="",
        created_at=START,
        resolved_at=START,
        resolution_note="At her son's house",
    )
    [row] = await list_csv_rows(admin_client, "missed-visits")
    assert (row["Why missed"], row["What the office did"]) == ("No answer", "At her son's house")


async def test_check_ins_are_counted_by_method(admin_client, visit, complete_visit):
    for method in ("gps", "qr", "manual", None):
        complete_visit(check_in_method=method)
    counts = await get_total_counts(admin_client, "manual-check-ins")
    assert counts == {"gps": 1, "qr": 1, "manual": 1, "late_entry": 1}


async def test_manual_check_ins_and_check_outs_are_listed(admin_client, complete_visit):
    complete_visit()
    complete_visit(check_in_method="manual", check_in_reason="No GPS")
    complete_visit(
        planned_start=add_minutes(60), check_out_method="manual", check_out_reason="Code missing"
    )
    exceptions = (await get_report(admin_client, "manual-check-ins"))["exceptions"]
    rows = await list_csv_rows(admin_client, "manual-check-ins")
    assert [item["detail"] for item in exceptions] == ["Manual check-out: Code missing", "No GPS"]
    assert [row["Check-in method"] for row in rows] == ["Manual", "Location"]
