from datetime import datetime
from typing import Any
from uuid import UUID

from homeround.core.fields import CalendarDate, ShortText
from homeround.core.pagination import PageQuery
from homeround.core.schemas import ResponseModel


class AuditEventQuery(PageQuery):
    service_user_id: UUID | None = None
    actor_id: UUID | None = None
    visit_id: UUID | None = None
    entity: ShortText | None = None
    entity_id: UUID | None = None
    from_date: CalendarDate | None = None
    to_date: CalendarDate | None = None


class AuditEventResponse(ResponseModel):
    id: UUID
    org_id: UUID
    actor_id: UUID | None
    actor_name: str | None
    entity: str
    entity_id: UUID
    action: str
    service_user_id: UUID | None
    service_user_name: str | None
    visit_id: UUID | None
    at: datetime
    device_at: datetime | None
    occurred_at: datetime | None
    time_marks: list[str]
    old_values: dict[str, Any] | None
    new_values: dict[str, Any] | None
