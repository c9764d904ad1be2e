"""Collects the lines of one reply and the changes to the dialogue state."""

from myna.content.dialogues import PLACEHOLDER_PATTERN, TutorQuestion, list_placeholders
from myna.content.tutor import TutorContent
from myna.languages import InterfaceLanguage, LocalizedText
from myna.tutor.interface import TutorContext, TutorReply, translate_line
from myna.tutor.schemas import Correction


def create_untranslated_text(text: str) -> LocalizedText:
    return dict.fromkeys(InterfaceLanguage, text)


def _fill_placeholders(line: LocalizedText, values: dict[str, LocalizedText]) -> LocalizedText:
    def fill_text(language: InterfaceLanguage) -> str:
        return PLACEHOLDER_PATTERN.sub(lambda match: values[match[1]][language], line[language])

    return {language: fill_text(language) for language in line}


class ReplyBuilder:
    def __init__(self, content: TutorContent, context: TutorContext) -> None:
        self.content = content
        self.context = context
        self.state = context.state.start_next_turn()
        self.suggestions = self.pending_question.suggestions if self.pending_question else []
        self._lines: list[LocalizedText] = []
        self._notes: list[str] = []

    @property
    def pending_question(self) -> TutorQuestion | None:
        return self.content.questions.get(self.state.question_id or "")

    @property
    def is_empty(self) -> bool:
        return not self._lines

    def has_details_for(self, line: LocalizedText) -> bool:
        return list_placeholders(line) <= self.state.details.keys()

    def add_line(self, line: LocalizedText) -> None:
        self._lines.append(_fill_placeholders(line, self.state.details))

    def add_literal_line(self, line: LocalizedText) -> None:
        """Leave braces in `line` as they are, since it can quote the learner."""
        self._lines.append(line)

    def add_variant(
        self, variants: list[LocalizedText], phrase: LocalizedText | None = None
    ) -> None:
        self._lines.append(self._select_variant(variants, phrase))

    def add_note(self, text: str) -> None:
        self._notes.append(text)

    def add_note_variant(
        self, variants: list[LocalizedText], phrase: LocalizedText | None = None
    ) -> None:
        self.add_note(self._select_variant(variants, phrase)[self.context.interface_language])

    def add_question_translation(self) -> None:
        if self.pending_question:
            text = _fill_placeholders(self.pending_question.text, self.state.details)
            self.add_note_variant(self.content.lines.question_meaning_note, text)

    def clear_question(self) -> None:
        self.state.question_id = None
        self.suggestions = []

    def get_target_text(self, line: LocalizedText) -> str:
        return line[InterfaceLanguage(self.context.target_language)]

    def build_reply(self, correction: Correction | None = None) -> TutorReply:
        languages = (self.context.target_language, self.context.interface_language)
        joined_lines = {
            language: " ".join(line[language] for line in self._lines)
            for language in InterfaceLanguage
        }
        phrase = translate_line(joined_lines, *languages)
        return TutorReply(
            text=phrase.text,
            translation=phrase.translation,
            suggestions=[translate_line(line, *languages) for line in self.suggestions],
            state=self.state,
            note="\n".join(self._notes) or None,
            correction=correction,
        )

    def _select_variant(
        self, variants: list[LocalizedText], phrase: LocalizedText | None
    ) -> LocalizedText:
        values = dict(self.state.details)
        if phrase:
            values["phrase"] = create_untranslated_text(self.get_target_text(phrase)) | phrase
        usable = [line for line in variants if list_placeholders(line) <= values.keys()]
        return _fill_placeholders(usable[self.context.state.turn_count % len(usable)], values)
