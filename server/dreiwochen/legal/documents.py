"""Terms, privacy notice and imprint. In texts/, `$operator_name` and the like name OperatorSettings."""

import tomllib
from datetime import date
from functools import lru_cache
from pathlib import Path
from string import Template

from dreiwochen.core.locale import Locale
from dreiwochen.core.schemas import ApiModel
from dreiwochen.core.settings import OperatorSettings

TEXT_DIRECTORY = Path(__file__).parent / "texts"


class LegalSection(ApiModel):
    heading: str
    paragraphs: list[str] = []  # noqa: RUF012
    # A list that follows the paragraphs.
    items: list[str] = []  # noqa: RUF012


class LegalDocument(ApiModel):
    title: str
    updated_date: date
    summary: str | None = None
    sections: list[LegalSection]


class LegalTranslation(ApiModel):
    terms: LegalDocument
    privacy: LegalDocument
    imprint: LegalDocument


class LegalDocuments(ApiModel):
    de: LegalTranslation
    en: LegalTranslation


def render_legal_documents(settings: OperatorSettings) -> LegalDocuments:
    return _render_documents(**settings.model_dump(include=set(OperatorSettings.model_fields)))


@lru_cache(maxsize=1)
def _render_documents(**values: str) -> LegalDocuments:
    return LegalDocuments(de=_render_translation("de", values), en=_render_translation("en", values))


def _render_translation(locale: Locale, values: dict[str, str]) -> LegalTranslation:
    documents = {}
    for name in LegalTranslation.model_fields:
        documents[name] = _load_template(name, locale)
        for section in documents[name].sections:
            section.paragraphs = _substitute_values(section.paragraphs, values)
            section.items = _substitute_values(section.items, values)
    return LegalTranslation(**documents)


def _load_template(name: str, locale: Locale) -> LegalDocument:
    path = TEXT_DIRECTORY / f"{name}.{locale}.toml"
    return LegalDocument.model_validate(tomllib.loads(path.read_text(encoding="utf-8")))


def _substitute_values(texts: list[str], values: dict[str, str]) -> list[str]:
    """Leave out each text that names an empty optional setting."""
    return [
        template.substitute(values)
        for template in map(Template, texts)
        if all(values[name] for name in template.get_identifiers())
    ]
