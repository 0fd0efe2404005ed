"""Writes openapi.json, from which the app's client is generated."""

import json

from dev.context import SERVER_DIRECTORY, create_dev_context
from dreiwochen.main import create_app
from dreiwochen.routers.openapi import build_openapi_document

if __name__ == "__main__":
    document = build_openapi_document(create_app(create_dev_context()))
    text = json.dumps(document, indent=2, ensure_ascii=False) + "\n"
    (SERVER_DIRECTORY / "openapi.json").write_text(text, encoding="utf-8")
