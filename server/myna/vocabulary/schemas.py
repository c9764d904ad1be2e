import datetime

from myna.content.lessons import ExampleSentence, Gender, PartOfSpeech
from myna.languages import LocalizedText, TargetLanguage
from myna.schemas import Schema


class WordOfDay(Schema):
    date: datetime.date
    target_lang: TargetLanguage
    word: str
    definition: LocalizedText
    example: ExampleSentence
    part_of_speech: PartOfSpeech
    gender: Gender | None
    picture: str | None
