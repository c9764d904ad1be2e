"""Detects answers that the scoring models were not fitted for and would overrate."""

from collections.abc import Iterator, Sequence
from statistics import mean

from myna.exams.schemas.results import ExamAnswerFlag
from myna.exams.scoring.relevance import Topic, measure_relevance_ratio
from myna.exams.scoring.text import is_known_word, split_words
from myna.exams.scoring.word_order import CLASS_INDEXES_BY_WORD, measure_word_order
from myna.exams.scoring.writing_model import load_writing_model

COPIED_PHRASE_LENGTH = 6
REPEATED_PHRASE_LENGTH = 10
# Weak writers reuse whole sentences, so only a longer repetition in an essay indicates pasting.
PASTED_PHRASE_LENGTH = 20
MAX_COPIED_RATIO = 0.6
# A text that is pasted twice has a ratio of 0.5.
MAX_REPEATED_RATIO = 0.48
MAX_TOO_SHORT_WORD_COUNT = 20
MIN_FUNCTION_WORD_RATIO = 0.2
MIN_KNOWN_WORD_RATIO = 0.85
MIN_WORD_ORDER = -0.05
MIN_RELEVANCE_RATIO = 0.65


def _list_phrases(words: Sequence[str], length: int) -> Iterator[tuple[str, ...]]:
    return zip(*(words[offset:] for offset in range(length)), strict=False)


def _find_copied_indexes(words: Sequence[str], task_text: str) -> set[int]:
    task_phrases = set(_list_phrases(split_words(task_text), COPIED_PHRASE_LENGTH))
    return {
        index
        for start, phrase in enumerate(_list_phrases(words, COPIED_PHRASE_LENGTH))
        if phrase in task_phrases
        for index in range(start, start + COPIED_PHRASE_LENGTH)
    }


def _find_repeated_indexes(words: Sequence[str], phrase_length: int) -> set[int]:
    indexes: set[int] = set()
    earlier_phrases = set()
    for start, phrase in enumerate(_list_phrases(words, phrase_length)):
        if phrase in earlier_phrases:
            indexes.update(range(start, start + phrase_length))
        earlier_phrases.add(phrase)
    return indexes


def count_original_words(text: str, task_text: str) -> int:
    words = split_words(text)
    repeated_indexes = _find_repeated_indexes(words, REPEATED_PHRASE_LENGTH)
    return len(words) - len(_find_copied_indexes(words, task_text) | repeated_indexes)


def find_originality_flag(
    words: Sequence[str], task_text: str, repeated_phrase_length: int = REPEATED_PHRASE_LENGTH
) -> ExamAnswerFlag | None:
    if len(_find_copied_indexes(words, task_text)) > MAX_COPIED_RATIO * len(words):
        return ExamAnswerFlag.COPIED
    if len(_find_repeated_indexes(words, repeated_phrase_length)) > MAX_REPEATED_RATIO * len(words):
        return ExamAnswerFlag.REPEATED
    return None


def find_essay_flag(text: str, topic: Topic) -> ExamAnswerFlag | None:
    words = split_words(text)
    if not words:
        return ExamAnswerFlag.BLANK
    has_function_words = (
        mean(word in CLASS_INDEXES_BY_WORD for word in words) >= MIN_FUNCTION_WORD_RATIO
    )
    if not has_function_words and mean(map(is_known_word, words)) < MIN_KNOWN_WORD_RATIO:
        return ExamAnswerFlag.NOT_ENGLISH
    if flag := find_originality_flag(words, topic.task_text, PASTED_PHRASE_LENGTH):
        return flag
    if count_original_words(text, topic.task_text) <= MAX_TOO_SHORT_WORD_COUNT:
        return ExamAnswerFlag.TOO_SHORT
    word_order = measure_word_order(text, load_writing_model().bigram_weights)
    if not has_function_words or word_order < MIN_WORD_ORDER:
        return ExamAnswerFlag.INCOHERENT
    if measure_relevance_ratio(text, topic) < MIN_RELEVANCE_RATIO:
        return ExamAnswerFlag.OFF_TOPIC
    return None
