"""Scores the pronunciation of a known text, from a whole recording or a live stream."""

from functools import partial
from statistics import mean

from myna.languages import TargetLanguage
from myna.speech.audio.levels import require_speech
from myna.speech.audio.pcm import Samples
from myna.speech.errors import NoSpeechDetectedError, UnsupportedTextError
from myna.speech.recognition.lexicon import load_lexicon
from myna.speech.recognition.recognizer import UNKNOWN_WORD, Grammar, Recognizer
from myna.speech.schemas import PronunciationScore, WordScore
from myna.speech.scoring.alignment import match_tokens
from myna.speech.scoring.reference import parse_reference

PASS_SCORE = 80


class PronunciationScorer:
    """Scores one utterance. Every call blocks, including the constructor."""

    def __init__(self, recognizer: Recognizer, language: TargetLanguage, text: str) -> None:
        self.reference = parse_reference(text, language, partial(recognizer.has_word, language))
        if not self.reference.known_tokens:
            raise UnsupportedTextError("no word of refText is in the recognizer's vocabulary")
        competitors = load_lexicon(language).words[:300]
        grammar = Grammar([self.reference.known_tokens], competitors, phrase_weight=10)
        self._stream = recognizer.open_grammar_stream(language, grammar)

    def accept_samples(self, samples: Samples) -> None:
        self._stream.accept_samples(samples)

    def get_spoken_word_indexes(self) -> set[int]:
        matches = match_tokens(self.reference.tokens, self._stream.get_partial_words())
        return {self.reference.word_indexes[token_index] for token_index in matches}

    def finish_utterance(self) -> PronunciationScore:
        reference = self.reference
        words = [word for word in self._stream.finish_stream() if word.text != UNKNOWN_WORD]
        if not words:
            raise NoSpeechDetectedError("the recognizer found no word")
        matches = match_tokens(reference.tokens, [word.text for word in words])
        word_scores = []
        for word_index, word in enumerate(reference.words):
            indexes = [
                index
                for index, token in enumerate(reference.tokens)
                if reference.word_indexes[index] == word_index
                and token not in reference.unknown_tokens
            ]
            matched = [words[matches[index]] for index in indexes if index in matches]
            confidence_sum = sum(match.confidence for match in matched)
            word_scores.append(
                WordScore(
                    word=word,
                    score=round(100 * confidence_sum / len(indexes)) if indexes else None,
                    start_seconds=matched[0].start_seconds if matched else None,
                    end_seconds=matched[-1].end_seconds if matched else None,
                )
            )
        return PronunciationScore(
            score=round(mean(entry.score for entry in word_scores if entry.score is not None)),
            transcript=" ".join(word.text for word in words),
            word_scores=word_scores,
        )


def score_samples(
    recognizer: Recognizer, samples: Samples, language: TargetLanguage, text: str
) -> PronunciationScore:
    require_speech(samples)
    scorer = PronunciationScorer(recognizer, language, text)
    scorer.accept_samples(samples)
    return scorer.finish_utterance()
