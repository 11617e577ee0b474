"""Decides which rows are new. An import never changes a stored record."""

from collections.abc import Iterator
from dataclasses import dataclass
from itertools import chain

from pydantic import BaseModel

from homeround.imports.importers.base import AnyImporter
from homeround.imports.matching import Record, RecordIndex, Values, list_differing_fields
from homeround.imports.messages import format_value, quote_text
from homeround.imports.problems import NO_COLUMN, ProblemLog
from homeround.imports.rows import RowConverter
from homeround.imports.table import Table


@dataclass(frozen=True)
class ImportPlan:
    new_rows: list[Record]
    requests: list[BaseModel]
    unchanged_count: int


class Planner:
    def __init__(self, importer: AnyImporter, table: Table, log: ProblemLog) -> None:
        self._importer = importer
        self._table = table
        self._log = log

    def build_plan(self, stored_values: list[Values]) -> ImportPlan:
        rows = self._remove_repeated_rows(self._convert_rows())
        stored_records = [Record(values) for values in stored_values]
        duplicates = RecordIndex(self._importer.duplicate_rule, stored_records)
        revisions = RecordIndex(self._importer.revision_rule, stored_records)
        equal_records = self._pair_equal_records(rows, duplicates, revisions)
        paired_records = set(equal_records.values())

        new_rows = []
        for row in (row for row in rows if row not in equal_records):
            unpaired = (item for item in revisions.find_matches(row) if item not in paired_records)
            if record := next(duplicates.find_matches(row), None):
                self._report_differences(row, record, duplicates.rule.hint)
            elif record := next(unpaired, None):
                self._report_differences(row, record, revisions.rule.hint)
            else:
                new_rows.append(row)
        # Validating again costs less than keeping each row's request in memory meanwhile.
        requests = [self._importer.request_model.model_validate(row.values) for row in new_rows]
        return ImportPlan(new_rows, requests, len(equal_records))

    def _convert_rows(self) -> Iterator[Record]:
        for row in self._table.rows:
            converter = RowConverter(self._importer, self._table.header, row, self._log)
            if request := converter.build_request():
                yield Record(request.model_dump(exclude_unset=True), row.number)

    def _remove_repeated_rows(self, rows: Iterator[Record]) -> list[Record]:
        index = RecordIndex(self._importer.duplicate_rule)
        distinct_rows = []
        for row in rows:
            if earlier_row := next(index.find_matches(row), None):
                # Two rows of one file also differ where only the earlier has a value.
                values = dict.fromkeys(earlier_row.values) | row.values
                self._report_differences(
                    Record(values, row.row_number), earlier_row, index.rule.hint
                )
            else:
                index.add_record(row)
                distinct_rows.append(row)
        return distinct_rows

    def _pair_equal_records(
        self, rows: list[Record], *indexes: RecordIndex
    ) -> dict[Record, Record]:
        """Map each row to a stored record that has its values. No record serves two rows."""
        rows_by_record: dict[Record, Record] = {}
        # A row with fewer values equals more records, so it must not take the only one of another.
        for row in sorted(rows, key=lambda row: len(row.values), reverse=True):
            for record in chain.from_iterable(index.find_matches(row) for index in indexes):
                if record in rows_by_record or list_differing_fields(row.values, record.values):
                    continue
                rows_by_record[record] = row
                self._report_kept_values(row, record)
                break
        return {row: record for record, row in rows_by_record.items()}

    def _report_kept_values(self, row: Record, record: Record) -> None:
        """Warn of what `record` has beyond the values of its equal `row`."""
        if not record.values["active"]:
            self._log.add_warning(row.row_number, NO_COLUMN, self._importer.inactive_message)
        header = self._table.header
        for field in header.request_fields - row.values.keys():
            definition = self._importer.request_model.model_fields.get(field)
            if definition and record.values[field] and record.values[field] != definition.default:
                message = "The cell is empty, so the value already in Homeround is kept."
                self._log.add_warning(row.row_number, header.locate_field(field), message)

    def _report_differences(self, row: Record, record: Record, hint: str) -> None:
        source = "Homeround" if record.row_number is None else f"row {record.row_number}"
        fields = list_differing_fields(row.values, record.values)
        if not fields:
            message = f"This is already in {source}, so the repeat is left out. {hint}"
            self._log.add_warning(row.row_number, NO_COLUMN, message)
        for field in fields:
            message = (
                f"This {self._importer.record_noun} is already in {source} with"
                f" {self._quote_value(record, field)}, but this row has"
                f" {self._quote_value(row, field)}. Correct whichever is wrong. {hint}"
            )
            self._log.add_error(row.row_number, self._table.header.locate_field(field), message)

    def _quote_value(self, record: Record, field: str) -> str:
        text = format_value(field, record.values.get(field), self._importer.labels)
        return quote_text(text) if text else "nothing here"
