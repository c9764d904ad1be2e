"""The scenario list."""

from collections.abc import Iterable

from myna.content.dialogues import ScenarioFile
from myna.languages import Goal, InterfaceLanguage, TargetLanguage
from myna.tutor.interface import translate_line
from myna.tutor.schemas import ScenarioGoalRead, ScenarioRead


def create_scenario_list(
    scenarios: Iterable[ScenarioFile],
    target_language: TargetLanguage,
    interface_language: InterfaceLanguage,
    learning_goal: Goal | None,
) -> list[ScenarioRead]:
    ordered = sorted(scenarios, key=lambda item: (item.learning_goal != learning_goal, item.level))
    return [_create_scenario_read(item, target_language, interface_language) for item in ordered]


def _create_scenario_read(
    scenario: ScenarioFile, target: TargetLanguage, interface: InterfaceLanguage
) -> ScenarioRead:
    goals = [
        ScenarioGoalRead(
            id=goal.id,
            title=goal.title,
            hints=[translate_line(hint, target, interface) for hint in goal.hints],
        )
        for goal in scenario.goals
    ]
    return ScenarioRead(
        **scenario.model_dump(exclude={"goals", "closing"}),
        target_lang=target,
        goals=goals,
        expected_phrases=[hint.text for goal in goals for hint in goal.hints],
    )
