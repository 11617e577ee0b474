import pytest

from homeround.audit.models import AuditEvent
from tests.visits.support import (
    build_instant,
    cancel_visit,
    fetch_json,
    format_instant,
    get_error,
    patch_visit,
    post_check_in,
    post_task,
)


@pytest.fixture
async def task(worker_client, factory, visit):
    await post_check_in(worker_client, visit)
    return factory.create_task(visit, title="Wash")


async def test_done_task_has_its_author_and_both_times(worker_client, clock, worker, task):
    clock.set_time(build_instant("11:00"))

    body = (await post_task(worker_client, task, device_at=build_instant("09:10"))).json()

    assert (body["status"], body["completed_by"]) == ("done", str(worker.id))
    assert (body["completed_at"], body["recorded_at"]) == (
        format_instant("09:10"),
        format_instant("11:00"),
    )


@pytest.mark.parametrize("reason", [None, "", "   "])
async def test_not_done_needs_a_reason(worker_client, task, reason):
    assert get_error(await post_task(worker_client, task, "not_done", reason=reason)) == (
        422,
        "validation_failed",
    )


async def test_changed_outcome_keeps_the_old_one_in_the_audit_trail(worker_client, database, task):
    await post_task(worker_client, task)
    await post_task(worker_client, task, "not_done", reason="Declined")

    _, change = database.list_rows(
        AuditEvent, entity_id=task.id, order_by=AuditEvent.sequence_number
    )
    assert change.old_values == {"status": "done", "reason": None}
    assert change.new_values == {"status": "not_done", "reason": "Declined"}


async def test_task_needs_a_visit_in_progress(worker_client, factory, visit):
    assert get_error(await post_task(worker_client, factory.create_task(visit))) == (
        409,
        "visit_not_in_progress",
    )


async def test_task_of_a_cancelled_visit_is_rejected_as_cancelled(
    worker_client, admin_client, visit, task
):
    await cancel_visit(admin_client, visit)

    assert get_error(await post_task(worker_client, task)) == (409, "visit_cancelled")


async def test_colleague_cannot_record_the_task(create_client, factory, service_user, task):
    colleague = factory.create_worker()
    factory.create_visit(service_user, colleague)

    assert get_error(await post_task(create_client(colleague), task)) == (404, "not_found")


async def test_replacing_tasks_keeps_the_ids_of_unchanged_titles(
    admin_client, factory, visit, task
):
    factory.create_task(visit, title="Dress")

    tasks = (await patch_visit(admin_client, visit, task_titles=["Shave", "Wash"])).json()["tasks"]

    assert [item["title"] for item in tasks] == ["Shave", "Wash"]
    assert tasks[1]["id"] == str(task.id)


async def test_task_with_an_outcome_is_never_removed(admin_client, worker_client, visit, task):
    await post_task(worker_client, task)

    response = await patch_visit(admin_client, visit, task_titles=[])

    assert [item["status"] for item in response.json()["tasks"]] == ["done"]


async def test_removed_task_returns_when_an_offline_device_reports_it(
    admin_client, worker_client, visit, task
):
    await patch_visit(admin_client, visit, task_titles=[])

    await post_task(worker_client, task)

    tasks = (await fetch_json(worker_client, f"/visits/{visit.id}"))["tasks"]
    assert [(item["title"], item["status"]) for item in tasks] == [("Wash", "done")]
