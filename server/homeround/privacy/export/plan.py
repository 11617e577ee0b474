"""Fixes which rows an export holds, and audits it, before any of it is sent."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from homeround.audit.service import record_audit_event
from homeround.core.context import RequestContext
from homeround.database.queries import get_row
from homeround.privacy.export.section import Section
from homeround.privacy.export.service_user_sections import list_service_user_sections
from homeround.privacy.export.worker_sections import list_worker_sections
from homeround.privacy.general_alerts import find_alert_event_ids
from homeround.privacy.name_index import NameIndex, load_name_index
from homeround.service_users.models import ServiceUser
from homeround.workers.models import Worker


@dataclass(frozen=True)
class ExportPlan:
    person: ServiceUser | Worker
    organisation_name: str
    exported_by_name: str
    exported_at: datetime
    zone: ZoneInfo
    names: NameIndex
    row_ids_by_section: dict[Section, Sequence[UUID]]


async def plan_service_user_export(context: RequestContext, service_user_id: UUID) -> ExportPlan:
    service_user = await get_row(context.session, ServiceUser, service_user_id)
    names = await load_name_index(context.session)
    alert_event_ids = await find_alert_event_ids(context.session, names, service_user_id)
    sections = list_service_user_sections(service_user_id, alert_event_ids)
    return await _plan_export(context, service_user, names, sections)


async def plan_worker_export(context: RequestContext, worker_id: UUID) -> ExportPlan:
    worker = await get_row(context.session, Worker, worker_id)
    names = await load_name_index(context.session, (worker.id, worker.full_name))
    return await _plan_export(context, worker, names, list_worker_sections(worker_id))


async def _plan_export(
    context: RequestContext, person: ServiceUser | Worker, names: NameIndex, sections: list[Section]
) -> ExportPlan:
    await record_audit_event(
        context,
        entity=person.__tablename__,
        entity_id=person.id,
        action="export_record",
        service_user_id=person.id if isinstance(person, ServiceUser) else None,
    )
    return ExportPlan(
        person=person,
        organisation_name=context.organisation.name,
        exported_by_name=context.actor.full_name,
        exported_at=context.now,
        zone=context.zone,
        names=names,
        row_ids_by_section={section: await _list_row_ids(context, section) for section in sections},
    )


async def _list_row_ids(context: RequestContext, section: Section) -> Sequence[UUID]:
    columns = section.table.columns
    sort_keys = (section.time_key, "sequence_number", "created_at", "position", "id")
    statement = (
        select(columns.id)
        .where(section.condition)
        .order_by(*(columns[key] for key in sort_keys if key and key in columns))
    )
    return (await context.session.scalars(statement)).all()
