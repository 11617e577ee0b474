import asyncio

import pytest

from homeround.audit.models import AuditEvent
from homeround.follow_ups.models import FollowUp
from homeround.late_entries.models import LateEntry
from tests.administrations.support import (
    get_todays_cell,
    get_visit,
    post_administration,
    post_correction,
)
from tests.doses.builders import TOMORROW, parse_local


@pytest.fixture
async def original(worker_client, visit, medication):
    return (await post_administration(worker_client, visit, medication)).json()


@pytest.fixture
def completed_visit(visit, original, database):
    database.update_row(visit, status="completed", check_out_at=parse_local("09:30"))
    return visit


async def test_correction_appends_and_keeps_the_time_of_care(
    worker_client, original, service_user, clock
):
    clock.set_time(parse_local("09:20"))

    await post_correction(worker_client, original, outcome="refused")

    cell = await get_todays_cell(worker_client, service_user)
    assert (cell["outcome_code"], cell["has_conflict"]) == ("R", False)
    assert [
        (r["outcome"], r["is_superseded"], r["occurred_at"]) for r in cell["administrations"]
    ] == [
        ("given", True, original["occurred_at"]),
        ("refused", False, original["occurred_at"]),
    ]


async def test_audit_event_holds_the_original_value(worker_client, original, database):
    await post_correction(worker_client, original, outcome="refused")

    event = database.get_row(AuditEvent, action="correct")
    assert (event.old_values["outcome"], event.new_values["outcome"]) == ("given", "refused")


async def test_correction_needs_a_reason(worker_client, original):
    assert (await post_correction(worker_client, original, reason=None)).status_code == 422


async def test_correction_cannot_move_a_record_to_another_dose(worker_client, original):
    response = await post_correction(worker_client, original, due_at=parse_local("09:00", TOMORROW))

    assert response.status_code == 422


async def test_withdrawal_makes_the_dose_due_again(worker_client, original, visit):
    await post_correction(worker_client, original, is_voided=True)

    [dose] = (await get_visit(worker_client, visit))["doses"]
    assert (dose["administration"], dose["is_responsible"]) == (None, True)


async def test_dose_withdrawn_after_check_out_can_be_recorded_again(
    worker_client, original, completed_visit, medication, clock
):
    clock.set_time(parse_local("10:00"))
    await post_correction(worker_client, original, is_voided=True)

    response = await post_administration(worker_client, completed_visit, medication)

    assert response.status_code == 200


async def test_row_is_superseded_once(worker_client, original):
    responses = await asyncio.gather(
        *(post_correction(worker_client, original, outcome="refused") for _ in range(3))
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


@pytest.mark.parametrize(
    ("tap_time", "expected_code"), [("09:00", None), ("09:01", "correction_window_closed")]
)
async def test_author_has_24_hours_measured_at_the_tap(
    worker_client, original, completed_visit, clock, tap_time, expected_code
):
    clock.set_time(parse_local("15:00", TOMORROW))

    response = await post_correction(
        worker_client, original, outcome="refused", device_at=parse_local(tap_time, TOMORROW)
    )

    assert response.json().get("code") == expected_code


async def test_late_correction_with_an_unverified_time_opens_a_follow_up(
    worker_client, original, clock, database
):
    clock.set_time(parse_local("15:00", TOMORROW))

    response = await post_correction(
        worker_client, original, outcome="refused", device_at=parse_local("23:00", TOMORROW)
    )

    assert response.status_code == 200
    assert database.get_row(FollowUp).cause == "time_unverified"


async def test_worker_cannot_correct_another_authors_record(
    worker_client, visit, medication, factory
):
    row = factory.create_administration(visit, medication, recorded_by=factory.create_worker().id)

    response = await post_administration(
        worker_client, visit, medication, superseded_administration_id=row.id, reason="Wrong"
    )

    assert response.json()["code"] == "correction_not_allowed"


async def test_admin_corrects_after_24_hours_visibly(
    admin_client, worker_client, original, completed_visit, service_user, clock, database
):
    clock.set_time(parse_local("15:00", TOMORROW))

    await admin_client.post(
        f"/admin/administrations/{original['id']}/correct",
        json={"outcome": "refused", "reason": "Grace rang: tablet found on the table"},
    )

    cell = await get_todays_cell(worker_client, service_user)
    correction = cell["administrations"][-1]
    assert (cell["outcome_code"], correction["recorded_by_name"]) == ("R", "Grace Okafor")
    assert correction["late_entry"]["entered_by_name"] == "Priya Shah"
    assert database.get_row(LateEntry).kind == "correction"
