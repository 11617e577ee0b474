"""Converts one row's text into the request that the API would receive for it."""

from pydantic import BaseModel, ValidationError

from homeround.imports.errors import ParseError, RowError
from homeround.imports.files.sheets import SheetRow
from homeround.imports.header import Header
from homeround.imports.importers.base import AnyImporter
from homeround.imports.matching import Values
from homeround.imports.messages import describe_invalid_cell, describe_validation_error
from homeround.imports.problems import NO_COLUMN, ProblemLog

NO_HEADING_MESSAGE = "This cell has a value, but its column has no heading. Add one, or clear it."


class RowConverter:
    """Reports every error of a row, but not those that only follow from another."""

    def __init__(self, importer: AnyImporter, header: Header, row: SheetRow, log: ProblemLog):
        self._importer = importer
        self._header = header
        self._row = row
        self._log = log
        self._values: Values = {}
        self._invalid_fields: set[str] = set()

    def build_request(self) -> BaseModel | None:
        if not (self._check_headings() and self._check_is_record()):
            return None
        self._parse_cells()
        self._resolve_values()
        request = self._validate_fields()
        if request is None or self._invalid_fields:
            return None
        try:
            self._importer.validate_request(request)
        except RowError as error:
            self._add_error(error.field, error.user_message)
            return None
        return request

    def _check_headings(self) -> bool:
        row = self._row
        indexes = (row.cells.keys() | row.cell_errors.keys()) - self._header.row.cells.keys()
        if indexes:
            index = min(indexes)
            message = row.cell_errors.get(index, NO_HEADING_MESSAGE)
            self._log.add_error(row.number, self._header.locate_index(index), message)
        return not indexes

    def _check_is_record(self) -> bool:
        """Report a row that lacks most of its required values as one error."""
        columns = self._header.columns_by_index.items()
        filled = {column.request_field for index, column in columns if index in self._row.cells}
        empty_fields = [field for field in self._importer.required_fields if field not in filled]
        if len(empty_fields) <= len(self._importer.required_fields) / 2:
            return True
        headings = ", ".join(
            str(self._header.locate_field(field).heading) for field in empty_fields
        )
        message = (
            f"This row has nothing under {headings}."
            " Fill them in, or delete the row if it is a note, a subheading or a row of units."
        )
        self._log.add_error(self._row.number, NO_COLUMN, message)
        return False

    def _parse_cells(self) -> None:
        for index, column in self._header.columns_by_index.items():
            if index in self._row.cell_errors:
                self._add_error(column.field, self._row.cell_errors[index])
            elif text := self._row.cells.get(index):
                try:
                    if (value := column.parse_cell(text)) is not None:
                        self._values[column.field] = value
                except ParseError as error:
                    self._add_error(column.field, describe_invalid_cell(column, text, error.reason))

    def _resolve_values(self) -> None:
        for field, resolve_field in self._importer.resolvers.items():
            try:
                resolve_field(self._values)
            except RowError as error:
                if not {field, error.field} & self._invalid_fields:
                    self._add_error(error.field, error.user_message)
                self._invalid_fields.add(field)

    def _validate_fields(self) -> BaseModel | None:
        try:
            request: BaseModel = self._importer.request_model.model_validate(self._values)
        except ValidationError as validation_error:
            for error in validation_error.errors():
                field = str(error["loc"][0])
                if field not in self._invalid_fields:
                    column = self._importer.columns.get_main_column(field)
                    self._add_error(field, describe_validation_error(column, error))
            return None
        return request

    def _add_error(self, field: str, message: str) -> None:
        self._invalid_fields |= {field, self._importer.columns.get_main_column(field).request_field}
        self._log.add_error(self._row.number, self._header.locate_field(field), message)
