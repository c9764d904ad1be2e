import asyncio
from pathlib import Path
from typing import Annotated

import typer

from myna.content.reader import InvalidContentError
from myna.content.validation import validate_content
from myna.courses.publishing import publish_courses
from myna.resources import open_resources
from myna.settings import DEFAULT_CONTENT_DIRECTORY, Settings

commands = typer.Typer(name="content", help="Validate and publish content.", no_args_is_help=True)

ContentDirectory = Annotated[
    Path, typer.Argument(envvar="CONTENT_DIRECTORY", exists=True, file_okay=False)
]


@commands.command("validate")
def validate_directory(directory: ContentDirectory = DEFAULT_CONTENT_DIRECTORY) -> None:
    """Check every content file. Needs no database."""
    try:
        validate_content(directory)
    except InvalidContentError as error:
        typer.echo(error, err=True)
        raise typer.Exit(1) from error
    typer.echo("The content is valid.")


@commands.command("publish")
def publish_directory(directory: ContentDirectory = DEFAULT_CONTENT_DIRECTORY) -> None:
    """Validate the content, then replace the published courses in one transaction."""
    validate_directory(directory)
    changed_module_count = asyncio.run(_publish_courses(directory))
    typer.echo(f"Published. New or changed modules: {changed_module_count}.")


async def _publish_courses(directory: Path) -> int:
    async with open_resources(Settings()) as resources:
        return await publish_courses(resources.database, directory)
