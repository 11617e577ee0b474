"""Finds the doses that no visit will prompt for."""

from collections.abc import Iterable
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import select

from homeround.core.context import ServiceContext
from homeround.database.queries import get_row
from homeround.doses.allocation import DueDose, allocate_doses
from homeround.doses.history_query import load_dose_histories, load_dose_history
from homeround.doses.schemas import UnallocatedDose
from homeround.doses.visit_view import get_visit_dose_range
from homeround.mar.rules import get_chart_range
from homeround.medications.rules import get_immediate_stop_time
from homeround.service_users.models import ServiceUser
from homeround.visits.models import Visit


async def list_unallocated_doses(
    context: ServiceContext, first_date: date, last_date: date, service_user_id: UUID | None = None
) -> list[UnallocatedDose]:
    """Return the unrecorded doses with no visit, of one service user or of all, in time order."""
    statement = select(ServiceUser.id, ServiceUser.full_name).where(ServiceUser.active)
    if service_user_id is not None:
        statement = statement.where(ServiceUser.id == service_user_id)
    names = {row.id: row.full_name for row in await context.session.execute(statement)}

    time_range = get_chart_range([first_date, last_date], context.zone)
    histories = await load_dose_histories(context.session, dict.fromkeys(names, time_range))
    doses = [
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
