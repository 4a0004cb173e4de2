"""The owner's endpoints: log in, read feedback and retry its delivery."""

from datetime import UTC, datetime, timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, HTTPException, Query, Response, status
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from florula_server.api.admin_schemas import AccessToken, FeedbackPage, FeedbackRecord, LoginRequest
from florula_server.api.dependencies import AppSettings, ClientAddress, SessionFactory
from florula_server.api.errors import create_rate_limit_exception, describe_errors
from florula_server.models import FeedbackStatus
from florula_server.services.feedback_store import list_feedback, requeue_feedback
from florula_server.services.owner_accounts import (
    create_token,
    find_owner_by_password,
    find_owner_by_token,
)
from florula_server.services.rate_limit import (
    RateLimit,
    RateLimitExceededError,
    count_request,
    reset_counter,
)

MAX_PAGE_SIZE = 200
MAX_PAGE_OFFSET = 2**31 - 1


async def forbid_caching(response: Response) -> None:
    response.headers["Cache-Control"] = "no-store"


async def get_token_secret(settings: AppSettings) -> str:
    if settings.token_secret is None:
        raise HTTPException(
            status.HTTP_503_SERVICE_UNAVAILABLE, "Admin login is disabled: TOKEN_SECRET is not set"
        )
    return settings.token_secret.get_secret_value()


TokenSecret = Annotated[str, Depends(get_token_secret)]
BearerCredentials = Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]


def create_unauthorized_exception(detail: str) -> HTTPException:
    return HTTPException(status.HTTP_401_UNAUTHORIZED, detail, {"WWW-Authenticate": "Bearer"})


def require_owner(
    secret: TokenSecret, bearer: BearerCredentials, session_factory: SessionFactory
) -> None:
    with session_factory() as session:
        if find_owner_by_token(session, bearer.credentials, secret) is None:
            raise create_unauthorized_exception("The token is invalid, expired or revoked")


router = APIRouter(
    prefix="/admin",
    tags=["admin"],
    dependencies=[Depends(forbid_caching)],
    responses=describe_errors(
        {
            401: "The credentials are missing or invalid.",
            503: "Admin login is disabled, or the database is unavailable.",
        }
    ),
)


@router.post("/token", responses=describe_errors({429: "Too many failures. See Retry-After."}))
def issue_token(
    body: LoginRequest,
    secret: TokenSecret,
    session_factory: SessionFactory,
    settings: AppSettings,
    client_address: ClientAddress,
) -> AccessToken:
    """Exchange the owner's username and password for an expiring bearer token."""
    limit = RateLimit(
        "login", client_address, settings.login_rate_limit, settings.login_rate_window_seconds
    )
    try:
        # Its own transaction, so that a failed login stays counted.
        with session_factory.begin() as session:
            count_request(session, limit)
    except RateLimitExceededError as error:
        raise create_rate_limit_exception(status.HTTP_429_TOO_MANY_REQUESTS, error) from error

    with session_factory.begin() as session:
        account = find_owner_by_password(session, body.username, body.password)
        if account is None:
            raise create_unauthorized_exception("The username or password is incorrect")
        reset_counter(session, limit)
        expires_at = datetime.now(UTC) + timedelta(seconds=settings.token_lifetime_seconds)
        token = create_token(account, secret, expires_at)
    return AccessToken(access_token=token, expires_at=expires_at)


@router.get("/feedback", dependencies=[Depends(require_owner)])
def get_feedback_page(
    session_factory: SessionFactory,
    feedback_status: Annotated[FeedbackStatus | None, Query(alias="status")] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = 50,
    offset: Annotated[int, Query(ge=0, le=MAX_PAGE_OFFSET)] = 0,
) -> FeedbackPage:
    """Stored feedback with its delivery state, newest first."""
    with session_factory() as session:
        page, total_count = list_feedback(session, feedback_status, limit, offset)
        items = [FeedbackRecord.model_validate(feedback) for feedback in page]
    return FeedbackPage(items=items, total_count=total_count)


@router.post(
    "/feedback/{id}/retry",
    dependencies=[Depends(require_owner)],
    responses=describe_errors({404: "No feedback has this id.", 409: "It is already sent."}),
)
def retry_feedback(id: UUID, session_factory: SessionFactory) -> FeedbackRecord:  # noqa: A002
    """Queue unsent feedback for the relay's next run, with a new set of attempts."""
    with session_factory.begin() as session:
        return FeedbackRecord.model_validate(requeue_feedback(session, id))
