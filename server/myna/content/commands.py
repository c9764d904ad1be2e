import asyncio
import json
from pathlib import Path
from typing import Annotated

import typer

from myna.content.dialogues import ScenarioFile, TopicFile
from myna.content.exams.preparation import ExamGuide, ExamLesson
from myna.content.exams.sections import SectionFile
from myna.content.fields import ContentModel
from myna.content.lessons import LessonFile, ModuleFile
from myna.content.placement import PlacementFile
from myna.content.pronunciation import PronunciationFile
from myna.content.reader import InvalidContentError
from myna.content.validation import validate_content
from myna.courses.publishing import publish_courses
from myna.resources import open_resources
from myna.settings import DEFAULT_CONTENT_DIRECTORY, Settings

commands = typer.Typer(name="content", help="Validate and publish content.", no_args_is_help=True)

FILE_FORMATS: dict[str, type[ContentModel]] = {
    "lesson": LessonFile,
    "module": ModuleFile,
    "placement": PlacementFile,
    "pronunciation": PronunciationFile,
    "scenario": ScenarioFile,
    "topic": TopicFile,
    "exam-section": SectionFile,
    "exam-lesson": ExamLesson,
    "exam-guide": ExamGuide,
}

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


@commands.command("export-schemas")
def export_schemas(output_directory: Annotated[Path, typer.Argument(file_okay=False)]) -> None:
    """Write the JSON Schema of each file format, for completion and checks in a text editor."""
    output_directory.mkdir(parents=True, exist_ok=True)
    for name, model in FILE_FORMATS.items():
        schema_file = output_directory / f"{name}.schema.json"
        schema_file.write_text(json.dumps(model.model_json_schema(), indent=2) + "\n")
        typer.echo(schema_file)


async def _publish_courses(directory: Path) -> int:
    async with open_resources(Settings()) as resources:
        return await publish_courses(resources.database, directory)
