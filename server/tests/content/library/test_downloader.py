from email.utils import formatdate

import pytest
from tests.content.image_server import Response

from florula_content.errors import ContentError
from florula_content.library.downloader import MAX_ATTEMPT_COUNT, Downloader, create_http_client
from florula_content.library.normalization import MAX_SOURCE_BYTES

START_TIME = 1_800_000_000
INTERRUPTED_RESPONSE = Response(b"abc", headers={"Content-Length": 6, "ETag": '"v1"'})
REMAINDER_RESPONSE = Response(b"def", 206, {"Content-Range": "bytes 3-5/6"})


class FakeClock:
    def __init__(self):
        self.elapsed_seconds = 0

    def get_time(self):
        return START_TIME + self.elapsed_seconds

    def sleep(self, seconds):
        self.elapsed_seconds += seconds


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def create_downloader(tmp_path, clock, image_server):
    with create_http_client(contact=None) as client:
        yield lambda: Downloader(client, tmp_path, 1, clock.get_time, clock.sleep)


def test_waits_the_interval_between_requests(create_downloader, image_server, clock):
    downloader = create_downloader()
    for _ in range(3):
        downloader.download_file(image_server.queue_responses("/a", Response(b"image")))
    assert clock.elapsed_seconds == 2


@pytest.mark.parametrize("header", ["120", formatdate(START_TIME + 120, usegmt=True)])
def test_honours_retry_after(create_downloader, image_server, clock, header):
    refusal = Response(status=429, headers={"Retry-After": header})
    url = image_server.queue_responses("/a", refusal, Response(b"image"))
    assert create_downloader().download_file(url) == b"image"
    assert clock.elapsed_seconds == 120


def test_resumes_an_interrupted_body(create_downloader, image_server):
    url = image_server.queue_responses("/a", INTERRUPTED_RESPONSE, REMAINDER_RESPONSE)
    assert create_downloader().download_file(url) == b"abcdef"
    headers = image_server.request_headers[-1]
    assert (headers["Range"], headers["If-Range"]) == ("bytes=3-", '"v1"')


def test_resumes_in_a_later_run(create_downloader, image_server):
    url = image_server.queue_responses(
        "/a", INTERRUPTED_RESPONSE, Response(status=403), REMAINDER_RESPONSE
    )
    with pytest.raises(ContentError, match="403"):
        create_downloader().download_file(url)
    assert create_downloader().download_file(url) == b"abcdef"


def test_restarts_if_the_server_ignores_the_range(create_downloader, image_server):
    url = image_server.queue_responses("/a", INTERRUPTED_RESPONSE, Response(b"changed"))
    assert create_downloader().download_file(url) == b"changed"


def test_restarts_if_the_server_refuses_the_range(create_downloader, image_server):
    url = image_server.queue_responses(
        "/a", INTERRUPTED_RESPONSE, Response(status=416), Response(b"abcdef")
    )
    assert create_downloader().download_file(url) == b"abcdef"


def test_follows_a_redirect(create_downloader, image_server):
    image_server.queue_responses("/b", Response(b"image"))
    url = image_server.queue_responses("/a", Response(status=302, headers={"Location": "/b"}))
    assert create_downloader().download_file(url) == b"image"


def test_stops_after_the_maximum_attempt_count(create_downloader, image_server):
    url = image_server.queue_responses("/a", *[Response(status=503)] * 10)
    with pytest.raises(ContentError, match="503"):
        create_downloader().download_file(url)
    assert len(image_server.request_headers) == MAX_ATTEMPT_COUNT


def test_does_not_retry_a_missing_file(create_downloader, image_server):
    with pytest.raises(ContentError, match="404"):
        create_downloader().download_file(image_server.queue_responses("/a"))
    assert len(image_server.request_headers) == 1


def test_refuses_an_oversized_body_from_its_declared_length(create_downloader, image_server):
    response = Response(b"abc", headers={"Content-Length": MAX_SOURCE_BYTES + 1})
    with pytest.raises(ContentError, match="exceeds"):
        create_downloader().download_file(image_server.queue_responses("/a", response))
