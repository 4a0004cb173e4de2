from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta
from threading import Event

import pytest

from florula_server.models import FeedbackStatus
from florula_server.services.mail_relay import (
    claim_due_feedback,
    get_retry_delay,
    relay_due_feedback,
)
from florula_server.settings import Settings


@pytest.fixture
def run_relay(session_factory, get_smtp_settings):
    def run(sink, stop_event=None, **overrides):
        settings = Settings(**get_smtp_settings(sink) | overrides)
        relay_due_feedback(session_factory, settings, stop_event or Event())

    return run


def test_marks_delivered_feedback_as_sent(run_relay, sink, insert_feedback, get_stored_feedback):
    insert_feedback(last_error="an earlier failure")
    run_relay(sink)
    [stored] = get_stored_feedback()
    assert (stored.status, stored.last_error) == (FeedbackStatus.SENT, None)
    assert stored.sent_at >= stored.received_at


def test_sends_feedback_once(run_relay, sink, insert_feedback):
    insert_feedback()
    run_relay(sink)
    run_relay(sink)
    assert len(sink.mails) == 1


def test_concurrent_relays_send_each_message_once(run_relay, sink, insert_feedback):
    expected = sorted(f"Florula feedback {insert_feedback()}" for _ in range(40))
    with ThreadPoolExecutor(4) as executor:
        list(executor.map(run_relay, [sink] * 4))
    assert sorted(mail.message["Subject"] for mail in sink.mails) == expected


def test_skips_feedback_that_another_relay_holds(run_relay, sink, insert_feedback, session_factory):
    insert_feedback(message="Held by another relay.")
    insert_feedback(message="Not held.")
    with session_factory.begin() as other_session:
        claim_due_feedback(other_session)
        run_relay(sink)
    assert [mail.message.get_content().strip() for mail in sink.mails] == ["Not held."]


def test_records_an_outage(run_relay, stopped_sink, insert_feedback, get_stored_feedback):
    insert_feedback()
    run_relay(stopped_sink)
    [stored] = get_stored_feedback()
    assert (stored.status, stored.attempt_count) == (FeedbackStatus.QUEUED, 1)
    assert "ConnectionRefusedError" in stored.last_error


def test_an_outage_costs_one_attempt_per_run(
    run_relay, stopped_sink, insert_feedback, get_stored_feedback
):
    insert_feedback()
    insert_feedback()
    run_relay(stopped_sink)
    assert [stored.attempt_count for stored in get_stored_feedback()] == [1, 0]


def test_waits_for_the_backoff(run_relay, stopped_sink, sink, insert_feedback):
    insert_feedback()
    run_relay(stopped_sink)
    run_relay(sink)
    assert sink.mails == []


def test_retries_after_the_backoff(run_relay, sink, insert_feedback):
    insert_feedback(attempt_count=3, next_attempt_at=datetime.now(UTC) - timedelta(minutes=1))
    run_relay(sink)
    assert len(sink.mails) == 1


def test_keeps_feedback_as_failed_after_the_last_attempt(
    run_relay, stopped_sink, insert_feedback, get_stored_feedback
):
    insert_feedback(attempt_count=2)
    run_relay(stopped_sink, relay_max_attempts=3)
    assert [stored.status for stored in get_stored_feedback()] == [FeedbackStatus.FAILED]


def test_a_refused_message_does_not_block_the_queue(run_relay, sink, insert_feedback):
    sink.refused_text = b"Refused"
    insert_feedback(message="Refused by the mailbox.")
    insert_feedback(message="Accepted.")
    run_relay(sink)
    run_relay(sink)
    assert [mail.message.get_content().strip() for mail in sink.mails] == ["Accepted."]


def test_sends_nothing_after_the_stop_event(run_relay, sink, insert_feedback):
    insert_feedback()
    stop_event = Event()
    stop_event.set()
    run_relay(sink, stop_event)
    assert sink.mails == []


@pytest.mark.parametrize(
    ("attempt_count", "expected_seconds"), [(1, 60), (2, 120), (5, 960), (1000, 21600)]
)
def test_the_retry_delay_doubles_up_to_six_hours(attempt_count, expected_seconds):
    assert get_retry_delay(attempt_count, 60.0) == timedelta(seconds=expected_seconds)
