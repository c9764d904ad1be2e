import shutil

import pytest

from myna.content.reader import ContentReader
from myna.content.tutor import load_tutor_content
from myna.settings import DEFAULT_CONTENT_DIRECTORY


@pytest.mark.parametrize(
    ("old", "new", "expected"),
    [
        ('"soft-drink"', '"fizzy"', "$.goals[1]: subject='fizzy' is not defined in subjects/"),
        ('"en": "Coming right up!",', "", "$.goals[1].response: missing languages: en"),
        (
            "Anything else?",
            "{name}?",
            "$.goals[3].prompt: this line cannot have placeholders: name",
        ),
        ("hello, ^hi", "hello,, ^hi", "$.goals[0].keywords.en: keyword='' has no letter or digit"),
    ],
)
def test_problem_names_the_file_path_and_cause(tmp_path, old, new, expected):
    shutil.copy(DEFAULT_CONTENT_DIRECTORY / "pictures.json", tmp_path)
    shutil.copytree(DEFAULT_CONTENT_DIRECTORY / "tutor", tmp_path / "tutor")
    file = tmp_path / "tutor" / "scenarios" / "cafe.json"
    file.write_text(file.read_text().replace(old, new))
    reader = ContentReader(tmp_path)

    load_tutor_content(reader)

    assert list(map(str, reader.problems)) == [f"tutor/scenarios/cafe.json: {expected}"]
