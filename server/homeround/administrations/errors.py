from homeround.core.errors import ApiError


class InvalidDoseError(ApiError):
    """`due_at` is not one of the medication's dose times."""

    code = "invalid_dose"
    status_code = 422


class AlreadyCorrectedError(ApiError):
    code = "already_corrected"
    status_code = 409


class CorrectionNotAllowedError(ApiError):
    """The caller is not the author of the record."""

    code = "correction_not_allowed"
    status_code = 403


class CorrectionWindowClosedError(ApiError):
    code = "correction_window_closed"
    status_code = 409
