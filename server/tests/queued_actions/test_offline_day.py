from datetime import time
from uuid import uuid4

import pytest

from homeround.notes.models import Note
from homeround.rejected_actions.models import RejectedAction
from tests.auth.support import PASSWORD_HASH, sign_in
from tests.visits.support import (
    build_gps_evidence,
    build_instant,
    fetch_json,
    format_instant,
    get_error,
    list_mar_codes,
    list_open_causes,
    post_check_in,
    post_check_out,
    post_dose,
    post_note,
    post_task,
    run_deadline_job,
)


@pytest.fixture
def worker(factory):
    return factory.create_worker(full_name="Grace Okafor", password_hash=PASSWORD_HASH)


@pytest.fixture
async def refresh_token(client, worker):
    return (await sign_in(client, worker.email)).json()["refresh_token"]


def build_action(action_type, visit, **fields):
    body = {
        "client_id": str(uuid4()),
        "device_at": format_instant("09:00"),
        "visit_id": str(visit.id),
        **fields,
    }
    return {"type": action_type, "visit_id": str(visit.id), "body": body}


async def submit_actions(client, refresh_token, actions):
    return await client.post(
        "/auth/submit-queued-actions", json={"refresh_token": refresh_token, "actions": actions}
    )


async def disable_worker(admin_client, worker):
    await admin_client.patch(f"/admin/workers/{worker.id}", json={"active": False})


async def test_four_visits_marked_missed_are_completed_at_their_true_times(
    worker_client, database, factory, job_resources, service_user, worker
):
    hours = (9, 10, 11, 12)
    medication = factory.create_medication(service_user, times=[time(hour) for hour in hours])
    visits = [
        factory.create_visit(service_user, worker, planned_start=build_instant(f"{hour:02}:00"))
        for hour in hours
    ]
    tasks = [factory.create_task(visit) for visit in visits]
    cached_visits = (await fetch_json(worker_client, "/visits"))["items"]
    await run_deadline_job(job_resources, "14:00")
    assert {database.reload_row(visit).status for visit in visits} == {"missed"}

    for visit, task, cached_visit in zip(visits, tasks, cached_visits, strict=True):
        await post_check_in(worker_client, visit, device_at=visit.planned_start)
        await post_dose(worker_client, visit, medication, device_at=visit.planned_start)
        await post_task(worker_client, task, device_at=visit.planned_start)
        await post_check_out(
            worker_client,
            visit,
            device_at=visit.planned_end,
            checklist_version=cached_visit["checklist_version"],
        )

    for visit in map(database.reload_row, visits):
        assert (visit.status, visit.check_in_at, visit.check_out_at) == (
            "completed",
            visit.planned_start,
            visit.planned_end,
        )
    assert await list_mar_codes(worker_client, service_user) == ["G"] * 4
    assert list_open_causes(database) == []


async def test_expired_access_token_is_not_a_rejection(
    worker_client, clock, database, queued_write
):
    path, body = queued_write
    headers = {"Authorization": f"Bearer {worker_client.create_access_token()}"}
    clock.set_time(build_instant("14:00"))

    assert (await worker_client.post(path, json=body, headers=headers)).status_code == 401
    assert (await worker_client.post(path, json=body)).status_code == 200
    assert database.list_rows(RejectedAction) == []


async def test_disabled_account_is_not_a_rejection(
    worker_client, admin_client, database, worker, visit
):
    await disable_worker(admin_client, worker)

    assert get_error(await post_note(worker_client, visit)) == (403, "account_disabled")
    assert database.list_rows(RejectedAction) == []


async def test_admin_holds_every_entry_of_a_disabled_worker(
    client, admin_client, database, factory, refresh_token, worker, visit
):
    actions = [
        build_action("check_in", visit, **build_gps_evidence()),
        build_action("task", visit, status="done")
        | {"task_id": str(factory.create_task(visit).id)},
        build_action("note", visit, body="Slept well."),
    ]
    await disable_worker(admin_client, worker)

    responses = [await submit_actions(client, refresh_token, actions) for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    items = (await fetch_json(admin_client, "/admin/rejected-actions"))["items"]
    assert [(item["action_type"], item["can_accept"]) for item in items] == [
        ("check_in", True),
        ("task", True),
        ("note", True),
    ]
    assert (database.reload_row(visit).status, database.list_rows(Note)) == ("scheduled", [])


async def test_submission_skips_an_action_whose_response_was_lost(
    client, worker_client, admin_client, database, refresh_token, worker, visit
):
    action = build_action("note", visit, body="Slept well.")
    await worker_client.post("/notes", json=action["body"])
    await disable_worker(admin_client, worker)

    assert (await submit_actions(client, refresh_token, [action])).status_code == 204
    assert database.list_rows(RejectedAction) == []


async def test_submission_needs_a_valid_refresh_token(client, visit):
    response = await submit_actions(client, "invalid", [build_action("note", visit, body="Text")])

    assert get_error(response) == (401, "invalid_token")
