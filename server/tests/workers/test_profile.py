from datetime import UTC, datetime

import pytest

from homeround.audit.models import AuditEvent

LEAVE = {"entitled_days": 28, "taken_days": 2.5, "booked_days": 5}


async def test_profile_includes_the_check_in_settings(worker_client):
    organisation = (await worker_client.get("/me")).json()["organisation"]

    assert (organisation["checkin_method"], organisation["geofence_m"]) == ("either", 150)


@pytest.mark.parametrize(
    "phone",
    [
        "07700 900103",
        "07700900103",
        "+44 (0)7700 900103",
        "(0113) 496-0000 ext. 12",
        "0048 512 345 678",
        "+234 803 123 4567",
        "\u202a+44\u00a07700\u00a0900103\u202c",
    ],
)
async def test_phone_number_is_stored_as_typed(worker_client, phone):
    await worker_client.patch("/me", json={"phone": phone})

    assert (await worker_client.get("/me")).json()["phone"] == phone


@pytest.mark.parametrize("phone", ["none", "07700", "07700 900103 900103", "07700\x00900103"])
async def test_impossible_phone_number_is_rejected(worker_client, phone):
    response = await worker_client.patch("/me", json={"phone": phone})

    assert [error["field"] for error in response.json()["details"]["errors"]] == ["phone"]


async def test_empty_text_clears_only_its_own_field(worker_client, database, worker):
    database.update_row(worker, phone="07700 900103", emergency_contact="Daniel")

    profile = (await worker_client.patch("/me", json={"phone": " "})).json()

    assert (profile["phone"], profile["emergency_contact"]) == (None, "Daniel")


async def test_worker_cannot_change_their_own_role(worker_client, database, worker):
    await worker_client.patch("/me", json={"role": "administrator"})

    assert database.reload_row(worker).role == "care_worker"


async def test_edit_is_audited_with_old_and_new_values(worker_client, database):
    await worker_client.patch("/me", json={"phone": "07700 900103"})

    event = database.get_row(AuditEvent, entity="worker")
    assert (event.old_values, event.new_values) == ({"phone": None}, {"phone": "07700 900103"})


async def test_remaining_leave_counts_half_days(admin_client, worker_client, worker):
    await admin_client.put(f"/admin/workers/{worker.id}/leave-balances/2027", json=LEAVE)

    assert (await worker_client.get("/me")).json()["leave_balance"]["remaining_days"] == 20.5


async def test_leave_of_a_past_year_is_not_shown(admin_client, worker_client, worker, clock):
    await admin_client.put(f"/admin/workers/{worker.id}/leave-balances/2027", json=LEAVE)
    clock.set_time(datetime(2028, 1, 1, tzinfo=UTC))

    assert (await worker_client.get("/me")).json()["leave_balance"] is None


async def test_stale_leave_edit_is_a_conflict(admin_client, worker):
    path = f"/admin/workers/{worker.id}/leave-balances/2027"
    await admin_client.put(path, json=LEAVE)
    await admin_client.put(path, json=LEAVE | {"booked_days": 6, "expected_version": 1})

    response = await admin_client.put(path, json=LEAVE | {"expected_version": 1})

    assert response.json()["code"] == "edit_conflict"


async def test_second_first_entry_of_leave_is_a_conflict(admin_client, worker):
    path = f"/admin/workers/{worker.id}/leave-balances/2027"
    (await admin_client.put(path, json=LEAVE | {"expected_version": 0})).raise_for_status()

    response = await admin_client.put(path, json=LEAVE | {"expected_version": 0})

    assert response.json()["code"] == "edit_conflict"


async def test_admin_reads_the_leave_of_every_year(admin_client, worker):
    path = f"/admin/workers/{worker.id}/leave-balances"
    for year in (2028, 2027):
        await admin_client.put(f"{path}/{year}", json=LEAVE)

    assert [item["year"] for item in (await admin_client.get(path)).json()["items"]] == [2027, 2028]
