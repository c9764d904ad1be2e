"""Chooses the next question. No question is chosen twice in a thread."""

from myna.content.dialogues import LevelRange, TopicFile, TutorQuestion, list_placeholders
from myna.languages import Level
from myna.tutor.rules.reply_builder import ReplyBuilder

RANGES_BY_LEVEL = {
    Level.A1: LevelRange.BEGINNER,
    Level.A2: LevelRange.BEGINNER,
    Level.B1: LevelRange.INTERMEDIATE,
    Level.B2: LevelRange.INTERMEDIATE,
    Level.C1: LevelRange.ADVANCED,
    Level.C2: LevelRange.ADVANCED,
}
# The ranges whose questions suit a learner, in the order in which they are used up.
SUITABLE_RANGES = {
    LevelRange.BEGINNER: [LevelRange.BEGINNER, LevelRange.INTERMEDIATE],
    LevelRange.INTERMEDIATE: [LevelRange.INTERMEDIATE, LevelRange.BEGINNER, LevelRange.ADVANCED],
    LevelRange.ADVANCED: [LevelRange.ADVANCED, LevelRange.INTERMEDIATE, LevelRange.BEGINNER],
}


def ask_next_question(reply: ReplyBuilder, follow_up_id: str | None = None) -> None:
    """Prefer the follow-up, then the current topic, then a remembered detail, then a new topic."""
    candidates = [reply.content.questions[follow_up_id]] if follow_up_id else []
    if topic := _get_current_topic(reply):
        candidates += topic.questions[_get_active_range(reply)]
    candidates += [item for item in reply.content.follow_ups if list_placeholders(item.text)]
    if question := _find_unasked(reply, candidates):
        _ask_question(reply, question)
        return
    if _find_next_topic(reply):
        reply.add_variant(reply.content.lines.topic_finished)
    open_next_topic(reply)


def simplify_question(reply: ReplyBuilder, question: TutorQuestion) -> None:
    if not _ask_simpler_question(reply):
        add_example_answer(reply, question)


def add_example_answer(reply: ReplyBuilder, question: TutorQuestion) -> None:
    reply.add_variant(reply.content.lines.example_answer, question.suggestions[0])
    reply.add_question_translation()


def _ask_simpler_question(reply: ReplyBuilder) -> bool:
    """Return False when the topic has no question left below the pending one's range."""
    topic = _get_current_topic(reply)
    candidates: list[TutorQuestion] = []
    for level_range in LevelRange:
        questions = topic.questions[level_range] if topic else []
        if reply.pending_question in questions and (question := _find_unasked(reply, candidates)):
            reply.add_variant(reply.content.lines.simpler_question)
            _ask_question(reply, question)
            return True
        candidates = questions + candidates
    return False


def open_topic(reply: ReplyBuilder, topic: TopicFile) -> None:
    level_ranges = [_get_active_range(reply), *_list_suitable_ranges(reply)]
    candidates = [question for key in level_ranges for question in topic.questions[key]]
    if question := _find_unasked(reply, candidates):
        reply.state.topic_id = topic.id
        reply.add_line(topic.introduction)
        _ask_question(reply, question)
    else:
        reply.add_variant(reply.content.lines.topic_exhausted)
        open_next_topic(reply)


def open_next_topic(reply: ReplyBuilder) -> None:
    if topic := _find_next_topic(reply):
        open_topic(reply, topic)
    else:
        reply.add_variant(reply.content.lines.questions_exhausted)
        reply.clear_question()


def _ask_question(reply: ReplyBuilder, question: TutorQuestion) -> None:
    reply.add_line(question.text)
    reply.suggestions = question.suggestions
    reply.state.question_id = question.id
    reply.state.was_misunderstood = False
    reply.state.asked_question_ids.append(question.id)


def _find_unasked(reply: ReplyBuilder, questions: list[TutorQuestion]) -> TutorQuestion | None:
    for question in questions:
        is_new = question.id not in reply.state.asked_question_ids
        is_answer_known = question.asks_for in reply.state.details
        is_usable = question.min_level <= reply.context.level and reply.has_details_for(
            question.text
        )
        if is_new and is_usable and not is_answer_known:
            return question
    return None


def _find_next_topic(reply: ReplyBuilder) -> TopicFile | None:
    topics = list(reply.content.topics.values())
    current_topic = _get_current_topic(reply)
    start_index = topics.index(current_topic) + 1 if current_topic else 0
    level_range = _get_active_range(reply)
    for topic in topics[start_index:] + topics[:start_index]:
        if _find_unasked(reply, topic.questions[level_range]):
            return topic
    return None


def _get_current_topic(reply: ReplyBuilder) -> TopicFile | None:
    return reply.content.topics.get(reply.state.topic_id or "")


def _list_suitable_ranges(reply: ReplyBuilder) -> list[LevelRange]:
    return SUITABLE_RANGES[RANGES_BY_LEVEL[reply.context.level]]


def _get_active_range(reply: ReplyBuilder) -> LevelRange:
    """Return the first suitable range in which some topic has a question left."""
    level_ranges = _list_suitable_ranges(reply)
    topics = reply.content.topics.values()
    for level_range in level_ranges:
        if any(_find_unasked(reply, topic.questions[level_range]) for topic in topics):
            return level_range
    return level_ranges[0]
