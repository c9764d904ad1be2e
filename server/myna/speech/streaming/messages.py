"""The JSON messages of WebSocket /speech/stream. Audio travels in binary frames."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from myna.errors import ErrorResponse
from myna.languages import TargetLanguage
from myna.schemas import Schema
from myna.speech.schemas import ExpectedPhrases, ReferenceText, SpeechAttemptRead

SampleRate = Annotated[int, Field(ge=8_000, le=96_000)]


class UtteranceMessage(Schema):
    utterance_id: UUID
    """Chosen by the client. It becomes the ID of a scored attempt."""


class StartMessage(UtteranceMessage):
    target_lang: TargetLanguage
    sample_rate: SampleRate
    """Of the binary frames that follow, which hold mono 16-bit little-endian PCM."""


class StartScoringMessage(StartMessage):
    type: Literal["startScoring"]
    ref_text: ReferenceText


class StartTranscriptionMessage(StartMessage):
    type: Literal["startTranscription"]
    expected_phrases: ExpectedPhrases = Field(default_factory=list)


class FinishUtteranceMessage(Schema):
    type: Literal["finish"]


class CancelUtteranceMessage(Schema):
    type: Literal["cancel"]


ControlMessage = (
    StartScoringMessage
    | StartTranscriptionMessage
    | FinishUtteranceMessage
    | CancelUtteranceMessage
)


class SpeechClientMessage(RootModel[ControlMessage]):
    root: Annotated[ControlMessage, Field(discriminator="type")]


class PartialWord(Schema):
    word: str
    is_spoken: bool


class PartialScoreMessage(UtteranceMessage):
    """Acknowledges one binary frame of an utterance that is being scored."""

    type: Literal["partialScore"] = "partialScore"
    words: list[PartialWord]
    """One entry per displayed word, as in the final wordScores."""


class PartialTranscriptMessage(UtteranceMessage):
    """Acknowledges one binary frame of an utterance that is being transcribed."""

    type: Literal["partialTranscript"] = "partialTranscript"
    transcript: str


class FinalScoreMessage(UtteranceMessage):
    type: Literal["finalScore"] = "finalScore"
    attempt: SpeechAttemptRead


class FinalTranscriptMessage(UtteranceMessage):
    type: Literal["finalTranscript"] = "finalTranscript"
    transcript: str


class UtteranceErrorMessage(UtteranceMessage):
    """Ends the utterance. Its remaining frames are ignored, and the socket stays open."""

    type: Literal["error"] = "error"
    error: ErrorResponse


ResultMessage = (
    PartialScoreMessage
    | PartialTranscriptMessage
    | FinalScoreMessage
    | FinalTranscriptMessage
    | UtteranceErrorMessage
)


class SpeechServerMessage(RootModel[ResultMessage]):
    root: Annotated[ResultMessage, Field(discriminator="type")]
