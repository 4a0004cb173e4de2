"""Error responses, and the mapping from service exceptions to them."""

import logging
from typing import Any

from fastapi import FastAPI, HTTPException, Request, status
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import BaseModel
from sqlalchemy.exc import SQLAlchemyError

from florula_server.database import describe_database_error
from florula_server.services.feedback_store import FeedbackConflictError, FeedbackNotFoundError
from florula_server.services.published_pack import PackUnavailableError
from florula_server.services.rate_limit import RateLimitExceededError

UNAVAILABLE_RETRY_SECONDS = 60

logger = logging.getLogger(__name__)


class ErrorResponse(BaseModel):
    detail: str


def describe_errors(descriptions: dict[int, str]) -> dict[int | str, dict[str, Any]]:
    """Return OpenAPI responses for a mapping from status code to description."""
    return {
        status_code: {"model": ErrorResponse, "description": description}
        for status_code, description in descriptions.items()
    }


def create_rate_limit_exception(status_code: int, error: RateLimitExceededError) -> HTTPException:
    return HTTPException(status_code, str(error), {"Retry-After": str(error.retry_after_seconds)})


def create_unavailable_response(detail: str) -> JSONResponse:
    return JSONResponse(
        {"detail": detail},
        status.HTTP_503_SERVICE_UNAVAILABLE,
        {"Retry-After": str(UNAVAILABLE_RETRY_SECONDS)},
    )


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(_: Request, error: RequestValidationError) -> JSONResponse:
        # The default handler echoes the input, which can be a password or not encodable as JSON.
        detail = [{key: item[key] for key in ("loc", "msg", "type")} for item in error.errors()]
        return JSONResponse({"detail": detail}, status.HTTP_422_UNPROCESSABLE_CONTENT)

    @app.exception_handler(FeedbackNotFoundError)
    async def handle_missing_feedback(_: Request, error: FeedbackNotFoundError) -> JSONResponse:
        return JSONResponse({"detail": str(error)}, status.HTTP_404_NOT_FOUND)

    @app.exception_handler(FeedbackConflictError)
    async def handle_conflict(_: Request, error: FeedbackConflictError) -> JSONResponse:
        return JSONResponse({"detail": str(error)}, status.HTTP_409_CONFLICT)

    @app.exception_handler(PackUnavailableError)
    async def handle_missing_pack(_: Request, error: PackUnavailableError) -> JSONResponse:
        logger.warning("Content request failed: %s", error)
        return create_unavailable_response("No content pack is published in PACK_DIRECTORY")

    @app.exception_handler(SQLAlchemyError)
    async def handle_database_error(_: Request, error: SQLAlchemyError) -> JSONResponse:
        logger.warning("Database request failed: %s", describe_database_error(error))
        return create_unavailable_response("The database is unreachable or not migrated")
