from datetime import datetime
from uuid import UUID

from homeround.alerts.enums import AlertType
from homeround.core.fields import Instant, LongText, ShortText
from homeround.core.schemas import Page, RequestModel, ResponseModel
from homeround.visits.enums import VisitStatus
from homeround.workers.schemas import WorkerContact


class AlertContent(ResponseModel):
    id: UUID
    worker_id: UUID
    type: AlertType
    title: str
    body: str
    visit_id: UUID | None
    service_user_id: UUID | None
    read_at: datetime | None
    created_at: datetime


class AlertResponse(AlertContent):
    """`visit_status` is null when the visit is not, or is no longer, the recipient's own."""

    visit_status: VisitStatus | None


class AlertPage(Page[AlertResponse]):
    unread_count: int


class ReadAllRequest(RequestModel):
    """Alerts created after `created_until` stay unread, since the client has not shown them."""

    created_until: Instant | None = None


class UnreadChange(AlertContent):
    worker: WorkerContact


class GeneralAlertCreate(RequestModel):
    """With no `worker_id`, the alert goes to every other active worker."""

    worker_id: UUID | None = None
    title: ShortText
    body: LongText


class GeneralAlertResult(ResponseModel):
    recipient_count: int
