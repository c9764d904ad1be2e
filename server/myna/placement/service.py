"""State changes of a placement attempt. Each locks the user, so concurrent requests serialize."""

from random import Random
from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from myna.content.placement import PlacementQuestion, PlacementSentence
from myna.courses.models import PlacementItemSet
from myna.enrollments.models import Enrollment
from myna.enrollments.service import get_enrollment
from myna.errors import InvalidRequestError, NotFoundError
from myna.languages import Level, TargetLanguage
from myna.placement.estimation import PlacementSkill, estimate_level
from myna.placement.items import BankItem, list_bank_items, select_next_item, select_question
from myna.placement.models import PlacementAttempt
from myna.placement.schemas import PlacementAnswer
from myna.speech.models import SpeechAttempt
from myna.speech.scoring.scorer import PASS_SCORE
from myna.users.models import User
from myna.users.service import lock_user


async def open_attempt(session: AsyncSession, user: User, enrollment_id: UUID) -> PlacementAttempt:
    await lock_user(session, user)
    enrollment = await get_enrollment(session, user, enrollment_id)
    query = select(PlacementAttempt).where(PlacementAttempt.enrollment_id == enrollment.id)
    attempt = (await session.exec(query)).one_or_none()
    if attempt and attempt.current_item:
        return attempt

    await _delete_attempt(session, enrollment)
    first_item = select_next_item(await _load_bank(session, enrollment.target_lang), [], Random())
    attempt = PlacementAttempt(
        enrollment_id=enrollment.id, target_lang=enrollment.target_lang, current_item=first_item
    )
    session.add(attempt)
    return attempt


async def record_answer(
    session: AsyncSession, user: User, attempt_id: UUID, answer: PlacementAnswer
) -> PlacementAttempt:
    attempt, enrollment = await _lock_attempt(session, user, attempt_id)
    item = attempt.current_item
    if item is None or item.content.id != answer.item_id:
        return attempt

    if isinstance(item.content, PlacementQuestion):
        is_correct = _mark_option(item.content, answer.option)
    elif answer.speech_attempt_id:
        attempt.pronunciation_score = await _get_sentence_score(
            session, user, attempt, item.content, answer.speech_attempt_id
        )
        is_correct = attempt.pronunciation_score >= PASS_SCORE
    else:
        is_correct = False

    bank = await _load_bank(session, enrollment.target_lang)
    attempt.responses = [*attempt.responses, item.create_response(is_correct=is_correct)]
    attempt.current_item = select_next_item(bank, attempt.responses, Random())
    if attempt.current_item is None:
        enrollment.level = estimate_level(attempt.responses)
        enrollment.placement_done = True
    return attempt


async def replace_sentence(session: AsyncSession, user: User, attempt_id: UUID) -> PlacementAttempt:
    attempt, enrollment = await _lock_attempt(session, user, attempt_id)
    if attempt.current_item and attempt.current_item.skill == PlacementSkill.SPEAKING:
        bank = await _load_bank(session, enrollment.target_lang)
        attempt.current_item = select_question(bank, attempt.responses, Random())
    return attempt


async def skip_placement(session: AsyncSession, user: User, enrollment_id: UUID) -> Enrollment:
    await lock_user(session, user)
    enrollment = await get_enrollment(session, user, enrollment_id)
    await _delete_attempt(session, enrollment)
    enrollment.placement_done = True
    return enrollment


async def _lock_attempt(
    session: AsyncSession, user: User, attempt_id: UUID
) -> tuple[PlacementAttempt, Enrollment]:
    await lock_user(session, user)
    query = (
        select(PlacementAttempt, Enrollment)
        .join(Enrollment)
        .where(PlacementAttempt.id == attempt_id, Enrollment.user_id == user.id)
    )
    row = (await session.exec(query)).one_or_none()
    if row is None:
        raise NotFoundError(f"no placement attempt with attempt_id={attempt_id}")
    return row


async def _delete_attempt(session: AsyncSession, enrollment: Enrollment) -> None:
    await session.exec(
        delete(PlacementAttempt).where(col(PlacementAttempt.enrollment_id) == enrollment.id)
    )


async def _load_bank(session: AsyncSession, target_lang: TargetLanguage) -> list[BankItem]:
    query = select(PlacementItemSet).where(PlacementItemSet.target_lang == target_lang)
    item_sets = (await session.exec(query)).all()
    if len(item_sets) < len(Level):
        raise NotFoundError(f"target_lang={target_lang} lacks placement items for some levels")
    return [
        item for item_set in item_sets for item in list_bank_items(item_set.level, item_set.content)
    ]


def _mark_option(question: PlacementQuestion, option: str | None) -> bool:
    if option not in (None, question.answer, *question.distractors):
        raise InvalidRequestError(f"option is not among the options of item_id={question.id}")
    return option == question.answer


async def _get_sentence_score(
    session: AsyncSession,
    user: User,
    attempt: PlacementAttempt,
    sentence: PlacementSentence,
    speech_attempt_id: UUID,
) -> int:
    query = select(SpeechAttempt.score).where(
        SpeechAttempt.user_id == user.id,
        SpeechAttempt.id == speech_attempt_id,
        SpeechAttempt.target_lang == attempt.target_lang,
        SpeechAttempt.ref_text == sentence.text,
        SpeechAttempt.created_at >= attempt.created_at,
    )
    score = (await session.exec(query)).one_or_none()
    if score is None:
        raise InvalidRequestError(
            f"speech_attempt_id={speech_attempt_id} is not a recording of item_id={sentence.id} "
            "made by this user during this attempt"
        )
    return score
