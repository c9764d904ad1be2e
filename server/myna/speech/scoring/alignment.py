"""Aligns recognized words with the reference tokens."""

import math
from dataclasses import dataclass
from statistics import fmean

from rapidfuzz.distance import LCSseq, Levenshtein

from myna.languages import TargetLanguage
from myna.speech.recognition.lexicon import convert_to_phonemes
from myna.speech.recognition.recognizer import UNKNOWN_WORD, RecognizedWord
from myna.speech.scoring.reference import Reference

MIN_UNRECOGNIZED_FRAME_COUNT = 4


@dataclass(frozen=True)
class AlignedToken:
    word_index: int
    is_match: bool
    recognized_words: list[RecognizedWord]
    """The token itself, the words that were recognized instead, or nothing when it is missing."""
    phoneme_count: int
    phoneme_error_count: int

    @property
    def confidence(self) -> float:
        return fmean(word.confidence for word in self.recognized_words)

    @property
    def seconds_per_phoneme(self) -> float:
        words = self.recognized_words
        return (words[-1].end_seconds - words[0].start_seconds) / self.phoneme_count


def match_tokens(tokens: list[str], recognized_words: list[str]) -> dict[int, int]:
    """Map the index of each token that was recognized to its index in `recognized_words`."""
    return {
        block.a + offset: block.b + offset
        for block in LCSseq.editops(tokens, recognized_words).as_matching_blocks()
        for offset in range(block.size)
    }


def insert_unrecognized_speech(
    words: list[RecognizedWord], loud_times: list[float]
) -> list[RecognizedWord]:
    """Add UNKNOWN_WORD where the recognizer took speech for silence. Such a word is not missing."""
    gap_starts = [0, *(word.end_seconds for word in words)]
    gap_ends = [*(word.start_seconds for word in words), math.inf]
    unknown_words = []
    for gap_start, gap_end in zip(gap_starts, gap_ends, strict=True):
        times = [time for time in loud_times if gap_start <= time < gap_end]
        if len(times) >= MIN_UNRECOGNIZED_FRAME_COUNT:
            unknown_words.append(RecognizedWord(UNKNOWN_WORD, times[0], times[-1], confidence=0))
    return sorted(words + unknown_words, key=lambda word: word.start_seconds)


def _find_recognized_range(token_index: int, matches: dict[int, int]) -> slice:
    if token_index in matches:
        return slice(matches[token_index], matches[token_index] + 1)
    start = max((matches[index] + 1 for index in matches if index < token_index), default=0)
    stop = min((matches[index] for index in matches if index > token_index), default=None)
    return slice(start, stop)


def _count_phoneme_errors(token_phonemes: list[str], recognized_phonemes: list[str]) -> list[int]:
    token_indexes = [index for index, phonemes in enumerate(token_phonemes) for _ in phonemes]
    error_counts = [0] * len(token_phonemes)
    for edit in Levenshtein.editops("".join(token_phonemes), "".join(recognized_phonemes)):
        error_counts[token_indexes[min(edit.src_pos, len(token_indexes) - 1)]] += 1
    return error_counts


def align_tokens(
    reference: Reference, words: list[RecognizedWord], language: TargetLanguage
) -> list[AlignedToken]:
    """Return an entry for each token of `reference` that is in the vocabulary."""
    texts = [word.text for word in words]
    matches = match_tokens(reference.tokens, texts)
    phonemes = convert_to_phonemes(reference.tokens, language)
    known_texts = [text for text in texts if text != UNKNOWN_WORD]
    error_counts = _count_phoneme_errors(phonemes, convert_to_phonemes(known_texts, language))
    return [
        AlignedToken(
            word_index=reference.word_indexes[index],
            is_match=index in matches,
            recognized_words=words[_find_recognized_range(index, matches)],
            phoneme_count=len(phonemes[index]),
            phoneme_error_count=min(error_counts[index], len(phonemes[index])),
        )
        for index, token in enumerate(reference.tokens)
        if token not in reference.unknown_tokens
    ]
