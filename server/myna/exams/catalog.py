"""The exam content that ships with the server."""

import asyncio
from functools import cache
from pathlib import Path

from myna.content.exams.blueprints import BLUEPRINTS
from myna.content.exams.loading import ExamContent, MockTest, load_exams
from myna.content.reader import load_valid_content
from myna.exams.schemas.attempts import ExamRead, ExamSectionSummary
from myna.resources import Resources


@cache
def load_exam_content(content_directory: Path) -> ExamContent:
    return load_valid_content(content_directory, load_exams)


async def get_exam_content(resources: Resources) -> ExamContent:
    return await asyncio.to_thread(load_exam_content, resources.settings.content_directory)


def describe_mock_test(mock_test: MockTest) -> ExamRead:
    sections = [
        ExamSectionSummary(
            section=section, minutes=blueprint.minutes, question_count=blueprint.question_count
        )
        for section, blueprint in BLUEPRINTS[mock_test.type].items()
    ]
    metadata = mock_test.metadata
    return ExamRead(id=metadata.id, type=mock_test.type, title=metadata.title, sections=sections)
