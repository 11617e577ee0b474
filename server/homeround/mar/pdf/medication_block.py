"""One medication on a printed chart: its directions, above a row of boxes for each dose time."""

from collections.abc import Mapping, Sequence
from datetime import date
from uuid import UUID
from zoneinfo import ZoneInfo

from reportlab.lib.colors import Color
from reportlab.platypus import Flowable, Table

from homeround.exports.labels import (
    SUPPORT_LEVEL_LABELS,
    format_duration,
    format_full_date,
    format_full_time,
)
from homeround.exports.pdf import styles
from homeround.exports.pdf.text import BoldText, create_paragraph
from homeround.mar.pdf.boxes import HANDWRITING_BOX_HEIGHT, BoxRow
from homeround.mar.pdf.symbols import EMPTY, NOT_DUE, get_blank_symbol, get_cell_symbol
from homeround.mar.rules import get_chart_range
from homeround.mar.schemas import MarRow
from homeround.medications.enums import Frequency, SupportLevel
from homeround.medications.messages import describe_directions, format_medication_name
from homeround.medications.rules import is_in_use
from homeround.medications.schemas import MedicationResponse

DEFAULT_PRN_ROW_COUNT = 4
MAX_PRN_ROW_COUNT = 8
SEPARATOR = " · "
BLOCK_SPACING = 5


def create_medication_block(
    rows: Sequence[MarRow], initials: Mapping[UUID, str], zone: ZoneInfo, width: float
) -> Flowable:
    """`rows` are all the chart rows of one medication."""
    medication = rows[0].medication
    box_rows = []
    for row in rows:
        symbols = [
            get_cell_symbol(cell, initials, is_offered=_is_offered(medication, cell.date, zone))
            for cell in row.cells
        ]
        box_rows.append(BoxRow(_get_row_label(row), symbols, width))
    return create_block(_create_directions(medication, zone), styles.MUTED_TINT, box_rows, width)


def create_blank_medication_block(rows: Sequence[MarRow], zone: ZoneInfo, width: float) -> Flowable:
    medication = rows[0].medication
    box_rows = []
    for row in rows:
        symbols, row_count = [get_blank_symbol(cell) for cell in row.cells], 1
        if _is_recorded_when_required(medication):
            symbols = [
                EMPTY if _is_offered(medication, cell.date, zone) else NOT_DUE for cell in row.cells
            ]
            row_count = min(medication.max_doses_24h or DEFAULT_PRN_ROW_COUNT, MAX_PRN_ROW_COUNT)
        box_row = BoxRow(_get_row_label(row), symbols, width, HANDWRITING_BOX_HEIGHT)
        box_rows += [box_row] * row_count
    return create_block(_create_directions(medication, zone), styles.MUTED_TINT, box_rows, width)


def create_block(
    heading: Flowable, background: Color, rows: Sequence[Flowable], width: float
) -> Flowable:
    """Stack `rows` below `heading`, which repeats if the block is split between pages."""
    return Table(
        [[heading], *([row] for row in rows)],
        colWidths=[width],
        repeatRows=1,
        style=[
            ("BACKGROUND", (0, 0), (0, 0), background),
            ("BOX", (0, 0), (0, 0), 0.4, styles.CONTROL_BORDER),
            ("BOTTOMPADDING", (0, 0), (0, 0), 4),
            ("LEFTPADDING", (0, 1), (0, -1), 0),
            ("RIGHTPADDING", (0, 1), (0, -1), 0),
            ("TOPPADDING", (0, 1), (0, -1), 0),
            ("BOTTOMPADDING", (0, 1), (0, -1), 0),
            ("BOTTOMPADDING", (0, -1), (0, -1), BLOCK_SPACING),
        ],
    )


def join_lines(text: str) -> str:
    """Replace line breaks with a separator, which bounds the height of a repeated heading."""
    return SEPARATOR.join(line for line in text.splitlines() if line.strip())


def _is_recorded_when_required(medication: MedicationResponse) -> bool:
    return medication.frequency == Frequency.PRN and medication.support_level != SupportLevel.SELF


def _is_offered(medication: MedicationResponse, local_date: date, zone: ZoneInfo) -> bool:
    return _is_recorded_when_required(medication) and is_in_use(
        medication, *get_chart_range([local_date], zone), zone
    )


def _get_row_label(row: MarRow) -> str:
    if row.dose_time is not None:
        return f"{row.dose_time:%H:%M}"
    return "PRN" if _is_recorded_when_required(row.medication) else "Self"


def _create_directions(medication: MedicationResponse, zone: ZoneInfo) -> Flowable:
    name = " ".join(filter(None, [format_medication_name(medication), medication.form]))
    directions = [
        describe_directions(medication),
        *_describe_limits(medication),
        SUPPORT_LEVEL_LABELS[medication.support_level],
        _describe_period(medication, zone),
    ]
    parts: list[str | BoldText] = [
        BoldText(join_lines(name)),
        SEPARATOR + join_lines(SEPARATOR.join(directions)),
    ]
    if medication.stopped_at is not None:
        stop_time = format_full_time(medication.stopped_at, zone)
        parts += [SEPARATOR, BoldText(f"Stopped from {stop_time}")]
    if medication.indication:
        parts.append(f"\nFor: {join_lines(medication.indication)}")
    if medication.instructions:
        parts.append(f"\n{join_lines(medication.instructions)}")
    return create_paragraph(*parts, style=styles.TABLE_STYLE)


def _describe_limits(medication: MedicationResponse) -> list[str]:
    limits = []
    if medication.min_interval_minutes:
        limits.append(f"At least {format_duration(medication.min_interval_minutes)} apart")
    if medication.max_doses_24h:
        limits.append(f"Most doses in 24 hours: {medication.max_doses_24h}")
    if medication.ingredient_group:
        limits.append(f"Contains {medication.ingredient_group}")
    return limits


def _describe_period(medication: MedicationResponse, zone: ZoneInfo) -> str:
    start = format_full_date(medication.start_date)
    if medication.first_due_at is not None:
        start = format_full_time(medication.first_due_at, zone)
    end = f" to {format_full_date(medication.end_date)}" if medication.end_date else ""
    return f"From {start}{end}"
