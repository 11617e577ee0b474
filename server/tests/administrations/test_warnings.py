"""Warnings that stop a second worker repeating a dose that is missing from the record."""

import pytest

from tests.administrations.support import get_todays_cell, get_visit, post_administration
from tests.doses.builders import parse_local
from tests.visits.support import patch_visit, run_deadline_job


@pytest.fixture
def colleague(factory):
    return factory.create_worker(full_name="Tom Bright", last_synced_at=parse_local("07:00"))


@pytest.fixture
def visit(factory, service_user, colleague, medication):
    return factory.create_visit(service_user, colleague)


@pytest.fixture
def lunch_visit(factory, service_user, worker, visit):
    return factory.create_visit(service_user, worker, planned_start=parse_local("12:00"))


async def reassign_visit(admin_client, visit, worker):
    (await patch_visit(admin_client, visit, worker_id=worker.id)).raise_for_status()


@pytest.mark.parametrize(("change_time", "expected"), [("07:59", None), ("08:00", "Tom Bright")])
async def test_reassignment_warns_once_the_check_in_window_has_opened(
    admin_client, worker_client, visit, worker, clock, change_time, expected
):
    clock.set_time(parse_local(change_time))

    await reassign_visit(admin_client, visit, worker)

    [dose] = (await get_visit(worker_client, visit))["doses"]
    assert dose["possibly_given_by"] == expected


async def test_warning_ends_when_the_previous_worker_syncs(
    admin_client, worker_client, visit, worker, colleague, database
):
    await reassign_visit(admin_client, visit, worker)

    database.update_row(colleague, last_synced_at=parse_local("09:01"))

    [dose] = (await get_visit(worker_client, visit))["doses"]
    assert dose["possibly_given_by"] is None


@pytest.mark.parametrize(
    ("values", "expected"),
    [
        ({"status": "cancelled"}, "Tom Bright"),
        ({"status": "missed", "missed_reason": "no_check_in"}, "Tom Bright"),
        ({"status": "missed", "missed_reason": "no_access"}, None),
    ],
)
async def test_dose_of_a_closed_visit_warns_the_next_worker(
    worker_client, visit, lunch_visit, database, clock, values, expected
):
    database.update_row(visit, closed_at=parse_local("10:30"), **values)
    clock.set_time(parse_local("12:00"))

    [dose] = (await get_visit(worker_client, lunch_visit))["not_given_yet"]

    assert dose["possibly_given_by"] == expected


async def test_rejected_given_is_reported_on_the_dose_and_the_mar(
    admin_client, worker_client, create_client, visit, medication, worker, colleague, service_user
):
    await reassign_visit(admin_client, visit, worker)

    await post_administration(create_client(colleague), visit, medication)

    expected = {"worker_name": "Tom Bright", "occurred_at": "2027-01-15T09:00:00Z"}
    [dose] = (await get_visit(worker_client, visit))["doses"]
    cell = await get_todays_cell(worker_client, service_user)
    assert dose["reported_given"] == cell["reported_given"] == expected
    assert (cell["status"], cell["outcome_code"]) == ("reported_given", None)


async def test_move_warns_the_worker_whose_visit_gains_the_dose(
    admin_client, worker_client, factory, service_user, visit, worker
):
    next_visit = factory.create_visit(service_user, worker, planned_start=parse_local("09:45"))

    await patch_visit(
        admin_client, visit, planned_start=parse_local("15:00"), planned_end=parse_local("15:30")
    )

    [dose] = (await get_visit(worker_client, next_visit))["doses"]
    assert dose["possibly_given_by"] == "Tom Bright"


async def test_reassigned_missed_visit_names_the_worker_who_held_it(
    admin_client, worker_client, factory, job_resources, visit, lunch_visit, clock
):
    await run_deadline_job(job_resources, "10:30")
    clock.set_time(parse_local("10:45"))

    await reassign_visit(admin_client, visit, factory.create_worker(full_name="Ann Carter"))

    [dose] = (await get_visit(worker_client, lunch_visit))["not_given_yet"]
    assert dose["possibly_given_by"] == "Tom Bright"


async def test_worker_is_not_warned_about_their_own_device(
    create_client, job_resources, visit, colleague
):
    await run_deadline_job(job_resources, "10:30")

    [dose] = (await get_visit(create_client(colleague), visit))["doses"]

    assert dose["possibly_given_by"] is None
