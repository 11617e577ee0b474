"""Selects the sheet and the rows of a file that hold records."""

import re
from dataclasses import dataclass

from homeround.imports.errors import UnreadableFileError
from homeround.imports.files.reader import read_sheets
from homeround.imports.files.sheets import SheetRow, check_row_count
from homeround.imports.header import Header
from homeround.imports.importers.base import AnyImporter
from homeround.imports.messages import quote_text
from homeround.imports.problems import NO_COLUMN, ProblemLog

# A title, or a label with its value. A longer row above the header may be a record.
MAX_TITLE_CELL_COUNT = 2
TOTAL_LABEL = re.compile(r"(?:grand |sub-?)?totals?:?(?: \d+)?", re.IGNORECASE)


@dataclass(frozen=True)
class Table:
    header: Header
    rows: list[SheetRow]

    def list_cell_texts(self, field: str) -> list[str]:
        columns = self.header.columns_by_index.items()
        indexes = [index for index, column in columns if column.field == field]
        return [row.cells[index] for row in self.rows for index in indexes if index in row.cells]


def read_table(content: bytes, importer: AnyImporter, log: ProblemLog) -> Table:
    """The table has no rows if a missing or repeated column makes them unreadable."""
    sheets = read_sheets(content, importer.columns.count_headings)
    header = _select_header([Header(sheet, importer.columns) for sheet in sheets], importer)
    check_row_count(len(header.rows_below))
    for sheet in sheets:
        if sheet is not header.sheet:
            log.add_omission(None, NO_COLUMN, f"The sheet {quote_text(sheet.name)} is left out.")

    header.check_known_columns(importer.required_fields, log)
    rows = [] if log.errors.count else _list_record_rows(header, log)
    header.check_unknown_columns(log)
    return Table(header, rows)


def _select_header(headers: list[Header], importer: AnyImporter) -> Header:
    complete = [item for item in headers if not item.list_missing_fields(importer.required_fields)]
    named = [item for item in headers if re.search(importer.sheet_pattern, item.sheet.name.lower())]
    candidates = (
        [item for item in complete if item in named]
        or [item for item in named if len(item.columns_by_index) > 1]
        or complete
    )
    if len(candidates) > 1:
        names = " and ".join(quote_text(item.sheet.name) for item in candidates[:2])
        raise UnreadableFileError(
            f"{len(candidates)} worksheets have matching columns",
            f"The sheets {names} could both be the one to import. Save each as its own file.",
        )
    header = max(candidates or headers, key=lambda item: len(item.columns_by_index))
    if not header.columns_by_index:
        headings = ", ".join(
            column.heading for column in importer.list_template_columns() if column.is_required
        )
        raise UnreadableFileError(
            "file has no header row with a known column",
            f"We can't find the column headings. The file must be an Excel workbook or CSV, with a"
            f" row near the top that has these headings: {headings}.",
        )
    return header


def _list_record_rows(header: Header, log: ProblemLog) -> list[SheetRow]:
    for row in header.rows_above:
        if len(row.cells) > MAX_TITLE_CELL_COUNT or row.cells.keys() == header.row.cells.keys():
            message = "This row is above the headings, so it is left out."
            log.add_omission(row.number, NO_COLUMN, message)

    rows = []
    for row in header.rows_below:
        if TOTAL_LABEL.fullmatch(row.cells[min(row.cells)]):
            log.add_warning(row.number, NO_COLUMN, "This row is a total, so it is left out.")
        # A report repeats its header on each page.
        elif row.cells != header.row.cells:
            rows.append(row)
    if not rows:
        raise UnreadableFileError(
            "file has no rows below its header",
            "There are no rows under the headings. Fill them in and save the file again.",
        )
    return rows
