"""Loads `courses/<language>/<level>/` and checks the rules that span several files."""

from dataclasses import dataclass
from pathlib import Path

from myna.content.fields import strip_emphasis
from myna.content.lessons import LessonFile, ModuleFile
from myna.content.placement import PlacementFile
from myna.content.reader import ContentReader
from myna.languages import Level, TargetLanguage

MODULE_FILE_NAME = "module.json"
PLACEMENT_FILE_NAME = "placement.json"


@dataclass(frozen=True)
class ModuleContent:
    metadata: ModuleFile
    lessons: list[LessonFile]


@dataclass(frozen=True)
class LevelContent:
    target_language: TargetLanguage
    level: Level
    modules: list[ModuleContent]
    placement: PlacementFile | None


def load_courses(reader: ContentReader) -> list[LevelContent]:
    return [level for language in TargetLanguage for level in load_course(reader, language)]


def load_course(reader: ContentReader, target_language: TargetLanguage) -> list[LevelContent]:
    """Return the valid content of each level. Problems accumulate in `reader.problems`."""
    return [_LevelLoader(reader, target_language, level).load_level() for level in Level]


@dataclass(frozen=True)
class _LevelLoader:
    reader: ContentReader
    target_language: TargetLanguage
    level: Level

    def load_level(self) -> LevelContent:
        directory = self.reader.directory / "courses" / self.target_language / self.level.lower()
        modules = [
            module
            for module_directory in sorted(directory.glob("*/"))
            if (module := self._load_module(module_directory))
        ]
        modules.sort(key=lambda module: module.metadata.order)
        placement_file = directory / PLACEMENT_FILE_NAME
        placement = self._load_placement(placement_file) if placement_file.exists() else None
        return LevelContent(self.target_language, self.level, modules, placement)

    def _load_module(self, directory: Path) -> ModuleContent | None:
        module_file = directory / MODULE_FILE_NAME
        lessons = [
            lesson
            for file in sorted(directory.glob("*.json"))
            if file != module_file and (lesson := self._load_lesson(file))
        ]
        metadata = self.reader.read_file(module_file, ModuleFile)
        if metadata is None:
            return None
        self.reader.check_unique("id", metadata.id, module_file, "$.id")
        self.reader.check_unique(directory.parent, str(metadata.order), module_file, "$.order")
        return ModuleContent(metadata, sorted(lessons, key=lambda lesson: lesson.order))

    def _load_lesson(self, file: Path) -> LessonFile | None:
        lesson = self.reader.read_file(file, LessonFile, self.target_language, self.level)
        if lesson is None:
            return None
        self.reader.check_unique("id", lesson.id, file, "$.id")
        self.reader.check_unique(file.parent, str(lesson.order), file, "$.order")
        self._check_unique_text("text", lesson.reading.text, file, "$.reading.text")
        for index, example in enumerate(lesson.grammar.examples):
            self._check_unique_text("text", example.text, file, f"$.grammar.examples[{index}]")
        for index, entry in enumerate(lesson.vocab):
            self._check_unique_text("word", entry.word, file, f"$.vocab[{index}].word")
            self._check_unique_text("text", entry.example.text, file, f"$.vocab[{index}].example")
        return lesson

    def _load_placement(self, file: Path) -> PlacementFile | None:
        placement = self.reader.read_file(file, PlacementFile, self.target_language, self.level)
        if placement is None:
            return None
        for index, item in enumerate(placement.items):
            self.reader.check_unique("id", item.id, file, f"$.items[{index}].id")
        for index, sentence in enumerate(placement.sentences):
            self.reader.check_unique("id", sentence.id, file, f"$.sentences[{index}].id")
        return placement

    def _check_unique_text(self, kind: str, text: str, file: Path, json_path: str) -> None:
        scope = (kind, self.target_language)
        self.reader.check_unique(scope, strip_emphasis(text).lower(), file, json_path)
