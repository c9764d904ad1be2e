"""Captures the learner's name, city and a food that they like."""

from itertools import takewhile

from myna.content.dialogues import Detail
from myna.languages import LocalizedText
from myna.tutor.rules.message import Message
from myna.tutor.rules.reply_builder import ReplyBuilder, create_untranslated_text
from myna.tutor.text.utterance import Span, collect_indexes
from myna.tutor.text.vocabulary import is_common_word, load_word_zipfs

MAX_PROPER_NOUN_WORD_COUNT = {Detail.NAME: 1, Detail.CITY: 2}
MAX_PROPER_NOUN_LENGTH = 30
MAX_PROPER_NOUN_ZIPF = 5.2
MAX_BARE_ANSWER_WORD_COUNT = 4
PLACE_SUBJECT_ID = "place-name"
LANGUAGE_SUBJECT_ID = "language-name"


def capture_name_and_city(reply: ReplyBuilder, message: Message) -> bool:
    """Acknowledge and remember the details that `message` states. Return whether it has any."""
    lines = reply.content.lines
    acknowledgments = {Detail.NAME: lines.name_captured, Detail.CITY: lines.city_captured}
    proper_nouns = find_proper_nouns(reply, message)
    for detail, value in proper_nouns.items():
        reply.state.details[detail] = create_untranslated_text(value)
        reply.add_variant(acknowledgments[detail])
    return bool(proper_nouns)


def find_proper_nouns(reply: ReplyBuilder, message: Message) -> dict[Detail, str]:
    expected_detail = reply.pending_question.asks_for if reply.pending_question else None
    return {
        detail: value
        for detail in (Detail.NAME, Detail.CITY)
        if (value := find_proper_noun(reply, message, detail, detail == expected_detail))
    }


def find_food(reply: ReplyBuilder, message: Message) -> LocalizedText | None:
    """Return the first food that `message` names without a negation."""
    mentions = [
        (span, food)
        for food in reply.content.foods
        for span in message.find_phrase(reply.get_target_text(food))
        if not message.is_negated(span)
    ]
    return min(mentions, key=lambda mention: mention[0].start)[1] if mentions else None


def find_proper_noun(
    reply: ReplyBuilder, message: Message, detail: Detail, is_expected: bool
) -> str | None:
    """Return the name or city. `is_expected` means that the tutor has just asked for it."""
    intents = reply.content.intents
    is_name = detail == Detail.NAME
    stated = message.find_keyword_slot(
        intents.name_statement if is_name else intents.city_statement
    )
    answered = message.find_keyword_slot(intents.name_answer if is_name else intents.city_answer)
    slots = [stated]
    if is_expected:
        places = [] if is_name else message.find_subject(PLACE_SUBJECT_ID)
        slots += [answered, *places, _find_bare_answer(reply, message)]
    elif is_name and message.find_keywords(intents.greeting):
        slots.append(answered)
    for slot in filter(None, slots):
        # After "my name is", even a common noun such as Rose is a name.
        allows_common_noun = is_name and slot is stated
        if span := _trim_slot(reply, message, slot, detail, allows_common_noun):
            text = message.get_original_text(span)
            if len(text) <= MAX_PROPER_NOUN_LENGTH and not any(map(str.isdigit, text)):
                return text.title() if text.islower() else text
    return None


def _find_bare_answer(reply: ReplyBuilder, message: Message) -> Span | None:
    """Return the start of an answer such as "Anna" or "Leeds, and you?"."""
    indexes = sorted(message.word_indexes - message.function_word_indexes)
    if message.word_count > MAX_BARE_ANSWER_WORD_COUNT or indexes not in ([1], [1, 2]):
        return None
    intents = reply.content.intents
    # The keywords of every language apply, since a beginner may answer "yes" in their own.
    language_names = reply.content.subjects[LANGUAGE_SUBJECT_ID].keywords
    other_answers = [intents.yes, intents.no, intents.thanks, intents.greeting, language_names]
    for keywords in filter(None, other_answers):
        spans = message.find_spans(", ".join(keywords.values()))
        if indexes[0] in collect_indexes(spans):
            return None
    is_capitalized = message.get_original_text(Span(1, 2)).istitle()
    is_listed = message.get_word(1) in load_word_zipfs(reply.context.target_language)
    return Span(1, indexes[-1] + 1) if is_capitalized or is_listed else None


def _trim_slot(
    reply: ReplyBuilder, message: Message, slot: Span, detail: Detail, allows_common_noun: bool
) -> Span | None:
    """Return the leading words of `slot` that can be a proper noun."""
    if message.is_negated(slot):
        return None
    for place in message.find_subject(PLACE_SUBJECT_ID):
        if detail == Detail.CITY and place.start == slot.start:
            return place
    common_indexes = message.function_word_indexes | collect_indexes(message.negations)
    if not allows_common_noun:
        if _is_common_word_at(reply, message, slot.start):
            return None
        for subject in reply.content.subjects.values():
            spans = message.find_mentions(subject)
            # A keyword such as "going to *" also matches a place that the tutor does not know.
            common_indexes |= collect_indexes([span for span in spans if span.start >= slot.start])
    zipfs = load_word_zipfs(reply.context.target_language)
    common_indexes |= {
        index
        for index in slot.indexes[1:]
        if zipfs.get(message.get_word(index), 0) > MAX_PROPER_NOUN_ZIPF
    }
    indexes = list(takewhile(lambda index: index not in common_indexes, slot.indexes))
    word_count = min(len(indexes), MAX_PROPER_NOUN_WORD_COUNT[detail])
    return Span(slot.start, slot.start + word_count) if word_count else None


def _is_common_word_at(reply: ReplyBuilder, message: Message, index: int) -> bool:
    word = message.get_original_text(Span(index, index + 1))
    # A keyboard capitalizes the first word by itself, so only a later capital marks a name.
    is_marked_as_name = word.istitle() and index > min(message.word_indexes)
    return not is_marked_as_name and is_common_word(word, reply.context.learner_languages)
