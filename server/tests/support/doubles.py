import re
from datetime import UTC, date, datetime, timedelta

from dreiwochen.core.mail import MailUnavailableError
from dreiwochen.letter.reading import LetterReading, PageReading
from dreiwochen.rules.facts import LetterFacts

START_TIME = datetime(2025, 3, 10, 9, 0, tzinfo=UTC)

# With the default answers: too short a notice period and no power of attorney.
SAMPLE_FACTS = LetterFacts(
    dismissal_kind="ordinary",
    reason="operational",
    employer_name="Nordlicht Logistik GmbH",
    notice_date=date(2025, 3, 4),
    effective_date=date(2025, 4, 30),
    mentions_works_council=True,
    mentions_works_council_hearing=True,
    has_handwritten_signature=True,
)


UNREADABLE_FACTS = LetterFacts(document_kind="unreadable")


class AdjustableClock:
    """Advances by a microsecond a call, so that rows have distinct timestamps."""

    def __init__(self):
        self.reset()

    def __call__(self):
        self.now += timedelta(microseconds=1)
        return self.now

    def reset(self):
        self.now = START_TIME

    def advance(self, **duration):
        self.now += timedelta(**duration)


class RecordingMailSender:
    def __init__(self):
        self.mails = []
        self.is_failing = False

    def send_mail(self, mail):
        if self.is_failing:
            raise MailUnavailableError("the test's SMTP server is down")
        self.mails.append(mail)

    def get_last_code(self):
        return re.search(r"\b\d{6}\b", self.mails[-1].body)[0]


def create_letter_reader(facts=SAMPLE_FACTS):
    """Return a reader that finds `facts` on any pages, without OCR."""

    def read_letter(sources):
        return LetterReading(
            facts=facts, text="Kündigung", pages=[PageReading() for _ in sources], evidence={}
        )

    return read_letter
