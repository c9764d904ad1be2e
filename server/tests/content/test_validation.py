import codecs
import unicodedata

import pytest

from myna.content.courses import load_courses
from myna.content.reader import ContentReader, load_valid_content
from tests.content.sample import ContentSample


@pytest.fixture
def sample(tmp_path):
    return ContentSample(tmp_path)


def get_first_problem(sample):
    reader = ContentReader(sample.directory)
    load_courses(reader)
    return str(reader.problems[0])


@pytest.mark.parametrize(
    ("path", "value", "expected_problem"),
    [
        (["reading"], None, "$.reading: Input should be an object"),
        (["title"], {"en": "Hi"}, "$.title: missing languages: de, es, fr, it, pt, ru"),
        (["vocab", 1, "picture"], "nothing", "$.vocab[1].picture: picture='nothing' is not listed"),
        (["vocab", 0, "example", "translation"], {}, "$.vocab[0].example.translation: missing"),
        (["vocab", 0, "wrod"], "hola", "$.vocab[0].wrod: Extra inputs are not permitted"),
        (["reading", "questions", 0, "answer"], "", "$.reading.questions[0].answer: String should"),
        (
            ["reading", "questions", 0, "distractors"],
            ["Sí", "Sí"],
            "$.reading.questions[0]: duplicate options: ['Sí']",
        ),
        (
            ["reading", "questions", 0, "evidence"],
            "xyz",
            "$.reading: evidence='xyz' does not occur",
        ),
        (["order"], 1, "$.order: '1' already occurs in"),
    ],
)
def test_problem_names_the_file_path_and_cause(sample, path, value, expected_problem):
    sample.set_value(1, path, value)

    assert f"{sample.lesson_files[1].name}: {expected_problem}" in get_first_problem(sample)


def test_duplicate_id_is_reported(sample):
    sample.set_value(3, ["id"], sample.read_lesson(0)["id"])

    assert get_first_problem(sample).endswith(f"{sample.lesson_files[0].name} at $.id")


@pytest.mark.parametrize("field", ["word", "example"])
def test_text_repeated_from_another_lesson_is_reported(sample, field):
    sample.set_value(3, ["vocab", 0, field], sample.read_lesson(0)["vocab"][2][field])

    assert get_first_problem(sample).endswith(f"at $.vocab[2].{field}")


def test_syntax_error_names_the_line(sample):
    sample.lesson_files[0].write_text('{\n"id": }')

    assert "Invalid JSON: expected value at line 2" in get_first_problem(sample)


@pytest.mark.parametrize(
    "encode_text",
    [
        lambda text: codecs.BOM_UTF8 + text.encode(),
        lambda text: text.replace("\n", "\r\n").encode(),
        lambda text: unicodedata.normalize("NFD", text).encode(),
    ],
    ids=["byte order mark", "CRLF", "decomposed accents"],
)
def test_file_from_another_editor_loads_like_a_clean_one(sample, encode_text):
    expected = load_valid_content(sample.directory, load_courses)
    file = sample.lesson_files[0]

    file.write_bytes(encode_text(file.read_text("utf-8")))

    assert load_valid_content(sample.directory, load_courses) == expected
