"""Stores, lists and requeues feedback. The caller owns the transaction."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select, true
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from florula_server.models import Feedback, FeedbackStatus

INSERT_STATEMENT = insert(Feedback).on_conflict_do_nothing().returning(Feedback.id)


class FeedbackNotFoundError(Exception):
    """No feedback has the given id."""


class FeedbackConflictError(Exception):
    """The request contradicts the stored feedback."""


def store_feedback(session: Session, feedback_id: UUID, message: str, reply_to: str | None) -> bool:
    """Store the feedback unless `feedback_id` exists, and return whether it is new.

    Raises `FeedbackConflictError` if the id holds other content, which would otherwise be
    acknowledged and lost.
    """
    values = {"id": feedback_id, "message": message, "reply_to": reply_to}
    if session.connection().scalar(INSERT_STATEMENT, values) is not None:
        return True
    stored = session.get_one(Feedback, feedback_id)
    if (stored.message, stored.reply_to) != (message, reply_to):
        raise FeedbackConflictError(f"id {feedback_id} is stored with another message or replyTo")
    return False


def list_feedback(
    session: Session, status: FeedbackStatus | None, limit: int, offset: int
) -> tuple[Sequence[Feedback], int]:
    """Return one page of feedback, newest first, and the number of rows on all pages."""
    condition = true() if status is None else Feedback.status == status
    page = session.scalars(
        select(Feedback)
        .where(condition)
        .order_by(Feedback.received_at.desc(), Feedback.id)
        .limit(limit)
        .offset(offset)
    ).all()
    count_query = select(func.count()).select_from(Feedback).where(condition)
    return page, session.execute(count_query).scalar_one()


def requeue_feedback(session: Session, feedback_id: UUID) -> Feedback:
    """Make unsent feedback due now, with a new set of attempts."""
    feedback = session.get(Feedback, feedback_id, with_for_update=True)
    if feedback is None:
        raise FeedbackNotFoundError(f"no feedback has id {feedback_id}")
    if feedback.status is FeedbackStatus.SENT:
        raise FeedbackConflictError(f"feedback {feedback_id} is already sent")
    feedback.status = FeedbackStatus.QUEUED
    feedback.attempt_count = 0
    feedback.next_attempt_at = func.now()
    session.flush()
    return feedback
