"""A tokenized text in which keywords can be searched."""

from dataclasses import dataclass

from myna.tutor.text.tokenizer import BOUNDARY, Tokenizer


@dataclass(frozen=True, order=True)
class Span:
    """The tokens from index `start` up to, but excluding, index `end`."""

    start: int
    end: int

    @property
    def indexes(self) -> range:
        return range(self.start, self.end)

    def overlaps_any(self, others: list["Span"]) -> bool:
        return any(self.start < other.end and other.start < self.end for other in others)


def collect_indexes(spans: list[Span]) -> set[int]:
    return {index for span in spans for index in span.indexes}


class Utterance:
    """Index 0 is the boundary before the text, so the first word has index 1."""

    def __init__(self, text: str, tokenizer: Tokenizer) -> None:
        self.text = text
        self.tokenizer = tokenizer
        self._tokens = tokenizer.tokenize_text(text)
        self._searched_text = "".join(f" {token.word}" for token in self._tokens)
        self.word_indexes = {
            index for index, token in enumerate(self._tokens) if token.word != BOUNDARY
        }

    @property
    def word_count(self) -> int:
        return len(self.word_indexes)

    @property
    def words(self) -> set[str]:
        return set(map(self.get_word, self.word_indexes))

    def find_spans(self, keywords: str) -> list[Span]:
        """`keywords` must come from the content, because its pattern is cached without a limit."""
        matches = self.tokenizer.compile_keywords(keywords).finditer(self._searched_text)
        return [self._convert_offsets(*match.span()) for match in matches]

    def find_phrase(self, phrase: str) -> list[Span]:
        return self.find_spans(self.tokenizer.normalize_phrase(phrase))

    def find_slot(self, keywords: str) -> Span | None:
        """Return the words that stand for the `_` of the first keyword that occurs."""
        match = self.tokenizer.compile_keywords(keywords).search(self._searched_text)
        return self._convert_offsets(*match.span(match.lastindex or 0)) if match else None

    def get_word(self, index: int) -> str:
        return self._tokens[index].word

    def get_original_text(self, span: Span) -> str:
        return self.text[self._tokens[span.start].start : self._tokens[span.end - 1].end]

    def _convert_offsets(self, start: int, end: int) -> Span:
        text = self._searched_text
        return Span(text.count(" ", 0, start), text.count(" ", 0, end))
