"""Converts a workbook's typed values to text, so that one set of parsers serves every format."""

import re
from datetime import datetime, time, timedelta
from decimal import Decimal

from openpyxl.utils.datetime import time_to_days
from openpyxl.utils.escape import unescape

from homeround.imports.files.sheets import clean_cell_text

ZERO_PADDED_FORMAT = re.compile(r"(0+)(?:\.(0+))?")


def format_cell_value(value: object, number_format: str) -> str:
    match value:
        case bool():
            return "Yes" if value else "No"
        case int() | float():
            return _format_number(value, number_format)
        case datetime():
            return f"{value:%Y-%m-%d %H:%M}".removesuffix(" 00:00")
        case time():
            return _format_duration(timedelta(days=time_to_days(value)))
        case timedelta():
            return _format_duration(value)
    return clean_cell_text(unescape(str(value)))


def _format_number(value: float, number_format: str) -> str:
    """Apply the percent sign or the padding of `number_format`, but never its rounding."""
    number = Decimal(f"{value:.15g}")
    if number_format.endswith("0%"):
        return f"{(number * 100).normalize():f}%"
    whole, _, fraction = f"{number:f}".partition(".")
    if padding := ZERO_PADDED_FORMAT.fullmatch(number_format):
        whole = whole.zfill(len(padding[1]))
        fraction = fraction.ljust(len(padding[2] or ""), "0")
    return f"{whole}.{fraction}" if fraction else whole


def _format_duration(duration: timedelta) -> str:
    # A time is stored as a binary fraction of a day, which is rarely a whole second.
    minutes, seconds = divmod(round(duration.total_seconds()), 60)
    return f"{minutes // 60:02}:{minutes % 60:02}" + (f":{seconds:02}" if seconds else "")
