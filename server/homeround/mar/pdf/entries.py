"""The lists that follow a printed chart: reasons, PRN entries, corrections and late entries."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from homeround.administrations.enums import Outcome
from homeround.administrations.rules import list_effective_administrations
from homeround.administrations.schemas import AdministrationResponse
from homeround.core.local_time import format_day_and_time, get_local_date
from homeround.exports.labels import (
    FLAG_CAUSE_LABELS,
    OUTCOME_LABELS,
    format_duration,
    format_full_time,
)
from homeround.mar.schemas import MarCell, MarChart
from homeround.medications.messages import format_medication_name
from homeround.verifications.enums import VerificationStatus

EntryValues = tuple[datetime, *tuple[datetime | str, ...]]
"""One table row, without its medication's name. Rows are sorted by the first value."""

REASON_COLUMNS = {"Due": 3, "Medicine": 5, "Outcome": 3, "Time": 3, "By": 4, "Reason": 9}
PRN_COLUMNS = {"Time": 3, "Medicine": 5, "Outcome": 3, "Amount": 3, "By": 4, "Reason": 9}
CORRECTION_COLUMNS = {
    "Dose": 3,
    "Medicine": 5,
    "Was": 3,
    "Changed to": 3,
    "By": 4,
    "Received": 3,
    "Why it was corrected": 6,
}
LATE_ENTRY_COLUMNS = {
    "Dose": 3,
    "Medicine": 5,
    "Outcome": 3,
    "Time": 3,
    "By": 4,
    "Entered": 3,
    "Why it was entered late": 6,
}
STOP_COLUMNS = {"From": 3, "Medicine": 5, "Reason": 19}
REPORTED_GIVEN_NOTE = "Awaiting review by the office."
# A box has no time of its own, so a Given further than this from `due_at` is listed.
MAX_UNLISTED_DELAY = timedelta(hours=2)


@dataclass
class EntryList:
    title: str
    columns: dict[str, int]
    entries: list[EntryValues] = field(default_factory=list)

    def add_entries(self, medication_name: str, *entries: EntryValues) -> None:
        self.entries.extend((entry[0], medication_name, *entry[1:]) for entry in entries)

    def format_rows(self, zone: ZoneInfo, chart_year: int) -> Iterator[list[str]]:
        def format_instant(instant: datetime) -> str:
            if get_local_date(instant, zone).year == chart_year:
                return format_day_and_time(instant, zone)
            return format_full_time(instant, zone)

        for entry in sorted(self.entries, key=lambda values: values[0]):
            yield [value if isinstance(value, str) else format_instant(value) for value in entry]


def build_entry_lists(chart: MarChart) -> list[EntryList]:
    reasons = EntryList("Reasons and flags", REASON_COLUMNS)
    prn_entries = EntryList("When required (PRN) entries", PRN_COLUMNS)
    corrections = EntryList("Corrections", CORRECTION_COLUMNS)
    late_entries = EntryList("Late entries", LATE_ENTRY_COLUMNS)
    stops = EntryList("Medicines stopped or changed", STOP_COLUMNS)
    for row in chart.rows:
        name = format_medication_name(row.medication)
        for cell in row.cells:
            reasons.add_entries(name, *_list_reasons(cell))
            prn_entries.add_entries(name, *_list_prn_entries(cell))
            corrections.add_entries(name, *_list_corrections(cell))
            late_entries.add_entries(name, *_list_late_entries(cell))
    for medication in {row.medication_id: row.medication for row in chart.rows}.values():
        if medication.stopped_at is not None:
            stop = (medication.stopped_at, medication.stop_reason or "")
            stops.add_entries(format_medication_name(medication), stop)
    return [reasons, prn_entries, corrections, late_entries, stops]


def has_listed_entries(cell: MarCell) -> bool:
    sources = (_list_reasons, _list_prn_entries, _list_corrections, _list_late_entries)
    return any(any(list_entries(cell)) for list_entries in sources)


def _list_reasons(cell: MarCell) -> Iterator[EntryValues]:
    due_at, report = cell.due_at, cell.reported_given
    if due_at is None:
        return
    effective = list_effective_administrations(cell.administrations)
    for row in effective:
        remarks = _describe_remarks(row)
        if remarks or len(effective) > 1:
            yield due_at, _describe_outcome(row), row.occurred_at, _describe_author(row), remarks
    if report is not None:
        yield due_at, "Reported given", report.occurred_at, report.worker_name, REPORTED_GIVEN_NOTE
    if cell.is_derived:
        yield due_at, "No record", "", "", "No record received. Check before giving."


def _list_prn_entries(cell: MarCell) -> Iterator[EntryValues]:
    if cell.due_at is not None:
        return
    for row in list_effective_administrations(cell.administrations):
        outcome = OUTCOME_LABELS[row.outcome]
        amount = f"{row.unit_count:g}" if row.unit_count else ""
        yield row.occurred_at, outcome, amount, _describe_author(row), _describe_remarks(row)
    for report in cell.reported_prn_givens:
        yield report.occurred_at, "Reported given", "", report.worker_name, REPORTED_GIVEN_NOTE


def _list_corrections(cell: MarCell) -> Iterator[EntryValues]:
    rows_by_id = {row.id: row for row in cell.administrations}
    for row in cell.administrations:
        if row.superseded_administration_id is not None:
            original = rows_by_id[row.superseded_administration_id]
            yield (
                row.due_at or row.occurred_at,
                ": ".join(filter(None, [_describe_outcome(original), original.reason])),
                _describe_outcome(row),
                _describe_author(row),
                row.recorded_at,
                row.reason or "",
            )


def _list_late_entries(cell: MarCell) -> Iterator[EntryValues]:
    for row in cell.administrations:
        if row.late_entry is not None and row.superseded_administration_id is None:
            yield (
                row.due_at or row.occurred_at,
                _describe_outcome(row) + (" (since corrected)" if row.is_superseded else ""),
                row.occurred_at,
                _describe_author(row),
                row.recorded_at,
                row.late_entry.reason,
            )


def _describe_outcome(row: AdministrationResponse) -> str:
    if row.is_voided:
        return "Withdrawn"
    label = OUTCOME_LABELS[row.outcome]
    return f"{label}, amount {row.unit_count:g}" if row.unit_count else label


def _describe_author(row: AdministrationResponse) -> str:
    if row.late_entry is None:
        return row.recorded_by_name
    return f"{row.late_entry.entered_by_name} (office), for {row.recorded_by_name}"


def _describe_remarks(row: AdministrationResponse) -> str:
    causes = "; ".join(FLAG_CAUSE_LABELS[cause] for cause in row.flag_causes)
    remarks = [row.reason] if row.reason else []
    delay = row.occurred_at - (row.due_at or row.occurred_at)
    if row.outcome == Outcome.GIVEN and abs(delay) > MAX_UNLISTED_DELAY:
        duration = format_duration(abs(delay) // timedelta(minutes=1))
        remarks.append(f"Given {duration} {'late' if delay > timedelta(0) else 'early'}.")
    if row.flagged:
        remarks.append(f"Flagged: {causes}." if causes else "Flagged for follow-up.")
    if row.verification_status == VerificationStatus.MISMATCH:
        remarks.append("The pack photos did not match.")
    return "\n".join(remarks)
