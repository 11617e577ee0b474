from datetime import date, datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from homeround.core.fields import CalendarDate
from homeround.core.schemas import RequestModel, ResponseModel
from homeround.reports.enums import ReportCategory, ReportGrouping, ReportMeasure

MAX_DAY_COUNT = 366


class ReportFilters(RequestModel):
    from_date: CalendarDate
    to_date: CalendarDate
    service_user_id: UUID | None = None
    worker_id: UUID | None = None

    @model_validator(mode="after")
    def validate_date_range(self) -> Self:
        if not 0 <= (self.to_date - self.from_date).days < MAX_DAY_COUNT:
            raise ValueError(f"from_date to to_date inclusive must span 1 to {MAX_DAY_COUNT} days")
        return self


class ReportQuery(ReportFilters):
    group_by: ReportGrouping = ReportGrouping.WORKER


class ReportMetrics(ResponseModel):
    counts: dict[ReportCategory, int]
    measures: dict[ReportMeasure, float | None] = Field(
        description="A measure is null if no record has a value for it."
    )
    exception_count: int


class ReportDay(ReportMetrics):
    date: date


class ReportGroup(ReportMetrics):
    key: str | None = Field(description="A worker id, service user id or follow-up cause.")
    label: str


class ReportException(ResponseModel):
    """A record that did not go to plan."""

    at: datetime
    category: ReportCategory
    visit_id: UUID | None
    service_user_name: str | None
    worker_name: str | None
    detail: str | None


class Report(ResponseModel):
    totals: ReportMetrics
    days: list[ReportDay] = Field(description="Every local date of the range, in order.")
    groups: list[ReportGroup] = Field(description="Highest `exception_count` first.")
    exceptions: list[ReportException] = Field(description="The latest ones, newest first.")
