"""The office's free-text alerts refer to no service user by id, so they are matched by name."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from homeround.alerts.enums import AlertType
from homeround.alerts.models import Alert
from homeround.audit.models import AuditEvent
from homeround.organisations.models import Organisation
from homeround.privacy.name_index import NameIndex
from homeround.workers.models import Worker


async def find_alert_ids(
    session: AsyncSession, names: NameIndex, service_user_id: UUID
) -> list[UUID]:
    statement = select(Alert.id, Alert.title, Alert.body).where(Alert.type == AlertType.GENERAL)
    return [
        alert.id
        for alert in await session.execute(statement)
        if any(names.is_named(service_user_id, text) for text in (alert.title, alert.body))
    ]


async def find_alert_event_ids(
    session: AsyncSession, names: NameIndex, service_user_id: UUID
) -> list[UUID]:
    """Find the audit events, which keep the text after the alerts themselves are purged."""
    recipient_ids = select(Worker.id).union_all(select(Organisation.id))
    statement = select(AuditEvent.id, AuditEvent.new_values).where(
        AuditEvent.entity_id.in_(recipient_ids), AuditEvent.action == "send_alert"
    )
    return [
        event_id
        for event_id, values in await session.execute(statement)
        if any(names.is_named(service_user_id, text) for text in (values or {}).values())
    ]
