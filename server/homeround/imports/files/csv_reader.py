"""Reads delimited text."""

import csv
import io
from collections.abc import Callable, Iterator
from itertools import islice
from string import whitespace

from charset_normalizer import from_bytes

from homeround.imports.errors import UnreadableFileError
from homeround.imports.files.sheets import (
    HEADER_SEARCH_ROW_COUNT,
    Sheet,
    SheetRow,
    check_column_count,
    clean_cell_text,
    collect_rows,
)

DELIMITERS = ",;\t|"
SAMPLE_LENGTH = 100_000
EXTRA_CELL_MESSAGE = (
    "This row has more cells than there are headings, so its values may be under the wrong ones."
    " Put double quotes round any text that has a comma or semicolon in it."
)

HeadingCounter = Callable[[SheetRow], int]


def decode_text(content: bytes) -> str:
    # With `chunk_size=0` the first candidate that decodes the whole file is chosen. Ranking by
    # samples reads short UTF-8 files that have symbols such as € as Windows-1252.
    match = from_bytes(
        content,
        cp_isolation=["utf_8", "utf_16", "cp1252"],
        steps=1,
        chunk_size=0,
        preemptive_behaviour=False,
    ).best()
    if match is None:
        raise UnreadableFileError(
            "file is not xlsx, or text in UTF-8, UTF-16 or Windows-1252",
            "We can't read this kind of file. Save it as an Excel workbook (.xlsx) or CSV UTF-8.",
        )
    return str(match)


def read_csv(content: bytes, count_headings: HeadingCounter) -> Sheet:
    """Use the delimiter that yields the most known headings in one row."""
    text = decode_text(content)
    if not text.strip(DELIMITERS + whitespace):
        return Sheet("", [])
    if "\x00" in text[:2]:
        raise UnreadableFileError(
            "file is binary, or UTF-16 with no byte-order mark",
            "We can't tell this file's encoding. Save it as an Excel workbook or CSV UTF-8.",
        )
    header_candidates = [
        (count_headings(_build_row(number, record)), delimiter, len(record))
        for delimiter in DELIMITERS
        for number, record in islice(
            _read_records(text[:SAMPLE_LENGTH], delimiter, is_strict=False), HEADER_SEARCH_ROW_COUNT
        )
    ]
    _, delimiter, header_length = max(
        header_candidates, key=lambda candidate: candidate[0], default=(0, DELIMITERS[0], 0)
    )
    return Sheet("", collect_rows(_read_rows(text, delimiter, header_length)))


def _read_rows(text: str, delimiter: str, header_length: int) -> Iterator[SheetRow]:
    for number, record in _read_records(text, delimiter, is_strict=True):
        check_column_count(len(record) - record.count(""))
        row = _build_row(number, record)
        if len(record) > header_length:
            row.cell_errors[header_length] = EXTRA_CELL_MESSAGE
        yield row


def _read_records(text: str, delimiter: str, *, is_strict: bool) -> Iterator[tuple[int, list[str]]]:
    """Yield each non-empty record with its row number.

    Unless `is_strict`, an unclosed quote merges the rows after it into one cell.
    """
    lines = io.StringIO(text, newline="")
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=is_strict)
    number = 0
    try:
        for number, record in enumerate(reader, start=1):
            if any(record):
                yield number, record
    except csv.Error as error:
        raise UnreadableFileError(
            f"CSV record {number + 1} is malformed: {error}",
            f"We can't read row {number + 1}. Look for a double quote that isn't one of a pair"
            " round the whole cell, or for a very long cell.",
        ) from None


def _build_row(number: int, record: list[str]) -> SheetRow:
    texts = ((index, clean_cell_text(text)) for index, text in enumerate(record) if text)
    return SheetRow(number, {index: text for index, text in texts if text})
