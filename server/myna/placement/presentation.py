"""What the app sees of an attempt: no answer key and no listening text."""

from random import sample

from myna.content.placement import PlacementQuestion, PlacementSentence
from myna.courses.service import list_modules
from myna.languages import TargetLanguage
from myna.placement.estimation import PlacementSkill, estimate_level, estimate_skill_level
from myna.placement.items import ITEM_COUNT, QUESTION_SKILLS
from myna.placement.models import PlacementAttempt
from myna.placement.schemas import (
    PlacementAttemptRead,
    PlacementQuestionRead,
    PlacementResult,
    PlacementSentenceRead,
    PlacementSkillLevel,
    PlacementStep,
)
from myna.resources import Resources
from myna.speech.synthesis.clips import SpokenLine, create_clip_read, get_or_create_clip


async def create_attempt_read(
    resources: Resources, attempt: PlacementAttempt
) -> PlacementAttemptRead:
    """Call outside a transaction, because a listening item may need speech synthesis."""
    return PlacementAttemptRead(
        id=attempt.id,
        answered_count=len(attempt.responses),
        item_count=ITEM_COUNT,
        step=await _create_step(resources, attempt),
    )


async def _create_step(resources: Resources, attempt: PlacementAttempt) -> PlacementStep:
    if attempt.current_item is None:
        return await _create_result(resources, attempt)
    content = attempt.current_item.content
    if isinstance(content, PlacementSentence):
        return PlacementSentenceRead(item_id=content.id, text=content.text)
    return await _create_question_read(resources, content, attempt.target_lang)


async def _create_question_read(
    resources: Resources, question: PlacementQuestion, target_lang: TargetLanguage
) -> PlacementQuestionRead:
    options = [question.answer, *question.distractors]
    clip_read = None
    if question.audio_text:
        clip = await get_or_create_clip(resources, [SpokenLine(question.audio_text)], target_lang)
        clip_read = create_clip_read(resources, clip)
    return PlacementQuestionRead(
        item_id=question.id,
        skill=PlacementSkill(question.skill),
        prompt=question.prompt,
        options=sample(options, len(options)),
        clip=clip_read,
    )


async def _create_result(resources: Resources, attempt: PlacementAttempt) -> PlacementResult:
    level = estimate_level(attempt.responses)
    async with resources.database.open_transaction() as session:
        modules = await list_modules(session, attempt.target_lang)
    return PlacementResult(
        level=level,
        skill_levels=[
            PlacementSkillLevel(skill=skill, level=estimate_skill_level(attempt.responses, skill))
            for skill in QUESTION_SKILLS
        ],
        pronunciation_score=attempt.pronunciation_score,
        start_module=next((module for module in modules if module.level == level), None),
    )
