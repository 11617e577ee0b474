from collections.abc import Hashable, Sequence
from datetime import date, timedelta
from math import gcd

from homeround.core.context import RequestContext
from homeround.core.errors import InvalidFieldError
from homeround.core.local_time import get_local_date
from homeround.exports.labels import SUPPORT_LEVEL_LABELS
from homeround.imports.columns import ColumnSet
from homeround.imports.errors import RowError
from homeround.imports.importers.base import CellTextLister, Importer, Resolver
from homeround.imports.importers.medication_columns import build_medication_column_set
from homeround.imports.importers.references import (
    Directory,
    load_service_user_directory,
    resolve_service_user,
)
from homeround.imports.matching import MatchRule, Values, normalise_layout
from homeround.imports.parsers.prescriptions import StatedFrequency
from homeround.imports.parsers.weekdays import ALL_DAYS
from homeround.medications.creation import create_medications
from homeround.medications.enums import Frequency
from homeround.medications.models import Medication
from homeround.medications.rules import validate_prescription
from homeround.medications.schemas import CreateMedicationRequest

FREQUENCY_LABELS = {
    Frequency.DAILY: "Every day",
    Frequency.WEEKLY: "Weekly",
    Frequency.INTERVAL: "Every few days",
    Frequency.PRN: "When required",
}


def _resolve_frequency(values: Values) -> None:
    """Check wording such as "twice a day" against the other columns. It never supplies a time."""
    stated: StatedFrequency | None = values.get("frequency")
    if stated is None:
        return
    values["frequency"] = stated.frequency
    if stated.interval_days:
        values.setdefault("interval_days", stated.interval_days)
    if values.get("days_of_week") == ALL_DAYS:
        if stated.frequency == Frequency.WEEKLY:
            message = "This medicine is weekly, but has every day here. Check the prescription."
            raise RowError("days_of_week", message)
        if stated.frequency == Frequency.DAILY:
            del values["days_of_week"]

    counts = [
        ("times", "a day", stated.times_per_day, len(values.get("times", []))),
        ("days_of_week", "a week", stated.days_per_week, len(values.get("days_of_week", []))),
        ("interval_days", "days apart", stated.interval_days, values.get("interval_days")),
    ]
    for field, unit, expected_count, actual_count in counts:
        if expected_count and actual_count and expected_count != actual_count:
            raise RowError(
                field,
                f"The “How often” column means {expected_count} {unit}, but this column gives"
                f" {actual_count}. Check the prescription.",
            )


def _get_name_key(values: Values) -> Hashable:
    return values["service_user_id"], normalise_layout(values["name"])


def _list_dose_keys(values: Values) -> list[Hashable]:
    details = (normalise_layout(values.get(field) or "") for field in ("strength", "route"))
    product_key = (_get_name_key(values), *details)
    return [(product_key, dose_time) for dose_time in values.get("times") or [None]]


def _get_last_date(values: Values) -> date:
    last_date: date = min(values.get(field) or date.max for field in ("end_date", "stop_date"))
    return last_date


def _has_common_date(row: Values, record: Values) -> bool:
    first_date: date = max(row["start_date"], record["start_date"])
    # A medication that was stopped before it started must still match the row that created it.
    has_same_start: bool = row["start_date"] == record["start_date"]
    return has_same_start or first_date <= min(_get_last_date(row), _get_last_date(record))


def _has_common_dose_day(row: Values, record: Values) -> bool:
    row_days, record_days = (set(item.get("days_of_week") or ALL_DAYS) for item in (row, record))
    if row_days.isdisjoint(record_days):
        return False
    # Doses on alternate days are two rows whose cycles never meet.
    cycle_days = gcd(row.get("interval_days") or 1, record.get("interval_days") or 1)
    offset_days: int = (row["start_date"] - record["start_date"]).days
    return offset_days % cycle_days == 0 and _has_common_date(row, record)


class MedicationImporter(Importer[CreateMedicationRequest]):
    request_model = CreateMedicationRequest
    sheet_pattern = r"medic|\bmeds\b|\bmar\b|prescription"
    duplicate_rule = MatchRule(
        _list_dose_keys,
        _has_common_dose_day,
        hint="If both are prescribed, give each its own strength.",
    )
    revision_rule = MatchRule(
        lambda values: [_get_name_key(values)],
        _has_common_date,
        hint="If both are prescribed, list the existing one in this file too.",
    )
    record_noun = "medicine"
    inactive_message = (
        "This medicine has been stopped or changed in Homeround. Importing doesn't restart it."
    )

    _service_users: Directory

    def build_columns(self) -> ColumnSet:
        return build_medication_column_set(self.today)

    def build_resolvers(self) -> dict[str, Resolver]:
        return {
            "service_user_id": lambda values: resolve_service_user(self._service_users, values),
            "frequency": _resolve_frequency,
        }

    async def load_records(
        self, context: RequestContext, list_cell_texts: CellTextLister
    ) -> list[Values]:
        self._service_users = await load_service_user_directory(context)
        self.labels.update(self._service_users.map_labels().items())
        self.labels.update(FREQUENCY_LABELS.items())
        self.labels.update(SUPPORT_LEVEL_LABELS.items())
        records = await self.select_values(context, Medication, "stopped_at")
        for record in records:
            if record["stopped_at"] is not None:
                last_instant = record["stopped_at"] - timedelta.resolution
                record["stop_date"] = get_local_date(last_instant, context.zone)
        return records

    def validate_request(self, request: CreateMedicationRequest) -> None:
        try:
            validate_prescription(request)
        except InvalidFieldError as error:
            raise RowError(error.field, self._describe_violation(request, error.field)) from None

    def _describe_violation(self, request: CreateMedicationRequest, field: str) -> str:
        if field == "end_date":
            return "This is before the start date. Correct whichever is wrong."
        condition = f"for a medicine marked “{FREQUENCY_LABELS[request.frequency]}”"
        if getattr(request, field):
            return f"This must be empty {condition}. Check the prescription."
        return f"This can't be empty {condition}. Fill it in from the prescription."

    async def create_records(
        self, context: RequestContext, requests: Sequence[CreateMedicationRequest]
    ) -> None:
        await create_medications(context, requests)
