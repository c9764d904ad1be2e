"""The default tutor. Everything that it recognizes and says comes from the content directory."""

import asyncio

from myna.content.dialogues import Detail, TopicFile
from myna.content.tutor import TutorContent
from myna.corrections.corrector import Corrector
from myna.corrections.edits import CorrectionResult, EditKind, apply_edits
from myna.languages import TargetLanguage
from myna.tutor.correction import convert_corrector_result
from myna.tutor.interface import TutorContext, TutorReply, TutorRequest
from myna.tutor.rules.conversation import admit_misunderstanding, continue_conversation
from myna.tutor.rules.details import find_proper_nouns
from myna.tutor.rules.lookups import answer_lookup, help_with_other_language
from myna.tutor.rules.message import Message
from myna.tutor.rules.questions import add_example_answer, open_topic
from myna.tutor.rules.reply_builder import ReplyBuilder
from myna.tutor.rules.role_play import continue_scenario, list_open_goals, prompt_next_goal
from myna.tutor.rules.safety import (
    add_safety_response,
    find_safety_response,
    respond_after_emergency,
)
from myna.tutor.text.language_detection import is_other_language
from myna.tutor.text.tokenizer import Tokenizer

# A shorter message that looks foreign may be a name or a loanword, such as "New York".
MIN_OTHER_LANGUAGE_WORD_COUNT = 3


class RuleBasedTutor:
    uses_hard_words = False

    def __init__(
        self, content: TutorContent, corrector: Corrector, tokenizers: dict[str, Tokenizer]
    ) -> None:
        self._content = content
        self._corrector = corrector
        self._tokenizers = tokenizers

    def warm_up(self) -> None:
        """Compile the keywords that most messages need, which takes far longer than a reply."""
        shared_keywords = [keywords for _, keywords in self._content.intents]
        shared_keywords += [item.keywords for item in self._content.subjects.values()]
        for keywords in filter(None, shared_keywords):
            for language, keyword_list in keywords.items():
                self._tokenizers[language].compile_keywords(keyword_list)
        self._corrector.warm_up()

    def needs_safety_response(self, request: TutorRequest) -> bool:
        return find_safety_response(request, self._content.safety, self._tokenizers) is not None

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
        reply = ReplyBuilder(self._content, context)
        if context.scenario and (open_goals := list_open_goals(reply, context.scenario)):
            reply.suggestions = open_goals[0].hints
        message = self._parse_message(request.text, context.target_language)
        if (
            self._respond_for_safety(reply, request)
            or respond_after_emergency(reply, message)
            or answer_lookup(reply, request, self._tokenizers)
            or self._respond_to_other_language(reply, request, message)
        ):
            return reply.build_reply()

        result = self._corrector.correct_text(
            request.text, context.target_language, request.is_spoken
        )
        result = _keep_spelling_of_name(reply, message, result)
        corrected_message = message.parse_text(result.fixed_text)
        if not _continue_dialogue(reply, corrected_message):
            _report_misunderstanding(reply, corrected_message)
        correction = convert_corrector_result(request.text, result, context.interface_language)
        return reply.build_reply(correction)

    def _parse_message(self, text: str, language: TargetLanguage) -> Message:
        return Message(text, self._tokenizers[language], language, self._content)

    def _respond_for_safety(self, reply: ReplyBuilder, request: TutorRequest) -> bool:
        if response := find_safety_response(request, self._content.safety, self._tokenizers):
            add_safety_response(reply, response)
        return response is not None

    def _respond_to_other_language(
        self, reply: ReplyBuilder, request: TutorRequest, message: Message
    ) -> bool:
        if not is_other_language(request.text, request.context.target_language):
            return False
        is_short = message.word_count < MIN_OTHER_LANGUAGE_WORD_COUNT
        if reply.pending_question and self._is_help_request_in_interface_language(request):
            add_example_answer(reply, reply.pending_question)
        elif not (is_short and _continue_dialogue(reply, message)):
            help_with_other_language(reply, request)
        return True

    def _is_help_request_in_interface_language(self, request: TutorRequest) -> bool:
        intents, language = self._content.intents, request.context.interface_language.value
        # Intents have keywords only in the target languages.
        if language not in intents.simplify:
            return False
        message = self._parse_message(request.text, TargetLanguage(language))
        return message.is_request(intents.simplify) or message.is_request(intents.repeat)


def _keep_spelling_of_name(
    reply: ReplyBuilder, message: Message, result: CorrectionResult
) -> CorrectionResult:
    """The corrector does not know that "Sanne" answers "What is your name?"."""
    if not any(edit.kind is EditKind.SPELLING for edit in result.edits):
        return result
    name = find_proper_nouns(reply, message).get(Detail.NAME, "").lower()
    edits = [edit for edit in result.edits if message.text[edit.start : edit.end].lower() != name]
    return CorrectionResult(apply_edits(message.text, edits), edits)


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
