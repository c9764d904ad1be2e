"""What the tutor remembers about a thread. Its size does not depend on the thread's length."""

from typing import Self

from pydantic import BaseModel

from myna.languages import LocalizedText


def _merge_ids(first: list[str], second: list[str]) -> list[str]:
    return list(dict.fromkeys([*first, *second]))


class DialogueState(BaseModel):
    turn_count: int = 0
    topic_id: str | None = None
    question_id: str | None = None
    """The question that awaits an answer."""
    was_misunderstood: bool = False
    """Whether an answer to that question has already gone unrecognized."""
    is_emergency: bool = False
    """Whether the last reply was an emergency response."""
    asked_question_ids: list[str] = []
    remarked_subject_ids: list[str] = []
    details: dict[str, LocalizedText] = {}
    completed_goal_ids: list[str] = []

    def start_next_turn(self) -> Self:
        """Return a copy that the next reply may change."""
        update = {"turn_count": self.turn_count + 1, "is_emergency": False}
        return self.model_copy(update=update, deep=True)

    def merge_progress(self, stored: Self) -> Self:
        """Keep the progress of a concurrent message that was stored first."""
        progress = {
            "asked_question_ids": _merge_ids(stored.asked_question_ids, self.asked_question_ids),
            "completed_goal_ids": _merge_ids(stored.completed_goal_ids, self.completed_goal_ids),
            "details": stored.details | self.details,
        }
        return self.model_copy(update=progress)
