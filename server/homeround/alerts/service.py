from collections.abc import Iterable
from uuid import UUID, uuid4

from homeround.alerts.enums import AlertType
from homeround.alerts.models import Alert
from homeround.core.context import ServiceContext
from homeround.events.service import publish_event


async def send_alert(
    context: ServiceContext,
    worker_ids: Iterable[UUID],
    alert_type: AlertType,
    *,
    title: str,
    body: str,
    visit_id: UUID | None = None,
    service_user_id: UUID | None = None,
) -> None:
    """Create one alert for each worker. Users read `title` and `body` as they are."""
    for worker_id in set(worker_ids):
        alert = Alert(
            id=uuid4(),
            org_id=context.org_id,
            worker_id=worker_id,
            type=alert_type,
            title=title,
            body=body,
            visit_id=visit_id,
            service_user_id=service_user_id,
            created_at=context.now,
        )
        context.session.add(alert)
        await publish_event(context, "alert", alert.id, [worker_id])
