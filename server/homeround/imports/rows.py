"""Converts one row's text into the request that the API would receive for it."""

from pydantic import BaseModel, ValidationError

from homeround.imports.errors import ParseError, RowError
from homeround.imports.files.sheets import SheetRow
from homeround.imports.header import Header
from homeround.imports.importers.base import AnyImporter
from homeround.imports.matching import Values
from homeround.imports.messages import describe_invalid_cell, describe_validation_error
from homeround.imports.problems import ProblemLog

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
        initial_error_count = self._log.errors.count
        self._check_unheaded_cells()
        if self._log.errors.count > initial_error_count:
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

    def _check_unheaded_cells(self) -> None:
        row = self._row
        indexes = (row.cells.keys() | row.cell_errors.keys()) - self._header.row.cells.keys()
        if indexes:
            index = min(indexes)
            message = row.cell_errors.get(index, NO_HEADING_MESSAGE)
            self._log.add_error(row.number, self._header.locate_index(index), message)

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
