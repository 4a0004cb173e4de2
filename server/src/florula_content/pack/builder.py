"""Builds and publishes the pack unless the published one is up to date."""

from dataclasses import dataclass
from pathlib import Path

from florula_content.pack.archive import read_intact_manifest
from florula_content.pack.fingerprints import hash_pack_inputs, hash_texts
from florula_content.pack.pack_format import Manifest
from florula_content.pack.publishing import PackPublisher
from florula_content.pack.worker_pool import create_worker_pool, import_job_modules


@dataclass(frozen=True)
class BuildOptions:
    content_directory: Path
    library_directory: Path | None
    pack_directory: Path
    cache_directory: Path
    max_size_mb: float
    worker_count: int | None


@dataclass(frozen=True)
class BuildResult:
    manifest: Manifest
    is_rebuilt: bool


def build_pack(options: BuildOptions) -> BuildResult:
    """Publishes the pack that the inputs describe. A failure leaves the previous pack in place."""
    publisher = PackPublisher(options.pack_directory)
    with publisher.hold_lock():
        input_digest = hash_pack_inputs(options.content_directory, options.library_directory)
        fingerprint = hash_texts(input_digest, str(options.max_size_mb))
        if publisher.is_published(fingerprint):
            manifest = read_intact_manifest(options.pack_directory)
            if manifest:
                return BuildResult(manifest, is_rebuilt=False)
        with publisher.stage_version(fingerprint) as output_directory:
            return BuildResult(write_pack(output_directory, options), is_rebuilt=True)


def write_pack(output_directory: Path, options: BuildOptions) -> Manifest:
    with create_worker_pool(options.worker_count) as pool:
        # One worker loads the drawing code while this process reads the content.
        pool.submit(import_job_modules)

        # Recognising an unchanged pack must not wait for the drawing libraries to load.
        from florula_content.pack.assembly import assemble_pack
        from florula_content.pack.drawing_source import load_drawing_source
        from florula_content.pack.galleries import plan_galleries
        from florula_content.pack.image_cache import ImageCache
        from florula_content.validation.validated_corpus import load_corpus

        corpus = load_corpus(options.content_directory)
        galleries = plan_galleries(corpus, options.library_directory)
        drawings = load_drawing_source(corpus, options.content_directory)
        cache = ImageCache(options.cache_directory, pool)
        return assemble_pack(
            output_directory, corpus, galleries, drawings, cache, options.max_size_mb
        )
