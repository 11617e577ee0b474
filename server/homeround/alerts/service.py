from collections.abc import Iterable
from uuid import UUID, uuid4

from sqlalchemy import Uuid, bindparam, func, insert
from sqlalchemy.dialects.postgresql import ARRAY

from homeround.alerts.enums import AlertType
from homeround.alerts.models import Alert
from homeround.core.context import ServiceContext
from homeround.events.schemas import EventEnvelope
from homeround.events.service import publish_envelopes

# One statement inserts a row for each pair of array elements.
INSERT_ALERTS = (
    insert(Alert)
    .values(
        id=func.unnest(bindparam("ids", type_=ARRAY(Uuid))),
        worker_id=func.unnest(bindparam("worker_ids", type_=ARRAY(Uuid))),
    )
    .inline()
    .execution_options(dml_strategy="raw")
)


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
    worker_id_by_alert_id = {uuid4(): worker_id for worker_id in set(worker_ids)}
    if not worker_id_by_alert_id:
        return
    values = {
        "ids": list(worker_id_by_alert_id),
        "worker_ids": list(worker_id_by_alert_id.values()),
        "org_id": context.org_id,
        "type": alert_type,
        "title": title,
        "body": body,
        "visit_id": visit_id,
        "service_user_id": service_user_id,
        "other_service_user_ids": list(set(named_service_user_ids) - {service_user_id}),
        "created_at": context.now,
    }
    # The rows that the alerts refer to may be pending.
    await context.session.flush()
    await context.session.execute(INSERT_ALERTS, values)
    envelopes = (
        EventEnvelope(org_id=context.org_id, worker_ids=[worker_id], type="alert", id=alert_id)
        for alert_id, worker_id in worker_id_by_alert_id.items()
    )
    await publish_envelopes(context, envelopes)
