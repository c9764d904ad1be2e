"""Answers what the learner asks about the tutor."""

from rapidfuzz import fuzz, process, utils

from myna.languages import LocalizedText
from myna.tutor.rules.message import Message
from myna.tutor.rules.reactions import select_reaction
from myna.tutor.rules.reply_builder import ReplyBuilder
from myna.tutor.text.tokenizer import fold_word
from myna.tutor.text.utterance import Span

MIN_QUESTION_SIMILARITY = 94
MIN_QUESTION_WORD_COUNT = 3


def split_question(reply: ReplyBuilder, message: Message) -> tuple[Message, Message | None]:
    """Split "Fine, and you?" into the statement and the question to the tutor."""
    intents = reply.content.intents
    spans = message.find_keywords(intents.return_question) + message.find_keywords(intents.question)
    starts = [span.start for span in spans]
    if message.text.endswith("?") and not _is_hesitant_answer(reply, message):
        indexes = message.word_indexes
        starts.append(max(index for index in indexes if index - 1 not in indexes))
    if not starts:
        return message, None
    statement = message.get_original_text(Span(0, min(starts)))
    return message.parse_text(statement), message.parse_text(message.text[len(statement) :])


def _is_hesitant_answer(reply: ReplyBuilder, message: Message) -> bool:
    """Tell "A dog?" from the equally short question "Ça va ?"."""
    if message.word_count >= MIN_QUESTION_WORD_COUNT:
        return False
    return not any(
        len(span.indexes) > 1
        for fact in reply.content.reactions.about_tutor
        if fact.keywords
        for span in message.find_keywords(fact.keywords)
    )


def answer_question(reply: ReplyBuilder, question: Message) -> None:
    if answer := _find_answer(reply, question):
        reply.add_line(answer)
    else:
        reply.add_variant(reply.content.lines.unknown_question)


def _find_answer(reply: ReplyBuilder, question: Message) -> LocalizedText | None:
    returning_spans = question.find_keywords(reply.content.intents.return_question)
    if returning_spans and reply.pending_question and question.consists_of(returning_spans):
        return reply.pending_question.own_answer
    own_questions = list(reply.content.questions.values())
    similar = process.extractOne(
        question.text,
        [reply.get_target_text(own_question.text) for own_question in own_questions],
        scorer=fuzz.ratio,
        processor=lambda text: utils.default_process(fold_word(text)),
        score_cutoff=MIN_QUESTION_SIMILARITY,
    )
    if similar:
        return own_questions[similar[2]].own_answer
    if fact := select_reaction(question, reply.content.reactions.about_tutor):
        return fact.text
    if returning_spans and reply.pending_question:
        return reply.pending_question.own_answer
    return None
