"""A private PostgreSQL, Redis, API and worker. The shared fixtures are redirected to them."""

from contextlib import ExitStack
from tempfile import TemporaryDirectory
from types import SimpleNamespace

import pytest

from dev.api_process import API_COMMAND
from dev.clients import wait_until_healthy
from dev.ports import find_free_port
from dev.processes import WORKER_COMMAND
from dev.settings import create_production_environment, load_dev_settings
from myna.migrations import migrate_database
from myna.resources import open_resources
from tests.faults.services import PostgresService, RedisService, Service
from tests.language_model_server import serve_language_model


@pytest.fixture(scope="package")
async def language_model():
    """While unresponsive, it keeps a tutor message or the scoring of an essay in progress."""
    async with serve_language_model() as server:
        yield server


@pytest.fixture(scope="package")
async def deployment(language_model, tmp_path_factory):
    directory = tmp_path_factory.mktemp("deployment")
    with ExitStack() as stack:

        def start_service(service):
            service.start_process()
            stack.callback(lambda: service.is_running and service.kill_process())
            return service

        # PostgreSQL may run as another system user, who cannot enter pytest's directories.
        data_directory = stack.enter_context(TemporaryDirectory(prefix="myna-postgres-"))
        postgres = start_service(PostgresService(data_directory, directory / "postgres.log"))
        redis = start_service(RedisService(directory))
        settings = load_dev_settings().model_copy(
            update={
                "database_url": postgres.url,
                "redis_url": redis.url,
                "media_location": str(directory / "media"),
            }
        )
        environment = create_production_environment(settings, find_free_port())
        environment |= {"LANGUAGE_MODEL_URL": language_model.url, "LANGUAGE_MODEL_NAME": "stub"}
        port = find_free_port()
        url, api_command = f"http://127.0.0.1:{port}", [*API_COMMAND, f"--port={port}"]
        api = start_service(Service(api_command, directory / "api.log", environment))
        await wait_until_healthy(url)
        migrate_database(settings.database_url)
        worker = start_service(Service(WORKER_COMMAND, directory / "worker.log", environment))
        yield SimpleNamespace(
            url=url, settings=settings, postgres=postgres, redis=redis, api=api, worker=worker
        )


@pytest.fixture
def server_url(deployment):
    return deployment.url


@pytest.fixture
async def resources(deployment, language_model):
    """Starts whatever an earlier test left stopped, and adds the logs to a failure's report."""
    services = (deployment.postgres, deployment.redis, deployment.api, deployment.worker)
    for service in services:
        service.log_file.write_text("")
        if not service.is_running:
            service.start_process()
    await wait_until_healthy(deployment.url)
    language_model.is_unresponsive = True
    language_model.requests.clear()
    async with open_resources(deployment.settings) as resources:
        yield resources
    for service in services:
        print(service.log_file.read_text())
