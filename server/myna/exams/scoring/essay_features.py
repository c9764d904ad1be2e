"""The measured features of an essay. All are rates, so that they also suit short tasks."""

import math
import re
from collections import Counter
from dataclasses import dataclass
from statistics import mean

from myna.corrections.edits import Edit, EditKind
from myna.exams.scoring import text as measures
from myna.exams.scoring.word_order import measure_word_order

# Words beyond this multiple of the task's minimum earn nothing more.
MAX_LENGTH_RATIO = 2.0
RUN_ON_WORD_COUNT = 40
LONG_PARAGRAPH_WORD_COUNT = 130

_SENTENCE_BOUNDARY = re.compile(r"[.!?]+(?!\d)|\n")
_CAPITALIZATION_ERROR = re.compile(r"(?:^|(?<!\.\w)[.!?]\s+)[a-z]|\bi\b(?!\.)")
_SPACING_ERROR = re.compile(r"[a-z]{2}[,.][A-Za-z]|\w +[,.]")


@dataclass(frozen=True)
class Essay:
    text: str
    edits: list[Edit]
    min_word_count: int


def _measure_errors(essay: Essay, words: list[str]) -> dict[str, float]:
    edit_counts = Counter(edit.kind for edit in essay.edits)
    # Names and abbreviations are in no dictionary.
    lowercase_words = filter(str.islower, measures.WORD.findall(essay.text.replace("’", "'")))
    error_counts = {
        "grammarErrors": edit_counts[EditKind.GRAMMAR],
        "spellingErrors": edit_counts[EditKind.SPELLING],
        "unknownWords": sum(not measures.is_known_word(word) for word in lowercase_words),
        "capitalizationErrors": len(_CAPITALIZATION_ERROR.findall(essay.text)),
        "spacingErrors": len(_SPACING_ERROR.findall(essay.text)),
    }
    # The square root makes the first errors cost more than later ones, as they do with raters.
    return {name: math.sqrt(count / len(words)) for name, count in error_counts.items()}


def _measure_vocabulary(words: list[str]) -> dict[str, float]:
    return {
        "diversity": measures.measure_diversity(words),
        "advancedWords": math.sqrt(measures.measure_advanced_ratio(words)),
        "wordLength": mean(map(len, words)),
        "inflectedForms": math.sqrt(mean(word.endswith(("ing", "ed", "ly")) for word in words)),
    }


def _measure_structure(essay: Essay, words: list[str]) -> dict[str, float]:
    sentences = map(measures.split_words, _SENTENCE_BOUNDARY.split(essay.text))
    lengths = [len(sentence) for sentence in sentences if sentence]
    run_on_word_count = sum(length for length in lengths if length > RUN_ON_WORD_COUNT)
    paragraph_count = sum(bool(line.strip()) for line in essay.text.splitlines())
    return {
        "length": math.log(min(len(words) / essay.min_word_count, MAX_LENGTH_RATIO)),
        "sentenceLength": math.log(mean(lengths)),
        "runOnSentences": run_on_word_count / len(words),
        "paragraphLength": math.log(max(len(words) / paragraph_count, LONG_PARAGRAPH_WORD_COUNT)),
        "connectives": measures.count_connective_types(words) / math.sqrt(len(words)),
        "subordinators": measures.count_subordinator_types(words) / math.sqrt(len(words)),
    }


def measure_essay(essay: Essay, bigram_weights: list[list[float]]) -> dict[str, float]:
    words = measures.split_words(essay.text)
    return {
        **_measure_errors(essay, words),
        **_measure_vocabulary(words),
        **_measure_structure(essay, words),
        "wordOrder": measure_word_order(essay.text, bigram_weights),
    }
