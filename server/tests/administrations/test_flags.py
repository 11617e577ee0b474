from datetime import time, timedelta

import pytest

from homeround.follow_ups.models import FollowUp
from tests.administrations.support import (
    get_todays_cell,
    get_visit,
    post_administration,
    post_correction,
)
from tests.doses.builders import TOMORROW, YESTERDAY, parse_local

PRN_FIELDS = {"due_at": None, "reason": "Knee pain", "unit_count": 2}


@pytest.fixture
def paracetamol(factory, service_user):
    return factory.create_medication(
        service_user,
        name="Paracetamol",
        frequency="prn",
        times=[],
        min_interval_minutes=240,
        max_doses_24h=2,
        ingredient_group="paracetamol",
    )


@pytest.mark.parametrize(
    ("tap_time", "expected_causes"), [("13:05", ["interval_violation"]), ("13:35", [])]
)
async def test_given_inside_the_interval_is_saved_and_flagged(
    worker_client, visit, paracetamol, factory, clock, database, tap_time, expected_causes
):
    factory.create_administration(visit, paracetamol, due_at=None, occurred_at=parse_local("09:35"))
    clock.set_time(parse_local(tap_time))

    body = (await post_administration(worker_client, visit, paracetamol, **PRN_FIELDS)).json()

    assert (body["flagged"], body["flag_causes"]) == (bool(expected_causes), expected_causes)
    assert len(database.list_rows(FollowUp, cause="flagged_dose")) == len(expected_causes)


async def test_given_over_the_rolling_daily_limit_is_flagged(
    worker_client, visit, paracetamol, factory
):
    for clock_time in ("09:01", "20:00"):
        occurred_at = parse_local(clock_time, YESTERDAY)
        factory.create_administration(visit, paracetamol, due_at=None, occurred_at=occurred_at)

    response = await post_administration(worker_client, visit, paracetamol, **PRN_FIELDS)

    assert response.json()["flag_causes"] == ["daily_limit_violation"]


async def test_scheduled_dose_takes_the_limits_of_its_ingredient_group(
    worker_client, visit, paracetamol, factory, service_user
):
    co_codamol = factory.create_medication(service_user, ingredient_group="paracetamol")
    await post_administration(worker_client, visit, paracetamol, **PRN_FIELDS)

    response = await post_administration(worker_client, visit, co_codamol)

    assert response.json()["flag_causes"] == ["interval_violation"]


async def test_interval_counts_the_givens_of_a_replaced_medication(
    worker_client, visit, factory, service_user
):
    old = factory.create_medication(service_user, times=[time(8)], stopped_at=parse_local("08:30"))
    factory.create_administration(
        visit, old, due_at=parse_local("08:00"), occurred_at=parse_local("08:05")
    )
    new = factory.create_medication(
        service_user, lineage_id=old.lineage_id, min_interval_minutes=240
    )

    response = await post_administration(worker_client, visit, new)

    assert response.json()["flag_causes"] == ["interval_violation"]


async def test_withdrawn_given_does_not_count_towards_limits(worker_client, visit, paracetamol):
    first = (await post_administration(worker_client, visit, paracetamol, **PRN_FIELDS)).json()
    await post_correction(worker_client, first, is_voided=True)

    response = await post_administration(worker_client, visit, paracetamol, **PRN_FIELDS)

    assert response.json()["flag_causes"] == []


async def test_correction_is_not_checked_against_its_original(worker_client, visit, paracetamol):
    first = (await post_administration(worker_client, visit, paracetamol, **PRN_FIELDS)).json()

    response = await post_correction(worker_client, first, unit_count=1)

    assert response.json()["flag_causes"] == []


async def test_given_after_a_stop_is_saved_and_flagged(worker_client, visit, factory, service_user):
    medication = factory.create_medication(service_user, stopped_at=parse_local("07:00", YESTERDAY))

    response = await post_administration(worker_client, visit, medication)

    assert response.json()["flag_causes"] == ["medication_stopped"]
    assert (await get_todays_cell(worker_client, service_user))["outcome_code"] == "G"


async def test_given_before_a_stop_and_uploaded_after_it_is_not_flagged(
    worker_client, visit, factory, service_user, clock
):
    medication = factory.create_medication(service_user, stopped_at=parse_local("12:00"))
    clock.set_time(parse_local("14:00"))

    response = await post_administration(
        worker_client, visit, medication, device_at=parse_local("09:10")
    )

    assert response.json()["flagged"] is False


async def test_dose_of_another_day_is_saved_and_flagged(worker_client, visit, medication):
    due_at = parse_local("09:00", TOMORROW)

    response = await post_administration(worker_client, visit, medication, due_at=due_at)

    assert response.json()["flag_causes"] == ["not_due"]


async def test_visit_carries_the_last_effective_given_however_old(
    worker_client, visit, paracetamol, factory, clock
):
    def create_given(days_ago, **values):
        occurred_at = clock.get_time() - timedelta(days=days_ago)
        return factory.create_administration(
            visit, paracetamol, due_at=None, occurred_at=occurred_at, **values
        )

    create_given(50)
    expected = create_given(40)
    create_given(30, superseded_administration_id=create_given(30).id, is_voided=True)

    [given] = (await get_visit(worker_client, visit))["recent_givens"]

    assert given["administration_id"] == str(expected.id)


async def test_given_entered_again_after_a_rejection_is_counted_once(
    worker_client, visit, paracetamol
):
    await post_administration(worker_client, visit, paracetamol, due_at=None)

    response = await post_administration(worker_client, visit, paracetamol, **PRN_FIELDS)

    assert response.json()["flag_causes"] == []


async def test_rejected_given_of_another_visit_counts_towards_limits(
    worker_client, visit, paracetamol, factory, service_user, worker
):
    cancelled_visit = factory.create_visit(service_user, worker, status="cancelled")
    await post_administration(worker_client, cancelled_visit, paracetamol, **PRN_FIELDS)

    response = await post_administration(worker_client, visit, paracetamol, **PRN_FIELDS)

    assert response.json()["flag_causes"] == ["interval_violation"]
