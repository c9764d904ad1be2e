"""Tags that the engine reads or assigns, and the grammatical features that words agree in."""

from functools import cache

Tags = frozenset[str]

WORD = "WORD"
NAME = "NAME"
UNKNOWN = "UNKNOWN"
ELIDED = "ELIDED"
REGULARIZED = "REGULARIZED"
BEFORE_NAME = "BEFORE_NAME"
FIRST_NAME = "FIRST_NAME"
GUESSED = "GUESSED"
BUILT_IN_TAGS = frozenset({WORD, NAME, UNKNOWN, REGULARIZED, GUESSED})

_VALUES_BY_FEATURE = {
    "verb_form": "INFINITIVE GERUND PARTICIPLE PRESENT PAST IMPERFECT FUTURE CONDITIONAL "
    "SUBJUNCTIVE PAST_SUBJUNCTIVE FUTURE_SUBJUNCTIVE IMPERATIVE",
    "degree": "POSITIVE COMPARATIVE SUPERLATIVE",
    "ending": "DECLINED UNDECLINED",
    "prefix": "JOINED SPLIT",
    "number": "SG PL",
    "person": "1ST 2ND 3RD",
    "case": "NOM ACC DAT GEN",
    "gender": "MASC FEM NEUT",
    "declension": "STRONG WEAK MIXED",
    "next_sound": "BEFORE_CONSONANT BEFORE_CLUSTER BEFORE_VOWEL",
}
FEATURES = [frozenset(values.split()) for values in _VALUES_BY_FEATURE.values()]
"""In descending order of how important it is to keep a feature when a word is inflected."""


@cache
def get_feature_values(tags: Tags) -> Tags:
    """Return the values that `tags` allows. A feature that `tags` omits allows all its values."""
    return frozenset().union(*(feature & tags or feature for feature in FEATURES))


@cache
def override_feature_values(values: Tags, tags: Tags) -> Tags:
    return frozenset().union(*(feature & tags or feature & values for feature in FEATURES))


def is_satisfiable(values: Tags) -> bool:
    return not any(map(values.isdisjoint, FEATURES))
