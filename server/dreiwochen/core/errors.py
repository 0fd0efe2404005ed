"""Errors that reach a client. Each carries its HTTP status and a stable code that the app translates."""

from typing import ClassVar


class ApplicationError(Exception):
    status_code: ClassVar[int]
    code: ClassVar[str]


class UnauthorizedError(ApplicationError):
    status_code = 401
    code = "unauthorized"


class ForbiddenError(ApplicationError):
    status_code = 403
    code = "forbidden"


class NotFoundError(ApplicationError):
    status_code = 404
    code = "not_found"


class ConflictError(ApplicationError):
    status_code = 409
    code = "invalid_state"


class FileTooLargeError(ApplicationError):
    status_code = 413
    code = "file_too_large"


class UnsupportedFileError(ApplicationError):
    status_code = 415
    code = "unsupported_file_type"


class DamagedFileError(UnsupportedFileError):
    code = "damaged_file"


class InvalidFieldError(ApplicationError):
    status_code = 422
    code = "invalid_input"

    def __init__(self, field: str, field_code: str, message: str) -> None:
        super().__init__(message)
        self.field = field
        self.field_code = field_code


class LimitReachedError(ApplicationError):
    status_code = 429
    code = "too_many_requests"


class UnavailableError(ApplicationError):
    status_code = 503
    code = "unavailable"
