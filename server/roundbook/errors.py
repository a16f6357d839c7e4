"""The one error shape, and the handlers that produce it."""

import logging
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from roundbook.schema import STORABLE_TEXT_PATTERN, ApiModel

logger = logging.getLogger(__name__)

MAX_REPORTED_ISSUES = 500


class ValidationIssue(ApiModel):
    path: list[str | int]
    message: str


class ErrorResponse(ApiModel):
    code: str
    message: str
    issues: list[ValidationIssue] | None = None
    retry_after_sec: int | None = None


class ApiError(HTTPException):
    def __init__(
        self, status_code: int, code: str, message: str, retry_after_sec: int | None = None
    ) -> None:
        headers = None if retry_after_sec is None else {"Retry-After": str(retry_after_sec)}
        super().__init__(status_code, message, headers)
        self.body = ErrorResponse(code=code, message=message, retry_after_sec=retry_after_sec)


def build_error_response(
    status_code: int, body: ErrorResponse, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(body.model_dump(by_alias=True, exclude_none=True), status_code, headers)


def build_validation_issue(detail: Mapping[str, Any]) -> ValidationIssue:
    """`detail` is one of Pydantic's errors. Its `loc` starts with body, query or path."""
    context = detail.get("ctx", {})
    if detail["type"] == "json_invalid":
        message = f"Invalid JSON at character {detail['loc'][1]}: {context['error']}"
        return ValidationIssue(path=[], message=message)
    message = detail["msg"]
    if context.get("pattern") == STORABLE_TEXT_PATTERN:
        message = "String should not contain a NUL character"
    return ValidationIssue(path=list(detail["loc"][1:]), message=message)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(HTTPException)
    def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        if isinstance(error, ApiError):
            body = error.body
        else:
            code = HTTPStatus(error.status_code).name.lower()
            body = ErrorResponse(code=code, message=error.detail)
        return build_error_response(error.status_code, body, error.headers)

    @app.exception_handler(RequestValidationError)
    def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        issues = [build_validation_issue(detail) for detail in error.errors()[:MAX_REPORTED_ISSUES]]
        body = ErrorResponse(code="validation_failed", message="Invalid request.", issues=issues)
        return build_error_response(422, body)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    def handle_database_error(_: Request, error: Exception) -> JSONResponse:
        logger.error("Database unavailable: %s", type(error).__name__)
        body = ErrorResponse(code="database_unavailable", message="The database is unavailable.")
        return build_error_response(503, body)

    @app.exception_handler(Exception)
    def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
        body = ErrorResponse(code="internal_error", message="Internal server error.")
        return build_error_response(500, body)
