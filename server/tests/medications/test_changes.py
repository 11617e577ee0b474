from datetime import date, time

import pytest

from homeround.alerts.models import Alert
from homeround.audit.models import AuditEvent
from homeround.medications.models import Medication
from tests.administrations.support import (
    create_started_visit,
    get_visit,
    list_mar_rows,
    map_codes_by_day,
    post_administration,
)
from tests.doses.builders import TOMORROW, parse_local


@pytest.fixture
def post_change(admin_client):
    def post(medication_id, operation, **fields):
        path = f"/admin/medications/{medication_id}/{operation}"
        return admin_client.post(path, json={"stop_reason": "GP review", **fields})

    return post


@pytest.fixture
def create_morning_given(factory, service_user, worker):
    def create(medication, day):
        due_at = parse_local("08:00", date(2027, 1, day))
        visit = factory.create_visit(service_user, worker, planned_start=due_at, status="completed")
        factory.create_administration(visit, medication, occurred_at=due_at)

    return create


def list_dose_days(row):
    return [day for day, cell in enumerate(row["cells"], start=1) if cell["status"] != "not_due"]


async def test_stop_at_noon_keeps_the_mornings_given_and_ends_the_lunch_dose(
    post_change, create_morning_given, factory, service_user, worker, worker_client, clock
):
    medication = factory.create_medication(service_user, times=[time(8), time(12, 30)])
    create_morning_given(medication, 15)
    lunch_visit = factory.create_visit(service_user, worker, planned_start=parse_local("12:30"))
    clock.set_time(parse_local("12:00"))

    await post_change(medication.id, "stop")

    assert (await get_visit(worker_client, lunch_visit))["doses"] == []
    await worker_client.post_action(f"/visits/{lunch_visit.id}/no-access", reason="No reply")
    rows = await list_mar_rows(worker_client, service_user)
    assert [map_codes_by_day(row) for row in rows] == [{15: "G"}, {}]


async def test_time_change_keeps_ten_givens_and_adds_nothing_today(
    post_change, create_morning_given, factory, service_user, visit, worker_client, clock
):
    medication = factory.create_medication(service_user, times=[time(8)])
    for day in range(6, 16):
        create_morning_given(medication, day)
    clock.set_time(parse_local("08:30"))

    await post_change(medication.id, "replace", times=["09:00"])

    old_row, new_row = await list_mar_rows(worker_client, service_user)
    assert map_codes_by_day(old_row) == dict.fromkeys(range(6, 16), "G")
    assert (list_dose_days(old_row)[-1], list_dose_days(new_row)[0]) == (15, 16)
    todays_visit = await get_visit(worker_client, visit)
    assert todays_visit["doses"] == todays_visit["not_given_yet"] == []


async def test_dose_change_on_the_15th_leaves_the_14th_at_the_old_dose(
    post_change, create_morning_given, factory, service_user, admin_client
):
    medication = factory.create_medication(service_user, dose="20 mg", times=[time(8)])
    create_morning_given(medication, 14)

    await post_change(medication.id, "replace", dose="40 mg")

    rows = await list_mar_rows(admin_client, service_user)
    assert [(row["dose"], map_codes_by_day(row)) for row in rows] == [
        ("20 mg", {14: "G"}),
        ("40 mg", {}),
    ]


async def test_urgent_change_stops_the_old_row_now_and_starts_at_the_named_dose(
    post_change, factory, service_user, worker, worker_client
):
    medication = factory.create_medication(service_user, times=[time(8), time(12), time(18)])
    visits = [
        factory.create_visit(service_user, worker, planned_start=parse_local(start_time))
        for start_time in ("12:00", "18:00")
    ]

    response = await post_change(
        medication.id, "replace", dose="10 mg", first_due_at=parse_local("18:00")
    )

    lunch, evening = [await get_visit(worker_client, visit) for visit in visits]
    assert lunch["doses"] == lunch["not_given_yet"] == []
    assert [dose["medication_id"] for dose in evening["doses"]] == [response.json()["id"]]


async def test_change_keeps_the_cycle_of_an_interval_medication(
    post_change, factory, service_user, admin_client
):
    medication = factory.create_medication(
        service_user, frequency="interval", interval_days=7, start_date=date(2027, 1, 7)
    )

    await post_change(medication.id, "replace", dose="10 mg")

    rows = await list_mar_rows(admin_client, service_user)
    assert [list_dose_days(row) for row in rows] == [[7, 14], [21, 28]]


async def test_change_from_a_later_date_keeps_the_old_row_due_until_then(
    post_change, factory, service_user, admin_client
):
    medication = factory.create_medication(service_user)

    await post_change(medication.id, "replace", dose="10 mg", start_date="2027-01-20")

    old_row, new_row = await list_mar_rows(admin_client, service_user)
    assert (list_dose_days(old_row)[-1], list_dose_days(new_row)[0]) == (19, 20)


async def test_change_of_frequency_drops_the_fields_that_no_longer_apply(
    post_change, factory, service_user
):
    medication = factory.create_medication(service_user, frequency="weekly", days_of_week=[1])

    body = (await post_change(medication.id, "replace", frequency="prn")).json()

    assert (body["times"], body["days_of_week"], body["dose"]) == ([], None, "5 mg")


async def test_stop_also_ends_a_replacement_that_has_not_started(
    post_change, factory, service_user, admin_client
):
    medication = factory.create_medication(service_user)
    await post_change(medication.id, "replace", dose="10 mg")

    await post_change(medication.id, "stop")

    [row] = await list_mar_rows(admin_client, service_user)
    assert list_dose_days(row)[-1] == 14


@pytest.mark.parametrize(
    ("first", "second"), [("replace", "replace"), ("stop", "replace"), ("stop", "stop")]
)
async def test_second_change_to_one_row_is_a_conflict(
    post_change, factory, service_user, first, second
):
    medication = factory.create_medication(service_user)
    await post_change(medication.id, first)

    response = await post_change(medication.id, second)

    assert (response.status_code, response.json()["code"]) == (409, "medication_stopped")


@pytest.mark.parametrize(
    "fields", [{"times": []}, {"start_date": "2027-01-15"}, {"first_due_at": "2027-01-13T09:00Z"}]
)
async def test_invalid_change_leaves_the_medication_running(
    post_change, factory, service_user, database, fields
):
    medication = factory.create_medication(service_user)

    response = await post_change(medication.id, "replace", **fields)

    assert response.status_code == 422
    assert database.get_row(Medication).stopped_at is None


async def test_change_sends_each_visiting_worker_one_alert_with_both_values(
    post_change, factory, service_user, worker, visit, database
):
    factory.create_visit(service_user, worker, planned_start=parse_local("09:00", TOMORROW))
    factory.create_visit(service_user, factory.create_worker(), status="cancelled")

    await post_change(factory.create_medication(service_user).id, "replace", dose="10 mg")

    alert = database.get_row(Alert)
    assert (alert.worker_id, alert.visit_id) == (worker.id, visit.id)
    assert alert.body == (
        "Margaret Ellis: Amlodipine changes from Sat 16 Jan. Dose: now 10 mg, was 5 mg."
    )


async def test_stop_is_audited(post_change, factory, service_user, database):
    await post_change(factory.create_medication(service_user).id, "stop")

    assert database.get_row(AuditEvent, action="stop").new_values["stop_reason"] == "GP review"


async def test_stop_ends_the_unrecorded_dose_of_the_row_replaced_at_midnight(
    post_change, factory, service_user, worker, worker_client, clock
):
    old = factory.create_medication(service_user, times=[time(23, 30)])
    visit = create_started_visit(
        factory, service_user, worker, planned_start=parse_local("00:15", TOMORROW)
    )
    new_id = (await post_change(old.id, "replace", dose="10 mg")).json()["id"]
    clock.set_time(visit.planned_start)

    await post_change(new_id, "stop")

    assert (await get_visit(worker_client, visit))["doses"] == []
    response = await post_administration(worker_client, visit, old, due_at=parse_local("23:30"))
    assert response.json()["flag_causes"] == ["medication_stopped"]


async def test_stop_takes_a_reason_of_two_characters(post_change, factory, service_user):
    medication = factory.create_medication(service_user)

    assert (await post_change(medication.id, "stop", stop_reason="GP")).status_code == 200
