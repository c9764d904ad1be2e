"""Loads `tutor/` and checks the references between its files."""

from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

from pydantic import BaseModel, RootModel
from pydantic.alias_generators import to_camel

from myna.content.dialogues import (
    Reaction,
    ScenarioFile,
    ScenarioGoal,
    TopicFile,
    Trigger,
    TutorQuestion,
)
from myna.content.phrasebook import PhrasebookRow, load_phrasebook
from myna.content.reader import ContentReader, ModelT
from myna.content.steering import (
    FollowUpsFile,
    FoodsFile,
    IntentsFile,
    LanguageFile,
    LinesFile,
    ReactionsFile,
    SafetyFile,
    Subject,
    SubjectsFile,
)
from myna.languages import InterfaceLanguage, LocalizedText


@dataclass(frozen=True)
class TutorContent:
    languages: dict[str, LanguageFile]
    intents: IntentsFile
    lines: LinesFile
    reactions: ReactionsFile
    safety: SafetyFile
    subjects: dict[str, Subject]
    foods: list[LocalizedText]
    follow_ups: list[TutorQuestion]
    topics: dict[str, TopicFile]
    """In the order in which the tutor opens them."""
    questions: dict[str, TutorQuestion]
    """The questions of all topics, and the follow-ups."""
    scenarios: dict[str, ScenarioFile]
    phrasebook: list[PhrasebookRow]


def load_tutor_content(reader: ContentReader) -> TutorContent:
    """Problems accumulate in `reader.problems`. An invalid steering file raises them at once."""
    loader = _Loader(reader)
    topics = sorted(loader.read_directory("topics", TopicFile), key=lambda topic: topic.order)
    scenarios = loader.read_directory("scenarios", ScenarioFile)
    subject_files = loader.read_directory("subjects", SubjectsFile)
    follow_ups = loader.read_required_file("steering/follow-ups.json", FollowUpsFile).root
    question_groups = [
        follow_ups,
        *(group for topic in topics for group in topic.questions.values()),
    ]
    content = TutorContent(
        phrasebook=load_phrasebook(reader),
        languages={
            language: loader.read_required_file(f"languages/{language}.json", LanguageFile)
            for language in InterfaceLanguage
        },
        intents=loader.read_required_file("steering/intents.json", IntentsFile),
        lines=loader.read_required_file("steering/lines.json", LinesFile),
        reactions=loader.read_required_file("steering/reactions.json", ReactionsFile),
        safety=loader.read_required_file("steering/safety.json", SafetyFile),
        foods=loader.read_required_file("steering/foods.json", FoodsFile).root,
        subjects={key: subject for file in subject_files for key, subject in file.root.items()},
        follow_ups=follow_ups,
        topics={topic.id: topic for topic in topics},
        questions={question.id: question for group in question_groups for question in group},
        scenarios={scenario.id: scenario for scenario in scenarios},
    )
    loader.check_references(content)
    return content


def _walk_models(value: object, json_path: str) -> Iterator[tuple[BaseModel, str]]:
    if isinstance(value, RootModel):
        yield from _walk_models(value.root, json_path)
    elif isinstance(value, BaseModel):
        yield value, json_path
        yield from _walk_models({to_camel(name): field for name, field in value}, json_path)
    elif isinstance(value, dict):
        for key, item in value.items():
            yield from _walk_models(item, f"{json_path}.{key}")
    elif isinstance(value, list):
        for index, item in enumerate(value):
            yield from _walk_models(item, f"{json_path}[{index}]")


class _Loader:
    def __init__(self, reader: ContentReader) -> None:
        self._reader = reader
        self._directory = reader.directory / "tutor"
        self._parsed_files: dict[Path, BaseModel] = {}

    def read_directory(self, name: str, model: type[ModelT]) -> list[ModelT]:
        return self._read_files(sorted((self._directory / name).glob("*.json")), model)

    def read_required_file(self, name: str, model: type[ModelT]) -> ModelT:
        parsed_files = self._read_files([self._directory / name], model)
        if not parsed_files:
            self._reader.raise_for_problems()
        return parsed_files[0]

    def check_references(self, content: TutorContent) -> None:
        for file, parsed_file in self._parsed_files.items():
            for model, json_path in _walk_models(parsed_file, "$"):
                if isinstance(model, TutorQuestion | TopicFile | ScenarioFile):
                    self._reader.check_unique(type(model), model.id, file, f"{json_path}.id")
                if isinstance(model, Subject):
                    self._reader.check_unique(Subject, json_path, file, json_path)
                for cause in _list_undefined_references(model, content):
                    self._reader.add_problem(file, json_path, cause)

    def _read_files(self, files: list[Path], model: type[ModelT]) -> list[ModelT]:
        parsed_files = {
            file: parsed for file in files if (parsed := self._reader.read_file(file, model))
        }
        self._parsed_files.update(parsed_files)
        return list(parsed_files.values())


def _list_undefined_references(model: BaseModel, content: TutorContent) -> Iterator[str]:
    subject_ids = model.subjects if isinstance(model, Trigger) else []
    cue_ids = model.cues + model.answer_subjects if isinstance(model, ScenarioGoal) else []
    for subject_id in [*subject_ids, *cue_ids]:
        if subject_id not in content.subjects:
            yield f"subject={subject_id!r} is not defined in subjects/"
        elif isinstance(model, Subject) and content.subjects[subject_id].subjects:
            yield f"subject={subject_id!r} includes other subjects, so it cannot be included"
    if isinstance(model, Reaction | Subject) and model.follow_up not in {None, *content.questions}:
        yield f"followUp={model.follow_up!r} is not the ID of a question"
