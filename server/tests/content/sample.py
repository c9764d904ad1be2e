import json
import shutil

from myna.settings import DEFAULT_CONTENT_DIRECTORY


class ContentSample:
    """An editable copy of the first two Spanish modules."""

    def __init__(self, directory):
        self.directory = directory
        shutil.copy(DEFAULT_CONTENT_DIRECTORY / "pictures.json", directory)
        for source in DEFAULT_CONTENT_DIRECTORY.glob("courses/es/a1/[12]-*"):
            shutil.copytree(source, directory / source.relative_to(DEFAULT_CONTENT_DIRECTORY))
        self.lesson_files = sorted(directory.glob("courses/es/a1/*/[1-3]-*.json"))

    def read_lesson(self, index):
        return json.loads(self.lesson_files[index].read_bytes())

    def set_value(self, lesson_index, path, value):
        parent = lesson = self.read_lesson(lesson_index)
        for key in path[:-1]:
            parent = parent[key]
        parent[path[-1]] = value
        self.lesson_files[lesson_index].write_text(json.dumps(lesson))
