import pytest

from homeround.alerts.jobs import purge_old_alerts
from homeround.alerts.models import Alert


@pytest.fixture
def create_alert(factory, clock, worker):
    def create_row(title="Visit moved", **values):
        defaults = {"worker_id": worker.id, "type": "schedule_change", "body": "Now 09:20."}
        return factory.create_row(
            Alert, title=title, created_at=clock.get_time(), **defaults | values
        )

    return create_row


async def get_page(client, path="/alerts", **params):
    return (await client.get(path, params=params)).json()


async def list_titles(client, path="/alerts"):
    return [item["title"] for item in (await get_page(client, path))["items"]]


async def test_newest_alert_is_first(worker_client, clock, create_alert):
    create_alert("Older")
    clock.advance_time(minutes=1)
    create_alert("Newer")

    assert await list_titles(worker_client) == ["Newer", "Older"]


async def test_pages_cover_alerts_that_share_a_timestamp(worker_client, create_alert):
    expected_ids = sorted(str(create_alert().id) for _ in range(3))

    first = await get_page(worker_client, limit=2)
    second = await get_page(worker_client, limit=2, cursor=first["next_cursor"])

    assert sorted(item["id"] for item in first["items"] + second["items"]) == expected_ids
    assert (first["unread_count"], second["next_cursor"]) == (3, None)


async def test_administrator_lists_only_their_own_alerts(admin_client, create_alert):
    create_alert()

    assert await get_page(admin_client) == {"items": [], "next_cursor": None, "unread_count": 0}


async def test_reassigned_visit_has_no_status(
    worker_client, database, factory, visit, create_alert
):
    create_alert(visit_id=visit.id)
    assert (await get_page(worker_client))["items"][0]["visit_status"] == "scheduled"

    database.update_row(visit, worker_id=factory.create_worker().id)

    assert (await get_page(worker_client))["items"][0]["visit_status"] is None


async def test_second_read_keeps_the_first_time(worker_client, clock, database, create_alert):
    alert = create_alert()
    await worker_client.post(f"/alerts/{alert.id}/read")
    clock.advance_time(minutes=1)

    await worker_client.post(f"/alerts/{alert.id}/read")

    assert database.reload_row(alert).read_at == alert.created_at


async def test_admin_cannot_mark_a_workers_alert_read(admin_client, create_alert):
    assert (await admin_client.post(f"/alerts/{create_alert().id}/read")).status_code == 404


async def test_read_all_clears_the_unread_count(worker_client, create_alert):
    create_alert()

    await worker_client.post("/alerts/read-all")

    assert (await get_page(worker_client))["unread_count"] == 0


async def test_read_all_skips_alerts_newer_than_the_client_has(worker_client, clock, create_alert):
    shown_alert = create_alert()
    clock.advance_time(seconds=1)
    create_alert()

    await worker_client.post("/alerts/read-all", json={"created_until": shown_alert.created_at})

    assert (await get_page(worker_client))["unread_count"] == 1


async def test_general_alert_reaches_every_other_active_worker(
    admin_client, database, factory, worker
):
    factory.create_worker(active=False)

    response = await admin_client.post("/admin/alerts", json={"title": "Snow", "body": "Take care"})

    assert response.json() == {"recipient_count": 1}
    assert database.get_row(Alert, type="general").worker_id == worker.id


async def test_general_alert_can_address_one_worker(admin_client, database, factory, worker):
    factory.create_worker()
    body = {"worker_id": worker.id, "title": "Training", "body": "Monday at 14:00"}

    await admin_client.post("/admin/alerts", json=body)

    assert database.get_row(Alert).worker_id == worker.id


async def test_change_is_listed_until_it_is_read(admin_client, worker_client, create_alert):
    create_alert("Medicine stopped")
    create_alert("Snow", type="general")
    assert await list_titles(admin_client, "/admin/unread-changes") == ["Medicine stopped"]

    await worker_client.post("/alerts/read-all")

    assert await list_titles(admin_client, "/admin/unread-changes") == []


@pytest.mark.parametrize(("age_days", "expected_titles"), [(27, ["Visit moved"]), (28, [])])
async def test_unread_change_is_listed_for_28_days(
    admin_client, clock, visit, create_alert, age_days, expected_titles
):
    create_alert(visit_id=visit.id)
    clock.advance_time(days=age_days)

    assert await list_titles(admin_client, "/admin/unread-changes") == expected_titles


async def test_purge_keeps_90_days(worker_client, clock, job_resources, create_alert):
    create_alert("Older")
    clock.advance_time(days=1)
    create_alert("Newer")
    clock.advance_time(days=90)

    await purge_old_alerts(job_resources)

    assert await list_titles(worker_client) == ["Newer"]
