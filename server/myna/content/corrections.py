"""The format of `corrections/`: reasons, word lists, paradigms and rules."""

from dataclasses import dataclass
from pathlib import Path
from typing import Annotated, Self

from pydantic import AfterValidator, Field, RootModel, model_validator

from myna.content.fields import ContentId, ContentModel, MultilingualText, Text
from myna.content.reader import ContentReader
from myna.corrections.edits import EditKind
from myna.corrections.patterns import parse_pattern, parse_rewrite
from myna.corrections.tags import BUILT_IN_TAGS
from myna.languages import LocalizedText, TargetLanguage

WordLines = list[Text]
"""Words separated by spaces, on as many lines as is convenient."""

FormsByRow = dict[str, Text]
"""For each row name, one space-separated cell per column of that row."""


def _validate_pattern(source: str) -> str:
    parse_pattern(source)
    return source


def _validate_rewrite(source: str) -> str:
    parse_rewrite(source)
    return source


class ReasonsFile(RootModel[dict[ContentId, MultilingualText]]):
    """Explanations by ID, shared by the rules of all languages."""


class ClassesFile(RootModel[dict[Text, WordLines]]):
    """For each set of tags, the words that have them. `@word` tags every form of a word."""


class WordGroup(ContentModel):
    tags: Text
    forms: FormsByRow = Field(default_factory=dict)
    words: WordLines


class ParadigmFile(ContentModel):
    rows: dict[str, list[Text]]
    endings: dict[Text, FormsByRow]
    groups: list[WordGroup]

    @model_validator(mode="after")
    def validate_cell_counts(self) -> Self:
        tables = [*self.endings.items(), *((group.tags, group.forms) for group in self.groups)]
        for name, forms in tables:
            for row, cells in forms.items():
                if row not in self.rows:
                    raise ValueError(f"row={row!r} of {name!r} is not declared in rows")
                if len(cells.split()) != len(self.rows[row]):
                    raise ValueError(f"row={row!r} of {name!r} needs {len(self.rows[row])} cells")
        return self

    @model_validator(mode="after")
    def validate_words_have_forms(self) -> Self:
        suffixes = tuple(ending[1:] for ending in self.endings if ending.startswith("-"))
        for group in self.groups:
            for word in split_words(group.words):
                if not (group.forms or word in self.endings or word.endswith(suffixes)):
                    raise ValueError(f"word={word!r} matches no entry in endings")
        return self


class SpellingFile(ContentModel):
    capitalizes_nouns: bool = False
    joins_compounds: bool = False
    attached_suffixes: WordLines = Field(default_factory=list)
    similar_spellings: dict[Text, str]
    shapes: dict[Text, Text]
    accepted_words: WordLines
    misspellings: dict[Text, Text]
    """Mistakes that are too frequent, or too far from the word, for the dictionary to find."""


class Example(ContentModel):
    wrong: Text
    right: Text


class Rule(ContentModel):
    id: ContentId
    kind: EditKind = EditKind.GRAMMAR
    reason: ContentId
    hint: Text | None = None
    patterns: list[Annotated[Text, AfterValidator(_validate_rewrite)]] = Field(min_length=1)
    unless: list[Annotated[Text, AfterValidator(_validate_pattern)]] = Field(default_factory=list)
    examples: list[Example] = Field(min_length=1)
    unchanged: list[Text] = Field(default_factory=list)


class RulesFile(RootModel[list[Rule]]):
    """Rules in the order in which they apply."""


@dataclass(frozen=True)
class LanguageCorrections:
    spelling: SpellingFile
    paradigms: list[ParadigmFile]
    classes: list[ClassesFile]
    rules: list[Rule]


@dataclass(frozen=True)
class CorrectionContent:
    reasons: dict[str, LocalizedText]
    languages: dict[TargetLanguage, LanguageCorrections]


SPELLING_REASON_ID = "spelling"
ACCENT_REASON_ID = "accent"


def split_words(lines: WordLines) -> list[str]:
    return " ".join(lines).split()


def load_corrections(reader: ContentReader) -> CorrectionContent:
    """Return the valid correction content. Problems accumulate in `reader.problems`."""
    directory = reader.directory / "corrections"
    reasons = _load_reasons(reader, directory / "reasons.json")
    shared_classes = reader.read_file(directory / "classes.json", ClassesFile)
    languages = {}
    for language in TargetLanguage:
        spelling = reader.read_file(directory / language / "spelling.json", SpellingFile)
        classes = reader.read_file(directory / language / "classes.json", ClassesFile)
        paradigms = [
            reader.read_file(file, ParadigmFile)
            for file in sorted((directory / language / "words").glob("*.json"))
        ]
        if spelling and classes and shared_classes and all(paradigms):
            content = LanguageCorrections(
                spelling, list(filter(None, paradigms)), [shared_classes, classes], rules=[]
            )
            content.rules.extend(_load_rules(reader, directory / language, content, reasons))
            languages[language] = content
    return CorrectionContent(reasons, languages)


def _load_reasons(reader: ContentReader, file: Path) -> dict[str, LocalizedText]:
    reasons = reader.read_file(file, ReasonsFile)
    if reasons is None:
        return {}
    for reason_id in sorted({SPELLING_REASON_ID, ACCENT_REASON_ID} - reasons.root.keys()):
        reader.add_problem(file, f"$.{reason_id}", "Field required")
    return reasons.root


def _load_rules(
    reader: ContentReader,
    directory: Path,
    content: LanguageCorrections,
    reasons: dict[str, LocalizedText],
) -> list[Rule]:
    defined_names = _collect_defined_names(content)
    rules = []
    for file in sorted((directory / "rules").glob("*.json")):
        rules_file = reader.read_file(file, RulesFile)
        for index, rule in enumerate(rules_file.root if rules_file else []):
            reader.check_unique(directory, rule.id, file, f"$[{index}].id")
            if rule.reason not in reasons:
                cause = f"reason={rule.reason!r} is not listed in reasons.json"
                reader.add_problem(file, f"$[{index}].reason", cause)
            elif undefined_names := _collect_used_names(rule) - defined_names:
                cause = f"undefined tags or words: {', '.join(sorted(undefined_names))}"
                reader.add_problem(file, f"$[{index}]", cause)
            else:
                rules.append(rule)
    return rules


def _collect_defined_names(content: LanguageCorrections) -> set[str]:
    tag_lines = [
        *content.spelling.shapes,
        *(tags for file in content.classes for tags in file.root),
    ]
    lemmas = []
    for paradigm in content.paradigms:
        tag_lines += [tags for columns in paradigm.rows.values() for tags in columns]
        for group in paradigm.groups:
            tag_lines.append(group.tags)
            lemmas += [f"@{word}" for word in split_words(group.words)]
    return {*BUILT_IN_TAGS, *split_words(tag_lines), *lemmas}


def _collect_used_names(rule: Rule) -> set[str]:
    rewrites = [parse_rewrite(source) for source in rule.patterns]
    patterns = [*(rewrite.pattern for rewrite in rewrites), *map(parse_pattern, rule.unless)]
    names: set[str] = set()
    for pattern in patterns:
        for element in pattern:
            names.update(*element.alternatives, *element.exclusions)
    for rewrite in rewrites:
        for term in rewrite.terms:
            names.update(term.tags, [term.head])
    return {name for name in names if name.startswith("@") or (name.isupper() and len(name) > 1)}
