import json
import random
from pathlib import Path

import pytest

from myna.content.exams.terms import ExamSection, ExamType
from myna.exams.scoring.relevance import measure_coverage
from myna.exams.scoring.sections import AssessedItem, score_section
from myna.exams.scoring.writing import assess_essay
from tests.exams.content import EXAM_CONTENT, list_entries

ANSWERS = json.loads(Path(__file__).with_name("answers.json").read_bytes())
TASKS = {
    f"{exam_id}-{entry.item.task}": (mock_test.type, entry)
    for exam_id, mock_test in EXAM_CONTENT.mock_tests.items()
    for entry in list_entries(exam_id, "writing", "essay")
}
OFF_TOPIC_ESSAY = """My grandmother kept a small garden behind her cottage, and every summer she
grew tomatoes, beans and enormous yellow pumpkins. Although her knees were stiff, she knelt among
the rows from dawn until noon. I remember the smell of wet soil and the taste of strawberries that
were still warm from the sun, which no supermarket has ever matched."""
FOREIGN_ESSAYS = [
    "Creo que la universidad debe preparar a los estudiantes para el trabajo, porque las familias "
    "pagan mucho dinero y no todos encuentran un buen empleo después de terminar la carrera.",
    "Ich finde, dass die Universität die Studenten auf den Beruf vorbereiten soll, weil ein "
    "Studium sehr teuer ist und man in der Firma später praktische Kenntnisse braucht.",
    "Я считаю, что университет должен готовить студентов к работе.",
    "我认为大学应该帮助学生找到工作。",
]


def get_sample_answer(task_id):
    return TASKS[task_id][1].item.sample_answer


def get_criterion_score(assessment, criterion):
    return next(entry.score for entry in assessment.criteria if entry.criterion == criterion)


def shuffle_words(text):
    words = text.split()
    return " ".join(random.Random(0).sample(words, len(words)))


@pytest.fixture
def assess_text(corrector):
    def assess_text(task_id, text):
        exam_type, entry = TASKS[task_id]
        return assess_essay(exam_type, entry, entry.item, text, corrector)

    return assess_text


@pytest.mark.parametrize("task_id", TASKS)
def test_sample_answer_scores_high(assess_text, task_id):
    assessment = assess_text(task_id, get_sample_answer(task_id))

    assert assessment.score >= 0.75 * assessment.max_score


@pytest.mark.parametrize(
    ("exam_id", "task", "quality", "min_score", "max_score"),
    [
        ("ielts-1", "report", "low", 3, 4.5),
        ("ielts-1", "report", "middle", 5, 6.5),
        ("ielts-1", "essay", "low", 3, 4.5),
        ("ielts-1", "essay", "middle", 5.5, 6.5),
        ("toefl-1", "email", "low", 1, 2),
        ("toefl-1", "email", "middle", 2.5, 3.5),
        ("toefl-1", "discussion", "low", 1, 2),
        ("toefl-1", "discussion", "middle", 2.5, 3.5),
    ],
)
def test_score_follows_quality(assess_text, exam_id, task, quality, min_score, max_score):
    assert min_score <= assess_text(f"{exam_id}-{task}", ANSWERS[task][quality]).score <= max_score


@pytest.mark.parametrize("task_id", TASKS)
@pytest.mark.parametrize(
    ("flag", "create_text"),
    [
        ("blank", lambda item: ""),
        ("offTopic", lambda item: OFF_TOPIC_ESSAY),
        ("copied", lambda item: item.prompt),
        ("incoherent", lambda item: shuffle_words(item.sample_answer)),
        ("repeated", lambda item: f"{item.sample_answer}\n\n{item.sample_answer}"),
    ],
)
def test_invalid_essay_scores_zero(assess_text, task_id, flag, create_text):
    assessment = assess_text(task_id, create_text(TASKS[task_id][1].item))

    assert (assessment.flag, assessment.score) == (flag, 0)


@pytest.mark.parametrize("text", FOREIGN_ESSAYS, ids=["es", "de", "ru", "zh"])
def test_essay_in_another_language_scores_zero(assess_text, text):
    assessment = assess_text("ielts-1-essay", text)

    assert (assessment.flag, assessment.score) == ("notEnglish", 0)


@pytest.mark.parametrize("task_id", TASKS)
def test_good_answer_to_same_task_of_other_test_is_off_topic(assess_text, task_id):
    other_task_id = task_id.translate(str.maketrans("12", "21"))

    assert assess_text(task_id, get_sample_answer(other_task_id)).flag == "offTopic"


@pytest.mark.parametrize("task_id", TASKS)
def test_every_word_of_a_key_point_covers_it(task_id):
    ignored_words = [
        word
        for key_point in TASKS[task_id][1].item.key_points
        for word in key_point.split()
        if not measure_coverage(word, [key_point])
    ]

    assert ignored_words == []


def test_essay_that_reuses_a_sentence_is_not_flagged(assess_text):
    conclusion = "That is why I think the university must prepare the students for a job."
    reasons = [
        "A degree costs a lot of money.",
        "Every company wants workers with experience.",
        "My brother studied theory and has no salary.",
        "Knowledge is free on the internet.",
        "Young people have to help their parents.",
    ]
    text = " ".join(f"{reason} {conclusion}" for reason in reasons)

    assert assess_text("ielts-1-essay", text).flag is None


def test_barely_relevant_essay_gets_a_low_band_instead_of_zero(assess_text):
    conclusion = "I think that job in the garden gave her more knowledge than any university."
    text = f"{OFF_TOPIC_ESSAY} {conclusion}"

    assert 2.5 <= assess_text("ielts-1-essay", text).score <= 4


@pytest.mark.parametrize(("answered_task", "weight"), [("report", 1 / 3), ("essay", 2 / 3)])
def test_ielts_band_follows_the_weight_of_each_task(assess_text, answered_task, weight):
    items = []
    for task in ("report", "essay"):
        task_id = f"ielts-1-{task}"
        text = get_sample_answer(task_id) if task == answered_task else ""
        items.append(AssessedItem(TASKS[task_id][1], assess_text(task_id, text)))

    band = score_section(ExamType.IELTS, ExamSection.WRITING, None, items).band

    assert band == pytest.approx(weight * max(item.assessment.score for item in items), abs=0.25)


def test_twenty_words_get_band_one(assess_text):
    text = " ".join(get_sample_answer("ielts-1-essay").split()[:20])

    assert assess_text("ielts-1-essay", text).score == 1


def test_copied_prompt_is_not_counted(assess_text):
    text = ANSWERS["essay"]["middle"]
    padded_text = f"{TASKS['ielts-1-essay'][1].item.prompt}\n\n{text}"

    expected = assess_text("ielts-1-essay", text).word_count
    assert assess_text("ielts-1-essay", padded_text).word_count == expected


def test_half_length_essay_loses_bands(assess_text):
    text = "\n\n".join(get_sample_answer("ielts-1-essay").split("\n\n")[:2])

    assert assess_text("ielts-1-essay", text).score <= 6


def test_email_without_greeting_and_closing_loses_social_conventions(assess_text):
    body = "\n\n".join(get_sample_answer("toefl-1-email").split("\n\n")[1:-2])

    assert get_criterion_score(assess_text("toefl-1-email", body), "socialConventions") <= 3


def test_segments_mark_corrections_within_whole_essay(assess_text):
    text = "I like it 😀 becuase it is free."

    segments = assess_text("toefl-1-discussion", text).segments

    assert [segment.text for segment in segments] == ["I like it 😀 ", "becuase", " it is free."]
    assert segments[1].correction.replacement == "because"
