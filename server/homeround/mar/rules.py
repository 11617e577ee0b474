"""Builds the rows of a medication administration record (MAR)."""

from collections.abc import Sequence
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from homeround.administrations.enums import Outcome
from homeround.administrations.rules import (
    has_conflict,
    list_effective_administrations,
    select_displayed_administration,
)
from homeround.administrations.schemas import AdministrationResponse
from homeround.core.local_time import get_day_bounds, get_day_start, get_local_date
from homeround.doses.allocation import DueDose, allocate_doses, group_by_dose
from homeround.doses.history import DoseHistory, DoseKey
from homeround.doses.schemas import ReportedGiven
from homeround.doses.warnings import build_reported_given, find_reported_given
from homeround.mar.schemas import MarCell, MarCellStatus, MarRow, OutcomeCode
from homeround.medications.rules import (
    has_scheduled_doses,
    is_in_use,
    is_prescribed_at,
    map_dose_times,
)
from homeround.medications.schemas import MedicationResponse

CODE_BY_OUTCOME = {
    Outcome.GIVEN: OutcomeCode.GIVEN,
    Outcome.REFUSED: OutcomeCode.REFUSED,
    Outcome.MISSED: OutcomeCode.MISSED,
    Outcome.NOT_REQUIRED: OutcomeCode.NOT_REQUIRED,
}


def get_chart_range(dates: Sequence[date], zone: ZoneInfo) -> tuple[datetime, datetime]:
    """Return the first and last instants of the consecutive local `dates`."""
    _, end = get_day_bounds(dates[-1], zone)
    return get_day_start(dates[0], zone), end - timedelta.resolution


def build_mar_rows(history: DoseHistory, dates: Sequence[date], zone: ZoneInfo) -> list[MarRow]:
    """Return one row for each medication and dose time, with a cell for each of `dates`."""
    start, end = get_chart_range(dates, zone)
    doses = {(d.medication.id, d.due_at): d for d in allocate_doses(history, start, end, zone)}
    administrations_by_dose = group_by_dose(history.administrations)

    rows: list[MarRow] = []
    for medication in history.medications:
        if has_scheduled_doses(medication):
            medication_rows = _build_scheduled_rows(
                history, medication, doses, administrations_by_dose, dates, zone
            )
        else:
            medication_rows = [_build_unscheduled_row(history, medication, dates, zone)]
        is_listed = is_in_use(medication, start, end, zone)
        rows.extend(row for row in medication_rows if is_listed or _has_content(row))
    return rows


def _has_content(row: MarRow) -> bool:
    return any(cell.administrations or cell.status != MarCellStatus.NOT_DUE for cell in row.cells)


def _build_scheduled_rows(
    history: DoseHistory,
    medication: MedicationResponse,
    doses: dict[DoseKey, DueDose],
    administrations_by_dose: dict[DoseKey, list[AdministrationResponse]],
    dates: Sequence[date],
    zone: ZoneInfo,
) -> list[MarRow]:
    cells: dict[tuple[time, date], MarCell] = {}
    for local_date in dates:
        for due_at, dose_time in map_dose_times(medication, local_date, zone).items():
            key = (medication.id, due_at)
            dose = doses.get(key)
            is_absent = is_prescribed_at(medication, due_at) and history.is_absent_at(due_at)
            cell = cells[dose_time, local_date] = _build_cell(
                local_date,
                due_at,
                administrations_by_dose.get(key, []),
                find_reported_given(history, key),
                _get_unrecorded_status(dose, is_absent),
            )
            if dose is not None and dose.visits and not cell.administrations:
                cell.visit_id = dose.visits[0].id
    return [
        _build_row(
            medication,
            dose_time,
            [
                cells.get((dose_time, day)) or MarCell(date=day, status=MarCellStatus.NOT_DUE)
                for day in dates
            ],
        )
        for dose_time in medication.times
    ]


def _build_unscheduled_row(
    history: DoseHistory, medication: MedicationResponse, dates: Sequence[date], zone: ZoneInfo
) -> MarRow:
    """A PRN entry has no `due_at`, so its column is the local date of `occurred_at`."""
    administrations: dict[date, list[AdministrationResponse]] = {}
    for row in history.administrations:
        if row.medication_id == medication.id:
            administrations.setdefault(get_local_date(row.occurred_at, zone), []).append(row)
    reports = [
        build_reported_given(given)
        for given in sorted(history.pending_givens, key=lambda given: given.occurred_at)
        if given.medication_id == medication.id
    ]
    cells = []
    for day in dates:
        day_reports = [item for item in reports if get_local_date(item.occurred_at, zone) == day]
        latest_report = day_reports[-1] if day_reports else None
        cell = _build_cell(
            day, None, administrations.get(day, []), latest_report, MarCellStatus.NOT_DUE
        )
        cell.reported_prn_givens = tuple(day_reports)
        cells.append(cell)
    return _build_row(medication, None, cells)


def _build_row(
    medication: MedicationResponse, dose_time: time | None, cells: list[MarCell]
) -> MarRow:
    return MarRow(
        medication_id=medication.id,
        name=medication.name,
        dose=medication.dose,
        dose_time=dose_time,
        medication=medication,
        cells=cells,
    )


def _get_unrecorded_status(dose: DueDose | None, is_absent: bool) -> MarCellStatus:
    if dose is None:
        return MarCellStatus.ABSENT if is_absent else MarCellStatus.NOT_DUE
    if not dose.visits:
        return MarCellStatus.NO_VISIT
    if all(visit.is_closed for visit in dose.visits):
        return MarCellStatus.NO_RECORD
    return MarCellStatus.DUE


def _build_cell(
    local_date: date,
    due_at: datetime | None,
    administrations: list[AdministrationResponse],
    reported_given: ReportedGiven | None,
    unrecorded_status: MarCellStatus,
) -> MarCell:
    effective = list_effective_administrations(administrations)
    displayed = select_displayed_administration(effective)
    status, outcome_code = unrecorded_status, None
    if displayed is not None:
        status, outcome_code = MarCellStatus.RECORDED, CODE_BY_OUTCOME[displayed.outcome]
    elif reported_given is not None:
        status = MarCellStatus.REPORTED_GIVEN
    elif status == MarCellStatus.NO_RECORD:
        outcome_code = OutcomeCode.MISSED
    return MarCell(
        date=local_date,
        status=status,
        outcome_code=outcome_code,
        is_derived=status == MarCellStatus.NO_RECORD,
        due_at=due_at,
        has_conflict=due_at is not None and has_conflict(effective),
        reported_given=reported_given,
        administrations=administrations,
    )
