"""Fixed-window rate limits, counted in PostgreSQL so that they hold across replicas."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import Interval, bindparam, case, delete, func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session
from sqlalchemy.sql.dml import ReturningInsert

from florula_server.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    action: str
    client_address: str
    max_requests: int
    window_seconds: int


class RateLimitExceededError(Exception):
    def __init__(self, limit: RateLimit, retry_after_seconds: int) -> None:
        super().__init__(
            f"{limit.action} is limited to {limit.max_requests} requests in "
            f"{limit.window_seconds} seconds; retry in {retry_after_seconds} seconds"
        )
        self.retry_after_seconds = retry_after_seconds


def build_count_statement() -> ReturningInsert[int, datetime, datetime]:
    """Return the upsert that counts a request, and starts a new window after an expired one."""
    window_end = func.now() + bindparam("window", type_=Interval)
    is_expired = RateLimitCounter.expires_at <= func.now()
    return (
        insert(RateLimitCounter)
        .values(request_count=1, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.action, RateLimitCounter.client_address],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitCounter.request_count + 1),
                "expires_at": case((is_expired, window_end), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at, func.now())
    )


# Built once, because building the statement takes longer than executing it.
COUNT_STATEMENT = build_count_statement()


def count_request(session: Session, limit: RateLimit) -> None:
    """Count one request, and raise `RateLimitExceededError` if it is over `limit`."""
    parameters = {
        "action": limit.action,
        "client_address": limit.client_address,
        "window": timedelta(seconds=limit.window_seconds),
    }
    request_count, expires_at, now = session.connection().execute(COUNT_STATEMENT, parameters).one()
    if request_count > limit.max_requests:
        raise RateLimitExceededError(limit, math.ceil(expires_at.timestamp() - now.timestamp()))


def reset_counter(session: Session, limit: RateLimit) -> None:
    session.execute(
        delete(RateLimitCounter).filter_by(action=limit.action, client_address=limit.client_address)
    )


def delete_expired_counters(session: Session) -> None:
    """Delete the counters of past windows, and with them the stored client addresses."""
    session.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at <= func.now()))
