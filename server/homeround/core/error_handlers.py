"""Turns every exception into the API's error body."""

import logging

from fastapi import FastAPI, Request
from fastapi.encoders import jsonable_encoder
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as database_errors
from starlette.exceptions import HTTPException

from homeround.core.errors import (
    ApiError,
    MethodNotAllowedError,
    NotFoundError,
    RequestTooLargeError,
    ServiceUnavailableError,
    ValidationFailedError,
)

logger = logging.getLogger(__name__)

MAX_REPORTED_FIELD_COUNT = 20
ERROR_CLASS_BY_STATUS_CODE: dict[int, type[ApiError]] = {
    404: NotFoundError,
    405: MethodNotAllowedError,
    413: RequestTooLargeError,
}


def build_error_body(error: ApiError) -> dict[str, object]:
    return {
        "code": error.code,
        "message": error.message,
        "details": jsonable_encoder(error.details),
    }


def build_error_response(error: ApiError) -> JSONResponse:
    return JSONResponse(build_error_body(error), error.status_code, error.headers)


def convert_validation_error(error: RequestValidationError) -> ValidationFailedError:
    """Name the invalid fields. Their values are omitted, since they may not be valid JSON."""
    field_errors = [
        {"field": ".".join(map(str, item["loc"][1:] or item["loc"])), "message": item["msg"]}
        for item in error.errors()[:MAX_REPORTED_FIELD_COUNT]
    ]
    message = "; ".join(f"{item['field']}: {item['message']}" for item in field_errors)
    return ValidationFailedError(message, {"errors": field_errors})


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        return build_error_response(convert_validation_error(error))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        error_class = ERROR_CLASS_BY_STATUS_CODE.get(error.status_code, ValidationFailedError)
        return build_error_response(error_class(error.detail, headers=error.headers))

    @app.exception_handler(database_errors.OperationalError)
    @app.exception_handler(database_errors.TimeoutError)
    async def handle_database_outage(_request: Request, error: Exception) -> JSONResponse:
        logger.warning("Database unavailable: %s", type(error.__cause__ or error).__name__)
        return build_error_response(ServiceUnavailableError("The database is unavailable"))
