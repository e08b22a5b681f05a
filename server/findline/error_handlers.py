"""Turns every failure into the one error shape."""

from typing import Any

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from psycopg.errors import ForeignKeyViolation
from sqlalchemy.exc import IntegrityError, InterfaceError, OperationalError
from starlette.exceptions import HTTPException

from findline.errors import STATUS_AND_MESSAGE, ApiError, ErrorCode, ErrorResponse

logger = structlog.get_logger()

ERROR_CODE_BY_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.REQUEST_TOO_LARGE,
}

ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "default": {
        "model": ErrorResponse,
        "description": "An error. Every 429 has a Retry-After header in seconds. Statuses: "
        + ", ".join(f"{code} {status}" for code, (status, _) in STATUS_AND_MESSAGE.items()),
    }
}


def build_error_response(error: ApiError) -> JSONResponse:
    headers = {}
    if error.retry_after_seconds is not None:
        headers["Retry-After"] = str(error.retry_after_seconds)
    if error.status == 401:
        headers["WWW-Authenticate"] = "Bearer"
    body = ErrorResponse(code=error.code, message=error.message)
    return JSONResponse(body.model_dump(), error.status, headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        structlog.contextvars.bind_contextvars(error_code=error.code)
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_input(request: Request, error: RequestValidationError) -> JSONResponse:
        first_error = error.errors()[0]
        location = ".".join(str(part) for part in first_error["loc"])
        message = f"{location}: {first_error['msg']}"
        return build_error_response(ApiError(ErrorCode.INVALID_REQUEST, message))

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        code = ERROR_CODE_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        return build_error_response(ApiError(code))

    @app.exception_handler(OperationalError)
    @app.exception_handler(InterfaceError)
    async def handle_database_error(request: Request, error: Exception) -> JSONResponse:
        logger.error("database_unavailable", exc_info=error)
        return build_error_response(ApiError(ErrorCode.DATABASE_UNAVAILABLE))

    @app.exception_handler(IntegrityError)
    async def handle_deleted_account(request: Request, error: IntegrityError) -> JSONResponse:
        # Every foreign key points at users, so the account was deleted during this request.
        if not isinstance(error.orig, ForeignKeyViolation):
            raise error
        return build_error_response(ApiError(ErrorCode.SESSION_EXPIRED))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        # Starlette re-raises the exception after this response, and uvicorn logs it.
        return build_error_response(ApiError(ErrorCode.INTERNAL_ERROR))
