"""The accepted images, and the downloads that wait for the owner's review."""

import fcntl
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from pathlib import Path

from florula_content.errors import ContentError
from florula_content.library.image_store import FILE_DIGEST_LENGTH, ImageStore
from florula_content.library.library_csv import CSV_FILE_NAME, write_library
from florula_content.library.library_image import LibraryImage


def get_review_code(image: LibraryImage) -> str:
    """Returns the code under which a contact sheet shows a pending image."""
    return Path(image.file).stem[-FILE_DIGEST_LENGTH:]


class ImageLibrary:
    def __init__(self, directory: Path) -> None:
        self.accepted = ImageStore(directory)
        self.pending = ImageStore(directory / "pending")
        self.partial_download_directory = directory / "pending" / "partial"
        self._rejected_urls_path = directory / "pending" / "rejected_urls.txt"

    def read_known_urls(self) -> set[str]:
        """Returns the addresses that need no download: accepted, pending and rejected ones."""
        urls = {image.url for image in (*self.accepted.images, *self.pending.images)}
        if self._rejected_urls_path.exists():
            urls.update(self._rejected_urls_path.read_text(encoding="utf-8").splitlines())
        return urls

    def record_rejected_url(self, url: str) -> None:
        self._rejected_urls_path.parent.mkdir(parents=True, exist_ok=True)
        with self._rejected_urls_path.open("a", encoding="utf-8") as file:
            file.write(f"{url}\n")

    def find_pending_images(self, review_codes: Sequence[str] | None) -> list[LibraryImage]:
        """Returns the images with review_codes, or all pending images for None."""
        if review_codes is None:
            return list(self.pending.images)
        images_by_code = {get_review_code(image): image for image in self.pending.images}
        codes = dict.fromkeys(code.lower() for code in review_codes)
        if unknown_codes := [code for code in codes if code not in images_by_code]:
            raise ContentError(f"no pending image has the codes {unknown_codes}; nothing changed")
        return [images_by_code[code] for code in codes]

    def accept_image(self, image: LibraryImage, is_quiz_image: bool | None) -> None:
        """Moves a pending image into the library. None keeps the row's own is_quiz_image."""
        data = self.pending.get_path(image).read_bytes()
        if self.accepted.find_duplicate(image.species_id, data):
            self.reject_image(image)
            return
        changes = {} if is_quiz_image is None else {"is_quiz_image": is_quiz_image}
        self.accepted.add_image(image.model_copy(update=changes), data)
        self.pending.remove_image(image)

    def reject_image(self, image: LibraryImage) -> None:
        self.record_rejected_url(image.url)
        self.pending.remove_image(image)

    def save_indexes(self) -> None:
        # In this order, an interruption leaves an accepted image in both stores, not in neither.
        self.accepted.save_index()
        self.pending.save_index()


@contextmanager
def edit_library(directory: Path, *, create: bool = False) -> Iterator[ImageLibrary]:
    """Yields the library and saves it afterwards, also after an error or Ctrl-C.

    It holds a lock, since two commands would overwrite each other's rows.
    """
    if not create and not (directory / CSV_FILE_NAME).exists():
        raise ContentError(f"{directory} is not an image library: it has no {CSV_FILE_NAME}")
    directory.mkdir(parents=True, exist_ok=True)
    with (directory / ".lock").open("w") as lock_file:
        try:
            fcntl.flock(lock_file, fcntl.LOCK_EX | fcntl.LOCK_NB)
        except BlockingIOError as error:
            raise ContentError(f"another command is changing the library {directory}") from error
        if not (directory / CSV_FILE_NAME).exists():
            write_library(directory, [])
        library = ImageLibrary(directory)
        try:
            yield library
        finally:
            library.save_indexes()
