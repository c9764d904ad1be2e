"""The OpenAPI document, from which the app's client and types are generated."""

import json
from functools import cache
from importlib.metadata import version
from typing import Any

from fastapi import FastAPI
from pydantic.json_schema import models_json_schema

from myna.errors import ApiError, ErrorResponse
from myna.routes import CLIENT_MESSAGES, ROUTERS, SERVER_MESSAGES
from myna.settings import SERVER_DIRECTORY

OPENAPI_FILE = SERVER_DIRECTORY / "openapi.json"


def include_routers(app: FastAPI) -> None:
    for router in ROUTERS:
        app.include_router(
            router,
            responses={"default": {"model": ErrorResponse, "description": "Error"}},
            generate_unique_id_function=lambda route: route.name,
        )


def _collect_error_codes(error_type: type[ApiError]) -> set[str]:
    return {error_type.code}.union(*map(_collect_error_codes, error_type.__subclasses__()))


@cache
def create_openapi_document() -> dict[str, Any]:
    app = FastAPI(title="Myna API", version=version("myna-server"))
    include_routers(app)
    document = app.openapi()
    _, message_schemas = models_json_schema(
        [
            *((model, "validation") for model in CLIENT_MESSAGES),
            *((model, "serialization") for model in SERVER_MESSAGES),
        ],
        ref_template="#/components/schemas/{model}",
    )
    schemas = message_schemas["$defs"] | document["components"]["schemas"]
    schemas["ErrorResponse"]["properties"]["code"]["enum"] = sorted(_collect_error_codes(ApiError))
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document


def serialize_openapi_document() -> str:
    return json.dumps(create_openapi_document(), indent=2) + "\n"
