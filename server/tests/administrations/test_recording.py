import asyncio

import pytest

from homeround.administrations.models import Administration
from homeround.alerts.models import Alert
from homeround.audit.models import AuditEvent
from homeround.follow_ups.models import FollowUp
from tests.administrations.support import (
    create_started_visit,
    get_todays_cell,
    get_visit,
    post_administration,
)
from tests.doses.builders import parse_local


async def test_given_shows_on_the_dose_and_the_mar(worker_client, visit, medication, service_user):
    administration = (await post_administration(worker_client, visit, medication)).json()

    [dose] = (await get_visit(worker_client, visit))["doses"]
    assert dose["administration"] == administration
    assert administration["recorded_by_name"] == "Grace Okafor"
    assert (await get_todays_cell(worker_client, service_user))["outcome_code"] == "G"


async def test_routine_given_is_audited_and_opens_no_follow_up(
    worker_client, visit, medication, database, worker
):
    await post_administration(worker_client, visit, medication)

    event = database.get_row(AuditEvent, entity="med_administration")
    assert (event.actor_id, event.new_values["outcome"]) == (worker.id, "given")
    assert database.list_rows(FollowUp) == []


async def test_delayed_upload_keeps_the_time_of_care(worker_client, visit, medication, clock):
    clock.set_time(parse_local("14:00"))

    response = await post_administration(
        worker_client, visit, medication, device_at=parse_local("09:12")
    )

    assert response.json()["occurred_at"] == "2027-01-15T09:12:00Z"
    assert response.json()["recorded_at"] == "2027-01-15T14:00:00Z"


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"outcome": "refused"}, "validation_failed"),
        ({"outcome": "missed", "reason": " no "}, "validation_failed"),
        ({"outcome": "not_required", "reason": ""}, "validation_failed"),
        ({"is_voided": True, "reason": "In error"}, "validation_failed"),
        ({"unit_count": 0}, "validation_failed"),
        ({"due_at": None}, "invalid_dose"),
        ({"due_at": parse_local("09:01")}, "invalid_dose"),
    ],
)
async def test_invalid_entry_is_rejected(
    worker_client, visit, medication, database, fields, expected_code
):
    response = await post_administration(worker_client, visit, medication, **fields)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)
    assert database.list_rows(Administration) == []


async def test_entry_before_check_in_is_rejected(worker_client, visit, medication, database):
    database.update_row(visit, status="scheduled", check_in_at=None)

    response = await post_administration(worker_client, visit, medication)

    assert response.json()["code"] == "visit_not_in_progress"


@pytest.mark.parametrize(("tap_time", "expected_status"), [("09:20", 200), ("09:40", 409)])
async def test_completed_visit_takes_only_care_from_before_check_out(
    worker_client, visit, medication, database, clock, tap_time, expected_status
):
    database.update_row(visit, status="completed", check_out_at=parse_local("09:30"))
    clock.set_time(parse_local("14:00"))

    response = await post_administration(
        worker_client, visit, medication, device_at=parse_local(tap_time)
    )

    assert response.status_code == expected_status


async def test_medication_of_another_service_user_is_not_found(
    worker_client, visit, factory, worker
):
    neighbour = factory.create_service_user(full_name="Arthur Penhale")
    factory.create_visit(neighbour, worker)

    response = await post_administration(worker_client, visit, factory.create_medication(neighbour))

    assert response.status_code == 404


async def test_flag_alerts_an_admin(worker_client, visit, medication, database, administrator):
    await post_administration(
        worker_client, visit, medication, outcome="refused", reason="Feeling sick", flagged=True
    )

    alert = database.get_row(Alert, worker_id=administrator.id)
    assert alert.type == "flag_followup"
    assert alert.body == (
        "Margaret Ellis: Amlodipine. Refused at 09:00, recorded by Grace Okafor."
        " Reason: Feeling sick"
    )


async def test_concurrent_givens_by_two_workers_are_both_kept_and_followed_up(
    worker_client, visit, medication, factory, service_user, create_client, database
):
    colleague = factory.create_worker()
    other_visit = create_started_visit(factory, service_user, colleague)

    await asyncio.gather(
        post_administration(worker_client, visit, medication),
        post_administration(create_client(colleague), other_visit, medication),
    )

    cell = await get_todays_cell(worker_client, service_user)
    assert (len(cell["administrations"]), cell["has_conflict"]) == (2, True)
    assert database.get_row(FollowUp).cause == "conflicting_dose_records"


async def test_given_after_a_refusal_is_an_ordinary_second_offer(
    worker_client, visit, medication, service_user, database
):
    await post_administration(worker_client, visit, medication, outcome="refused", reason="Asleep")
    await post_administration(worker_client, visit, medication)

    assert (await get_todays_cell(worker_client, service_user))["outcome_code"] == "G"
    assert database.list_rows(FollowUp) == []


@pytest.mark.parametrize(
    ("fields", "expected_entry_count"),
    [
        ({"reason": "Knee pain", "unit_count": 2}, 1),
        ({"reason": "Pain"}, 0),
        ({"unit_count": 2}, 0),
    ],
)
async def test_prn_entry_needs_a_reason_and_a_unit_count(
    worker_client, visit, factory, service_user, fields, expected_entry_count
):
    medication = factory.create_medication(service_user, frequency="prn", times=[])

    await post_administration(worker_client, visit, medication, due_at=None, **fields)

    entries = (await get_visit(worker_client, visit))["prn_administrations"]
    assert len(entries) == expected_entry_count
