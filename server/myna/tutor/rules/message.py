"""A learner's message in the target language, with its negations and its yes or no."""

from functools import cached_property

from myna.content.dialogues import Keywords, Polarity, Trigger
from myna.content.tutor import TutorContent
from myna.languages import TargetLanguage
from myna.tutor.text.tokenizer import Tokenizer
from myna.tutor.text.utterance import Span, Utterance, collect_indexes

MAX_NEGATION_DISTANCE = 5
MAX_TRAILING_NEGATION_DISTANCE = 3
MAX_POLARITY_INDEX = 4
CONTRAST_SUBJECT_ID = "contrast"
REJECTED_OPTION_SUBJECT_ID = "rejected-option"


class Message(Utterance):
    def __init__(
        self, text: str, tokenizer: Tokenizer, language: TargetLanguage, content: TutorContent
    ) -> None:
        super().__init__(text, tokenizer)
        self._language = language
        self._content = content
        self._intents = content.intents

    def parse_text(self, text: str) -> "Message":
        return Message(text, self.tokenizer, self._language, self._content)

    def extract_first_clause(self) -> "Message":
        ends = [index + 1 for index in self.word_indexes if index + 1 not in self.word_indexes]
        return self.parse_text(self.get_original_text(Span(0, min(ends, default=1))))

    def find_keywords(self, keywords: Keywords) -> list[Span]:
        return self.find_spans(keywords[self._language])

    def find_keyword_slot(self, keywords: Keywords) -> Span | None:
        """Return the words for the keyword's `_`, up to the end of their clause."""
        slot = self.find_slot(keywords[self._language])
        if slot is None:
            return None
        end = min(self._clause_boundaries.intersection(slot.indexes), default=slot.end)
        return Span(slot.start, end) if end > slot.start else None

    def find_mentions(self, trigger: Trigger) -> list[Span]:
        spans = self.find_keywords(trigger.keywords) if trigger.keywords else []
        for subject_id in trigger.subjects:
            spans += self.find_subject(subject_id)
        return sorted(set(spans))

    def find_subject(self, subject_id: str) -> list[Span]:
        return self.find_mentions(self._content.subjects[subject_id])

    def find_matches(self, trigger: Trigger, ignores_negation: bool = False) -> list[Span]:
        mentions = self.find_mentions(trigger)
        return [span for span in mentions if ignores_negation or not self.is_negated(span)]

    def is_negated(self, span: Span) -> bool:
        # A keyword such as "does not work" includes its negation.
        if span.overlaps_any(self.negations + self._trailing_negations):
            return False
        if span.start in self._rejected_option_indexes:
            return True
        return any(
            self._is_in_scope(negation.end, span.start, MAX_NEGATION_DISTANCE)
            for negation in self.negations
        ) or any(
            self._is_in_scope(span.end, negation.start, MAX_TRAILING_NEGATION_DISTANCE)
            for negation in self._trailing_negations
        )

    def consists_of(self, spans: list[Span], max_other_word_count: int = 0) -> bool:
        """Function words do not count as other words."""
        other_indexes = self.word_indexes - collect_indexes(spans) - self.function_word_indexes
        return len(other_indexes) <= max_other_word_count

    def is_request(self, keywords: Keywords) -> bool:
        """Tell "Can you repeat that?" from "I repeat new words every morning"."""
        spans = self.find_keywords(keywords)
        return bool(spans) and self.consists_of(spans, max_other_word_count=1)

    @cached_property
    def polarity(self) -> Polarity | None:
        """The first yes or no that begins the message or ends a clause."""
        answers: list[tuple[Span, Polarity]] = []
        answers += [(span, "no") for span in self._find_unless_neutral(self._intents.no)]
        for span in self._find_unless_neutral(self._intents.yes):
            if not self.is_negated(span):
                answers.append((span, "yes"))
        for span, polarity in sorted(answers, key=lambda answer: answer[0].start):
            if span.start <= MAX_POLARITY_INDEX or span.end not in self.word_indexes:
                return polarity
        return None

    @property
    def is_plain_yes_or_no(self) -> bool:
        return self.polarity is not None and self.consists_of([])

    @cached_property
    def focus_index(self) -> int:
        """The index after "I prefer" or "but", or else 0. Later keywords outrank earlier ones."""
        preferences = self.find_keywords(self._intents.preference)
        spans = preferences or self.find_subject(CONTRAST_SUBJECT_ID)
        return max((span.end for span in spans), default=0)

    @cached_property
    def function_word_indexes(self) -> set[int]:
        return collect_indexes(self.find_keywords(self._intents.function_word))

    @cached_property
    def negations(self) -> list[Span]:
        detached_spans = self.find_keywords(self._intents.detached_no)
        spans = self._find_unless_neutral(self._intents.negation)
        return [span for span in spans if not span.overlaps_any(detached_spans)]

    @cached_property
    def _rejected_option_indexes(self) -> set[int]:
        """The indexes of "films" in "I prefer books to films"."""
        keywords = self._content.subjects[REJECTED_OPTION_SUBJECT_ID].keywords
        slot = self.find_keyword_slot(keywords) if keywords else None
        # A negation, as in "I do not prefer books to films", reverses the comparison.
        return set(slot.indexes) if slot and not self.negations else set()

    @cached_property
    def _trailing_negations(self) -> list[Span]:
        return self._find_unless_neutral(self._intents.trailing_negation)

    @cached_property
    def _clause_boundaries(self) -> set[int]:
        return {span.start for span in self.find_keywords(self._intents.clause_start)}

    def _find_unless_neutral(self, keywords: Keywords) -> list[Span]:
        neutral_spans = self.find_keywords(self._intents.neutral)
        spans = self.find_keywords(keywords)
        # "No doubt" is neutral as a negation, but the whole phrase is also a keyword for yes.
        return [
            span for span in spans if span in neutral_spans or not span.overlaps_any(neutral_spans)
        ]

    def _is_in_scope(self, start: int, end: int, max_distance: int) -> bool:
        indexes = set(range(start, end + 1))
        is_one_clause = indexes <= self.word_indexes and not indexes & self._clause_boundaries
        return 0 <= end - start <= max_distance and is_one_clause
