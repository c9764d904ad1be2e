"""Scores and reviews. Every band is an estimate."""

from enum import StrEnum

from myna.content.exams.sections import ExamScriptLine
from myna.content.exams.terms import ExamRoute, ExamSection, ExamSkill
from myna.exams.schemas.questions import ExamPart
from myna.languages import Level, LocalizedText
from myna.schemas import Schema


class ExamCriterion(StrEnum):
    TASK_ACHIEVEMENT = "taskAchievement"
    TASK_RESPONSE = "taskResponse"
    COHERENCE_AND_COHESION = "coherenceAndCohesion"
    LEXICAL_RESOURCE = "lexicalResource"
    GRAMMAR = "grammar"
    FLUENCY_AND_COHERENCE = "fluencyAndCoherence"
    PRONUNCIATION = "pronunciation"
    RELEVANCE = "relevance"
    ELABORATION = "elaboration"
    VARIETY = "variety"
    SOCIAL_CONVENTIONS = "socialConventions"
    ACCURACY = "accuracy"
    FLUENCY = "fluency"
    INTELLIGIBILITY = "intelligibility"
    LANGUAGE_USE = "languageUse"
    ORGANIZATION = "organization"


class ExamAnswerFlag(StrEnum):
    """Why an essay or a recording scored at the bottom or, for the last member, has no score."""

    BLANK = "blank"
    TOO_SHORT = "tooShort"
    NOT_ENGLISH = "notEnglish"
    COPIED = "copied"
    REPEATED = "repeated"
    INCOHERENT = "incoherent"
    OFF_TOPIC = "offTopic"
    SILENT = "silent"
    TRANSCRIPTION_UNAVAILABLE = "transcriptionUnavailable"


class ExamCriterionScore(Schema):
    criterion: ExamCriterion
    score: float
    max_score: int
    """9 in IELTS and 5 in TOEFL."""


class ExamSectionScore(Schema):
    section: ExamSection
    band: float | None
    """Null when none of the section's recordings could be transcribed."""
    raw_score: float | None = None
    """Null in IELTS Writing and Speaking, which have only criteria."""
    max_raw_score: int | None = None
    route: ExamRoute | None = None
    criteria: list[ExamCriterionScore] = []
    """Writing and speaking only: the means over the section's tasks."""
    has_unscored_answers: bool = False
    """True when the band leaves out recordings that could not be transcribed."""


class ExamNextStep(Schema):
    """The skill that lost the most in the weakest section."""

    section: ExamSection
    skill: ExamSkill
    lesson_id: str
    """The preparation lesson to open."""


class ExamResult(Schema):
    total: float | None = None
    """The rounded mean of the sections that have a band. Null when none has."""
    max_band: int
    """9 in IELTS and 6 in TOEFL."""
    level: Level | None = None
    """The CEFR level of `total`. Null below IELTS band 4, which is below B1."""
    comparable_total: int | None = None
    """The 0-120 equivalent of a TOEFL total over all four sections."""
    section_scores: list[ExamSectionScore]
    """Leaves out sections that were never started."""
    next_step: ExamNextStep | None = None
    """Null when no mark was lost or nothing was scored."""


class ExamCorrection(Schema):
    replacement: str
    reason: LocalizedText


class ExamEssaySegment(Schema):
    text: str
    correction: ExamCorrection | None = None


class ExamAssessment(Schema):
    """The outcome of one question."""

    number: int
    values: list[str]
    """The candidate's answer, as saved. Empty for a recording or no answer."""
    score: float | None
    """Marks, or the rating of an essay or recording. Null when transcription was unavailable."""
    max_score: int
    explanation: str
    expected: list[str] = []
    """choice, selection: the right options. gap: every accepted answer. completion: each whole
    word. order: every accepted sentence. essay: a sample answer. recording: the sentence to
    repeat, if any."""
    value_results: list[bool] = []
    """selection, completion: whether each of `values` earned its mark."""
    criteria: list[ExamCriterionScore] = []
    flag: ExamAnswerFlag | None = None
    word_count: int | None = None
    """The words of an essay that count: those not copied from the task or repeated."""
    segments: list[ExamEssaySegment] = []
    """The whole essay in order, split at its corrections."""
    feedback: str | None = None
    """A language model's comment in the interface language, when one is configured."""
    transcript: str | None = None


class ExamPartReview(ExamPart):
    is_scored: bool
    """False for TOEFL's trial questions, which are marked but do not count."""
    script: list[ExamScriptLine]
    """The transcript of `audio`."""
    recording_url: str | None
    """The candidate's recording as MP3, for 30 days."""
    assessments: list[ExamAssessment]
    """One per question of `groups`, with the same `number`."""
