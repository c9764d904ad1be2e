"""The tutor that answers when the operator has configured a language model."""

from collections.abc import Iterator
from itertools import groupby
from typing import Annotated

from jinja2 import Environment, PackageLoader, StrictUndefined
from openai.types.chat import ChatCompletionMessageParam
from pydantic import AfterValidator, StringConstraints

from myna.content.dialogues import TopicFile
from myna.language_model import LanguageModel
from myna.languages import InterfaceLanguage
from myna.schemas import Schema
from myna.tutor.correction import verify_correction
from myna.tutor.interface import TutorContext, TutorReply, TutorRequest, translate_line
from myna.tutor.rules.tutor import RuleBasedTutor
from myna.tutor.schemas import ChatRole, TranslatedPhrase
from myna.tutor.state import DialogueState

MAX_SUGGESTION_COUNT = 3

_templates = Environment(
    loader=PackageLoader("myna.tutor", "prompts"), undefined=StrictUndefined, trim_blocks=True
)


def _validate_prose(text: str) -> str:
    if "\x00" in text or "{" in text:
        raise ValueError("text contains NUL or JSON")
    return text


# llama.cpp cannot compile a maxLength of 2000 or more.
_Prose = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=1000),
    AfterValidator(_validate_prose),
]


class GeneratedCorrection(Schema):
    original: _Prose
    fixed: _Prose
    reason: _Prose


class GeneratedSuggestion(Schema):
    text: _Prose
    translation: _Prose


class GeneratedReply(Schema):
    reply: _Prose
    translation: _Prose
    correction: GeneratedCorrection | None
    suggestions: list[GeneratedSuggestion]
    completed_goal_ids: list[str]


class LanguageModelTutor:
    uses_hard_words = True

    def __init__(
        self, model: LanguageModel, topics: dict[str, TopicFile], fallback: RuleBasedTutor
    ) -> None:
        self._model = model
        self._topics = topics
        self._fallback = fallback

    async def create_reply(self, request: TutorRequest) -> TutorReply:
        if self._fallback.needs_safety_response(request):
            return await self._fallback.create_reply(request)
        messages = list(self._create_messages(request))
        output = await self._model.generate_output(messages, GeneratedReply)
        if output is None:
            return await self._fallback.create_reply(request)
        context, proposal = request.context, output.correction
        phrase = _create_phrase(context, output.reply, output.translation)
        return TutorReply(
            text=phrase.text,
            translation=phrase.translation,
            suggestions=[
                _create_phrase(context, suggestion.text, suggestion.translation)
                for suggestion in output.suggestions[:MAX_SUGGESTION_COUNT]
            ],
            state=_advance_state(context, output.completed_goal_ids),
            correction=verify_correction(request.text, **dict(proposal)) if proposal else None,
        )

    def _create_messages(self, request: TutorRequest) -> Iterator[ChatCompletionMessageParam]:
        system_prompt = _templates.get_template("system.txt.jinja").render(
            context=request.context,
            topic=self._topics.get(request.context.state.topic_id or ""),
            is_spoken=request.is_spoken,
        )
        yield {"role": "system", "content": system_prompt}
        # Learners write their own cards, so hard words belong in a user message.
        template = _templates.get_template("first_message.txt.jinja")
        turns = [
            (ChatRole.USER, template.render(hard_words=request.hard_words)),
            *((message.role, message.text) for message in request.history),
            (ChatRole.USER, request.text),
        ]
        # Many chat templates reject two consecutive messages of one role.
        for role, group in groupby(turns, key=lambda turn: turn[0]):
            content = "\n".join(text for _, text in group)
            if role == ChatRole.USER:
                yield {"role": "user", "content": content}
            else:
                yield {"role": "assistant", "content": content}


def _create_phrase(context: TutorContext, text: str, translation: str) -> TranslatedPhrase:
    target, interface = context.target_language, context.interface_language
    line = {interface: translation, InterfaceLanguage(target): text}
    return translate_line(line, target, interface)


def _advance_state(context: TutorContext, claimed_goal_ids: list[str]) -> DialogueState:
    state = context.state.start_next_turn()
    # After a later failure, the rule-based tutor must not expect an answer to its own question.
    state.question_id = None
    for goal in context.scenario.goals if context.scenario else []:
        if goal.id in claimed_goal_ids and goal.id not in state.completed_goal_ids:
            state.completed_goal_ids.append(goal.id)
    return state
