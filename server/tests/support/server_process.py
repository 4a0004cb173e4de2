"""`florula serve` as a child process on loopback."""

import os
import socket
import subprocess
import sys
from pathlib import Path

import httpx
from tests.support.polling import wait_until

from florula_server.settings import Settings

FLORULA_EXECUTABLE = Path(sys.executable).with_name("florula")


class ServerProcess:
    """Runs with `variables` as its only settings, and logs to server.log in `directory`."""

    def __init__(self, directory: Path, variables: dict[str, str], worker_count: int = 1) -> None:
        with socket.socket() as probe:
            probe.bind(("127.0.0.1", 0))
            self._port = probe.getsockname()[1]
        self.url = f"http://127.0.0.1:{self._port}"
        self._directory = directory
        self._worker_count = worker_count
        self._environment = {
            name: value
            for name, value in os.environ.items()
            if name.lower() not in Settings.model_fields
        } | variables
        self._process: subprocess.Popen[bytes] | None = None

    def start(self) -> None:
        options = [f"--port={self._port}", f"--workers={self._worker_count}", "--no-access-log"]
        with (self._directory / "server.log").open("ab") as log_file:
            self._process = subprocess.Popen(
                [FLORULA_EXECUTABLE, "serve", *options],
                cwd=self._directory,
                env=self._environment,
                stdout=log_file,
                stderr=log_file,
            )
        wait_until(self._is_ready, timeout_seconds=60)

    def stop(self) -> int:
        """Send SIGTERM, which also ends the workers, and return the exit status."""
        if self._process is None:
            raise RuntimeError("the server was not started")
        self._process.terminate()
        return self._process.wait(timeout=60)

    def kill(self) -> None:
        if self._process is not None:
            self._process.kill()
            self._process.wait()

    def _is_ready(self) -> bool:
        if self._process is None or self._process.poll() is not None:
            raise RuntimeError(f"server exited:\n{(self._directory / 'server.log').read_text()}")
        try:
            return httpx.get(f"{self.url}/health", trust_env=False).is_success
        except httpx.TransportError:
            return False
