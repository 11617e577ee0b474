from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from homeround.core.fields import (
    CalendarDate,
    Instant,
    Latitude,
    Longitude,
    LongText,
    Reason,
    ShortText,
    ShortTextOrEmpty,
)
from homeround.core.omittable import Omittable
from homeround.core.pagination import PageQuery
from homeround.core.schemas import RequestModel, ResponseModel, VersionedRequest
from homeround.medications.schemas import (
    HoursAndMinutes,
    MedicationResponse,
    OptionalLongText,
    OptionalShortText,
)
from homeround.queued_actions.schemas import LateEntryMark
from homeround.visits.enums import CheckMethod

MAX_CONTACT_COUNT = 20


class Contact(RequestModel):
    name: ShortText
    relation: ShortTextOrEmpty
    phone: ShortTextOrEmpty


class OptionalServiceUserFields(RequestModel):
    date_of_birth: CalendarDate | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    care_needs: OptionalLongText = None
    access_notes: OptionalLongText = None
    allergies: OptionalLongText = None
    gp_practice: OptionalShortText = None
    resuscitation_status: OptionalShortText = None
    contacts: list[Contact] = Field(default_factory=list, max_length=MAX_CONTACT_COUNT)


class CreateServiceUserRequest(OptionalServiceUserFields):
    full_name: ShortText
    address: LongText


class UpdateServiceUserRequest(VersionedRequest, OptionalServiceUserFields):
    full_name: Omittable[ShortText] = None
    address: Omittable[LongText] = None


class AdoptPositionRequest(VersionedRequest):
    visit_id: UUID


class EndCareRequest(VersionedRequest):
    reason: Reason


class CreateAbsenceRequest(RequestModel):
    starts_at: Instant
    ends_at: Instant | None = None
    reason: Reason


class EndAbsenceRequest(VersionedRequest):
    ends_at: Instant = Field(description="A time up to `starts_at` withdraws the absence.")


class ServiceUserQuery(PageQuery):
    search: ShortTextOrEmpty = ""
    status: Literal["active", "ended", "all"] = "all"


class DirectoryEntry(ResponseModel):
    id: UUID
    full_name: str
    address: str
    date_of_birth: date | None = None
    allergies: str | None = None


class ServiceUserSummary(DirectoryEntry):
    """The service user of a visit. A cancelled visit has only the name and address."""

    lat: float | None = None
    lng: float | None = None
    care_needs: str | None = None
    access_notes: str | None = None
    resuscitation_status: str | None = None
    qr_token_hash: str | None = None


class AbsenceResponse(ResponseModel):
    id: UUID
    service_user_id: UUID
    starts_at: datetime
    ends_at: datetime | None
    reason: str
    version: int


class ServiceUserDetails(ServiceUserSummary):
    gp_practice: str | None
    contacts: list[Contact]
    active: bool
    absence: AbsenceResponse | None = Field(default=None, description="The absence in progress.")


class ProfileSchedule(ResponseModel):
    id: UUID
    description: str
    days_of_week: list[int]
    start_time: HoursAndMinutes
    duration_min: int


class ServiceUserNote(ResponseModel):
    id: UUID
    visit_id: UUID
    author_id: UUID
    author_name: str
    body: str
    is_concern: bool
    occurred_at: datetime
    late_entry: LateEntryMark | None


class ServiceUserProfile(ServiceUserDetails):
    schedules: list[ProfileSchedule]
    medications: list[MedicationResponse] = Field(description="Current and upcoming.")
    recent_notes: list[ServiceUserNote]


class AdminServiceUser(ServiceUserDetails):
    qr_token: str
    care_ended_at: datetime | None
    care_end_reason: str | None
    version: int


class CheckInPosition(ResponseModel):
    visit_id: UUID
    worker_name: str
    check_in_at: datetime
    method: CheckMethod
    lat: float
    lng: float
    accuracy_m: float | None
    distance_m: int | None
