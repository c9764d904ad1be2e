import pytest

from myna.content.lessons import ExampleSentence, VocabularyEntry
from myna.drills.glossary import VocabularyIndex


def build_entry(word, example, gender=None):
    return VocabularyEntry.model_construct(
        word=word, gender=gender, example=ExampleSentence(text=example)
    )


INDEX = VocabularyIndex(
    [
        build_entry("la mesa", "Una **mesa** libre.", "feminine"),
        build_entry("l'orage", "Quel **orage** !", "masculine"),
        build_entry("comer", "Yo **como** pan."),
        build_entry("buenos días", "**Buenos días**, Ana."),
    ]
)


@pytest.mark.parametrize(
    ("text", "expected_words"),
    [
        pytest.param("¿Y la mesa?", {"mesa?": "la mesa"}, id="noun without its article"),
        pytest.param("Voilà l'orage !", {"l'orage !": "l'orage"}, id="elided article"),
        pytest.param("Yo como pan.", {"como": "comer"}, id="inflected form in its example"),
        pytest.param("Alto como tú.", {}, id="homograph of an inflected form"),
        pytest.param("Tres días.", {}, id="part of an expression"),
    ],
)
def test_glossary_maps_displayed_words_to_entries(text, expected_words):
    glossary = INDEX.create_glossary(text)

    assert {word: entry.word for word, entry in glossary.items()} == expected_words
