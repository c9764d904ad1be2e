"""Scores the pronunciation of a known text, from a whole recording or a live stream."""

from functools import partial

from myna.languages import TargetLanguage
from myna.speech.audio.levels import (
    FRAME_SECONDS,
    MIN_RECORDING_SECONDS,
    find_loud_times,
    require_speech,
)
from myna.speech.audio.pcm import Samples, join_samples
from myna.speech.errors import NoSpeechDetectedError, UnsupportedTextError
from myna.speech.recognition.lexicon import load_lexicon
from myna.speech.recognition.recognizer import UNKNOWN_WORD, Grammar, Recognizer
from myna.speech.schemas import PronunciationScore
from myna.speech.scoring.alignment import (
    AlignedToken,
    align_tokens,
    insert_unrecognized_speech,
    match_tokens,
)
from myna.speech.scoring.calibration import compute_mean_score, load_calibration
from myna.speech.scoring.reference import parse_reference

PASS_SCORE = 80

# The calibration must be fitted again when these change.
REFERENCE_WEIGHT = 10
# A word on its own gets no support from the order of its neighbors.
SINGLE_WORD_WEIGHT = 50
FREQUENT_WORD_COUNT = 300
SIMILAR_WORD_COUNT = 15

# A stray "the" at the start of a recording must not highlight a "the" at the end of the text.
HIGHLIGHT_LOOKAHEAD_TOKEN_COUNT = 3


class PronunciationScorer:
    """Scores one utterance. Every call blocks, including the constructor."""

    def __init__(self, recognizer: Recognizer, language: TargetLanguage, text: str) -> None:
        self._language = language
        self.reference = parse_reference(text, language, partial(recognizer.has_word, language))
        tokens = self.reference.known_tokens
        if not tokens:
            raise UnsupportedTextError("no word of refText is in the recognizer's vocabulary")
        lexicon = load_lexicon(language)
        competitors = lexicon.find_competitors(tokens, FREQUENT_WORD_COUNT, SIMILAR_WORD_COUNT)
        weight = REFERENCE_WEIGHT if len(tokens) > 1 else SINGLE_WORD_WEIGHT
        grammar = Grammar([tokens], competitors, weight)
        self._stream = recognizer.open_grammar_stream(language, grammar)
        self._chunks: list[Samples] = []

    def accept_samples(self, samples: Samples) -> None:
        self._chunks.append(samples)
        self._stream.accept_samples(samples)

    def get_spoken_word_indexes(self) -> set[int]:
        partial_words = self._stream.get_partial_words()
        tokens = self.reference.tokens[: len(partial_words) + HIGHLIGHT_LOOKAHEAD_TOKEN_COUNT]
        return {self.reference.word_indexes[index] for index in match_tokens(tokens, partial_words)}

    def finish_recognition(self) -> tuple[str, list[AlignedToken]]:
        """Return the transcript and the uncalibrated evidence for each token."""
        words = self._stream.finish_stream()
        transcript = " ".join(word.text for word in words if word.text != UNKNOWN_WORD)
        loud_times = find_loud_times(join_samples(self._chunks))
        if not transcript and len(loud_times) * FRAME_SECONDS < MIN_RECORDING_SECONDS:
            raise NoSpeechDetectedError("the recognizer found no word")
        words = insert_unrecognized_speech(words, loud_times)
        return transcript, align_tokens(self.reference, words, self._language)

    def finish_utterance(self) -> PronunciationScore:
        transcript, tokens = self.finish_recognition()
        word_scores = load_calibration().score_words(self.reference.words, tokens)
        return PronunciationScore(
            score=compute_mean_score(word_scores), transcript=transcript, word_scores=word_scores
        )


def score_samples(
    recognizer: Recognizer, samples: Samples, language: TargetLanguage, text: str
) -> PronunciationScore:
    require_speech(samples)
    scorer = PronunciationScorer(recognizer, language, text)
    scorer.accept_samples(samples)
    return scorer.finish_utterance()
