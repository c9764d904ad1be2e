"""Formats of a module file and a lesson file."""

from typing import Literal, Self

from pydantic import Field, field_validator, model_validator

from myna.content.fields import (
    ContentId,
    ContentModel,
    Explanation,
    MultilingualText,
    PictureName,
    SentenceTranslation,
    Text,
    Voice,
    require_unique,
)
from myna.content.questions import ComprehensionQuestion, Question
from myna.languages import LocalizedText

MAX_EXPLANATION_WORD_COUNT = 60
MIN_QUIZ_TYPE_COUNT = 3

PartOfSpeech = Literal[
    "noun",
    "verb",
    "adjective",
    "adverb",
    "pronoun",
    "preposition",
    "conjunction",
    "number",
    "phrase",
]
Gender = Literal["masculine", "feminine", "neuter"]


class ExampleSentence(ContentModel):
    text: Text
    """A sentence with the taught form between ** markers."""
    translation: SentenceTranslation = {}


class GrammarExample(ExampleSentence):
    picture: PictureName | None = None


class GrammarNote(ContentModel):
    heading: Explanation
    explanation: Explanation
    table: list[list[Text]] = Field(default=[], max_length=8)
    """Rows of forms in the target language, with two or three cells each and no header."""
    examples: list[GrammarExample] = Field(min_length=3, max_length=3)

    @field_validator("explanation")
    @classmethod
    def validate_explanation_length(cls, explanation: LocalizedText) -> LocalizedText:
        for language, text in explanation.items():
            if (word_count := len(text.split())) > MAX_EXPLANATION_WORD_COUNT:
                raise ValueError(
                    f"word_count={word_count} in language={language} exceeds "
                    f"{MAX_EXPLANATION_WORD_COUNT}"
                )
        return explanation

    @field_validator("table")
    @classmethod
    def validate_table_shape(cls, table: list[list[str]]) -> list[list[str]]:
        if table and {len(row) for row in table} not in ({2}, {3}):
            raise ValueError("all rows must have two cells, or all three")
        return table


class VocabularyEntry(ContentModel):
    word: Text
    """The dictionary form. A noun has its definite article in a language with genders."""
    part_of_speech: PartOfSpeech
    gender: Gender | None = None
    forms: list[Text] = []
    """Other forms of the word in this lesson's texts, where a tap shows its meaning."""
    translation: MultilingualText
    """The entry for the target language is a simple definition."""
    example: ExampleSentence
    picture: PictureName | None = None


def _require_evidence(questions: list[ComprehensionQuestion], text: str) -> None:
    for question in questions:
        if question.evidence not in text:
            raise ValueError(f"evidence={question.evidence!r} does not occur in the text")


class Reading(ContentModel):
    title: Text
    text: Text
    questions: list[ComprehensionQuestion] = Field(min_length=2, max_length=2)

    @model_validator(mode="after")
    def validate_evidence(self) -> Self:
        _require_evidence(self.questions, self.text)
        return self


class DialogueLine(ContentModel):
    speaker: Text
    text: Text = Field(max_length=500)


class Listening(ContentModel):
    title: Text
    speakers: dict[Text, Voice] = Field(min_length=1, max_length=2)
    lines: list[DialogueLine] = Field(min_length=1, max_length=12)
    questions: list[ComprehensionQuestion] = Field(min_length=2, max_length=2)

    @model_validator(mode="after")
    def validate_lines(self) -> Self:
        require_unique(self.speakers.values(), "voices")
        for line in self.lines:
            if line.speaker not in self.speakers:
                raise ValueError(f"speaker={line.speaker!r} is not listed in speakers")
        _require_evidence(self.questions, " ".join(line.text for line in self.lines))
        return self


class CommonMistake(ContentModel):
    wrong: Text
    right: Text
    reason: Explanation

    @model_validator(mode="after")
    def validate_forms(self) -> Self:
        require_unique([self.wrong, self.right], "forms")
        return self


class LessonFile(ContentModel):
    id: ContentId
    """Progress refers to this ID, so it never changes after publishing."""
    order: int = Field(ge=1)
    title: MultilingualText
    grammar: GrammarNote
    vocab: list[VocabularyEntry] = Field(min_length=8, max_length=8)
    reading: Reading
    listening: Listening
    mistakes: list[CommonMistake] = Field(min_length=2, max_length=2)
    quiz: list[Question] = Field(min_length=5, max_length=5)

    @field_validator("quiz")
    @classmethod
    def validate_question_types(cls, quiz: list[Question]) -> list[Question]:
        question_types = [question.type for question in quiz]
        if (type_count := len(set(question_types))) < MIN_QUIZ_TYPE_COUNT:
            raise ValueError(f"type_count={type_count} is below {MIN_QUIZ_TYPE_COUNT}")
        if (speak_count := question_types.count("speak")) != 1:
            raise ValueError(f"expected one speak question, found speak_count={speak_count}")
        return quiz


class ModuleFile(ContentModel):
    id: ContentId
    """Downloads refer to this ID, so it never changes after publishing."""
    order: int = Field(ge=1)
    title: MultilingualText
    picture: PictureName
