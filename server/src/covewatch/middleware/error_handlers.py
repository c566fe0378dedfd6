"""Converts every failure into an `ErrorResponse`."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from covewatch.api.schemas import ErrorResponse
from covewatch.api.validation_messages import build_field_errors
from covewatch.errors import ApiError, InvalidInputError, NotFoundError, ServiceUnavailableError
from covewatch.middleware.body_limit import BodyLimitError
from covewatch.request_ids import REQUEST_ID_HEADER, current_request_id

logger = logging.getLogger(__name__)


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message, field_errors=dict(error.field_errors or {}) or None)
    return JSONResponse(body.model_dump(exclude_none=True), status_code=error.status_code, headers=error.headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(BodyLimitError)
    async def handle_body_limit_error(_request: Request, error: BodyLimitError) -> JSONResponse:
        return build_error_response(error.api_error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        return build_error_response(InvalidInputError(field_errors=build_field_errors(error.errors())))

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_request: Request, error: HTTPException) -> JSONResponse:
        if error.status_code == HTTPStatus.NOT_FOUND:
            return build_error_response(NotFoundError())
        if error.status_code == HTTPStatus.BAD_REQUEST:
            return build_error_response(InvalidInputError())
        body = ErrorResponse(code=HTTPStatus(error.status_code).name.lower(), message="That request isn’t supported.")
        return JSONResponse(body.model_dump(exclude_none=True), status_code=error.status_code, headers=error.headers)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_outage(_request: Request, error: Exception) -> JSONResponse:
        logger.error("Database is unavailable", exc_info=error)
        return build_error_response(ServiceUnavailableError())

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        # This response bypasses the middleware. Starlette then re-raises the exception, and uvicorn logs it.
        response = build_error_response(ApiError())
        response.headers[REQUEST_ID_HEADER] = current_request_id.get() or ""
        return response
