from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from florula_server.models.base import Base


class RateLimitCounter(Base):
    """One client's requests for one action in the current window, shared by all replicas."""

    __tablename__ = "rate_limit_counter"

    action: Mapped[str] = mapped_column(primary_key=True)
    client_address: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]
