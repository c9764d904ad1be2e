"""One turn of a scenario."""

from myna.content.dialogues import ScenarioFile, ScenarioGoal
from myna.tutor.rules.details import find_proper_noun
from myna.tutor.rules.message import Message
from myna.tutor.rules.reactions import select_reaction
from myna.tutor.rules.reply_builder import ReplyBuilder


def list_open_goals(reply: ReplyBuilder, scenario: ScenarioFile) -> list[ScenarioGoal]:
    return [goal for goal in scenario.goals if goal.id not in reply.state.completed_goal_ids]


def prompt_next_goal(reply: ReplyBuilder, scenario: ScenarioFile) -> None:
    open_goals = list_open_goals(reply, scenario)
    reply.add_line(open_goals[0].prompt if open_goals else scenario.closing)
    reply.suggestions = open_goals[0].hints if open_goals else []


def continue_scenario(reply: ReplyBuilder, message: Message, scenario: ScenarioFile) -> bool:
    """Return False, with nothing added to `reply`, when `message` is not understood."""
    open_goals = list_open_goals(reply, scenario)
    attempted_goals = [
        goal
        for index, goal in enumerate(open_goals)
        if _is_attempted(reply, message, goal, is_prompted=index == 0)
    ]
    for goal in attempted_goals:
        if set(goal.requires) <= set(reply.state.completed_goal_ids):
            reply.state.completed_goal_ids.append(goal.id)
            reply.add_line(goal.response)
    if reply.is_empty and attempted_goals:
        reply.add_variant(reply.content.lines.scenario_too_early)
    if reply.is_empty and open_goals:
        _respond_without_progress(reply, message, scenario, open_goals[0])
        if reply.is_empty:
            return False
    prompt_next_goal(reply, scenario)
    return True


def _is_attempted(
    reply: ReplyBuilder, message: Message, goal: ScenarioGoal, is_prompted: bool = False
) -> bool:
    if goal.asks_for and find_proper_noun(reply, message, goal.asks_for, is_prompted):
        return True
    is_accepted_polarity = goal.accepts_yes_or_no and message.is_plain_yes_or_no
    if is_prompted and (
        is_accepted_polarity or _mentions_any(reply, message, goal.answer_subjects)
    ):
        return True
    spans = message.find_matches(goal, goal.ignores_negation)
    if not spans:
        return False
    return not goal.cues or _mentions_any(reply, message, goal.cues) or message.consists_of(spans)


def _mentions_any(reply: ReplyBuilder, message: Message, subject_ids: list[str]) -> bool:
    return any(message.find_mentions(reply.content.subjects[key]) for key in subject_ids)


def _respond_without_progress(
    reply: ReplyBuilder, message: Message, scenario: ScenarioFile, next_goal: ScenarioGoal
) -> None:
    intents, lines = reply.content.intents, reply.content.lines
    if message.is_request(intents.repeat):
        reply.add_variant(lines.repeat)
    elif message.is_request(intents.simplify):
        reply.add_variant(lines.repeat)
        reply.add_note_variant(lines.question_meaning_note, next_goal.prompt)
    elif aside := select_reaction(message, scenario.asides):
        reply.add_line(aside.text)
    elif (
        message.is_request(intents.thanks)
        or message.is_plain_yes_or_no
        or any(_is_attempted(reply, message, goal) for goal in scenario.goals)
    ):
        reply.add_variant(lines.scenario_acknowledgment)
    elif message.is_request(intents.greeting):
        reply.add_variant(lines.greeting)
