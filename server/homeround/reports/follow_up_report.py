"""The report whose records are follow-ups. Each counts on the local date of `created_at`."""

from datetime import timedelta

from sqlalchemy import case, func, select

from homeround.exports.expressions import (
    select_full_name,
    select_label,
)
from homeround.exports.labels import FOLLOW_UP_CAUSE_LABELS
from homeround.follow_ups.models import FollowUp
from homeround.reports.definition import (
    RANGE_END,
    RANGE_START,
    ReportDefinition,
    round_minutes,
    select_category,
    select_minutes,
    select_name_columns,
)
from homeround.reports.enums import ReportCategory, ReportMeasure
from homeround.visits.models import Visit
from homeround.workers.models import Worker


def define_follow_ups_report() -> ReportDefinition:
    labels = {
        ReportCategory.WITHIN_HOUR: "Within 1 hour",
        ReportCategory.WITHIN_DAY: "1 to 24 hours",
        ReportCategory.OVER_DAY: "Over 24 hours",
        ReportCategory.AUTOMATIC: "Closed automatically",
        ReportCategory.OPEN: "Still open",
    }
    duration = FollowUp.resolved_at - FollowUp.created_at
    category = select_category(
        (FollowUp.resolved_at.is_(None), ReportCategory.OPEN),
        (FollowUp.resolved_by.is_(None), ReportCategory.AUTOMATIC),
        (duration <= timedelta(hours=1), ReportCategory.WITHIN_HOUR),
        (duration <= timedelta(hours=24), ReportCategory.WITHIN_DAY),
        default=ReportCategory.OVER_DAY,
    )
    is_exception = category.in_([ReportCategory.OPEN.value, ReportCategory.OVER_DAY.value])
    visit_worker_id = select(Visit.worker_id).where(Visit.id == FollowUp.visit_id).scalar_subquery()
    records = (
        select(
            FollowUp.__table__,
            FollowUp.created_at.label("at"),
            func.coalesce(FollowUp.raised_by, visit_worker_id).label("worker_id"),
            category.label("category"),
            is_exception.label("is_exception"),
        )
        .where(FollowUp.created_at >= RANGE_START, FollowUp.created_at < RANGE_END)
        .subquery("records")
    )
    follow_up = records.c
    cause = select_label(follow_up.cause, FOLLOW_UP_CAUSE_LABELS)
    # An automatic closure says nothing about how quickly the office responds.
    minutes = case(
        (follow_up.resolved_by.is_not(None), select_minutes(follow_up.at, follow_up.resolved_at))
    )
    return ReportDefinition(
        title="Time to resolve follow-ups",
        records=records,
        category_labels=labels,
        measures={
            ReportMeasure.MEDIAN_MINUTES: func.percentile_cont(0.5).within_group(minutes),
            ReportMeasure.MAX_MINUTES: func.max(minutes),
        },
        exception_detail=cause,
        csv_columns={
            "Raised": follow_up.at,
            "Cause": cause,
            "Urgent": follow_up.is_urgent,
            **select_name_columns(records),
            "Details": follow_up.summary,
            "Status": select_label(follow_up.category, labels),
            "Resolved": follow_up.resolved_at,
            "Minutes to resolve": round_minutes(minutes),
            "Resolved by": select_full_name(Worker, follow_up.resolved_by),
            "Resolution": follow_up.resolution_note,
        },
    )
