from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from homeround.auth.schemas import NewPassword
from homeround.core.fields import ShortText
from homeround.core.omittable import Omittable
from homeround.core.schemas import RequestModel, ResponseModel, VersionedRequest
from homeround.organisations.enums import CheckinMethodSetting
from homeround.workers.fields import EmailAddress, OptionalPhoneNumber

FlagRole = Literal["coordinator", "administrator"]
FlagRoles = Annotated[list[FlagRole], AfterValidator(lambda roles: list(dict.fromkeys(roles)))]


class OrganisationCreate(RequestModel):
    name: ShortText
    admin_name: ShortText
    admin_email: EmailAddress
    password: NewPassword


class OrganisationUpdate(VersionedRequest):
    name: Omittable[ShortText] = None
    checkin_method: Omittable[CheckinMethodSetting] = None
    geofence_m: Omittable[Annotated[int, Field(ge=10, le=5000)]] = None
    mar_flag_roles: Omittable[FlagRoles] = None
    allow_manual_checkin: Omittable[bool] = None
    office_phone: OptionalPhoneNumber = None
    retention_years: Omittable[Annotated[int, Field(ge=1, le=100)]] = None


class OrganisationSummary(ResponseModel):
    id: UUID
    name: str
    timezone: str
    checkin_method: CheckinMethodSetting
    geofence_m: int
    allow_manual_checkin: bool
    office_phone: str | None


class OrganisationSettings(OrganisationSummary):
    mar_flag_roles: list[FlagRole]
    retention_years: int
    version: int


class SetupChecklist(ResponseModel):
    has_office_phone: bool
    has_decided_manual_checkin: bool
    has_workers: bool
    has_service_users: bool
    has_visits: bool
