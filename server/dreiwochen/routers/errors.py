"""Maps every failure to a status and `{code, message, fieldErrors}`."""

from collections.abc import Mapping, Sequence
from typing import Any

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from dreiwochen.core.error_codes import ErrorCode, FieldErrorCode
from dreiwochen.core.errors import ApplicationError, InvalidFieldError, UnavailableError
from dreiwochen.core.schemas import ApiModel

DATABASE_OUTAGES = (OperationalError, PoolTimeoutError)

FIELD_CODES_BY_PYDANTIC_TYPE: dict[str, FieldErrorCode] = {
    "missing": "required",
    "string_too_short": "required",
    "too_short": "required",
    "string_too_long": "too_long",
    "too_long": "too_long",
    "greater_than_equal": "out_of_range",
    "less_than_equal": "out_of_range",
}
CODES_BY_STATUS: dict[int, ErrorCode] = {404: "not_found", 413: "file_too_large"}

logger = structlog.get_logger()


class FieldError(ApiModel):
    field: str
    code: FieldErrorCode
    message: str


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
    field_errors: list[FieldError] = []  # noqa: RUF012


def describe_error(error: ApplicationError) -> ErrorResponse:
    response = ErrorResponse(code=error.code, message=str(error))
    if isinstance(error, InvalidFieldError):
        response.field_errors = [FieldError(field=error.field, code=error.field_code, message=str(error))]
    return response


def describe_validation_errors(details: Sequence[Mapping[str, Any]]) -> ErrorResponse:
    field_errors = [
        FieldError(
            field=next((part for part in reversed(detail["loc"]) if isinstance(part, str)), "body"),
            code=FIELD_CODES_BY_PYDANTIC_TYPE.get(detail["type"], "invalid"),
            message=detail["msg"],
        )
        for detail in details
    ]
    return ErrorResponse(
        code=InvalidFieldError.code, message="the input is invalid", field_errors=field_errors
    )


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApplicationError)
    async def handle_application_error(_request: Request, error: ApplicationError) -> JSONResponse:
        if isinstance(error, UnavailableError):
            logger.error("dependency_unavailable", code=error.code, reason=str(error))
        return _create_response(error.status_code, describe_error(error))

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        return _create_response(InvalidFieldError.status_code, describe_validation_errors(error.errors()))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = CODES_BY_STATUS.get(error.status_code, "bad_request")
        return _create_response(error.status_code, ErrorResponse(code=code, message=error.detail))

    async def handle_database_outage(request: Request, _error: Exception) -> JSONResponse:
        return await handle_application_error(request, UnavailableError("the database is unavailable"))

    for error_type in DATABASE_OUTAGES:
        app.add_exception_handler(error_type, handle_database_outage)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        # Starlette raises the error again after this response, and uvicorn logs it.
        return _create_response(500, ErrorResponse(code="internal_error", message="the request failed"))


def _create_response(status_code: int, body: ErrorResponse) -> JSONResponse:
    return JSONResponse(body.model_dump(mode="json", by_alias=True), status_code)
