"""Decides which doses are due and at which visit. Visits, check-out and the MAR all use this."""

from collections import defaultdict
from collections.abc import Container, Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from homeround.administrations.rules import list_effective_administrations
from homeround.administrations.schemas import AdministrationResponse
from homeround.core.local_time import get_local_date, list_dates
from homeround.doses.history import DoseHistory, DoseKey, PlannedWindow, VisitWindow
from homeround.medications.rules import find_lineage_stop_time, is_prescribed_at, map_dose_times
from homeround.medications.schemas import MedicationResponse

MAX_VISIT_DISTANCE = timedelta(minutes=60)
NO_DISTANCE = timedelta(0)


@dataclass(slots=True)
class DueDose:
    medication: MedicationResponse
    due_at: datetime
    visits: list[VisitWindow]
    """Empty if the dose is unallocated; several if overlapping visits share it."""
    responsible_visit: VisitWindow | None
    """The open visit that is prompted for the dose."""
    administrations: list[AdministrationResponse]
    """The effective records, oldest first."""


def allocate_doses(
    history: DoseHistory, start: datetime, end: datetime, zone: ZoneInfo
) -> list[DueDose]:
    """Return the doses due from `start` to `end` inclusive, in time order."""
    administrations_by_dose = group_by_dose(list_effective_administrations(history.administrations))
    medications_by_due_at: dict[datetime, list[MedicationResponse]] = defaultdict(list)
    for local_date in list_dates(get_local_date(start, zone), get_local_date(end, zone)):
        for medication in history.medications:
            for due_at in map_dose_times(medication, local_date, zone):
                if start <= due_at <= end:
                    medications_by_due_at[due_at].append(medication)

    doses = []
    for due_at in sorted(medications_by_due_at):
        nearby_visits = _rank_nearby_visits(history.visits, due_at)
        is_absent = history.is_absent_at(due_at)
        for medication in medications_by_due_at[due_at]:
            administrations = administrations_by_dose.get((medication.id, due_at), [])
            stopped_at = find_lineage_stop_time(medication, history.medications)
            dose = _allocate_dose(
                medication, due_at, administrations, nearby_visits, stopped_at, is_absent
            )
            if dose is not None:
                doses.append(dose)
    return doses


def list_doses_to_freeze(
    history: DoseHistory, visit_ids: Container[UUID], start: datetime, end: datetime, zone: ZoneInfo
) -> dict[UUID, list[DoseKey]]:
    """Return the doses that each closing visit in `visit_ids` held while it was open."""
    visits = [
        visit.model_copy(update={"frozen_doses": None}) if visit.id in visit_ids else visit
        for visit in history.visits
    ]
    keys: dict[UUID, list[DoseKey]] = {visit.id: [] for visit in visits if visit.id in visit_ids}
    for dose in allocate_doses(history.model_copy(update={"visits": visits}), start, end, zone):
        for visit in dose.visits:
            if visit.id in keys:
                keys[visit.id].append((dose.medication.id, dose.due_at))
    return keys


def group_by_dose(
    administrations: Iterable[AdministrationResponse],
) -> dict[DoseKey, list[AdministrationResponse]]:
    groups: dict[DoseKey, list[AdministrationResponse]] = {}
    for row in administrations:
        if row.due_at is not None:
            groups.setdefault((row.medication_id, row.due_at), []).append(row)
    return groups


def measure_distance(window: PlannedWindow, due_at: datetime) -> timedelta:
    return max(window.planned_start - due_at, due_at - window.planned_end, NO_DISTANCE)


def are_overlapping(first: PlannedWindow, second: PlannedWindow) -> bool:
    return first.planned_start < second.planned_end and second.planned_start < first.planned_end


def _rank_nearby_visits(visits: Sequence[VisitWindow], due_at: datetime) -> list[VisitWindow]:
    """Order the visits in reach: those containing `due_at`, then the nearest, then the earliest."""
    latest_start, earliest_end = due_at + MAX_VISIT_DISTANCE, due_at - MAX_VISIT_DISTANCE
    nearby = [
        v for v in visits if v.planned_start <= latest_start and v.planned_end >= earliest_end
    ]
    if len(nearby) < 2:
        return nearby
    return sorted(
        nearby,
        key=lambda visit: (
            not visit.planned_start <= due_at < visit.planned_end,
            measure_distance(visit, due_at),
            visit.planned_start,
            visit.created_at,
            visit.id,
        ),
    )


def _allocate_dose(
    medication: MedicationResponse,
    due_at: datetime,
    administrations: list[AdministrationResponse],
    nearby_visits: list[VisitWindow],
    stopped_at: datetime | None,
    is_absent: bool,
) -> DueDose | None:
    """Return None if the dose is not due. A recorded or frozen dose is always due."""
    owners = [
        visit
        for visit in nearby_visits
        if _is_bound_to_visit(visit, (medication.id, due_at), administrations)
    ]
    is_fixed = bool(owners or administrations)
    if not is_fixed and (is_absent or _is_withdrawn(medication, due_at, nearby_visits, stopped_at)):
        return None

    owners = owners or [visit for visit in nearby_visits if not visit.is_frozen][:1]
    visits = [
        visit
        for visit in nearby_visits
        if any(
            visit is owner or (not visit.is_frozen and are_overlapping(visit, owner))
            for owner in owners
        )
    ]
    is_prompted = bool(administrations) or stopped_at is None
    responsible_visit = _select_responsible_visit(visits) if is_prompted else None
    return DueDose(medication, due_at, visits, responsible_visit, administrations)


def _is_bound_to_visit(
    visit: VisitWindow, key: DoseKey, administrations: Sequence[AdministrationResponse]
) -> bool:
    if visit.is_frozen:
        return key in (visit.frozen_doses or ())
    return any(row.visit_id == visit.id for row in administrations)


def _is_withdrawn(
    medication: MedicationResponse,
    due_at: datetime,
    nearby_visits: Sequence[VisitWindow],
    stopped_at: datetime | None,
) -> bool:
    """Return whether the dose is outside the prescription, or was stopped ahead of its visit."""
    if not is_prescribed_at(medication, due_at):
        return True
    return stopped_at is not None and any(
        stopped_at < visit.planned_end + MAX_VISIT_DISTANCE for visit in nearby_visits
    )


def _select_responsible_visit(visits: Sequence[VisitWindow]) -> VisitWindow | None:
    """An unassigned visit ranks last, since it would prompt nobody."""
    return min(
        (visit for visit in visits if not visit.is_closed),
        key=lambda visit: (
            visit.worker_name is None,
            not visit.is_primary_medication_visit,
            visit.created_at,
            visit.id,
        ),
        default=None,
    )
