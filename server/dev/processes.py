import os
import subprocess
import sys
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from pathlib import Path

# Longer than the client keeps an idle connection. With Uvicorn's default of 5 s, the server can
# close a connection while a request is on its way, and that request fails.
KEEP_ALIVE_TIMEOUT_SECONDS = 130
PRODUCTION_UVICORN_OPTIONS = [
    *("--ws-max-size", "2097152"),
    *("--timeout-keep-alive", str(KEEP_ALIVE_TIMEOUT_SECONDS)),
    *("--timeout-graceful-shutdown", "30"),
]
UVICORN_COMMAND = [sys.executable, "-um", "uvicorn", *PRODUCTION_UVICORN_OPTIONS, "--factory"]
PRODUCTION_API_COMMAND = [*UVICORN_COMMAND, "myna.main:create_production_app"]
WORKER_COMMAND = [sys.executable, "-um", "dev", "worker"]


@contextmanager
def run_process(
    command: Sequence[str], log_file: Path, environment: dict[str, str], user: str | None = None
) -> Iterator[subprocess.Popen[bytes]]:
    """Run `command` with `environment` added, and kill it when the block ends."""
    with (
        log_file.open("a") as log,
        subprocess.Popen(
            command, env=os.environ | environment, stdout=log, stderr=log, user=user
        ) as process,
    ):
        try:
            yield process
        finally:
            process.kill()
