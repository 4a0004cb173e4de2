import json
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import pytest
from sqlalchemy import text
from tests.support.polling import wait_until

CASES = json.loads((Path(__file__).parents[1] / "feedback_cases.json").read_bytes())
JSON_HEADERS = {"Content-Type": "application/json"}


def post_feedback(client, body):
    """Post `body` with ASCII escapes, the only form in which JSON can carry a lone surrogate."""
    return client.post("/feedback", content=json.dumps(body), headers=JSON_HEADERS)


def get_refused_fields(response):
    assert response.status_code in {200, 422}
    return [problem["loc"][-1] for problem in response.json().get("detail", [])]


def test_echoes_the_id(client, create_body):
    body = create_body()
    response = post_feedback(client, body)
    assert (response.status_code, response.json()) == (200, {"id": body["id"]})


def test_stores_the_trimmed_fields(client, create_body, get_stored_feedback):
    post_feedback(client, create_body(message="\ufeff Gänseblümchen 🌼\n", replyTo=" a@b.ch "))
    [stored] = get_stored_feedback()
    assert (stored.message, stored.reply_to) == ("Gänseblümchen 🌼", "a@b.ch")


@pytest.mark.parametrize("reply_to", [None, "", " "])
def test_stores_no_empty_address(client, create_body, get_stored_feedback, reply_to):
    post_feedback(client, create_body(replyTo=reply_to))
    assert [stored.reply_to for stored in get_stored_feedback()] == [None]


def test_stores_sql_syntax_as_text(client, create_body, get_stored_feedback):
    message = "'); DROP TABLE feedback; -- %s :id"
    post_feedback(client, create_body(message=message))
    assert [stored.message for stored in get_stored_feedback()] == [message]


def test_stores_concurrent_repeats_once(client, create_body, get_stored_feedback):
    body = create_body()
    with ThreadPoolExecutor(20) as executor:
        responses = list(executor.map(lambda _: post_feedback(client, body), range(40)))
    assert {response.status_code for response in responses} == {200}
    assert len(get_stored_feedback()) == 1


def test_refuses_other_content_under_a_stored_id(client, create_body, get_stored_feedback):
    body = create_body()
    post_feedback(client, body)
    assert post_feedback(client, body | {"message": "Another message."}).status_code == 409
    assert [stored.message for stored in get_stored_feedback()] == [body["message"]]


@pytest.mark.parametrize("case", CASES["messages"], ids=lambda case: case["name"])
def test_shared_message_case(client, create_body, case):
    response = post_feedback(client, create_body(message=case["value"]))
    assert get_refused_fields(response) == ([] if case["isAccepted"] else ["message"])


@pytest.mark.parametrize("case", CASES["replyAddresses"], ids=lambda case: case["name"])
def test_shared_reply_address_case(client, create_body, case):
    response = post_feedback(client, create_body(replyTo=case["value"]))
    assert get_refused_fields(response) == ([] if case["isAccepted"] else ["replyTo"])


@pytest.mark.parametrize("field", ["id", "message", "replyTo"])
@pytest.mark.parametrize("value", [7, float("nan"), ["text"], {"\ud83c": 1}, "\ud83c"], ids=ascii)
def test_names_the_field_with_an_invalid_value(client, create_body, field, value):
    assert get_refused_fields(post_feedback(client, create_body(**{field: value}))) == [field]


def test_names_the_missing_fields(client):
    assert get_refused_fields(post_feedback(client, {})) == ["id", "message"]


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"[]", b"null", b'{"message": "\xff"}', b"[" * 20_000, b"9" * 20_000],
    ids=["empty", "truncated", "array", "null", "invalid UTF-8", "deep", "long number"],
)
def test_refuses_a_malformed_body(client, content):
    assert client.post("/feedback", content=content, headers=JSON_HEADERS).is_client_error


def test_the_longest_message_fits_the_body_limit(client, create_body):
    body = create_body(message="🌼" * 2000, replyTo="a" * 242 + "@example.org")
    assert post_feedback(client, body).status_code == 200


def test_refuses_an_oversized_body(client, create_body):
    assert post_feedback(client, create_body(message="a" * 40_000)).status_code == 413


def test_refuses_an_oversized_body_without_content_length(client):
    chunks = (b" " * 1000 for _ in range(40))
    assert client.post("/feedback", content=chunks, headers=JSON_HEADERS).status_code == 413


def test_answers_503_over_the_rate_limit(create_client, create_body, get_stored_feedback):
    client = create_client(feedback_rate_limit=2, feedback_rate_window_seconds=100)
    responses = [post_feedback(client, create_body()) for _ in range(3)]
    assert [response.status_code for response in responses] == [200, 200, 503]
    assert 0 < int(responses[2].headers["Retry-After"]) <= 100
    assert len(get_stored_feedback()) == 2


def test_acknowledges_a_repeat_over_the_rate_limit(create_client, create_body):
    client = create_client(feedback_rate_limit=1)
    body = create_body()
    post_feedback(client, body)
    assert post_feedback(client, body).status_code == 200


def test_limits_each_client_address_separately(create_client, create_body):
    post_feedback(create_client("192.0.2.1", feedback_rate_limit=1), create_body())
    other_client = create_client("192.0.2.2", feedback_rate_limit=1)
    assert post_feedback(other_client, create_body()).status_code == 200


def test_replicas_share_the_rate_limit(create_client, create_body):
    post_feedback(create_client(feedback_rate_limit=1), create_body())
    assert post_feedback(create_client(feedback_rate_limit=1), create_body()).status_code == 503


def test_answers_503_without_a_database(create_client, create_body, unreachable_database_url):
    response = post_feedback(create_client(database_url=unreachable_database_url), create_body())
    assert response.status_code == 503
    assert "Retry-After" in response.headers


def test_answers_503_before_the_migrations(create_client, create_body, empty_database_url):
    response = post_feedback(create_client(database_url=empty_database_url), create_body())
    assert response.status_code == 503


def test_recovers_from_closed_database_connections(client, create_body, session_factory):
    post_feedback(client, create_body())
    with session_factory.begin() as session:
        session.execute(
            text(
                "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE "
                "datname = current_database() AND usename = current_user "
                "AND pid <> pg_backend_pid()"
            )
        )
    assert post_feedback(client, create_body()).status_code == 200


def test_the_scheduler_relays_posted_feedback(create_client, create_body, sink, get_smtp_settings):
    client = create_client(**get_smtp_settings(sink), relay_interval_seconds=0.05)
    post_feedback(client, create_body(message="The photo shows Bellis."))
    wait_until(lambda: sink.mails)
    assert sink.mails[0].message.get_content().strip() == "The photo shows Bellis."
