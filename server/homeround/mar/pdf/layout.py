"""Arranges a `MarChart` on pages, as a record or as a blank chart to complete by hand."""

from collections.abc import Iterable, Iterator, Sequence
from datetime import datetime
from itertools import groupby
from zoneinfo import ZoneInfo

from reportlab.platypus import Flowable, PageBreak, Spacer, Table

from homeround.exports.labels import format_full_date
from homeround.exports.pdf import styles
from homeround.exports.pdf.tables import PagedTable, create_text_table
from homeround.exports.pdf.text import BoldText, create_heading, create_paragraph
from homeround.mar.pdf.boxes import KEY_BOX_SIZE, KeyBox, create_date_row
from homeround.mar.pdf.entries import build_entry_lists
from homeround.mar.pdf.medication_block import (
    create_blank_medication_block,
    create_block,
    create_medication_block,
    join_lines,
)
from homeround.mar.pdf.symbols import BLANK_CHART_KEY, CHART_KEY, Symbol, assign_initials
from homeround.mar.schemas import MarChart, MarRow, MarServiceUser
from homeround.medications.rules import has_ended

MAX_REPEATED_ALLERGIES_LENGTH = 250
KEY_COLUMN_COUNT = 5
HANDWRITING_ROW_HEIGHT = 26
HANDWRITING_COLUMNS = {
    "Date": 2,
    "Time": 2,
    "Medicine": 6,
    "Code": 2,
    "Amount": 2,
    "Reason": 10,
    "Initials": 2,
}
SIGNATURE_COLUMNS = {"Initials": 2, "Full name": 12, "Signature": 12}
BLANK_CHART_INSTRUCTIONS = (
    "Use this chart when Homeround is unavailable. Write the code and your initials in the box."
    " On the last page, give the reason for R, M and N/R, and the time and amount of each PRN dose."
    " Check with the office when doses were last given, and that nothing has changed since this"
    " chart was created."
)


def create_chart_content(chart: MarChart, zone: ZoneInfo, width: float) -> Iterator[Flowable]:
    names_by_id = {
        administration.recorded_by: administration.recorded_by_name
        for row in chart.rows
        for cell in row.cells
        for administration in cell.administrations
    }
    initials = assign_initials(names_by_id)
    blocks = [
        create_medication_block(rows, initials, zone, width)
        for rows in _group_by_medication(chart.rows)
    ]
    yield _create_identity(chart.service_user, width)
    yield from _create_grid(chart, blocks, width)
    if not blocks:
        return

    yield from _create_key("Key to codes", CHART_KEY, width)
    if initials:
        symbols = [
            Symbol(code, join_lines(names_by_id[worker_id]), styles.FOREGROUND)
            for worker_id, code in initials.items()
        ]
        yield from _create_key("Key to initials", symbols, width)
    year = chart.rows[0].cells[0].date.year
    for entry_list in build_entry_lists(chart):
        if entry_list.entries:
            yield from create_heading(entry_list.title)
            yield create_text_table(entry_list.columns, entry_list.format_rows(zone, year), width)


def create_blank_content(
    chart: MarChart, now: datetime, zone: ZoneInfo, width: float
) -> Iterator[Flowable]:
    current_rows = [row for row in chart.rows if not has_ended(row.medication, now, zone)]
    blocks = [
        create_blank_medication_block(rows, zone, width)
        for rows in _group_by_medication(current_rows)
    ]
    yield _create_identity(chart.service_user, width)
    yield create_paragraph(BLANK_CHART_INSTRUCTIONS, style=styles.TABLE_STYLE)
    yield Spacer(0, 8)
    yield from _create_grid(chart, blocks, width)
    yield from _create_key("Key to codes", BLANK_CHART_KEY, width)
    yield PageBreak()
    yield from create_heading("Reasons and when required (PRN) entries")
    yield _create_handwriting_table(HANDWRITING_COLUMNS, 10, width)
    yield from create_heading("Key to initials")
    yield _create_handwriting_table(SIGNATURE_COLUMNS, 5, width)


def _group_by_medication(rows: Iterable[MarRow]) -> list[list[MarRow]]:
    return [list(group) for _, group in groupby(rows, key=lambda row: row.medication_id)]


def _create_identity(service_user: MarServiceUser, width: float) -> Flowable:
    birth_date = service_user.date_of_birth
    values = {
        "Name": service_user.full_name,
        "Date of birth": format_full_date(birth_date) if birth_date else "Not recorded",
        "GP practice": service_user.gp_practice or "Not recorded",
    }
    cells = [
        [
            create_paragraph(label, style=styles.CAPTION_STYLE),
            create_paragraph(join_lines(value), style=styles.HEADING_STYLE),
        ]
        for label, value in values.items()
    ]
    return Table(
        [cells],
        colWidths=[width * 0.42, width * 0.16, width * 0.42],
        style=[
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("LEFTPADDING", (0, 0), (-1, -1), 0),
            ("TOPPADDING", (0, 0), (-1, -1), 0),
            ("BOTTOMPADDING", (0, 0), (-1, -1), 8),
        ],
    )


def _create_grid(chart: MarChart, blocks: Sequence[Flowable], width: float) -> Iterator[Flowable]:
    """Repeat the allergies and the dates above the medications of every page."""
    allergies = join_lines(chart.service_user.allergies or "")
    text = f"Allergies: {allergies}" if allergies else "Allergies not recorded"
    background = styles.DANGER_TINT if allergies else styles.WARNING_TINT
    if len(allergies) > MAX_REPEATED_ALLERGIES_LENGTH or not blocks:
        yield create_block(create_paragraph(BoldText(text)), background, [], width)
        yield Spacer(0, 8)
        text = "Allergies: see the full list at the top of page 1"
    if not blocks:
        yield create_paragraph("No medicines to record this month.")
        return

    date_row = create_date_row([cell.date for cell in chart.rows[0].cells], width)
    header = create_block(create_paragraph(BoldText(text)), background, [date_row], width)
    yield PagedTable(header, blocks)


def _create_key(title: str, symbols: Sequence[Symbol], width: float) -> Iterator[Flowable]:
    box_width, _ = KEY_BOX_SIZE
    column_widths = [box_width, width / KEY_COLUMN_COUNT - box_width]
    yield from create_heading(title)
    for start_index in range(0, len(symbols), KEY_COLUMN_COUNT):
        row_symbols = symbols[start_index : start_index + KEY_COLUMN_COUNT]
        cells: list[Flowable] = []
        for symbol in row_symbols:
            cells += [KeyBox(symbol), create_paragraph(symbol.meaning, style=styles.TABLE_STYLE)]
        yield Table(
            [cells],
            colWidths=column_widths * len(row_symbols),
            hAlign="LEFT",
            style=[
                ("VALIGN", (0, 0), (-1, -1), "MIDDLE"),
                ("ALIGN", (0, 0), (-1, -1), "CENTER"),
                ("TOPPADDING", (0, 0), (-1, -1), 0),
            ],
        )


def _create_handwriting_table(columns: dict[str, int], row_count: int, width: float) -> Flowable:
    headings = [create_paragraph(name, style=styles.TABLE_HEADING_STYLE) for name in columns]
    return Table(
        [headings, *([""] * len(columns) for _ in range(row_count))],
        colWidths=[width * weight / sum(columns.values()) for weight in columns.values()],
        rowHeights=[None, *[HANDWRITING_ROW_HEIGHT] * row_count],
        style=[
            ("BACKGROUND", (0, 0), (-1, 0), styles.MUTED_TINT),
            ("GRID", (0, 0), (-1, -1), 0.4, styles.CONTROL_BORDER),
        ],
    )
