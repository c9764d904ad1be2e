"""Answers questions about words and grammar, asked in the target or the interface language."""

from myna.content.fields import strip_emphasis
from myna.content.lessons import GrammarNote
from myna.languages import InterfaceLanguage
from myna.tutor.interface import TutorRequest
from myna.tutor.reference.course_reference import convert_example
from myna.tutor.reference.phrase_index import PhraseEntry, PhraseMatches
from myna.tutor.rules.questions import simplify_question
from myna.tutor.rules.reply_builder import ReplyBuilder, create_untranslated_text
from myna.tutor.schemas import ChatRole
from myna.tutor.text.tokenizer import Tokenizer
from myna.tutor.text.utterance import Span, Utterance, collect_indexes


def extract_query(utterance: Utterance, request_keywords: str) -> str | None:
    """Return "dog" for "How do you say dog in Spanish?"."""
    slot = utterance.find_slot(request_keywords)
    if slot is None:
        return None
    fillers = utterance.find_spans(utterance.tokenizer.settings.lookup_fillers)
    indexes = set(slot.indexes) - collect_indexes(fillers)
    return utterance.get_original_text(Span(min(indexes), max(indexes) + 1)) if indexes else None


def answer_lookup(
    reply: ReplyBuilder, request: TutorRequest, tokenizers: dict[str, Tokenizer]
) -> bool:
    """Return whether the message was a lookup request."""
    languages = reply.context.learner_languages
    reference = request.reference
    for language in languages:
        settings = tokenizers[language].settings
        utterance = Utterance(request.text, tokenizers[language])
        if query := extract_query(utterance, settings.translation_requests):
            _add_translation(reply, reference.search_phrases(query, languages[::-1]))
        elif query := extract_query(utterance, settings.grammar_requests):
            _add_grammar_note(reply, reference.find_grammar_note(query, language))
        elif query := extract_query(utterance, settings.meaning_requests):
            _explain_term(reply, request, query, language, is_certain=True)
        elif query := _extract_possible_term(utterance):
            _explain_term(reply, request, query, language, is_certain=query.isalpha())
        elif _is_request_without_term(utterance):
            _explain_last_message(reply, request)
        if not reply.is_empty:
            return True
    return False


def _extract_possible_term(utterance: Utterance) -> str | None:
    """Without accents, the clause in "el tenis, que es divertido" is worded like "¿Qué es…?"."""
    keywords = utterance.tokenizer.settings.possible_meaning_requests
    is_at_start = any(span.start == 1 for span in utterance.find_spans(keywords))
    return extract_query(utterance, keywords) if is_at_start or "?" in utterance.text else None


def _is_request_without_term(utterance: Utterance) -> bool:
    """As in "What does that mean?"."""
    settings = utterance.tokenizer.settings
    keyword_lists = [
        settings.translation_requests,
        settings.meaning_requests,
        settings.possible_meaning_requests,
    ]
    return any(
        utterance.find_spans(keywords) and not extract_query(utterance, keywords)
        for keywords in keyword_lists
    )


def _explain_last_message(reply: ReplyBuilder, request: TutorRequest) -> None:
    """Translate the tutor's last message or, when it has no translation, simplify its question."""
    message = next((item for item in request.history[::-1] if item.role == ChatRole.TUTOR), None)
    if message and message.translation:
        translation = {reply.context.interface_language: message.translation}
        reply.add_literal_line(create_untranslated_text(message.text) | translation)
        reply.add_note(message.translation)
    elif reply.pending_question:
        simplify_question(reply, reply.pending_question)
    elif reply.suggestions:
        reply.add_variant(reply.content.lines.example_answer, reply.suggestions[0])


def _explain_term(
    reply: ReplyBuilder,
    request: TutorRequest,
    query: str,
    language: InterfaceLanguage,
    is_certain: bool,
) -> None:
    """An unknown term is reported only when the message `is_certain` to be a lookup request."""
    matches = request.reference.search_phrases(query, reply.context.learner_languages)
    if matches.is_match:
        _add_meaning(reply, matches)
    elif note := request.reference.find_grammar_note(query, language, requires_heading=True):
        _add_grammar_note(reply, note)
    elif is_certain:
        _add_meaning(reply, matches)
        reply.add_question_translation()


def help_with_other_language(reply: ReplyBuilder, request: TutorRequest) -> None:
    lines = reply.content.lines
    matches = request.reference.search_phrases(request.text, [reply.context.interface_language])
    reply.add_note_variant(lines.other_language_note)
    if matches.is_match:
        _add_translation(reply, matches)
    else:
        reply.add_variant(lines.other_language)
    reply.add_question_translation()


def _add_translation(reply: ReplyBuilder, matches: PhraseMatches) -> None:
    if matches.is_match:
        phrase = create_untranslated_text(matches.entries[0].text.rstrip("."))
        reply.add_variant(reply.content.lines.phrase_found, phrase)
    _add_meaning(reply, matches)


def _add_meaning(reply: ReplyBuilder, matches: PhraseMatches) -> None:
    lines = reply.content.lines
    if matches.is_match:
        reply.add_variant(lines.meaning_found, matches.entries[0].example)
    else:
        reply.add_variant(lines.phrase_missing)
        if matches.entries:
            reply.add_note_variant(lines.nearest_phrases_note)
    for entry in matches.entries:
        _add_entry_note(reply, entry)


def _add_entry_note(reply: ReplyBuilder, entry: PhraseEntry) -> None:
    reply.add_note(f"**{entry.text}** — {entry.meaning[reply.context.interface_language]}")


def _add_grammar_note(reply: ReplyBuilder, note: GrammarNote | None) -> None:
    if note is None:
        reply.add_variant(reply.content.lines.grammar_missing)
        return
    example = convert_example(note.examples[0], InterfaceLanguage(reply.context.target_language))
    reply.add_variant(reply.content.lines.grammar_found, example)
    # From B2, lessons explain in the target language only.
    language = reply.context.interface_language
    heading = note.heading.get(language) or reply.get_target_text(note.heading)
    reply.add_note(f"**{strip_emphasis(heading)}**")
    reply.add_note(note.explanation.get(language) or reply.get_target_text(note.explanation))
