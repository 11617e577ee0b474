"""Finds the doses that no visit will prompt for."""

from collections.abc import Iterable
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import select

from homeround.core.context import ServiceContext
from homeround.core.local_time import list_dates
from homeround.database.bulk import match_any_id, split_into_batches
from homeround.database.queries import get_row
from homeround.doses.allocation import DueDose, allocate_doses
from homeround.doses.history_query import load_dose_histories, load_dose_history
from homeround.doses.schemas import UnallocatedDose
from homeround.doses.unallocated_candidates import list_candidate_ids
from homeround.doses.visit_view import get_visit_dose_range
from homeround.mar.rules import get_chart_range
from homeround.medications.rules import get_immediate_stop_time
from homeround.service_users.models import ServiceUser
from homeround.visits.models import Visit

# The event loop serves other requests between batches.
HISTORY_BATCH_SIZE = 50


async def list_unallocated_doses(
    context: ServiceContext, first_date: date, last_date: date, service_user_id: UUID | None = None
) -> list[UnallocatedDose]:
    """Return the unrecorded doses with no visit, of one service user or of all, in time order."""
    if service_user_id is None:
        candidate_ids = await list_candidate_ids(context, list_dates(first_date, last_date))
    else:
        candidate_ids = [service_user_id]
    statement = select(ServiceUser.id, ServiceUser.full_name).where(
        ServiceUser.active, match_any_id(ServiceUser.id, candidate_ids)
    )
    names = {row.id: row.full_name for row in await context.session.execute(statement)}

    time_range = get_chart_range([first_date, last_date], context.zone)
    doses = []
    for batch in split_into_batches(names, HISTORY_BATCH_SIZE):
        histories = await load_dose_histories(context.session, dict.fromkeys(batch, time_range))
        doses += [
            _build_unallocated_dose(dose, names[history.service_user_id])
            for history in histories.values()
            for dose in _filter_unallocated(allocate_doses(history, *time_range, context.zone))
        ]
    return sorted(doses, key=lambda dose: (dose.due_at, dose.service_user_name))


async def list_doses_losing_visit(
    context: ServiceContext,
    service_user_id: UUID,
    visit_id: UUID,
    new_window: tuple[datetime, datetime] | None,
) -> list[UnallocatedDose]:
    """Return the doses left with no visit if it moves to `new_window`, or is cancelled (None)."""
    visit = await get_row(context.session, Visit, visit_id)
    service_user = await get_row(context.session, ServiceUser, service_user_id)
    time_range = get_visit_dose_range(visit.planned_start, visit.planned_end, context.zone)
    history = await load_dose_history(context.session, service_user_id, time_range)
    allocated_keys = {
        (dose.medication.id, dose.due_at)
        for dose in allocate_doses(history, *time_range, context.zone)
        if dose.visits
    }

    for window in [window for window in history.visits if window.id == visit_id]:
        if new_window is None:
            history.visits.remove(window)
        else:
            window.planned_start, window.planned_end = new_window
    return [
        _build_unallocated_dose(dose, service_user.full_name)
        for dose in _filter_unallocated(allocate_doses(history, *time_range, context.zone))
        if (dose.medication.id, dose.due_at) in allocated_keys
    ]


def _filter_unallocated(doses: Iterable[DueDose]) -> list[DueDose]:
    return [
        dose
        for dose in doses
        if not dose.visits
        and not dose.administrations
        and get_immediate_stop_time(dose.medication) is None
    ]


def _build_unallocated_dose(dose: DueDose, service_user_name: str) -> UnallocatedDose:
    return UnallocatedDose(
        service_user_id=dose.medication.service_user_id,
        service_user_name=service_user_name,
        medication_id=dose.medication.id,
        name=dose.medication.name,
        strength=dose.medication.strength,
        dose=dose.medication.dose,
        due_at=dose.due_at,
    )
