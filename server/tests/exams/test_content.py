import json
import re
import shutil
from collections import Counter
from uuid import UUID

import pytest

from myna.content.exams.loading import load_exams
from myna.content.reader import ContentReader
from myna.exams.models import MockStage
from myna.exams.questions import present_question
from myna.settings import DEFAULT_CONTENT_DIRECTORY
from tests.exams.content import EXAM_CONTENT, list_entries

MULTIPLE_CHOICE_ENTRIES = [
    entry
    for exam_id in EXAM_CONTENT.mock_tests
    for section in ("listening", "reading")
    for entry in list_entries(exam_id, section, "choice")
    if entry.item.distractors
]


@pytest.fixture
def validate_edited_part(tmp_path):
    shutil.copytree(DEFAULT_CONTENT_DIRECTORY / "exams", tmp_path / "exams")
    shutil.copy(DEFAULT_CONTENT_DIRECTORY / "pictures.json", tmp_path)

    def validate_edited_part(edit_groups):
        file = tmp_path / "exams/ielts/test-1/reading.json"
        section = json.loads(file.read_bytes())
        edit_groups(section["modules"][0]["parts"][0]["groups"])
        file.write_text(json.dumps(section))
        reader = ContentReader(tmp_path)
        load_exams(reader)
        return reader.problems

    return validate_edited_part


def test_problem_names_file_path_and_cause(validate_edited_part):
    [problem] = validate_edited_part(lambda groups: groups[0]["items"][0].update(answer="Yes"))

    assert str(problem) == (
        "exams/ielts/test-1/reading.json: $.modules[0].parts[0].groups[0]: "
        "answer='Yes' is not listed in options"
    )


def test_missing_question_is_reported(validate_edited_part):
    [problem] = validate_edited_part(lambda groups: groups[0]["items"].pop())

    assert problem.cause == "question_count=39, expected 40"


def test_key_over_word_limit_is_reported(validate_edited_part):
    [problem] = validate_edited_part(lambda groups: groups[1]["items"][0].update(answer="a wire"))

    assert problem.cause == "answer='a wire' exceeds wordLimit"


@pytest.mark.parametrize("exam_id", ["ielts-1", "ielts-2"])
@pytest.mark.parametrize("section", ["listening", "reading"])
def test_gap_key_in_words_occurs_in_its_text(exam_id, section):
    for entry in list_entries(exam_id, section, "gap"):
        text = " ".join(line.text for line in [*entry.part.passage, *entry.part.script])

        assert entry.item.answer.isdigit() or re.search(rf"(?i)\b{entry.item.answer}\b", text)


def test_key_is_longest_option_no_more_often_than_by_chance():
    items = [entry.item for entry in MULTIPLE_CHOICE_ENTRIES]

    longest_count = sum(len(item.answer) > max(map(len, item.distractors)) for item in items)

    assert longest_count <= sum(1 / (len(item.distractors) + 1) for item in items)


def test_keys_are_spread_evenly_over_positions():
    entries = [entry for entry in MULTIPLE_CHOICE_ENTRIES if len(entry.item.distractors) == 3]

    index_counts = Counter(
        present_question(stage, entry).options.index(entry.item.answer)
        for stage in [MockStage(id=UUID(int=seed)) for seed in range(10)]
        for entry in entries
    )

    ratios = [index_counts[index] / index_counts.total() for index in range(4)]
    assert ratios == pytest.approx([0.25] * 4, abs=0.04)
