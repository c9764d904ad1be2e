"""Reactions that fit any question: to a food, a subject, a taste or an unknown thing."""

from dataclasses import dataclass

from myna.content.dialogues import Detail
from myna.content.steering import SubjectKind
from myna.languages import Level
from myna.tutor.rules.details import find_food
from myna.tutor.rules.message import Message
from myna.tutor.rules.reply_builder import ReplyBuilder, create_untranslated_text
from myna.tutor.text.language_detection import is_other_language
from myna.tutor.text.utterance import collect_indexes
from myna.tutor.text.vocabulary import has_known_word, load_word_zipfs

MAX_STATEMENT_WORD_COUNT = 8
MIN_THEME_MENTION_COUNT = 2
MAX_ECHO_WORD_COUNT = 3
MAX_THING_ZIPF = 5.2
FIRST_PERSON_SUBJECT_ID = "first-person"
NUMBER_SUBJECT_ID = "number"
FAMILY_COUNT_SUBJECT_IDS = ["possession", "count", "family"]


@dataclass(frozen=True)
class Recognition:
    """The reply has a reaction to the answer."""

    follow_up_id: str | None = None


def react_to_content(reply: ReplyBuilder, message: Message) -> Recognition | None:
    is_open_ended = reply.pending_question is None or reply.pending_question.is_open_ended
    is_opinion = reply.context.level >= Level.B2 and message.word_count > MAX_STATEMENT_WORD_COUNT
    # In an opinion, a thing is usually an example and not the point.
    if is_opinion and not is_open_ended:
        return remark_on_subject(reply, message, SubjectKind.THEME)
    return (
        react_to_food(reply, message)
        or remark_on_subject(reply, message, SubjectKind.THING)
        or _react_to_taste(reply, message)
        or remark_on_subject(reply, message, SubjectKind.THEME)
    )


def remark_on_possession(reply: ReplyBuilder, message: Message) -> Recognition | None:
    """Read a bare "I have two brothers" as a fact, not as the reason that a question asks for."""
    question = reply.pending_question
    if question is None or question.is_either_or or question.is_yes_or_no:
        return None
    mentions = [message.find_subject(subject_id) for subject_id in FAMILY_COUNT_SUBJECT_IDS]
    if all(mentions) and message.consists_of([span for spans in mentions for span in spans]):
        return remark_on_subject(reply, message, SubjectKind.THING)
    return None


def acknowledge_unknown_thing(reply: ReplyBuilder, message: Message) -> Recognition | None:
    """Accept a short answer to an open question. It is not quoted, since it could be anything."""
    question = reply.pending_question
    if question is None or not question.is_open_ended or message.negations:
        return None
    language = reply.context.target_language
    if message.word_count > MAX_STATEMENT_WORD_COUNT or is_other_language(message.text, language):
        return None
    zipfs = load_word_zipfs(language)
    question_words = message.parse_text(reply.get_target_text(question.text)).words
    content_words = set(map(message.get_word, message.word_indexes - message.function_word_indexes))
    has_thing = any(zipfs.get(word, 0) <= MAX_THING_ZIPF for word in content_words - question_words)
    if not has_thing or not has_known_word(message.text, language):
        return None
    reply.add_variant(reply.content.lines.unknown_thing)
    return Recognition()


def react_to_food(reply: ReplyBuilder, message: Message) -> Recognition | None:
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
    first_person = message.find_subject(FIRST_PERSON_SUBJECT_ID)
    content_indexes = set(span.indexes) - message.function_word_indexes
    if not content_indexes or span.overlaps_any(first_person + message.negations):
        return None
    # The echo is spoken in the tutor's voice, so it may contain only words from the content.
    if content_indexes <= _collect_known_thing_indexes(reply, message):
        phrase = create_untranslated_text(message.get_original_text(span))
        is_disliked = disliked is not None or message.is_negated(span)
        reply.add_variant(lines.dislike if is_disliked else lines.like, phrase)
    else:
        reply.add_variant(lines.unknown_thing)
    return Recognition()


def _collect_known_thing_indexes(reply: ReplyBuilder, message: Message) -> set[int]:
    spans = []
    for subject in reply.content.subjects.values():
        if subject.remark:
            spans += message.find_mentions(subject)
    for food in reply.content.foods:
        spans += message.find_phrase(reply.get_target_text(food))
    return collect_indexes(spans)


def remark_on_subject(
    reply: ReplyBuilder, message: Message, kind: SubjectKind
) -> Recognition | None:
    """Remark on the most mentioned subject that the learner, not the question, brought up."""
    question = reply.pending_question
    question_text = message.parse_text(reply.get_target_text(question.text) if question else "")
    # The point of an answer to a yes-or-no question is its stance, not a theme in passing.
    is_yes_or_no = question is not None and question.is_yes_or_no
    min_mention_count = MIN_THEME_MENTION_COUNT if kind == SubjectKind.THEME and is_yes_or_no else 1
    ranked = []
    for subject_id, subject in reply.content.subjects.items():
        if subject.remark is None or subject.kind != kind:
            continue
        spans = message.find_matches(subject, ignores_negation=kind == SubjectKind.THEME)
        if len(spans) >= min_mention_count and not question_text.find_mentions(subject):
            is_repeated = subject_id in reply.state.remarked_subject_ids
            is_before_focus = spans[-1].end <= message.focus_index
            # The lowest rank wins. The last two items prefer the earliest and longest mention.
            rank = (is_before_focus, is_repeated, -len(spans), spans[0].start, -spans[0].end)
            ranked.append((rank, subject_id, subject.remark))
    if not ranked:
        return None
    _, subject_id, remark = min(ranked)
    reply.add_line(remark)
    if subject_id not in reply.state.remarked_subject_ids:
        reply.state.remarked_subject_ids.append(subject_id)
    return Recognition(reply.content.subjects[subject_id].follow_up)
