from homeround.core.errors import ApiError


class RetentionPeriodActiveError(ApiError):
    code = "retention_period_active"
    status_code = 409
