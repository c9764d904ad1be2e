from random import Random

import pytest

from benchmarks.placement import LEARNER_MODELS, measure_accuracy, simulate_attempt
from myna.languages import Level
from myna.placement.estimation import estimate_level, estimate_skill_level
from myna.placement.items import QUESTION_SKILLS, select_next_item


def answer_items(bank, is_known):
    responses = []
    while item := select_next_item(bank, responses, Random(0)):
        responses.append(item.create_response(is_correct=is_known(item)))
    return responses


@pytest.mark.parametrize("model_name", ["typical", "eliminates_one_option", "partial_knowledge"])
def test_learners_who_slip_and_guess_get_their_level(bank, model_name):
    accuracy = measure_accuracy(bank, LEARNER_MODELS[model_name], learners_per_level=60)

    assert accuracy.exact_share >= 0.8
    assert accuracy.within_one_share >= 0.99


@pytest.mark.parametrize("level", Level)
def test_consistent_learner_gets_the_exact_level(bank, level):
    assert estimate_level(answer_items(bank, lambda item: item.level <= level)) == level


def test_learner_who_knows_nothing_gets_a1(bank):
    assert estimate_level(answer_items(bank, lambda item: False)) == Level.A1


@pytest.mark.parametrize("level", Level)
def test_attempt_has_thirty_distinct_items(bank, level):
    responses = simulate_attempt(bank, LEARNER_MODELS["typical"], level, Random(0))

    assert len({response.item_id for response in responses}) == len(responses) == 30


def test_only_the_last_item_is_spoken(bank):
    responses = answer_items(bank, lambda item: True)

    assert [response.skill == "speaking" for response in responses] == [False] * 29 + [True]


def test_skill_levels_follow_the_responses_of_each_skill(bank):
    expected_levels = {"vocabulary": "B1", "grammar": "A2", "listening": "B2"}

    responses = answer_items(bank, lambda item: item.level <= expected_levels.get(item.skill, "B1"))

    levels = {skill: estimate_skill_level(responses, skill) for skill in QUESTION_SKILLS}
    assert levels == expected_levels
