import psycopg
import pytest

from homeround.events.schemas import NOTIFY_CHANNEL, EventEnvelope
from tests.visits.support import build_instant, patch_visit, post_check_in


@pytest.fixture
def receive_visit_event(settings):
    with psycopg.connect(settings.database_url, autocommit=True) as connection:
        connection.execute(f"LISTEN {NOTIFY_CHANNEL}")

        def receive_event():
            for notification in connection.notifies(timeout=30):
                envelope = EventEnvelope.model_validate_json(notification.payload)
                if envelope.type == "visit":
                    return envelope.id, set(envelope.worker_ids)
            return None

        yield receive_event


async def test_entry_reaches_only_workers_with_a_nearby_visit(
    receive_visit_event, worker_client, factory, service_user, worker, visit
):
    evening_worker = factory.create_worker()
    factory.create_visit(service_user, evening_worker, planned_start=build_instant("18:00"))
    factory.create_visit(
        service_user, factory.create_worker(), planned_start=build_instant("18:00", 7)
    )

    await post_check_in(worker_client, visit)

    assert receive_visit_event() == (visit.id, {worker.id, evening_worker.id})


async def test_reassignment_reaches_both_workers(
    receive_visit_event, admin_client, factory, worker, visit
):
    colleague = factory.create_worker()

    await patch_visit(admin_client, visit, worker_id=colleague.id)

    assert receive_visit_event() == (visit.id, {worker.id, colleague.id})
