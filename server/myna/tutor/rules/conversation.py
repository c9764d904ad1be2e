"""One turn of free conversation."""

from myna.content.dialogues import TopicFile
from myna.tutor.rules.learner_questions import answer_question, split_question
from myna.tutor.rules.message import Message
from myna.tutor.rules.questions import (
    ask_next_question,
    ask_simpler_question,
    open_next_topic,
    open_topic,
)
from myna.tutor.rules.reactions import react_to_answer
from myna.tutor.rules.reply_builder import ReplyBuilder


def continue_conversation(reply: ReplyBuilder, message: Message) -> bool:
    """Return False, with nothing added to `reply`, when `message` is not understood."""
    return (
        _change_topic(reply, message)
        or _follow_request(reply, message)
        or _respond_to_statement(reply, message)
        or _open_bare_topic(reply, message)
    )


def admit_misunderstanding(reply: ReplyBuilder, message: Message) -> None:
    """Offer the suggested answers once, and move on after a second failure."""
    lines = reply.content.lines
    if reply.pending_question and not reply.state.was_misunderstood:
        reply.add_variant(lines.needs_detail if message.is_plain_yes_or_no else lines.not_understood)
        reply.state.was_misunderstood = True
    else:
        reply.add_variant(lines.not_understood_again)
        ask_next_question(reply)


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
    wants_change = message.is_request(intents.change_topic)
    if not proposals and not wants_change:
        return False
    if topic := _find_topic(reply, message):
        open_topic(reply, topic)
    elif wants_change or message.negations:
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
        reply.state.question_id = None
        reply.suggestions = []
    elif question and message.is_request(intents.repeat):
        reply.add_variant(lines.repeat)
        reply.add_line(question.text)
    elif question and message.is_request(intents.simplify):
        if not ask_simpler_question(reply):
            reply.add_variant(lines.example_answer, question.suggestions[0])
            reply.add_note_variant(lines.question_meaning_note, reply.fill_details(question.text))
    elif message.is_request(intents.skip):
        reply.add_variant(lines.skip)
        ask_next_question(reply)
    return not reply.is_empty


def _respond_to_statement(reply: ReplyBuilder, message: Message) -> bool:
    intents, lines = reply.content.intents, reply.content.lines
    statement, question = split_question(reply, message)
    if statement.find_keywords(intents.greeting):
        reply.add_variant(lines.greeting)
    recognition = react_to_answer(reply, statement)
    # The thanks in "Fine, thanks" need no reply.
    if not recognition and statement.find_keywords(intents.thanks):
        reply.add_variant(lines.thanks)
    if question:
        answer_question(reply, question)
    if reply.is_empty:
        return False
    ask_next_question(reply, recognition.follow_up_id if recognition else None)
    return True
