from typing import Literal

from myna.languages import Level, LocalizedText
from myna.schemas import Schema


class GameLevelRead(Schema):
    number: int
    cefr_level: Level
    title: LocalizedText
    picture: str
    is_open: bool
    star_count: int
    best_duration_ms: int | None
    """Of the runs that earned a star."""


class StarGoal(Schema):
    kind: Literal["walls", "guardian", "time"]
    value: int
    target: int
    """A minimum count, or for `time` a maximum in milliseconds."""
    is_met: bool


class GameRunResult(Schema):
    duration_ms: int
    star_count: int
    goals: list[StarGoal]
    best_duration_ms: int | None
    next_level: int | None
    """Null when the next level is locked, and after the last level."""
