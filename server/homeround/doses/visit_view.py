"""Selects, from a service user's allocated doses, what one visit shows."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from homeround.administrations.enums import Outcome
from homeround.administrations.rules import (
    has_conflict,
    list_effective_administrations,
    select_displayed_administration,
)
from homeround.core.local_time import get_day_bounds, get_day_start, get_local_date
from homeround.doses.allocation import MAX_VISIT_DISTANCE, DueDose
from homeround.doses.history import DoseHistory, VisitWindow
from homeround.doses.schemas import Dose, VisitDoses
from homeround.doses.warnings import find_reported_given, find_unsynced_worker_name
from homeround.medications.enums import SupportLevel
from homeround.medications.rules import (
    apply_group_limits,
    get_immediate_stop_time,
    has_scheduled_doses,
    is_in_use,
)
from homeround.medications.schemas import MedicationResponse
from homeround.visits.enums import VisitStatus

NOT_GIVEN_LOOKBACK = timedelta(hours=12)


def get_visit_dose_range(
    planned_start: datetime, planned_end: datetime, zone: ZoneInfo
) -> tuple[datetime, datetime]:
    """Return the inclusive range of `due_at` values that a visit can show."""
    day_start = get_day_start(get_local_date(planned_start, zone), zone)
    _, day_end = get_day_bounds(get_local_date(planned_end, zone), zone)
    return (
        min(day_start, planned_start - NOT_GIVEN_LOOKBACK),
        max(day_end, planned_end + MAX_VISIT_DISTANCE),
    )


def build_visit_doses(
    history: DoseHistory,
    due_doses: Sequence[DueDose],
    visit: VisitWindow,
    now: datetime,
    zone: ZoneInfo,
) -> VisitDoses:
    """`due_doses` must cover the range from `get_visit_dose_range`."""
    own_doses, not_given_doses = [], []
    for dose in due_doses:
        if any(owner is visit for owner in dose.visits):
            if visit.is_closed or dose.responsible_visit is not None:
                own_doses.append(_build_dose(history, dose, visit))
        elif _is_offered_as_not_given(dose, visit, now, zone):
            not_given_doses.append(_build_dose(history, dose, visit))

    prn_administrations = list_effective_administrations(
        row for row in history.administrations if row.due_at is None and row.visit_id == visit.id
    )
    unscheduled = _list_unscheduled_medications(history, visit, now, zone)
    shown_ids = {medication.id for medication in unscheduled}
    shown_ids.update(dose.medication_id for dose in own_doses + not_given_doses)
    shown_ids.update(row.medication_id for row in prn_administrations)
    return VisitDoses(
        medications=[
            apply_group_limits(medication, history.medications)
            for medication in history.medications
            if medication.id in shown_ids
        ],
        doses=own_doses,
        not_given_yet=not_given_doses,
        prn_medication_ids=[m.id for m in unscheduled if m.support_level != SupportLevel.SELF],
        prn_administrations=prn_administrations,
        self_medication_ids=[m.id for m in unscheduled if m.support_level == SupportLevel.SELF],
        recent_givens=[*history.givens, *history.pending_givens],
    )


def _clamp_to_window(visit: VisitWindow, now: datetime) -> datetime:
    return min(max(now, visit.planned_start), visit.planned_end)


def _is_offered_as_not_given(
    dose: DueDose, visit: VisitWindow, now: datetime, zone: ZoneInfo
) -> bool:
    if any(row.visit_id == visit.id for row in dose.administrations):
        return True
    visit_time = _clamp_to_window(visit, now)
    if (
        any(row.outcome == Outcome.GIVEN for row in dose.administrations)
        or visit.status == VisitStatus.COMPLETED
        or get_immediate_stop_time(dose.medication) is not None
        or (dose.medication.stopped_at is not None and dose.medication.stopped_at <= visit_time)
    ):
        return False
    if not dose.visits and get_local_date(dose.due_at, zone) == get_local_date(visit_time, zone):
        return True
    latest_due_at = visit.planned_end + MAX_VISIT_DISTANCE
    if dose.responsible_visit is not None:
        # An open visit's future dose is left out: in a cached response it would read as not given
        # after a colleague has given it.
        latest_due_at = min(now, visit_time)
    return visit_time - NOT_GIVEN_LOOKBACK <= dose.due_at <= latest_due_at


def _list_unscheduled_medications(
    history: DoseHistory, visit: VisitWindow, now: datetime, zone: ZoneInfo
) -> list[MedicationResponse]:
    """Return the PRN and self-administered medications, one row of each replacement chain."""
    visit_end = visit.planned_end if visit.is_closed else max(now, visit.planned_end)
    in_use = [
        medication
        for medication in history.medications
        if not has_scheduled_doses(medication)
        and get_immediate_stop_time(medication) is None
        and is_in_use(medication, _clamp_to_window(visit, now), visit_end, zone)
    ]
    in_use_ids = {medication.id for medication in in_use}
    return [row for row in in_use if row.replaced_medication_id not in in_use_ids]


def _build_dose(history: DoseHistory, dose: DueDose, visit: VisitWindow) -> Dose:
    displayed = select_displayed_administration(dose.administrations)
    other_visit = None if dose.responsible_visit is visit else dose.responsible_visit
    return Dose(
        medication_id=dose.medication.id,
        due_at=dose.due_at,
        administration=displayed,
        other_administrations=[row for row in dose.administrations if row is not displayed],
        has_conflict=has_conflict(dose.administrations),
        is_responsible=other_visit is None and any(owner is visit for owner in dose.visits),
        responsible_worker_name=other_visit.worker_name if other_visit else None,
        possibly_given_by=find_unsynced_worker_name(history, dose),
        reported_given=find_reported_given(history, (dose.medication.id, dose.due_at)),
    )
