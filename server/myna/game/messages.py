"""The JSON messages of WebSocket /game/play. Binary frames hold 16 kHz mono 16-bit PCM."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from myna.game.player import PlayerStatus, PromptOutcome
from myna.game.schemas import GameRunResult
from myna.game.state import GameMode, GamePhase
from myna.schemas import Schema


class JoinGameMessage(Schema):
    """Follows authentication."""

    type: Literal["join"]
    run_id: UUID
    """Chosen by the client. Joining with it again resumes the run."""
    level: int
    mode: GameMode


class SkipPromptMessage(Schema):
    type: Literal["skip"]
    prompt_index: int


class SetPausedMessage(Schema):
    """Has no effect in a lobby or a race."""

    type: Literal["setPaused"]
    is_paused: bool


class LeaveGameMessage(Schema):
    type: Literal["leave"]


GameCommand = SkipPromptMessage | SetPausedMessage | LeaveGameMessage


class GameClientMessage(RootModel[GameCommand]):
    root: Annotated[GameCommand, Field(discriminator="type")]


class WallRead(Schema):
    text: str
    outcome: PromptOutcome | None


class GuardianQuestionRead(Schema):
    text: str
    options: list[str]
    outcome: PromptOutcome | None
    spoken_option: str | None
    answer: str | None
    """Null until the question has an outcome."""


class PlayerStanding(Schema):
    number: int
    """From 1, in the order of joining."""
    display_name: str | None
    is_self: bool
    status: PlayerStatus
    prompt_index: int
    duration_ms: int
    is_rank_final: bool


class GameStateMessage(Schema):
    """Sent after every change, at the end of a timed phase, and with each heartbeat."""

    type: Literal["state"] = "state"
    race_id: UUID | None
    phase: GamePhase
    phase_remaining_ms: int | None
    is_paused: bool
    prompt_index: int
    """Counts the walls and then the questions."""
    duration_ms: int
    penalty_ms: int
    """The cost of one skip or wrong answer."""
    walls: list[WallRead]
    questions: list[GuardianQuestionRead]
    standings: list[PlayerStanding]
    """In the order of rank."""
    result: GameRunResult | None


class AudioAcknowledgedMessage(Schema):
    """Acknowledges one binary frame."""

    type: Literal["audioAcknowledged"] = "audioAcknowledged"


class GameServerMessage(RootModel[GameStateMessage | AudioAcknowledgedMessage]):
    root: Annotated[GameStateMessage | AudioAcknowledgedMessage, Field(discriminator="type")]
