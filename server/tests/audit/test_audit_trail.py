import pytest
from sqlalchemy import text
from sqlalchemy.exc import ProgrammingError


@pytest.fixture
async def geofence_changes(admin_client, clock):
    """Three settings changes, on 15, 16 and 17 January."""
    for geofence_m in (100, 200, 300):
        await admin_client.patch("/admin/organisation", json={"geofence_m": geofence_m})
        clock.advance_time(days=1)


def list_geofences(page):
    return [event["new_values"]["geofence_m"] for event in page["items"]]


@pytest.mark.parametrize(
    "statement",
    ["UPDATE audit_event SET action = 'read'", "DELETE FROM audit_event", "TRUNCATE audit_event"],
)
def test_even_the_owner_cannot_change_events(geofence_changes, owner_engine, statement):
    with pytest.raises(ProgrammingError, match="append-only"), owner_engine.begin() as connection:
        connection.execute(text(statement))


async def test_pages_run_from_the_newest_event(geofence_changes, admin_client):
    first_page = (await admin_client.get("/admin/audit-events?limit=2")).json()
    parameters = {"cursor": first_page["next_cursor"]}
    second_page = (await admin_client.get("/admin/audit-events", params=parameters)).json()
    assert (list_geofences(first_page), list_geofences(second_page)) == ([300, 200], [100])


async def test_date_range_is_inclusive(geofence_changes, admin_client):
    response = await admin_client.get("/admin/audit-events?from_date=2027-01-16&to_date=2027-01-16")
    assert list_geofences(response.json()) == [200]


async def test_invalid_cursor_is_a_validation_error(admin_client):
    response = await admin_client.get("/admin/audit-events?cursor=invalid")
    assert response.json()["code"] == "validation_failed"
