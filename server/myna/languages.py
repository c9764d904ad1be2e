"""Languages, CEFR levels and learning goals."""

from enum import StrEnum


class TargetLanguage(StrEnum):
    """A language that has a course."""

    EN = "en"
    DE = "de"
    ES = "es"
    FR = "fr"
    IT = "it"
    PT = "pt"


class InterfaceLanguage(StrEnum):
    """A language of the app's interface, translations and explanations."""

    EN = "en"
    DE = "de"
    ES = "es"
    FR = "fr"
    IT = "it"
    PT = "pt"
    RU = "ru"


class Level(StrEnum):
    """A CEFR level. The values sort alphabetically, so `<` compares proficiency."""

    A1 = "A1"
    A2 = "A2"
    B1 = "B1"
    B2 = "B2"
    C1 = "C1"
    C2 = "C2"


class Goal(StrEnum):
    TRAVEL = "travel"
    WORK = "work"
    RELOCATION = "relocation"
    EXAM = "exam"
    FLUENCY = "fluency"


LocalizedText = dict[InterfaceLanguage, str]
