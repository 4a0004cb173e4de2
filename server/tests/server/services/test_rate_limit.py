from dataclasses import replace
from datetime import timedelta

import pytest
from sqlalchemy import func, select, update

from florula_server.models import RateLimitCounter
from florula_server.services.rate_limit import (
    RateLimit,
    RateLimitExceededError,
    count_request,
    delete_expired_counters,
)

LIMIT = RateLimit("feedback", "192.0.2.1", max_requests=1, window_seconds=60)


@pytest.fixture
def session(session_factory):
    with session_factory() as session:
        yield session


def expire_counters(session):
    session.execute(update(RateLimitCounter).values(expires_at=func.now() - timedelta(seconds=1)))


def test_reports_the_rest_of_the_window(session):
    count_request(session, LIMIT)
    session.execute(update(RateLimitCounter).values(expires_at=func.now() + timedelta(seconds=7)))
    with pytest.raises(RateLimitExceededError, match="retry in 7 seconds"):
        count_request(session, LIMIT)


def test_a_new_window_starts_a_new_count(session):
    count_request(session, LIMIT)
    expire_counters(session)
    count_request(session, LIMIT)
    with pytest.raises(RateLimitExceededError, match="retry in 60 seconds"):
        count_request(session, LIMIT)


def test_counts_actions_separately(session):
    count_request(session, LIMIT)
    count_request(session, replace(LIMIT, action="login"))
    assert session.scalars(select(RateLimitCounter.request_count)).all() == [1, 1]


def test_deletes_only_expired_counters(session):
    count_request(session, LIMIT)
    expire_counters(session)
    count_request(session, replace(LIMIT, client_address="192.0.2.2"))
    delete_expired_counters(session)
    assert session.scalars(select(RateLimitCounter.client_address)).all() == ["192.0.2.2"]
