"""One turn of free conversation."""

from myna.content.dialogues import TopicFile
from myna.tutor.rules.learner_questions import answer_question, split_question
from myna.tutor.rules.message import Message
from myna.tutor.rules.questions import (
    ask_next_question,
    open_next_topic,
    open_topic,
    simplify_question,
)
from myna.tutor.rules.reactions import react_to_answer
from myna.tutor.rules.reply_builder import ReplyBuilder

MIN_FULL_ANSWER_WORD_COUNT = 7


def continue_conversation(reply: ReplyBuilder, message: Message) -> bool:
    """Return False, with nothing added to `reply`, when `message` is not understood."""
    return (
        _change_topic(reply, message)
        or _follow_request(reply, message)
        or _respond_to_statement(reply, message)
        or _open_bare_topic(reply, message)
    )


def admit_misunderstanding(reply: ReplyBuilder, message: Message) -> None:
    lines, question = reply.content.lines, reply.pending_question
    if question is None or reply.state.was_misunderstood:
        reply.add_variant(lines.not_understood_again)
        ask_next_question(reply)
    elif message.word_count >= MIN_FULL_ANSWER_WORD_COUNT:
        # The learner has done their part, so they are not made to spend a message on rephrasing.
        reply.add_variant(lines.partly_understood)
        reply.add_variant(lines.own_answer, question.own_answer)
        ask_next_question(reply)
    else:
        is_too_short = message.is_plain_yes_or_no
        reply.add_variant(lines.needs_detail if is_too_short else lines.not_understood)
        reply.state.was_misunderstood = True


def _find_topic(reply: ReplyBuilder, message: Message) -> TopicFile | None:
    mentions = [
        (span.start, topic)
        for topic in reply.content.topics.values()
        for span in message.find_matches(topic)
    ]
    return max(mentions, key=lambda mention: mention[0])[1] if mentions else None


def _change_topic(reply: ReplyBuilder, message: Message) -> bool:
    intents, lines = reply.content.intents, reply.content.lines
    proposals = message.find_keywords(intents.name_topic)
    is_change_request = bool(message.find_keywords(intents.change_topic))
    if not proposals and not is_change_request:
        return False
    if topic := _find_topic(reply, message):
        open_topic(reply, topic)
    elif is_change_request or message.negations:
        reply.add_variant(lines.skip)
        open_next_topic(reply)
    else:
        reply.add_variant(lines.unknown_topic)
    return True


def _open_bare_topic(reply: ReplyBuilder, message: Message) -> bool:
    topic = _find_topic(reply, message)
    if topic is None or topic.id == reply.state.topic_id:
        return False
    if is_bare := message.consists_of(message.find_mentions(topic)):
        open_topic(reply, topic)
    return is_bare


def _follow_request(reply: ReplyBuilder, message: Message) -> bool:
    intents, lines = reply.content.intents, reply.content.lines
    question = reply.pending_question
    if message.find_keywords(intents.goodbye):
        reply.add_variant(lines.goodbye)
        reply.clear_question()
    elif question and message.is_request(intents.repeat):
        reply.add_variant(lines.repeat)
        reply.add_line(question.text)
    elif question and message.is_request(intents.simplify):
        simplify_question(reply, question)
    elif message.is_request(intents.skip):
        reply.add_variant(lines.skip)
        ask_next_question(reply)
    return not reply.is_empty


def _respond_to_statement(reply: ReplyBuilder, message: Message) -> bool:
    statement, question = split_question(reply, message)
    recognition = react_to_answer(reply, statement)
    if recognition is None:
        _respond_to_courtesy(reply, statement, has_question=question is not None)
    if question:
        answer_question(reply, question)
    if reply.is_empty:
        return False
    ask_next_question(reply, recognition.follow_up_id if recognition else None)
    return True


def _respond_to_courtesy(reply: ReplyBuilder, statement: Message, has_question: bool) -> None:
    intents, lines = reply.content.intents, reply.content.lines
    greetings = statement.find_keywords(intents.greeting)
    thanks = statement.find_keywords(intents.thanks)
    if statement.consists_of(greetings + thanks, max_other_word_count=len(greetings + thanks)):
        if greetings:
            reply.add_variant(lines.greeting)
        if thanks:
            reply.add_variant(lines.thanks)
    elif has_question:
        reply.add_variant(lines.partly_understood)
