from functools import cache

import pytest

from myna.content.courses import load_course
from myna.content.reader import ContentReader
from myna.languages import Goal, InterfaceLanguage, Level, TargetLanguage
from myna.settings import DEFAULT_CONTENT_DIRECTORY
from myna.tutor.interface import TutorContext
from myna.tutor.library import load_tutor_library
from myna.tutor.reference.course_reference import CourseReference
from myna.tutor.state import DialogueState
from tests.tutor.chat import create_thread
from tests.tutor.dialogue import Dialogue


@pytest.fixture
async def thread_id(learner):
    return await create_thread(learner)


@pytest.fixture(scope="session")
def library():
    return load_tutor_library(DEFAULT_CONTENT_DIRECTORY)


@pytest.fixture(scope="session")
def load_reference(library):
    @cache
    def load_reference(language):
        levels = load_course(ContentReader(DEFAULT_CONTENT_DIRECTORY), language)
        lessons = [item for level in levels for module in level.modules for item in module.lessons]
        return CourseReference(language, lessons, library.content.phrasebook, library.tokenizers)

    return load_reference


@pytest.fixture
def start_dialogue(library, load_reference):
    def start_dialogue(language="en", question_id=None, level="A1", interface="en", scenario=None):
        context = TutorContext(
            target_language=TargetLanguage(language),
            interface_language=InterfaceLanguage(interface),
            level=Level(level),
            goal=Goal.TRAVEL,
            scenario=library.content.scenarios.get(scenario),
            state=DialogueState(),
        )
        dialogue = Dialogue(library, load_reference(context.target_language), context)
        if question_id:
            dialogue.set_pending_question(question_id)
        return dialogue

    return start_dialogue
