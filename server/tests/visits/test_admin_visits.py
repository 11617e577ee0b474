import pytest

from homeround.alerts.models import Alert
from homeround.audit.models import AuditEvent
from homeround.follow_ups.models import FollowUp
from homeround.visits.models import Visit
from tests.visits.support import (
    build_gps_evidence,
    build_instant,
    cancel_visit,
    fetch_json,
    format_instant,
    get_error,
    patch_visit,
    post_check_in,
    post_check_out,
    post_dose,
    post_note,
    run_deadline_job,
)


async def create_visit(admin_client, service_user, **fields):
    defaults = {
        "service_user_id": service_user.id,
        "planned_start": build_instant("12:00"),
        "planned_end": build_instant("12:30"),
    }
    return await admin_client.post("/admin/visits", json=defaults | fields)


async def reassign_visits(admin_client, visits, worker):
    assignments = [{"visit_id": visit.id, "worker_id": worker.id} for visit in visits]
    return await admin_client.post("/admin/visits/reassign", json={"assignments": assignments})


async def move_visit(admin_client, visit, **fields):
    return await patch_visit(
        admin_client,
        visit,
        planned_start=build_instant("15:00"),
        planned_end=build_instant("15:30"),
        **fields,
    )


async def test_added_visit_reaches_its_worker(
    admin_client, worker_client, database, service_user, worker
):
    await create_visit(admin_client, service_user, worker_id=worker.id, task_titles=["Lunch"])

    [item] = (await fetch_json(worker_client, "/visits"))["items"]
    assert (item["status"], item["tasks"][0]["title"]) == ("scheduled", "Lunch")
    assert (
        database.get_row(Alert, worker_id=worker.id).body
        == "You have a new visit to Margaret Ellis on Fri 15 Jan, 12:00 to 12:30."
    )


async def test_visit_may_be_unassigned_and_in_the_past(admin_client, service_user):
    response = await create_visit(
        admin_client,
        service_user,
        planned_start=build_instant("07:00", -2),
        planned_end=build_instant("07:30", -2),
    )

    assert (response.status_code, response.json()["worker"]) == (201, None)


@pytest.mark.parametrize(
    "planned_end",
    [
        build_instant("12:00"),
        build_instant("13:01", 1),
        "2027-01-15T13:00:00",
        "0001-01-01T00:00:00Z",
    ],
)
async def test_invalid_planned_end_is_refused(admin_client, service_user, planned_end):
    assert get_error(await create_visit(admin_client, service_user, planned_end=planned_end)) == (
        422,
        "validation_failed",
    )


async def test_rows_of_another_organisation_are_not_found(
    admin_client, other_factory, service_user, visit
):
    other_worker_id = other_factory.create_worker().id

    responses = [
        await create_visit(admin_client, other_factory.create_service_user()),
        await create_visit(admin_client, service_user, worker_id=other_worker_id),
        await patch_visit(admin_client, visit, worker_id=other_worker_id),
    ]

    assert [response.status_code for response in responses] == [404, 404, 404]


async def test_disabled_worker_cannot_be_assigned(admin_client, factory, visit):
    response = await patch_visit(
        admin_client, visit, worker_id=factory.create_worker(active=False).id
    )

    assert get_error(response) == (409, "worker_disabled")


async def test_move_alerts_the_worker_with_both_times(admin_client, database, worker, visit):
    await move_visit(admin_client, visit)

    alert = database.get_row(Alert, worker_id=worker.id)
    assert (alert.type, alert.visit_id) == ("schedule_change", visit.id)
    assert alert.body == "Margaret Ellis is now 15:00, was 09:00."


@pytest.mark.parametrize(
    ("day_offset", "end_time", "expected_body"),
    [
        (1, "15:30", "Margaret Ellis on Sat 16 Jan is now 15:00, was 09:00."),
        (1, "16:00", "Margaret Ellis on Sat 16 Jan is now 15:00 to 16:00, was 09:00 to 09:30."),
        (0, "15:30", "Margaret Ellis is now Fri 15 Jan 15:00, was Sat 16 Jan 09:00."),
    ],
)
async def test_move_alert_names_another_day_and_a_changed_duration(
    admin_client, database, factory, service_user, worker, day_offset, end_time, expected_body
):
    visit = factory.create_visit(service_user, worker, planned_start=build_instant("09:00", 1))

    await patch_visit(
        admin_client,
        visit,
        planned_start=build_instant("15:00", day_offset),
        planned_end=build_instant(end_time, day_offset),
    )

    assert database.get_row(Alert, worker_id=worker.id).body == expected_body


async def test_moving_only_the_start_past_the_end_is_refused(admin_client, visit):
    response = await patch_visit(admin_client, visit, planned_start=build_instant("10:00"))

    assert get_error(response) == (422, "validation_failed")


async def test_edit_is_audited_and_detaches_the_visit_from_its_schedule(
    admin_client, database, administrator, visit
):
    await patch_visit(admin_client, visit, planned_end=build_instant("09:45"))

    audit_event = database.get_row(AuditEvent, entity_id=visit.id, action="update")
    assert audit_event.actor_id == administrator.id
    assert audit_event.old_values == {"planned_end": format_instant("09:30")}
    assert audit_event.new_values == {"planned_end": format_instant("09:45")}
    assert database.reload_row(visit).is_edited


async def test_edit_that_changes_nothing_alerts_nobody(admin_client, database, worker, visit):
    response = await patch_visit(admin_client, visit, worker_id=worker.id, task_titles=[])

    assert response.json()["version"] == 1
    assert database.list_rows(Alert) == []


async def test_stale_version_is_a_conflict(admin_client, visit):
    await patch_visit(admin_client, visit, worker_id=None, expected_version=1)

    assert get_error(await move_visit(admin_client, visit, expected_version=1)) == (
        409,
        "edit_conflict",
    )


async def test_started_visit_cannot_be_moved_or_reassigned(admin_client, worker_client, visit):
    await post_check_in(worker_client, visit)

    assert get_error(await move_visit(admin_client, visit)) == (409, "visit_already_started")
    assert get_error(await patch_visit(admin_client, visit, worker_id=None)) == (
        409,
        "visit_already_started",
    )


async def test_moving_a_missed_visit_schedules_it_again(admin_client, job_resources, visit):
    await run_deadline_job(job_resources, "11:00")

    body = (await move_visit(admin_client, visit)).json()

    assert (body["status"], body["missed_reason"]) == ("scheduled", None)


async def test_assigning_a_visit_resolves_its_follow_up(
    admin_client, database, factory, job_resources, service_user, worker
):
    visit = factory.create_visit(service_user, planned_start=build_instant("12:00"))
    await run_deadline_job(job_resources, "09:00")

    await patch_visit(admin_client, visit, worker_id=worker.id)

    assert database.get_row(FollowUp, cause="unassigned_visit").resolved_at is not None


async def test_reassigning_a_day_sends_one_alert_to_each_worker(
    admin_client, database, factory, worker, service_user
):
    visits = [
        factory.create_visit(service_user, worker, planned_start=build_instant(f"{hour}:00"))
        for hour in (10, 12, 14)
    ]
    colleague = factory.create_worker()

    await reassign_visits(admin_client, visits, colleague)

    assert len(database.list_rows(Visit, worker_id=colleague.id)) == 3
    assert database.get_row(Alert, worker_id=worker.id).body.count("no longer your visit") == 3
    assert database.get_row(Alert, worker_id=colleague.id).body.count("new visit") == 3


async def test_alert_for_a_swap_links_the_visit_that_the_worker_now_holds(
    admin_client, database, factory, service_user, worker, visit
):
    colleague = factory.create_worker()
    later_visit = factory.create_visit(
        service_user, colleague, planned_start=build_instant("12:00")
    )
    assignments = [
        {"visit_id": visit.id, "worker_id": colleague.id},
        {"visit_id": later_visit.id, "worker_id": worker.id},
    ]

    await admin_client.post("/admin/visits/reassign", json={"assignments": assignments})

    assert database.get_row(Alert, worker_id=worker.id).visit_id == later_visit.id


async def test_reassigning_a_day_changes_all_visits_or_none(
    admin_client, database, factory, service_user, worker, visit
):
    started_visit = factory.create_visit(service_user, worker, status="in_progress")

    response = await reassign_visits(admin_client, [visit, started_visit], factory.create_worker())

    assert get_error(response) == (409, "visit_already_started")
    assert database.reload_row(visit).worker_id == worker.id


async def test_cancelling_alerts_the_worker_and_resolves_lateness(
    admin_client, database, job_resources, worker, visit
):
    await run_deadline_job(job_resources, "09:20")

    await cancel_visit(admin_client, visit)

    assert (
        "is cancelled. Reason: In hospital"
        in database.get_row(Alert, worker_id=worker.id, type="schedule_change").body
    )
    assert database.get_row(FollowUp, cause="late_check_in").resolved_at is not None


async def test_cancelled_visit_is_read_only(admin_client, worker_client, visit):
    await cancel_visit(admin_client, visit)

    responses = [
        await move_visit(admin_client, visit),
        await cancel_visit(admin_client, visit),
        await post_check_in(worker_client, visit),
        await post_note(worker_client, visit),
    ]

    assert {get_error(response) for response in responses} == {(409, "visit_cancelled")}


async def test_completed_visit_cannot_be_cancelled(admin_client, worker_client, visit):
    await post_check_in(worker_client, visit)
    await post_check_out(worker_client, visit)

    assert get_error(await cancel_visit(admin_client, visit)) == (409, "visit_already_started")


async def test_record_has_both_times_and_the_evidence(admin_client, worker_client, clock, visit):
    clock.set_time(build_instant("14:00"))
    await post_check_in(
        worker_client,
        visit,
        build_gps_evidence(80, accuracy_m=12),
        device_at=build_instant("09:12"),
    )

    record = await fetch_json(admin_client, f"/admin/visits/{visit.id}")

    assert record["worker"]["full_name"] == "Grace Okafor"
    assert (record["check_in_device_at"], record["check_in_recorded_at"]) == (
        format_instant("09:12"),
        format_instant("14:00"),
    )
    assert (record["check_in_distance_m"], record["check_in_accuracy_m"]) == (80, 12)
    assert record["check_in_time_marks"] == ["delayed_sync"]


async def test_record_of_a_cancelled_visit_keeps_its_entries(
    admin_client, worker_client, factory, service_user, visit
):
    await post_check_in(worker_client, visit)
    await post_dose(worker_client, visit, factory.create_medication(service_user))
    await post_note(worker_client, visit, "Ambulance called.")

    record = (await cancel_visit(admin_client, visit)).json()

    assert [item["outcome"] for item in record["administrations"]] == ["given"]
    assert [item["name"] for item in record["medications"]] == ["Amlodipine"]
    assert [note["body"] for note in record["notes"]] == ["Ambulance called."]
