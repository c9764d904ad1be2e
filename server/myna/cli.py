"""The operator's command line: `uv run myna --help`."""

import typer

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
