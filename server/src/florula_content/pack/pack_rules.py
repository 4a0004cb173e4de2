"""Rules that a pack must satisfy before it is published."""

from collections.abc import Iterator, Mapping

from florula_content.models.corpus import Corpus
from florula_content.pack.galleries import Galleries
from florula_content.pack.pack_format import PackIndex

MIN_IMAGE_COUNT = 4
BYTES_PER_MEGABYTE = 1_000_000


def check_galleries(corpus: Corpus, galleries: Galleries) -> Iterator[str]:
    """Yields a problem for too few images, a missing quiz image and a repeated image id."""
    image_ids: set[int] = set()
    for species in corpus.species:
        gallery = galleries[species.id]
        if len(gallery) < MIN_IMAGE_COUNT:
            yield f"{species.location}: {len(gallery)} images; expected {MIN_IMAGE_COUNT} or more"
        if not any(image.is_quiz_image for image in gallery):
            yield f"{species.location}: no quiz image"
        for image in gallery:
            if image.id in image_ids:
                yield f"{image.source} is listed twice for {species.scientific_name}"
            image_ids.add(image.id)


def check_distinct_members(index: PackIndex, descriptions: Mapping[str, str]) -> Iterator[str]:
    """Yields a problem for each member with the bytes of an earlier one."""
    first_paths: dict[str, str] = {}
    for entry in index.files:
        first_path = first_paths.setdefault(entry.sha256, entry.path)
        if first_path != entry.path:
            yield f"{descriptions[entry.path]} is identical to {descriptions[first_path]}"


def check_archive_size(size_bytes: int, max_size_mb: float) -> Iterator[str]:
    size_mb = size_bytes / BYTES_PER_MEGABYTE
    if size_mb > max_size_mb:
        yield (
            f"the pack has {size_mb:.1f} MB; the limit is {max_size_mb:g} MB. "
            "Remove library images or raise --max-size-mb"
        )
