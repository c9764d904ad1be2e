"""Bayesian estimation of a learner's level from marked responses.

An ability is the rank of the highest mastered level: 0 for a beginner, 1 for A1, 6 for C2.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from itertools import product

import numpy as np

from myna.languages import Level

LEVEL_RANKS = {level: rank for rank, level in enumerate(Level, start=1)}
# A beginner starts at A1 too.
LEVELS_BY_ABILITY = [Level.A1, *Level]
ABILITIES = range(len(LEVELS_BY_ABILITY))

# The probability of knowing an item, by ability minus item rank. The values follow from the rule
# for writing items (solved at their level, mostly failed one level below), not from learner data.
RANK_DIFFERENCES = (-3, -2, -1, 0, 1, 2)
KNOWLEDGE_PROBABILITIES = (0, 0.05, 0.2, 0.8, 0.95, 1)

# Learners differ in both, so the estimate averages over every combination. With one fixed slip
# probability, a few early slips can place a careless learner several levels too low.
SLIP_PROBABILITIES = (0.05, 0.25)
GUESS_PROBABILITIES = (0.15, 0.4)

SKILL_PRIOR_DECAY_PER_LEVEL = 1 / 3


class PlacementSkill(StrEnum):
    VOCABULARY = "vocabulary"
    GRAMMAR = "grammar"
    LISTENING = "listening"
    SPEAKING = "speaking"


@dataclass(frozen=True)
class MarkedResponse:
    item_id: str
    level: Level
    skill: PlacementSkill
    is_correct: bool


def estimate_level(responses: Sequence[MarkedResponse]) -> Level:
    return _get_most_probable_level(compute_posterior(responses))


def estimate_skill_level(responses: Sequence[MarkedResponse], skill: PlacementSkill) -> Level:
    """Estimate from the responses of `skill`, with a prior centered on the overall level.

    A skill has about ten items, all near the overall level. With a uniform prior, a perfect score
    on them would report a level that no item tested.
    """
    overall_rank = LEVEL_RANKS[estimate_level(responses)]
    posterior = compute_posterior([response for response in responses if response.skill == skill])
    return _get_most_probable_level(
        [
            probability * SKILL_PRIOR_DECAY_PER_LEVEL ** abs(ability - overall_rank)
            for ability, probability in enumerate(posterior)
        ]
    )


def compute_posterior(responses: Sequence[MarkedResponse]) -> list[float]:
    """Return the probability of each ability, from a uniform prior."""
    item_ranks = [LEVEL_RANKS[response.level] for response in responses]
    # One row per ability, one column per response.
    differences = np.subtract.outer(ABILITIES, item_ranks)
    knowledge = np.interp(differences, RANK_DIFFERENCES, KNOWLEDGE_PROBABILITIES)
    is_correct = np.array([response.is_correct for response in responses])
    likelihoods = np.zeros(len(ABILITIES))
    for slip, guess in product(SLIP_PROBABILITIES, GUESS_PROBABILITIES):
        correct_probabilities = knowledge * (1 - slip) + (1 - knowledge) * guess
        probabilities = np.where(is_correct, correct_probabilities, 1 - correct_probabilities)
        likelihoods += probabilities.prod(axis=1)
    posterior: list[float] = (likelihoods / likelihoods.sum()).tolist()
    return posterior


def _get_most_probable_level(ability_weights: list[float]) -> Level:
    return LEVELS_BY_ABILITY[ability_weights.index(max(ability_weights))]
