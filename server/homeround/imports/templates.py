"""Builds empty files that have the right headings. An example row could be imported by mistake."""

import csv
from collections.abc import Sequence
from io import BytesIO, StringIO

from openpyxl import Workbook
from openpyxl.styles import Font, PatternFill
from openpyxl.styles.numbers import FORMAT_TEXT
from openpyxl.utils.cell import get_column_letter
from openpyxl.worksheet.datavalidation import DataValidation

from homeround.imports.files.sheets import MAX_ROW_COUNT
from homeround.imports.schemas import ImportColumn

COLUMN_WIDTH = 26
PRIMARY_COLOR = "005FCC"
PRIMARY_TINT_COLOR = "E3EEFC"


def build_csv_template(columns: Sequence[ImportColumn]) -> bytes:
    output = StringIO()
    csv.writer(output).writerow(column.heading for column in columns)
    # With a byte-order mark, Excel saves the file as UTF-8 again.
    return output.getvalue().encode("utf-8-sig")


def build_xlsx_template(columns: Sequence[ImportColumn], sheet_name: str) -> bytes:
    workbook = Workbook()
    sheet = workbook.worksheets[0]
    sheet.title = sheet_name
    sheet.freeze_panes = "A2"
    for number, column in enumerate(columns, start=1):
        cell = sheet.cell(1, number, column.heading)
        cell.font = Font(bold=True, color="FFFFFF" if column.is_required else PRIMARY_COLOR)
        cell.fill = PatternFill(
            "solid", PRIMARY_COLOR if column.is_required else PRIMARY_TINT_COLOR
        )
        letter = get_column_letter(number)
        sheet.column_dimensions[letter].width = COLUMN_WIDTH
        # In a text cell Excel keeps a leading zero, and does not turn "1/2" into a date.
        sheet.column_dimensions[letter].number_format = FORMAT_TEXT
        sheet.add_data_validation(_build_input_prompt(column, letter))
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def _build_input_prompt(column: ImportColumn, letter: str) -> DataValidation:
    """Show the column's hint and choices beside the selected cell, but accept any value."""
    return DataValidation(
        type="list" if column.choices else None,
        formula1=f'"{",".join(column.choices)}"' if column.choices else None,
        sqref=f"{letter}2:{letter}{MAX_ROW_COUNT + 1}",
        showInputMessage=True,
        promptTitle="Required" if column.is_required else "Optional",
        prompt=column.hint,
    )
