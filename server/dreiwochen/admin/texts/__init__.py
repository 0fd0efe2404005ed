"""The console's wording in German and English."""

from dreiwochen.admin.texts.common import COMMON_TEXTS
from dreiwochen.admin.texts.firms import FIRM_TEXTS
from dreiwochen.admin.texts.monitoring import MONITORING_TEXTS
from dreiwochen.core.locale import Locale

TEXTS = COMMON_TEXTS | FIRM_TEXTS | MONITORING_TEXTS


def translate(locale: Locale, key: str, /, **parameters: object) -> str:
    """With a `count` parameter, the text `<key>.<count>` is preferred if there is one."""
    text = TEXTS.get(f"{key}.{parameters.get('count')}") or TEXTS[key]
    return text.render(locale, **{name: str(value) for name, value in parameters.items()})
