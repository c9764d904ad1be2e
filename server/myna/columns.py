"""Column types that several tables use."""

from enum import StrEnum
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import Column, Dialect, Enum, TypeDecorator
from sqlalchemy.dialects.postgresql import JSONB


def create_enum_column(
    enum_type: type[StrEnum], *, nullable: bool = False, primary_key: bool = False
) -> Column[Any]:
    """Store the members' values as text, so that a new member needs no migration."""
    column_type = Enum(enum_type, native_enum=False, length=32, values_callable=_list_values)
    return Column(column_type, nullable=nullable, primary_key=primary_key)


def _list_values(enum_type: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_type]


class ValidatedJson(TypeDecorator[Any]):
    impl = JSONB(none_as_null=True)
    cache_ok = True

    def __init__(self, value_type: type[object]) -> None:
        super().__init__()
        self.value_type = value_type
        self._adapter: TypeAdapter[object] = TypeAdapter(value_type)

    def process_bind_param(self, value: object, dialect: Dialect) -> object:
        return None if value is None else self._adapter.dump_python(value, mode="json")

    def process_result_value(self, value: object, dialect: Dialect) -> object:
        return None if value is None else self._adapter.validate_python(value)


def create_json_column(value_type: type[object], *, nullable: bool = False) -> Column[Any]:
    """Store a Pydantic-compatible type as JSONB. Assign a new value: mutation is not tracked."""
    return Column(ValidatedJson(value_type), nullable=nullable)
