import pytest

ORIGIN = "http://127.0.0.1:8082"


@pytest.fixture
def cors_client(create_client):
    return create_client(cors_origins=[ORIGIN])


def test_allows_no_origin_by_default(client):
    response = client.get("/health", headers={"Origin": ORIGIN})
    assert "Access-Control-Allow-Origin" not in response.headers


def test_allows_no_unlisted_origin(cors_client):
    response = cors_client.get("/health", headers={"Origin": "https://example.org"})
    assert "Access-Control-Allow-Origin" not in response.headers


def test_preflight_allows_range_headers(cors_client):
    headers = {
        "Origin": ORIGIN,
        "Access-Control-Request-Method": "GET",
        "Access-Control-Request-Headers": "range, if-range",
    }
    assert cors_client.options("/content/pack.zip", headers=headers).status_code == 200


def test_exposes_the_headers_that_the_installer_checks(cors_client, publish_pack):
    publish_pack()
    response = cors_client.get("/content/pack.zip", headers={"Origin": ORIGIN})
    exposed_headers = response.headers["Access-Control-Expose-Headers"].split(", ")
    assert {"Content-Range", "ETag"} <= set(exposed_headers)
