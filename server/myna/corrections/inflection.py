"""Chooses the form of a word that agrees with other words."""

from itertools import product

from myna.corrections.lexicon import Reading
from myna.corrections.paradigms import Form
from myna.corrections.tags import (
    FEATURES,
    Tags,
    get_feature_values,
    is_satisfiable,
    override_feature_values,
)


def inflect_word(
    readings: list[Reading], tags: Tags, controllers: list[list[Reading]]
) -> str | None:
    """Return the form nearest to `readings` that has `tags` and agrees with all `controllers`.

    The word is returned unchanged when any combination of readings already agrees. The result is
    None when the controllers contradict each other or the paradigm lacks the form.
    """
    requirements = _combine_requirements(tags, controllers)
    readings = [reading for reading in readings if _can_inflect(reading, tags)]
    for reading in readings:
        if _satisfies_any(reading.form, requirements) and reading.form in reading.paradigm:
            return reading.form.text
    candidates = [
        (_list_changed_features(reading.form, values), form.text)
        for reading in readings
        for form in reading.paradigm
        for required in requirements
        if is_satisfiable(values := required & get_feature_values(form.tags))
    ]
    return min(candidates, key=lambda candidate: candidate[0])[1] if candidates else None


def _can_inflect(reading: Reading, tags: Tags) -> bool:
    """Rules out homographs, such as the noun "work" when `tags` asks for a participle."""
    has_tags = all(any(tag in form.tags for form in reading.paradigm) for tag in tags)
    return has_tags and bool(reading.lemma_keys)


def _list_feature_values(readings: list[Reading]) -> list[Tags]:
    """Skips readings without features, which would agree with everything."""
    unrestricted = get_feature_values(frozenset())
    values = dict.fromkeys(get_feature_values(reading.form.tags) for reading in readings)
    return [item for item in values if item != unrestricted] or [unrestricted]


def _combine_requirements(tags: Tags, controllers: list[list[Reading]]) -> list[Tags]:
    """Return the feature values allowed by each consistent choice of controller readings."""
    choices = [
        [override_feature_values(values, tags) for values in _list_feature_values(readings)]
        for readings in controllers
    ]
    combined = (get_feature_values(tags).intersection(*choice) for choice in product(*choices))
    return list(filter(is_satisfiable, combined))


def _satisfies_any(form: Form, requirements: list[Tags]) -> bool:
    values = get_feature_values(form.tags)
    return any(is_satisfiable(values & required) for required in requirements)


def _list_changed_features(original: Form, values: Tags) -> list[bool]:
    """A sort key: `FEATURES` is ordered by importance, so the lowest list is the nearest form."""
    kept_values = values & get_feature_values(original.tags)
    return [kept_values.isdisjoint(feature) for feature in FEATURES]
