"""The phrasebook, vocabulary and grammar notes of one target language."""

import re
from collections.abc import Iterator, Sequence
from functools import cache

from myna.content.fields import strip_emphasis
from myna.content.lessons import ExampleSentence, GrammarNote, LessonFile
from myna.content.phrasebook import SYNONYM_SEPARATOR, PhrasebookRow
from myna.languages import InterfaceLanguage, LocalizedText, TargetLanguage
from myna.tutor.reference.grammar_index import GrammarIndex
from myna.tutor.reference.phrase_index import PhraseEntry, PhraseIndex, PhraseMatches
from myna.tutor.text.tokenizer import Tokenizer

_PARENTHESIS = re.compile(r" ?\(.*?\)")


def convert_example(example: ExampleSentence, language: InterfaceLanguage) -> LocalizedText:
    texts = {language: example.text, **example.translation}
    return {key: strip_emphasis(text) for key, text in texts.items()}


class CourseReference:
    """Each index is built on first use, so call the methods off the event loop."""

    def __init__(
        self,
        target_language: TargetLanguage,
        lessons: Sequence[LessonFile],
        phrasebook: list[PhrasebookRow],
        tokenizers: dict[str, Tokenizer],
    ) -> None:
        self._target_language = InterfaceLanguage(target_language)
        self._vocabulary = [word for lesson in lessons for word in lesson.vocab]
        self._grammar_notes = [lesson.grammar for lesson in lessons]
        self._phrasebook = phrasebook
        self._tokenizers = tokenizers
        self._get_phrase_index = cache(self._build_phrase_index)
        self._get_grammar_index = cache(self._build_grammar_index)

    def search_phrases(self, query: str, languages: list[InterfaceLanguage]) -> PhraseMatches:
        """Return the first match in one of `languages`, or the first one's nearest entries."""
        results = [self._get_phrase_index(language).search_phrases(query) for language in languages]
        return next((result for result in results if result.is_match), results[0])

    def find_grammar_note(
        self, query: str, language: InterfaceLanguage, *, requires_heading: bool = False
    ) -> GrammarNote | None:
        return self._get_grammar_index(language).find_note(query, requires_heading)

    def _build_grammar_index(self, language: InterfaceLanguage) -> GrammarIndex:
        return GrammarIndex(self._grammar_notes, language, self._tokenizers[language])

    def _build_phrase_index(self, language: InterfaceLanguage) -> PhraseIndex:
        wordings = [*self._list_phrasebook_wordings(language), *self._list_word_wordings(language)]
        return PhraseIndex(wordings, language.value, self._tokenizers[language])

    def _list_phrasebook_wordings(
        self, language: InterfaceLanguage
    ) -> Iterator[tuple[str, PhraseEntry]]:
        for row in self._phrasebook:
            meaning = {key: text.split(SYNONYM_SEPARATOR)[0] for key, text in row.phrase.items()}
            text = _PARENTHESIS.sub("", meaning[self._target_language])
            entry = PhraseEntry(text, meaning, row.example)
            for wording in _PARENTHESIS.sub("", row.phrase[language]).split(SYNONYM_SEPARATOR):
                yield wording, entry

    def _list_word_wordings(self, language: InterfaceLanguage) -> Iterator[tuple[str, PhraseEntry]]:
        for word in self._vocabulary:
            example = convert_example(word.example, self._target_language)
            entry = PhraseEntry(word.word, word.translation, example)
            text = word.word if language == self._target_language else word.translation[language]
            text = _PARENTHESIS.sub("", text)
            for wording in dict.fromkeys([text, *re.split("[,;/]", text)]):
                yield wording, entry
