import pytest

from homeround.follow_ups.models import FollowUp
from tests.visits.support import (
    build_gps_evidence,
    build_instant,
    fetch_json,
    format_instant,
    get_error,
    list_open_causes,
    post_check_in,
    post_check_out,
    post_dose,
    post_task,
    run_deadline_job,
)


@pytest.fixture
async def started_visit(worker_client, visit):
    await post_check_in(worker_client, visit)
    return visit


async def fetch_checklist_version(client, visit):
    return (await fetch_json(client, f"/visits/{visit.id}"))["checklist_version"]


async def test_check_out_completes_a_visit_whose_items_all_have_outcomes(
    worker_client, clock, factory, service_user, started_visit
):
    await post_task(
        worker_client, factory.create_task(started_visit), "not_done", reason="Declined"
    )
    await post_dose(worker_client, started_visit, factory.create_medication(service_user))
    clock.set_time(build_instant("09:28"))

    body = (await post_check_out(worker_client, started_visit, build_gps_evidence(12))).json()

    assert (body["status"], body["check_out_at"], body["check_out_distance_m"]) == (
        "completed",
        format_instant("09:28"),
        12,
    )


async def test_check_out_needs_a_check_in(worker_client, visit):
    assert get_error(await post_check_out(worker_client, visit)) == (409, "visit_not_in_progress")


async def test_check_out_needs_evidence(worker_client, started_visit):
    response = await post_check_out(worker_client, started_visit, build_gps_evidence(400))

    assert get_error(response) == (422, "outside_geofence")


async def test_manual_check_out_is_always_open(worker_client, database, started_visit):
    response = await post_check_out(
        worker_client, started_visit, {"method": "manual", "reason": "Forgot at the door"}
    )

    assert response.json()["status"] == "completed"
    assert list_open_causes(database) == ["manual_check_out"]


@pytest.mark.parametrize("checklist_version", [None, "", "malformed"])
async def test_open_items_block_and_are_listed(
    worker_client, factory, service_user, started_visit, checklist_version
):
    task = factory.create_task(started_visit)
    medication = factory.create_medication(service_user)

    response = await post_check_out(
        worker_client, started_visit, checklist_version=checklist_version
    )

    assert get_error(response) == (409, "visit_incomplete")
    assert response.json()["details"] == {
        "tasks": [{"id": str(task.id), "title": "Prepare breakfast"}],
        "doses": [
            {
                "medication_id": str(medication.id),
                "due_at": "2027-01-15T09:00:00+00:00",
                "name": "Amlodipine",
            }
        ],
    }


async def test_items_unknown_to_the_device_open_a_follow_up_instead(
    worker_client, database, factory, service_user, started_visit
):
    version = await fetch_checklist_version(worker_client, started_visit)
    factory.create_task(started_visit, title="Check dressing")
    factory.create_medication(service_user)

    response = await post_check_out(worker_client, started_visit, checklist_version=version)

    assert response.json()["status"] == "completed"
    assert (
        "Amlodipine 09:00, Check dressing"
        in database.get_row(FollowUp, cause="checklist_changed").summary
    )


async def test_known_item_still_blocks_after_the_checklist_changed(
    worker_client, factory, started_visit
):
    factory.create_task(started_visit, title="Known")
    version = await fetch_checklist_version(worker_client, started_visit)
    factory.create_task(started_visit, title="Unknown")

    response = await post_check_out(worker_client, started_visit, checklist_version=version)

    assert [task["title"] for task in response.json()["details"]["tasks"]] == ["Known"]


async def test_recording_outcomes_does_not_change_the_checklist_version(
    worker_client, factory, service_user, started_visit
):
    task, medication = factory.create_task(started_visit), factory.create_medication(service_user)
    version = await fetch_checklist_version(worker_client, started_visit)

    await post_task(worker_client, task)
    await post_dose(worker_client, started_visit, medication)

    assert await fetch_checklist_version(worker_client, started_visit) == version


async def test_dose_that_a_colleague_is_to_give_does_not_block(
    worker_client, factory, service_user, started_visit
):
    factory.create_visit(service_user, factory.create_worker(), is_primary_medication_visit=True)
    factory.create_medication(service_user)

    assert (await post_check_out(worker_client, started_visit)).json()["status"] == "completed"


async def test_check_out_is_never_before_the_check_in(worker_client, started_visit):
    response = await post_check_out(
        worker_client, started_visit, device_at=build_instant("08:59:58")
    )

    assert response.json()["check_out_at"] == response.json()["check_in_at"]


@pytest.mark.parametrize(
    ("clock_time", "expected_causes"), [("09:30", []), ("10:45", ["late_check_out"])]
)
async def test_only_a_punctual_check_out_resolves_lateness(
    worker_client, database, job_resources, started_visit, clock_time, expected_causes
):
    await run_deadline_job(job_resources, "11:00")

    await post_check_out(worker_client, started_visit, device_at=build_instant(clock_time))

    assert list_open_causes(database) == expected_causes
