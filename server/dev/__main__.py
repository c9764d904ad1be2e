"""Development entry point: `uv run python -m dev --help`."""

import asyncio
import multiprocessing
import signal
import sys
import threading
from contextlib import suppress

import typer
import uvicorn
from fastapi import APIRouter

from dev.fixture_routes import router as fixture_router
from dev.infrastructure import InfrastructureError, check_redis, create_database_if_missing
from dev.isolation import open_isolated_settings
from dev.logins import TEST_LOGIN_CODE, TEST_LOGINS, create_missing_logins
from dev.processes import KEEP_ALIVE_TIMEOUT_SECONDS
from dev.settings import load_dev_settings
from dev.speech.selection import prepare_speech_models
from dev.stand_ins import create_dev_adapters
from dev.worker import run_dev_worker
from myna.application import create_app
from myna.content.reader import InvalidContentError
from myna.courses.publishing import publish_courses
from myna.migrations import migrate_database
from myna.resources import open_resources
from myna.settings import Settings
from myna.tutor.library import warm_up_tutor

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


async def _load_data(settings: Settings) -> None:
    async with open_resources(settings) as resources:
        await publish_courses(resources.database, settings.content_directory)
        await create_missing_logins(resources)


def _run_api(settings: Settings, host: str, port: int, *extra_routers: APIRouter) -> None:
    app = create_app(settings, create_dev_adapters(settings))
    for router in extra_routers:
        app.include_router(router)
    uvicorn.run(
        app,
        host=host,
        port=port,
        access_log=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=2,
    )


@cli.command("prepare")
def prepare_environment() -> None:
    """Create and migrate the database, publish content and download missing speech models."""
    settings = load_dev_settings()
    create_database_if_missing(settings.database_url)
    check_redis(settings.redis_url)
    migrate_database(settings.database_url)
    asyncio.run(_load_data(settings))
    prepare_speech_models(settings)
    emails = " and ".join(login.email for login in TEST_LOGINS)
    typer.echo(f"Test logins: {emails}, code {TEST_LOGIN_CODE}")


@cli.command("api")
def start_api(host: str = "0.0.0.0", port: int = 8000) -> None:
    """Serve the API. The default host lets a phone on the same network connect."""
    settings = load_dev_settings()
    threading.Thread(target=warm_up_tutor, args=[settings.content_directory], daemon=True).start()
    _run_api(settings, host, port)


@cli.command("worker")
def start_worker() -> None:
    """Run background and scheduled jobs."""
    run_dev_worker(load_dev_settings())
    # `npm run dev` forwards Ctrl-C a second time, which would print a traceback during exit.
    signal.signal(signal.SIGINT, signal.SIG_DFL)


@cli.command("isolated")
def start_isolated_server(port: int) -> None:
    """Serve the API and a worker on loopback, with data that is deleted on exit."""
    # SIGTERM then unwinds the stack as Ctrl-C does, which deletes the data.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with suppress(KeyboardInterrupt), open_isolated_settings() as settings:
        asyncio.run(_load_data(settings))
        context = multiprocessing.get_context("spawn")
        worker = context.Process(target=run_dev_worker, args=[settings])
        worker.start()
        try:
            _run_api(settings, "127.0.0.1", port, fixture_router)
        finally:
            worker.kill()
            worker.join()


if __name__ == "__main__":
    try:
        cli()
    except (InfrastructureError, InvalidContentError) as error:
        sys.exit(str(error))
