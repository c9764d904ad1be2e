from dev.processes import PRODUCTION_UVICORN_OPTIONS
from myna.settings import SERVER_DIRECTORY


def test_api_processes_use_the_options_of_the_deployment_page():
    deployment_page = SERVER_DIRECTORY.parent / "docs" / "deployment.md"

    assert " ".join(PRODUCTION_UVICORN_OPTIONS) in deployment_page.read_text("utf-8")
