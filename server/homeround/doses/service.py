"""The doses of visits."""

from collections.abc import Iterable, Mapping, Sequence
from datetime import datetime
from typing import Protocol
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from homeround.core.context import ServiceContext
from homeround.doses.allocation import allocate_doses, list_doses_to_freeze
from homeround.doses.history import DoseHistory
from homeround.doses.history_query import TimeRange, load_dose_histories
from homeround.doses.schemas import VisitDoses
from homeround.doses.visit_view import build_visit_doses, get_visit_dose_range
from homeround.visits.models import Visit


class PlannedVisit(Protocol):
    @property
    def id(self) -> UUID: ...
    @property
    def service_user_id(self) -> UUID: ...
    @property
    def planned_start(self) -> datetime: ...
    @property
    def planned_end(self) -> datetime: ...


async def load_visit_doses(
    context: ServiceContext, visits: Sequence[PlannedVisit]
) -> dict[UUID, VisitDoses]:
    """Return the doses of `visits` by visit id, in one query. A cancelled visit has none."""
    ranges = merge_dose_ranges(visits, context.zone)
    histories = await load_dose_histories(context.session, ranges, include_givens=True)
    return map_doses_by_visit(context, {visit.id for visit in visits}, ranges, histories)


def map_doses_by_visit(
    context: ServiceContext,
    visit_ids: set[UUID],
    ranges: Mapping[UUID, TimeRange],
    histories: Mapping[UUID, DoseHistory],
) -> dict[UUID, VisitDoses]:
    """`ranges` and `histories` are keyed by service user id."""
    zone = context.zone
    doses_by_visit = {}
    for service_user_id, history in histories.items():
        due_doses = allocate_doses(history, *ranges[service_user_id], zone)
        for window in history.visits:
            if window.id in visit_ids:
                doses_by_visit[window.id] = build_visit_doses(
                    history, due_doses, window, context.now, zone
                )
    return {visit_id: doses_by_visit.get(visit_id) or VisitDoses() for visit_id in visit_ids}


async def freeze_doses(context: ServiceContext, visit_ids: Sequence[UUID]) -> None:
    """Store the doses of visits that are closing, so that no later change adds or removes one.

    Call it in the transaction that completes the visits or marks them missed. A visit that is
    already frozen is left as it is.
    """
    statement = select(Visit).where(Visit.id.in_(visit_ids), Visit.frozen_doses.is_(None))
    visits = {visit.id: visit for visit in await context.session.scalars(statement)}
    ranges = merge_dose_ranges(visits.values(), context.zone)
    histories = await load_dose_histories(context.session, ranges)
    for service_user_id, history in histories.items():
        keys_by_visit = list_doses_to_freeze(
            history, visits, *ranges[service_user_id], context.zone
        )
        for visit_id, keys in keys_by_visit.items():
            visits[visit_id].frozen_doses = [
                [str(medication_id), due_at.isoformat()] for medication_id, due_at in keys
            ]
    await context.session.flush()


def merge_dose_ranges(visits: Iterable[PlannedVisit], zone: ZoneInfo) -> dict[UUID, TimeRange]:
    ranges: dict[UUID, TimeRange] = {}
    for visit in visits:
        start, end = get_visit_dose_range(visit.planned_start, visit.planned_end, zone)
        known_start, known_end = ranges.get(visit.service_user_id, (start, end))
        ranges[visit.service_user_id] = min(start, known_start), max(end, known_end)
    return ranges
