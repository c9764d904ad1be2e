"""Matches a player's audio against the current wall or question."""

from contextlib import ExitStack
from dataclasses import dataclass

from myna.game.track import Track
from myna.languages import TargetLanguage
from myna.speech.audio.pcm import SAMPLE_RATE
from myna.speech.service import SpeechService
from myna.speech.streaming.prompt_matcher import PromptMatcher
from myna.speech.streaming.recording import LiveRecording
from myna.users.models import User


@dataclass(frozen=True)
class Utterance:
    """The audio of one prompt, to which the limits of one upload apply."""

    prompt_index: int
    accepted_texts: list[str]
    matcher: PromptMatcher
    recording: LiveRecording

    def match_frame(self, frame: bytes) -> str | None:
        """Return the accepted text that has been spoken, or None to keep listening. Blocks."""
        index = self.matcher.match_samples(self.recording.append_frame(frame))
        return None if index is None else self.accepted_texts[index]


class PromptListener:
    """Holds a slot of the speech pool while an utterance is open."""

    def __init__(self, speech: SpeechService, user: User, track: Track) -> None:
        self._speech = speech
        self._user = user
        self._track = track
        self._slot = ExitStack()
        self._utterance: Utterance | None = None

    async def open_utterance(self, prompt_index: int) -> Utterance:
        """Return the utterance of `prompt_index`, which may be open already."""
        if self._utterance and self._utterance.prompt_index == prompt_index:
            return self._utterance
        await self._speech.count_request(self._user)
        # Nothing is awaited between these two calls, so a run keeps its slot from wall to wall.
        self.close_utterance()
        self._slot.enter_context(self._speech.reserve_live_slot(self._user))
        question = self._track.find_question(prompt_index)
        texts = question.options if question else [self._track.walls[prompt_index]]
        distractors = [wall for wall in self._track.walls if wall not in texts]
        matcher = await self._speech.pool.run_in_reserved_slot(
            PromptMatcher, self._speech.recognizer, TargetLanguage.EN, texts, distractors
        )
        self._utterance = Utterance(prompt_index, texts, matcher, LiveRecording(SAMPLE_RATE))
        return self._utterance

    async def match_frame(self, prompt_index: int, frame: bytes) -> str | None:
        utterance = await self.open_utterance(prompt_index)
        return await self._speech.pool.run_in_reserved_slot(utterance.match_frame, frame)

    def close_utterance(self) -> None:
        self._utterance = None
        self._slot.close()
