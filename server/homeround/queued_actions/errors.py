from uuid import UUID

from homeround.core.errors import ApiError


class IdempotencyConflictError(ApiError):
    code = "idempotency_conflict"
    status_code = 409

    def __init__(self, client_id: UUID) -> None:
        super().__init__(f"client_id {client_id} was already used for a different request")


class SubmittedWhileDisabledError(ApiError):
    """The stored outcome of an action that was submitted with a disabled worker's token."""

    code = "submitted_while_disabled"
    status_code = 409
