"""The interface that the rule-based and the language-model tutor share."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol

from myna.content.dialogues import ScenarioFile
from myna.languages import Goal, InterfaceLanguage, Level, LocalizedText, TargetLanguage
from myna.tutor.models import ChatMessage
from myna.tutor.reference.course_reference import CourseReference
from myna.tutor.schemas import Correction, TranslatedPhrase
from myna.tutor.state import DialogueState


@dataclass(frozen=True)
class TutorContext:
    target_language: TargetLanguage
    interface_language: InterfaceLanguage
    level: Level
    goal: Goal
    scenario: ScenarioFile | None
    state: DialogueState

    @property
    def learner_languages(self) -> list[InterfaceLanguage]:
        """The target language and, when it differs, the interface language."""
        languages = [InterfaceLanguage(self.target_language), self.interface_language]
        return list(dict.fromkeys(languages))


@dataclass(frozen=True)
class TutorRequest:
    context: TutorContext
    text: str
    is_spoken: bool
    reference: CourseReference
    history: Sequence[ChatMessage] = ()
    """The latest messages before `text`, oldest first."""
    hard_words: Sequence[str] = ()


@dataclass(frozen=True)
class TutorReply:
    text: str
    translation: str | None
    suggestions: list[TranslatedPhrase]
    state: DialogueState
    """The state after this reply, with the completed goals."""
    note: str | None = None
    correction: Correction | None = None


class Tutor(Protocol):
    uses_hard_words: bool

    async def create_reply(self, request: TutorRequest) -> TutorReply: ...


def translate_line(
    line: LocalizedText, target_language: TargetLanguage, interface_language: InterfaceLanguage
) -> TranslatedPhrase:
    language = InterfaceLanguage(target_language)
    translation = None if language == interface_language else line.get(interface_language)
    return TranslatedPhrase(text=line[language], translation=translation)
