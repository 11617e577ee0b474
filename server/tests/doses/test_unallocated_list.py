"""The organisation's list, whose service users an SQL query preselects."""

from datetime import UTC, datetime, time, timedelta

import pytest


async def list_due_times(client, local_date="2027-01-15"):
    response = await client.get("/admin/unallocated-doses", params={"date": local_date})
    return [dose["due_at"] for dose in response.raise_for_status().json()["items"]]


@pytest.mark.parametrize(
    ("start_offset_minutes", "expected_count"), [(-91, 1), (-90, 0), (60, 0), (61, 1)]
)
async def test_dose_is_listed_once_no_visit_is_within_an_hour(
    admin_client, factory, service_user, clock, start_offset_minutes, expected_count
):
    factory.create_medication(service_user)
    planned_start = clock.get_time() + timedelta(minutes=start_offset_minutes)
    factory.create_visit(service_user, planned_start=planned_start)

    assert len(await list_due_times(admin_client)) == expected_count


@pytest.mark.parametrize(
    "values", [{"status": "cancelled"}, {"status": "completed", "frozen_doses": []}]
)
async def test_dose_is_listed_if_its_nearby_visit_cannot_take_it(
    admin_client, factory, service_user, values
):
    factory.create_medication(service_user)
    factory.create_visit(service_user, **values)

    assert await list_due_times(admin_client) == ["2027-01-15T09:00:00Z"]


async def test_dose_of_a_one_day_course_is_listed(admin_client, factory, service_user, clock):
    today = clock.get_time().date()
    factory.create_medication(service_user, start_date=today, end_date=today)

    assert await list_due_times(admin_client) == ["2027-01-15T09:00:00Z"]


async def test_repeated_clock_time_is_measured_from_its_first_occurrence(
    admin_client, factory, service_user
):
    factory.create_medication(service_user, times=[time(1, 30)])
    factory.create_visit(service_user, planned_start=datetime(2027, 10, 31, 2, tzinfo=UTC))

    assert await list_due_times(admin_client, "2027-10-31") == ["2027-10-31T00:30:00Z"]


async def test_every_batch_of_service_users_is_listed(admin_client, factory, monkeypatch):
    monkeypatch.setattr("homeround.doses.unallocated.HISTORY_BATCH_SIZE", 2)
    for _ in range(3):
        factory.create_medication(factory.create_service_user())

    assert len(await list_due_times(admin_client)) == 3
