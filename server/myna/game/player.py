"""One player's part of a game."""

from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel, Field

from myna.game.track import PROMPT_COUNT

HEARTBEAT_INTERVAL_MS = 3_000
PRESENCE_TIMEOUT_MS = 9_000


class PromptOutcome(StrEnum):
    BROKEN = "broken"
    BROKEN_AFTER_STOP = "brokenAfterStop"
    CORRECT = "correct"
    INCORRECT = "incorrect"
    SKIPPED = "skipped"


class PlayerStatus(StrEnum):
    PLAYING = "playing"
    DISCONNECTED = "disconnected"
    LEFT = "left"
    FINISHED = "finished"


class PromptResult(BaseModel):
    outcome: PromptOutcome
    spoken_text: str | None


class Player(BaseModel):
    user_id: UUID
    run_id: UUID
    display_name: str | None
    joined_at_ms: int
    last_seen_at_ms: int
    last_frame_at_ms: int = Field(default_factory=lambda fields: fields["last_seen_at_ms"])
    """Precedes `last_seen_at_ms` while the server has not noticed that the network is lost."""
    has_left: bool = False
    paused_at_ms: int | None = None
    paused_duration_ms: int = 0
    prompt_offset_ms: int = 0
    """The play time at which the current prompt began."""
    results: list[PromptResult] = []

    @property
    def prompt_index(self) -> int:
        return len(self.results)

    @property
    def is_finished(self) -> bool:
        return self.prompt_index == PROMPT_COUNT

    def count_outcomes(self, *outcomes: PromptOutcome) -> int:
        return sum(result.outcome in outcomes for result in self.results)

    def get_status(self, now_ms: int) -> PlayerStatus:
        if self.is_finished:
            return PlayerStatus.FINISHED
        if self.has_left:
            return PlayerStatus.LEFT
        # A killed API process reports no disconnect, so presence is inferred from heartbeats.
        is_present = now_ms - self.last_seen_at_ms <= PRESENCE_TIMEOUT_MS
        return PlayerStatus.PLAYING if is_present else PlayerStatus.DISCONNECTED
