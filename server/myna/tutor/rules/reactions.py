"""Reacts to what an answer says, trying the most specific reading first."""

from dataclasses import dataclass

from myna.content.dialogues import Detail, Polarity, Reaction
from myna.content.steering import SubjectKind
from myna.tutor.rules.details import capture_name_and_city, find_food
from myna.tutor.rules.message import MAX_POLARITY_INDEX, Message
from myna.tutor.rules.reply_builder import ReplyBuilder, create_untranslated_text

MAX_SHORT_ANSWER_WORD_COUNT = 12
MIN_OPINION_WORD_COUNT = 6
MAX_ECHO_WORD_COUNT = 3
FIRST_PERSON_SUBJECT_ID = "first-person"


@dataclass(frozen=True)
class Recognition:
    """The answer was understood, and the reply has a reaction to it."""

    follow_up_id: str | None = None


def react_to_answer(reply: ReplyBuilder, message: Message) -> Recognition | None:
    shared_reactions = reply.content.reactions
    question = reply.pending_question
    reactions = question.reactions if question else []
    if capture_name_and_city(reply, message):
        return Recognition()
    asks_for_food = question is not None and question.asks_for == Detail.FOOD
    return (
        _add_reaction(reply, select_reaction(message, shared_reactions.overriding))
        or (_react_to_food(reply, message) if asks_for_food else None)
        or _add_reaction(reply, select_reaction(message, reactions))
        or _react_to_stated_polarity(reply, message, reactions)
        or _add_reaction(reply, select_reaction(message, shared_reactions.fallback))
        or _react_to_content(reply, message)
        or _add_reaction(reply, _find_by_polarity(reactions, _infer_polarity(reply, message)))
    )


def select_reaction(message: Message, reactions: list[Reaction]) -> Reaction | None:
    """Return the reaction whose keywords fit best and that contradicts no stated yes or no."""
    ranked = []
    for index, reaction in enumerate(reactions):
        spans = message.find_matches(reaction, reaction.ignores_negation)
        if spans and {reaction.answer, message.polarity} != {"yes", "no"}:
            preferred = [span for span in spans if span.end > message.preference_index]
            first = (preferred or spans)[0]
            theme_count = len(spans) if reaction.ignores_negation else 1
            is_general = reaction.answer is not None
            ranked.append((not preferred, is_general, -theme_count, first.start, -first.end, index))
    return reactions[min(ranked)[-1]] if ranked else None


def _add_reaction(reply: ReplyBuilder, reaction: Reaction | None) -> Recognition | None:
    if reaction is None:
        return None
    reply.add_line(reaction.text)
    return Recognition(reaction.follow_up)


def _find_by_polarity(reactions: list[Reaction], polarity: Polarity | None) -> Reaction | None:
    return next((item for item in reactions if polarity and item.answer == polarity), None)


def _react_to_stated_polarity(
    reply: ReplyBuilder, message: Message, reactions: list[Reaction]
) -> Recognition | None:
    # An affirmed keyword would already have selected its reaction, so this mention is negated.
    is_denial = any(message.find_mentions(item) for item in reactions if item.answer == "yes")
    polarity = message.polarity or ("no" if is_denial else None)
    recognition = _add_reaction(reply, _find_by_polarity(reactions, polarity))
    if recognition and message.word_count <= MAX_SHORT_ANSWER_WORD_COUNT:
        return _remark_on_subject(reply, message, SubjectKind.THING) or recognition
    return recognition


def _infer_polarity(reply: ReplyBuilder, message: Message) -> Polarity | None:
    if message.word_count > MAX_SHORT_ANSWER_WORD_COUNT:
        return None
    if any(span.start <= MAX_POLARITY_INDEX for span in message.negations):
        return "no"
    return "yes" if message.find_keywords(reply.content.intents.implied_yes) else None


def _react_to_content(reply: ReplyBuilder, message: Message) -> Recognition | None:
    # In a long answer, a single thing is usually an example and not the point.
    if message.word_count > MAX_SHORT_ANSWER_WORD_COUNT:
        return _remark_on_subject(reply, message, SubjectKind.THEME) or _remark_on_subject(
            reply, message, SubjectKind.THING
        )
    is_opinion = message.word_count >= MIN_OPINION_WORD_COUNT
    return (
        _react_to_food(reply, message)
        or _remark_on_subject(reply, message, SubjectKind.THING)
        or _react_to_taste(reply, message)
        or (_remark_on_subject(reply, message, SubjectKind.THEME) if is_opinion else None)
    )


def _react_to_food(reply: ReplyBuilder, message: Message) -> Recognition | None:
    food = find_food(reply, message)
    if food is None:
        return None
    reply.state.details[Detail.FOOD] = food
    reply.add_variant(reply.content.lines.food_captured)
    return Recognition()


def _react_to_taste(reply: ReplyBuilder, message: Message) -> Recognition | None:
    intents, lines = reply.content.intents, reply.content.lines
    disliked = message.find_keyword_slot(intents.dislike)
    span = disliked or message.find_keyword_slot(intents.like)
    if span is None or len(span.indexes) > MAX_ECHO_WORD_COUNT:
        return None
    # An echo of "my job" or "it" would not make sense from the tutor.
    first_person = message.find_mentions(reply.content.subjects[FIRST_PERSON_SUBJECT_ID])
    content_indexes = set(span.indexes) - message.function_word_indexes
    if not content_indexes or span.overlaps_any(first_person + message.negations):
        return None
    phrase = create_untranslated_text(message.get_original_text(span))
    is_disliked = disliked is not None or message.is_negated(span)
    reply.add_variant(lines.dislike if is_disliked else lines.like, phrase)
    return Recognition()


def _remark_on_subject(
    reply: ReplyBuilder, message: Message, kind: SubjectKind
) -> Recognition | None:
    """Remark on the most mentioned subject that the learner, not the question, brought up."""
    question = reply.pending_question
    question_text = message.parse_text(reply.get_target_text(question.text) if question else "")
    ranked = []
    for subject_id, subject in reply.content.subjects.items():
        if subject.remark is None or subject.kind != kind:
            continue
        spans = message.find_matches(subject, ignores_negation=kind == SubjectKind.THEME)
        if spans and not question_text.find_mentions(subject):
            is_repeated = subject_id in reply.state.remarked_subject_ids
            rank = (is_repeated, -len(spans), spans[0].start, -spans[0].end)
            ranked.append((rank, subject_id, subject.remark))
    if not ranked:
        return None
    _, subject_id, remark = min(ranked)
    reply.add_line(remark)
    if subject_id not in reply.state.remarked_subject_ids:
        reply.state.remarked_subject_ids.append(subject_id)
    return Recognition(reply.content.subjects[subject_id].follow_up)
