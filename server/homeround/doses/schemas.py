from datetime import datetime
from uuid import UUID

from pydantic import Field

from homeround.administrations.schemas import AdministrationResponse
from homeround.core.schemas import ResponseModel
from homeround.medications.schemas import MedicationResponse


class ReportedGiven(ResponseModel):
    """A Given that the server rejected and the office has not yet reviewed."""

    worker_name: str
    occurred_at: datetime


class GivenDose(ResponseModel):
    """A Given, with the fields that the last-given time and the dose limits depend on."""

    administration_id: UUID
    medication_id: UUID
    lineage_id: UUID
    ingredient_group: str | None
    occurred_at: datetime
    recorded_by_name: str
    is_reported: bool


class Dose(ResponseModel):
    medication_id: UUID
    due_at: datetime
    administration: AdministrationResponse | None = Field(
        description="Any Given, otherwise the latest outcome, from whichever visit recorded it."
    )
    other_administrations: list[AdministrationResponse]
    has_conflict: bool
    is_responsible: bool = Field(
        description="This visit is prompted, and cannot check out until the dose is recorded."
    )
    responsible_worker_name: str | None = Field(
        description="The worker of the overlapping visit that is prompted instead."
    )
    possibly_given_by: str | None = Field(
        description="A worker who lost this dose's visit and whose device has not synced since."
    )
    reported_given: ReportedGiven | None


class VisitDoses(ResponseModel):
    """The medication data of one visit: all that the device needs to record doses offline."""

    medications: list[MedicationResponse] = Field(default_factory=list)
    doses: list[Dose] = Field(default_factory=list)
    not_given_yet: list[Dose] = Field(default_factory=list)
    prn_medication_ids: list[UUID] = Field(default_factory=list)
    prn_administrations: list[AdministrationResponse] = Field(default_factory=list)
    self_medication_ids: list[UUID] = Field(default_factory=list)
    recent_givens: list[GivenDose] = Field(default_factory=list)


class UnallocatedDose(ResponseModel):
    service_user_id: UUID
    service_user_name: str
    medication_id: UUID
    name: str
    strength: str | None
    dose: str
    due_at: datetime
