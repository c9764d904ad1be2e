from myna.content.lessons import VocabularyEntry
from myna.languages import LocalizedText
from myna.schemas import Schema


class DrillPhrase(Schema):
    text: str
    translation: LocalizedText
    """Empty from B2 on."""
    glossary: dict[str, VocabularyEntry]
    """The course's entries for words of `text`, keyed by the word as wordScores displays it."""
