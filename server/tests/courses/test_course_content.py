from collections import Counter
from functools import partial

import pytest

from benchmarks.content import list_level_lessons, measure_rare_word_share, measure_sentence_length
from myna.content.courses import load_course
from myna.content.fields import strip_emphasis
from myna.content.reader import load_valid_content
from myna.languages import Level, TargetLanguage
from myna.settings import DEFAULT_CONTENT_DIRECTORY
from myna.speech.scoring.reference import parse_reference


@pytest.fixture(scope="module", params=TargetLanguage)
def language(request):
    return request.param


@pytest.fixture(scope="module")
def course(language):
    return load_valid_content(
        DEFAULT_CONTENT_DIRECTORY, lambda reader: load_course(reader, language)
    )


@pytest.fixture
def find_unknown_words(vosk_recognizer, language):
    def find_unknown_words(texts):
        is_known = partial(vosk_recognizer.has_word, language)
        return parse_reference(strip_emphasis(" ".join(texts)), language, is_known).unknown_tokens

    return find_unknown_words


def test_every_level_has_four_modules_of_three_lessons(course):
    lesson_counts = {
        level.level: {module.metadata.order: len(module.lessons) for module in level.modules}
        for level in course
    }

    assert lesson_counts == {level: {1: 3, 2: 3, 3: 3, 4: 3} for level in Level}


def test_every_level_has_five_placement_items_per_skill(course):
    item_counts = {
        level.level: Counter(item.skill for item in level.placement.items) for level in course
    }

    assert item_counts == {
        level: {"grammar": 5, "vocabulary": 5, "listening": 5} for level in Level
    }


def test_sentence_length_rises_with_each_level(course):
    lengths = [measure_sentence_length(level) for level in course]

    assert lengths == sorted(set(lengths))


def test_word_rarity_rises_with_each_level(course):
    shares = [measure_rare_word_share(level) for level in course]

    assert shares == sorted(set(shares))


def test_recognizer_knows_every_word_of_the_spoken_questions(course, find_unknown_words):
    texts = [
        question.answer
        for level in course
        for lesson in list_level_lessons(level)
        for question in lesson.quiz
        if question.type == "speak"
    ]

    assert find_unknown_words(texts) == set()


def test_recognizer_knows_every_word_of_the_placement_sentences(course, find_unknown_words):
    texts = [sentence.text for level in course for sentence in level.placement.sentences]

    assert find_unknown_words(texts) == set()
