"""The operator's command line: `uv run myna --help`."""

import typer

from myna.billing.commands import commands as billing_commands
from myna.migrations import migrate_database
from myna.openapi import OPENAPI_FILE, serialize_openapi_document
from myna.request_logging import configure_logging
from myna.settings import Settings
from myna.worker import run_worker

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.add_typer(billing_commands)


@cli.command("migrate")
def run_migrations() -> None:
    """Upgrade the database to the current schema."""
    migrate_database(Settings().database_url)


@cli.command("worker")
def start_worker() -> None:
    """Run background and scheduled jobs."""
    configure_logging()
    run_worker(Settings())


@cli.command()
def export_openapi() -> None:
    """Write openapi.json."""
    OPENAPI_FILE.write_text(serialize_openapi_document())
