"""What defines a report, and the SQL expressions that reports share."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date, datetime
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Double,
    Numeric,
    Subquery,
    bindparam,
    case,
    cast,
    func,
)

from homeround.core.local_time import get_day_bounds, get_day_start
from homeround.exports.expressions import Expression, select_full_name
from homeround.reports.enums import ReportCategory, ReportMeasure
from homeround.reports.schemas import ReportFilters
from homeround.service_users.models import ServiceUser
from homeround.workers.models import Worker

# The half-open range of instants that a query covers.
RANGE_START = bindparam("range_start", type_=DateTime(timezone=True))
RANGE_END = bindparam("range_end", type_=DateTime(timezone=True))

OFFICE_ENTRY_HEADING = "Office entry or correction"


@dataclass(frozen=True)
class ReportDefinition:
    """The charts and the CSV file both select from `records`, so they cannot disagree."""

    title: str
    records: Subquery
    """Has `at`, `category`, `is_exception`, `visit_id`, `service_user_id` and `worker_id`."""
    category_labels: Mapping[ReportCategory, str]
    measures: Mapping[ReportMeasure, Expression]
    exception_detail: Expression
    csv_columns: Mapping[str, Expression]
    exports_only_exceptions: bool = False

    def build_conditions(self, filters: ReportFilters) -> list[ColumnElement[bool]]:
        row_ids = filters.model_dump(include={"service_user_id", "worker_id"}, exclude_none=True)
        return [self.records.c[name] == row_id for name, row_id in row_ids.items()]


def bind_date_range(from_date: date, to_date: date, zone: ZoneInfo) -> dict[str, datetime]:
    """Return the parameters that select the local dates `from_date` to `to_date` inclusive."""
    _, end = get_day_bounds(to_date, zone)
    return {RANGE_START.key: get_day_start(from_date, zone), RANGE_END.key: end}


def select_name_columns(records: Subquery) -> dict[str, Expression]:
    return {
        "Service user": select_full_name(ServiceUser, records.c.service_user_id),
        "Worker": select_full_name(Worker, records.c.worker_id),
    }


def select_category(
    *conditions: tuple[ColumnElement[bool], ReportCategory], default: ReportCategory
) -> ColumnElement[str]:
    """Select the category of the first true condition."""
    cases = [(condition, category.value) for condition, category in conditions]
    return case(*cases, else_=default.value)


def select_minutes(start: Expression, end: Expression) -> ColumnElement[float]:
    return func.date_part("epoch", end - start, type_=Double) / 60


def round_minutes(minutes: Expression) -> ColumnElement[Any]:
    return func.round(cast(minutes, Numeric), 1)
