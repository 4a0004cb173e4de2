"""The progress bar of long-running commands."""

from collections.abc import Iterable, Iterator
from typing import TypeVar

from rich.console import Console
from rich.progress import MofNCompleteColumn, Progress

Item = TypeVar("Item")

LOGGED_STEP_COUNT = 10


def track_progress(items: Iterable[Item], total_count: int, description: str) -> Iterator[Item]:
    """Yields items while showing a bar on stderr, or a line per tenth if it is not a terminal."""
    console = Console(stderr=True)
    if console.is_terminal:
        with Progress(
            *Progress.get_default_columns(), MofNCompleteColumn(), console=console
        ) as bar:
            yield from bar.track(items, total=total_count, description=description)
        return
    step_size = max(LOGGED_STEP_COUNT, total_count // LOGGED_STEP_COUNT)
    for completed_count, item in enumerate(items, start=1):
        yield item
        if completed_count % step_size == 0 or completed_count == total_count:
            console.print(f"{description}: {completed_count}/{total_count}", highlight=False)
