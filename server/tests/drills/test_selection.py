import pytest

from myna.drills.selection import Phrase, select_phrases


def select_texts(candidates, lapsed=(), weak_words=()):
    phrases = select_phrases(
        [Phrase(text, {}) for text in candidates], [Phrase(text, {}) for text in lapsed], weak_words
    )
    return [phrase.text for phrase in phrases]


def test_lapsed_phrases_alternate_with_phrases_for_weak_words():
    texts = select_texts(["Other.", "A dog.", "A cat."], ["Lapse 1", "Lapse 2"], ["cat", "dog"])

    assert texts == ["Lapse 1", "A cat.", "Lapse 2", "A dog.", "Other."]


def test_weak_word_does_not_match_part_of_a_word():
    assert select_texts(["Catalog.", "Cat!"], weak_words=["cat"])[0] == "Cat!"


def test_phrase_with_two_weak_words_is_selected_once():
    assert select_texts(["Cat and dog."], weak_words=["cat", "dog"]) == ["Cat and dog."]


def test_two_phrases_are_new_material_with_many_hard_words():
    lapsed = [f"Lapse {index}" for index in range(10)]

    assert select_texts(["New 1", "New 2", "New 3"], lapsed) == [*lapsed[:6], "New 1", "New 2"]


@pytest.mark.parametrize("text", ["", "?!", "a" * 101])
def test_unspeakable_card_text_is_skipped(text):
    assert select_texts(["Hola."], [text]) == ["Hola."]
