import asyncio
from uuid import uuid4

import pytest

from homeround.administrations.models import Administration
from homeround.alerts.models import Alert
from homeround.audit.models import AuditEvent
from homeround.notes.models import Note
from homeround.visits.models import Visit
from tests.visits.support import (
    build_gps_evidence,
    build_instant,
    cancel_visit,
    fetch_json,
    format_instant,
    get_error,
    list_mar_codes,
    list_open_causes,
    patch_visit,
    post_check_in,
    post_check_out,
    post_dose,
    post_no_access,
    post_note,
    post_task,
)


@pytest.fixture
def upload_visit(worker_client, clock, factory, service_user, visit):
    """Uploads, at 10:00, a whole visit that was recorded offline from 09:02 to 09:25."""
    medication, task = factory.create_medication(service_user), factory.create_task(visit)

    async def upload_actions():
        clock.set_time(build_instant("10:00"))
        await post_check_in(worker_client, visit, device_at=build_instant("09:02"))
        await post_dose(worker_client, visit, medication, device_at=build_instant("09:05"))
        await post_task(worker_client, task, device_at=build_instant("09:10"))
        await post_note(worker_client, visit, device_at=build_instant("09:20"))
        await post_check_out(worker_client, visit, device_at=build_instant("09:25"))

    return upload_actions


async def decide_actions(admin_client, decision, ids=None, **fields):
    ids = ids or await list_pending_ids(admin_client)
    return await admin_client.post(
        f"/admin/rejected-actions/{decision}", json={"ids": ids, **fields}
    )


async def list_pending_ids(admin_client):
    return [
        item["id"] for item in (await fetch_json(admin_client, "/admin/rejected-actions"))["items"]
    ]


async def assert_visit_is_recorded(admin_client, visit_id, worker):
    record = await fetch_json(admin_client, f"/admin/visits/{visit_id}")
    [administration], [task], [note] = record["administrations"], record["tasks"], record["notes"]
    assert (record["status"], record["check_in_at"], record["check_out_at"]) == (
        "completed",
        format_instant("09:02"),
        format_instant("09:25"),
    )
    assert {
        record["worker_id"],
        administration["recorded_by"],
        task["completed_by"],
        note["author_id"],
    } == {str(worker.id)}
    assert administration["occurred_at"] == format_instant("09:05")


async def test_accepting_restores_a_cancelled_visit(
    admin_client, database, upload_visit, service_user, worker, visit
):
    await cancel_visit(admin_client, visit)
    await upload_visit()

    assert (await decide_actions(admin_client, "accept")).status_code == 204

    await assert_visit_is_recorded(admin_client, visit.id, worker)
    assert await list_mar_codes(admin_client, service_user) == ["G"]
    assert list_open_causes(database) == []


async def test_accepting_returns_a_reassigned_visit_and_tells_its_holder(
    admin_client, database, factory, upload_visit, worker, visit
):
    colleague = factory.create_worker()
    await patch_visit(admin_client, visit, worker_id=colleague.id)
    await upload_visit()

    await decide_actions(admin_client, "accept")

    await assert_visit_is_recorded(admin_client, visit.id, worker)
    assert "Visit reassigned" in [
        alert.title for alert in database.list_rows(Alert, worker_id=colleague.id)
    ]


async def test_both_records_are_kept_when_two_workers_attended(
    admin_client, create_client, database, factory, upload_visit, worker, visit
):
    colleague = factory.create_worker()
    await patch_visit(admin_client, visit, worker_id=colleague.id)
    await post_check_in(create_client(colleague), visit)
    await upload_visit()

    await decide_actions(admin_client, "accept", (await list_pending_ids(admin_client))[:2])
    await decide_actions(admin_client, "accept")

    await assert_visit_is_recorded(
        admin_client, database.get_row(Visit, worker_id=worker.id).id, worker
    )
    original = database.reload_row(visit)
    assert (original.worker_id, original.status) == (colleague.id, "in_progress")


async def test_audit_trail_names_the_author_and_the_reviewer(
    admin_client, database, upload_visit, administrator, worker, visit
):
    await cancel_visit(admin_client, visit)
    await upload_visit()

    await decide_actions(admin_client, "accept")

    assert database.get_row(AuditEvent, entity="note").actor_id == worker.id
    assert [row.actor_id for row in database.list_rows(AuditEvent, action="accept")] == [
        administrator.id
    ] * 5


async def test_accepted_check_in_does_not_replace_an_existing_one(
    worker_client, admin_client, database, visit
):
    await post_check_in(
        worker_client, visit, build_gps_evidence(400), device_at=build_instant("08:50")
    )
    await post_check_in(worker_client, visit)

    assert (await decide_actions(admin_client, "accept")).status_code == 204

    assert database.reload_row(visit).check_in_at == build_instant("09:00")


async def test_accepted_task_does_not_replace_a_later_outcome(
    worker_client, admin_client, database, factory, visit
):
    task = factory.create_task(visit)
    await post_task(
        worker_client, task, "not_done", reason="Asleep", device_at=build_instant("08:50")
    )
    await post_check_in(worker_client, visit)
    await post_task(worker_client, task)

    assert (await decide_actions(admin_client, "accept")).status_code == 204

    assert database.reload_row(task).status == "done"


async def test_note_with_a_nul_can_be_accepted(worker_client, admin_client, database, visit):
    await post_note(worker_client, visit, "Fell\x00 at 9")

    await decide_actions(admin_client, "accept")

    assert database.get_row(Note).body == "Fell\N{REPLACEMENT CHARACTER} at 9"


async def test_note_with_a_reused_client_id_can_be_accepted(
    worker_client, admin_client, database, visit
):
    client_id = uuid4()
    for body in ("First", "Second"):
        await post_note(worker_client, visit, body, client_id=client_id)

    await decide_actions(admin_client, "accept")

    assert {note.body for note in database.list_rows(Note)} == {"First", "Second"}


async def test_one_invalid_action_stops_the_whole_acceptance(
    worker_client, admin_client, database, visit
):
    await cancel_visit(admin_client, visit)
    for body in ("Valid", ""):
        await post_note(worker_client, visit, body)
    ids = await list_pending_ids(admin_client)

    response = await decide_actions(admin_client, "accept")

    assert get_error(response) == (409, "action_not_acceptable")
    assert response.json()["details"] == {"id": ids[1], "cause": "validation_failed"}
    assert (await list_pending_ids(admin_client), database.list_rows(Note)) == (ids, [])


async def test_dismissing_keeps_the_actions_and_tells_the_author(
    admin_client, database, upload_visit, worker, visit
):
    await cancel_visit(admin_client, visit)
    await upload_visit()

    await decide_actions(admin_client, "dismiss", reason="Wrong person")

    items = (await fetch_json(admin_client, "/admin/rejected-actions", status="dismissed"))["items"]
    assert [(item["decided_by_name"], item["dismissal_reason"]) for item in items] == [
        ("Priya Shah", "Wrong person")
    ] * 5
    assert "Wrong person" in database.get_row(Alert, worker_id=worker.id, type="flag_followup").body
    assert (database.list_rows(Administration), list_open_causes(database)) == ([], [])


async def test_follow_up_stays_open_until_every_action_is_decided(
    admin_client, database, upload_visit, visit
):
    await cancel_visit(admin_client, visit)
    await upload_visit()

    await decide_actions(admin_client, "accept", (await list_pending_ids(admin_client))[:1])

    assert list_open_causes(database) == ["rejected_actions"]


async def test_two_reviewers_cannot_both_decide(admin_client, database, upload_visit, visit):
    await cancel_visit(admin_client, visit)
    await upload_visit()
    ids = await list_pending_ids(admin_client)

    responses = await asyncio.gather(
        *(decide_actions(admin_client, "accept", ids) for _ in range(2))
    )

    assert sorted(response.status_code for response in responses) == [204, 409]
    assert len(database.list_rows(Administration)) == 1


async def test_accepted_no_access_report_is_a_note_and_leaves_the_visit_cancelled(
    worker_client, admin_client, database, visit
):
    await cancel_visit(admin_client, visit)
    await post_no_access(worker_client, visit, "Curtains closed")

    assert (await decide_actions(admin_client, "accept")).status_code == 204

    assert database.get_row(Note).body == "Curtains closed"
    assert database.reload_row(visit).status == "cancelled"


async def test_accepted_no_access_report_does_not_alert_an_admin_again(
    worker_client, admin_client, administrator, database, visit
):
    await patch_visit(admin_client, visit, worker_id=None)
    await post_no_access(worker_client, visit)

    await decide_actions(admin_client, "accept")

    titles = [alert.title for alert in database.list_rows(Alert, worker_id=administrator.id)]
    assert titles.count("No answer") == 1


async def test_accepted_given_is_not_checked_against_its_own_correction(
    worker_client, admin_client, database, factory, service_user, visit
):
    medication = factory.create_medication(service_user, min_interval_minutes=240)
    client_id = uuid4()
    await cancel_visit(admin_client, visit)
    await post_dose(worker_client, visit, medication, client_id=client_id)
    await post_dose(
        worker_client, visit, medication, reason="With food", superseded_administration_id=client_id
    )

    await decide_actions(admin_client, "accept")

    assert [row.flag_causes for row in database.list_rows(Administration)] == [[], []]


async def test_accepted_check_out_completes_a_visit_that_was_cancelled_in_progress(
    worker_client, admin_client, clock, database, visit
):
    await post_check_in(worker_client, visit)
    await cancel_visit(admin_client, visit)
    clock.set_time(build_instant("10:00"))
    await post_check_out(worker_client, visit, device_at=build_instant("09:25"))

    await decide_actions(admin_client, "accept")

    row = database.reload_row(visit)
    assert (row.status, row.check_out_at) == ("completed", build_instant("09:25"))


async def test_accepted_check_in_is_never_after_the_check_out(
    worker_client, admin_client, clock, database, visit
):
    clock.set_time(build_instant("10:00"))
    await post_check_out(worker_client, visit, device_at=build_instant("09:25"))
    await post_check_in(worker_client, visit, device_at=build_instant("09:40"))

    assert (await decide_actions(admin_client, "accept")).status_code == 204

    assert database.reload_row(visit).check_in_at is None
