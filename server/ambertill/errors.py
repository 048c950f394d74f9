"""The errors that services raise. `exception_handlers` turns them into HTTP responses."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Any, ClassVar


class ApiError(Exception):
    """An error with a stable `code`; `params` are the values for the app's translated text."""

    status_code: ClassVar[int]

    def __init__(self, code: str, message: str, **params: Any) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.params = params

    def build_body(self) -> dict[str, Any]:
        return {"code": self.code, "message": self.message, "params": self.params}


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403

    def __init__(self, message: str) -> None:
        super().__init__("forbidden", message)


class NotFoundError(ApiError):
    status_code = 404

    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__("not_found", f"{resource_name} {resource_id} does not exist")


class ConflictError(ApiError):
    status_code = 409


class PayloadTooLargeError(ApiError):
    status_code = 413

    def __init__(self, limit_megabytes: int) -> None:
        message = f"The request body exceeds the limit of {limit_megabytes} MB"
        super().__init__("payload_too_large", message, limit=limit_megabytes)


@dataclass(frozen=True)
class FieldError:
    code: str
    message: str
    params: Mapping[str, Any] = field(default_factory=dict)


class ValidationFailedError(ApiError):
    """`fields` maps a camelCase field path, such as `lines.0.qty`, to its error."""

    status_code = 422

    def __init__(self, fields: Mapping[str, FieldError]) -> None:
        super().__init__("validation_failed", f"Invalid fields: {', '.join(fields)}")
        self.fields = fields

    def build_body(self) -> dict[str, Any]:
        return {**super().build_body(), "fields": self.fields}


class InvalidFieldError(ValidationFailedError):
    """A validation failure of a single field."""

    def __init__(self, path: str, code: str, message: str, **params: Any) -> None:
        super().__init__({path: FieldError(code, message, params)})


class TooManyRequestsError(ApiError):
    status_code = 429


class ServerBusyError(ApiError):
    status_code = 503

    def __init__(self) -> None:
        super().__init__("server_busy", "The database is busy or unavailable; retry the request")
