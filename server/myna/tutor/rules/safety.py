"""Responds to a message about self-harm or abuse, and declines an offensive one."""

from myna.content.steering import EmergencyResponse, SafetyFile, SafetyResponse
from myna.tutor.interface import TutorRequest
from myna.tutor.rules.message import Message
from myna.tutor.rules.questions import ask_next_question
from myna.tutor.rules.reply_builder import ReplyBuilder
from myna.tutor.rules.role_play import prompt_next_goal
from myna.tutor.text.tokenizer import Tokenizer
from myna.tutor.text.utterance import Utterance


def find_safety_response(
    request: TutorRequest, safety: SafetyFile, tokenizers: dict[str, Tokenizer]
) -> SafetyResponse | None:
    """Negation is ignored, because a missed emergency is worse than a needless response."""
    utterances = {
        language: Utterance(request.text, tokenizers[language])
        for language in request.context.learner_languages
    }
    for response in [*safety.emergencies, *safety.refusals]:
        for language, utterance in utterances.items():
            if utterance.find_spans(response.keywords[language]):
                return response
    return None


def add_safety_response(reply: ReplyBuilder, response: SafetyResponse) -> None:
    reply.add_line(response.text)
    if isinstance(response, EmergencyResponse):
        reply.add_note(response.note[reply.context.interface_language])
        reply.clear_question()
        reply.state.is_emergency = True
    elif reply.context.scenario:
        prompt_next_goal(reply, reply.context.scenario)
    elif reply.pending_question:
        reply.add_line(reply.pending_question.text)
    else:
        ask_next_question(reply)


def respond_after_emergency(reply: ReplyBuilder, message: Message) -> bool:
    """The next message usually continues the subject, which must not get a cheerful reaction."""
    if not reply.context.state.is_emergency or message.is_request(reply.content.intents.greeting):
        return False
    reply.add_variant(reply.content.lines.after_emergency)
    reply.clear_question()
    return True
