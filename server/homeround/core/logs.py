"""Logging that keeps names, health details and tokens out of the output.

An exception's message often quotes the value that caused it, such as a rejected row or a mail
recipient. A log therefore gives the type, error code and stack of an exception, but no message.
"""

import logging
import logging.config
import ssl
import sys
import traceback
from collections.abc import Iterator
from types import TracebackType

import aiosmtplib
import psycopg

from homeround.core.encryption import DecryptionError

ACCESS_LOGGER_NAME = "homeround.access"
LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s: %(message)s"
# Bounds the recursion, since a chain of causes can be cyclic.
MAX_CHAIN_DEPTH = 10

logger = logging.getLogger(__name__)


def describe_exception(error: BaseException) -> str:
    """Return the type of `error`, with those details that cannot hold users' data."""
    details = " ".join(str(detail) for detail in _list_safe_details(error) if detail)
    return f"{type(error).__name__} ({details})" if details else type(error).__name__


def _list_safe_details(error: BaseException) -> list[object]:
    match error:
        case psycopg.OperationalError() | DecryptionError():
            return [str(error).partition("\n")[0]]
        case psycopg.Error(diag=diag):
            return [error.sqlstate, diag.table_name, diag.column_name, diag.constraint_name]
        case aiosmtplib.SMTPResponseException():
            return [error.code]
        case aiosmtplib.SMTPRecipientsRefused():
            return [refusal.code for refusal in error.recipients]
        case aiosmtplib.SMTPException():
            # Only the two classes above quote a recipient or the mail server's reply.
            return [error.message]
        case ssl.SSLError():
            return [getattr(error, "reason", None)]
        case OSError():
            return [error.strerror]
    return []


def _format_stacks(error: BaseException, depth: int = 0) -> Iterator[str]:
    yield f"{'Caused by ' if depth else ''}{describe_exception(error)}\n"
    yield from traceback.format_tb(error.__traceback__)
    members = error.exceptions if isinstance(error, BaseExceptionGroup) else ()
    # A job that fails on every row raises one exception for each; one of each type suffices.
    causes = [error.__cause__ or error.__context__, *{type(e): e for e in members}.values()]
    for cause in causes:
        if cause is not None and depth < MAX_CHAIN_DEPTH:
            yield from _format_stacks(cause, depth + 1)


def _redact_argument(argument: object) -> object:
    if isinstance(argument, BaseException):
        return describe_exception(argument.__cause__ or argument)
    if isinstance(argument, str) and argument.startswith("/"):
        # Uvicorn logs the path of a WebSocket request with its query string.
        return argument.partition("?")[0]
    return argument


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        # Other handlers share `record`, and cache their own `exc_text` on it.
        redacted = logging.makeLogRecord(vars(record) | {"exc_info": None, "exc_text": None})
        error = record.exc_info[1] if record.exc_info else None
        if error is not None:
            redacted.exc_text = "".join(_format_stacks(error)).rstrip()

        if record.name == "py.warnings":
            # "path:line: Category: message". Pydantic's and openpyxl's messages quote values.
            redacted.msg, redacted.args = ": ".join(record.getMessage().split(": ")[:2]), ()
        elif error is not None and not record.name.startswith("homeround."):
            # Celery and asyncio repeat the exception's message in their own.
            redacted.msg, redacted.args = f"Exception logged by {record.funcName}", ()
        elif isinstance(record.args, tuple):
            redacted.msg = _redact_argument(record.msg)
            redacted.args = tuple(map(_redact_argument, record.args))
        return super().format(redacted)


def configure_logging() -> None:
    """Write the access log to standard output, and everything else to standard error."""
    handler = {"class": "logging.StreamHandler", "formatter": "redacting"}
    logging.config.dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {"redacting": {"()": RedactingFormatter, "fmt": LOG_FORMAT}},
            "handlers": {"stderr": handler, "stdout": handler | {"stream": "ext://sys.stdout"}},
            "root": {"level": "WARNING", "handlers": ["stderr"]},
            "loggers": {
                ACCESS_LOGGER_NAME: {"level": "INFO", "handlers": ["stdout"], "propagate": False},
                "uvicorn.error": {"level": "INFO"},
            },
        }
    )
    logging.captureWarnings(True)
    sys.excepthook = _log_uncaught_exception


def _log_uncaught_exception(
    _error_class: type[BaseException], error: BaseException, _traceback: TracebackType | None
) -> None:
    logger.critical("Uncaught exception", exc_info=error)
