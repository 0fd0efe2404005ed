"""Errors that reach a client. Each carries its HTTP status and a stable code that the app translates."""

from typing import ClassVar

from dreiwochen.core.error_codes import ErrorCode, FieldErrorCode


class ApplicationError(Exception):
    status_code: ClassVar[int]
    code: ClassVar[ErrorCode]


class UnauthorizedError(ApplicationError):
    status_code = 401
    code: ClassVar[ErrorCode] = "unauthorized"


class ForbiddenError(ApplicationError):
    status_code = 403
    code: ClassVar[ErrorCode] = "forbidden"


class NotFoundError(ApplicationError):
    status_code = 404
    code: ClassVar[ErrorCode] = "not_found"


class ConflictError(ApplicationError):
    status_code = 409
    code: ClassVar[ErrorCode] = "invalid_state"


class FileTooLargeError(ApplicationError):
    status_code = 413
    code: ClassVar[ErrorCode] = "file_too_large"


class UnsupportedFileError(ApplicationError):
    status_code = 415
    code: ClassVar[ErrorCode] = "unsupported_file_type"


class DamagedFileError(UnsupportedFileError):
    code = "damaged_file"


class InvalidFieldError(ApplicationError):
    status_code = 422
    code: ClassVar[ErrorCode] = "invalid_input"

    def __init__(self, field: str, field_code: FieldErrorCode, message: str) -> None:
        super().__init__(message)
        self.field = field
        self.field_code = field_code


class LimitReachedError(ApplicationError):
    status_code = 429
    code: ClassVar[ErrorCode] = "too_many_requests"


class UnavailableError(ApplicationError):
    status_code = 503
    code: ClassVar[ErrorCode] = "unavailable"
