from enum import StrEnum

from pydantic import Field

from homeround.core.schemas import ResponseModel

MAX_REPORTED_ITEM_COUNT = 1000
TRUNCATION_NOTE = f"The first {MAX_REPORTED_ITEM_COUNT}, in row order."


class ImportEntityType(StrEnum):
    SERVICE_USERS = "service-users"
    WORKERS = "workers"
    SCHEDULES = "schedules"
    MEDICATIONS = "medications"


class ImportColumn(ResponseModel):
    heading: str
    is_required: bool
    hint: str
    choices: list[str]


class ImportProblem(ResponseModel):
    row: int | None = Field(default=None, description="The number that a spreadsheet shows.")
    column: str | None = Field(default=None, description="The heading as the file spells it.")
    column_letter: str | None = None
    message: str = Field(description="Written for office staff.")


class ImportPreviewRow(ResponseModel):
    row: int
    cells: list[str]


class ImportPreview(ResponseModel):
    """The new records, with their values as they were understood."""

    headings: list[str]
    rows: list[ImportPreviewRow] = Field(description=TRUNCATION_NOTE)


class ImportReport(ResponseModel):
    dry_run: bool
    created_count: int = Field(description="In a dry run, the number of valid new rows.")
    unchanged_count: int = Field(description="Rows that are equal to a stored record.")
    error_count: int
    errors: list[ImportProblem] = Field(description=TRUNCATION_NOTE)
    warning_count: int
    warnings: list[ImportProblem] = Field(description=f"What is left out. {TRUNCATION_NOTE}")
    preview: ImportPreview
