from typing import Annotated
from uuid import UUID

from pydantic import Field

from homeround.core.fields import ClockTime, DaysOfWeek, LongText, ShortText
from homeround.core.omittable import Omittable
from homeround.core.schemas import RequestModel, ResponseModel, VersionedRequest
from homeround.medications.schemas import HoursAndMinutes
from homeround.tasks.schemas import TaskTitles

DurationMinutes = Annotated[int, Field(ge=1, le=24 * 60)]


class ScheduleCreate(RequestModel):
    service_user_id: UUID
    description: ShortText
    notes: LongText | None = None
    days_of_week: DaysOfWeek
    start_time: ClockTime
    duration_min: DurationMinutes
    default_worker_id: UUID | None = None
    task_titles: TaskTitles = Field(default_factory=list)
    is_primary_medication_visit: bool = False


class ScheduleUpdate(VersionedRequest):
    description: Omittable[ShortText] = None
    notes: LongText | None = None
    days_of_week: Omittable[DaysOfWeek] = None
    start_time: Omittable[ClockTime] = None
    duration_min: Omittable[DurationMinutes] = None
    default_worker_id: UUID | None = None
    task_titles: Omittable[TaskTitles] = None
    is_primary_medication_visit: Omittable[bool] = None
    active: Omittable[bool] = None


class ScheduleResponse(ResponseModel):
    id: UUID
    service_user_id: UUID
    description: str
    notes: str | None
    days_of_week: list[int]
    start_time: HoursAndMinutes
    duration_min: int
    default_worker_id: UUID | None
    task_titles: list[str]
    is_primary_medication_visit: bool
    active: bool
    version: int
