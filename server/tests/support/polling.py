import time
from collections.abc import Callable


def wait_until(condition: Callable[[], object], timeout_seconds: float = 30) -> None:
    """Poll `condition` until it is true, or raise `TimeoutError`."""
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition is still false after {timeout_seconds} seconds")
        time.sleep(0.02)
