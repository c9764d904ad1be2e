"""Corrects a learner's spelling and grammar without a language model."""

from functools import cache
from itertools import pairwise
from pathlib import Path
from threading import Lock

from myna.content.corrections import (
    ACCENT_REASON_ID,
    SPELLING_REASON_ID,
    CorrectionContent,
    load_corrections,
    split_words,
)
from myna.content.reader import load_valid_content
from myna.corrections.dictionary import Dictionary
from myna.corrections.edits import (
    CorrectionResult,
    Edit,
    EditBuffer,
    EditKind,
    apply_edits,
    format_reason,
)
from myna.corrections.grammar import GrammarChecker
from myna.corrections.lexicon import Lexicon
from myna.corrections.matching import Sentence
from myna.corrections.patterns import parse_rewrite
from myna.corrections.sentences import is_punctuated, split_at_breaks, split_sentences
from myna.corrections.spelling import SpellChecker, strip_accents
from myna.corrections.tags import BEFORE_NAME
from myna.corrections.tokens import Token, Tokenizer, normalize_word
from myna.languages import TargetLanguage


class Corrector:
    """Safe to share between threads. Each language's dictionaries load on first use."""

    def __init__(self, content: CorrectionContent) -> None:
        self._content = content
        self._correctors: dict[TargetLanguage, _SentenceCorrector] = {}
        self._locks = {language: Lock() for language in TargetLanguage}

    def warm_up(self) -> None:
        """Load every language, so that no later call waits for its dictionaries."""
        for language in TargetLanguage:
            self._get_corrector(language)

    def correct_text(
        self, text: str, target_language: TargetLanguage, is_spoken: bool = False
    ) -> CorrectionResult:
        """With `is_spoken`, spelling is not checked, because it is the recognizer's."""
        corrector = self._get_corrector(target_language)
        edits = [
            edit.shift_span(sentence.offset)
            for sentence in split_sentences(text)
            for edit in corrector.find_edits(sentence.text, is_spoken)
        ]
        return CorrectionResult(apply_edits(text, edits), edits)

    def _get_corrector(self, language: TargetLanguage) -> "_SentenceCorrector":
        with self._locks[language]:
            if language not in self._correctors:
                self._correctors[language] = _SentenceCorrector(self._content, language)
            return self._correctors[language]


@cache
def get_corrector(content_directory: Path) -> Corrector:
    return Corrector(load_valid_content(content_directory, load_corrections))


class _SentenceCorrector:
    def __init__(self, content: CorrectionContent, language: TargetLanguage) -> None:
        language_content = content.languages[language]
        settings = language_content.spelling
        dictionary = Dictionary(language, split_words(settings.accepted_words))
        lexicon = Lexicon(language_content, dictionary)
        self._reasons = content.reasons
        self._tokenizer = Tokenizer(lexicon, capitalizes_nouns=settings.capitalizes_nouns)
        self._spell_checker = SpellChecker(language_content, lexicon, dictionary)
        self._grammar_checker = GrammarChecker(
            language_content.rules, content.reasons, lexicon, self._tokenizer
        )
        self._breaks = [parse_rewrite(item.pattern) for item in language_content.sentence_breaks]

    def find_edits(self, sentence: str, is_spoken: bool) -> list[Edit]:
        edits = self._run_checkers(sentence, is_spoken)
        if not edits or is_punctuated(sentence):
            return edits
        # "i like pizza last night i made one" is correct as two sentences, so an edit must be
        # needed both when the text is read as one sentence and when it is read as several.
        parsed = Sentence(sentence, self._tokenizer.tokenize_sentence(sentence))
        edits_when_split = [
            edit.shift_span(segment.offset)
            for segment in split_at_breaks(parsed, self._breaks)
            for edit in self._run_checkers(segment.text, is_spoken)
        ]
        return [edit for edit in edits if edit in edits_when_split]

    def _run_checkers(self, sentence: str, is_spoken: bool) -> list[Edit]:
        buffer = EditBuffer(sentence)
        if not is_spoken:
            for edit in reversed(self._find_spelling_edits(sentence)):
                buffer.apply_edit(edit)
        self._grammar_checker.apply_rules(buffer, is_spoken=is_spoken)
        # A later rule can undo an earlier edit.
        return [
            edit
            for edit in buffer.edits
            if normalize_word(edit.replacement) != normalize_word(sentence[edit.start : edit.end])
        ]

    def _find_spelling_edits(self, sentence: str) -> list[Edit]:
        return [
            self._build_spelling_edit(token, suggestion)
            for previous, token in pairwise(self._tokenizer.tokenize_sentence(sentence))
            if BEFORE_NAME not in previous.analysis.keys
            and (suggestion := self._spell_checker.suggest_spelling(token))
        ]

    def _build_spelling_edit(self, token: Token, suggestion: str) -> Edit:
        is_accent_edit = strip_accents(token.text) == strip_accents(suggestion)
        rule_id = ACCENT_REASON_ID if is_accent_edit else SPELLING_REASON_ID
        reason = format_reason(self._reasons[rule_id], f"{token.text} → {suggestion}")
        return Edit(token.start, token.end, suggestion, rule_id, EditKind.SPELLING, reason)
