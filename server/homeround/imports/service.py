"""Runs an import: reads the file, plans it against the stored records, and creates all or none."""

import asyncio

from homeround.audit.service import record_audit_event
from homeround.auth.access_tokens import AccessClaims
from homeround.auth.dependencies import (
    open_request_context,
    require_administrator,
    require_coordinator,
)
from homeround.core.context import RequestContext
from homeround.core.dependencies import Resources
from homeround.core.local_time import get_local_date
from homeround.database.bulk import disable_sequential_scans
from homeround.database.queries import acquire_advisory_lock
from homeround.imports.errors import InvalidSpreadsheetError
from homeround.imports.importers.base import AnyImporter
from homeround.imports.importers.medications import MedicationImporter
from homeround.imports.importers.schedules import ScheduleImporter
from homeround.imports.importers.service_users import ServiceUserImporter
from homeround.imports.importers.workers import WorkerImporter
from homeround.imports.planning import Planner
from homeround.imports.problems import ProblemList, ProblemLog
from homeround.imports.report import build_report
from homeround.imports.schemas import ImportEntityType, ImportReport
from homeround.imports.table import read_table
from homeround.organisations.models import Organisation

IMPORTER_CLASSES: dict[ImportEntityType, type[AnyImporter]] = {
    ImportEntityType.SERVICE_USERS: ServiceUserImporter,
    ImportEntityType.WORKERS: WorkerImporter,
    ImportEntityType.SCHEDULES: ScheduleImporter,
    ImportEntityType.MEDICATIONS: MedicationImporter,
}


def create_importer(context: RequestContext, entity_type: ImportEntityType) -> AnyImporter:
    return IMPORTER_CLASSES[entity_type](get_local_date(context.now, context.zone))


async def import_spreadsheet(
    resources: Resources,
    claims: AccessClaims,
    entity_type: ImportEntityType,
    content: bytes,
    *,
    is_dry_run: bool,
    accept_omissions: bool,
) -> ImportReport:
    async with open_request_context(resources, claims) as context:
        await _require_role(context, entity_type)
        importer = create_importer(context, entity_type)

    # A large workbook takes seconds to parse, so no connection is held meanwhile.
    log = ProblemLog()
    table = await asyncio.to_thread(read_table, content, importer, log)

    async with open_request_context(resources, claims) as context:
        await _require_role(context, entity_type)
        if not is_dry_run:
            # A concurrent import waits, then sees this one's rows. So does disabling a worker.
            await acquire_advisory_lock(context.session, context.org_id)
        stored_values = await importer.load_records(context, table.list_cell_texts)
        plan = await asyncio.to_thread(Planner(importer, table, log).build_plan, stored_values)
        report = await asyncio.to_thread(build_report, importer, plan, log, is_dry_run=is_dry_run)
        if is_dry_run:
            return report
        if report.error_count:
            message = f"file has {report.error_count} errors, so nothing was created"
            raise InvalidSpreadsheetError(message, report.model_dump(exclude={"preview"}))
        if log.omissions.count and not accept_omissions:
            raise _build_omission_error(report, log.omissions)
        if report.created_count:
            await disable_sequential_scans(context.session)
            await importer.create_records(context, plan.requests)
            await _audit_import(context, entity_type, report)
    return report


def _build_omission_error(report: ImportReport, omissions: ProblemList) -> InvalidSpreadsheetError:
    details = report.model_dump(exclude={"preview"})
    details.update(created_count=0, error_count=omissions.count, errors=omissions.list_problems())
    return InvalidSpreadsheetError(
        f"file has {omissions.count} unread columns, sheets or rows and accept_omissions is false,"
        " so nothing was created",
        details,
    )


async def _require_role(context: RequestContext, entity_type: ImportEntityType) -> None:
    if entity_type == ImportEntityType.WORKERS:
        await require_administrator(context)
    else:
        await require_coordinator(context)


async def _audit_import(
    context: RequestContext, entity_type: ImportEntityType, report: ImportReport
) -> None:
    await record_audit_event(
        context,
        entity=Organisation.__tablename__,
        entity_id=context.org_id,
        action="import",
        new_values={
            "entity_type": entity_type,
            "created_count": report.created_count,
            "unchanged_count": report.unchanged_count,
        },
    )
