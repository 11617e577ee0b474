import pytest

from homeround.audit.models import AuditEvent
from homeround.follow_ups.models import FollowUp
from tests.visits.support import (
    build_gps_evidence,
    build_instant,
    get_error,
    list_open_causes,
    post_check_in,
    post_no_access,
    run_deadline_job,
)

MANUAL_EVIDENCE = {"method": "manual", "reason": "No GPS signal"}


def build_qr_evidence(service_user):
    return {"method": "qr", "qr_payload": f"care:visit-checkin:{service_user.qr_token}"}


async def test_gps_check_in_stores_the_distance(worker_client, visit):
    body = (await post_check_in(worker_client, visit, build_gps_evidence(80))).json()

    assert (body["status"], body["check_in_method"], body["check_in_distance_m"]) == (
        "in_progress",
        "gps",
        80,
    )


async def test_check_in_outside_the_geofence_is_rejected_with_the_distance(
    worker_client, database, visit
):
    response = await post_check_in(worker_client, visit, build_gps_evidence(400))

    assert get_error(response) == (422, "outside_geofence")
    assert response.json()["details"]["distance_m"] == 400
    assert database.reload_row(visit).status == "scheduled"


async def test_geofence_is_the_organisations(worker_client, database, organisation, visit):
    database.update_row(organisation, geofence_m=400)

    assert (await post_check_in(worker_client, visit, build_gps_evidence(400))).status_code == 200


async def test_poor_accuracy_has_its_own_error(worker_client, visit):
    response = await post_check_in(worker_client, visit, build_gps_evidence(20, accuracy_m=101))

    assert get_error(response) == (422, "poor_accuracy")


async def test_gps_check_in_needs_the_service_users_coordinates(
    worker_client, database, service_user, visit
):
    database.update_row(service_user, lat=None, lng=None)

    assert get_error(await post_check_in(worker_client, visit)) == (422, "coordinates_missing")


async def test_qr_check_in(worker_client, service_user, visit):
    body = (await post_check_in(worker_client, visit, build_qr_evidence(service_user))).json()

    assert (body["status"], body["check_in_method"]) == ("in_progress", "qr")


async def test_code_of_another_service_user_is_rejected(worker_client, database, factory, visit):
    response = await post_check_in(
        worker_client, visit, build_qr_evidence(factory.create_service_user())
    )

    assert get_error(response) == (422, "qr_code_mismatch")
    assert database.reload_row(visit).status == "scheduled"


@pytest.mark.parametrize("configured_method", ["gps", "qr"])
async def test_only_the_configured_method_is_accepted(
    worker_client, database, organisation, service_user, visit, configured_method
):
    database.update_row(organisation, checkin_method=configured_method)
    evidence = (
        build_qr_evidence(service_user) if configured_method == "gps" else build_gps_evidence()
    )

    assert get_error(await post_check_in(worker_client, visit, evidence)) == (
        422,
        "check_method_not_allowed",
    )


@pytest.mark.parametrize(
    ("clock_time", "expected_code"),
    [
        ("07:59", "outside_check_in_window"),
        ("08:00", None),
        ("09:30", None),
        ("09:31", "outside_check_in_window"),
    ],
)
async def test_check_in_window(worker_client, clock, visit, clock_time, expected_code):
    clock.set_time(build_instant(clock_time))

    assert (await post_check_in(worker_client, visit)).json().get("code") == expected_code


async def test_second_check_in_is_rejected(worker_client, visit):
    await post_check_in(worker_client, visit)

    assert get_error(await post_check_in(worker_client, visit)) == (409, "visit_already_started")


async def test_admin_user_cannot_check_in_at_a_workers_visit(admin_client, visit):
    assert get_error(await post_check_in(admin_client, visit)) == (404, "not_found")


async def test_manual_check_in_is_off_by_default(worker_client, visit):
    assert get_error(await post_check_in(worker_client, visit, MANUAL_EVIDENCE)) == (
        422,
        "check_method_not_allowed",
    )


async def test_manual_check_in_keeps_the_position_and_opens_a_follow_up(
    worker_client, clock, database, organisation, visit
):
    database.update_row(organisation, allow_manual_checkin=True)
    clock.set_time(build_instant("21:30"))

    response = await post_check_in(worker_client, visit, build_gps_evidence(400) | MANUAL_EVIDENCE)

    assert response.json()["check_in_distance_m"] == 400
    assert (
        database.get_row(FollowUp, cause="manual_check_in").summary
        == "Margaret Ellis: No GPS signal"
    )


async def test_punctual_check_in_reverses_a_missed_visit(
    worker_client, database, job_resources, visit
):
    await run_deadline_job(job_resources, "14:00")

    body = (await post_check_in(worker_client, visit, device_at=build_instant("09:12"))).json()

    assert (body["status"], body["missed_reason"]) == ("in_progress", None)
    assert database.get_row(AuditEvent, action="check_in").old_values["status"] == "missed"
    assert list_open_causes(database) == []


async def test_late_check_in_turns_a_missed_visit_into_a_late_one(
    worker_client, database, job_resources, visit
):
    await run_deadline_job(job_resources, "14:00")

    await post_check_in(worker_client, visit, device_at=build_instant("09:25"))

    assert list_open_causes(database) == ["late_check_in"]


@pytest.mark.parametrize(
    ("clock_time", "expected_causes"), [("09:15", []), ("09:16", ["late_check_in"])]
)
async def test_only_a_punctual_check_in_resolves_lateness(
    worker_client, database, job_resources, visit, clock_time, expected_causes
):
    await run_deadline_job(job_resources, "09:20")

    await post_check_in(worker_client, visit, device_at=build_instant(clock_time))

    assert list_open_causes(database) == expected_causes


async def test_no_access_closes_the_visit_and_opens_an_urgent_follow_up(
    worker_client, database, visit
):
    body = (await post_no_access(worker_client, visit, "Curtains closed")).json()

    assert (body["status"], body["missed_reason"]) == ("missed", "no_access")
    assert [note["body"] for note in body["notes"]] == ["Curtains closed"]
    assert database.get_row(FollowUp, cause="no_access").is_urgent


async def test_no_access_sent_late_replaces_the_missed_visit_follow_up(
    worker_client, database, job_resources, visit
):
    await run_deadline_job(job_resources, "14:00")

    await post_no_access(worker_client, visit, device_at=build_instant("09:05"))

    assert database.reload_row(visit).missed_reason == "no_access"
    assert list_open_causes(database) == ["no_access"]


async def test_check_in_after_no_access_reopens_the_visit_and_tells_an_admin(
    worker_client, clock, database, visit
):
    await post_no_access(worker_client, visit)
    clock.set_time(build_instant("09:10"))

    body = (await post_check_in(worker_client, visit)).json()

    assert (body["status"], body["missed_reason"]) == ("in_progress", None)
    assert "checked in at 09:10" in database.get_row(FollowUp, cause="no_access").summary


async def test_no_access_is_rejected_after_check_in(worker_client, visit):
    await post_check_in(worker_client, visit)

    assert get_error(await post_no_access(worker_client, visit)) == (409, "visit_already_started")


async def test_no_access_is_rejected_before_the_window_opens(worker_client, clock, visit):
    clock.set_time(build_instant("07:00"))

    assert get_error(await post_no_access(worker_client, visit)) == (409, "outside_check_in_window")
