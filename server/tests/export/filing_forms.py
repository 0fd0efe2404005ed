from datetime import date

from pydantic import TypeAdapter

from dreiwochen.export.filing.documents import render_filing_document
from dreiwochen.export.filing.forms import FilingForm
from tests.export.pdf_text import extract_text

TODAY = date(2027, 1, 12)

_SHARED_VALUES = {
    "employee_name": "Anna Berger",
    "employee_street": "Lindenweg 4",
    "employee_postcode": "22303",
    "employee_city": "Hamburg",
    "employer_name": "Nordlicht Logistik GmbH",
    "employer_street": "Hafenstraße 1",
    "employer_postcode": "20457",
    "employer_city": "Hamburg",
    "notice_date": "2027-01-07",
    "received_date": "2027-01-08",
}
_REQUIRED_VALUES = {
    "claim": {
        "court_name": "Arbeitsgericht Hamburg",
        "court_street": "Osterbekstraße 96",
        "court_postcode": "22083",
        "court_city": "Hamburg",
        "dismissal_kind": "ordinary",
        "job_title": "Disponentin",
    },
    "authority_rejection": {"is_original_power_of_attorney_missing": True},
    "pregnancy_notice": {"maternity_status": "pregnant"},
    "disability_notice": {"disability_status": "severely_disabled"},
}


def build_form(kind, **values):
    return TypeAdapter(FilingForm).validate_python(
        {"kind": kind} | _SHARED_VALUES | _REQUIRED_VALUES[kind] | values
    )


def render_form(kind, **values):
    return render_filing_document(build_form(kind, **values), TODAY)


def render_text(kind, **values):
    return extract_text(render_form(kind, **values))
