"""Requests and responses of the owner's endpoints."""

from datetime import datetime
from uuid import UUID

from pydantic import ConfigDict, Field

from florula_server.camel_model import CamelModel
from florula_server.models import FeedbackStatus
from florula_server.services.owner_accounts import MAX_PASSWORD_LENGTH, USERNAME_PATTERN


class LoginRequest(CamelModel):
    username: str = Field(pattern=USERNAME_PATTERN)
    password: str = Field(max_length=MAX_PASSWORD_LENGTH, repr=False)


class AccessToken(CamelModel):
    access_token: str
    expires_at: datetime


class FeedbackRecord(CamelModel):
    model_config = ConfigDict(from_attributes=True)

    id: UUID
    message: str
    reply_to: str | None
    received_at: datetime
    status: FeedbackStatus
    attempt_count: int
    next_attempt_at: datetime
    last_error: str | None
    sent_at: datetime | None


class FeedbackPage(CamelModel):
    items: list[FeedbackRecord]
    total_count: int
