"""A conversation with the rule-based tutor, without the API."""

import dataclasses
import re

from myna.tutor.interface import TutorRequest
from myna.tutor.models import ChatMessage
from myna.tutor.schemas import ChatRole


class Dialogue:
    def __init__(self, library, reference, context):
        self._tutor = library.rule_based_tutor
        self._reference = reference
        self._context = context
        self.reply = self._tutor.create_opening(context, library.get_topic("about-you"))

    @property
    def state(self):
        return self.reply.state

    def set_pending_question(self, question_id):
        self.state.question_id = question_id
        self.state.asked_question_ids.append(question_id)

    def create_request(self, text, is_spoken=False):
        context = dataclasses.replace(self._context, state=self.state)
        last_message = ChatMessage(
            role=ChatRole.TUTOR, text=self.reply.text, translation=self.reply.translation
        )
        return TutorRequest(context, text, is_spoken, self._reference, [last_message])

    def send_message(self, text, is_spoken=False):
        self.reply = self._tutor.compute_reply(self.create_request(text, is_spoken))
        return self.reply


def convert_to_transcript(text):
    """Return `text` in lowercase and without punctuation, as the recognizer writes it."""
    return " ".join(re.findall(r"[\w'-]+", text.lower()))
