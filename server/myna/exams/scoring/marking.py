"""Marks the questions that have a key."""

from myna.content.exams.items import (
    TILE_SEPARATOR,
    ChoiceItem,
    CompletionItem,
    GapItem,
    KeyedItem,
    OrderItem,
    SelectionItem,
)
from myna.content.exams.typed_answers import normalize_answer
from myna.exams.schemas.results import ExamAssessment


def _format_sentence(tiles: list[str], punctuation: str) -> str:
    sentence = " ".join(tiles)
    return sentence[:1].upper() + sentence[1:] + punctuation


def _list_expected(item: KeyedItem) -> list[str]:
    match item:
        case ChoiceItem():
            return [item.answer]
        case SelectionItem():
            return item.answers
        case GapItem():
            return [item.answer, *item.alternatives]
        case CompletionItem():
            return [prefix + ending for prefix, ending in item.incomplete_words]
        case OrderItem():
            return [
                _format_sentence(order.split(TILE_SEPARATOR), item.punctuation)
                for order in [item.answer, *item.alternatives]
            ]


def _check_values(item: KeyedItem, values: list[str]) -> list[bool]:
    """Return one result for each mark that `values` attempt."""
    match item:
        case ChoiceItem():
            return [values == [item.answer]]
        case SelectionItem():
            is_within_limit = len(values) <= len(item.answers)
            return [
                is_within_limit and value in item.answers and value not in values[:index]
                for index, value in enumerate(values)
            ]
        case GapItem():
            # Validation keeps every accepted answer within the word limit.
            accepted = map(normalize_answer, _list_expected(item))
            return [normalize_answer(" ".join(values)) in accepted]
        case CompletionItem():
            return [
                value.casefold() in (ending, prefix.casefold() + ending)
                for value, (prefix, ending) in zip(values, item.incomplete_words, strict=False)
            ]
        case OrderItem():
            return [_format_sentence(values, item.punctuation) in _list_expected(item)]


def mark_item(number: int, item: KeyedItem, values: list[str]) -> ExamAssessment:
    results = _check_values(item, values)
    return ExamAssessment(
        number=number,
        values=values,
        score=sum(results),
        max_score=item.number_count,
        explanation=item.explanation,
        expected=_list_expected(item),
        value_results=results if item.number_count > 1 else [],
    )
