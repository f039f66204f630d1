"""The API's single error shape and the handlers that produce it."""

import logging
from collections.abc import Mapping, Sequence
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from psycopg.errors import DeadlockDetected, ForeignKeyViolation
from pydantic import Field
from pydantic.alias_generators import to_camel
from pydantic_core import ErrorDetails
from sqlalchemy.exc import DBAPIError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.orm.exc import StaleDataError
from starlette.exceptions import HTTPException

from evenday.core.schemas import ApiModel

logger = logging.getLogger(__name__)

# Union tags with this prefix are left out of field paths, since they are not keys of the request.
UNION_TAG_PREFIX = "variant:"


class FieldError(ApiModel):
    field: str
    message: str


class ErrorResponse(ApiModel):
    code: str
    message: str
    fields: list[FieldError] = Field(default_factory=list)


class ApiError(HTTPException):
    def __init__(
        self,
        status_code: int,
        code: str,
        message: str,
        *,
        fields: Sequence[FieldError] = (),
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(status_code, message, headers)
        self.body = ErrorResponse(code=code, message=message, fields=list(fields))

    def build_response(self) -> JSONResponse:
        content = self.body.model_dump(exclude_defaults=True)
        return JSONResponse(content, self.status_code, self.headers)


class InvalidFieldsError(ApiError):
    def __init__(self, fields: Sequence[FieldError]) -> None:
        message = f"{fields[0].field}: {fields[0].message}"
        super().__init__(422, "invalid_input", message, fields=fields)


class InvalidInputError(InvalidFieldsError):
    def __init__(self, field: str, message: str) -> None:
        super().__init__([FieldError(field=field, message=message)])


class NotFoundError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(404, "not_found", message)


class ConflictError(ApiError):
    """A concurrent request, such as an account deletion, removed a row that this one needs."""

    def __init__(self) -> None:
        super().__init__(409, "conflict", "The data changed during the request. Try again.")


def convert_validation_error(error: ErrorDetails) -> FieldError:
    """Keep the path and message of `error`. Its input is dropped, as it may be a password."""
    source, *path = (str(segment) for segment in error["loc"])
    # Pydantic reports an error in a default value under the attribute name, not the alias.
    keys = [to_camel(segment) for segment in path if not segment.startswith(UNION_TAG_PREFIX)]
    field = ".".join(keys) if keys and error["type"] != "json_invalid" else source
    return FieldError(field=field, message=error["msg"].removeprefix("Value error, "))


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        if isinstance(error, ApiError):
            return error.build_response()
        code = HTTPStatus(error.status_code).name.lower()
        api_error = ApiError(error.status_code, code, error.detail, headers=error.headers)
        return api_error.build_response()

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_input(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        fields = [convert_validation_error(details) for details in error.errors()]
        return InvalidFieldsError(fields).build_response()

    @app.exception_handler(DBAPIError)
    @app.exception_handler(PoolTimeoutError)
    @app.exception_handler(StaleDataError)
    async def handle_database_error(_request: Request, error: Exception) -> JSONResponse:
        cause = error.orig if isinstance(error, DBAPIError) else error
        if isinstance(cause, ForeignKeyViolation | DeadlockDetected | StaleDataError):
            return ConflictError().build_response()
        if not isinstance(error, OperationalError | PoolTimeoutError):
            raise error
        logger.error("Database unavailable", exc_info=error)
        return ApiError(503, "unavailable", "The database is unavailable.").build_response()

    @app.exception_handler(OSError)
    async def handle_storage_error(_request: Request, error: OSError) -> JSONResponse:
        logger.error("File storage unavailable: %s", error.strerror, exc_info=error)
        return ApiError(503, "unavailable", "File storage is unavailable.").build_response()

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return ApiError(500, "internal_error", "The request failed.").build_response()
