from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from pydantic import Field

from homeround.core.fields import CalendarDate, ShortText
from homeround.core.pagination import PageQuery
from homeround.core.schemas import RequestModel, ResponseModel
from homeround.queued_actions.enums import TimeMark


class AuditEventKind(StrEnum):
    CHANGE = "change"
    ACCESS = "access"
    TIME_MARKED = "time_marked"


class AuditEventFilters(RequestModel):
    service_user_id: UUID | None = None
    worker_id: UUID | None = Field(default=None, description="The actor, or the account acted on.")
    actor_id: UUID | None = None
    visit_id: UUID | None = None
    entity: ShortText | None = None
    entity_id: UUID | None = None
    event_kind: AuditEventKind | None = None
    from_date: CalendarDate | None = None
    to_date: CalendarDate | None = None


class AuditEventQuery(AuditEventFilters, PageQuery):
    pass


class AuditChange(ResponseModel):
    label: str
    old_value: str | None
    new_value: str


class AuditDescription(ResponseModel):
    summary: str
    changes: list[AuditChange]


class StoredAuditEvent(ResponseModel):
    id: UUID
    org_id: UUID
    actor_id: UUID | None
    entity: str
    entity_id: UUID
    action: str
    service_user_id: UUID | None
    visit_id: UUID | None
    at: datetime
    device_at: datetime | None
    occurred_at: datetime | None
    time_marks: list[TimeMark]
    old_values: dict[str, Any] | None
    new_values: dict[str, Any] | None


class AuditEventResponse(StoredAuditEvent, AuditDescription):
    actor_name: str | None
    service_user_name: str | None
    visit_planned_start: datetime | None
