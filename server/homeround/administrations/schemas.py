from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from homeround.administrations.enums import FlagCause, Outcome
from homeround.core.fields import MIN_REASON_LENGTH, Instant, Reason
from homeround.core.schemas import RequestModel, ResponseModel
from homeround.medications.schemas import OptionalLongText
from homeround.queued_actions.schemas import LateEntryMark, QueuedActionRequest
from homeround.verifications.enums import VerificationStatus

UnitCount = Annotated[float, Field(gt=0, le=100)]


class AdministrationRequest(QueuedActionRequest):
    visit_id: UUID
    medication_id: UUID
    due_at: Instant | None = None
    outcome: Outcome
    reason: OptionalLongText = None
    flagged: bool = False
    unit_count: UnitCount | None = None
    superseded_administration_id: UUID | None = None
    is_voided: bool = False

    @property
    def has_reason(self) -> bool:
        return len(self.reason or "") >= MIN_REASON_LENGTH

    @model_validator(mode="after")
    def validate_reason_and_correction(self) -> Self:
        is_correction = self.superseded_administration_id is not None
        if self.is_voided and not is_correction:
            raise ValueError("is_voided requires superseded_administration_id")
        if (is_correction or self.outcome != Outcome.GIVEN) and not self.has_reason:
            raise ValueError(
                f"reason must have at least {MIN_REASON_LENGTH} characters for a correction"
                " and for any outcome other than given"
            )
        return self


class AdminCorrectionRequest(RequestModel):
    outcome: Outcome
    reason: Reason
    unit_count: UnitCount | None = None
    is_voided: bool = False


class AdministrationResponse(ResponseModel):
    id: UUID
    visit_id: UUID
    medication_id: UUID
    due_at: datetime | None
    outcome: Outcome
    reason: str | None
    flagged: bool
    flag_causes: list[FlagCause]
    unit_count: float | None
    device_at: datetime | None
    occurred_at: datetime
    recorded_at: datetime
    recorded_by: UUID
    recorded_by_name: str
    superseded_administration_id: UUID | None
    is_voided: bool
    is_superseded: bool
    late_entry: LateEntryMark | None
    verification_id: UUID | None
    verification_status: VerificationStatus | None
