"""Evidence that a dose may have been given although the record holds no Given."""

from homeround.doses.allocation import (
    MAX_VISIT_DISTANCE,
    DueDose,
    are_overlapping,
    measure_distance,
)
from homeround.doses.history import DoseHistory, DoseKey, PendingGiven, UnsyncedRelease
from homeround.doses.schemas import ReportedGiven


def build_reported_given(given: PendingGiven) -> ReportedGiven:
    return ReportedGiven(worker_name=given.recorded_by_name, occurred_at=given.occurred_at)


def find_reported_given(history: DoseHistory, key: DoseKey) -> ReportedGiven | None:
    for given in history.pending_givens:
        if (given.medication_id, given.due_at) == key:
            return build_reported_given(given)
    return None


def find_unsynced_worker_name(history: DoseHistory, dose: DueDose) -> str | None:
    """Return the worker whose device may hold an unsent record of `dose`."""
    if dose.administrations:
        return None
    for release in history.unsynced_releases:
        if _was_due_at_released_visit(dose, release):
            return release.worker_name
    return None


def _was_due_at_released_visit(dose: DueDose, release: UnsyncedRelease) -> bool:
    distance = measure_distance(release, dose.due_at)
    has_nearer_visit = any(
        visit.id != release.visit_id
        and visit.created_at < release.released_at
        and not are_overlapping(visit, release)
        and measure_distance(visit, dose.due_at) < distance
        for visit in dose.visits
    )
    return distance <= MAX_VISIT_DISTANCE and not has_nearer_visit
