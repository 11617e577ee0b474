"""Reads the visible sheets of an Excel workbook."""

from collections.abc import Iterable, Iterator, Sequence
from contextlib import closing
from io import BytesIO
from typing import Any

from openpyxl.cell.read_only import ReadOnlyCell
from openpyxl.reader.excel import ExcelReader

from homeround.imports.errors import FileTooLargeError, UnreadableFileError
from homeround.imports.files.sheets import Sheet, SheetRow, collect_rows
from homeround.imports.files.xlsx_archive import (
    OVERSIZED_WORKBOOK_MESSAGE,
    MergedRanges,
    scan_archive,
)
from homeround.imports.files.xlsx_cells import format_cell_value

# Counts the empty cells before each row's last one too, since the reader visits them.
MAX_SHEET_CELL_COUNT = 6_000_000
FORMULA_DATA_TYPE = "f"
# A formula whose result is empty text has this type. One that was never calculated has "n".
EMPTY_RESULT_DATA_TYPE = "str"
UNCALCULATED_MESSAGE = "This formula has no result yet. Open the workbook in Excel and save it."
STRIKETHROUGH_MESSAGE = "This is crossed out. Delete it, or remove the line if it still applies."


def read_xlsx(content: bytes) -> list[Sheet]:
    try:
        return _read_sheets(content, scan_archive(content))
    except FileTooLargeError:
        raise
    except Exception as error:
        # For a damaged file, openpyxl passes on the errors of zipfile, zlib and its XML parser.
        raise UnreadableFileError(
            f"file is not a valid xlsx workbook: {type(error).__name__}",
            "We can't open this file. It may be damaged, or from another program."
            " Save it as an Excel workbook (.xlsx) or CSV UTF-8.",
        ) from error


def _open_workbook(content: bytes, *, data_only: bool) -> ExcelReader:
    reader = ExcelReader(BytesIO(content), read_only=True, data_only=data_only, keep_links=False)
    reader.read()
    return reader


def _read_sheets(content: bytes, merged_ranges_by_part: dict[str, MergedRanges]) -> list[Sheet]:
    reader = _open_workbook(content, data_only=False)
    with closing(reader.wb) as workbook:
        part_names = {sheet.name: link.target for sheet, link in reader.parser.find_sheets()}
        sheets = [
            Sheet(worksheet.title, collect_rows(_read_rows(_iterate_cells(worksheet))))
            for worksheet in workbook.worksheets
            if worksheet.sheet_state == "visible"
        ]
    _replace_formulas(content, sheets)
    for sheet in sheets:
        _fill_merged_ranges(sheet.rows, merged_ranges_by_part[part_names[sheet.name]])
    return [Sheet(sheet.name, collect_rows(sheet.rows)) for sheet in sheets]


def _iterate_cells(worksheet: Any) -> Iterator[tuple[int, Sequence[ReadOnlyCell]]]:
    """Yield each row's number and cells. openpyxl does not export the class of `worksheet`."""
    # Some programs write wrong dimensions, at which openpyxl would stop reading.
    worksheet.reset_dimensions()
    cell_count = 0
    for number, cells in enumerate(worksheet.iter_rows(), start=1):
        cell_count += len(cells) or 1
        if cell_count > MAX_SHEET_CELL_COUNT:
            raise FileTooLargeError(
                f"worksheet has more than {MAX_SHEET_CELL_COUNT} cells", OVERSIZED_WORKBOOK_MESSAGE
            )
        if cells:
            yield number, cells


def _read_rows(numbered_cells: Iterable[tuple[int, Sequence[ReadOnlyCell]]]) -> Iterator[SheetRow]:
    for number, cells in numbered_cells:
        row = SheetRow(number, {})
        for index, cell in enumerate(cells):
            if cell.value is not None:
                _store_cell(row, index, cell)
        yield row


def _store_cell(row: SheetRow, index: int, cell: ReadOnlyCell) -> None:
    if text := format_cell_value(cell.value, cell.number_format):
        row.cells[index] = text
        if cell.data_type == FORMULA_DATA_TYPE:
            row.cell_errors[index] = UNCALCULATED_MESSAGE
        elif cell.has_style and cell.font.strike:
            row.cell_errors[index] = STRIKETHROUGH_MESSAGE


def _replace_formulas(content: bytes, sheets: list[Sheet]) -> None:
    """Read the workbook again for its saved results. That read alone shows no missing result."""
    rows_by_sheet = {
        sheet.name: rows
        for sheet in sheets
        if (rows := {row.number: row for row in sheet.rows if _list_formula_indexes(row)})
    }
    if not rows_by_sheet:
        return
    with closing(_open_workbook(content, data_only=True).wb) as workbook:
        for sheet_name, rows in rows_by_sheet.items():
            for number, cells in _iterate_cells(workbook[sheet_name]):
                if number in rows:
                    _store_formula_results(rows[number], cells)


def _store_formula_results(row: SheetRow, cells: Sequence[ReadOnlyCell]) -> None:
    for index in _list_formula_indexes(row):
        cell = cells[index]
        if cell.value is not None or cell.data_type == EMPTY_RESULT_DATA_TYPE:
            del row.cells[index], row.cell_errors[index]
        if cell.value is not None:
            _store_cell(row, index, cell)


def _list_formula_indexes(row: SheetRow) -> list[int]:
    return [index for index, message in row.cell_errors.items() if message == UNCALCULATED_MESSAGE]


def _fill_merged_ranges(rows: list[SheetRow], merged_ranges: MergedRanges) -> None:
    """Repeat a cell that is merged downwards in each non-empty row that it spans."""
    open_ranges: dict[int, tuple[int, str]] = {}
    for row in (row for row in rows if row.cells):
        for index, text in row.cells.items():
            if last_row_number := merged_ranges.get((row.number, index)):
                open_ranges[index] = last_row_number, text
        for index, (last_row_number, text) in open_ranges.items():
            if row.number <= last_row_number:
                row.cells[index] = text
