"""SQLAlchemy models. Importing this package registers every table on `Base.metadata`."""

from florula_server.models.base import Base
from florula_server.models.feedback import Feedback, FeedbackStatus
from florula_server.models.owner_account import OwnerAccount
from florula_server.models.rate_limit_counter import RateLimitCounter

__all__ = ["Base", "Feedback", "FeedbackStatus", "OwnerAccount", "RateLimitCounter"]
