import pytest

from myna.courses.models import Module
from myna.courses.service import list_lessons
from myna.languages import InterfaceLanguage, TargetLanguage
from tests.tutor.chat import get_remaining_count


@pytest.fixture
def search_spanish(load_reference):
    def search_spanish(query, language="en"):
        return load_reference(TargetLanguage.ES).search_phrases(
            query, [InterfaceLanguage(language)]
        )

    return search_spanish


async def post_search(learner, text):
    body = {"text": text, "targetLang": "es"}
    return (await learner.client.post("/tutor/phrases", json=body)).json()


@pytest.mark.parametrize(
    ("language", "query", "expected"),
    [
        pytest.param("en", " GOOD LUCK! ", "buena suerte", id="case and punctuation"),
        pytest.param("en", "I am hungry", "tengo hambre", id="contraction"),
        pytest.param("en", "where's the toilet", "¿Dónde está el baño?", id="synonym"),
        pytest.param("en", "umbrela", "el paraguas", id="typo"),
        pytest.param("en", "knives", "el cuchillo", id="lemma"),
        pytest.param("ru", "собаку", "el perro", id="Russian case"),
        pytest.param("de", "kuehlschrank", "la nevera", id="transcribed umlaut"),
        pytest.param("fr", "hopital", "el hospital", id="missing accent"),
    ],
)
def test_query_matches(search_spanish, language, query, expected):
    matches = search_spanish(query, language)

    assert (matches.is_match, matches.entries[0].text) == (True, expected)


@pytest.mark.parametrize("query", ["I am not hungry", "hose"])
def test_similar_query_gets_only_nearest_entries(search_spanish, query):
    matches = search_spanish(query)

    assert not matches.is_match
    assert matches.entries


@pytest.mark.parametrize("query", ["xqzv", "?!"])
def test_unknown_query_gets_no_entries(search_spanish, query):
    assert search_spanish(query).entries == []


async def test_search_returns_an_example_and_audio_at_no_cost(learner):
    phrase = (await post_search(learner, "How do I say good luck?"))["phrases"][0]

    assert phrase["example"]["translation"] == "Good luck tomorrow!"
    assert (await learner.client.get(phrase["audioUrl"])).headers["Content-Type"] == "audio/mpeg"
    assert await get_remaining_count(learner) == 10


@pytest.mark.usefixtures("published_courses")
async def test_search_includes_published_vocabulary(learner, resources):
    async with resources.database.open_transaction() as session:
        word = (await list_lessons(session, Module.target_lang == "es"))[-1].content.vocab[0]

    result = await post_search(learner, word.translation["en"])

    assert word.word in [phrase["text"] for phrase in result["phrases"]]
