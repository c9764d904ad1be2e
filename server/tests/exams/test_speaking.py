import pytest

from myna.content.exams.terms import ExamSection, ExamType
from myna.exams.models import RecordingAnalysis
from myna.exams.scoring.sections import AssessedItem, score_section
from myna.exams.scoring.speaking import assess_recording
from myna.speech.recognition.recognizer import RecognizedWord
from myna.speech.schemas import WordScore
from tests.exams.content import list_entries

REPEAT_ENTRY = list_entries("toefl-1", "speaking", "repeat")[-1]
INTERVIEW_ENTRY = list_entries("toefl-1", "speaking", "interview")[1]
STRONG_ANSWER = """personally i would much rather exercise with a group mainly because i struggle
to stay motivated when nobody is expecting me for example last winter i joined a rowing club which
trains before sunrise and although it was often freezing i never skipped a session since the others
could not launch the boat without me it also turned out to be a wonderful way of making friends
however i admit that jogging alone has its advantages especially if your schedule is unpredictable
so occasionally i do that instead"""
MIDDLE_ANSWER = """i prefer to exercise with a group because it is more fun when i am alone i get
bored and i stop very quickly but when i am with my friends we can talk and we can help each other
for example every saturday i play football with my friends and after that we go to eat together so
for me it is better"""
WEAK_ANSWER = "i like group group is good my friend he like play i like play is good i like group"
UNRELATED_ANSWER = """the capital of my country lies on a wide river and has many old bridges in the
center there is a castle that was built six hundred years ago and thousands of tourists photograph
it every summer because the view from the tower is really beautiful"""


def build_analysis(transcript, words_per_minute=140, confidence=0.88):
    interval_seconds = 60 / words_per_minute
    words = [
        RecognizedWord(text, index * interval_seconds, index * interval_seconds + 0.3, confidence)
        for index, text in enumerate(transcript.split())
    ]
    return RecordingAnalysis(transcript=transcript, words=words)


@pytest.fixture
def assess_analysis(corrector):
    def assess_analysis(analysis, entry=INTERVIEW_ENTRY, exam_type=ExamType.IELTS):
        return assess_recording(exam_type, entry, analysis, entry.part.answer_seconds, corrector)

    return assess_analysis


@pytest.mark.parametrize(
    ("analysis", "min_band", "max_band"),
    [
        (build_analysis(STRONG_ANSWER), 8, 9),
        (build_analysis(MIDDLE_ANSWER, words_per_minute=95, confidence=0.8), 5.5, 6.5),
        (build_analysis(WEAK_ANSWER, words_per_minute=40, confidence=0.68), 2.5, 4),
    ],
    ids=["strong", "middle", "weak"],
)
def test_band_follows_quality(assess_analysis, analysis, min_band, max_band):
    assert min_band <= assess_analysis(analysis).score <= max_band


def test_unclear_speech_gets_no_credit_for_its_transcript(assess_analysis):
    assert assess_analysis(build_analysis(STRONG_ANSWER, confidence=0.55)).score <= 3.5


@pytest.mark.parametrize(
    ("transcript", "flag"),
    [
        (UNRELATED_ANSWER, "offTopic"),
        ("some people like to exercise alone while others prefer a group", "copied"),
        ("i like my team " * 12, "repeated"),
    ],
)
def test_invalid_answer_scores_zero(assess_analysis, transcript, flag):
    assessment = assess_analysis(build_analysis(transcript))

    assert (assessment.flag, assessment.score) == (flag, 0)


@pytest.mark.parametrize(
    ("repeated_count", "expected"), [(15, 5), (13, 4), (10, 3), (7, 2), (4, 1), (0, 0)]
)
def test_repetition_follows_rubric(assess_analysis, repeated_count, expected):
    word_scores = [
        WordScore(word=word, score=95 if index < repeated_count else 0)
        for index, word in enumerate(REPEAT_ENTRY.item.prompt.split())
    ]
    analysis = RecordingAnalysis(word_scores=word_scores)

    assert assess_analysis(analysis, REPEAT_ENTRY, ExamType.TOEFL).score == expected


def test_section_without_transcription_has_no_band(assess_analysis):
    items = [
        AssessedItem(INTERVIEW_ENTRY, assess_analysis(RecordingAnalysis(flag=flag)))
        for flag in ("transcriptionUnavailable", "blank")
    ]

    assert score_section(ExamType.IELTS, ExamSection.SPEAKING, None, items).band is None


def test_untranscribed_answer_does_not_lower_band(assess_analysis):
    scored = assess_analysis(build_analysis(STRONG_ANSWER))
    unscored = assess_analysis(RecordingAnalysis(flag="transcriptionUnavailable"))
    items = [AssessedItem(INTERVIEW_ENTRY, assessment) for assessment in (scored, unscored)]

    section_score = score_section(ExamType.IELTS, ExamSection.SPEAKING, None, items)

    assert (section_score.band, section_score.has_unscored_answers) == (scored.score, True)
