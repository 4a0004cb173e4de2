"""The process pool for image jobs."""

import importlib
import multiprocessing
import os
import signal
import threading
from concurrent.futures import ProcessPoolExecutor


def create_worker_pool(worker_count: int | None) -> ProcessPoolExecutor:
    """Returns a pool of worker_count processes, or of one per core for None."""
    # The workers already occupy every core, so NumPy must not start threads in each of them.
    os.environ.setdefault("OPENBLAS_NUM_THREADS", "1")
    # Forking is unsafe while the progress bar's thread runs.
    context = multiprocessing.get_context("spawn")
    return ProcessPoolExecutor(worker_count, context, initializer=initialize_worker)


def import_job_modules() -> None:
    importlib.import_module("florula_content.pack.image_cache")


def initialize_worker() -> None:
    """Leaves Ctrl-C to the parent, and ends this worker if the parent is killed."""
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    threading.Thread(target=exit_with_parent, daemon=True).start()


def exit_with_parent() -> None:
    if parent := multiprocessing.parent_process():
        parent.join()
        os._exit(1)
