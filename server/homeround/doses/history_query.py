"""Loads the `DoseHistory` of any number of service users in one query.

The day list depends on this query, so PostgreSQL builds JSON that pydantic parses directly. Each
reference to a table evaluates its row-level policy, so the common table expressions are shared.
"""

from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import TextClause, text
from sqlalchemy.ext.asyncio import AsyncSession

from homeround.doses.history import DoseHistory
from homeround.verifications.rules import ANALYSIS_TIMEOUT

TimeRange = tuple[datetime, datetime]


def _select_worker_name(column: str) -> str:
    return f"(SELECT full_name FROM worker WHERE worker.id = {column})"


# Under row-level security a comparison that contains arithmetic cannot use an index, so the
# bounds are computed here. A visit lasts at most 25 hours and reaches doses 1 hour outside it.
# The subqueries hide the array lengths from the planner, so that it reuses one generic plan.
SCOPES = """
    SELECT id, start_at, end_at,
        start_at - interval '26 hours' AS first_visit_at,
        end_at + interval '1 hour' AS last_visit_at,
        start_at - interval '1 day' AS first_record_at,
        end_at + interval '1 day' AS last_record_at
    FROM unnest(
        (SELECT CAST(:ids AS uuid[])),
        (SELECT CAST(:starts AS timestamptz[])),
        (SELECT CAST(:ends AS timestamptz[]))
    ) requested (id, start_at, end_at)
"""

# A correction has the `due_at` and `occurred_at` of the row it supersedes: both load together.
COMMON_TABLES = """
    medications AS MATERIALIZED (
        SELECT * FROM medication WHERE service_user_id = scope.id
    ),
    visits AS MATERIALIZED (
        SELECT id, worker_id, status, missed_reason, planned_start, planned_end, created_at,
            closed_at, is_primary_medication_visit, frozen_doses
        FROM visit
        WHERE service_user_id = scope.id
            AND planned_start BETWEEN scope.first_visit_at AND scope.last_visit_at
            AND planned_end >= scope.start_at - interval '1 hour'
    ),
    administrations AS MATERIALIZED (
        SELECT * FROM med_administration
        WHERE service_user_id = scope.id AND due_at BETWEEN scope.start_at AND scope.end_at
            OR service_user_id = scope.id
                AND occurred_at BETWEEN scope.first_record_at AND scope.last_record_at
    ),
    superseded AS MATERIALIZED (
        SELECT superseded_administration_id AS id FROM administrations
        WHERE superseded_administration_id IS NOT NULL
    ),
    reported AS MATERIALIZED (
        SELECT client_id, visit_id, worker_id, medication_id, due_at, occurred_at
        FROM rejected_action
        WHERE service_user_id = scope.id AND is_reported_given AND status = 'pending'
    )
"""

MEDICATIONS = """
    SELECT * FROM medications
    WHERE coalesce(stopped_at >= scope.first_record_at, true)
            AND coalesce(end_date >= scope.start_at::date - 1, true)
        OR id IN (SELECT medication_id FROM administrations)
        OR id IN (SELECT medication_id FROM reported)
    ORDER BY frequency = 'prn', lower(name), created_at, stopped_at, id
"""

VISITS = f"""
    SELECT id, status, planned_start, planned_end, created_at, is_primary_medication_visit,
        frozen_doses, {_select_worker_name("visits.worker_id")} AS worker_name
    FROM visits WHERE status <> 'cancelled'
"""

ADMINISTRATIONS = f"""
    SELECT a.id, visit_id, medication_id, due_at, outcome, reason, flagged, flag_causes,
        unit_count, device_at, occurred_at, recorded_at, recorded_by, is_voided,
        superseded_administration_id, a.id IN (SELECT id FROM superseded) AS is_superseded,
        {_select_worker_name("a.recorded_by")} AS recorded_by_name,
        CASE WHEN entered_by IS NOT NULL THEN json_build_object(
            'entered_by_name', {_select_worker_name("a.entered_by")}, 'reason', late_entry_reason
        ) END AS late_entry,
        verification.id AS verification_id, verification.status AS verification_status
    FROM administrations a
    LEFT JOIN LATERAL (
        SELECT id, CASE
            WHEN status = 'pending' AND created_at + :analysis_timeout <= get_request_time()
            THEN 'unable' ELSE status
        END AS status
        FROM pill_verification
        WHERE administration_id = a.id ORDER BY created_at DESC LIMIT 1
    ) verification ON true
    WHERE coalesce(due_at BETWEEN scope.start_at AND scope.end_at, true)
    ORDER BY occurred_at, sequence_number
"""

ABSENCES = """
    SELECT starts_at, ends_at FROM absence
    WHERE service_user_id = scope.id AND coalesce(ends_at > scope.start_at, true)
"""

# A worker who reported no access has synced that visit. Check-in opens 60 minutes early.
# The latest is first: a missed visit that was then reassigned has the new worker's `worker_id`.
UNSYNCED_RELEASES = """
    SELECT visit_id, full_name AS worker_name, released_at, planned_start, planned_end
    FROM (
        SELECT visit_id, worker_id, released_at, planned_start, planned_end FROM visit_release
        WHERE service_user_id = scope.id AND planned_end >= scope.start_at - interval '1 hour'
        UNION ALL
        SELECT id, worker_id, closed_at, planned_start, planned_end FROM visits
        WHERE status IN ('cancelled', 'missed') AND missed_reason IS DISTINCT FROM 'no_access'
    ) released
    JOIN worker ON worker.id = released.worker_id
    WHERE released_at >= planned_start - interval '1 hour'
        AND coalesce(last_synced_at <= released_at, true)
        AND worker.id IS DISTINCT FROM get_worker_id()
    ORDER BY released_at DESC
"""

PENDING_GIVENS = f"""
    SELECT client_id AS administration_id, medication_id, lineage_id, ingredient_group, due_at,
        occurred_at, {_select_worker_name("reported.worker_id")} AS recorded_by_name,
        visit_id, worker_id, true AS is_reported
    FROM reported JOIN medications ON medications.id = medication_id
"""

# The Givens from a day before the range, and the last one of each medication before that.
GIVENS = f"""
    SELECT given.id AS administration_id, m.id AS medication_id, lineage_id, ingredient_group,
        occurred_at, {_select_worker_name("given.recorded_by")} AS recorded_by_name,
        false AS is_reported
    FROM medications m, LATERAL (
        WITH recent AS (
            SELECT id, occurred_at, recorded_by FROM administrations
            WHERE medication_id = m.id AND outcome = 'given' AND NOT is_voided
                AND id NOT IN (SELECT id FROM superseded)
        )
        SELECT * FROM recent
        UNION ALL (
            SELECT id, occurred_at, recorded_by FROM med_administration older
            WHERE (SELECT count(*) FROM recent) < 2
                AND medication_id = m.id AND outcome = 'given' AND NOT is_voided
                AND occurred_at < scope.first_record_at
                AND id NOT IN (SELECT id FROM recent)
                AND NOT EXISTS (
                    SELECT FROM med_administration WHERE superseded_administration_id = older.id
                )
            ORDER BY occurred_at DESC LIMIT 1
        )
    ) given
    ORDER BY occurred_at, given.id
"""


def _build_statement(givens: str) -> TextClause:
    lists = {
        "medications": MEDICATIONS,
        "visits": VISITS,
        "administrations": ADMINISTRATIONS,
        "absences": ABSENCES,
        "unsynced_releases": UNSYNCED_RELEASES,
        "pending_givens": PENDING_GIVENS,
        "givens": givens,
    }
    fields = ", ".join(
        f"'{name}', (SELECT coalesce(json_agg(item), '[]') FROM ({query}) item)"
        for name, query in lists.items()
    )
    return text(f"""
        WITH scope AS MATERIALIZED ({SCOPES})
        SELECT (
            WITH {COMMON_TABLES} SELECT json_build_object('service_user_id', scope.id, {fields})
        )::text
        FROM scope
    """)


SELECT_WITH_GIVENS = _build_statement(GIVENS)
SELECT_WITHOUT_GIVENS = _build_statement("SELECT WHERE false")


async def load_dose_histories(
    session: AsyncSession, ranges: Mapping[UUID, TimeRange], *, include_givens: bool = False
) -> dict[UUID, DoseHistory]:
    """Return a history for each service user id in `ranges`, covering its range of `due_at`."""
    if not ranges:
        return {}
    parameters = {
        "ids": list(ranges),
        "starts": [start for start, _ in ranges.values()],
        "ends": [end for _, end in ranges.values()],
        "analysis_timeout": ANALYSIS_TIMEOUT,
    }
    # A textual statement does not trigger autoflush.
    await session.flush()
    statement = SELECT_WITH_GIVENS if include_givens else SELECT_WITHOUT_GIVENS
    histories = map(DoseHistory.model_validate_json, await session.scalars(statement, parameters))
    return {history.service_user_id: history for history in histories}


async def load_dose_history(
    session: AsyncSession,
    service_user_id: UUID,
    time_range: TimeRange,
    *,
    include_givens: bool = False,
) -> DoseHistory:
    histories = await load_dose_histories(
        session, {service_user_id: time_range}, include_givens=include_givens
    )
    return histories[service_user_id]
