from datetime import timedelta

import pytest

from dev.prepare_database import seed_database
from dev.seed import history
from dev.seed.current_visit import WORKER_EMAIL
from homeround.visits.models import Visit
from homeround.workers.models import Worker


@pytest.fixture(autouse=True)
def short_history(monkeypatch):
    monkeypatch.setattr(history, "HISTORY_PERIOD", timedelta(days=1))


@pytest.mark.parametrize("elapsed_hours", [0, 6.5, 14.9, 18, 72])
async def test_restart_at_any_time_has_a_visit_to_check_into(
    database, clock, create_client, elapsed_hours
):
    seed_database(database.engine, clock.get_time())
    clock.advance_time(hours=elapsed_hours)
    seed_database(database.engine, clock.get_time())

    worker = database.get_row(Worker, email=WORKER_EMAIL)
    visit, *_ = database.list_rows(
        Visit, worker_id=worker.id, status="scheduled", order_by=Visit.planned_start
    )
    response = await create_client(worker).post_action(
        f"/visits/{visit.id}/check-in",
        method="qr",
        qr_payload=f"care:visit-checkin:dev-{visit.service_user_id}",
    )
    assert response.json()["status"] == "in_progress"
