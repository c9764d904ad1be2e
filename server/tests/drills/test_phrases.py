import pytest
from sqlmodel import col

from dev.sync_records import build_card
from myna.content.fields import strip_emphasis
from myna.courses.models import Module
from myna.courses.service import list_lessons
from myna.courses.steps import list_example_sentences
from myna.drills import selection
from myna.drills.service import list_starter_phrases
from myna.languages import TargetLanguage
from myna.speech.scoring.scorer import PronunciationScorer
from tests.sync.requests import post_sync

pytestmark = pytest.mark.usefixtures("published_courses")

CARD_EXAMPLE = "Esta fresa es de mi tarjeta."


async def list_texts(learner, target_lang="es"):
    response = await learner.client.get(f"/drills/phrases?targetLang={target_lang}")
    return [phrase["text"] for phrase in response.json()]


async def list_expected_texts(resources, *conditions):
    async with resources.database.open_transaction() as session:
        lessons = await list_lessons(session, Module.target_lang == "es", *conditions)
    phrases = [
        *list_starter_phrases(resources.settings.content_directory, TargetLanguage.ES),
        *(example for lesson in lessons for example in list_example_sentences(lesson.content)),
    ]
    return {strip_emphasis(phrase.text) for phrase in phrases}


@pytest.fixture
def unlimited_session(monkeypatch):
    monkeypatch.setattr(selection, "SESSION_PHRASE_COUNT", 1000)
    monkeypatch.setattr(selection, "MAX_PHRASE_LENGTH", 1000)


@pytest.mark.parametrize("language", TargetLanguage)
async def test_session_has_eight_different_phrases(create_learner, language):
    learner = await create_learner(target_lang=language)

    assert len(set(await list_texts(learner, language))) == 8


@pytest.mark.usefixtures("unlimited_session")
async def test_free_learner_gets_no_sentence_of_a_locked_module(learner, resources):
    expected_texts = await list_expected_texts(resources, Module.level == "A1", Module.order == 1)

    assert set(await list_texts(learner)) == expected_texts


@pytest.mark.usefixtures("unlimited_session")
async def test_premium_learner_gets_own_and_previous_level(create_learner, resources):
    learner = await create_learner(level="B1", is_premium=True)
    expected_texts = await list_expected_texts(resources, col(Module.level).in_(["A2", "B1"]))

    assert set(await list_texts(learner)) == expected_texts


async def test_example_of_a_lapsed_card_comes_first(learner):
    await post_sync(learner, build_card(lapses=1, example="Esta **fresa** es de mi tarjeta."))

    assert (await list_texts(learner))[0] == CARD_EXAMPLE


@pytest.mark.parametrize("overrides", [{"lapses": 0}, {"lapses": 1, "targetLang": "pt"}])
async def test_card_without_lapses_in_this_language_is_ignored(learner, overrides):
    await post_sync(learner, build_card(example=CARD_EXAMPLE, **overrides))

    assert CARD_EXAMPLE not in await list_texts(learner)


async def test_card_of_another_user_is_ignored(learner, create_learner):
    await post_sync(await create_learner(), build_card(lapses=1, example=CARD_EXAMPLE))

    assert CARD_EXAMPLE not in await list_texts(learner)


async def test_phrase_with_a_low_scoring_word_comes_first(learner):
    practiced_word = {
        "kind": "practicedWord",
        "id": "es:despacio",
        "updatedAt": "2026-05-12T10:00:00Z",
        "targetLang": "es",
        "word": "despacio",
        "score": 79,
    }
    await post_sync(learner, practiced_word)

    assert "despacio" in (await list_texts(learner))[0].casefold()


@pytest.mark.parametrize("language", TargetLanguage)
def test_starter_phrases_are_within_the_recognizer_vocabulary(vosk_recognizer, settings, language):
    for phrase in list_starter_phrases(settings.content_directory, language):
        reference = PronunciationScorer(vosk_recognizer, language, phrase.text).reference

        assert not reference.unknown_tokens
