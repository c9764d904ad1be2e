"""Sync records as the app sends them, for tests and benchmarks."""

from uuid import uuid4


def build_card(**overrides: object) -> dict[str, object]:
    return {
        "kind": "card",
        "id": "es:la fresa",
        "updatedAt": "1970-01-01T00:00:00Z",
        "targetLang": "es",
        "word": "la fresa",
        "translation": {"en": "strawberry"},
        "example": "Quiero una **fresa**.",
        "exampleTranslation": {},
        "partOfSpeech": "noun",
        "gender": "feminine",
        "picture": None,
        "ease": 2.5,
        "intervalDays": 0,
        "reps": 0,
        "lapses": 0,
        "dueAt": "2026-05-12T10:00:00Z",
    } | overrides


def build_activity(**overrides: object) -> dict[str, object]:
    return {
        "kind": "activity",
        "id": str(uuid4()),
        "updatedAt": "2026-05-12T10:00:00Z",
        "type": "quiz",
        "targetLang": "es",
        "subjectId": None,
        "xp": 10,
        "localDate": "2026-05-12",
    } | overrides
