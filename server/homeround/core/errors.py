"""The base class of API errors, and the errors that belong to no single domain."""

from collections.abc import Mapping
from typing import ClassVar


class ApiError(Exception):
    """An error that is returned as `{"code", "message", "details"}`.

    Subclasses set `code` and `status_code`. Their codes form the `ErrorCode` enum of the
    OpenAPI file.
    """

    code: ClassVar[str]
    status_code: ClassVar[int]

    def __init__(
        self,
        message: str,
        details: Mapping[str, object] | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.message = message
        self.details = dict(details or {})
        self.headers = dict(headers or {})


class ValidationFailedError(ApiError):
    """`details.errors` lists each invalid `field` with its `message`."""

    code = "validation_failed"
    status_code = 422


class InvalidFieldError(ValidationFailedError):
    """A validation failure that only a service can detect."""

    def __init__(self, field: str, message: str) -> None:
        super().__init__(f"{field}: {message}", {"errors": [{"field": field, "message": message}]})
        self.field = field


class InvalidTokenError(ApiError):
    code = "invalid_token"
    status_code = 401


class AccountDisabledError(ApiError):
    code = "account_disabled"
    status_code = 403


class ForbiddenError(ApiError):
    code = "forbidden"
    status_code = 403


class NotFoundError(ApiError):
    code = "not_found"
    status_code = 404


class MethodNotAllowedError(ApiError):
    code = "method_not_allowed"
    status_code = 405


class EditConflictError(ApiError):
    code = "edit_conflict"
    status_code = 409


class RequestTooLargeError(ApiError):
    code = "request_too_large"
    status_code = 413


class InternalError(ApiError):
    code = "internal_error"
    status_code = 500


class ServiceUnavailableError(ApiError):
    code = "service_unavailable"
    status_code = 503


def collect_error_codes(error_class: type[ApiError] = ApiError) -> set[str]:
    """Return the codes of `error_class` and all its subclasses."""
    codes = {error_class.code} if "code" in vars(error_class) else set()
    for subclass in error_class.__subclasses__():
        codes |= collect_error_codes(subclass)
    return codes
