"""Streams CSV files that are safe to open in a spreadsheet."""

import codecs
import csv
import re
from collections.abc import AsyncIterable, AsyncIterator, Iterable
from datetime import datetime
from io import StringIO
from zoneinfo import ZoneInfo

from fastapi.responses import StreamingResponse

from homeround.core.local_time import format_local_time
from homeround.exports.responses import CSV_MEDIA_TYPE, build_attachment_headers

# Some spreadsheets skip leading whitespace, and some accept the full-width forms of = + - @.
FORMULA_PATTERN = re.compile(r"[\t\r\n]|\s*[=+\-@\uff1d\uff0b\uff0d\uff20]")


def encode_csv_rows(rows: Iterable[Iterable[object]], zone: ZoneInfo) -> bytes:
    """Encode `rows` as UTF-8, with each datetime as a local time in `zone`."""
    return _encode_values([_format_value(value, zone) for value in row] for row in rows)


def create_csv_response(
    file_name: str, headings: Iterable[str], chunks: AsyncIterable[bytes]
) -> StreamingResponse:
    """`chunks` are results of `encode_csv_rows`."""

    async def stream_file() -> AsyncIterator[bytes]:
        # Excel reads a file as UTF-8 only if it starts with a byte-order mark.
        yield codecs.BOM_UTF8 + _encode_values([headings])
        async for chunk in chunks:
            yield chunk

    headers = build_attachment_headers(file_name)
    return StreamingResponse(stream_file(), media_type=CSV_MEDIA_TYPE, headers=headers)


def _encode_values(rows: Iterable[Iterable[object]]) -> bytes:
    output = StringIO()
    csv.writer(output, quoting=csv.QUOTE_NONNUMERIC).writerows(rows)
    return output.getvalue().encode()


def _format_value(value: object, zone: ZoneInfo) -> object:
    if isinstance(value, str):
        return f"'{value}" if FORMULA_PATTERN.match(value) else value
    if isinstance(value, datetime):
        return format_local_time(value, zone, "%Y-%m-%d %H:%M:%S")
    if isinstance(value, bool):
        return "Yes" if value else "No"
    return value
