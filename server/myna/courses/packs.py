"""Packs are rendered by the worker after publishing, or by the first request that needs one."""

from base64 import b64encode

from sqlmodel import col, not_, select, update

from myna.courses.models import Lesson, Module
from myna.courses.schemas import Pack, PackClip
from myna.courses.service import create_lesson_read, list_lessons
from myna.courses.steps import list_spoken_lines
from myna.jobs import JobContext, enqueue_after_commit, get_job_resources
from myna.languages import TargetLanguage
from myna.resources import Resources
from myna.speech.synthesis.clips import SpokenLine, get_or_create_clip


async def get_or_render_pack(resources: Resources, module: Module) -> bytes:
    """Return the JSON of the module's Pack."""
    path = f"packs/{module.id}/{module.pack_version}-{module.content_hash}.json"
    data = await resources.media_storage.read_file(path)
    if data is None:
        data = (await _render_pack(resources, module)).model_dump_json().encode()
        await resources.media_storage.write_file(path, data)
    if not module.is_pack_rendered:
        await _mark_pack_rendered(resources, module, size_bytes=len(data))
    return data


async def prerender_pack(ctx: JobContext, module_id: str) -> None:
    resources = get_job_resources(ctx)
    async with resources.database.open_transaction() as session:
        module = await session.get(Module, module_id)
    if module:
        await get_or_render_pack(resources, module)


async def enqueue_pending_packs(ctx: JobContext) -> None:
    """Enqueue a few packs per run, free modules first, so that other jobs do not wait for all."""
    resources = get_job_resources(ctx)
    query = (
        select(Module.id)
        .where(not_(Module.is_pack_rendered))
        .order_by(col(Module.order), col(Module.level))
        .limit(resources.settings.prerendered_packs_per_minute)
    )
    async with resources.database.open_transaction() as session:
        for module_id in await session.exec(query):
            enqueue_after_commit(session, resources, prerender_pack.__name__, module_id)


async def _render_pack(resources: Resources, module: Module) -> Pack:
    async with resources.database.open_transaction() as session:
        lessons = await list_lessons(session, col(Lesson.module_id) == module.id)
    lines = dict.fromkeys(line for lesson in lessons for line in list_spoken_lines(lesson.content))
    return Pack(
        module_id=module.id,
        pack_version=module.pack_version,
        lessons=[create_lesson_read(module, lesson) for lesson in lessons],
        clips=[await _render_clip(resources, line, module.target_lang) for line in lines],
    )


async def _render_clip(
    resources: Resources, line: SpokenLine, target_lang: TargetLanguage
) -> PackClip:
    clip = await get_or_create_clip(resources, [line], target_lang)
    mp3 = await resources.media_storage.read_file(clip.path)
    if mp3 is None:
        raise FileNotFoundError(f"clip metadata exists without audio at path={clip.path}")
    return PackClip(
        text=line.text,
        voice=line.voice,
        duration_seconds=clip.duration_seconds,
        levels=clip.levels,
        mp3_base64=b64encode(mp3).decode(),
    )


async def _mark_pack_rendered(resources: Resources, module: Module, size_bytes: int) -> None:
    async with resources.database.open_transaction() as session:
        await session.exec(
            update(Module)
            .where(col(Module.id) == module.id, col(Module.pack_version) == module.pack_version)
            .values(size_bytes=size_bytes, is_pack_rendered=True)
        )
