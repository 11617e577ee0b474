import pytest


@pytest.fixture
def schedule_body(service_user, worker):
    return {
        "service_user_id": service_user.id,
        "description": "Lunch call",
        "days_of_week": [1, 2, 3, 4, 5, 6, 7],
        "start_time": "12:00",
        "duration_min": 30,
        "default_worker_id": worker.id,
        "task_titles": ["Prepare lunch"],
    }


@pytest.fixture
async def schedule(admin_client, schedule_body):
    response = await admin_client.post("/admin/schedules", json=schedule_body)
    return response.raise_for_status().json()
