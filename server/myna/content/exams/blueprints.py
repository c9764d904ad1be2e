"""The structure of the real exams, which every mock test must match."""

from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass, field

from myna.content.exams.sections import SectionFile, SectionPart
from myna.content.exams.terms import ExamRoute, ExamSection, ExamType


@dataclass(frozen=True)
class Blueprint:
    minutes: int
    question_count: int
    item_types: set[str]
    unscored_count: int = 0
    is_adaptive: bool = False
    part_count: int | None = None
    passage_word_counts: range | None = None
    scored_counts_by_type: dict[str, int] = field(default_factory=dict)


_IELTS_ITEM_TYPES = {"choice", "selection", "gap"}

# Sections are listed in the order in which they are taken.
BLUEPRINTS = {
    ExamType.IELTS: {
        ExamSection.LISTENING: Blueprint(30, 40, _IELTS_ITEM_TYPES, part_count=4),
        ExamSection.READING: Blueprint(
            60, 40, _IELTS_ITEM_TYPES, part_count=3, passage_word_counts=range(2150, 2751)
        ),
        ExamSection.WRITING: Blueprint(60, 2, {"essay"}),
        ExamSection.SPEAKING: Blueprint(13, 15, {"interview"}),
    },
    ExamType.TOEFL: {
        ExamSection.READING: Blueprint(
            30,
            50,
            {"completion", "choice"},
            unscored_count=15,
            is_adaptive=True,
            scored_counts_by_type={"completion": 20},
        ),
        ExamSection.LISTENING: Blueprint(29, 47, {"choice"}, unscored_count=12, is_adaptive=True),
        ExamSection.WRITING: Blueprint(
            23, 12, {"order", "essay"}, scored_counts_by_type={"order": 10}
        ),
        ExamSection.SPEAKING: Blueprint(
            8, 11, {"repeat", "interview"}, scored_counts_by_type={"repeat": 7}
        ),
    },
}


def find_deviations(section_file: SectionFile, blueprint: Blueprint) -> list[str]:
    """Return a cause for each way in which `section_file` differs from the real exam."""
    routes = [module.route for module in section_file.modules]
    if blueprint.is_adaptive and routes != [None, *ExamRoute]:
        return ["expected a routing module, then route=lower, then route=upper"]
    if not blueprint.is_adaptive and any(routes):
        return ["route is forbidden in a section that is not adaptive"]
    causes = (
        cause
        for route in ExamRoute
        for cause in _compare_parts(section_file.list_parts(route), blueprint)
    )
    return list(dict.fromkeys(causes))


def _compare_parts(parts: list[SectionPart], blueprint: Blueprint) -> Iterator[str]:
    scored_counts: Counter[str] = Counter()
    for part in parts:
        for item in (item for group in part.groups for item in group.items):
            scored_counts[item.type] += item.number_count if part.is_scored else 0
    if unexpected_types := scored_counts.keys() - blueprint.item_types:
        yield f"unexpected item types: {sorted(unexpected_types)}"

    question_count = sum(part.number_count for part in parts)
    comparisons = [
        ("question_count", question_count, blueprint.question_count),
        ("unscored_count", question_count - scored_counts.total(), blueprint.unscored_count),
        ("part_count", len(parts), blueprint.part_count),
        *(
            (f"{item_type}_count", scored_counts[item_type], expected)
            for item_type, expected in blueprint.scored_counts_by_type.items()
        ),
    ]
    for name, actual, expected in comparisons:
        if expected not in (None, actual):
            yield f"{name}={actual}, expected {expected}"

    word_count = sum(len(paragraph.text.split()) for part in parts for paragraph in part.passage)
    if (allowed := blueprint.passage_word_counts) and word_count not in allowed:
        yield f"passage word_count={word_count}, expected {allowed[0]} to {allowed[-1]}"
