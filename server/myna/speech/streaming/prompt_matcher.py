"""Listens to an open microphone until one of a few short prompts is spoken."""

from collections.abc import Sequence
from functools import partial

from myna.languages import TargetLanguage
from myna.speech.audio.pcm import SAMPLE_RATE, Samples, split_samples
from myna.speech.errors import UnsupportedTextError
from myna.speech.recognition.lexicon import load_lexicon
from myna.speech.recognition.recognizer import Grammar, Recognizer
from myna.speech.scoring.reference import parse_reference

FREQUENT_WORD_COUNT = 100
PROMPT_WEIGHT = 8
POLL_INTERVAL_SECONDS = 0.05
# The decoder guesses a word from its first sounds, so a match must survive more audio.
CONFIRMATION_SECONDS = 0.25


class PromptMatcher:
    """Every call blocks, including the constructor."""

    def __init__(
        self,
        recognizer: Recognizer,
        language: TargetLanguage,
        prompts: Sequence[str],
        distractors: Sequence[str] = (),
    ) -> None:
        """`distractors` are texts that the learner may well say but that never match."""
        is_known = partial(recognizer.has_word, language)
        self._prompts = [parse_reference(text, language, is_known).known_tokens for text in prompts]
        if not all(self._prompts):
            raise UnsupportedTextError("a prompt has no word in the recognizer's vocabulary")
        tokens = [token for prompt in self._prompts for token in prompt]
        lexicon = load_lexicon(language)
        competitors = lexicon.find_competitors(tokens, FREQUENT_WORD_COUNT, similar_count=0)
        competitors += parse_reference(" ".join(distractors), language, is_known).known_tokens
        grammar = Grammar(self._prompts, competitors, PROMPT_WEIGHT)
        self._stream = recognizer.open_grammar_stream(language, grammar)
        self._candidate_index: int | None = None
        self._confirmed_sample_count = 0

    def match_samples(self, samples: Samples) -> int | None:
        """Return the index of the prompt that has been spoken, or None to keep listening."""
        for chunk in split_samples(samples, POLL_INTERVAL_SECONDS):
            self._stream.accept_samples(chunk)
            index = self._find_prompt(self._stream.get_partial_words())
            if index is None or index != self._candidate_index:
                self._candidate_index, self._confirmed_sample_count = index, 0
                continue
            self._confirmed_sample_count += len(chunk)
            if self._confirmed_sample_count >= CONFIRMATION_SECONDS * SAMPLE_RATE:
                return index
        return None

    def _find_prompt(self, words: list[str]) -> int | None:
        transcript = f" {' '.join(words)} "
        indexes = [
            index
            for index, tokens in enumerate(self._prompts)
            if f" {' '.join(tokens)} " in transcript
        ]
        # "ice cream" takes precedence over "ice".
        return max(indexes, key=lambda index: len(self._prompts[index]), default=None)
