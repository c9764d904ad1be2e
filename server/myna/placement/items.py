"""The item bank of a language, and the adaptive choice of the next item."""

from collections.abc import Sequence
from dataclasses import dataclass
from random import Random

from myna.content.placement import PlacementFile, PlacementQuestion, PlacementSentence
from myna.languages import Level
from myna.placement.estimation import (
    LEVEL_RANKS,
    MarkedResponse,
    PlacementSkill,
    compute_posterior,
    estimate_level,
)

ITEM_COUNT = 30
QUESTION_SKILLS = (PlacementSkill.VOCABULARY, PlacementSkill.GRAMMAR, PlacementSkill.LISTENING)


@dataclass(frozen=True)
class BankItem:
    level: Level
    skill: PlacementSkill
    content: PlacementQuestion | PlacementSentence

    def create_response(self, *, is_correct: bool) -> MarkedResponse:
        return MarkedResponse(self.content.id, self.level, self.skill, is_correct)


def list_bank_items(level: Level, file: PlacementFile) -> list[BankItem]:
    return [
        *(BankItem(level, PlacementSkill(question.skill), question) for question in file.items),
        *(BankItem(level, PlacementSkill.SPEAKING, sentence) for sentence in file.sentences),
    ]


def select_next_item(
    bank: Sequence[BankItem], responses: Sequence[MarkedResponse], random: Random
) -> BankItem | None:
    """Return a question, a sentence as the last item, or None when the test is complete."""
    if len(responses) == ITEM_COUNT:
        return None
    if len(responses) < ITEM_COUNT - 1:
        return select_question(bank, responses, random)
    level = estimate_level(responses)
    return random.choice(
        [item for item in bank if item.skill == PlacementSkill.SPEAKING and item.level == level]
    )


def select_question(
    bank: Sequence[BankItem], responses: Sequence[MarkedResponse], random: Random
) -> BankItem:
    """Return an unused question of the next skill, at the level whose mastery is least certain."""
    skill = QUESTION_SKILLS[len(responses) % len(QUESTION_SKILLS)]
    used_ids = {response.item_id for response in responses}
    candidates = [item for item in bank if item.skill == skill and item.content.id not in used_ids]
    posterior = compute_posterior(responses)
    certainties = {level: abs(sum(posterior[rank:]) - 0.5) for level, rank in LEVEL_RANKS.items()}
    level = min((item.level for item in candidates), key=lambda level: certainties[level])
    return random.choice([item for item in candidates if item.level == level])
