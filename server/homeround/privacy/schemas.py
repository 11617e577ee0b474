from datetime import date, datetime
from uuid import UUID

from homeround.core.schemas import ResponseModel


class ExpiredRecord(ResponseModel):
    """A service user whose care ended more than the retention period ago."""

    id: UUID
    full_name: str
    date_of_birth: date | None
    care_ended_at: datetime
    care_end_reason: str | None
