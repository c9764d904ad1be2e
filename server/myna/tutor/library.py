"""The tutor's content and indexes, which each process loads once."""

import asyncio
from functools import cache
from pathlib import Path
from typing import Annotated

from fastapi import Depends
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from myna.content.dialogues import ScenarioFile, TopicFile
from myna.content.reader import load_valid_content
from myna.content.tutor import load_tutor_content
from myna.corrections.corrector import get_corrector
from myna.courses.models import Module
from myna.courses.service import list_lessons
from myna.dependencies import ResourcesDep
from myna.errors import NotFoundError
from myna.language_model import get_language_model
from myna.languages import InterfaceLanguage, TargetLanguage
from myna.tutor.interface import Tutor
from myna.tutor.language_model_tutor import LanguageModelTutor
from myna.tutor.reference.course_reference import CourseReference
from myna.tutor.rules.tutor import RuleBasedTutor
from myna.tutor.text.language_detection import load_word_zipfs
from myna.tutor.text.tokenizer import Tokenizer


class TutorLibrary:
    def __init__(self, content_directory: Path) -> None:
        self.content = load_valid_content(content_directory, load_tutor_content)
        self.tokenizers = {key: Tokenizer(value) for key, value in self.content.languages.items()}
        corrector = get_corrector(content_directory)
        self.rule_based_tutor = RuleBasedTutor(self.content, corrector, self.tokenizers)
        self._references: dict[TargetLanguage, CourseReference] = {}
        self._content_hashes: dict[TargetLanguage, set[str]] = {}

    def get_scenario(self, scenario_id: str) -> ScenarioFile:
        if scenario_id not in self.content.scenarios:
            raise NotFoundError(f"no scenario with scenario_id={scenario_id}")
        return self.content.scenarios[scenario_id]

    def get_topic(self, topic_id: str) -> TopicFile:
        if topic_id not in self.content.topics:
            raise NotFoundError(f"no topic with topic_id={topic_id}")
        return self.content.topics[topic_id]

    async def get_reference(
        self, session: AsyncSession, language: TargetLanguage
    ) -> CourseReference:
        """Reads the lessons again only when publishing has changed them."""
        is_in_course = col(Module.target_lang) == language
        content_hashes = set(await session.exec(select(Module.content_hash).where(is_in_course)))
        if self._content_hashes.get(language) != content_hashes:
            lessons = [lesson.content for lesson in await list_lessons(session, is_in_course)]
            reference = CourseReference(language, lessons, self.content.phrasebook, self.tokenizers)
            self._references[language] = reference
            self._content_hashes[language] = content_hashes
        return self._references[language]


load_tutor_library = cache(TutorLibrary)


def warm_up_tutor(content_directory: Path) -> None:
    """Load the content and dictionaries, so that the first message does not wait for them."""
    load_tutor_library(content_directory)
    for language in InterfaceLanguage:
        load_word_zipfs(language)
    get_corrector(content_directory).warm_up()


async def get_tutor_library(resources: ResourcesDep) -> TutorLibrary:
    return await asyncio.to_thread(load_tutor_library, resources.settings.content_directory)


TutorLibraryDep = Annotated[TutorLibrary, Depends(get_tutor_library)]


async def get_tutor(resources: ResourcesDep, library: TutorLibraryDep) -> Tutor:
    if model := get_language_model(resources.settings):
        return LanguageModelTutor(model, library.content.topics, library.rule_based_tutor)
    return library.rule_based_tutor


TutorDep = Annotated[Tutor, Depends(get_tutor)]
