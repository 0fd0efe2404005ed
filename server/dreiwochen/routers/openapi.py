from typing import Any

from fastapi import FastAPI
from pydantic.json_schema import models_json_schema

from dreiwochen.routers.frames import ClientFrame, ServerFrame


def build_openapi_document(app: FastAPI) -> dict[str, Any]:
    """Return FastAPI's document with the socket's frames added to its schemas."""
    document = app.openapi()
    _, frame_schemas = models_json_schema(
        [(ClientFrame, "validation"), (ServerFrame, "serialization")],
        ref_template="#/components/schemas/{model}",
    )
    schemas = frame_schemas["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document
