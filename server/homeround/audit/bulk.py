from collections.abc import Iterable, Mapping
from typing import NamedTuple
from uuid import UUID

from homeround.audit.models import AuditEvent
from homeround.core.context import ServiceContext
from homeround.database.bulk import insert_rows


class AuditedRow(NamedTuple):
    entity_id: UUID
    new_values: Mapping[str, object]
    service_user_id: UUID | None = None


async def record_audit_events(
    context: ServiceContext, entity: str, action: str, rows: Iterable[AuditedRow]
) -> None:
    """Append one event for each of `rows`."""
    common_values = {
        "org_id": context.org_id,
        "actor_id": context.actor_id,
        "entity": entity,
        "action": action,
        "at": context.now,
    }
    await insert_rows(context.session, AuditEvent, (common_values | row._asdict() for row in rows))
