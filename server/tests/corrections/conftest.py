import pytest

from myna.corrections.corrector import get_corrector
from myna.languages import TargetLanguage
from myna.settings import DEFAULT_CONTENT_DIRECTORY


@pytest.fixture(scope="session")
def correct_text():
    corrector = get_corrector(DEFAULT_CONTENT_DIRECTORY)

    def correct_text(language, text, is_spoken=False):
        return corrector.correct_text(text, TargetLanguage(language), is_spoken)

    return correct_text
