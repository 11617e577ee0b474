"""Aggregates a report's records in PostgreSQL: in total, by day and by group, in one scan."""

from collections.abc import Mapping
from enum import IntEnum
from typing import Any

from sqlalchemy import DateTime, Executable, bindparam, func, select, tuple_
from sqlalchemy.dialects.postgresql import ARRAY

from homeround.core.context import ServiceContext
from homeround.core.errors import InvalidFieldError
from homeround.core.local_time import get_day_start, list_dates
from homeround.exports.expressions import (
    Expression,
    select_full_name,
    select_label,
)
from homeround.exports.labels import FOLLOW_UP_CAUSE_LABELS
from homeround.reports.definition import (
    ReportDefinition,
    bind_date_range,
)
from homeround.reports.enums import ReportGrouping
from homeround.reports.schemas import (
    Report,
    ReportDay,
    ReportException,
    ReportGroup,
    ReportMetrics,
    ReportQuery,
)
from homeround.service_users.models import ServiceUser
from homeround.workers.models import Worker

MAX_EXCEPTION_COUNT = 50
# Python resolves local midnights, so days are the same as elsewhere whatever zones PostgreSQL has.
DAY_STARTS = bindparam("day_starts", type_=ARRAY(DateTime(timezone=True)))
GROUP_COLUMN_NAMES = {
    ReportGrouping.WORKER: "worker_id",
    ReportGrouping.SERVICE_USER: "service_user_id",
    ReportGrouping.CAUSE: "cause",
}


class AggregationLevel(IntEnum):
    """The values of `GROUPING(day_number, group_key)`."""

    DAY = 1
    GROUP = 2
    TOTAL = 3


async def build_report(
    context: ServiceContext, definition: ReportDefinition, query: ReportQuery
) -> Report:
    dates = list_dates(query.from_date, query.to_date)
    parameters = bind_date_range(query.from_date, query.to_date, context.zone)
    day_starts = [get_day_start(local_date, context.zone) for local_date in dates]
    result = await context.session.execute(
        _select_aggregates(definition, query), {**parameters, DAY_STARTS.key: day_starts}
    )
    rows = result.mappings().all()

    [total_row] = [row for row in rows if row["level"] == AggregationLevel.TOTAL]
    day_rows = {row["day_number"]: row for row in rows if row["level"] == AggregationLevel.DAY}
    groups = [
        ReportGroup(
            key=row["group_key"] and str(row["group_key"]),
            label=row["group_label"],
            **_extract_metrics(definition, row),
        )
        for row in rows
        if row["level"] == AggregationLevel.GROUP
    ]
    days = [
        ReportDay(date=local_date, **_extract_metrics(definition, day_rows.get(day_number, {})))
        for day_number, local_date in enumerate(dates, start=1)
    ]
    return Report(
        totals=ReportMetrics(**_extract_metrics(definition, total_row)),
        days=days,
        groups=sorted(groups, key=lambda group: (-group.exception_count, group.label.casefold())),
        exceptions=await _list_latest_exceptions(context, definition, query, days),
    )


async def _list_latest_exceptions(
    context: ServiceContext, definition: ReportDefinition, query: ReportQuery, days: list[ReportDay]
) -> list[ReportException]:
    """Read only as many of the last `days` as hold `MAX_EXCEPTION_COUNT` exceptions."""
    from_date, exception_count = query.to_date, 0
    for day in reversed(days):
        if day.exception_count and exception_count < MAX_EXCEPTION_COUNT:
            from_date = day.date
            exception_count += day.exception_count
    parameters = bind_date_range(from_date, query.to_date, context.zone)
    rows = await context.session.execute(_select_exceptions(definition, query), parameters)
    return [ReportException.model_validate(row) for row in rows]


def _extract_metrics(definition: ReportDefinition, row: Mapping[Any, Any]) -> dict[str, Any]:
    return {
        "counts": {category: row.get(category.value, 0) for category in definition.category_labels},
        "measures": {measure: row.get(measure.value) for measure in definition.measures},
        "exception_count": row.get("exception_count", 0),
    }


def _select_aggregates(definition: ReportDefinition, query: ReportQuery) -> Executable:
    record = definition.records.c
    group_key = record.get(GROUP_COLUMN_NAMES[query.group_by])
    if group_key is None:
        raise InvalidFieldError("group_by", f"this report's records have no {query.group_by}")
    day_number = func.width_bucket(record.at, DAY_STARTS)
    aggregates = (
        select(
            func.grouping(day_number, group_key).label("level"),
            day_number.label("day_number"),
            group_key.label("group_key"),
            func.count().filter(record.is_exception).label("exception_count"),
            *(
                func.count().filter(record.category == category.value).label(category.value)
                for category in definition.category_labels
            ),
            *(value.label(measure.value) for measure, value in definition.measures.items()),
        )
        .where(*definition.build_conditions(query))
        .group_by(func.grouping_sets(tuple_(), tuple_(day_number), tuple_(group_key)))
        .subquery()
    )
    group_label = _select_group_label(query.group_by, aggregates.c.group_key)
    return select(aggregates, group_label.label("group_label"))


def _select_group_label(grouping: ReportGrouping, group_key: Expression) -> Expression:
    if grouping == ReportGrouping.WORKER:
        return func.coalesce(select_full_name(Worker, group_key), "Unassigned")
    if grouping == ReportGrouping.SERVICE_USER:
        return func.coalesce(select_full_name(ServiceUser, group_key), "No service user")
    return select_label(group_key, FOLLOW_UP_CAUSE_LABELS)


def _select_exceptions(definition: ReportDefinition, query: ReportQuery) -> Executable:
    record = definition.records.c
    return (
        select(
            record.at,
            record.category,
            record.visit_id,
            select_full_name(ServiceUser, record.service_user_id).label("service_user_name"),
            select_full_name(Worker, record.worker_id).label("worker_name"),
            definition.exception_detail.label("detail"),
        )
        .where(record.is_exception, *definition.build_conditions(query))
        .order_by(record.at.desc(), record.visit_id)
        .limit(MAX_EXCEPTION_COUNT)
    )
