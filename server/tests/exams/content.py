"""The project's real exam content, for tests that need no server."""

from myna.exams.catalog import load_exam_content
from myna.exams.stages import split_section
from myna.settings import DEFAULT_CONTENT_DIRECTORY

EXAM_CONTENT = load_exam_content(DEFAULT_CONTENT_DIRECTORY)


def list_entries(exam_id, section, item_type=None):
    stages = split_section(EXAM_CONTENT.mock_tests[exam_id].sections[section])
    entries = [entry for stage in stages for entry in stage.list_items()]
    return [entry for entry in entries if item_type in (None, entry.item.type)]
