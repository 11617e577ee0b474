"""Writes the audit trail, in the transaction of the change that it describes."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import insert

from homeround.audit.models import AuditEvent
from homeround.core.context import ServiceContext
from homeround.database.base import Entity, Versioned


async def record_audit_event(
    context: ServiceContext,
    *,
    entity: str,
    entity_id: UUID,
    action: str,
    old_values: Mapping[str, object] | None = None,
    new_values: Mapping[str, object] | None = None,
    service_user_id: UUID | None = None,
    visit_id: UUID | None = None,
    actor_id: UUID | None = None,
    device_at: datetime | None = None,
    occurred_at: datetime | None = None,
    time_marks: Sequence[str] = (),
) -> None:
    """Append one event. `actor_id` defaults to the actor of `context`."""
    values = {
        "org_id": context.org_id,
        "actor_id": actor_id or context.actor_id,
        "entity": entity,
        "entity_id": entity_id,
        "action": action,
        "service_user_id": service_user_id,
        "visit_id": visit_id,
        "at": context.now,
        "device_at": device_at,
        "occurred_at": occurred_at,
        "time_marks": [str(mark) for mark in time_marks],
        "old_values": old_values,
        "new_values": new_values,
    }
    await context.session.execute(insert(AuditEvent), values)


async def update_with_audit(
    context: ServiceContext,
    row: Entity,
    values: Mapping[str, object],
    *,
    action: str = "update",
    service_user_id: UUID | None = None,
    visit_id: UUID | None = None,
) -> dict[str, object]:
    """Assign `values` to `row`, audit those that differ, and return their old values."""
    new_values = {name: value for name, value in values.items() if getattr(row, name) != value}
    old_values = {name: getattr(row, name) for name in new_values}
    if not new_values:
        return {}

    for name, value in new_values.items():
        setattr(row, name, value)
    if isinstance(row, Versioned):
        row.version += 1
    await record_audit_event(
        context,
        entity=row.__tablename__,
        entity_id=row.id,
        action=action,
        old_values=old_values,
        new_values=new_values,
        service_user_id=service_user_id,
        visit_id=visit_id,
    )
    return old_values
