"""Downloads images one at a time: rate-limited, resumable and honouring Retry-After."""

import hashlib
import time
from collections.abc import Callable
from email.utils import parsedate_to_datetime
from http import HTTPStatus
from pathlib import Path

import httpx

from florula_content.errors import ContentError
from florula_content.library.normalization import MAX_SOURCE_BYTES

TIMEOUT_SECONDS = 30
MAX_ATTEMPT_COUNT = 4
BACKOFF_SECONDS = 2
MAX_RETRY_AFTER_SECONDS = 900


class DownloadsSuspendedError(Exception):
    """A server asked for a longer pause than MAX_RETRY_AFTER_SECONDS."""


class TransientDownloadError(Exception):
    """An attempt failed in a way that a later attempt may not."""


def create_http_client(contact: str | None) -> httpx.Client:
    user_agent = f"Florula/1.0 ({contact})" if contact else "Florula/1.0"
    # Byte ranges refer to the encoded body, so a compressed response could not be resumed.
    headers = httpx.Headers({"User-Agent": user_agent, "Accept-Encoding": "identity"}, "utf-8")
    return httpx.Client(
        headers=headers,
        timeout=TIMEOUT_SECONDS,
        follow_redirects=True,
    )


def parse_retry_after(header: str, current_time: float) -> float:
    """Returns the seconds that a delay or an HTTP date asks for, or 0 for an invalid header."""
    if header.isdecimal():
        return float(header)
    try:
        return parsedate_to_datetime(header).timestamp() - current_time
    except ValueError:
        return 0


class Downloader:
    def __init__(
        self,
        client: httpx.Client,
        partial_directory: Path,
        interval_seconds: float,
        get_time: Callable[[], float] = time.time,
        sleep: Callable[[float], None] = time.sleep,
    ) -> None:
        self.client = client
        self.partial_directory = partial_directory
        self.interval_seconds = interval_seconds
        self.get_time = get_time
        self.sleep = sleep
        self.next_request_time = 0.0

    def download_file(self, url: str) -> bytes:
        """Returns the body at url. After a failure, the received part is kept for the next call."""
        self.partial_directory.mkdir(parents=True, exist_ok=True)
        partial_path = self.partial_directory / hashlib.sha256(url.encode()).hexdigest()
        for attempt_number in range(1, MAX_ATTEMPT_COUNT + 1):
            self.sleep(max(0, self.next_request_time - self.get_time()))
            self._delay_next_request(self.interval_seconds)
            try:
                self._request_remainder(url, partial_path)
            except (TransientDownloadError, httpx.TransportError) as error:
                failure = str(error) or type(error).__name__
                self._delay_next_request(BACKOFF_SECONDS * attempt_number)
            except (httpx.HTTPError, httpx.InvalidURL) as error:
                raise ContentError(f"url {url!r}: {error}") from error
            else:
                data = partial_path.read_bytes()
                discard_partial_download(partial_path)
                return data
        raise ContentError(f"url {url!r}: {failure}, after {MAX_ATTEMPT_COUNT} attempts")

    def _delay_next_request(self, delay_seconds: float) -> None:
        self.next_request_time = max(self.next_request_time, self.get_time() + delay_seconds)

    def _request_remainder(self, url: str, partial_path: Path) -> None:
        validator_path = get_validator_path(partial_path)
        validator = validator_path.read_text() if validator_path.exists() else ""
        offset = partial_path.stat().st_size if validator and partial_path.exists() else 0
        headers = {"Range": f"bytes={offset}-", "If-Range": validator} if offset else {}
        with self.client.stream("GET", url, headers=headers) as response:
            if response.status_code == HTTPStatus.OK:
                discard_partial_download(partial_path)
                validator_path.write_text(get_validator(response))
            elif offset and response.status_code in (
                HTTPStatus.PARTIAL_CONTENT,
                HTTPStatus.REQUESTED_RANGE_NOT_SATISFIABLE,
            ):
                if not response.headers.get("Content-Range", "").startswith(f"bytes {offset}-"):
                    discard_partial_download(partial_path)
                    raise TransientDownloadError(f"the server did not resume at byte {offset}")
            else:
                self._raise_status_error(url, response)
            append_body(url, response, partial_path)

    def _raise_status_error(self, url: str, response: httpx.Response) -> None:
        delay_seconds = parse_retry_after(response.headers.get("Retry-After", ""), self.get_time())
        if delay_seconds > MAX_RETRY_AFTER_SECONDS:
            raise DownloadsSuspendedError(
                f"{response.url.host} asks for a pause of {delay_seconds:.0f} s; "
                "run the command again after that to resume"
            )
        self._delay_next_request(delay_seconds)
        if response.status_code == HTTPStatus.TOO_MANY_REQUESTS or response.is_server_error:
            raise TransientDownloadError(f"HTTP status {response.status_code}")
        raise ContentError(f"url {url!r}: HTTP status {response.status_code}")


def get_validator(response: httpx.Response) -> str:
    """Returns the value for If-Range, which must not be a weak ETag."""
    etag = response.headers.get("ETag", "")
    return str(etag if etag.startswith('"') else response.headers.get("Last-Modified", ""))


def get_validator_path(partial_path: Path) -> Path:
    return partial_path.with_suffix(".validator")


def discard_partial_download(partial_path: Path) -> None:
    partial_path.unlink(missing_ok=True)
    get_validator_path(partial_path).unlink(missing_ok=True)


def append_body(url: str, response: httpx.Response, partial_path: Path) -> None:
    declared_size = int(response.headers.get("Content-Length", 0))
    with partial_path.open("ab") as file:
        for chunk in response.iter_bytes():
            if max(declared_size, file.tell() + len(chunk)) > MAX_SOURCE_BYTES:
                discard_partial_download(partial_path)
                raise ContentError(f"url {url!r}: the image exceeds {MAX_SOURCE_BYTES} bytes")
            file.write(chunk)
