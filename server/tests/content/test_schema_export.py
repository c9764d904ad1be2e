import json

from typer.testing import CliRunner

from myna.content.commands import commands
from myna.settings import DEFAULT_CONTENT_DIRECTORY


def test_exported_schema_has_the_field_names_of_the_files(tmp_path):
    placement_file = DEFAULT_CONTENT_DIRECTORY / "courses/es/a1/placement.json"
    expected_names = set().union(*json.loads(placement_file.read_bytes())["items"])

    CliRunner().invoke(commands, ["export-schemas", str(tmp_path / "schemas")])

    schema = json.loads((tmp_path / "schemas/placement.schema.json").read_text())
    assert schema["$defs"]["PlacementQuestion"]["properties"].keys() == expected_names
