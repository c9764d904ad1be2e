"""Separate API processes that share one database and one Redis index."""

import asyncio
import subprocess
from collections.abc import AsyncIterator, Sequence
from contextlib import ExitStack, asynccontextmanager
from dataclasses import dataclass
from pathlib import Path

from fastapi import FastAPI

from dev.clients import wait_until_healthy
from dev.ports import find_free_port
from dev.processes import UVICORN_COMMAND, run_process
from dev.settings import create_production_environment
from dev.stand_ins import create_dev_adapters
from myna.application import create_app
from myna.settings import Settings

API_COMMAND = [*UVICORN_COMMAND, "dev.api_process:create_api"]


@dataclass(frozen=True)
class ApiProcess:
    url: str
    process: subprocess.Popen[bytes]


def create_api() -> FastAPI:
    settings = Settings()
    return create_app(settings, create_dev_adapters(settings))


@asynccontextmanager
async def run_api_processes(
    settings: Settings,
    log_directory: Path,
    process_count: int,
    api_command: Sequence[str] = API_COMMAND,
) -> AsyncIterator[list[ApiProcess]]:
    environment = create_production_environment(settings, smtp_port=find_free_port())
    with ExitStack() as stack:
        processes = []
        for _ in range(process_count):
            port = find_free_port()
            command = [*api_command, f"--port={port}"]
            log_file = log_directory / f"api-{port}.log"
            process = stack.enter_context(run_process(command, log_file, environment))
            processes.append(ApiProcess(f"http://127.0.0.1:{port}", process))
        await asyncio.gather(*(wait_until_healthy(api.url) for api in processes))
        yield processes
