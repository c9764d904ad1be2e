"""Loaded by Schemathesis. Random IDs and bytes alone would end every request at 404 or 422."""

import json
from pathlib import Path
from random import Random

import schemathesis

REPLACEMENT_PROBABILITY = 0.8

random = Random(1)
valid_values = json.loads(Path("values.json").read_text())
valid_values["audio"] = [Path("speech.wav").read_bytes()]


@schemathesis.hook("before_call")
def insert_valid_values(context, case, **kwargs):
    for fields in (case.path_parameters, case.body):
        for name in fields if isinstance(fields, dict) else []:
            values = valid_values.get(f"{case.path} {name}") or valid_values.get(name)
            if values and random.random() < REPLACEMENT_PROBABILITY:
                fields[name] = random.choice(values)
