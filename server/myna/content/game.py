"""Format of the runner game's levels. Each CEFR level has one file."""

from functools import cache
from pathlib import Path
from typing import Self

from pydantic import Field, model_validator

from myna.content.fields import ContentModel, MultilingualText, PictureName, Text, require_unique
from myna.content.reader import ContentReader, load_valid_content
from myna.languages import Level

WALLS_PER_RUN = 10
QUESTIONS_PER_RUN = 3


class GuardianQuestion(ContentModel):
    text: Text = Field(max_length=70)
    answer: Text
    distractors: list[Text] = Field(min_length=2, max_length=2)

    @property
    def options(self) -> list[str]:
        return [self.answer, *self.distractors]

    @model_validator(mode="after")
    def validate_options(self) -> Self:
        require_unique(self.options, "options")
        return self


class GameLevelContent(ContentModel):
    """A level holds at least twice what one run draws, so that replays differ."""

    title: MultilingualText
    picture: PictureName
    walls: list[Text] = Field(min_length=2 * WALLS_PER_RUN)
    questions: list[GuardianQuestion] = Field(min_length=2 * QUESTIONS_PER_RUN)

    @model_validator(mode="after")
    def validate_walls(self) -> Self:
        require_unique(self.walls, "walls")
        return self


class GameLevelsFile(ContentModel):
    levels: list[GameLevelContent] = Field(min_length=3, max_length=3)
    """The count is fixed, because stored runs refer to a level by its position."""


class GameLevel(GameLevelContent):
    number: int
    cefr_level: Level


def load_game_levels(reader: ContentReader) -> dict[int, GameLevel]:
    levels: dict[int, GameLevel] = {}
    for cefr_level in Level:
        file = reader.directory / "game" / f"{cefr_level.lower()}.json"
        if content := reader.read_file(file, GameLevelsFile):
            for number, level in enumerate(content.levels, start=len(levels) + 1):
                levels[number] = GameLevel(number=number, cefr_level=cefr_level, **dict(level))
    return levels


@cache
def get_game_levels(content_directory: Path) -> dict[int, GameLevel]:
    """Return the levels by number."""
    return load_valid_content(content_directory, load_game_levels)
