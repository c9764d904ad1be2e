"""Formats of a conversation topic and a role-play scenario. docs/tutor.md explains keywords."""

import re
from enum import StrEnum
from typing import Annotated, Literal, Self

from pydantic import AfterValidator, Field, model_validator

from myna.content.fields import (
    ContentId,
    ContentModel,
    MultilingualText,
    PictureName,
    Text,
    require_unique,
)
from myna.languages import Goal, Level, LocalizedText, TargetLanguage

PLACEHOLDER_PATTERN = re.compile(r"\{(\w+)\}")

Polarity = Literal["yes", "no"]


class Detail(StrEnum):
    """A fact about the learner, which a line can use as a placeholder such as {city}."""

    NAME = "name"
    CITY = "city"
    FOOD = "food"


class LevelRange(StrEnum):
    BEGINNER = "A1-A2"
    INTERMEDIATE = "B1-B2"
    ADVANCED = "C1-C2"


class Backdrop(StrEnum):
    """The scenery that the app draws behind a scenario."""

    STOREFRONT = "storefront"
    TERMINAL = "terminal"
    OFFICE = "office"
    ROOM = "room"


def list_placeholders(line: LocalizedText) -> set[str]:
    return set(PLACEHOLDER_PATTERN.findall(" ".join(line.values())))


def _validate_placeholders(line: LocalizedText) -> LocalizedText:
    placeholders = list_placeholders(line)
    if unknown := placeholders - {*Detail, "phrase"}:
        raise ValueError(f"unknown placeholders: {', '.join(sorted(unknown))}")
    for language, text in line.items():
        if missing := placeholders - set(PLACEHOLDER_PATTERN.findall(text)):
            raise ValueError(f"language={language} lacks placeholders: {sorted(missing)}")
    return line


def _reject_placeholders(line: LocalizedText) -> LocalizedText:
    if placeholders := list_placeholders(line):
        raise ValueError(f"this line cannot have placeholders: {', '.join(sorted(placeholders))}")
    return line


def _validate_keyword_list(keywords: str) -> str:
    for keyword in keywords.split(","):
        if not any(character.isalnum() for character in keyword):
            raise ValueError(f"keyword={keyword!r} has no letter or digit")
    return keywords


def _validate_target_languages(keywords: dict[TargetLanguage, str]) -> dict[TargetLanguage, str]:
    if missing := set(TargetLanguage) - keywords.keys():
        raise ValueError(f"missing languages: {', '.join(sorted(missing))}")
    return keywords


Line = Annotated[MultilingualText, AfterValidator(_reject_placeholders)]
TemplateLine = Annotated[MultilingualText, AfterValidator(_validate_placeholders)]
KeywordList = Annotated[Text, AfterValidator(_validate_keyword_list)]
Keywords = Annotated[dict[TargetLanguage, KeywordList], AfterValidator(_validate_target_languages)]


class Trigger(ContentModel):
    keywords: Keywords | None = None
    subjects: list[ContentId] = []
    """Subjects whose keywords also count."""


class Reaction(Trigger):
    answer: Polarity | None = None
    """Also given for a plain yes or no."""
    ignores_negation: bool = False
    """For a remark on a theme, which fits "there is no time" as well as "it takes time"."""
    text: Line
    follow_up: ContentId | None = None
    """A question of follow-ups.json to ask next."""

    @model_validator(mode="after")
    def validate_trigger(self) -> Self:
        if not (self.keywords or self.subjects or self.answer):
            raise ValueError("one of keywords, subjects and answer is required")
        return self


class TutorQuestion(ContentModel):
    id: ContentId
    text: TemplateLine
    min_level: Level = Level.A1
    """Keeps a question in the past tense, for example, from the lower level of its range."""
    asks_for: Detail | None = None
    """The question is skipped when this detail is known."""
    is_open_ended: bool = False
    """Any dish, job or place can be the answer, so the tutor accepts one that it does not know."""
    is_either_or: bool = False
    """The two reactions are opposites, so "not noisy" gets the one for "quiet"."""
    suggestions: list[Line] = Field(min_length=2, max_length=3)
    own_answer: Line
    """The tutor's reply to "And you?"."""
    reactions: list[Reaction]

    @property
    def is_yes_or_no(self) -> bool:
        return any(reaction.answer for reaction in self.reactions)


class TopicFile(Trigger):
    id: ContentId
    order: int
    title: MultilingualText
    picture: PictureName
    introduction: Line
    questions: dict[LevelRange, Annotated[list[TutorQuestion], Field(min_length=1)]] = Field(
        min_length=len(LevelRange)
    )


class ScenarioGoal(Trigger):
    id: ContentId
    title: MultilingualText
    cues: list[ContentId] = []
    """Subjects, such as "request", of which a full sentence needs one besides a keyword."""
    ignores_negation: bool = False
    answer_subjects: list[ContentId] = []
    """Subjects that complete the goal only in direct answer to its prompt."""
    asks_for: Literal[Detail.NAME, Detail.CITY] | None = None
    """Stating this detail completes the goal."""
    accepts_yes_or_no: bool = False
    """A plain yes or no to the prompt completes the goal."""
    requires: list[ContentId] = []
    """Earlier goals without which this one makes no sense."""
    prompt: Line
    """Invites the learner to attempt the goal."""
    hints: list[Line] = Field(min_length=2, max_length=4)
    response: Line


class ScenarioFile(ContentModel):
    id: ContentId
    level: Level
    learning_goal: Goal
    title: MultilingualText
    description: MultilingualText
    backdrop: Backdrop = Backdrop.ROOM
    pictures: tuple[PictureName, PictureName]
    goals: list[ScenarioGoal] = Field(min_length=2, max_length=5)
    """The first goal's prompt opens the scenario."""
    asides: list[Reaction] = []
    """Reactions to remarks that fit the scene but complete no goal."""
    closing: Line

    @model_validator(mode="after")
    def validate_goal_ids(self) -> Self:
        goal_ids = [goal.id for goal in self.goals]
        require_unique(goal_ids, "goal IDs")
        for index, goal in enumerate(self.goals):
            if unknown := set(goal.requires) - set(goal_ids[:index]):
                raise ValueError(f"goal={goal.id!r} requires no earlier goal: {sorted(unknown)}")
        return self
