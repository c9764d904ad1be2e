"""The "How do I say…" search."""

import asyncio

from myna.languages import InterfaceLanguage, TargetLanguage
from myna.resources import Resources
from myna.speech.synthesis.clips import SpokenLine, create_clip_read, get_or_create_clip
from myna.tutor.interface import translate_line
from myna.tutor.library import TutorLibrary
from myna.tutor.reference.phrase_index import PhraseEntry
from myna.tutor.rules.lookups import extract_query
from myna.tutor.schemas import PhraseRead, PhraseSearch, PhraseSearchResult
from myna.tutor.text.utterance import Utterance


async def find_phrases(
    resources: Resources, library: TutorLibrary, body: PhraseSearch, language: InterfaceLanguage
) -> PhraseSearchResult:
    async with resources.database.open_transaction() as session:
        reference = await library.get_reference(session, body.target_lang)
    tokenizer = library.tokenizers[language]
    query = extract_query(Utterance(body.text, tokenizer), tokenizer.settings.translation_requests)
    languages = [language, InterfaceLanguage(body.target_lang)]
    matches = await asyncio.to_thread(reference.search_phrases, query or body.text, languages)
    phrases = [
        await _create_phrase_read(resources, entry, body.target_lang, language)
        for entry in matches.entries
    ]
    return PhraseSearchResult(is_match=matches.is_match, phrases=phrases)


async def _create_phrase_read(
    resources: Resources, entry: PhraseEntry, target: TargetLanguage, interface: InterfaceLanguage
) -> PhraseRead:
    clip = await get_or_create_clip(resources, [SpokenLine(entry.text)], target)
    return PhraseRead(
        text=entry.text,
        meaning=entry.meaning[interface],
        example=translate_line(entry.example, target, interface),
        audio_url=create_clip_read(resources, clip).audio_url,
    )
