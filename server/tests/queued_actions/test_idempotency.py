import asyncio
from uuid import uuid4

from homeround.administrations.models import Administration
from homeround.audit.models import AuditEvent
from homeround.notes.models import Note
from homeround.queued_actions.jobs import purge_action_receipts
from homeround.queued_actions.models import ActionReceipt
from homeround.rejected_actions.models import RejectedAction
from tests.visits.support import (
    build_gps_evidence,
    build_instant,
    cancel_visit,
    format_instant,
    get_error,
    list_open_causes,
    post_check_in,
    post_dose,
    post_note,
)


async def post_concurrently(client, path, body):
    return await asyncio.gather(*(client.post(path, json=body) for _ in range(50)))


async def test_50_concurrent_copies_leave_one_row_and_one_audit_event(
    worker_client, database, queued_write
):
    responses = await post_concurrently(worker_client, *queued_write)

    assert {(response.status_code, response.text) for response in responses} == {
        (200, responses[0].text)
    }
    assert len(database.list_rows(ActionReceipt)) == len(database.list_rows(AuditEvent)) == 1
    assert database.list_rows(RejectedAction) == []


async def test_50_concurrent_rejected_copies_are_captured_once(
    worker_client, admin_client, clock, database, visit, queued_write
):
    await cancel_visit(admin_client, visit)
    clock.set_time(build_instant("11:00"))

    responses = await post_concurrently(worker_client, *queued_write)

    assert {get_error(response) for response in responses} == {(409, "visit_cancelled")}
    assert (
        len(database.list_rows(RejectedAction))
        == len(database.list_rows(AuditEvent, action="reject"))
        == 1
    )


async def test_repeat_gets_the_original_response_after_the_visit_moved_on(
    worker_client, database, factory, clock, visit, queued_write
):
    path, body = queued_write
    original = await worker_client.post(path, json=body)
    database.update_row(visit, status="cancelled", worker_id=factory.create_worker().id)
    clock.set_time(build_instant("18:00"))

    repeat = await worker_client.post(path, json=dict(reversed(body.items())))

    assert (repeat.status_code, repeat.json()) == (200, original.json())
    assert len(database.list_rows(AuditEvent)) == 1


async def test_same_client_id_with_another_body_is_a_conflict(worker_client, queued_write):
    path, body = queued_write
    await worker_client.post(path, json=body)

    response = await worker_client.post(path, json=body | {"device_at": format_instant("08:50")})

    assert get_error(response) == (409, "idempotency_conflict")


async def test_rejection_is_repeated_after_its_cause_is_gone(
    worker_client, database, organisation, visit
):
    evidence, client_id = build_gps_evidence(400), uuid4()
    original = await post_check_in(worker_client, visit, evidence, client_id=client_id)
    database.update_row(organisation, geofence_m=500)

    repeat = await post_check_in(worker_client, visit, evidence, client_id=client_id)

    assert (repeat.status_code, repeat.json()) == (422, original.json())


async def test_same_client_id_for_another_visit_is_a_conflict(
    worker_client, factory, service_user, worker, visit
):
    client_id = uuid4()
    await post_check_in(worker_client, visit, client_id=client_id)

    response = await post_check_in(
        worker_client, factory.create_visit(service_user, worker), client_id=client_id
    )

    assert get_error(response) == (409, "idempotency_conflict")


async def test_response_is_never_replayed_to_another_worker(
    worker_client, create_client, other_factory, visit
):
    client_id = uuid4()
    await post_note(worker_client, visit, client_id=client_id)

    response = await post_note(
        create_client(other_factory.create_worker()), visit, client_id=client_id
    )

    assert get_error(response) == (409, "idempotency_conflict")


async def test_repeat_after_its_receipt_was_purged_adds_no_row(
    worker_client, clock, database, factory, job_resources, service_user, worker, visit
):
    fields = {"client_id": uuid4(), "device_at": clock.get_time()}
    await post_note(worker_client, visit, **fields)
    clock.set_time(build_instant("09:00", 31))
    factory.create_visit(service_user, worker)
    await purge_action_receipts(job_resources)

    assert get_error(await post_note(worker_client, visit, **fields)) == (
        409,
        "idempotency_conflict",
    )
    assert len(database.list_rows(Note)) == 1


async def test_two_workers_giving_one_dose_at_once_are_reported_as_a_conflict(
    worker_client, create_client, database, factory, service_user, visit
):
    medication, colleague = factory.create_medication(service_user), factory.create_worker()
    colleague_visit = factory.create_visit(service_user, colleague, status="in_progress")
    await post_check_in(worker_client, visit)

    await asyncio.gather(
        post_dose(worker_client, visit, medication),
        post_dose(create_client(colleague), colleague_visit, medication),
    )

    assert len(database.list_rows(Administration)) == 2
    assert "conflicting_dose_records" in list_open_causes(database)
