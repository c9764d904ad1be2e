"""Converts and recognizes each recording as it arrives, so that little is left for scoring."""

from uuid import UUID

from sqlmodel import col, update

from myna.content.exams.items import RepeatItem
from myna.exams.models import MockStage, RecordingAnalysis
from myna.exams.schemas.results import ExamAnswerFlag
from myna.exams.stages import StageContent
from myna.jobs import JobContext, get_job_recognizer, get_job_resources
from myna.languages import TargetLanguage
from myna.speech.audio.codecs import decode_audio, encode_audio
from myna.speech.audio.pcm import SAMPLE_RATE, create_silence, join_samples
from myna.speech.errors import NoSpeechDetectedError, TranscriptionUnavailableError
from myna.speech.recognition.recognizer import Recognizer
from myna.speech.scoring.scorer import score_samples
from myna.speech.transcription import transcribe_samples

MAX_RECORDING_SECONDS = 180
MAX_RECORDING_SIZE_BYTES = 15 * 1024 * 1024
# The stored file is also the recognizer's input, so its bit rate is above that of other clips.
RECORDING_BIT_RATE = 64_000
OVERTIME_TOLERANCE_SECONDS = 2
# The encoder rejects empty input, which a recorder produces when it is stopped at once.
PADDING_SECONDS = 0.1


def convert_upload(data: bytes) -> bytes:
    samples = decode_audio(data, MAX_RECORDING_SECONDS)
    padded_samples = join_samples([samples, create_silence(PADDING_SECONDS)])
    return encode_audio(padded_samples, "mp3", "libmp3lame", RECORDING_BIT_RATE)


def recognize_answer(
    recognizer: Recognizer, mp3: bytes, content: StageContent
) -> RecordingAnalysis:
    """Speech beyond the question's time limit is ignored."""
    max_sample_count = (content.answer_seconds + OVERTIME_TOLERANCE_SECONDS) * SAMPLE_RATE
    samples = decode_audio(mp3, max_duration_seconds=float("inf"))[:max_sample_count]
    item = content.list_items()[0].item
    try:
        if isinstance(item, RepeatItem):
            score = score_samples(recognizer, samples, TargetLanguage.EN, item.prompt)
            return RecordingAnalysis(transcript=score.transcript, word_scores=score.word_scores)
        transcription = transcribe_samples(recognizer, samples, TargetLanguage.EN)
        return RecordingAnalysis(transcript=transcription.transcript, words=transcription.words)
    except NoSpeechDetectedError:
        return RecordingAnalysis(flag=ExamAnswerFlag.SILENT)
    except TranscriptionUnavailableError:
        return RecordingAnalysis(flag=ExamAnswerFlag.TRANSCRIPTION_UNAVAILABLE)


async def analyze_exam_recording(ctx: JobContext, stage_id: UUID) -> None:
    resources = get_job_resources(ctx)
    async with resources.database.open_transaction() as session:
        stage = await session.get(MockStage, stage_id)
    if stage is None or stage.recording_path is None or stage.recording_analysis:
        return
    analysis = RecordingAnalysis(flag=ExamAnswerFlag.TRANSCRIPTION_UNAVAILABLE)
    if mp3 := await resources.media_storage.read_file(stage.recording_path):
        analysis = await resources.speech_pool.run_task(
            recognize_answer, get_job_recognizer(ctx), mp3, stage.content
        )
    async with resources.database.open_transaction() as session:
        await session.exec(
            update(MockStage)
            .where(col(MockStage.id) == stage_id, col(MockStage.recording_analysis).is_(None))
            .values(recording_analysis=analysis)
        )
