from datetime import datetime
from typing import Literal
from uuid import UUID

from homeround.core.fields import Reason
from homeround.core.pagination import PageQuery
from homeround.core.schemas import Page, ResponseModel, VersionedRequest
from homeround.follow_ups.enums import FollowUpCause
from homeround.visits.enums import VisitStatus
from homeround.workers.schemas import WorkerContact


class FollowUpQuery(PageQuery):
    status: Literal["open", "resolved", "all"] = "open"
    cause: FollowUpCause | None = None
    visit_id: UUID | None = None
    service_user_id: UUID | None = None


class FollowUpResolution(VersionedRequest):
    """`expected_version` prevents resolving an entry that was added after the last read."""

    note: Reason


class FollowUpResponse(ResponseModel):
    """`worker` raised the follow-up, or else holds its visit. `summary` has a line per entry.

    A resolved follow-up with no `resolved_by_name` was resolved automatically.
    """

    id: UUID
    cause: FollowUpCause
    is_urgent: bool
    title: str
    summary: str
    created_at: datetime
    visit_id: UUID | None
    visit_status: VisitStatus | None
    planned_start: datetime | None
    service_user_id: UUID | None
    service_user_name: str | None
    worker: WorkerContact | None
    resolved_at: datetime | None
    resolved_by_name: str | None
    resolution_note: str | None
    version: int


class FollowUpPage(Page[FollowUpResponse]):
    """`open_count` covers the whole organisation, whatever the filters."""

    open_count: int
