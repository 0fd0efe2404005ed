from dreiwochen.accounts.models import CodePurpose
from dreiwochen.core.locale import Locale
from dreiwochen.core.mail import Mail

SUBJECTS: dict[Locale, str] = {
    "de": "Ihr Code für Dreiwochen",
    "en": "Your Dreiwochen code",
}
INTRODUCTIONS: dict[CodePurpose, dict[Locale, str]] = {
    "sign_in": {
        "de": "Mit diesem Code melden Sie sich an:",
        "en": "Use this code to sign in:",
    },
    "email_change": {
        "de": "Mit diesem Code bestätigen Sie Ihre neue E-Mail-Adresse:",
        "en": "Use this code to confirm your new e-mail address:",
    },
}
CLOSINGS: dict[Locale, str] = {
    "de": "Er gilt 10 Minuten. Geben Sie ihn nicht weiter.\n"
    "Wenn Sie keinen Code angefordert haben, können Sie diese E-Mail ignorieren.",
    "en": "It is valid for 10 minutes. Do not share it.\n"
    "If you did not ask for a code, you can ignore this e-mail.",
}


def compose_code_mail(email: str, code: str, purpose: CodePurpose, locale: Locale) -> Mail:
    body = f"{INTRODUCTIONS[purpose][locale]}\n\n{code}\n\n{CLOSINGS[locale]}\n"
    return Mail(to=email, subject=SUBJECTS[locale], body=body)
