"""The operator's command line: `uv run myna --help`."""

import sys
from collections.abc import Iterator
from contextlib import contextmanager

import typer
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from myna.billing.commands import commands as billing_commands
from myna.content.commands import commands as content_commands
from myna.languages import TargetLanguage
from myna.migrations import migrate_database
from myna.openapi import OPENAPI_FILE, serialize_openapi_document
from myna.request_logging import configure_logging
from myna.settings import Settings
from myna.speech.commands import commands as speech_commands
from myna.speech.recognition.vosk_recognizer import VoskRecognizer
from myna.worker import run_worker

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.add_typer(billing_commands)
cli.add_typer(content_commands)
cli.add_typer(speech_commands)


@contextmanager
def _report_configuration_errors() -> Iterator[None]:
    """Print what an operator can fix, without a traceback."""
    try:
        yield
    except ValidationError as error:
        if error.title != Settings.__name__:
            raise
        for cause in error.errors():
            typer.echo(f"{str(cause['loc'][0]).upper()}: {cause['msg']}", err=True)
        sys.exit(1)
    except OperationalError as error:
        typer.echo(f"PostgreSQL at DATABASE_URL: {error.orig}", err=True)
        sys.exit(1)


@cli.callback()
def prepare_command(context: typer.Context) -> None:
    context.with_resource(_report_configuration_errors())


@cli.command("migrate")
def run_migrations() -> None:
    """Upgrade the database to the current schema."""
    migrate_database(Settings().database_url)


@cli.command("worker")
def start_worker() -> None:
    """Run background and scheduled jobs."""
    configure_logging()
    settings = Settings()
    recognizer = VoskRecognizer(settings.speech_model_directory)
    # Jobs recognize only exam answers, which are in English.
    recognizer.load_model(TargetLanguage.EN)
    run_worker(settings, recognizer)


@cli.command()
def export_openapi() -> None:
    """Write openapi.json."""
    OPENAPI_FILE.write_text(serialize_openapi_document())
