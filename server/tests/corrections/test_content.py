import json
import shutil

import pytest

from myna.content.corrections import load_corrections
from myna.content.reader import ContentReader
from myna.settings import DEFAULT_CONTENT_DIRECTORY

RULES_FILE = "corrections/en/rules/99-new.json"
BREAKS_FILE = "corrections/en/sentence-breaks.json"
WORDS_FILE = "corrections/en/words/new.json"
VALID_RULE = {
    "id": "new-rule",
    "reason": "subject-verb",
    "patterns": ["1:SUBJECT [2:FINITE > 2~1]"],
    "examples": [{"wrong": "She go.", "right": "She goes."}],
}


@pytest.fixture
def list_problems(tmp_path):
    shutil.copy(DEFAULT_CONTENT_DIRECTORY / "pictures.json", tmp_path)
    shutil.copytree(DEFAULT_CONTENT_DIRECTORY / "corrections", tmp_path / "corrections")

    def list_problems(file_name, content):
        (tmp_path / file_name).write_text(json.dumps(content))
        reader = ContentReader(tmp_path)
        load_corrections(reader)
        return list(map(str, reader.problems))

    return list_problems


def test_valid_rule_has_no_problem(list_problems):
    assert list_problems(RULES_FILE, [VALID_RULE]) == []


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"reason": "missing"}, "$[0].reason: reason='missing' is not listed in reasons.json"),
        ({"id": "age"}, "$[0].id: 'age' already occurs in"),
        ({"patterns": ["she go"]}, "$[0].patterns[0]: pattern='she go' needs one [wrong > right]"),
        ({"patterns": ["[go > 2]"]}, "$[0].patterns[0]: label='2' is not defined"),
        ({"unless": ["go??"]}, "$[0].unless[0]: element='go??' is not valid"),
        ({"patterns": ["[VREB > @gro]"]}, "$[0]: undefined tags or words: @gro, VREB"),
    ],
)
def test_invalid_rule_is_reported_with_file_path_and_cause(list_problems, overrides, expected):
    [problem] = list_problems(RULES_FILE, [VALID_RULE | overrides])

    assert problem.startswith(f"{RULES_FILE}: {expected}")


def test_sentence_break_with_an_undefined_tag_is_reported(list_problems):
    problems = list_problems(BREAKS_FILE, [{"pattern": "VREB [> .] WORD", "example": "go on"}])

    assert problems == [f"{BREAKS_FILE}: $[0]: undefined tags or words: VREB"]


def test_wrong_cell_count_is_reported(list_problems):
    paradigm = {"rows": {"forms": ["SG", "PL"]}, "endings": {"-y": {"forms": "y"}}, "groups": []}

    problems = list_problems(WORDS_FILE, paradigm)

    assert problems == [f"{WORDS_FILE}: $: row='forms' of '-y' needs 2 cells"]


def test_word_without_a_matching_ending_is_reported(list_problems):
    group = {"tags": "NOUN", "words": ["cat"]}
    paradigm = {"rows": {"forms": ["SG"]}, "endings": {"-y": {"forms": "y"}}, "groups": [group]}

    problems = list_problems(WORDS_FILE, paradigm)

    assert problems == [f"{WORDS_FILE}: $: word='cat' matches no entry in endings"]
