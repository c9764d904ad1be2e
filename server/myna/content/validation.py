"""Validation of the whole content directory."""

from pathlib import Path

from myna.content.corrections import load_corrections
from myna.content.courses import load_courses
from myna.content.exams.loading import load_exams
from myna.content.game import load_game_levels
from myna.content.phrases import load_starter_phrases
from myna.content.pronunciation import PronunciationFile, get_pronunciation_file
from myna.content.reader import ContentReader
from myna.content.tutor import load_tutor_content
from myna.languages import TargetLanguage


def validate_content(directory: Path) -> None:
    """Raise InvalidContentError with the problems of every file."""
    reader = ContentReader(directory)
    load_courses(reader)
    load_corrections(reader)
    load_starter_phrases(reader)
    for language in TargetLanguage:
        reader.read_file(get_pronunciation_file(directory, language), PronunciationFile)
    load_exams(reader)
    load_game_levels(reader)
    load_tutor_content(reader)
    reader.raise_for_problems()
