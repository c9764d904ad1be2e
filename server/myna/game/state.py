"""The rules of a game. A solo run is a game with one player.

Phases are derived from timestamps, so no process has to stay alive to start or end a race.
"""

from enum import StrEnum
from typing import NamedTuple
from uuid import UUID, uuid4

from pydantic import BaseModel, Field

from myna.errors import NotFoundError
from myna.game.player import Player, PlayerStatus, PromptOutcome, PromptResult
from myna.game.track import Track

MAX_PLAYER_COUNT = 4
LOBBY_TIMEOUT_MS = 20_000
# Once a race is possible, its lobby waits only this long for one more player.
NEXT_PLAYER_TIMEOUT_MS = 5_000
COUNTDOWN_MS = 3_000
PENALTY_MS = 8_000


class GameMode(StrEnum):
    SOLO = "solo"
    RACE = "race"


class GamePhase(StrEnum):
    LOBBY = "lobby"
    COUNTDOWN = "countdown"
    RUNNING = "running"
    BLOCKED = "blocked"
    GUARDIAN = "guardian"
    FINISHED = "finished"


class TimedPhase(NamedTuple):
    phase: GamePhase
    remaining_ms: int | None = None


class Game(BaseModel):
    id: UUID = Field(default_factory=uuid4)
    version: int = 0
    track: Track
    players: list[Player] = []
    lobby_closes_at_ms: int = 0

    @property
    def is_race(self) -> bool:
        return len(self.players) > 1

    def get_player(self, user_id: UUID, run_id: UUID) -> Player:
        for player in self.players:
            if (player.user_id, player.run_id) == (user_id, run_id) and not player.has_left:
                return player
        raise NotFoundError(f"run_id={run_id} is not part of game_id={self.id}")

    def is_lobby_open(self, now_ms: int) -> bool:
        return now_ms < self.lobby_closes_at_ms and 0 < len(self.players) < MAX_PLAYER_COUNT

    def get_phase(self, player: Player, now_ms: int) -> TimedPhase:
        play_time_ms = self._get_play_time_ms(player, now_ms)
        if self.is_lobby_open(now_ms):
            return TimedPhase(GamePhase.LOBBY, self.lobby_closes_at_ms - now_ms)
        if play_time_ms < 0:
            return TimedPhase(GamePhase.COUNTDOWN, -play_time_ms)
        if player.is_finished:
            return TimedPhase(GamePhase.FINISHED)
        if self.track.find_question(player.prompt_index):
            return TimedPhase(GamePhase.GUARDIAN)
        arrival_ms = player.prompt_offset_ms + self.track.get_approach_ms(player.prompt_index)
        if play_time_ms < arrival_ms:
            return TimedPhase(GamePhase.RUNNING, arrival_ms - play_time_ms)
        return TimedPhase(GamePhase.BLOCKED)

    def get_duration_ms(self, player: Player, now_ms: int) -> int:
        """Return the player's time so far, or the final time, with penalties."""
        play_time_ms = max(0, self._get_play_time_ms(player, now_ms))
        miss_count = player.count_outcomes(PromptOutcome.SKIPPED, PromptOutcome.INCORRECT)
        penalty_ms = miss_count * PENALTY_MS
        return (player.prompt_offset_ms if player.is_finished else play_time_ms) + penalty_ms

    def can_answer(self, player: Player, now_ms: int) -> bool:
        has_started = self._get_play_time_ms(player, now_ms) >= 0
        return has_started and player.paused_at_ms is None and not player.is_finished

    def enter_lobby(self, player: Player, now_ms: int) -> None:
        """Add `player`, who replaces the same user's entry from another device."""
        others = [other for other in self.players if other.user_id != player.user_id]
        self._set_lobby_players([*others, player], now_ms)

    def record_presence(self, player: Player, now_ms: int, *, last_frame_at_ms: int) -> None:
        """Mark `player` as connected, and remove disconnected players from an open lobby."""
        player.last_seen_at_ms = now_ms
        # A replaced socket reports its older frame until it times out.
        player.last_frame_at_ms = max(player.last_frame_at_ms, last_frame_at_ms)
        present_players = [
            other for other in self.players if other.get_status(now_ms) is PlayerStatus.PLAYING
        ]
        if self.is_lobby_open(now_ms) and len(present_players) < len(self.players):
            self._set_lobby_players(present_players, now_ms)

    def reconnect_player(self, player: Player, now_ms: int) -> None:
        """Exclude the time without a connection from a solo run."""
        if self._can_pause(now_ms) and player.paused_at_ms is None:
            disconnected_at_ms = max(player.last_frame_at_ms, self.lobby_closes_at_ms)
            player.paused_duration_ms += now_ms - disconnected_at_ms
        self.record_presence(player, now_ms, last_frame_at_ms=now_ms)

    def remove_player(self, player: Player, now_ms: int) -> None:
        player.has_left = True
        if self.is_lobby_open(now_ms):
            self._set_lobby_players([other for other in self.players if not other.has_left], now_ms)

    def set_paused(self, player: Player, now_ms: int, *, is_paused: bool) -> None:
        if is_paused and player.paused_at_ms is None and self._can_pause(now_ms):
            player.paused_at_ms = now_ms
        elif not is_paused and player.paused_at_ms is not None:
            player.paused_duration_ms += now_ms - player.paused_at_ms
            player.paused_at_ms = None
        self.record_presence(player, now_ms, last_frame_at_ms=now_ms)

    def answer_prompt(
        self, player: Player, now_ms: int, *, prompt_index: int, spoken_text: str | None
    ) -> None:
        """Skip the prompt when `spoken_text` is None. Ignore a `prompt_index` that is stale."""
        if prompt_index != player.prompt_index or not self.can_answer(player, now_ms):
            return
        outcome = self._get_outcome(player, now_ms, spoken_text)
        player.results.append(PromptResult(outcome=outcome, spoken_text=spoken_text))
        player.prompt_offset_ms = self._get_play_time_ms(player, now_ms)
        self.record_presence(player, now_ms, last_frame_at_ms=now_ms)

    def _get_outcome(self, player: Player, now_ms: int, spoken_text: str | None) -> PromptOutcome:
        if spoken_text is None:
            return PromptOutcome.SKIPPED
        if question := self.track.find_question(player.prompt_index):
            is_correct = spoken_text == question.answer
            return PromptOutcome.CORRECT if is_correct else PromptOutcome.INCORRECT
        is_running = self.get_phase(player, now_ms).phase is GamePhase.RUNNING
        return PromptOutcome.BROKEN if is_running else PromptOutcome.BROKEN_AFTER_STOP

    def _can_pause(self, now_ms: int) -> bool:
        return not self.is_race and not self.is_lobby_open(now_ms)

    def _get_play_time_ms(self, player: Player, now_ms: int) -> int:
        """Return the unpaused time since the start, which is negative before it."""
        starts_at_ms = self.lobby_closes_at_ms + COUNTDOWN_MS
        end_ms = now_ms if player.paused_at_ms is None else player.paused_at_ms
        return end_ms - starts_at_ms - player.paused_duration_ms

    def _set_lobby_players(self, players: list[Player], now_ms: int) -> None:
        self.players = players
        deadlines_ms = [player.joined_at_ms + LOBBY_TIMEOUT_MS for player in players]
        if self.is_race:
            is_full = len(players) == MAX_PLAYER_COUNT
            deadlines_ms.append(now_ms if is_full else now_ms + NEXT_PLAYER_TIMEOUT_MS)
        self.lobby_closes_at_ms = min(deadlines_ms, default=now_ms)
