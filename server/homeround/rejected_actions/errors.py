from homeround.core.errors import ApiError


class ActionNotAcceptableError(ApiError):
    """`details` has the rejected action's `id` and the error code that is the `cause`."""

    code = "action_not_acceptable"
    status_code = 409
