"""Turns an item into a question without its key."""

import hashlib
from typing import TypedDict

from myna.content.exams import items
from myna.exams.models import MockStage
from myna.exams.schemas import questions
from myna.exams.stages import NumberedItem


class _Numbers(TypedDict):
    number: int
    last_number: int


def _shuffle_options(options: list[str], seed: str) -> list[str]:
    """The order is the same on every request, and independent of which option is the key."""
    return sorted(options, key=lambda option: hashlib.sha256(f"{seed}{option}".encode()).digest())


def _present_completion(item: items.CompletionItem, numbers: _Numbers) -> questions.ExamQuestion:
    words = []
    offset = 0
    for match in items.INCOMPLETE_WORD.finditer(item.text):
        words.append(
            questions.ExamIncompleteWord(
                preceding_text=item.text[offset : match.start()],
                prefix=match[1],
                missing_letter_count=len(match[2]),
            )
        )
        offset = match.end()
    return questions.ExamCompletionQuestion(
        **numbers, words=words, trailing_text=item.text[offset:]
    )


def present_question(stage: MockStage, entry: NumberedItem) -> questions.ExamQuestion:
    item = entry.item
    numbers = _Numbers(number=entry.number, last_number=entry.number + item.number_count - 1)
    seed = f"{stage.id}:{entry.number}"
    match item:
        case items.ChoiceItem():
            own_options = _shuffle_options([item.answer, *item.distractors], seed)
            options = own_options if item.distractors else entry.group.options
            return questions.ExamChoiceQuestion(**numbers, prompt=item.prompt, options=options)
        case items.SelectionItem():
            return questions.ExamSelectionQuestion(
                **numbers,
                prompt=item.prompt,
                options=_shuffle_options([*item.answers, *item.distractors], seed),
                selection_count=len(item.answers),
            )
        case items.GapItem():
            return questions.ExamGapQuestion(**numbers, prompt=item.prompt)
        case items.CompletionItem():
            return _present_completion(item, numbers)
        case items.OrderItem():
            return questions.ExamOrderQuestion(
                **numbers,
                prompt=item.prompt,
                tiles=_shuffle_options([*item.tiles, *item.distractors], seed),
                slot_count=len(item.tiles),
                punctuation=item.punctuation,
            )
        case items.EssayItem():
            return questions.ExamEssayQuestion(
                **numbers, prompt=item.prompt, min_word_count=item.min_word_count
            )
        case items.RepeatItem():
            return questions.ExamRecordingQuestion(
                **numbers, answer_seconds=stage.content.answer_seconds
            )
        case items.InterviewItem():
            return questions.ExamRecordingQuestion(
                **numbers,
                prompt=item.prompt,
                cue_points=item.cue_points,
                preparation_seconds=item.preparation_seconds,
                answer_seconds=stage.content.answer_seconds,
            )
