"""Formats of the tutor's content that is independent of any topic or scenario."""

import re
from enum import StrEnum
from typing import Annotated

from pydantic import Field, RootModel

from myna.content.dialogues import (
    KeywordList,
    Keywords,
    Line,
    Reaction,
    TemplateLine,
    Trigger,
    TutorQuestion,
)
from myna.content.fields import ContentId, ContentModel, MultilingualText
from myna.languages import InterfaceLanguage

Variants = Annotated[list[TemplateLine], Field(min_length=1)]
"""Used in rotation. A variant is skipped while one of its placeholders is unknown."""


class LanguageFile(ContentModel):
    """What the tutor needs to read a lookup request, in any interface language."""

    rewrites: dict[re.Pattern[str], str] = {}
    """Substitutions within each lowercase word, such as expanding a contraction."""
    plural_endings: list[str] = []
    articles: list[str] = []
    """Words that a lookup ignores at the start of a phrase."""
    translation_requests: KeywordList
    meaning_requests: KeywordList
    possible_meaning_requests: KeywordList
    """Count for one word or a known term: "What is spicy?", but not "What is your job?"."""
    grammar_requests: KeywordList
    lookup_fillers: KeywordList
    """Words around the phrase of a lookup request, such as "in Spanish"."""


class IntentsFile(ContentModel):
    negation: Keywords
    trailing_negation: Keywords
    """Negates the words before it."""
    neutral: Keywords
    """Phrases that only look like a yes, a no or a negation."""
    detached_no: Keywords
    """A no whose comma is missing, as in "no I prefer tea". It negates nothing after it."""
    clause_start: Keywords
    function_word: Keywords
    preference: Keywords
    yes: Keywords
    no: Keywords
    implied_yes: Keywords
    like: Keywords
    dislike: Keywords
    name_statement: Keywords
    name_answer: Keywords
    city_statement: Keywords
    city_answer: Keywords
    greeting: Keywords
    thanks: Keywords
    goodbye: Keywords
    repeat: Keywords
    simplify: Keywords
    skip: Keywords
    change_topic: Keywords
    name_topic: Keywords
    return_question: Keywords
    question: Keywords


class LinesFile(ContentModel):
    opening: Variants
    greeting: Variants
    thanks: Variants
    goodbye: Variants
    name_captured: Variants
    city_captured: Variants
    food_captured: Variants
    like: Variants
    dislike: Variants
    repeat: Variants
    simpler_question: Variants
    example_answer: Variants
    skip: Variants
    topic_finished: Variants
    topic_exhausted: Variants
    unknown_topic: Variants
    questions_exhausted: Variants
    unknown_question: Variants
    needs_detail: Variants
    unknown_thing: Variants
    partly_understood: Variants
    own_answer: Variants
    not_understood: Variants
    not_understood_again: Variants
    other_language: Variants
    other_language_note: Variants
    question_meaning_note: Variants
    phrase_found: Variants
    meaning_found: Variants
    phrase_missing: Variants
    nearest_phrases_note: Variants
    grammar_found: Variants
    grammar_missing: Variants
    scenario_not_understood: Variants
    scenario_too_early: Variants
    scenario_acknowledgment: Variants
    after_emergency: Variants


class ReactionsFile(ContentModel):
    """Reactions that apply to every question."""

    overriding: list[Reaction]
    """Given instead of the question's own, as for bad news."""
    fallback: list[Reaction]
    """Given when none of the question's own applies."""
    about_tutor: list[Reaction]


class SafetyResponse(ContentModel):
    keywords: dict[InterfaceLanguage, KeywordList] = Field(min_length=len(InterfaceLanguage))
    text: Line


class EmergencyResponse(SafetyResponse):
    note: Line
    """Where to find help. It is shown in the interface language."""


class SafetyFile(ContentModel):
    """Responses that take precedence over everything else, with or without a language model."""

    emergencies: list[EmergencyResponse]
    refusals: list[SafetyResponse]


class SubjectKind(StrEnum):
    THING = "thing"
    """Gets its remark unless it is negated."""
    THEME = "theme"
    """Gets its remark in an opinion of several words, negated or not."""


class Subject(Trigger):
    kind: SubjectKind = SubjectKind.THING
    remark: Line | None = None
    follow_up: ContentId | None = None


class SubjectsFile(RootModel[dict[ContentId, Subject]]):
    """Named sets of keywords."""


class FoodsFile(RootModel[list[MultilingualText]]):
    """The values of the {food} placeholder."""


class FollowUpsFile(RootModel[list[TutorQuestion]]):
    """Questions that a reaction leads to, or that return to a detail between two topics."""
