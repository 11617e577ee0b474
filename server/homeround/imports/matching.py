"""Finds the records that a row repeats or contradicts."""

import re
from collections import defaultdict, deque
from collections.abc import Callable, Hashable, Iterable, Iterator
from dataclasses import dataclass
from typing import Any

# A record's values by request field. A row has only the fields whose cells are filled.
Values = dict[str, Any]

LAYOUT_CHARACTER = re.compile(r"\s|,(?!\d)")


@dataclass(frozen=True, eq=False, slots=True)
class Record:
    """A row of the file, or with no `row_number` a stored record."""

    values: Values
    row_number: int | None = None


@dataclass(frozen=True)
class MatchRule:
    """A row matches the records that share one of its keys and satisfy `is_match(row, record)`."""

    list_keys: Callable[[Values], Iterable[Hashable]]
    is_match: Callable[[Values, Values], bool] = lambda _row, _record: True
    # Tells the user how to import both, if they really are two records.
    hint: str = ""


class RecordIndex:
    def __init__(self, rule: MatchRule, records: Iterable[Record] = ()) -> None:
        self.rule = rule
        self._records_by_key: defaultdict[Hashable, list[Record]] = defaultdict(list)
        # Records are indexed at the first lookup, which many imports never make.
        self._unindexed_records = deque(records)

    def add_record(self, record: Record) -> None:
        self._unindexed_records.append(record)

    def find_matches(self, row: Record) -> Iterator[Record]:
        while self._unindexed_records:
            record = self._unindexed_records.popleft()
            for key in self.rule.list_keys(record.values):
                self._records_by_key[key].append(record)
        for key in self.rule.list_keys(row.values):
            for record in self._records_by_key.get(key, ()):
                if self.rule.is_match(row.values, record.values):
                    yield record


def list_differing_fields(row: Values, record: Values) -> list[str]:
    """Compare the fields that `row` has, ignoring letter case and spacing."""
    return [
        field
        for field, value in row.items()
        if value != record.get(field)
        and _normalise_value(value) != _normalise_value(record.get(field))
    ]


def normalise_layout(text: str) -> str:
    """Unlike `normalise_key`, keep the punctuation that tells "0.5 mg" from "5 mg"."""
    return LAYOUT_CHARACTER.sub("", text).casefold().replace("\N{RIGHT SINGLE QUOTATION MARK}", "'")


def _normalise_value(value: object) -> object:
    match value:
        case str():
            return normalise_layout(value)
        case list():
            return [_normalise_value(item) for item in value]
        case dict():
            return {key: _normalise_value(item) for key, item in value.items()}
    return value
