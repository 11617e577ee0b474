import pytest

from homeround.visits.models import Visit


@pytest.fixture
async def schedule(admin_client, service_user, worker):
    """A daily visit at 10:00, generated from today."""
    body = {
        "service_user_id": service_user.id,
        "description": "Morning call",
        "days_of_week": [1, 2, 3, 4, 5, 6, 7],
        "start_time": "10:00",
        "duration_min": 30,
        "default_worker_id": worker.id,
    }
    return (await admin_client.post("/admin/schedules", json=body)).raise_for_status().json()


@pytest.fixture
def list_visits(database, service_user):
    return lambda status: database.list_rows(
        Visit, service_user_id=service_user.id, status=status, order_by=Visit.planned_start
    )
