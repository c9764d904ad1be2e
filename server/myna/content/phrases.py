"""Format of the speaking drill's starter phrases."""

from pydantic import Field

from myna.content.fields import ContentModel, MultilingualText
from myna.content.reader import ContentReader
from myna.languages import LocalizedText


class StarterPhrasesFile(ContentModel):
    phrases: list[MultilingualText] = Field(min_length=10)
    """The text in the target language is spoken, and the others are its translations."""


def load_starter_phrases(reader: ContentReader) -> list[LocalizedText]:
    content = reader.read_file(reader.directory / "phrases" / "starter.json", StarterPhrasesFile)
    return content.phrases if content else []
