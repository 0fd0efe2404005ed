import hmac

from dreiwochen.core.settings import Settings


def compute_digest(settings: Settings, *parts: str) -> str:
    """Return a keyed digest, which cannot be guessed from a copy of the database alone."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, "\0".join(parts).encode(), "sha256").hexdigest()
