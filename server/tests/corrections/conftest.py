import pytest

from myna.content.corrections import load_corrections
from myna.content.reader import ContentReader
from myna.corrections.corrector import get_corrector
from myna.languages import TargetLanguage
from myna.settings import DEFAULT_CONTENT_DIRECTORY

CORRECTION_CONTENT = load_corrections(ContentReader(DEFAULT_CONTENT_DIRECTORY))


def pytest_generate_tests(metafunc):
    """Runs each test that takes `rule` once for every rule in the content."""
    if "rule" in metafunc.fixturenames:
        cases = [
            pytest.param(language, rule, id=f"{language}-{rule.id}")
            for language, content in CORRECTION_CONTENT.languages.items()
            for rule in content.rules
        ]
        metafunc.parametrize(("language", "rule"), cases)


@pytest.fixture(scope="session")
def correct_text():
    corrector = get_corrector(DEFAULT_CONTENT_DIRECTORY)

    def correct_text(language, text, is_spoken=False):
        return corrector.correct_text(text, TargetLanguage(language), is_spoken)

    return correct_text
