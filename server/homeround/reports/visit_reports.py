"""The reports whose records are visits. A visit counts on the local date of `planned_start`."""

from datetime import timedelta

from sqlalchemy import ColumnElement, Subquery, Text, case, cast, func, or_, select

from homeround.exports.expressions import (
    Expression,
    select_label,
)
from homeround.exports.labels import CHECK_METHOD_LABELS, MISSED_REASON_LABELS
from homeround.follow_ups.enums import FollowUpCause
from homeround.follow_ups.models import FollowUp
from homeround.queued_actions.enums import TimeMark
from homeround.reports.definition import (
    OFFICE_ENTRY_HEADING,
    RANGE_END,
    RANGE_START,
    ReportDefinition,
    round_minutes,
    select_category,
    select_minutes,
    select_name_columns,
)
from homeround.reports.enums import ReportCategory, ReportMeasure
from homeround.visits.enums import CheckMethod, MissedReason, VisitStatus
from homeround.visits.models import Visit
from homeround.visits.rules import LATE_CHECK_IN_THRESHOLD

VERY_LATE_THRESHOLD = timedelta(minutes=30)
IS_MISSED = Visit.status == VisitStatus.MISSED
IS_STARTED = Visit.status.in_([VisitStatus.IN_PROGRESS, VisitStatus.COMPLETED])
HAS_CHECK_IN = Visit.check_in_at.is_not(None)
NO_CHECK_METHOD_LABEL = "Entered by the office"


def define_planned_visits_report() -> ReportDefinition:
    labels = {
        ReportCategory.COMPLETED: "Completed",
        ReportCategory.IN_PROGRESS: "In progress",
        ReportCategory.SCHEDULED: "Not started",
        ReportCategory.MISSED: "Missed",
        ReportCategory.CANCELLED: "Cancelled",
    }
    records = _select_visits(cast(Visit.status, Text), IS_MISSED)
    visit = records.c
    planned_minutes = case(
        (visit.status != VisitStatus.CANCELLED, select_minutes(visit.at, visit.planned_end))
    )
    actual_minutes = select_minutes(visit.check_in_at, visit.check_out_at)
    is_untimed = (visit.status == VisitStatus.COMPLETED) & actual_minutes.is_(None)
    return ReportDefinition(
        title="Planned against actual visits",
        records=records,
        category_labels=labels,
        measures={
            ReportMeasure.PLANNED_MINUTES: func.sum(planned_minutes),
            ReportMeasure.ACTUAL_MINUTES: func.sum(actual_minutes),
            ReportMeasure.UNTIMED_COUNT: func.count().filter(is_untimed),
        },
        exception_detail=select_label(visit.missed_reason, MISSED_REASON_LABELS),
        csv_columns={
            **_select_plan_columns(records),
            "Status": select_label(visit.category, labels),
            "Checked in": visit.check_in_at,
            "Checked out": visit.check_out_at,
            "Planned minutes": round_minutes(planned_minutes),
            "Actual minutes": round_minutes(actual_minutes),
            "Why missed": select_label(visit.missed_reason, MISSED_REASON_LABELS),
            "Why cancelled": visit.cancel_reason,
            OFFICE_ENTRY_HEADING: visit.late_entry_reason,
        },
    )


def define_punctuality_report() -> ReportDefinition:
    labels = {
        ReportCategory.EARLY: "Over 15 min early",
        ReportCategory.ON_TIME: "On time",
        ReportCategory.LATE: "15 to 30 min late",
        ReportCategory.VERY_LATE: "Over 30 min late",
    }
    delay = Visit.check_in_at - Visit.planned_start
    category = select_category(
        (delay > VERY_LATE_THRESHOLD, ReportCategory.VERY_LATE),
        (delay > LATE_CHECK_IN_THRESHOLD, ReportCategory.LATE),
        (delay < -LATE_CHECK_IN_THRESHOLD, ReportCategory.EARLY),
        default=ReportCategory.ON_TIME,
    )
    records = _select_visits(category, delay > LATE_CHECK_IN_THRESHOLD, HAS_CHECK_IN)
    visit = records.c
    delay_minutes = select_minutes(visit.at, visit.check_in_at)
    is_unverified = visit.check_in_time_marks.contains([TimeMark.TIME_UNVERIFIED.value]).is_(True)
    return ReportDefinition(
        title="Punctuality",
        records=records,
        category_labels=labels,
        measures={
            ReportMeasure.MEDIAN_MINUTES: func.percentile_cont(0.5).within_group(delay_minutes)
        },
        exception_detail=func.concat(
            func.ceil(delay_minutes), " min late", case((is_unverified, ", time not verified"))
        ),
        csv_columns={
            **_select_plan_columns(records),
            "Checked in": visit.check_in_at,
            "Minutes after planned start": round_minutes(delay_minutes),
            "Arrival": select_label(visit.category, labels),
            "Time not verified": is_unverified,
            "Check-in method": func.coalesce(
                select_label(visit.check_in_method, CHECK_METHOD_LABELS), NO_CHECK_METHOD_LABEL
            ),
            OFFICE_ENTRY_HEADING: visit.late_entry_reason,
        },
    )


def define_missed_visits_report() -> ReportDefinition:
    labels = {
        ReportCategory.ATTENDED: "Attended",
        ReportCategory.NO_CHECK_IN: MISSED_REASON_LABELS[MissedReason.NO_CHECK_IN],
        ReportCategory.NO_ACCESS: MISSED_REASON_LABELS[MissedReason.NO_ACCESS],
        ReportCategory.UNASSIGNED: "Unassigned",
    }
    category = select_category(
        (IS_STARTED, ReportCategory.ATTENDED),
        (Visit.missed_reason == MissedReason.NO_ACCESS, ReportCategory.NO_ACCESS),
        (Visit.worker_id.is_(None), ReportCategory.UNASSIGNED),
        default=ReportCategory.NO_CHECK_IN,
    )
    records = _select_visits(category, IS_MISSED, IS_STARTED | IS_MISSED)
    resolution_note = (
        select(FollowUp.resolution_note)
        .where(
            FollowUp.visit_id == records.c.visit_id,
            FollowUp.cause.in_([FollowUpCause.MISSED_VISIT, FollowUpCause.NO_ACCESS]),
        )
        .order_by(FollowUp.created_at.desc(), FollowUp.resolved_at.desc())
        .limit(1)
        .scalar_subquery()
    )
    return ReportDefinition(
        title="Missed visits",
        records=records,
        category_labels=labels,
        measures={},
        exception_detail=resolution_note,
        csv_columns={
            **_select_plan_columns(records),
            "Why missed": select_label(records.c.category, labels),
            "What the office did": resolution_note,
        },
        exports_only_exceptions=True,
    )


def define_manual_check_ins_report() -> ReportDefinition:
    labels = {ReportCategory(method): label for method, label in CHECK_METHOD_LABELS.items()}
    labels[ReportCategory.LATE_ENTRY] = NO_CHECK_METHOD_LABEL
    category = func.coalesce(cast(Visit.check_in_method, Text), ReportCategory.LATE_ENTRY.value)
    is_manual = or_(
        Visit.check_in_method == CheckMethod.MANUAL, Visit.check_out_method == CheckMethod.MANUAL
    )
    records = _select_visits(category, is_manual, HAS_CHECK_IN)
    visit = records.c
    has_manual_check_out = visit.check_out_method == CheckMethod.MANUAL
    check_out_detail = case((has_manual_check_out, "Manual check-out: " + visit.check_out_reason))
    return ReportDefinition(
        title="Manual check-ins",
        records=records,
        category_labels=labels,
        measures={ReportMeasure.MANUAL_CHECK_OUT_COUNT: func.count().filter(has_manual_check_out)},
        exception_detail=func.concat_ws(" · ", visit.check_in_reason, check_out_detail),
        csv_columns={
            **_select_plan_columns(records),
            "Checked in": visit.check_in_at,
            "Check-in method": select_label(visit.category, labels),
            "Check-in reason": visit.check_in_reason,
            "Check-in metres from home": visit.check_in_distance_m,
            "Checked out": visit.check_out_at,
            "Check-out method": select_label(visit.check_out_method, CHECK_METHOD_LABELS),
            "Check-out reason": visit.check_out_reason,
            "Check-out metres from home": visit.check_out_distance_m,
            OFFICE_ENTRY_HEADING: visit.late_entry_reason,
        },
        exports_only_exceptions=True,
    )


def _select_visits(
    category: Expression, is_exception: Expression, *conditions: ColumnElement[bool]
) -> Subquery:
    return (
        select(
            Visit.__table__,
            Visit.id.label("visit_id"),
            Visit.planned_start.label("at"),
            category.label("category"),
            is_exception.label("is_exception"),
        )
        .where(Visit.planned_start >= RANGE_START, Visit.planned_start < RANGE_END, *conditions)
        .subquery("records")
    )


def _select_plan_columns(records: Subquery) -> dict[str, Expression]:
    return {
        "Planned start": records.c.at,
        "Planned end": records.c.planned_end,
        **select_name_columns(records),
    }
