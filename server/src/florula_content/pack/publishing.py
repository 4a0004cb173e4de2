"""Publishes a pack by swapping a symbolic link, so that readers never see a partial one."""

import fcntl
import os
import shutil
import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from florula_content.errors import ContentError

LOCK_FILE_NAME = "lock"


class PackPublisher:
    """pack_directory links to `.<name>-versions/<fingerprint>.<random>` beside it."""

    def __init__(self, pack_directory: Path) -> None:
        self.link_path = pack_directory.absolute()
        self.versions_directory = self.link_path.parent / f".{self.link_path.name}-versions"

    @contextmanager
    def hold_lock(self) -> Iterator[None]:
        """Waits for any other build of the same pack directory."""
        self._check_link_path()
        self.versions_directory.mkdir(parents=True, exist_ok=True)
        with (self.versions_directory / LOCK_FILE_NAME).open("w") as lock_file:
            fcntl.flock(lock_file, fcntl.LOCK_EX)
            yield

    def is_published(self, fingerprint: str) -> bool:
        return self.link_path.resolve().stem == fingerprint

    @contextmanager
    def stage_version(self, fingerprint: str) -> Iterator[Path]:
        """Yields an empty directory, and publishes it unless the block raises an exception."""
        directory = self.versions_directory / f"{fingerprint}.{uuid.uuid4().hex[:8]}"
        directory.mkdir()
        try:
            yield directory
            self._swap_link(directory)
        finally:
            self._remove_unpublished_versions()

    def _check_link_path(self) -> None:
        path = self.link_path
        if path.is_symlink():
            if path.resolve().parent == self.versions_directory.resolve():
                return
        elif not path.exists() or (path.is_dir() and not any(path.iterdir())):
            return
        raise ContentError(
            f"pack directory {path} was not created by this command, which replaces it with a "
            "symbolic link; move it away or choose a path that does not exist yet"
        )

    def _swap_link(self, directory: Path) -> None:
        for path in directory.iterdir():
            with path.open("rb") as file:
                os.fsync(file.fileno())
        new_link_path = self.versions_directory / "link"
        new_link_path.unlink(missing_ok=True)
        new_link_path.symlink_to(directory.relative_to(self.link_path.parent))
        if self.link_path.is_dir() and not self.link_path.is_symlink():
            self.link_path.rmdir()
        new_link_path.replace(self.link_path)

    def _remove_unpublished_versions(self) -> None:
        for path in self.versions_directory.iterdir():
            if path.is_dir() and path.resolve() != self.link_path.resolve():
                shutil.rmtree(path)
