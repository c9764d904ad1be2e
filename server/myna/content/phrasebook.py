"""Format of `tutor/phrasebook/`: one row per meaning, in all seven languages."""

from pydantic import RootModel

from myna.content.fields import ContentModel, MultilingualText
from myna.content.reader import ContentReader
from myna.languages import InterfaceLanguage

SYNONYM_SEPARATOR = " / "


class PhrasebookRow(ContentModel):
    phrase: MultilingualText
    """The first wording is taught. Synonyms follow a slash and are only searched."""
    example: MultilingualText


class PhrasebookFile(RootModel[list[PhrasebookRow]]):
    """The rows of one theme."""


def load_phrasebook(reader: ContentReader) -> list[PhrasebookRow]:
    rows = []
    for file in sorted((reader.directory / "tutor" / "phrasebook").glob("*.json")):
        phrasebook = reader.read_file(file, PhrasebookFile)
        for index, row in enumerate(phrasebook.root if phrasebook else []):
            phrase = row.phrase[InterfaceLanguage.EN]
            reader.check_unique("phrasebook", phrase, file, f"$[{index}].phrase.en")
            rows.append(row)
    return rows
