from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from homeround.administrations.schemas import AdministrationResponse
from homeround.core.schemas import ResponseModel
from homeround.doses.schemas import ReportedGiven
from homeround.medications.schemas import HoursAndMinutes, MedicationResponse


class OutcomeCode(StrEnum):
    GIVEN = "G"
    REFUSED = "R"
    MISSED = "M"
    NOT_REQUIRED = "N/R"


class MarCellStatus(StrEnum):
    NOT_DUE = "not_due"
    DUE = "due"
    NO_VISIT = "no_visit"
    ABSENT = "absent"
    RECORDED = "recorded"
    REPORTED_GIVEN = "reported_given"
    NO_RECORD = "no_record"


class MarCell(ResponseModel):
    date: date
    status: MarCellStatus
    outcome_code: OutcomeCode | None = None
    is_derived: bool = False
    due_at: datetime | None = None
    visit_id: UUID | None = Field(
        default=None, description="A visit that an unrecorded dose is due at."
    )
    has_conflict: bool = False
    reported_given: ReportedGiven | None = None
    # A PRN cell can hold several doses. Screens show the latest, and the PDF lists each.
    reported_prn_givens: tuple[ReportedGiven, ...] = Field(default=(), exclude=True)
    administrations: list[AdministrationResponse] = Field(
        default_factory=list, description="Oldest first, superseded and voided rows included."
    )


class MarRow(ResponseModel):
    medication_id: UUID
    name: str
    dose: str
    dose_time: HoursAndMinutes | None
    medication: MedicationResponse
    cells: list[MarCell]


class MarServiceUser(ResponseModel):
    id: UUID
    full_name: str
    date_of_birth: date | None
    allergies: str | None
    gp_practice: str | None


class MarChart(ResponseModel):
    month: str
    service_user: MarServiceUser
    rows: list[MarRow]
