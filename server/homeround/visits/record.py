from uuid import UUID

from sqlalchemy import func, select

from homeround.administrations.models import Administration
from homeround.core.context import ServiceContext
from homeround.database.queries import get_row
from homeround.doses.history import DoseHistory
from homeround.doses.history_query import load_dose_history
from homeround.visits.admin_schemas import VisitEvidence, VisitRecord
from homeround.visits.models import Visit
from homeround.visits.queries import load_visit
from homeround.workers.models import Worker


async def load_visit_record(context: ServiceContext, visit_id: UUID) -> VisitRecord:
    """Return everything recorded at a visit, even if it has since been cancelled."""
    session = context.session
    visit = await get_row(session, Visit, visit_id)
    response = await load_visit(context, visit_id, is_admin=True)
    history = await _load_recorded_history(context, visit)

    administrations = [item for item in history.administrations if item.visit_id == visit_id]
    missing_ids = {item.medication_id for item in administrations}.difference(
        medication.id for medication in response.medications
    )
    missing_medications = [item for item in history.medications if item.id in missing_ids]
    return VisitRecord.model_validate(
        {
            **dict(response),
            **dict(VisitEvidence.model_validate(visit)),
            "worker": await get_row(session, Worker, visit.worker_id) if visit.worker_id else None,
            "medications": response.medications + missing_medications,
            "administrations": administrations,
        }
    )


async def _load_recorded_history(context: ServiceContext, visit: Visit) -> DoseHistory:
    """Load a history whose range covers every administration of `visit`."""
    dose_time = func.coalesce(Administration.due_at, Administration.occurred_at)
    statement = select(dose_time).where(Administration.visit_id == visit.id)
    instants = [visit.planned_start, *await context.session.scalars(statement)]
    time_range = min(instants), max(instants)
    return await load_dose_history(context.session, visit.service_user_id, time_range)
