"""Figures, as data that the app draws."""

from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from myna.content.fields import ContentModel, Text

MAP_SIZE = 100


class ExamChartSeries(ContentModel):
    name: Text
    values: list[Annotated[float, Field(ge=0)]]
    """One per category."""


class ExamChart(ContentModel):
    """Grouped bars, or one line per series. The value axis starts at 0."""

    type: Literal["chart"]
    style: Literal["bar", "line"]
    title: Text
    unit: Text
    """The caption of the value axis."""
    categories: list[Text] = Field(min_length=2, max_length=6)
    series: list[ExamChartSeries] = Field(min_length=1, max_length=4)

    @model_validator(mode="after")
    def validate_value_counts(self) -> Self:
        for series in self.series:
            if len(series.values) != len(self.categories):
                raise ValueError(f"series={series.name!r} needs one value per category")
        return self


class ExamTable(ContentModel):
    """A cell such as "(7) ___" refers to the gap question with that number."""

    type: Literal["table"]
    title: Text
    columns: list[Text] = Field(min_length=2, max_length=3)
    rows: list[list[Text]] = Field(min_length=1)

    @model_validator(mode="after")
    def validate_cell_counts(self) -> Self:
        if any(len(row) != len(self.columns) for row in self.rows):
            raise ValueError("every row needs one cell per column")
        return self


class ExamMapArea(ContentModel):
    """A rectangle with its label in the center. `x` and `y` are its top left corner."""

    kind: Literal["building", "path", "water", "green"]
    label: Text | None = None
    """A short name, or a single letter that is an option of the questions."""
    x: int = Field(ge=0)
    y: int = Field(ge=0)
    width: int = Field(gt=0)
    height: int = Field(gt=0)

    @model_validator(mode="after")
    def validate_bounds(self) -> Self:
        if max(self.x + self.width, self.y + self.height) > MAP_SIZE:
            raise ValueError(f"area extends beyond map_size={MAP_SIZE}")
        return self


class ExamMap(ContentModel):
    """A plan on a 100 by 100 grid with north at the top. Areas are drawn in order."""

    type: Literal["map"]
    title: Text
    areas: list[ExamMapArea] = Field(min_length=1)


ExamFigure = Annotated[ExamChart | ExamTable | ExamMap, Field(discriminator="type")]
