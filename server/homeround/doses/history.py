"""The inputs of dose allocation: one service user's rows for a time range."""

from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BaseModel

from homeround.administrations.schemas import AdministrationResponse
from homeround.doses.schemas import GivenDose
from homeround.medications.schemas import MedicationResponse
from homeround.visits.enums import VisitStatus

# Each parsed instant has its own `tzinfo` object. Instants that share one compare much faster.
UtcInstant = Annotated[datetime, AfterValidator(lambda instant: instant.astimezone(UTC))]

DoseKey = tuple[UUID, datetime]
"""`(medication_id, due_at)`."""

CLOSED_STATUSES = frozenset({VisitStatus.COMPLETED, VisitStatus.MISSED})


class PlannedWindow(BaseModel):
    planned_start: UtcInstant
    planned_end: UtcInstant


class VisitWindow(PlannedWindow):
    """An uncancelled visit."""

    id: UUID
    status: VisitStatus
    worker_name: str | None
    is_primary_medication_visit: bool
    created_at: datetime
    frozen_doses: frozenset[DoseKey] | None

    @property
    def is_closed(self) -> bool:
        return self.status in CLOSED_STATUSES

    @property
    def is_frozen(self) -> bool:
        return self.frozen_doses is not None and self.is_closed


class UnsyncedRelease(PlannedWindow):
    """A visit that another worker could have checked in to, changed since their last sync."""

    visit_id: UUID
    worker_name: str
    released_at: datetime


class AbsencePeriod(BaseModel):
    starts_at: datetime
    ends_at: datetime | None


class PendingGiven(GivenDose):
    """A rejected Given that awaits review."""

    visit_id: UUID
    worker_id: UUID
    due_at: datetime | None


class DoseHistory(BaseModel):
    service_user_id: UUID
    medications: list[MedicationResponse]
    visits: list[VisitWindow]
    administrations: list[AdministrationResponse]
    """Oldest first, superseded and voided rows included."""
    absences: list[AbsencePeriod]
    unsynced_releases: list[UnsyncedRelease]
    pending_givens: list[PendingGiven]
    givens: list[GivenDose]

    def is_absent_at(self, instant: datetime) -> bool:
        return any(
            absence.starts_at <= instant and (absence.ends_at is None or instant < absence.ends_at)
            for absence in self.absences
        )

    def list_other_pending_givens(self, visit_id: UUID, worker_id: UUID) -> list[PendingGiven]:
        """Omit the worker's own at this visit: their new record there re-enters the same dose."""
        return [
            given
            for given in self.pending_givens
            if (given.visit_id, given.worker_id) != (visit_id, worker_id)
        ]
