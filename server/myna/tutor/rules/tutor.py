"""The default tutor. Everything that it recognizes and says comes from the content directory."""

import asyncio

from myna.content.dialogues import TopicFile
from myna.content.tutor import TutorContent
from myna.corrections.corrector import Corrector
from myna.tutor.correction import convert_corrector_result
from myna.tutor.interface import TutorContext, TutorReply, TutorRequest
from myna.tutor.rules.conversation import admit_misunderstanding, continue_conversation
from myna.tutor.rules.lookups import answer_lookup, help_with_other_language
from myna.tutor.rules.message import Message
from myna.tutor.rules.questions import open_topic
from myna.tutor.rules.reply_builder import ReplyBuilder
from myna.tutor.rules.role_play import continue_scenario, list_open_goals, prompt_next_goal
from myna.tutor.text.language_detection import is_other_language
from myna.tutor.text.tokenizer import Tokenizer

# A shorter message that looks foreign may be a name or a loanword, such as "New York".
MIN_OTHER_LANGUAGE_WORD_COUNT = 3


class RuleBasedTutor:
    def __init__(
        self, content: TutorContent, corrector: Corrector, tokenizers: dict[str, Tokenizer]
    ) -> None:
        self._content = content
        self._corrector = corrector
        self._tokenizers = tokenizers

    def create_opening(self, context: TutorContext, topic: TopicFile) -> TutorReply:
        """Open the scenario of `context` or, without one, `topic`."""
        reply = ReplyBuilder(self._content, context)
        if context.scenario:
            prompt_next_goal(reply, context.scenario)
            return reply.build_reply()
        if context.state.turn_count == 0:
            reply.add_variant(self._content.lines.opening)
        open_topic(reply, topic)
        return reply.build_reply()

    async def create_reply(self, request: TutorRequest) -> TutorReply:
        return await asyncio.to_thread(self.compute_reply, request)

    def compute_reply(self, request: TutorRequest) -> TutorReply:
        context = request.context
        language = context.target_language
        reply = ReplyBuilder(self._content, context)
        if context.scenario and (open_goals := list_open_goals(reply, context.scenario)):
            reply.suggestions = open_goals[0].hints
        if answer_lookup(reply, request, self._tokenizers):
            return reply.build_reply()

        message = Message(request.text, self._tokenizers[language], language, self._content)
        if is_other_language(request.text, language):
            is_short = message.word_count < MIN_OTHER_LANGUAGE_WORD_COUNT
            if not (is_short and _continue_dialogue(reply, message)):
                help_with_other_language(reply, request)
            return reply.build_reply()

        result = self._corrector.correct_text(request.text, language, is_spoken=request.is_spoken)
        corrected_message = message.parse_text(result.fixed_text)
        if not _continue_dialogue(reply, corrected_message):
            _report_misunderstanding(reply, corrected_message)
        correction = convert_corrector_result(request.text, result, context.interface_language)
        return reply.build_reply(correction)


def _continue_dialogue(reply: ReplyBuilder, message: Message) -> bool:
    if scenario := reply.context.scenario:
        return continue_scenario(reply, message, scenario)
    return continue_conversation(reply, message)


def _report_misunderstanding(reply: ReplyBuilder, message: Message) -> None:
    if scenario := reply.context.scenario:
        reply.add_variant(reply.content.lines.scenario_not_understood)
        prompt_next_goal(reply, scenario)
    else:
        admit_misunderstanding(reply, message)
