"""A user's levels and finished runs."""

from pathlib import Path
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from myna.auth.sessions import open_account_transaction
from myna.content.game import QUESTIONS_PER_RUN, get_game_levels
from myna.enrollments.service import get_learner_level
from myna.game.models import GameRun
from myna.game.player import Player, PromptOutcome
from myna.game.schemas import GameLevelRead, GameRunResult, StarGoal
from myna.game.state import Game
from myna.languages import TargetLanguage
from myna.resources import Resources

TARGET_WALL_COUNT = 8


async def list_levels(
    session: AsyncSession, content_directory: Path, user_id: UUID
) -> list[GameLevelRead]:
    """A level is open up to the user's CEFR level, and after a star on the previous level."""
    english_level = await get_learner_level(session, user_id, TargetLanguage.EN)
    query = (
        select(GameRun.level, func.max(GameRun.star_count), func.min(GameRun.duration_ms))
        .where(GameRun.user_id == user_id, GameRun.star_count > 0)
        .group_by(col(GameRun.level))
    )
    rows = (await session.exec(query)).all()
    star_counts = {number: star_count for number, star_count, _ in rows}
    best_durations_ms = {number: duration_ms for number, _, duration_ms in rows}
    return [
        GameLevelRead(
            number=number,
            cefr_level=level.cefr_level,
            title=level.title,
            picture=level.picture,
            is_open=level.cefr_level <= english_level or number <= max(star_counts, default=0) + 1,
            star_count=star_counts.get(number, 0),
            best_duration_ms=best_durations_ms.get(number),
        )
        for number, level in get_game_levels(content_directory).items()
    ]


async def save_run(resources: Resources, game: Game, player: Player, now_ms: int) -> GameRunResult:
    """Store the run of a finished `player`. A repeated call stores nothing more."""
    walls_broken = player.count_outcomes(PromptOutcome.BROKEN, PromptOutcome.BROKEN_AFTER_STOP)
    guardian_correct = player.count_outcomes(PromptOutcome.CORRECT)
    duration_ms, target_ms = game.get_duration_ms(player, now_ms), game.track.get_target_ms()
    goals = [
        StarGoal(
            kind="walls",
            value=walls_broken,
            target=TARGET_WALL_COUNT,
            is_met=walls_broken >= TARGET_WALL_COUNT,
        ),
        StarGoal(
            kind="guardian",
            value=guardian_correct,
            target=QUESTIONS_PER_RUN,
            is_met=guardian_correct == QUESTIONS_PER_RUN,
        ),
        StarGoal(kind="time", value=duration_ms, target=target_ms, is_met=duration_ms <= target_ms),
    ]
    run = GameRun(
        user_id=player.user_id,
        id=player.run_id,
        level=game.track.level,
        walls_broken=walls_broken,
        guardian_correct=guardian_correct,
        duration_ms=duration_ms,
        star_count=sum(goal.is_met for goal in goals),
        race_id=game.id if game.is_race else None,
    )
    async with open_account_transaction(resources, player.user_id) as session:
        await session.exec(insert(GameRun).values(run.model_dump()).on_conflict_do_nothing())
        levels = await list_levels(session, resources.settings.content_directory, player.user_id)
    open_numbers = {level.number for level in levels if level.is_open}
    return GameRunResult(
        duration_ms=duration_ms,
        star_count=run.star_count,
        goals=goals,
        best_duration_ms=levels[run.level - 1].best_duration_ms,
        next_level=run.level + 1 if run.level + 1 in open_numbers else None,
    )
