"""Finds the header row of a sheet, and accounts for each of its columns."""

from collections.abc import Collection

from openpyxl.utils.cell import get_column_letter

from homeround.imports.columns import Column, ColumnSet
from homeround.imports.files.sheets import HEADER_SEARCH_ROW_COUNT, Sheet, check_column_count
from homeround.imports.messages import quote_text, shorten_text
from homeround.imports.problems import ColumnLocation, ProblemLog

MAX_LETTERED_COLUMN_COUNT = 16_384


class Header:
    """The row of `sheet` that has the most known headings."""

    def __init__(self, sheet: Sheet, column_set: ColumnSet) -> None:
        self.sheet = sheet
        self._column_set = column_set
        self.row = max(sheet.rows[:HEADER_SEARCH_ROW_COUNT], key=column_set.count_headings)
        self.rows_above = [row for row in sheet.rows if row.number < self.row.number]
        self.rows_below = sheet.rows[len(self.rows_above) + 1 :]
        self.columns_by_index = {
            index: column
            for index, heading in sorted(self.row.cells.items())
            if (column := column_set.find_column(heading))
        }
        self.request_fields = {column.request_field for column in self.columns_by_index.values()}

    def list_missing_fields(self, required_fields: Collection[str]) -> list[str]:
        return [field for field in required_fields if field not in self.request_fields]

    def locate_index(self, index: int) -> ColumnLocation:
        heading = shorten_text(self.row.cells[index]) if index in self.row.cells else None
        letter = get_column_letter(index + 1) if index < MAX_LETTERED_COLUMN_COUNT else None
        return ColumnLocation(heading, letter)

    def locate_field(self, field: str) -> ColumnLocation:
        """Return the file's column for `field`, or the heading to add if it has none."""
        columns = self.columns_by_index.items()
        indexes = [index for index, column in columns if column.field == field]
        indexes += [index for index, column in columns if column.part_of == field]
        if indexes:
            return self.locate_index(indexes[0])
        return ColumnLocation(self._column_set.get_main_column(field).heading, None)

    def check_known_columns(self, required_fields: Collection[str], log: ProblemLog) -> None:
        """Report the missing and repeated columns, with which no row can be read."""
        for field in self.list_missing_fields(required_fields):
            location = self.locate_field(field)
            message = f"There is no column headed “{location.heading}”. Add it, or rename yours."
            log.add_error(self.row.number, location, message)

        first_indexes: dict[str, int] = {}
        for index, column in self.columns_by_index.items():
            first_index = first_indexes.setdefault(column.field, index)
            if first_index != index:
                message = (
                    f"This column and {quote_text(self.row.cells[first_index])} are both read as"
                    f" “{self._get_main_heading(column)}”. Delete or rename one of them."
                )
                log.add_error(self.row.number, self.locate_index(index), message)

    def check_unknown_columns(self, log: ProblemLog) -> None:
        """Report each column that has an unknown heading and at least one value."""
        used_indexes = {index for row in self.rows_below for index in row.cells}
        check_column_count(len(used_indexes))
        for index, heading in self.row.cells.items():
            if index in self.columns_by_index or index not in used_indexes:
                continue
            location = self.locate_index(index)
            if column := self._find_intended_column(heading):
                message = (
                    f"This looks as if it belongs in “{self._get_main_heading(column)}”. Move it"
                    " to a column with that heading, or delete it if it isn't needed."
                )
                log.add_error(self.row.number, location, message)
            elif rejection_message := self._column_set.find_rejection_message(heading):
                log.add_error(self.row.number, location, rejection_message)
            else:
                message = "Homeround has no place for this column, so it is left out."
                log.add_omission(None, location, message)

    def _find_intended_column(self, heading: str) -> Column | None:
        column = self._column_set.find_similar_column(heading)
        if column and all(other.field != column.field for other in self.columns_by_index.values()):
            return column
        return self._column_set.find_related_column(heading)

    def _get_main_heading(self, column: Column) -> str:
        return self._column_set.get_main_column(column.field).heading
