import pytest
from pydantic import ValidationError

from dreiwochen.core.errors import InvalidFieldError
from tests.export.filing_forms import build_form, render_form, render_text
from tests.export.pdf_text import extract_region_text

ADDRESS_WINDOW = {"left": 20, "top": 62.7, "width": 85, "height": 27.3}


@pytest.mark.parametrize(
    "name", ["Şebnem Doğan", "Paweł Żółć", "Nguyễn Thị Hằng", "Олена Ґудзь", "A & B <b>KG</b> &amp; {0}"]
)
def test_name_prints_as_typed(name):
    assert f"{name}, Lindenweg 4" in render_text("claim", employee_name=name)


def test_pasted_name_prints_like_a_typed_one():
    pasted_name = " \u202aS\u0327ebnem\u00a0 Do\u00adğan\u202c\n"

    assert "Şebnem Doğan, Lindenweg 4" in render_text("claim", employee_name=pasted_name)


@pytest.mark.parametrize(
    ("kind", "expected"),
    [
        ("claim", "Arbeitsgericht Hamburg Osterbekstraße 96 22083 Hamburg"),
        ("pregnancy_notice", "Nordlicht Logistik GmbH Hafenstraße 1 20457 Hamburg"),
    ],
)
def test_address_window_shows_only_the_recipient(kind, expected):
    assert extract_region_text(render_form(kind), **ADDRESS_WINDOW) == expected


def test_longest_address_stays_inside_the_window():
    content = render_form(
        "authority_rejection", employer_name="W" * 150, employer_street="M" * 100, employer_city="O" * 60
    )

    window_text = extract_region_text(content, **ADDRESS_WINDOW)

    assert window_text.replace(" ", "") == "W" * 150 + "M" * 100 + "20457" + "O" * 60


@pytest.mark.parametrize(
    ("kind", "values", "expected_field", "expected_code"),
    [
        ("claim", {"employee_name": "李 Wei"}, "employeeName", "unsupported_character"),
        ("authority_rejection", {"signer_name": "Jan 🙂"}, "signerName", "unsupported_character"),
        ("disability_notice", {"received_date": "2027-01-13"}, "receivedDate", "date_in_future"),
        ("claim", {"dismissal_kind": "altered_terms"}, "isAcceptedUnderReservation", "required"),
        ("claim", {"authority_rejection_date": "2027-01-13"}, "authorityRejectionDate", "date_in_future"),
        ("claim", {"authority_rejection_date": "2027-01-07"}, "authorityRejectionDate", "before_receipt"),
        (
            "pregnancy_notice",
            {"maternity_status": "gave_birth", "maternity_date": "2027-01-09"},
            "maternityDate",
            "after_receipt",
        ),
    ],
)
def test_unusable_value_raises_a_field_error(kind, values, expected_field, expected_code):
    with pytest.raises(InvalidFieldError) as error:
        render_form(kind, **values)

    assert (error.value.field, error.value.field_code) == (expected_field, expected_code)


@pytest.mark.parametrize(
    ("kind", "values", "expected_type"),
    [
        ("claim", {"employer_name": "x" * 151}, "too_long"),
        ("claim", {"court_street": "  "}, "too_short"),
        ("claim", {"employment_start": "0019-04-01"}, "greater_than_equal"),
        ("authority_rejection", {"is_original_power_of_attorney_missing": False}, "literal_error"),
    ],
)
def test_form_refuses_a_value_outside_its_limits(kind, values, expected_type):
    with pytest.raises(ValidationError, match=expected_type):
        build_form(kind, **values)


def test_salary_with_a_thousands_separator_is_refused():
    with pytest.raises(ValidationError, match="thousands separator"):
        build_form("claim", monthly_gross="4.200")
