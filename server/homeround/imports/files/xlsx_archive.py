"""Scans a workbook's XML as bytes, which takes a small fraction of the time to parse it."""

import re
from io import BytesIO
from itertools import islice
from zipfile import ZipFile

from openpyxl.utils.cell import column_index_from_string

from homeround.imports.errors import FileTooLargeError
from homeround.imports.files.sheets import MAX_SHEET_ROW_COUNT, check_row_count

MAX_UNCOMPRESSED_SIZE_BYTES = 50 * 1024 * 1024
OVERSIZED_WORKBOOK_MESSAGE = (
    "This workbook is too large once it is opened. Copy up to 20,000 rows into a new workbook."
)
# From the end of a row's first value to the end of that row.
NON_EMPTY_ROW = re.compile(rb"</(?:v|is)></c>.*?(?:</row>|\Z)", re.DOTALL)
MERGED_RANGE = re.compile(rb'mergeCell ref="([A-Z]{1,3})(\d{1,7}):[A-Z]{1,3}(\d{1,7})"')

# The last row number of each merged range, by its first cell's row number and column index.
MergedRanges = dict[tuple[int, int], int]


def scan_archive(content: bytes) -> dict[str, MergedRanges]:
    """Check the limits, and return each part's merged ranges, which a streaming read omits."""
    with ZipFile(BytesIO(content)) as archive:
        if sum(part.file_size for part in archive.infolist()) > MAX_UNCOMPRESSED_SIZE_BYTES:
            raise FileTooLargeError(
                f"workbook exceeds {MAX_UNCOMPRESSED_SIZE_BYTES} bytes uncompressed",
                OVERSIZED_WORKBOOK_MESSAGE,
            )
        merged_ranges_by_part = {}
        for part in archive.infolist():
            with archive.open(part) as stream:
                # The size bounds decompression even if the archive understates it.
                xml = stream.read(part.file_size + 1)
            rows = islice(NON_EMPTY_ROW.finditer(xml), MAX_SHEET_ROW_COUNT + 1)
            check_row_count(sum(1 for _ in rows), MAX_SHEET_ROW_COUNT)
            merged_ranges_by_part[part.filename] = {
                (int(first_row), column_index_from_string(letter.decode()) - 1): int(last_row)
                for letter, first_row, last_row in MERGED_RANGE.findall(xml)
            }
    return merged_ranges_by_part
