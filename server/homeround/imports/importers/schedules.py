from collections.abc import Hashable, Sequence
from datetime import time

from homeround.core.context import RequestContext
from homeround.imports.columns import ColumnSet
from homeround.imports.errors import RowError
from homeround.imports.importers.base import CellTextLister, Importer, Resolver
from homeround.imports.importers.references import (
    Directory,
    load_service_user_directory,
    load_worker_directory,
    resolve_default_worker,
    resolve_service_user,
)
from homeround.imports.importers.schedule_columns import build_schedule_column_set
from homeround.imports.matching import MatchRule, Values, list_differing_fields
from homeround.imports.parsers.text import normalise_key
from homeround.schedules.bulk_creation import create_schedules
from homeround.schedules.models import CareSchedule
from homeround.schedules.schemas import ScheduleCreate

MINUTES_PER_DAY = 24 * 60
# If an overnight visit is longer, as in "6pm to 6.30", its end may be a 12-hour time.
MAX_DERIVED_OVERNIGHT_MINUTES = 12 * 60


def _count_minutes(value: time) -> int:
    return value.hour * 60 + value.minute


def _derive_duration(values: Values) -> None:
    if "end_time" not in values:
        return
    if "start_time" not in values:
        raise RowError("start_time", "This visit has an end time but no start time. Add it.")
    start, end = values["start_time"], values["end_time"]
    minutes = (_count_minutes(end) - _count_minutes(start)) % MINUTES_PER_DAY or MINUTES_PER_DAY
    if "duration_min" not in values and end <= start and minutes > MAX_DERIVED_OVERNIGHT_MINUTES:
        raise RowError(
            "end_time",
            f"{end:%H:%M} isn't after the start, {start:%H:%M}. Use the 24-hour clock. If the"
            " visit does end the next day, give its length in a “Length in minutes” column.",
        )
    if values.setdefault("duration_min", minutes) != minutes:
        raise RowError(
            "end_time",
            f"{start:%H:%M} to {end:%H:%M} is {minutes} minutes, but the length is"
            f" {values['duration_min']}. Correct whichever is wrong.",
        )


def _list_identity_keys(values: Values) -> list[Hashable]:
    # Overlapping visits differ in their workers or, while unassigned, in their descriptions.
    assignee = values.get("default_worker_id") or normalise_key(values["description"])
    return [(values["service_user_id"], values["start_time"], assignee)]


def _list_revision_keys(values: Values) -> list[Hashable]:
    details = [values["start_time"], normalise_key(values["description"])]
    return [(values["service_user_id"], detail) for detail in details]


def _has_common_day(row: Values, record: Values) -> bool:
    """An ended schedule matches only an equal row, so that it does not block its successor."""
    if not record.get("active", True):
        return not list_differing_fields(row, record)
    return not set(row["days_of_week"]).isdisjoint(record["days_of_week"])


class ScheduleImporter(Importer[ScheduleCreate]):
    request_model = ScheduleCreate
    sheet_pattern = "schedule|rota|visit|call"
    duplicate_rule = MatchRule(
        _list_identity_keys,
        _has_common_day,
        hint="For a double-up, give each row its own worker, or no worker and its own visit name.",
    )
    revision_rule = MatchRule(
        _list_revision_keys,
        _has_common_day,
        hint="If it is an extra visit, list the existing one in this file too.",
    )
    record_noun = "visit"
    inactive_message = "This schedule has ended in Homeround. Importing doesn't restart it."

    _service_users: Directory
    _workers: Directory

    def build_columns(self) -> ColumnSet:
        return build_schedule_column_set(self.today)

    def build_resolvers(self) -> dict[str, Resolver]:
        return {
            "service_user_id": lambda values: resolve_service_user(self._service_users, values),
            "default_worker_id": lambda values: resolve_default_worker(self._workers, values),
            "duration_min": _derive_duration,
        }

    async def load_records(
        self, context: RequestContext, list_cell_texts: CellTextLister
    ) -> list[Values]:
        self._service_users = await load_service_user_directory(context)
        self._workers = await load_worker_directory(context)
        for directory in (self._service_users, self._workers):
            self.labels.update(directory.map_labels().items())
        return await self.select_values(context, CareSchedule)

    async def create_records(
        self, context: RequestContext, requests: Sequence[ScheduleCreate]
    ) -> None:
        await create_schedules(context, requests)
