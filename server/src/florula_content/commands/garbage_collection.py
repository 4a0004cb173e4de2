"""The garbage collector's setting for the content commands."""

import gc

GC_ALLOCATION_THRESHOLD = 100_000


def reduce_garbage_collection() -> None:
    # A command keeps nearly all objects that it allocates, so frequent collections only cost time.
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
