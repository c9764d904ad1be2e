from http import HTTPStatus

from myna.errors import ApiError


class InvalidAudioError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_audio"


class AudioTooLongError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "audio_too_long"


class NoSpeechDetectedError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "no_speech_detected"


class UnsupportedTextError(ApiError):
    """The text has nothing that a voice can speak or that the recognizer can score."""

    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "unsupported_text"


class SpeechBusyError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "speech_busy"


class TranscriptionUnavailableError(ApiError):
    status_code = HTTPStatus.NOT_IMPLEMENTED
    code = "transcription_unavailable"


class UtteranceTimeoutError(ApiError):
    status_code = HTTPStatus.REQUEST_TIMEOUT
    code = "utterance_timeout"
