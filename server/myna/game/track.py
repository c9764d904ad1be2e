"""The walls and questions of one game, drawn from a level. Both are called prompts."""

import math
import random

from pydantic import BaseModel

from myna.content.game import QUESTIONS_PER_RUN, WALLS_PER_RUN, GameLevel

PROMPT_COUNT = WALLS_PER_RUN + QUESTIONS_PER_RUN
BASE_APPROACH_MS = 2_500
APPROACH_MS_PER_WORD = 500
TARGET_MS_PER_QUESTION = 6_500
TARGET_STEP_MS = 5_000


class TrackQuestion(BaseModel):
    text: str
    options: list[str]
    answer: str


class Track(BaseModel):
    level: int
    walls: list[str]
    questions: list[TrackQuestion]

    def find_question(self, prompt_index: int) -> TrackQuestion | None:
        """Return None when the prompt is a wall."""
        question_index = prompt_index - WALLS_PER_RUN
        return self.questions[question_index] if question_index >= 0 else None

    def get_approach_ms(self, wall_index: int) -> int:
        """Return how long the runner takes to reach a wall from the previous one."""
        return BASE_APPROACH_MS + APPROACH_MS_PER_WORD * len(self.walls[wall_index].split())

    def get_target_ms(self) -> int:
        """Return the longest duration that earns the star for time."""
        walls_ms = sum(map(self.get_approach_ms, range(WALLS_PER_RUN)))
        total_ms = walls_ms + QUESTIONS_PER_RUN * TARGET_MS_PER_QUESTION
        return math.ceil(total_ms / TARGET_STEP_MS) * TARGET_STEP_MS


def draw_track(level: GameLevel) -> Track:
    questions = [
        TrackQuestion(
            text=question.text,
            options=random.sample(question.options, len(question.options)),
            answer=question.answer,
        )
        for question in random.sample(level.questions, QUESTIONS_PER_RUN)
    ]
    walls = random.sample(level.walls, WALLS_PER_RUN)
    return Track(level=level.number, walls=walls, questions=questions)
