"""Loads any number of visits in two queries: this module's, and one for their doses.

The day list is the most frequent request, so PostgreSQL builds each visit as one JSON object.
"""

from collections.abc import Mapping
from datetime import date
from typing import Any
from uuid import UUID

from pydantic_core import from_json
from sqlalchemy import TextClause, text

from homeround.core.context import RequestContext, ServiceContext
from homeround.core.encryption import Cipher
from homeround.core.errors import NotFoundError
from homeround.core.local_time import get_day_bounds
from homeround.database.types import get_cipher
from homeround.doses.schemas import VisitDoses
from homeround.doses.service import load_visit_doses
from homeround.visits.checklist import build_checklist, encode_version
from homeround.visits.rules import MAX_VISIT_DURATION
from homeround.visits.schemas import VisitResponse
from homeround.visits.sync_time import UPDATE_SYNC_TIME

LATE_ENTRY = """
    CASE WHEN entered_by IS NOT NULL THEN json_build_object(
        'entered_by_name', (SELECT full_name FROM worker WHERE worker.id = entered_by),
        'reason', late_entry_reason
    ) END AS late_entry
"""

SERVICE_USER = """
    SELECT id, full_name, address, date_of_birth, allergies, lat, lng, resuscitation_status,
        encode(care_needs, 'hex') AS care_needs, encode(access_notes, 'hex') AS access_notes,
        encode(sha256(convert_to(qr_token, 'UTF8')), 'hex') AS qr_token_hash
    FROM service_user WHERE id = v.service_user_id AND has_details
"""

SCHEDULE = "SELECT description, notes FROM care_schedule WHERE id = v.schedule_id AND has_details"

OVERLAPPING_VISITS = """
    SELECT id, worker_id, (SELECT full_name FROM worker WHERE id = o.worker_id) AS worker_name
    FROM visit o
    WHERE service_user_id = v.service_user_id AND id <> v.id AND status <> 'cancelled'
        AND planned_start > v.earliest_overlapping_start AND planned_start < v.planned_end
        AND planned_end > v.planned_start
        AND coalesce(worker_id <> v.worker_id, true) AND has_details
    ORDER BY planned_start, id
"""

TASKS = f"""
    SELECT id, visit_id, title, status, reason, completed_by, completed_at, recorded_at,
        {LATE_ENTRY}
    FROM task WHERE visit_id = v.id AND NOT is_removed AND has_details ORDER BY position
"""

SELECT_NOTE = f"""
    SELECT id, visit_id, author_id, encode(body, 'hex') AS body, is_concern, occurred_at,
        created_at, (SELECT full_name FROM worker WHERE id = author_id) AS author_name, {LATE_ENTRY}
    FROM note
"""

NOTES = f"{SELECT_NOTE} WHERE visit_id = v.id AND has_details ORDER BY occurred_at, created_at"

LAST_NOTE = f"{SELECT_NOTE} WHERE id = v.last_note_id AND has_details"


def _select_object(query: str) -> str:
    return f"(SELECT to_json(item) FROM ({query}) item)"


def _select_array(query: str) -> str:
    return f"(SELECT coalesce(json_agg(item), '[]') FROM ({query}) item)"


def _build_statement(common_tables: str) -> TextClause:
    """`common_tables` must define `selected`, whose rows are those of `visit`.

    Keys are materialised as columns: under a policy, an expression cannot use an index.
    """
    return text(f"""
        WITH {common_tables}, v AS MATERIALIZED (
            SELECT *, status <> 'cancelled' OR :is_admin AS has_details,
                planned_start - :max_duration AS earliest_overlapping_start,
                find_last_note_id(
                    service_user_id, id, coalesce(check_out_at, closed_at, 'infinity')
                ) AS last_note_id
            FROM selected
        )
        SELECT id, service_user_id, planned_start, planned_end, to_json(item)::text AS document
        FROM (
            SELECT id, version, schedule_id, service_user_id, worker_id, planned_start, planned_end,
                status, missed_reason, cancel_reason, is_primary_medication_visit, updated_at,
                check_in_at, check_in_recorded_at, check_in_method,
                check_in_lat, check_in_lng, check_in_distance_m,
                check_out_at, check_out_recorded_at, check_out_method,
                check_out_lat, check_out_lng, check_out_distance_m,
                {LATE_ENTRY},
                coalesce({_select_object(SERVICE_USER)}, get_visit_card(id)) AS service_user,
                {_select_object(SCHEDULE)} AS schedule,
                {_select_object(LAST_NOTE)} AS last_note,
                {_select_array(OVERLAPPING_VISITS)} AS overlapping_visits,
                {_select_array(TASKS)} AS tasks,
                {_select_array(NOTES)} AS notes
            FROM v ORDER BY planned_start, planned_end, id
        ) item
    """)


SELECT_VISIT = _build_statement("selected AS (SELECT * FROM visit WHERE id = :visit_id)")
SELECT_DAY_VISITS = _build_statement(f"""
    sync_time AS ({UPDATE_SYNC_TIME}),
    selected AS (
        SELECT * FROM visit
        WHERE worker_id = :worker_id AND planned_start > :earliest_start
            AND planned_start < :day_end AND planned_end > :day_start
        UNION ALL
        SELECT * FROM visit
        WHERE :is_today AND worker_id = :worker_id AND status = 'in_progress'
            AND (planned_end <= :day_start OR planned_start >= :day_end)
    )
""")


async def list_day_visits(
    context: RequestContext, local_date: date, *, is_queue_empty: bool
) -> list[VisitResponse]:
    """Return the caller's visits that overlap `local_date`; for today, any in progress too.

    With `is_queue_empty`, also set the caller's `last_synced_at`.
    """
    day_start, day_end = get_day_bounds(local_date, context.zone)
    parameters = {
        "worker_id": context.actor_id,
        "earliest_start": day_start - MAX_VISIT_DURATION,
        "day_start": day_start,
        "day_end": day_end,
        "is_today": day_start <= context.now < day_end,
        "is_queue_empty": is_queue_empty,
        "is_admin": False,
    }
    return await _load_visits(context, SELECT_DAY_VISITS, parameters)


async def load_visit(
    context: ServiceContext, visit_id: UUID, *, is_admin: bool = False
) -> VisitResponse:
    """Without `is_admin`, a cancelled visit has only what its card shows."""
    # A textual statement does not trigger autoflush.
    await context.session.flush()
    parameters = {"visit_id": visit_id, "is_admin": is_admin}
    visits = await _load_visits(context, SELECT_VISIT, parameters)
    if not visits:
        raise NotFoundError(f"No visit with id {visit_id}")
    return visits[0]


async def load_own_visit(context: RequestContext, visit_id: UUID) -> VisitResponse:
    visit = await load_visit(context, visit_id)
    if visit.worker_id != context.actor_id:
        raise NotFoundError(f"No visit with id {visit_id}")
    return visit


async def _load_visits(
    context: ServiceContext, statement: TextClause, parameters: Mapping[str, object]
) -> list[VisitResponse]:
    cipher = get_cipher(context.session.get_bind().dialect)
    result = await context.session.execute(
        statement, {**parameters, "max_duration": MAX_VISIT_DURATION}
    )
    rows = result.all()
    doses_by_visit = await load_visit_doses(context, rows)
    return [
        build_visit_response(_parse_document(row.document, cipher), doses_by_visit[row.id])
        for row in rows
    ]


def build_visit_response(fields: dict[str, Any], doses: VisitDoses) -> VisitResponse:
    visit = VisitResponse.model_validate(fields | vars(doses))
    visit.checklist_version = encode_version(build_checklist(visit.tasks, visit.doses))
    return visit


def _parse_document(document: str, cipher: Cipher) -> dict[str, Any]:
    visit: dict[str, Any] = from_json(document)
    _decrypt_fields(visit["service_user"], cipher, "care_needs", "access_notes")
    for note in filter(None, [visit["last_note"], *visit["notes"]]):
        _decrypt_fields(note, cipher, "body")
    return visit


def _decrypt_fields(row: dict[str, Any], cipher: Cipher, *names: str) -> None:
    for name in names:
        if ciphertext := row.get(name):
            row[name] = from_json(cipher.decrypt(bytes.fromhex(ciphertext)))
