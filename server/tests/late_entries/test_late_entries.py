import pytest

from homeround.audit.models import AuditEvent
from tests.visits.support import (
    build_instant,
    cancel_visit,
    fetch_json,
    format_instant,
    get_error,
    list_mar_codes,
    list_open_causes,
    post_check_in,
    post_check_out,
    run_deadline_job,
)

EXPECTED_MARK = {"entered_by_name": "Priya Shah", "reason": "Phone was flat"}
PAPER_TIMES = {"check_in_at": build_instant("09:05"), "check_out_at": build_instant("09:35")}


@pytest.fixture
def post_late_entry(admin_client, clock, worker, visit):
    async def post_entry(**fields):
        clock.set_time(build_instant("15:00"))
        defaults = {"visit_id": visit.id, "worker_id": worker.id, "reason": "Phone was flat"}
        return await admin_client.post("/admin/late-entries", json=defaults | fields)

    return post_entry


def build_dose(medication, **fields):
    return {
        "medication_id": medication.id,
        "due_at": build_instant("09:00"),
        "outcome": "given",
        **fields,
    }


async def test_paper_visit_is_marked_wherever_it_shows(
    post_late_entry, worker_client, factory, service_user, visit
):
    await post_late_entry(
        **PAPER_TIMES,
        administrations=[build_dose(factory.create_medication(service_user))],
        tasks=[{"task_id": factory.create_task(visit).id, "status": "done"}],
        note={"body": "All well."},
    )

    body = await fetch_json(worker_client, f"/visits/{visit.id}")
    administration, [task], [note] = (
        body["doses"][0]["administration"],
        body["tasks"],
        body["notes"],
    )
    assert [item["late_entry"] for item in (body, administration, task, note)] == [
        EXPECTED_MARK
    ] * 4
    assert administration["recorded_by_name"] == note["author_name"] == "Grace Okafor"
    assert administration["occurred_at"] == body["check_in_at"] == format_instant("09:05")


async def test_paper_visit_completes_a_missed_visit(
    post_late_entry, admin_client, database, factory, job_resources, service_user
):
    medication = factory.create_medication(service_user)
    await run_deadline_job(job_resources, "14:00")

    response = await post_late_entry(**PAPER_TIMES, administrations=[build_dose(medication)])

    assert (response.json()["status"], response.json()["missed_reason"]) == ("completed", None)
    assert await list_mar_codes(admin_client, service_user) == ["G"]
    assert list_open_causes(database) == []


async def test_entry_is_listed_and_audited_under_an_admin_user(
    post_late_entry, admin_client, administrator, database, factory
):
    await post_late_entry(**PAPER_TIMES, worker_id=factory.create_worker().id)

    [item] = (await fetch_json(admin_client, "/admin/late-entries"))["items"]
    assert (item["kind"], item["worker_name"], item["entered_by_name"]) == (
        "visit_entered",
        "Tom Bright",
        "Priya Shah",
    )
    assert database.get_row(AuditEvent, action="late_entry").actor_id == administrator.id


async def test_closing_a_visit_invents_no_check_out_time(
    post_late_entry, worker_client, factory, visit
):
    factory.create_task(visit)
    await post_check_in(worker_client, visit)

    record = (await post_late_entry()).json()

    assert (record["status"], record["check_out_at"], record["late_entry"]) == (
        "completed",
        None,
        EXPECTED_MARK,
    )


async def test_note_added_to_a_completed_visit_marks_only_the_note(
    post_late_entry, worker_client, visit
):
    await post_check_in(worker_client, visit)
    await post_check_out(worker_client, visit)

    record = (await post_late_entry(note={"body": "Left the key with a neighbour."})).json()

    assert (record["late_entry"], record["notes"][0]["late_entry"]) == (None, EXPECTED_MARK)


@pytest.mark.parametrize(
    ("times", "expected_field"),
    [
        ({}, "check_in_at"),
        (PAPER_TIMES | {"check_in_at": build_instant("09:05", -2)}, "check_in_at"),
        (PAPER_TIMES | {"check_out_at": build_instant("09:00")}, "check_out_at"),
        (PAPER_TIMES | {"check_out_at": build_instant("15:01")}, "check_out_at"),
    ],
)
async def test_impossible_times_are_refused(post_late_entry, times, expected_field):
    response = await post_late_entry(**times)

    assert [error["field"] for error in response.json()["details"]["errors"]] == [expected_field]


async def test_workers_own_check_in_is_never_replaced(
    post_late_entry, worker_client, factory, visit
):
    await post_check_in(worker_client, visit)

    assert (await post_late_entry(**PAPER_TIMES)).status_code == 422
    assert (await post_late_entry(worker_id=factory.create_worker().id)).status_code == 422


async def test_invalid_dose_saves_nothing(post_late_entry, database, factory, service_user, visit):
    dose = build_dose(factory.create_medication(service_user), outcome="refused")

    response = await post_late_entry(**PAPER_TIMES, administrations=[dose])

    assert get_error(response) == (422, "validation_failed")
    assert database.reload_row(visit).status == "scheduled"


async def test_task_of_another_visit_is_not_found(post_late_entry, factory, service_user):
    task = factory.create_task(factory.create_visit(service_user))

    response = await post_late_entry(**PAPER_TIMES, tasks=[{"task_id": task.id, "status": "done"}])

    assert get_error(response) == (404, "not_found")


async def test_cancelled_visit_takes_no_late_entry(post_late_entry, admin_client, visit):
    await cancel_visit(admin_client, visit)

    assert get_error(await post_late_entry(**PAPER_TIMES)) == (409, "visit_cancelled")


async def test_list_is_paged(post_late_entry, admin_client):
    await post_late_entry(**PAPER_TIMES)
    await post_late_entry(note={"body": "All well."})

    first = await fetch_json(admin_client, "/admin/late-entries", limit=1)
    second = await fetch_json(admin_client, "/admin/late-entries", cursor=first["next_cursor"])

    assert sorted(item["kind"] for item in first["items"] + second["items"]) == [
        "records_added",
        "visit_entered",
    ]
