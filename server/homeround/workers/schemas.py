from datetime import datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field, computed_field

from homeround.core.fields import ShortText
from homeround.core.omittable import Omittable
from homeround.core.schemas import RequestModel, ResponseModel, VersionedRequest
from homeround.organisations.schemas import OrganisationSummary
from homeround.workers.enums import Role
from homeround.workers.fields import EmailAddress, OptionalPhoneNumber, OptionalText

MAX_INVITATION_COUNT = 250

LeaveDays = Annotated[Decimal, Field(ge=0, le=366, decimal_places=2)]


class LeaveBalanceUpdate(VersionedRequest):
    """An `expected_version` of 0 expects that the year has no balance yet."""

    expected_version: Annotated[int, Field(ge=0)] | None = None
    entitled_days: LeaveDays
    taken_days: LeaveDays
    booked_days: LeaveDays


class LeaveBalanceResponse(ResponseModel):
    year: int
    entitled_days: float
    taken_days: float
    booked_days: float
    version: int

    @computed_field
    def remaining_days(self) -> float:
        return round(self.entitled_days - self.taken_days - self.booked_days, 2)


class ContactDetailsUpdate(RequestModel):
    phone: OptionalPhoneNumber = None
    emergency_contact: OptionalText = None


class WorkerCreate(ContactDetailsUpdate):
    full_name: ShortText
    email: EmailAddress
    role: Role


class WorkerUpdate(ContactDetailsUpdate, VersionedRequest):
    full_name: Omittable[ShortText] = None
    email: Omittable[EmailAddress] = None
    role: Omittable[Role] = None
    active: Omittable[bool] = None


class InvitationsCreate(RequestModel):
    worker_ids: list[UUID] = Field(min_length=1, max_length=MAX_INVITATION_COUNT)


class WorkerContact(ResponseModel):
    """What the office needs to reach a worker."""

    id: UUID
    full_name: str
    phone: str | None
    last_synced_at: datetime | None


class WorkerProfile(ResponseModel):
    id: UUID
    org_id: UUID
    full_name: str
    email: str
    role: Role
    phone: str | None
    emergency_contact: str | None
    active: bool


class Me(WorkerProfile):
    """`leave_balance` is that of the current year, or null if the office has not set one."""

    leave_balance: LeaveBalanceResponse | None
    organisation: OrganisationSummary


class WorkerAccount(WorkerProfile):
    leave_balance: LeaveBalanceResponse | None
    has_password: bool
    has_password_link: bool | None = Field(
        description="Whether an unexpired link exists. Null unless the caller is an administrator."
    )
    last_synced_at: datetime | None
    version: int


class PasswordLink(ResponseModel):
    invitation_token: str
    url: str
    expires_at: datetime
    is_emailed: bool


class WorkerInvitation(WorkerAccount, PasswordLink):
    pass
