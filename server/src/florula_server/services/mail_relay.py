"""Relays queued feedback by SMTP, with exponential backoff."""

import logging
from contextlib import closing
from datetime import timedelta
from threading import Event

from sqlalchemy import func, select
from sqlalchemy.orm import Session, sessionmaker

from florula_server.models import Feedback, FeedbackStatus
from florula_server.services.feedback_mailer import FeedbackMailer
from florula_server.settings import Settings

MAX_RETRY_SECONDS = 6 * 60 * 60

logger = logging.getLogger(__name__)


def relay_due_feedback(
    session_factory: sessionmaker[Session], settings: Settings, stop_event: Event
) -> None:
    """Send due feedback until none is left, one delivery fails or `stop_event` is set.

    Each message has its own transaction, whose row lock keeps other processes away during the
    delivery and is released by PostgreSQL if this process dies. Stopping at the first failure
    limits an SMTP outage to one connection attempt per run.
    """
    with closing(FeedbackMailer(settings)) as mailer:
        while not stop_event.is_set():
            with session_factory.begin() as session:
                feedback = claim_due_feedback(session)
                if feedback is None:
                    return
                feedback.attempt_count += 1
                try:
                    mailer.send_feedback(feedback)
                except OSError as error:
                    record_failure(feedback, error, settings)
                    return
                feedback.status = FeedbackStatus.SENT
                feedback.sent_at = func.clock_timestamp()
                feedback.last_error = None


def claim_due_feedback(session: Session) -> Feedback | None:
    """Lock and return the longest-due feedback that no other transaction holds."""
    return session.scalar(
        select(Feedback)
        .where(Feedback.status == FeedbackStatus.QUEUED, Feedback.next_attempt_at <= func.now())
        .order_by(Feedback.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def record_failure(feedback: Feedback, error: OSError, settings: Settings) -> None:
    feedback.last_error = f"{type(error).__name__}: {error}"
    logger.warning(
        "Attempt %d to relay feedback %s failed: %s",
        feedback.attempt_count,
        feedback.id,
        feedback.last_error,
    )
    if feedback.attempt_count >= settings.relay_max_attempts:
        feedback.status = FeedbackStatus.FAILED
    else:
        delay = get_retry_delay(feedback.attempt_count, settings.relay_retry_seconds)
        feedback.next_attempt_at = func.clock_timestamp() + delay


def get_retry_delay(attempt_count: int, first_retry_seconds: float) -> timedelta:
    """Return `first_retry_seconds`, doubled for each further attempt up to MAX_RETRY_SECONDS."""
    return timedelta(seconds=min(first_retry_seconds * 2 ** (attempt_count - 1), MAX_RETRY_SECONDS))
