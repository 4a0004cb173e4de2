"""Receives feedback from the app."""

from fastapi import APIRouter, status

from florula_server.api.dependencies import AppSettings, ClientAddress, SessionFactory
from florula_server.api.errors import create_rate_limit_exception, describe_errors
from florula_server.api.feedback_schemas import FeedbackReceipt, FeedbackRequest
from florula_server.services.feedback_store import store_feedback
from florula_server.services.rate_limit import RateLimit, RateLimitExceededError, count_request

router = APIRouter(tags=["feedback"])


@router.post(
    "/feedback",
    responses={
        413: {"description": "The body is larger than the server's limit."},
        **describe_errors(
            {
                409: "The id is stored with other content.",
                503: "Over the rate limit, or the database is unavailable. See Retry-After.",
            }
        ),
    },
)
def submit_feedback(
    body: FeedbackRequest,
    session_factory: SessionFactory,
    settings: AppSettings,
    client_address: ClientAddress,
) -> FeedbackReceipt:
    """Store a message for the owner. It is committed before the answer, and mailed afterwards."""
    limit = RateLimit(
        "feedback",
        client_address,
        settings.feedback_rate_limit,
        settings.feedback_rate_window_seconds,
    )
    try:
        with session_factory.begin() as session:
            is_new = store_feedback(session, body.id, body.message, body.reply_to)
            if is_new:
                count_request(session, limit)
    except RateLimitExceededError as error:
        # Not 429: the app marks a message as failed on any 4xx, and retries on a 5xx.
        raise create_rate_limit_exception(status.HTTP_503_SERVICE_UNAVAILABLE, error) from error
    return FeedbackReceipt(id=body.id)
