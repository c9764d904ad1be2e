"""Reads content files and collects every validation problem."""

import json
from collections.abc import Callable, Hashable
from dataclasses import dataclass
from pathlib import Path
from typing import TypeVar

from pydantic import BaseModel, ValidationError

from myna.content.fields import ContentContext
from myna.languages import Level, TargetLanguage

ContentT = TypeVar("ContentT")
ModelT = TypeVar("ModelT", bound=BaseModel)


@dataclass(frozen=True)
class ContentProblem:
    file: Path
    json_path: str
    cause: str

    def __str__(self) -> str:
        return f"{self.file}: {self.json_path}: {self.cause}"


class InvalidContentError(Exception):
    """The message has one line per problem."""


def _format_json_path(location: tuple[int | str, ...]) -> str:
    return "$" + "".join(f"[{part}]" if isinstance(part, int) else f".{part}" for part in location)


class ContentReader:
    def __init__(self, directory: Path) -> None:
        self.directory = directory
        self.problems: list[ContentProblem] = []
        self._picture_names = frozenset(json.loads((directory / "pictures.json").read_bytes()))
        self._first_locations: dict[tuple[Hashable, str], str] = {}

    def read_file(
        self,
        file: Path,
        model: type[ModelT],
        target_language: TargetLanguage | None = None,
        level: Level = Level.A1,
    ) -> ModelT | None:
        """Return the parsed `file`, or None after recording its problems."""
        context = ContentContext(self._picture_names, target_language, level)
        try:
            return model.model_validate_json(file.read_text("utf-8-sig"), context=context)
        except ValidationError as validation_error:
            for error in validation_error.errors():
                cause = error["msg"].removeprefix("Value error, ")
                self.add_problem(file, _format_json_path(error["loc"]), cause)
        except (OSError, UnicodeDecodeError) as read_error:
            self.add_problem(file, "$", str(read_error))
        return None

    def add_problem(self, file: Path, json_path: str, cause: str) -> None:
        self.problems.append(ContentProblem(file.relative_to(self.directory), json_path, cause))

    def raise_for_problems(self) -> None:
        if self.problems:
            raise InvalidContentError("\n".join(map(str, self.problems)))

    def check_unique(self, scope: Hashable, value: str, file: Path, json_path: str) -> None:
        """Record a problem when `value` already occurred within `scope`."""
        location = f"{file.relative_to(self.directory)} at {json_path}"
        first_location = self._first_locations.setdefault((scope, value), location)
        if first_location != location:
            self.add_problem(file, json_path, f"{value!r} already occurs in {first_location}")


def load_valid_content(directory: Path, load: Callable[[ContentReader], ContentT]) -> ContentT:
    """Return what `load` reads from `directory`, or raise InvalidContentError."""
    reader = ContentReader(directory)
    content = load(reader)
    reader.raise_for_problems()
    return content
