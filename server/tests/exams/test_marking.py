import pytest

from myna.content.exams.items import CompletionItem, GapItem, OrderItem, SelectionItem
from myna.content.exams.typed_answers import WordLimit
from myna.exams.scoring.marking import mark_item

COMMON_FIELDS = {"prompt": "Meet at the ___", "explanation": "A reason."}


def mark_gap(key, typed):
    answer, *alternatives = key.split("|")
    item = GapItem(type="gap", answer=answer, alternatives=alternatives, **COMMON_FIELDS)
    return mark_item(1, item, [typed]).score


@pytest.mark.parametrize(
    ("key", "typed"),
    [
        ("museum", " MUSEUM. "),
        ("town hall", "town  hall"),
        ("fertilizer|fertiliser", "fertiliser"),
        ("children's", "children’s"),
        ("45", "forty-five"),
        ("480", "four hundred and eighty"),
        ("1500", "1,500"),
        ("1833", "eighteen thirty-three"),
        ("two weeks", "2 weeks"),
        ("23", "23rd"),
        ("21st July", "twenty-first July"),
        ("9am", "9 a.m."),
        ("9.30", "9:30"),
        ("55%", "55 percent"),
        ("£45", "£ 45.00"),
    ],
)
def test_gap_accepts_equivalent_form(key, typed):
    assert mark_gap(key, typed) == 1


@pytest.mark.parametrize(
    ("key", "typed"),
    [
        ("museum", "musuem"),
        ("chickens", "chicken"),
        ("museum", "the museum"),
        ("museum", "museum or station"),
        ("museum", ""),
        ("45", "4.5"),
        ("60", "sixteen"),
    ],
)
def test_gap_rejects_other_answer(key, typed):
    assert mark_gap(key, typed) == 0


@pytest.mark.parametrize("answer", ["9am", "55%", "$19.17", "forty five"])
def test_formatted_number_counts_as_one_number(answer):
    assert WordLimit(word_count=0, allows_number=True).allows_answer(answer)


@pytest.mark.parametrize(("word_count", "expected"), [(0, False), (1, True)])
def test_date_counts_as_number_and_word(word_count, expected):
    limit = WordLimit(word_count=word_count, allows_number=True)

    assert limit.allows_answer("21st July") is expected


@pytest.mark.parametrize(("answer", "expected"), [("check-in", True), ("check in", False)])
def test_hyphenated_word_counts_once(answer, expected):
    assert WordLimit(word_count=1).allows_answer(answer) is expected


@pytest.mark.parametrize(
    ("values", "expected"), [("AB", 2), ("BA", 2), ("AC", 1), ("AA", 1), ("CD", 0), ("ABC", 0)]
)
def test_selection_gives_one_mark_per_right_option(values, expected):
    item = SelectionItem(
        type="selection", answers=["A", "B"], distractors=["C", "D"], **COMMON_FIELDS
    )

    assert mark_item(1, item, list(values)).score == expected


def test_completion_marks_each_word():
    item = CompletionItem(
        type="completion", text="They c[an] survive f[or] many da[ys].", explanation="A reason."
    )

    assert mark_item(1, item, ["AN", "", "days"]).value_results == [True, False, True]


@pytest.mark.parametrize(
    ("sentence", "expected"), [("we left early", 1), ("early we left", 1), ("left we early", 0)]
)
def test_order_needs_whole_accepted_sentence(sentence, expected):
    item = OrderItem(
        type="order",
        answer="we | left | early",
        alternatives=["early | we | left"],
        punctuation=".",
        **COMMON_FIELDS,
    )

    assert mark_item(1, item, sentence.split()).score == expected
