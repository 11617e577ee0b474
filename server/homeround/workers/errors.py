from collections.abc import Iterator
from contextlib import contextmanager

from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError

from homeround.core.errors import ApiError


class EmailInUseError(ApiError):
    code = "email_in_use"
    status_code = 409


class LastAdministratorError(ApiError):
    code = "last_administrator"
    status_code = 409


class WorkerDisabledError(ApiError):
    code = "worker_disabled"
    status_code = 409


@contextmanager
def translate_email_conflict() -> Iterator[None]:
    """Policies hide other organisations' workers, so only the constraint detects a duplicate."""
    try:
        yield
    except IntegrityError as error:
        cause = error.orig
        if isinstance(cause, UniqueViolation) and cause.diag.constraint_name == "uq_worker_email":
            raise EmailInUseError("email already belongs to an account") from None
        raise
