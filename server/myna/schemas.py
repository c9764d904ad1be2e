"""Base types of every request, response and content model."""

import unicodedata
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel


class Schema(BaseModel):
    """A model whose fields are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        use_attribute_docstrings=True,
        json_schema_serialization_defaults_required=True,
    )


def _compose_characters(text: str) -> str:
    return unicodedata.normalize("NFC", text)


UserText = Annotated[
    str,
    # PostgreSQL cannot store NUL.
    StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$"),
    AfterValidator(_compose_characters),
]
