def test_is_ok_with_a_database_and_a_pack(client, publish_pack):
    publish_pack("1.2.0")
    expected = {"status": "ok", "isDatabaseReady": True, "packVersion": "1.2.0"}
    assert client.get("/health").json() == expected


def test_is_degraded_without_a_pack(client):
    expected = {"status": "degraded", "isDatabaseReady": True, "packVersion": None}
    assert client.get("/health").json() == expected


def test_is_degraded_without_a_database(create_client, publish_pack, unreachable_database_url):
    publish_pack("1.2.0")
    response = create_client(database_url=unreachable_database_url).get("/health")
    expected = {"status": "degraded", "isDatabaseReady": False, "packVersion": "1.2.0"}
    assert (response.status_code, response.json()) == (200, expected)


def test_database_is_not_ready_before_the_migrations(create_client, empty_database_url):
    response = create_client(database_url=empty_database_url).get("/health")
    assert response.json()["isDatabaseReady"] is False
