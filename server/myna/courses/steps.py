"""A lesson as the sequence of steps that the app plays."""

from typing import Annotated, Literal

from pydantic import Field

from myna.content.fields import strip_emphasis
from myna.content.lessons import (
    CommonMistake,
    ExampleSentence,
    GrammarNote,
    LessonFile,
    Listening,
    Reading,
    VocabularyEntry,
)
from myna.content.questions import DictationQuestion, Question, SpeakQuestion
from myna.schemas import Schema
from myna.speech.synthesis.clips import SpokenLine


class GrammarStep(Schema):
    type: Literal["grammar"] = "grammar"
    payload: GrammarNote


class VocabularyStep(Schema):
    type: Literal["vocab"] = "vocab"
    payload: list[VocabularyEntry]


class ReadingStep(Schema):
    type: Literal["reading"] = "reading"
    payload: Reading


class ListeningStep(Schema):
    type: Literal["listening"] = "listening"
    payload: Listening


class MistakesStep(Schema):
    type: Literal["mistakes"] = "mistakes"
    payload: list[CommonMistake]


class QuizStep(Schema):
    type: Literal["quiz"] = "quiz"
    payload: list[Question]


LessonStep = Annotated[
    GrammarStep | VocabularyStep | ReadingStep | ListeningStep | MistakesStep | QuizStep,
    Field(discriminator="type"),
]


def create_steps(lesson: LessonFile) -> list[LessonStep]:
    return [
        GrammarStep(payload=lesson.grammar),
        VocabularyStep(payload=lesson.vocab),
        ReadingStep(payload=lesson.reading),
        ListeningStep(payload=lesson.listening),
        MistakesStep(payload=lesson.mistakes),
        QuizStep(payload=lesson.quiz),
    ]


def list_example_sentences(lesson: LessonFile) -> list[ExampleSentence]:
    return [*lesson.grammar.examples, *(entry.example for entry in lesson.vocab)]


def list_spoken_lines(lesson: LessonFile) -> list[SpokenLine]:
    """Return every text that the app can play during `lesson`."""
    texts = [
        *(example.text for example in list_example_sentences(lesson)),
        *(entry.word for entry in lesson.vocab),
        *(
            question.answer
            for question in lesson.quiz
            if isinstance(question, DictationQuestion | SpeakQuestion)
        ),
    ]
    voices = lesson.listening.speakers
    return [
        *(SpokenLine(strip_emphasis(text)) for text in texts),
        *(SpokenLine(line.text, voices[line.speaker]) for line in lesson.listening.lines),
    ]
