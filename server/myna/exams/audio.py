"""Renders the recordings that a stage plays, and schedules them on its clock."""

import asyncio
from collections.abc import Iterable
from uuid import UUID

from myna.content.exams.sections import SectionPart
from myna.exams.catalog import get_exam_content
from myna.exams.models import ScheduledClip
from myna.exams.progression import select_stages
from myna.exams.stages import StageContent, split_section
from myna.jobs import JobContext, get_job_resources
from myna.languages import TargetLanguage
from myna.resources import Resources
from myna.speech.synthesis.clips import Clip, SpokenLine, get_or_create_clip


async def _render_script(resources: Resources, part: SectionPart) -> Clip:
    lines = [SpokenLine(line.text, part.speakers[line.speaker]) for line in part.script]
    return await get_or_create_clip(resources, lines, TargetLanguage.EN)


async def schedule_clips(resources: Resources, content: StageContent) -> dict[int, ScheduledClip]:
    parts = {index: part for index, part in enumerate(content.parts) if part.script}
    clips = await asyncio.gather(*(_render_script(resources, part) for part in parts.values()))
    schedule = {}
    end_seconds = 0.0
    for (index, part), clip in zip(parts.items(), clips, strict=True):
        schedule[index] = ScheduledClip(
            path=clip.path,
            offset_seconds=end_seconds + part.preview_seconds,
            duration_seconds=clip.duration_seconds,
        )
        end_seconds = schedule[index].end_seconds
    return schedule


async def _prerender_stages(resources: Resources, contents: Iterable[StageContent]) -> None:
    for part in (part for content in contents for part in content.parts if part.script):
        await _render_script(resources, part)


async def prerender_exam_audio(ctx: JobContext, attempt_id: UUID) -> None:
    """Fill the clip cache. If this job is lost, each stage renders its audio when it starts."""
    resources = get_job_resources(ctx)
    async with resources.database.open_transaction() as session:
        stages = (await session.exec(select_stages(attempt_id))).all()
    await _prerender_stages(resources, (stage.content for stage in stages))


async def prerender_mock_tests(ctx: JobContext) -> None:
    """Fill the clip cache before the first attempt, because a Listening section takes seconds."""
    resources = get_job_resources(ctx)
    if not resources.settings.prerender_mock_tests:
        return
    for mock_test in (await get_exam_content(resources)).mock_tests.values():
        for section in mock_test.sections.values():
            await _prerender_stages(resources, split_section(section))
