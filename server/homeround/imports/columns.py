"""Describes the columns that a file may have, and finds them by heading."""

import re
from collections.abc import Callable, Iterator, Mapping, Sequence
from dataclasses import KW_ONLY, dataclass
from difflib import get_close_matches

from homeround.core.fields import MAX_LONG_TEXT_LENGTH
from homeround.imports.errors import ParseError
from homeround.imports.files.sheets import SheetRow
from homeround.imports.parsers.text import normalise_key, parse_free_text

MAX_HEADING_LENGTH = 100
EMPTY_MARKERS = {"-", "--", "\N{EN DASH}", "\N{EM DASH}", "null"}
NOT_APPLICABLE_MARKER = "n/a"
SPREADSHEET_ERROR = re.compile(r"#(?:N/A|NAME\?|[A-Z/0]+!|#{2,})")
UNREADABLE_CHARACTER = re.compile("[\x00-\x09\x0b-\x1f\x7f-\x9f\ud800-\udfff\ufffd]")
# Other bracketed text, such as the unit in "Dose (mg)", changes what a column means.
HEADING_ANNOTATION = re.compile(r"\((?:optional|required|d+.m+.y+|hh.mm|y(?:es)?/no?)\)", re.I)
CAMEL_CASE_BOUNDARY = re.compile(r"(?<=[a-z])(?=[A-Z])")


@dataclass(frozen=True, eq=False)
class Column:
    """One way to supply `field`. Columns that share a field differ in their parser."""

    field: str
    heading: str
    parse: Callable[[str], object]
    hint: str = ""
    _: KW_ONLY
    # Further headings, separated by "|".
    aliases: str = ""
    # The request field that `field` is merged into, as a postcode is into an address.
    part_of: str | None = None
    # An unknown heading that matches this pattern is an error instead of a warning.
    related_pattern: str | None = None
    is_in_template: bool = True
    choices: Sequence[str] = ()

    @property
    def request_field(self) -> str:
        return self.part_of or self.field

    def parse_cell(self, text: str) -> object:
        """Return the value of a non-empty cell, or None if its text means "no value"."""
        if len(text) > MAX_LONG_TEXT_LENGTH:
            raise ParseError(f"is longer than {MAX_LONG_TEXT_LENGTH:,} characters. Shorten it.")
        if SPREADSHEET_ERROR.fullmatch(text):
            raise ParseError("is a spreadsheet error. Type the value in its place.")
        if UNREADABLE_CHARACTER.search(text):
            raise ParseError("has a character that can't be read. Type it again.")
        marker = text.lower()
        is_free_text = self.parse is parse_free_text
        if marker in EMPTY_MARKERS or (marker == NOT_APPLICABLE_MARKER and not is_free_text):
            return None
        return self.parse(text)


class ColumnSet:
    def __init__(
        self, *columns: Column, rejected_headings: Mapping[str, str] | None = None
    ) -> None:
        """`rejected_headings` maps a pattern of unknown headings to the user's error message."""
        self._columns = columns
        self._rejected_headings = rejected_headings or {}
        self._by_key = {normalise_key(column.field): column for column in reversed(columns)}
        self._by_key |= {
            normalise_key(heading): column
            for column in columns
            for heading in (column.heading, *column.aliases.split("|"))
            if heading
        }
        self._by_field = {
            field: column
            for column in reversed(columns)
            for field in (column.field, column.request_field)
        }

    def __iter__(self) -> Iterator[Column]:
        return iter(self._columns)

    def get_main_column(self, field: str) -> Column:
        """Return the first column that supplies `field`."""
        return self._by_field[field]

    def find_column(self, heading: str) -> Column | None:
        if len(heading) > MAX_HEADING_LENGTH:
            return None
        return self._by_key.get(normalise_key(HEADING_ANNOTATION.sub("", heading)))

    def find_related_column(self, heading: str) -> Column | None:
        for column in self._columns:
            if column.related_pattern and re.search(column.related_pattern, heading.lower()):
                return column
        return None

    def find_rejection_message(self, heading: str) -> str | None:
        spaced_heading = CAMEL_CASE_BOUNDARY.sub(" ", heading).lower()
        for pattern, message in self._rejected_headings.items():
            if re.search(pattern, spaced_heading):
                return message
        return None

    def find_similar_column(self, heading: str) -> Column | None:
        """Return the template's column of which `heading` may be a misspelling."""
        key = normalise_key(heading[:MAX_HEADING_LENGTH])
        template_keys = [normalise_key(column.heading) for column in self if column.is_in_template]
        similar_keys = get_close_matches(key, template_keys, n=1, cutoff=0.85)
        return self._by_key[similar_keys[0]] if similar_keys else None

    def count_headings(self, row: SheetRow) -> int:
        return len({self.find_column(text) for text in row.cells.values()} - {None})
