from collections import defaultdict

import pytest

from myna.content.game import get_game_levels
from myna.game.track import draw_track
from myna.languages import TargetLanguage
from myna.settings import DEFAULT_CONTENT_DIRECTORY
from myna.speech.espeak import convert_to_ipa

LEVELS = list(get_game_levels(DEFAULT_CONTENT_DIRECTORY).values())


def list_words(texts):
    return sorted(set(" ".join(texts).lower().split()))


def test_every_spoken_word_is_in_the_vocabulary(vosk_recognizer):
    texts = [wall for level in LEVELS for wall in level.walls]
    texts += [text for level in LEVELS for question in level.questions for text in question.options]

    unknown_words = [
        word for word in list_words(texts) if not vosk_recognizer.has_word(TargetLanguage.EN, word)
    ]

    assert unknown_words == []


@pytest.mark.parametrize("level", LEVELS, ids=lambda level: level.number)
def test_walls_of_a_level_have_no_homophones(level):
    words = list_words(level.walls)
    words_by_ipa = defaultdict(list)
    for word, ipa in zip(words, convert_to_ipa(words, TargetLanguage.EN), strict=True):
        words_by_ipa[ipa].append(word)

    assert [group for group in words_by_ipa.values() if len(group) > 1] == []


def test_replays_draw_every_wall():
    walls = {wall for _ in range(100) for wall in draw_track(LEVELS[0]).walls}

    assert walls == set(LEVELS[0].walls)


def test_answer_takes_every_position_among_the_options():
    questions = [draw_track(LEVELS[0]).questions[0] for _ in range(100)]

    assert {question.options.index(question.answer) for question in questions} == {0, 1, 2}
