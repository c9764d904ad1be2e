"""Serves the utterances of one WebSocket, one after another."""

import asyncio
from collections.abc import Callable
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect

from myna.errors import ApiError, ErrorResponse, InvalidRequestError
from myna.sockets import parse_message, receive_frame, send_message
from myna.speech.audio.levels import require_speech
from myna.speech.audio.pcm import Samples
from myna.speech.errors import NoSpeechDetectedError, UtteranceTimeoutError
from myna.speech.limits import MAX_RECORDING_SECONDS
from myna.speech.scoring.scorer import PronunciationScorer
from myna.speech.service import Recording, SpeechService
from myna.speech.streaming.messages import (
    ControlMessage,
    FinalScoreMessage,
    FinalTranscriptMessage,
    FinishUtteranceMessage,
    PartialScoreMessage,
    PartialTranscriptMessage,
    PartialWord,
    ResultMessage,
    SpeechClientMessage,
    StartScoringMessage,
    StartTranscriptionMessage,
    UtteranceErrorMessage,
)
from myna.speech.streaming.recording import LiveRecording
from myna.speech.transcription import Transcriber
from myna.users.models import User

# An open utterance holds a slot of the pool, so a stalled client must lose it.
FRAME_TIMEOUT_SECONDS = 10
UTTERANCE_TIMEOUT_SECONDS = MAX_RECORDING_SECONDS + 30


class _UtteranceCanceledError(Exception):
    pass


class SpeechConnection:
    def __init__(self, websocket: WebSocket, user: User, service: SpeechService) -> None:
        self._websocket = websocket
        self._user = user
        self._service = service
        self._run_blocking = service.pool.run_in_reserved_slot
        self._unhandled_message: ControlMessage | None = None

    async def serve_utterances(self) -> None:
        while True:
            message = self._unhandled_message or await self._receive_message()
            self._unhandled_message = None
            # Anything else was already in transit when its utterance failed.
            if isinstance(message, StartScoringMessage | StartTranscriptionMessage):
                with suppress(_UtteranceCanceledError):
                    await send_message(self._websocket, await self._serve_utterance(message))

    async def _receive_message(self) -> ControlMessage | bytes:
        frame = await receive_frame(self._websocket)
        return frame if isinstance(frame, bytes) else parse_message(frame, SpeechClientMessage).root

    async def _serve_utterance(
        self, start: StartScoringMessage | StartTranscriptionMessage
    ) -> ResultMessage:
        try:
            await self._service.count_request(self._user)
            with self._service.reserve_live_slot(self._user):
                if isinstance(start, StartScoringMessage):
                    return await self._score_utterance(start)
                return await self._transcribe_utterance(start)
        except InvalidRequestError:
            # A malformed message closes the socket.
            raise
        except ApiError as error:
            response = ErrorResponse(code=error.code, detail=error.detail)
            return UtteranceErrorMessage(utterance_id=start.utterance_id, error=response)

    async def _score_utterance(self, start: StartScoringMessage) -> FinalScoreMessage:
        utterance_id, language, text = start.utterance_id, start.target_lang, start.ref_text
        scorer = await self._run_blocking(
            PronunciationScorer, self._service.recognizer, language, text
        )

        def process_chunk(chunk: Samples) -> PartialScoreMessage:
            scorer.accept_samples(chunk)
            spoken_indexes = scorer.get_spoken_word_indexes()
            words = [
                PartialWord(word=word, is_spoken=index in spoken_indexes)
                for index, word in enumerate(scorer.reference.words)
            ]
            return PartialScoreMessage(utterance_id=utterance_id, words=words)

        samples = await self._receive_recording(start.sample_rate, process_chunk)
        recording = Recording(utterance_id, language, text, samples)
        attempt = await self._service.create_attempt(self._user, recording, scorer.finish_utterance)
        return FinalScoreMessage(utterance_id=utterance_id, attempt=attempt)

    async def _transcribe_utterance(
        self, start: StartTranscriptionMessage
    ) -> FinalTranscriptMessage:
        transcriber = await self._run_blocking(
            Transcriber, self._service.recognizer, start.target_lang, start.expected_phrases
        )

        def process_chunk(chunk: Samples) -> PartialTranscriptMessage:
            transcriber.accept_samples(chunk)
            transcript = transcriber.get_partial_transcript()
            return PartialTranscriptMessage(utterance_id=start.utterance_id, transcript=transcript)

        try:
            await self._receive_recording(start.sample_rate, process_chunk)
        # A timeout is not among these, because a thread may then still be in `process_chunk`.
        except (_UtteranceCanceledError, NoSpeechDetectedError, WebSocketDisconnect):
            await self._run_blocking(transcriber.cancel_utterance)
            raise
        result = await self._run_blocking(transcriber.finish_utterance)
        return FinalTranscriptMessage(utterance_id=start.utterance_id, transcript=result.transcript)

    async def _receive_recording(
        self, sample_rate: int, process_chunk: Callable[[Samples], ResultMessage]
    ) -> Samples:
        """Acknowledge each frame with `process_chunk`'s message, until the client finishes."""
        recording = LiveRecording(sample_rate)

        def process_frame(frame: bytes) -> ResultMessage:
            return process_chunk(recording.append_frame(frame))

        try:
            async with asyncio.timeout(UTTERANCE_TIMEOUT_SECONDS):
                while True:
                    message = await asyncio.wait_for(self._receive_message(), FRAME_TIMEOUT_SECONDS)
                    if not isinstance(message, bytes):
                        break
                    partial_result = await self._run_blocking(process_frame, message)
                    await send_message(self._websocket, partial_result)
        except TimeoutError as error:
            raise UtteranceTimeoutError("no frame or finish message arrived in time") from error
        if not isinstance(message, FinishUtteranceMessage):
            # A start message also cancels, and then begins the next utterance.
            self._unhandled_message = message
            raise _UtteranceCanceledError
        samples = recording.get_samples()
        await self._run_blocking(require_speech, samples)
        return samples
