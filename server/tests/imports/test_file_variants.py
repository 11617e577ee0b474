"""Each way in which an office may save a sample file must give the report of the clean file."""

import csv
import re
from datetime import date, time

import pytest
from hypothesis import given
from hypothesis import strategies as st

from homeround.imports.files.csv_reader import decode_text
from tests.imports.support import (
    ENTITY_TYPES,
    build_grid,
    build_workbook,
    format_csv,
    list_preview_cells,
    read_sample_rows,
)

DATE = r"\d{4}-\d\d-\d\d"
TIME = r"\d\d:\d\d"
PHONE = r"^0[\d ]{11,12}$"
O_CONNOR = "O\N{RIGHT SINGLE QUOTATION MARK}Connor"
WINDOWS_1252_TEXTS = ["Siân", "Zoë", O_CONNOR, "£5", "Renée", "½", "50 µg", "€", "20°C", "…"]


def replace_in_cells(grid, pattern, convert):
    return [
        [re.sub(pattern, lambda match: convert(match[0]), cell) for cell in row] for row in grid
    ]


def format_dates(grid, date_format):
    return replace_in_cells(grid, DATE, lambda text: f"{date.fromisoformat(text):{date_format}}")


def format_12_hour_time(text):
    return f"{time.fromisoformat(text):%I.%M%p}".lstrip("0").replace(".00", "").lower()


def format_dotted_time(text):
    """Hours 10 and 11 have no leading zero to show that they are on the 24-hour clock."""
    return text.replace(":", ".") + ("am" if text.startswith(("10", "11")) else "")


def convert_to_typed_value(text):
    converters = {
        DATE: date.fromisoformat,
        TIME: time.fromisoformat,
        PHONE: lambda text: int(text.replace(" ", "")),
        r"-?[\d.]+": float,
    }
    matches = (convert(text) for key, convert in converters.items() if re.fullmatch(key, text))
    return next(matches, text or None)


def build_variants(grid):
    header, *rows = grid
    text = format_csv(grid)
    title_rows = [["Wharfe Valley Care; export, 2027"], [], ["Printed", "15/01/2027"]]
    grids = {
        "title": [*title_rows, *grid],
        "empty rows": [[], header, [], [" "] * len(header), *rows, [""] * len(header)],
        "repeated header": [header, rows[0], header, *rows[1:]],
        "upper-case headings": [[f" {heading.upper()} " for heading in header], *rows],
        "reversed columns": [row[::-1] for row in grid],
        "day-first dates": format_dates(grid, "%d/%m/%Y"),
        "spelled dates": format_dates(grid, "%d %B %Y"),
        "two-digit years": format_dates(grid, "%d-%b-%y"),
        "12-hour times": replace_in_cells(grid, TIME, format_12_hour_time),
        "dotted times": replace_in_cells(grid, TIME, format_dotted_time),
        "lost zeros": replace_in_cells(grid, PHONE, lambda text: text[1:].replace(" ", "")),
    }
    typed_grid = [[convert_to_typed_value(cell) for cell in row] for row in grid]
    return {
        **{name: format_csv(variant) for name, variant in grids.items()},
        **{name: text.encode(name) for name in ("utf-8-sig", "cp1252", "utf-16")},
        "semicolons": "sep=;\n" + format_csv([*title_rows, *grid], delimiter=";"),
        "tabs": format_csv(grid, delimiter="\t"),
        "all quoted": format_csv(grid, delimiter=";", quoting=csv.QUOTE_ALL),
        "carriage returns": format_csv(grid, lineterminator="\r"),
        "no-break spaces": text.replace(" ", "\N{NO-BREAK SPACE}"),
        "text workbook": build_workbook(Sheet1=[*title_rows, *grid]),
        "typed workbook": build_workbook(Sheet1=typed_grid),
    }


def remove_row_numbers(report):
    cells = [row["cells"] for row in report["preview"]["rows"]]
    return report | {"preview": [report["preview"]["headings"], *cells]}


@pytest.mark.parametrize("entity_type", ENTITY_TYPES)
async def test_every_variant_gives_the_clean_report(imports, entity_type):
    for earlier_type in ENTITY_TYPES[: min(ENTITY_TYPES.index(entity_type), 2)]:
        await imports.import_file(earlier_type, read_sample_rows(earlier_type))
    rows = read_sample_rows(entity_type)
    expected = remove_row_numbers(await imports.check_file(entity_type, rows))
    assert (expected["created_count"], expected["warnings"]) == (len(rows), [])

    for name, content in build_variants(build_grid(rows)).items():
        assert remove_row_numbers(await imports.check_file(entity_type, content)) == expected, name


@pytest.mark.parametrize("text", ["Siân", "Zoë", O_CONNOR, "£5"])
async def test_one_windows_1252_character_in_a_short_file_is_decoded(imports, text):
    content = f"Name,Address,Needs\nA,B,{text}".encode("cp1252")

    report = await imports.check_file("service-users", content)

    assert list_preview_cells(report, "Care needs") == [text]


@given(
    st.lists(st.sampled_from(WINDOWS_1252_TEXTS), min_size=1, max_size=4),
    st.sampled_from([0, 500]),
    st.sampled_from(["cp1252", "utf-8", "utf-8-sig", "utf-16"]),
)
def test_western_text_is_decoded_in_every_encoding(cells, ascii_row_count, encoding):
    text = "Ann Lee,1 High Street\n" * ascii_row_count + ",".join(cells)

    assert decode_text(text.encode(encoding)) == text


@given(st.text())
def test_utf_8_is_never_decoded_as_windows_1252(cell):
    text = f"Name\n{cell}"

    assert decode_text(text.encode()) == text
