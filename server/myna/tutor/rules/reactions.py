"""Reacts to what an answer says, trying the most specific reading first."""

from typing import NamedTuple

from myna.content.dialogues import Detail, Polarity, Reaction, TutorQuestion
from myna.content.steering import SubjectKind
from myna.tutor.rules.details import capture_name_and_city
from myna.tutor.rules.message import Message
from myna.tutor.rules.remarks import (
    MAX_STATEMENT_WORD_COUNT,
    Recognition,
    acknowledge_unknown_thing,
    react_to_content,
    react_to_food,
    remark_on_possession,
    remark_on_subject,
)
from myna.tutor.rules.reply_builder import ReplyBuilder
from myna.tutor.text.utterance import Span


class _Rank(NamedTuple):
    """The lowest rank wins, and an earlier field outweighs all later ones."""

    is_before_focus: bool
    fits_plain_yes_or_no: bool
    negative_theme_count: int
    start_index: int
    negative_word_count: int


def react_to_answer(reply: ReplyBuilder, message: Message) -> Recognition | None:
    shared_reactions = reply.content.reactions
    question = reply.pending_question
    reactions = question.reactions if question else []
    if capture_name_and_city(reply, message):
        return Recognition()
    asks_for_food = question is not None and question.asks_for == Detail.FOOD
    return (
        _add_reaction(reply, select_reaction(message, shared_reactions.overriding))
        or (react_to_food(reply, message) if asks_for_food else None)
        or remark_on_possession(reply, message)
        or _add_reaction(reply, select_reaction(message, reactions))
        or _react_to_stated_polarity(reply, message, reactions)
        or _add_reaction(reply, select_reaction(message, shared_reactions.fallback))
        or _add_reaction(reply, _find_remaining_option(message, question))
        or react_to_content(reply, message)
        or _add_reaction(reply, _find_by_polarity(reactions, _infer_polarity(reply, message)))
        or acknowledge_unknown_thing(reply, message)
    )


def select_reaction(message: Message, reactions: list[Reaction]) -> Reaction | None:
    """Return the reaction whose keywords fit best and that contradicts no stated yes or no."""
    candidates = [
        (_rank_reaction(message, reaction, spans), reaction)
        for reaction in reactions
        if (spans := message.find_matches(reaction, reaction.ignores_negation))
        and {reaction.answer, message.polarity} != {"yes", "no"}
    ]
    return min(candidates, key=lambda candidate: candidate[0])[1] if candidates else None


def _rank_reaction(message: Message, reaction: Reaction, spans: list[Span]) -> _Rank:
    focused_spans = [span for span in spans if span.end > message.focus_index]
    first_span = (focused_spans or spans)[0]
    return _Rank(
        is_before_focus=not focused_spans,
        fits_plain_yes_or_no=reaction.answer is not None,
        negative_theme_count=-len(spans) if reaction.ignores_negation else -1,
        start_index=first_span.start,
        negative_word_count=-len(first_span.indexes),
    )


def _add_reaction(reply: ReplyBuilder, reaction: Reaction | None) -> Recognition | None:
    if reaction is None:
        return None
    reply.add_line(reaction.text)
    return Recognition(reaction.follow_up)


def _find_remaining_option(message: Message, question: TutorQuestion | None) -> Reaction | None:
    """An affirmed option would already have been selected, so a mentioned one is negated."""
    options = question.reactions if question and question.is_either_or else []
    remaining = [option for option in options if not message.find_mentions(option)]
    return remaining[0] if len(remaining) == 1 else None


def _find_by_polarity(reactions: list[Reaction], polarity: Polarity | None) -> Reaction | None:
    return next((item for item in reactions if polarity and item.answer == polarity), None)


def _react_to_stated_polarity(
    reply: ReplyBuilder, message: Message, reactions: list[Reaction]
) -> Recognition | None:
    # An affirmed keyword would already have selected its reaction, so this mention is negated.
    is_denial = any(message.find_mentions(item) for item in reactions if item.answer == "yes")
    polarity = message.polarity or ("no" if is_denial else None)
    recognition = _add_reaction(reply, _find_by_polarity(reactions, polarity))
    if recognition and message.word_count <= MAX_STATEMENT_WORD_COUNT:
        return remark_on_subject(reply, message, SubjectKind.THING) or recognition
    return recognition


def _infer_polarity(reply: ReplyBuilder, message: Message) -> Polarity | None:
    """Read a short first clause, such as "I never do" or "Almost always", as a no or a yes."""
    clause = message.extract_first_clause()
    if reply.pending_question is None or clause.word_count > MAX_STATEMENT_WORD_COUNT:
        return None
    if clause.negations:
        return "no"
    # Many languages say yes by repeating the verb of the question.
    question = message.parse_text(reply.get_target_text(reply.pending_question.text))
    is_echo = clause.word_count == 1 and clause.words <= question.words
    return "yes" if is_echo or clause.find_keywords(reply.content.intents.implied_yes) else None
