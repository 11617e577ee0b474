"""Collects a file's errors and warnings in bounded memory."""

from typing import NamedTuple

from homeround.imports.schemas import MAX_REPORTED_ITEM_COUNT, ImportProblem


class ColumnLocation(NamedTuple):
    heading: str | None
    letter: str | None


NO_COLUMN = ColumnLocation(None, None)


class ProblemList:
    """Counts every problem, and keeps those of the first rows."""

    def __init__(self) -> None:
        self.count = 0
        self._items: list[tuple[int | None, ColumnLocation, str]] = []

    def add_problem(self, row_number: int | None, location: ColumnLocation, message: str) -> None:
        self.count += 1
        self._items.append((row_number, location, message))
        if len(self._items) > 2 * MAX_REPORTED_ITEM_COUNT:
            self._truncate_items()

    def list_problems(self) -> list[ImportProblem]:
        self._truncate_items()
        return [
            ImportProblem(row=row_number, column=heading, column_letter=letter, message=message)
            for row_number, (heading, letter), message in self._items
        ]

    def _truncate_items(self) -> None:
        self._items.sort(key=lambda item: (item[0] or 0, (item[1].letter or "").rjust(3)))
        del self._items[MAX_REPORTED_ITEM_COUNT:]


class ProblemLog:
    """An error stops the import. A warning names something that the import leaves out.

    An omission is a warning about values that were not read. It stops the import until accepted.
    """

    def __init__(self) -> None:
        self.errors = ProblemList()
        self.warnings = ProblemList()
        self.omissions = ProblemList()
        self.add_error = self.errors.add_problem
        self.add_warning = self.warnings.add_problem

    def add_omission(self, row_number: int | None, location: ColumnLocation, message: str) -> None:
        self.warnings.add_problem(row_number, location, message)
        self.omissions.add_problem(row_number, location, message)
