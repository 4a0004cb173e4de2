import hashlib

import pytest

PATHS = ["/content/manifest.json", "/content/index.json", "/content/pack.zip"]


def test_serves_the_published_manifest(client, publish_pack):
    manifest = publish_pack()
    assert client.get("/content/manifest.json").json() == manifest


def test_serves_the_index_bytes_that_the_manifest_hashes(client, publish_pack):
    manifest = publish_pack()
    index = client.get("/content/index.json").content
    assert hashlib.sha256(index).hexdigest() == manifest["sha256"]


@pytest.mark.parametrize("path", PATHS)
def test_etag_is_the_quoted_manifest_checksum(client, publish_pack, path):
    manifest = publish_pack()
    assert client.get(path).headers["ETag"] == f'"{manifest["sha256"]}"'


@pytest.mark.parametrize("path", PATHS)
def test_caches_must_revalidate(client, publish_pack, path):
    publish_pack()
    assert client.get(path).headers["Cache-Control"] == "no-cache"


def test_head_reports_the_size_of_the_pack(client, publish_pack):
    publish_pack(archive=b"12345")
    assert client.head("/content/pack.zip").headers["Content-Length"] == "5"


def test_serves_a_range_while_if_range_matches(client, publish_pack):
    manifest = publish_pack(archive=b"0123456789")
    headers = {"Range": "bytes=2-5", "If-Range": f'"{manifest["sha256"]}"'}
    response = client.get("/content/pack.zip", headers=headers)
    assert (response.status_code, response.content) == (206, b"2345")
    assert response.headers["Content-Range"] == "bytes 2-5/10"


def test_serves_a_range_that_spans_several_chunks(client, publish_pack):
    archive = bytes(range(251)) * 10_000
    publish_pack(archive=archive)
    response = client.get("/content/pack.zip", headers={"Range": "bytes=7-"})
    assert response.content == archive[7:]


def test_refuses_a_range_past_the_end(client, publish_pack):
    publish_pack(archive=b"0123456789")
    assert client.get("/content/pack.zip", headers={"Range": "bytes=10-"}).status_code == 416


def test_serves_no_range_of_a_replaced_pack(client, publish_pack):
    old_manifest = publish_pack("1.0.0", b"old archive")
    publish_pack("1.1.0", b"new archive")
    headers = {"Range": "bytes=0-2", "If-Range": f'"{old_manifest["sha256"]}"'}
    response = client.get("/content/pack.zip", headers=headers)
    assert (response.status_code, response.content) == (200, b"new archive")


@pytest.mark.parametrize("path", PATHS)
def test_answers_503_without_a_pack(client, path):
    response = client.get(path)
    assert response.status_code == 503
    assert "No content pack" in response.json()["detail"]


@pytest.mark.parametrize("file_name", ["manifest.json", "index.json", "pack.zip"])
def test_answers_503_for_an_incomplete_pack(client, publish_pack, tmp_path, file_name):
    publish_pack()
    (tmp_path / "pack" / file_name).unlink()
    assert client.get("/content/manifest.json").status_code == 503


def test_answers_503_for_a_truncated_manifest(client, publish_pack, tmp_path):
    publish_pack()
    (tmp_path / "pack/manifest.json").write_text('{"version": "1.')
    assert client.get("/content/manifest.json").status_code == 503


def test_serves_content_without_a_database(create_client, publish_pack, unreachable_database_url):
    publish_pack(archive=b"archive")
    client = create_client(database_url=unreachable_database_url)
    assert client.get("/content/pack.zip").content == b"archive"
