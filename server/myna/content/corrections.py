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


PatternSource = Annotated[Text, AfterValidator(_validate_pattern)]
RewriteSource = Annotated[Text, AfterValidator(_validate_rewrite)]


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
    optional_accents: dict[Text, Text] = Field(default_factory=dict)
    """For a plain letter, the accented one that it may stand for, as in French "gouter"."""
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
    patterns: list[RewriteSource] = Field(min_length=1)
    unless: list[PatternSource] = Field(default_factory=list)
    examples: list[Example] = Field(min_length=1)
    unchanged: list[Text] = Field(default_factory=list)


class RulesFile(RootModel[list[Rule]]):
    """Rules in the order in which they apply."""


class SentenceBreak(ContentModel):
    pattern: RewriteSource
    """`[> .]` marks where a sentence can end."""
    example: Text
    """Correct sentences without punctuation, which would get an edit without `pattern`."""


class SentenceBreaksFile(RootModel[list[SentenceBreak]]):
    """The points at which a text without punctuation may consist of two sentences."""


@dataclass(frozen=True)
class LanguageCorrections:
    spelling: SpellingFile
    paradigms: list[ParadigmFile]
    classes: list[ClassesFile]
    rules: list[Rule]
    sentence_breaks: list[SentenceBreak]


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
    languages = {
        language: content
        for language in TargetLanguage
        if (content := _load_language(reader, directory / language, shared_classes, reasons))
    }
    return CorrectionContent(reasons, languages)


def _load_reasons(reader: ContentReader, file: Path) -> dict[str, LocalizedText]:
    reasons = reader.read_file(file, ReasonsFile)
    if reasons is None:
        return {}
    for reason_id in sorted({SPELLING_REASON_ID, ACCENT_REASON_ID} - reasons.root.keys()):
        reader.add_problem(file, f"$.{reason_id}", "Field required")
    return reasons.root


def _load_language(
    reader: ContentReader,
    directory: Path,
    shared_classes: ClassesFile | None,
    reasons: dict[str, LocalizedText],
) -> LanguageCorrections | None:
    spelling = reader.read_file(directory / "spelling.json", SpellingFile)
    own_classes = reader.read_file(directory / "classes.json", ClassesFile)
    word_files = sorted((directory / "words").glob("*.json"))
    paradigms = [parsed for file in word_files if (parsed := reader.read_file(file, ParadigmFile))]
    if not (spelling and shared_classes and own_classes) or len(paradigms) < len(word_files):
        return None
    classes = [shared_classes, own_classes]
    defined_names = _collect_defined_names(spelling, paradigms, classes)
    rules = _load_rules(reader, directory, defined_names, reasons)
    breaks = _load_sentence_breaks(reader, directory / "sentence-breaks.json", defined_names)
    return LanguageCorrections(spelling, paradigms, classes, rules, breaks)


def _load_rules(
    reader: ContentReader,
    directory: Path,
    defined_names: set[str],
    reasons: dict[str, LocalizedText],
) -> list[Rule]:
    rules = []
    for file in sorted((directory / "rules").glob("*.json")):
        rules_file = reader.read_file(file, RulesFile)
        for index, rule in enumerate(rules_file.root if rules_file else []):
            reader.check_unique(directory, rule.id, file, f"$[{index}].id")
            if rule.reason not in reasons:
                cause = f"reason={rule.reason!r} is not listed in reasons.json"
                reader.add_problem(file, f"$[{index}].reason", cause)
            elif names := _collect_used_names(rule.patterns, rule.unless) - defined_names:
                reader.add_problem(file, f"$[{index}]", _describe_undefined_names(names))
            else:
                rules.append(rule)
    return rules


def _load_sentence_breaks(
    reader: ContentReader, file: Path, defined_names: set[str]
) -> list[SentenceBreak]:
    breaks_file = reader.read_file(file, SentenceBreaksFile)
    sentence_breaks = breaks_file.root if breaks_file else []
    for index, sentence_break in enumerate(sentence_breaks):
        if names := _collect_used_names([sentence_break.pattern], []) - defined_names:
            reader.add_problem(file, f"$[{index}]", _describe_undefined_names(names))
    return sentence_breaks


def _describe_undefined_names(names: set[str]) -> str:
    return f"undefined tags or words: {', '.join(sorted(names))}"


def _collect_defined_names(
    spelling: SpellingFile, paradigms: list[ParadigmFile], classes: list[ClassesFile]
) -> set[str]:
    tag_lines = [*spelling.shapes, *(tags for file in classes for tags in file.root)]
    lemmas = []
    for paradigm in paradigms:
        tag_lines += [tags for columns in paradigm.rows.values() for tags in columns]
        for group in paradigm.groups:
            tag_lines.append(group.tags)
            lemmas += [f"@{word}" for word in split_words(group.words)]
    return {*BUILT_IN_TAGS, *split_words(tag_lines), *lemmas}


def _collect_used_names(rewrite_sources: list[str], pattern_sources: list[str]) -> set[str]:
    """Return the tags and `@lemmas`, without the literal words."""
    rewrites = [parse_rewrite(source) for source in rewrite_sources]
    patterns = [*(rewrite.pattern for rewrite in rewrites), *map(parse_pattern, pattern_sources)]
    names: set[str] = set()
    for pattern in patterns:
        for element in pattern:
            names.update(*element.alternatives, *element.exclusions)
    for rewrite in rewrites:
        for term in rewrite.terms:
            names.update(term.tags, [term.head])
    return {name for name in names if name.startswith("@") or (name.isupper() and len(name) > 1)}
