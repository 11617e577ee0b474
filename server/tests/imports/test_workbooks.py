import re
from datetime import date, timedelta
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from openpyxl.styles import Font

from homeround.imports.files.sheets import MAX_SHEET_ROW_COUNT
from homeround.imports.files.xlsx_archive import MAX_UNCOMPRESSED_SIZE_BYTES
from homeround.imports.files.xlsx_cells import format_cell_value
from tests.imports.support import (
    MEDICATION_ROW,
    build_grid,
    build_workbook,
    list_preview_cells,
    serialise_workbook,
)

SHEET_PART = "xl/worksheets/sheet1.xml"
GRID = [["Name", "Address", "GP"], ["Edith Cole", "1 High Street"], ["Ivy Dean", "2 Low Street"]]


@pytest.fixture
def workbook():
    return build_workbook(Sheet1=GRID)


def build_archive(parts):
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        for name, content in parts.items():
            archive.writestr(name, content)
    return output.getvalue()


def replace_sheet_xml(workbook, pattern, replacement):
    with ZipFile(BytesIO(serialise_workbook(workbook))) as archive:
        parts = {name: archive.read(name) for name in archive.namelist()}
    parts[SHEET_PART], match_count = re.subn(pattern, replacement, parts[SHEET_PART].decode())
    assert match_count == 1
    return build_archive(parts)


@pytest.mark.parametrize(
    ("value", "number_format", "expected"),
    [
        (0.025, "0.0%", "2.5%"),
        (8.3, "00.00", "08.30"),
        (53.90512, "0.00", "53.90512"),
        (417, "0000", "0417"),
        (447700900123.0, "General", "447700900123"),
        (timedelta(hours=24), "[h]:mm", "24:00"),
        (timedelta(hours=7, minutes=59, seconds=59.97), "[h]:mm", "08:00"),
    ],
)
def test_typed_value_is_converted_without_loss(value, number_format, expected):
    assert format_cell_value(value, number_format) == expected


async def test_dose_that_became_a_date_is_an_error(imports, service_user):
    workbook = build_workbook(Sheet1=build_grid([MEDICATION_ROW | {"Dose": date(2027, 2, 1)}]))

    assert "is a date" in (await imports.get_only_error("medications", workbook))["message"]


async def test_merged_cell_applies_to_each_of_its_rows(imports, workbook):
    workbook.active["C2"] = "Chevin"
    workbook.active.merge_cells("C2:C3")
    workbook.active.append(["Joan Fox", "3 Mill Lane"])

    report = await imports.check_file("service-users", workbook)

    assert list_preview_cells(report, "GP practice") == ["Chevin", "Chevin", ""]


async def test_crossed_out_cell_is_an_error(imports, workbook):
    workbook.active["A3"].font = Font(strike=True)

    assert "crossed out" in (await imports.get_only_error("service-users", workbook))["message"]


async def test_formula_without_a_saved_result_is_an_error(imports, workbook):
    workbook.active["C2"] = "=B2"

    assert "no result" in (await imports.get_only_error("service-users", workbook))["message"]


@pytest.mark.parametrize("result", ["Chevin", ""])
async def test_formula_gives_its_saved_result(imports, workbook, result):
    workbook.active["C2"], workbook.active["C3"] = "=Z1", "Springs"
    cell_xml = f'<c r="C2" t="str"><f>Z1</f><v>{result}</v></c>'

    report = await imports.check_file(
        "service-users", replace_sheet_xml(workbook, '<c r="C2".*?</c>', cell_xml)
    )

    assert list_preview_cells(report, "GP practice") == [result, "Springs"]


async def test_rows_beyond_the_declared_dimensions_are_read(imports, workbook):
    content = replace_sheet_xml(workbook, 'dimension ref="A1:C3"', 'dimension ref="A1:B2"')

    assert (await imports.check_file("service-users", content))["created_count"] == 2


async def test_sheet_is_selected_by_its_name_and_the_others_are_warnings(imports):
    workbook = build_workbook(Staff=[GRID[0], ["Tom Bright", "9 Kirkgate"]], Clients=GRID, Blank=[])

    report = await imports.check_file("service-users", workbook)

    assert list_preview_cells(report, "Full name") == ["Edith Cole", "Ivy Dean"]
    assert [item["message"] for item in report["warnings"]] == ["The sheet “Staff” is left out."]


async def test_two_matching_sheets_are_rejected_by_name(imports):
    message = await imports.get_rejection_message(build_workbook(North=GRID, South=GRID))

    assert "“North” and “South”" in message


async def test_workbook_over_the_uncompressed_limit_is_rejected_before_parsing(imports):
    content = build_archive({SHEET_PART: b" " * (MAX_UNCOMPRESSED_SIZE_BYTES + 1)})

    assert "too large once it is opened" in await imports.get_rejection_message(content, 413)


async def test_workbook_over_the_row_limit_is_rejected_before_parsing(imports):
    content = build_archive({SHEET_PART: b"<row><c><v>1</v></c></row>" * (MAX_SHEET_ROW_COUNT + 1)})

    assert "20,000 rows" in await imports.get_rejection_message(content, 413)
