from uuid import UUID

from myna.languages import Goal, Level, TargetLanguage
from myna.schemas import Schema


class EnrollmentCreate(Schema):
    target_lang: TargetLanguage
    goal: Goal


class EnrollmentRead(Schema):
    id: UUID
    user_id: UUID
    target_lang: TargetLanguage
    level: Level
    goal: Goal
    active: bool
    placement_done: bool
