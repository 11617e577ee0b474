"""The grid of text to which every file format is reduced, and its limits."""

import unicodedata
from collections.abc import Iterable
from dataclasses import dataclass, field
from itertools import islice

from homeround.imports.errors import FileTooLargeError

MAX_FILE_SIZE_BYTES = 10 * 1024 * 1024
MAX_ROW_COUNT = 20_000
MAX_COLUMN_COUNT = 200
# The header is one of this many first non-empty rows.
HEADER_SEARCH_ROW_COUNT = 30
MAX_SHEET_ROW_COUNT = MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT

# Padding and invisible marks, which exports and text pasted from web pages carry.
CHARACTER_REPLACEMENTS = str.maketrans(
    "\t\xa0\u202f\r\v", "   \n\n", "\x00\x1a\xad\u200b\u200e\u200f\u202a\u202c\u202d\ufeff"
)


@dataclass(frozen=True, slots=True)
class SheetRow:
    """`cells` holds the non-empty cells, and `cell_errors` the user's messages, by column index."""

    number: int
    cells: dict[int, str]
    cell_errors: dict[int, str] = field(default_factory=dict)


@dataclass(frozen=True)
class Sheet:
    name: str
    rows: list[SheetRow]


def clean_cell_text(text: str) -> str:
    if not (text.isascii() and text.isprintable()):
        text = text.replace("\r\n", "\n").translate(CHARACTER_REPLACEMENTS)
    return unicodedata.normalize("NFC", text).strip()


def collect_rows(rows: Iterable[SheetRow]) -> list[SheetRow]:
    """Return the non-empty rows, and stop reading as soon as a limit is exceeded."""
    collected_rows = []
    for row in islice((row for row in rows if row.cells), MAX_SHEET_ROW_COUNT + 1):
        check_column_count(len(row.cells))
        collected_rows.append(row)
    check_row_count(len(collected_rows), MAX_SHEET_ROW_COUNT)
    return collected_rows


def check_file_size(size_bytes: int) -> None:
    if size_bytes > MAX_FILE_SIZE_BYTES:
        raise FileTooLargeError(
            f"file exceeds 10 MB ({MAX_FILE_SIZE_BYTES} bytes)",
            "This file is larger than 10 MB. Split it into smaller files.",
        )


def check_row_count(row_count: int, max_row_count: int = MAX_ROW_COUNT) -> None:
    if row_count > max_row_count:
        raise FileTooLargeError(
            f"file has more than {MAX_ROW_COUNT} rows",
            f"This file has more than {MAX_ROW_COUNT:,} rows. Split it into smaller files.",
        )


def check_column_count(column_count: int) -> None:
    if column_count > MAX_COLUMN_COUNT:
        raise FileTooLargeError(
            f"file has more than {MAX_COLUMN_COUNT} columns",
            f"This file has more than {MAX_COLUMN_COUNT} columns. Delete those you don't need.",
        )
