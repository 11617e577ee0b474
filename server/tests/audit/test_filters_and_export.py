from datetime import timedelta

import pytest

from homeround.audit import csv_export
from tests.exports.support import parse_csv_response


@pytest.fixture(autouse=True)
async def events(admin_client, worker_client, worker, service_user, visit, clock):
    await admin_client.patch(f"/admin/workers/{worker.id}", json={"role": "coordinator"})
    await admin_client.get(f"/service-users/{service_user.id}/mar")
    clock.advance_time(hours=2)
    device_at = clock.get_time() - timedelta(hours=2)
    await worker_client.post_action(
        "/notes", visit_id=visit.id, body="Slept well", device_at=device_at
    )


async def list_actions(client, **filters):
    response = await client.get("/admin/audit-events", params=filters)
    return [event["action"] for event in response.raise_for_status().json()["items"]]


async def test_service_user_filter(admin_client, service_user):
    assert await list_actions(admin_client, service_user_id=str(service_user.id)) == [
        "create",
        "read_mar",
    ]


async def test_visit_filter(admin_client, visit):
    assert await list_actions(admin_client, visit_id=str(visit.id)) == ["create"]


async def test_worker_filter_includes_changes_to_their_account(admin_client, worker):
    assert await list_actions(admin_client, worker_id=str(worker.id)) == ["create", "update"]


@pytest.mark.parametrize(
    ("event_kind", "expected"),
    [("change", ["create", "update"]), ("access", ["read_mar"]), ("time_marked", ["create"])],
)
async def test_kind_filter(admin_client, event_kind, expected):
    assert await list_actions(admin_client, event_kind=event_kind) == expected


async def test_csv_row_has_words_and_all_three_times(admin_client, visit):
    response = await admin_client.get(f"/admin/audit-events.csv?visit_id={visit.id}")
    assert parse_csv_response(response)[-1] == {
        "Received": "2027-01-15 11:00:00",
        "Who": "Grace Okafor",
        "What": "Added a note",
        "Service user": "Margaret Ellis",
        "Visit": "2027-01-15 09:00:00",
        "Details": "Text: Slept well",
        "Time of care": "2027-01-15 09:00:00",
        "Phone's clock": "2027-01-15 09:00:00",
        "Time marks": "Sent later",
    }


async def test_csv_has_every_page_and_its_own_event(admin_client, monkeypatch):
    monkeypatch.setattr(csv_export, "PAGE_SIZE", 1)
    rows = parse_csv_response(await admin_client.get("/admin/audit-events.csv"))
    assert [row["What"] for row in rows] == [
        "Downloaded the audit trail",
        "Added a note",
        "Accessed the MAR chart",
        "Changed the account of Grace Okafor",
    ]


@pytest.mark.parametrize("path", ["/admin/audit-events", "/admin/audit-events.csv"])
async def test_care_worker_is_forbidden(create_client, factory, path):
    assert (await create_client(factory.create_worker()).get(path)).status_code == 403


async def test_other_organisation_sees_no_events(create_client, other_factory):
    client = create_client(other_factory.create_worker(role="administrator"))
    assert await list_actions(client) == []
