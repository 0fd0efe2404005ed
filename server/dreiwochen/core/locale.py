from typing import Literal

Locale = Literal["de", "en"]
