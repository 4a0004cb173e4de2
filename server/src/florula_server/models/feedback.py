from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Enum, Index, func
from sqlalchemy.orm import Mapped, mapped_column

from florula_server.models.base import Base


class FeedbackStatus(StrEnum):
    QUEUED = "queued"
    SENT = "sent"
    FAILED = "failed"


class Feedback(Base):
    """A message from the app and the state of its relay. The app chooses `id`."""

    __tablename__ = "feedback"
    __table_args__ = (Index(None, "status", "next_attempt_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    message: Mapped[str]
    reply_to: Mapped[str | None]
    received_at: Mapped[datetime] = mapped_column(server_default=func.now(), index=True)
    status: Mapped[FeedbackStatus] = mapped_column(
        Enum(
            FeedbackStatus,
            name="feedback_status",
            values_callable=lambda statuses: [status.value for status in statuses],
        ),
        server_default=FeedbackStatus.QUEUED.value,
    )
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    next_attempt_at: Mapped[datetime] = mapped_column(server_default=func.now())
    last_error: Mapped[str | None]
    sent_at: Mapped[datetime | None]
