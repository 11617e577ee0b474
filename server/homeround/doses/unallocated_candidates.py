"""Narrows an organisation's service users to those who may have a dose with no visit.

Allocating every service user's doses takes seconds in a large organisation. This query returns a
superset: it ignores recurrence, absences and records, which `allocate_doses` then applies.
"""

from collections.abc import Sequence
from datetime import date
from itertools import product
from uuid import UUID

from sqlalchemy import func, select, text

from homeround.core.context import ServiceContext
from homeround.core.local_time import resolve_local_time
from homeround.doses.allocation import MAX_VISIT_DISTANCE
from homeround.medications.models import Medication
from homeround.visits.rules import MAX_VISIT_DURATION

SELECT_CLOCK_TIMES = select(func.unnest(Medication.times)).distinct()

# Under row-level security, only a bound that has already been computed can use an index.
SELECT_CANDIDATE_IDS = text("""
    WITH dose_time AS MATERIALIZED (
        SELECT *, due_at + :max_distance AS latest_start, due_at - :max_distance AS earliest_end,
            due_at - :max_distance - :max_duration AS earliest_start
        FROM unnest(
            CAST(:dates AS date[]), CAST(:clock_times AS time[]), CAST(:instants AS timestamptz[])
        ) requested (local_date, clock_time, due_at)
    )
    SELECT DISTINCT service_user_id
    FROM medication CROSS JOIN unnest(times) clock_time JOIN dose_time USING (clock_time)
    WHERE local_date BETWEEN start_date AND coalesce(end_date, 'infinity')
        AND due_at < coalesce(stopped_at, 'infinity')
        AND (
            SELECT id FROM visit
            WHERE service_user_id = medication.service_user_id AND status <> 'cancelled'
                AND planned_start BETWEEN earliest_start AND latest_start
                AND planned_end >= earliest_end
                AND coalesce(
                    frozen_doses @> jsonb_build_array(jsonb_build_array(medication.id, due_at)),
                    true
                )
            ORDER BY planned_start DESC LIMIT 1
        ) IS NULL
""")


async def list_candidate_ids(context: ServiceContext, dates: Sequence[date]) -> Sequence[UUID]:
    dose_times = list(product(dates, await context.session.scalars(SELECT_CLOCK_TIMES)))
    parameters = {
        "dates": [local_date for local_date, _ in dose_times],
        "clock_times": [clock_time for _, clock_time in dose_times],
        "instants": [resolve_local_time(*dose_time, context.zone) for dose_time in dose_times],
        "max_distance": MAX_VISIT_DISTANCE,
        "max_duration": MAX_VISIT_DURATION,
    }
    return (await context.session.scalars(SELECT_CANDIDATE_IDS, parameters)).all()
