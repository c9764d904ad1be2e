from datetime import datetime
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field, StringConstraints

from myna.languages import InterfaceLanguage
from myna.schemas import Schema, UserText
from myna.users.models import Theme

MAX_DISPLAY_NAME_LENGTH = 40
_TIMEZONE_NAMES = available_timezones()


def _validate_timezone(name: str) -> str:
    if name not in _TIMEZONE_NAMES:
        raise ValueError(f"timezone={name!r} is not an IANA time zone name")
    return name


TimezoneName = Annotated[str, AfterValidator(_validate_timezone)]
DisplayName = Annotated[UserText, Field(min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH)]
TimeOfDay = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


class UserRead(Schema):
    id: UUID
    email: str
    display_name: str | None
    ui_language: InterfaceLanguage
    theme: Theme
    reminder_time: str | None
    timezone: str
    created_at: datetime


class UserUpdate(Schema):
    """An omitted field keeps its stored value."""

    display_name: DisplayName | None = None
    ui_language: InterfaceLanguage = InterfaceLanguage.EN
    theme: Theme = Theme.SYSTEM
    reminder_time: TimeOfDay | None = None
    timezone: TimezoneName = "UTC"
