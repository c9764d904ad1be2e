"""Questions as the app receives them, without keys. All of their text is English."""

from typing import Annotated, Literal

from pydantic import Field

from myna.content.exams.figures import ExamFigure
from myna.content.exams.sections import ExamParagraph
from myna.schemas import Schema


class BaseExamQuestion(Schema):
    number: int
    """Identifies the question within its section, from 1."""
    last_number: int
    """Greater than `number` when the question carries several marks, as in "21-22"."""


class ExamChoiceQuestion(BaseExamQuestion):
    """Choose one. Also True/False/Not Given, matching and map labels. Values: [option]."""

    type: Literal["choice"] = "choice"
    prompt: str
    options: list[str]
    """Three to nine, in display order. Paragraph and map options are single letters."""


class ExamSelectionQuestion(BaseExamQuestion):
    """Choose several. Values: up to `selectionCount` options, in any order."""

    type: Literal["selection"] = "selection"
    prompt: str
    options: list[str]
    selection_count: int


class ExamGapQuestion(BaseExamQuestion):
    """Type into a gap. The group's instructions state the word limit. Values: [text]."""

    type: Literal["gap"] = "gap"
    prompt: str
    """Has one ___."""


class ExamIncompleteWord(Schema):
    preceding_text: str
    """The intact text since the previous incomplete word, with its spaces."""
    prefix: str
    missing_letter_count: int


class ExamCompletionQuestion(BaseExamQuestion):
    """Finish the words of a paragraph. Values: each word's missing letters, or ""."""

    type: Literal["completion"] = "completion"
    words: list[ExamIncompleteWord]
    trailing_text: str


class ExamOrderQuestion(BaseExamQuestion):
    """Order tiles into a reply to `prompt`. Values: the placed tiles, in order."""

    type: Literal["order"] = "order"
    prompt: str
    tiles: list[str]
    """Shuffled. A tile may have several words."""
    slot_count: int
    """The number of tiles in the sentence. Any further tile is a distractor."""
    punctuation: str
    """Follows the last slot."""


class ExamEssayQuestion(BaseExamQuestion):
    """Write freely. Values: [text], of at most 10,000 characters."""

    type: Literal["essay"] = "essay"
    prompt: str
    """May contain line breaks."""
    min_word_count: int


class ExamRecordingQuestion(BaseExamQuestion):
    """Speak. It is the only question of its stage.

    The part's audio plays, `preparationSeconds` pass, and the last `answerSeconds` before the
    stage's deadline are for recording. Upload the recording, then submit the stage.
    """

    type: Literal["recording"] = "recording"
    prompt: str | None = None
    """Null when the task is to repeat the audio."""
    cue_points: list[str] = []
    """The "You should say" points of a task card."""
    preparation_seconds: int = 0
    answer_seconds: int


ExamQuestion = Annotated[
    ExamChoiceQuestion
    | ExamSelectionQuestion
    | ExamGapQuestion
    | ExamCompletionQuestion
    | ExamOrderQuestion
    | ExamEssayQuestion
    | ExamRecordingQuestion,
    Field(discriminator="type"),
]


class ExamQuestionGroup(Schema):
    instructions: str
    heading: str | None
    """The title of the form, notes or summary that the gap questions make up."""
    figure: ExamFigure | None
    questions: list[ExamQuestion]


class ExamAudio(Schema):
    """Plays once, on the server's clock and without controls.

    Its position is `serverTime - stage.startedAt - offsetSeconds`: wait while that is negative,
    seek to it after a restart, and play nothing once it exceeds `durationSeconds`.
    """

    url: str | None
    """Null once the audio has ended, until the review."""
    offset_seconds: float
    duration_seconds: float


class ExamPart(Schema):
    """One passage, recording or task, with its questions."""

    title: str
    passage: list[ExamParagraph]
    """Empty when there is nothing to read."""
    audio: ExamAudio | None
    groups: list[ExamQuestionGroup]
