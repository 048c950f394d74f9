"""The one place where exceptions become HTTP responses."""

import json
import logging
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any, get_args

import psycopg
from fastapi import FastAPI, Request, Response
from fastapi.encoders import jsonable_encoder
from fastapi.exceptions import RequestValidationError
from pydantic_core.core_schema import ErrorType
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from ambertill.body_limits import get_body_limit_megabytes
from ambertill.errors import (
    ApiError,
    FieldError,
    PayloadTooLargeError,
    ServerBusyError,
    ValidationFailedError,
)

logger = logging.getLogger(__name__)

PYDANTIC_ERROR_TYPES = frozenset(get_args(ErrorType))
# Pydantic's error type -> our field code, and the context key that holds the limit.
LIMIT_ERRORS = {
    "string_too_short": ("too_short", "min_length"),
    "too_short": ("too_short", "min_length"),
    "string_too_long": ("too_long", "max_length"),
    "too_long": ("too_long", "max_length"),
    "greater_than_equal": ("too_small", "ge"),
    "less_than_equal": ("too_large", "le"),
}
MAX_REPORTED_FIELDS = 100


def build_json_response(status_code: int, body: Mapping[str, Any]) -> Response:
    # ASCII output, because a message may quote input that UTF-8 cannot encode.
    content = json.dumps(jsonable_encoder(body), ensure_ascii=True)
    headers = {"WWW-Authenticate": "Bearer"} if status_code == HTTPStatus.UNAUTHORIZED else None
    return Response(content, status_code, headers, media_type="application/json")


def build_error_response(error: ApiError) -> Response:
    return build_json_response(error.status_code, error.build_body())


def convert_pydantic_error(error: Mapping[str, Any]) -> FieldError:
    """Map a Pydantic error to a field error. The input is dropped: it may be a password."""
    error_type, message, context = error["type"], error["msg"], error.get("ctx", {})
    if error_type == "missing" or context.get("min_length") == 1:
        return FieldError("required", message)
    if error_type in LIMIT_ERRORS:
        code, limit_key = LIMIT_ERRORS[error_type]
        return FieldError(code, message, {"limit": context[limit_key]})
    if error_type == "string_unicode":
        return FieldError("invalid_character", message)
    if error_type in PYDANTIC_ERROR_TYPES:
        return FieldError("invalid", message)
    return FieldError(error_type, message, context)


def get_field_path(location: tuple[str | int, ...]) -> str:
    """Turn `("body", "lines", 0, "qty")` into `lines.0.qty`."""
    return ".".join(str(part) for part in location[1:] or location)


async def handle_unexpected_error(request: Request, error: Exception) -> Response:
    body = {"code": "internal_error", "message": "The server failed to handle the request"}
    return build_json_response(HTTPStatus.INTERNAL_SERVER_ERROR, body)


def register_exception_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> Response:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
        fields = {
            get_field_path(detail["loc"]): convert_pydantic_error(detail)
            for detail in error.errors()[:MAX_REPORTED_FIELDS]
        }
        return build_error_response(ValidationFailedError(fields))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(request: Request, error: HTTPException) -> Response:
        status = HTTPStatus(error.status_code)
        if status == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
            limit = get_body_limit_megabytes(request.scope["path"])
            return build_error_response(PayloadTooLargeError(limit))
        return build_json_response(status, {"code": status.name.lower(), "message": error.detail})

    @app.exception_handler(OperationalError)
    @app.exception_handler(psycopg.OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_outage(request: Request, error: Exception) -> Response:
        logger.warning("Database unavailable: %s", error)
        return build_error_response(ServerBusyError())
