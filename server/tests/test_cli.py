import pytest
from typer.testing import CliRunner

from dev.ports import find_free_port
from myna.cli import cli

pytestmark = pytest.mark.usefixtures("production_environment")


def test_missing_setting_is_reported_in_one_line(monkeypatch):
    monkeypatch.delenv("SECRET_KEY")

    result = CliRunner().invoke(cli, ["migrate"])

    assert (result.exit_code, result.stderr) == (1, "SECRET_KEY: Field required\n")


def test_unreachable_database_names_the_variable(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", f"postgresql://127.0.0.1:{find_free_port()}/myna")

    result = CliRunner().invoke(cli, ["migrate"])

    assert result.stderr.startswith("PostgreSQL at DATABASE_URL: connection failed")
