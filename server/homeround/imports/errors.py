from homeround.core.errors import ApiError, RequestTooLargeError
from homeround.imports.schemas import ImportProblem


class InvalidSpreadsheetError(ApiError):
    """Nothing was created. `details.errors` is a list of `ImportProblem`."""

    code = "invalid_spreadsheet"
    status_code = 422


class UnreadableFileError(InvalidSpreadsheetError):
    def __init__(self, message: str, user_message: str) -> None:
        super().__init__(message, {"errors": [ImportProblem(message=user_message)]})


class FileTooLargeError(RequestTooLargeError):
    def __init__(self, message: str, user_message: str) -> None:
        super().__init__(message, {"errors": [ImportProblem(message=user_message)]})


class ParseError(Exception):
    """A cell's text is invalid. `reason` completes a sentence whose subject is that text.

    With no `reason`, the user is shown the hint of the column.
    """

    def __init__(self, reason: str | None = None) -> None:
        super().__init__(reason)
        self.reason = reason


class RowError(Exception):
    """The value of `field` does not fit the rest of its row, or the stored records."""

    def __init__(self, field: str, user_message: str) -> None:
        super().__init__(field)
        self.field = field
        self.user_message = user_message
