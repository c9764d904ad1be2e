"""Loads `exams/<exam>/`: lessons, guides and mock tests."""

from dataclasses import dataclass
from pathlib import Path

from myna.content.exams.blueprints import BLUEPRINTS, find_deviations
from myna.content.exams.preparation import ExamCourse, ExamGuide, ExamLesson
from myna.content.exams.sections import SectionFile
from myna.content.exams.terms import ExamSection, ExamType
from myna.content.fields import ContentId, ContentModel, MultilingualText
from myna.content.reader import ContentReader
from myna.languages import Level, TargetLanguage

MIN_SECTION_LESSON_COUNT = 3


class MockTestFile(ContentModel):
    id: ContentId
    """Attempts refer to this ID, so it never changes."""
    title: MultilingualText


@dataclass(frozen=True)
class MockTest:
    type: ExamType
    metadata: MockTestFile
    sections: dict[ExamSection, SectionFile]


@dataclass(frozen=True)
class ExamContent:
    courses: dict[ExamType, ExamCourse]
    mock_tests: dict[str, MockTest]


def load_exams(reader: ContentReader) -> ExamContent:
    """Return the valid exam content. Problems accumulate in `reader.problems`."""
    content = ExamContent(courses={}, mock_tests={})
    for exam_type in ExamType:
        directory = reader.directory / "exams" / exam_type.lower()
        if course := _load_course(reader, directory, exam_type):
            content.courses[exam_type] = course
        for test_directory in sorted(directory.glob("test-*/")):
            if mock_test := _load_mock_test(reader, test_directory, exam_type):
                content.mock_tests[mock_test.metadata.id] = mock_test
    return content


def _load_course(reader: ContentReader, directory: Path, exam_type: ExamType) -> ExamCourse | None:
    lessons = _load_lessons(reader, directory / "lessons", list(BLUEPRINTS[exam_type]))
    strategy_guide = reader.read_file(directory / "strategy-guide.json", ExamGuide)
    test_day_guide = reader.read_file(directory / "test-day-guide.json", ExamGuide)
    if strategy_guide is None or test_day_guide is None:
        return None
    return ExamCourse(lessons=lessons, strategy_guide=strategy_guide, test_day_guide=test_day_guide)


def _load_lessons(
    reader: ContentReader, directory: Path, sections: list[ExamSection]
) -> list[ExamLesson]:
    lessons = []
    for file in sorted(directory.glob("*.json")):
        # From B2, a question's reason is in the target language alone.
        if lesson := reader.read_file(file, ExamLesson, TargetLanguage.EN, Level.B2):
            reader.check_unique("id", lesson.id, file, "$.id")
            reader.check_unique((directory, lesson.section), str(lesson.order), file, "$.order")
            lessons.append(lesson)
    for section in sections:
        lesson_count = sum(lesson.section is section for lesson in lessons)
        if lesson_count < MIN_SECTION_LESSON_COUNT:
            cause = f"{section} lesson_count={lesson_count} is below {MIN_SECTION_LESSON_COUNT}"
            reader.add_problem(directory, "$", cause)
    return sorted(lessons, key=lambda lesson: (sections.index(lesson.section), lesson.order))


def _load_mock_test(reader: ContentReader, directory: Path, exam_type: ExamType) -> MockTest | None:
    sections = {}
    for section, blueprint in BLUEPRINTS[exam_type].items():
        file = directory / f"{section}.json"
        if section_file := reader.read_file(file, SectionFile):
            sections[section] = section_file
            for cause in find_deviations(section_file, blueprint):
                reader.add_problem(file, "$.modules", cause)
    metadata = reader.read_file(directory / "test.json", MockTestFile)
    if metadata is None:
        return None
    reader.check_unique("id", metadata.id, directory / "test.json", "$.id")
    return MockTest(exam_type, metadata, sections)
