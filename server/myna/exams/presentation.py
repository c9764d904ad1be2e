"""Builds the responses of an attempt. Only a review contains keys, scripts and explanations."""

from datetime import datetime, timedelta

from myna.exams.models import MockAttempt, MockStage
from myna.exams.questions import present_question
from myna.exams.schemas.attempts import (
    ExamAttemptRead,
    ExamAttemptSummary,
    ExamStageRead,
    ExamStageReceipt,
)
from myna.exams.schemas.questions import ExamAudio, ExamPart, ExamQuestionGroup
from myna.exams.schemas.results import ExamPartReview
from myna.media.jobs import RECORDING_RETENTION
from myna.media.storage import MediaStorage


def _present_part(stage: MockStage, part_index: int, storage: MediaStorage) -> ExamPart:
    part = stage.content.parts[part_index]
    entries = stage.content.list_items()
    groups = [
        ExamQuestionGroup(
            instructions=group.instructions,
            heading=group.heading,
            figure=group.figure,
            questions=[present_question(stage, entry) for entry in entries if entry.group is group],
        )
        for group in part.groups
    ]
    audio = None
    if clip := stage.clips.get(part_index):
        audio = ExamAudio(
            url=storage.create_signed_url(clip.path),
            offset_seconds=clip.offset_seconds,
            duration_seconds=clip.duration_seconds,
        )
    return ExamPart(title=part.title, passage=part.passage, audio=audio, groups=groups)


def _present_open_parts(stage: MockStage, storage: MediaStorage, now: datetime) -> list[ExamPart]:
    if stage.started_at is None:
        return []
    parts = [_present_part(stage, index, storage) for index in range(len(stage.content.parts))]
    for index, part in enumerate(parts):
        if part.audio and now > stage.started_at + timedelta(
            seconds=stage.clips[index].end_seconds
        ):
            part.audio.url = None
    return parts


def _present_stage(stage: MockStage, storage: MediaStorage, now: datetime) -> ExamStageRead:
    content = stage.content
    return ExamStageRead(
        id=stage.id,
        section=stage.section,
        title=content.title,
        directions=content.directions,
        first_number=content.first_number,
        last_number=content.last_number,
        answer_seconds=content.answer_seconds,
        has_question_timer=content.has_question_timer,
        started_at=stage.started_at,
        deadline=stage.deadline,
        parts=_present_open_parts(stage, storage, now),
        answers=list(stage.answers.values()),
        has_recording=stage.recording_path is not None,
    )


def present_attempt(
    attempt: MockAttempt,
    stage: MockStage | None,
    receipt: ExamStageReceipt | None,
    storage: MediaStorage,
    now: datetime,
) -> ExamAttemptRead:
    return ExamAttemptRead(
        **dict(ExamAttemptSummary.model_validate(attempt)),
        server_time=now,
        stage=_present_stage(stage, storage, now) if stage else None,
        receipt=receipt,
    )


def present_review(stage: MockStage, storage: MediaStorage, now: datetime) -> list[ExamPartReview]:
    recording_url = None
    if stage.recording_path and stage.started_at and now < stage.started_at + RECORDING_RETENTION:
        recording_url = storage.create_signed_url(stage.recording_path)
    entries = stage.content.list_items()
    return [
        ExamPartReview(
            **dict(_present_part(stage, index, storage)),
            is_scored=part.is_scored,
            script=part.script,
            recording_url=recording_url,
            assessments=[
                stage.assessments[entry.number] for entry in entries if entry.part is part
            ],
        )
        for index, part in enumerate(stage.content.parts)
    ]
