import secrets
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from tests.support.polling import wait_until

from florula_server.models import FeedbackStatus, OwnerAccount
from florula_server.services.owner_accounts import create_token, save_owner_account

SECRET = secrets.token_hex(32)
PASSWORD = secrets.token_hex(8)


@pytest.fixture
def account(session_factory):
    with session_factory.begin() as session:
        save_owner_account(session, "owner", PASSWORD)
        return session.get_one(OwnerAccount, "owner")


@pytest.fixture
def client(create_client):
    return create_client(token_secret=SECRET, login_rate_limit=2)


@pytest.fixture
def owner_client(client, account):
    client.headers.update(create_authorization(account))
    return client


def create_authorization(account, secret=SECRET, lifetime=timedelta(hours=1)):
    return {
        "Authorization": f"Bearer {create_token(account, secret, datetime.now(UTC) + lifetime)}"
    }


def post_login(client, username="owner", password=PASSWORD):
    return client.post("/admin/token", json={"username": username, "password": password})


def test_a_login_gives_access(client, account):
    headers = {"Authorization": f"Bearer {post_login(client).json()['accessToken']}"}
    assert client.get("/admin/feedback", headers=headers).status_code == 200


def test_the_password_is_stored_as_an_argon2id_hash(account):
    assert account.password_hash.startswith("$argon2id$")


def test_refuses_an_incorrect_password(client, account):
    assert post_login(client, password="incorrect").status_code == 401


def test_an_unknown_username_looks_like_an_incorrect_password(client, account):
    expected = post_login(client, password="incorrect").json()
    assert post_login(client, username="unknown").json() == expected


@pytest.mark.parametrize("password", [rb"\u0000", rb"\ud83c", b"a" * 5000], ids=len)
def test_refuses_a_malformed_password(client, account, password):
    content = b'{"username": "owner", "password": "%s"}' % password
    headers = {"Content-Type": "application/json"}
    assert client.post("/admin/token", content=content, headers=headers).is_client_error


def test_a_validation_error_does_not_echo_the_password(client):
    assert PASSWORD not in client.post("/admin/token", json={"password": PASSWORD}).text


def test_throttles_even_the_correct_password_after_failures(client, account):
    post_login(client, password="incorrect")
    post_login(client, password="incorrect")
    response = post_login(client)
    assert response.status_code == 429
    assert int(response.headers["Retry-After"]) > 0


def test_successful_logins_are_not_throttled(client, account):
    assert [post_login(client).status_code for _ in range(3)] == [200, 200, 200]


def test_login_is_disabled_without_a_secret(create_client, account):
    response = post_login(create_client())
    assert response.status_code == 503
    assert "TOKEN_SECRET" in response.json()["detail"]


def test_no_token_is_accepted_without_a_secret(create_client, account):
    response = create_client().get("/admin/feedback", headers=create_authorization(account))
    assert response.status_code == 503


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer malformed"}])
def test_both_feedback_endpoints_require_a_token(client, insert_feedback, headers):
    retry_path = f"/admin/feedback/{insert_feedback()}/retry"
    assert client.get("/admin/feedback", headers=headers).status_code == 401
    assert client.post(retry_path, headers=headers).status_code == 401


def test_refuses_an_expired_token(client, account):
    headers = create_authorization(account, lifetime=timedelta(seconds=-1))
    assert client.get("/admin/feedback", headers=headers).status_code == 401


def test_refuses_a_token_of_another_secret(client, account):
    headers = create_authorization(account, secret=secrets.token_hex(32))
    assert client.get("/admin/feedback", headers=headers).status_code == 401


def test_a_new_password_revokes_tokens(owner_client, session_factory):
    with session_factory.begin() as session:
        save_owner_account(session, "owner", secrets.token_hex(8))
    assert owner_client.get("/admin/feedback").status_code == 401


def test_feedback_is_not_cacheable(owner_client):
    assert owner_client.get("/admin/feedback").headers["Cache-Control"] == "no-store"


def test_pages_feedback_newest_first(owner_client, insert_feedback):
    ids = [str(insert_feedback()) for _ in range(4)]
    page = owner_client.get("/admin/feedback?limit=2&offset=1").json()
    assert [item["id"] for item in page["items"]] == [ids[2], ids[1]]
    assert page["totalCount"] == 4


def test_lists_failed_feedback_with_its_error(owner_client, insert_feedback):
    insert_feedback()
    insert_feedback(status=FeedbackStatus.FAILED, last_error="554 message refused")
    page = owner_client.get("/admin/feedback?status=failed").json()
    assert [item["lastError"] for item in page["items"]] == ["554 message refused"]


@pytest.mark.parametrize("query", ["status=lost", "limit=0", "limit=201", f"offset={10**30}"])
def test_refuses_an_invalid_query(owner_client, query):
    assert owner_client.get(f"/admin/feedback?{query}").status_code == 422


def test_retry_resets_the_attempts(owner_client, insert_feedback):
    feedback_id = insert_feedback(status=FeedbackStatus.FAILED, attempt_count=20)
    record = owner_client.post(f"/admin/feedback/{feedback_id}/retry").json()
    assert (record["status"], record["attemptCount"]) == ("queued", 0)


def test_retry_skips_the_backoff(
    owner_client, create_client, insert_feedback, sink, get_smtp_settings
):
    feedback_id = insert_feedback(next_attempt_at=datetime.now(UTC) + timedelta(hours=6))
    create_client(**get_smtp_settings(sink), relay_interval_seconds=0.05)
    owner_client.post(f"/admin/feedback/{feedback_id}/retry")
    wait_until(lambda: sink.mails)
    assert str(feedback_id) in sink.mails[0].message["Subject"]


def test_retry_refuses_sent_feedback(owner_client, insert_feedback):
    feedback_id = insert_feedback(status=FeedbackStatus.SENT)
    assert owner_client.post(f"/admin/feedback/{feedback_id}/retry").status_code == 409


def test_retry_refuses_an_unknown_id(owner_client):
    assert owner_client.post(f"/admin/feedback/{uuid4()}/retry").status_code == 404
