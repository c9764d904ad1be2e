from sqlmodel import Field, SQLModel, col

from myna.columns import create_enum_column, create_json_column
from myna.content.lessons import LessonFile
from myna.content.placement import PlacementFile
from myna.languages import Level, LocalizedText, TargetLanguage


class Module(SQLModel, table=True):
    __tablename__ = "modules"

    id: str = Field(primary_key=True)
    target_lang: TargetLanguage = Field(sa_column=create_enum_column(TargetLanguage))
    level: Level = Field(sa_column=create_enum_column(Level))
    order: int
    title: LocalizedText = Field(sa_column=create_json_column(LocalizedText))
    picture: str
    content_hash: str
    pack_version: int
    size_bytes: int
    """An estimate until the pack is rendered."""
    is_pack_rendered: bool = False


class Lesson(SQLModel, table=True):
    __tablename__ = "lessons"

    id: str = Field(primary_key=True)
    module_id: str = Field(foreign_key="modules.id", ondelete="CASCADE", index=True)
    order: int
    title: LocalizedText = Field(sa_column=create_json_column(LocalizedText))
    content: LessonFile = Field(sa_column=create_json_column(LessonFile))


COURSE_ORDER = (col(Module.level), col(Module.order), col(Lesson.order))


class PlacementItemSet(SQLModel, table=True):
    __tablename__ = "placement_item_sets"

    target_lang: TargetLanguage = Field(
        sa_column=create_enum_column(TargetLanguage, primary_key=True)
    )
    level: Level = Field(sa_column=create_enum_column(Level, primary_key=True))
    content: PlacementFile = Field(sa_column=create_json_column(PlacementFile))
