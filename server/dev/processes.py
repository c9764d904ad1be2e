import os
import subprocess
import sys
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from pathlib import Path

PRODUCTION_API_COMMAND = [
    sys.executable,
    "-um",
    "uvicorn",
    "--factory",
    "myna.main:create_production_app",
]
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
