import pytest

from homeround.audit.models import AuditEvent


async def update_settings(client, **changes):
    return await client.patch("/admin/organisation", json=changes)


async def get_checklist(client):
    return (await client.get("/admin/organisation/setup-checklist")).json()


async def test_settings_reach_the_worker(admin_client, worker_client):
    changes = {"checkin_method": "qr", "geofence_m": 200, "office_phone": "01943 496000"}

    await update_settings(admin_client, **changes)

    assert changes.items() <= (await worker_client.get("/me")).json()["organisation"].items()


async def test_change_is_audited(admin_client, database):
    await update_settings(admin_client, geofence_m=200)

    assert database.get_row(AuditEvent, entity="organisation").old_values == {"geofence_m": 150}


@pytest.mark.parametrize(
    "changes",
    [
        {"geofence_m": 0},
        {"geofence_m": None},
        {"checkin_method": "manual"},
        {"mar_flag_roles": ["care_worker"]},
        {"office_phone": "reception"},
    ],
)
async def test_invalid_setting_is_rejected(admin_client, changes):
    assert (await update_settings(admin_client, **changes)).status_code == 422


async def test_stale_edit_is_a_conflict(admin_client):
    await update_settings(admin_client, geofence_m=200, expected_version=1)

    response = await update_settings(admin_client, geofence_m=300, expected_version=1)

    assert response.json()["code"] == "edit_conflict"


async def test_coordinator_cannot_change_settings(create_client, factory):
    client = create_client(factory.create_worker(role="coordinator"))

    assert (await update_settings(client, geofence_m=200)).status_code == 403


async def test_checklist_of_a_new_organisation_is_incomplete(admin_client):
    assert set((await get_checklist(admin_client)).values()) == {False}


async def test_checklist_is_complete_after_set_up(admin_client, visit):
    await update_settings(admin_client, office_phone="01943 496000", allow_manual_checkin=False)

    assert set((await get_checklist(admin_client)).values()) == {True}
