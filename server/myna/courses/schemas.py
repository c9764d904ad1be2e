from myna.content.fields import Voice
from myna.courses.steps import LessonStep
from myna.languages import Level, LocalizedText, TargetLanguage
from myna.schemas import Schema


class LessonSummary(Schema):
    id: str
    module_id: str
    order: int
    title: LocalizedText


class LessonRead(LessonSummary):
    target_lang: TargetLanguage
    level: Level
    steps: list[LessonStep]


class ModuleRead(Schema):
    id: str
    target_lang: TargetLanguage
    level: Level
    order: int
    title: LocalizedText
    picture: str
    pack_version: int
    pack_url: str
    size_bytes: int
    lesson_count: int
    lessons: list[LessonSummary]


class PackClip(Schema):
    text: str
    voice: Voice
    duration_seconds: float
    levels: list[float]
    mp3_base64: str


class Pack(Schema):
    """Everything that a module needs to work offline."""

    module_id: str
    pack_version: int
    lessons: list[LessonRead]
    clips: list[PackClip]
