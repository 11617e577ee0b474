from homeround.core.errors import ApiError


class InvalidCredentialsError(ApiError):
    code = "invalid_credentials"
    status_code = 401


class SessionExpiredError(ApiError):
    code = "session_expired"
    status_code = 401


class ConsoleAccessDeniedError(ApiError):
    code = "console_access_denied"
    status_code = 403


class InvalidPasswordTokenError(ApiError):
    code = "invalid_password_token"
    status_code = 400


class IncorrectPasswordError(ApiError):
    """Not a 401, which would make a signed-in client refresh its token and retry."""

    code = "incorrect_password"
    status_code = 400


class RateLimitedError(ApiError):
    """`details.retry_after_seconds` repeats the Retry-After header."""

    code = "rate_limited"
    status_code = 429
