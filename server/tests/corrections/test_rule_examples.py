import pytest

from myna.content.corrections import load_corrections
from myna.content.reader import ContentReader
from myna.settings import DEFAULT_CONTENT_DIRECTORY

LANGUAGES = load_corrections(ContentReader(DEFAULT_CONTENT_DIRECTORY)).languages

for_each_rule = pytest.mark.parametrize(
    ("language", "rule"),
    [
        pytest.param(language, rule, id=f"{language}-{rule.id}")
        for language, content in LANGUAGES.items()
        for rule in content.rules
    ],
)


@for_each_rule
def test_rule_fixes_its_wrong_examples(correct_text, language, rule):
    for example in rule.examples:
        result = correct_text(language, example.wrong)

        assert result.fixed_text == example.right
        assert rule.id in [edit.rule_id for edit in result.edits]


@for_each_rule
def test_right_examples_get_no_edit(correct_text, language, rule):
    for text in [*rule.unchanged, *(example.right for example in rule.examples)]:
        assert correct_text(language, text).fixed_text == text


@pytest.mark.parametrize(
    ("language", "text"),
    [
        (language, sentence_break.example)
        for language, content in LANGUAGES.items()
        for sentence_break in content.sentence_breaks
    ],
)
def test_sentence_break_example_gets_no_edit(correct_text, language, text):
    assert correct_text(language, text).edits == []
