"""The report whose records are doses, each with the outcome that the MAR shows for it."""

from sqlalchemy import case, column, func, text

from homeround.doses.allocation import MAX_VISIT_DISTANCE
from homeround.exports.expressions import (
    select_by_id,
    select_label,
    select_medication_name,
)
from homeround.exports.labels import OUTCOME_LABELS
from homeround.medications.models import Medication
from homeround.reports.definition import (
    OFFICE_ENTRY_HEADING,
    RANGE_END,
    RANGE_START,
    ReportDefinition,
    select_name_columns,
)
from homeround.reports.enums import ReportCategory, ReportMeasure
from homeround.visits.rules import MAX_VISIT_DURATION

# The three sources are ranked in one sort. A join between them could be planned as a nested loop,
# because row-level policies make the planner underestimate rows.
SELECT_DOSES = """
WITH administrations AS (
    -- The table's time indexes start with service_user_id.
    SELECT * FROM med_administration
    WHERE service_user_id = ANY(ARRAY(SELECT id FROM service_user))
        AND due_at >= :range_start AND due_at < :range_end
    UNION ALL
    SELECT * FROM med_administration
    WHERE medication_id = ANY(ARRAY(SELECT id FROM medication WHERE frequency = 'prn'))
        AND occurred_at >= :range_start AND occurred_at < :range_end
), candidates AS (
    SELECT service_user_id, medication_id, due_at,
        CASE WHEN due_at IS NULL THEN id END AS prn_entry_id,
        CASE WHEN outcome = 'given' THEN 1 ELSE 2 END AS priority,
        CASE WHEN due_at IS NOT NULL THEN outcome::text
            WHEN outcome = 'given' THEN 'prn_given' ELSE 'prn_not_given' END AS category,
        visit_id, recorded_by AS worker_id, occurred_at, sequence_number,
        flagged, reason, unit_count, late_entry_reason,
        superseded_administration_id IS NOT NULL AS is_corrected
    FROM administrations
    WHERE NOT is_voided AND (
        SELECT id FROM med_administration WHERE superseded_administration_id = administrations.id
    ) IS NULL
    UNION ALL
    SELECT service_user_id, medication_id, due_at, CASE WHEN due_at IS NULL THEN id END,
        3, 'reported_given',
        visit_id, worker_id, occurred_at, sequence_number, false, NULL, NULL, NULL, false
    FROM rejected_action
    WHERE is_reported_given AND status = 'pending'
    UNION ALL
    SELECT service_user_id, (dose ->> 0)::uuid, (dose ->> 1)::timestamptz, NULL,
        CASE WHEN is_primary_medication_visit THEN 4 ELSE 5 END, 'no_record',
        id, worker_id, NULL, NULL, false, NULL, NULL, NULL, false
    FROM visit, jsonb_array_elements(frozen_doses) AS dose
    WHERE status IN ('completed', 'missed')
        AND planned_start >= :range_start - :max_visit_duration - :max_visit_distance
        AND planned_start < :range_end + :max_visit_distance
        AND planned_end >= :range_start - :max_visit_distance
), doses AS (
    SELECT *, coalesce(due_at, occurred_at) AS at,
        row_number() OVER dose AS position,
        count(*) FILTER (WHERE priority = 1) OVER dose AS given_count,
        bool_or(flagged) OVER dose AS is_flagged,
        bool_or(priority = 3) OVER dose AS has_reported_given,
        max(ARRAY[extract(epoch FROM occurred_at), sequence_number])
            FILTER (WHERE priority = 2) OVER dose AS last_other_outcome_key
    FROM candidates
    WINDOW dose AS (
        PARTITION BY medication_id, due_at, prn_entry_id, service_user_id
        ORDER BY priority, occurred_at DESC, sequence_number DESC, visit_id
        ROWS BETWEEN UNBOUNDED PRECEDING AND UNBOUNDED FOLLOWING
    )
)
SELECT at, category, visit_id, service_user_id, worker_id, medication_id, due_at, occurred_at,
    reason, unit_count, late_entry_reason, given_count, is_flagged, is_corrected,
    has_conflict, has_reported_given,
    is_flagged OR has_conflict OR has_reported_given
        OR category IN ('refused', 'missed', 'no_record') AS is_exception
FROM doses, LATERAL (
    SELECT given_count > 1 OR given_count = 1 AND (
        last_other_outcome_key > ARRAY[extract(epoch FROM occurred_at), sequence_number]
    ) IS TRUE AS has_conflict
) AS conflicts
WHERE position = 1 AND at >= :range_start AND at < :range_end
    -- A dose is still due while an overlapping visit that shares it is open.
    AND (category <> 'no_record' OR NOT EXISTS (
        SELECT FROM visit closed_visit, visit open_visit
        WHERE closed_visit.id = doses.visit_id
            AND open_visit.service_user_id = doses.service_user_id
            AND open_visit.status IN ('scheduled', 'in_progress')
            AND open_visit.planned_start < closed_visit.planned_end
            AND open_visit.planned_end > closed_visit.planned_start
            -- Under the policies, a computed bound is an index condition only as a subquery.
            AND open_visit.planned_start
                BETWEEN (SELECT due_at - :max_visit_duration - :max_visit_distance)
                AND (SELECT due_at + :max_visit_distance)
            AND open_visit.planned_end >= due_at - :max_visit_distance
    ))
"""
COLUMN_NAMES = (
    "at",
    "category",
    "visit_id",
    "service_user_id",
    "worker_id",
    "medication_id",
    "due_at",
    "occurred_at",
    "reason",
    "unit_count",
    "late_entry_reason",
    "given_count",
    "is_flagged",
    "is_corrected",
    "has_conflict",
    "has_reported_given",
    "is_exception",
)


def define_medication_outcomes_report() -> ReportDefinition:
    labels = {
        **{ReportCategory(outcome): label for outcome, label in OUTCOME_LABELS.items()},
        ReportCategory.NO_RECORD: "No record received",
        ReportCategory.REPORTED_GIVEN: "Reported given, awaiting review",
        ReportCategory.PRN_GIVEN: "When required: given",
        ReportCategory.PRN_NOT_GIVEN: "When required: not given",
    }
    records = (
        text(SELECT_DOSES)
        .bindparams(
            RANGE_START,
            RANGE_END,
            max_visit_duration=MAX_VISIT_DURATION,
            max_visit_distance=MAX_VISIT_DISTANCE,
        )
        .columns(*map(column, COLUMN_NAMES))
        .subquery("records")
    )
    dose = records.c
    name = select_medication_name(dose.medication_id)
    return ReportDefinition(
        title="Medication outcomes",
        records=records,
        category_labels=labels,
        measures={ReportMeasure.FLAGGED_COUNT: func.count().filter(dose.is_flagged)},
        exception_detail=func.concat_ws(
            " · ",
            name,
            case(
                (dose.given_count > 1, func.concat("Given ", dose.given_count, " times")),
                (dose.has_conflict, "Conflicting records"),
            ),
            case(
                (dose.category == ReportCategory.REPORTED_GIVEN.value, None),
                (dose.has_reported_given, "Also reported given, awaiting review"),
            ),
            case((dose.is_flagged, "Flagged")),
            dose.reason,
        ),
        csv_columns={
            "Due": dose.due_at,
            "Time of care": dose.occurred_at,
            **select_name_columns(records),
            "Medicine": name,
            "Dose": select_by_id(Medication.dose, dose.medication_id),
            "Outcome": select_label(dose.category, labels),
            "Times given": dose.given_count,
            "Amount": dose.unit_count,
            "Reason": dose.reason,
            "Flagged": dose.is_flagged,
            "Conflicting records": dose.has_conflict,
            "Reported given, awaiting review": dose.has_reported_given,
            "Corrected": dose.is_corrected,
            OFFICE_ENTRY_HEADING: dose.late_entry_reason,
        },
    )
