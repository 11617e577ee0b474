from collections.abc import Iterable
from uuid import UUID, uuid4

from homeround.alerts.enums import AlertType
from homeround.alerts.models import Alert
from homeround.core.context import ServiceContext
from homeround.events.schemas import EventEnvelope
from homeround.events.service import publish_envelopes


async def send_alert(
    context: ServiceContext,
    worker_ids: Iterable[UUID],
    alert_type: AlertType,
    *,
    title: str,
    body: str,
    visit_id: UUID | None = None,
    service_user_id: UUID | None = None,
    named_service_user_ids: Iterable[UUID] = (),
) -> None:
    """Create one alert for each worker. Users read `title` and `body` as they are.

    If they name several service users, `named_service_user_ids` must hold them all.
    """
    other_service_user_ids = list(set(named_service_user_ids) - {service_user_id})
    alerts = [
        Alert(
            id=uuid4(),
            org_id=context.org_id,
            worker_id=worker_id,
            type=alert_type,
            title=title,
            body=body,
            visit_id=visit_id,
            service_user_id=service_user_id,
            other_service_user_ids=other_service_user_ids,
            created_at=context.now,
        )
        for worker_id in set(worker_ids)
    ]
    context.session.add_all(alerts)
    await publish_envelopes(context, map(_build_envelope, alerts))


def _build_envelope(alert: Alert) -> EventEnvelope:
    return EventEnvelope(
        org_id=alert.org_id, worker_ids=[alert.worker_id], type="alert", id=alert.id
    )
