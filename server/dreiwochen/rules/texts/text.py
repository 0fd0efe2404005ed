"""The types of the text tables."""

from dataclasses import dataclass

from dreiwochen.core.locale import Locale


@dataclass(frozen=True)
class Text:
    """A `str.format` template in both languages."""

    de: str
    en: str

    def render(self, locale: Locale, **parameters: str) -> str:
        return {"de": self.de, "en": self.en}[locale].format(**parameters).strip()


@dataclass(frozen=True, kw_only=True)
class FindingText:
    # Heads the finding as an attack point. None for a finding that is never one.
    title: Text | None = None
    summary: Text
    explanation: Text
    # In German citation style in both languages, as a court or lawyer expects it.
    legal_reference: str
    # The LetterFacts fields whose passages are the evidence.
    fact_names: tuple[str, ...] = ()
