"""The tutor's content and indexes, which each process loads once."""

import asyncio
from pathlib import Path
from threading import Lock
from typing import Annotated

from fastapi import Depends
from sqlmodel.ext.asyncio.session import AsyncSession

from myna.content.dialogues import ScenarioFile, TopicFile
from myna.content.reader import load_valid_content
from myna.content.tutor import load_tutor_content
from myna.corrections.corrector import get_corrector
from myna.courses.cache import PublishedCourse, get_published_course
from myna.dependencies import ResourcesDep
from myna.errors import NotFoundError
from myna.language_model import get_language_model
from myna.languages import InterfaceLanguage, TargetLanguage
from myna.tutor.interface import Tutor
from myna.tutor.language_model_tutor import LanguageModelTutor
from myna.tutor.reference.course_reference import CourseReference
from myna.tutor.rules.tutor import RuleBasedTutor
from myna.tutor.text.tokenizer import Tokenizer
from myna.tutor.text.vocabulary import load_lemmas, load_word_zipfs


class TutorLibrary:
    def __init__(self, content_directory: Path) -> None:
        self.content = load_valid_content(content_directory, load_tutor_content)
        self.tokenizers = {key: Tokenizer(value) for key, value in self.content.languages.items()}
        corrector = get_corrector(content_directory)
        self.rule_based_tutor = RuleBasedTutor(self.content, corrector, self.tokenizers)
        self._references: dict[TargetLanguage, CourseReference] = {}
        self._courses: dict[TargetLanguage, PublishedCourse] = {}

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
        """Return the same reference until publishing changes the course."""
        course = await get_published_course(session, language)
        if self._courses.get(language) is not course:
            lessons = [lesson.content for lesson in course.lessons]
            reference = CourseReference(language, lessons, self.content.phrasebook, self.tokenizers)
            self._references[language] = reference
            self._courses[language] = course
        return self._references[language]


_libraries: dict[Path, TutorLibrary] = {}
_loading_lock = Lock()


def load_tutor_library(content_directory: Path) -> TutorLibrary:
    with _loading_lock:
        if content_directory not in _libraries:
            _libraries[content_directory] = TutorLibrary(content_directory)
        return _libraries[content_directory]


def warm_up_tutor(content_directory: Path) -> None:
    """Load the content and dictionaries, so that the first message does not wait for them."""
    library = load_tutor_library(content_directory)
    for language in InterfaceLanguage:
        load_word_zipfs(language)
        load_lemmas(language)
    library.rule_based_tutor.warm_up()


async def get_tutor_library(resources: ResourcesDep) -> TutorLibrary:
    directory = resources.settings.content_directory
    return _libraries.get(directory) or await asyncio.to_thread(load_tutor_library, directory)


TutorLibraryDep = Annotated[TutorLibrary, Depends(get_tutor_library)]


async def get_tutor(resources: ResourcesDep, library: TutorLibraryDep) -> Tutor:
    if model := get_language_model(resources.settings):
        return LanguageModelTutor(model, library.content.topics, library.rule_based_tutor)
    return library.rule_based_tutor


TutorDep = Annotated[Tutor, Depends(get_tutor)]
