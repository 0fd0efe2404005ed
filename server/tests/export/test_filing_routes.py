from base64 import b64decode

import pytest
from structlog.testing import capture_logs

from tests.export.filing_forms import build_form
from tests.export.pdf_text import extract_text
from tests.support.responses import get_error, get_field_errors


def get_overview(user, case_id, **options):
    return user.get(f"/cases/{case_id}/filing", **options)


def create_document(user, case_id, kind="claim", **values):
    form = build_form(kind, notice_date="2025-03-04", received_date="2025-03-05")
    body = form.model_dump(mode="json", by_alias=True) | values
    return user.post(f"/cases/{case_id}/filing/document", json=body)


def test_overview_lists_the_documents_that_apply(scenario, employee):
    case_id = scenario.create_analysed_case(
        employee, specialProtections=["pregnancy"], hasSpecialProtectionConsent=True, signerIsPrincipal="yes"
    )

    documents = get_overview(employee, case_id).json()["documents"]

    assert [document["kind"] for document in documents] == ["pregnancy_notice", "claim"]


@pytest.mark.parametrize("state", ["draft", "analysing", "failed", "pooled"])
def test_claim_is_available_in_every_state(scenario, employee, state):
    case_id = getattr(scenario, f"create_{state}_case")(employee)

    assert get_overview(employee, case_id).json()["documents"][-1]["kind"] == "claim"


@pytest.mark.parametrize(("filed_date", "expected_count"), [("2025-01-31", 0), ("2025-02-01", 1)])
def test_only_a_late_claim_is_warned_of_the_passed_deadline(scenario, employee, filed_date, expected_count):
    case_id = scenario.create_draft_case(employee, receivedDate="2025-01-10")
    employee.put(f"/cases/{case_id}/claim-filing", json={"filedDate": filed_date}).raise_for_status()

    claim = get_overview(employee, case_id).json()["documents"][-1]

    assert len(claim["warnings"]) == expected_count


def test_instructions_follow_the_request_language(scenario, employee):
    case_id = scenario.create_draft_case(employee)

    documents = get_overview(employee, case_id, headers={"Accept-Language": "de"}).json()["documents"]

    assert documents[-1]["title"] == "Klage beim Arbeitsgericht"


def test_defaults_take_name_and_postcode_from_the_handover(scenario, employee):
    case_id = scenario.create_pooled_case(employee)

    defaults = get_overview(employee, case_id).json()["defaults"]

    assert (defaults["employeeName"], defaults["employeePostcode"]) == ("Jana Beispiel", "20257")


def test_defaults_prefer_the_employer_name_that_the_owner_typed(scenario, employee):
    case_id = scenario.create_analysed_case(employee, employerName="Südwind AG")

    assert get_overview(employee, case_id).json()["defaults"]["employerName"] == "Südwind AG"


def test_document_prints_the_confirmed_form(scenario, employee):
    case_id = scenario.create_draft_case(employee)

    document = create_document(employee, case_id, employeeName="Şule Wałęsa").json()

    assert document["fileName"] == "Klage-Arbeitsgericht.pdf"
    assert "Şule Wałęsa" in extract_text(b64decode(document["pdfBase64"]))


@pytest.mark.parametrize(
    ("values", "expected_errors"),
    [
        ({"courtName": ""}, {"courtName": "required"}),
        ({"employeeName": "李"}, {"employeeName": "unsupported_character"}),
    ],
)
def test_invalid_value_names_its_field(scenario, employee, values, expected_errors):
    case_id = scenario.create_draft_case(employee)

    assert get_field_errors(create_document(employee, case_id, **values)) == expected_errors


def test_form_is_not_logged(scenario, employee):
    case_id = scenario.create_draft_case(employee)

    with capture_logs() as log_entries:
        create_document(employee, case_id, "pregnancy_notice").raise_for_status()

    assert "Anna Berger" not in str(log_entries)


@pytest.mark.parametrize("send_request", [get_overview, create_document])
def test_another_employee_finds_no_case(scenario, employee, send_request):
    case_id = scenario.create_draft_case(employee)

    assert get_error(send_request(scenario.create_employee(), case_id)) == (404, "not_found")


@pytest.mark.parametrize("send_request", [get_overview, create_document])
def test_the_accepting_firm_is_refused(scenario, employee, lawyer, send_request):
    case_id = scenario.create_accepted_case(employee, lawyer)

    assert get_error(send_request(lawyer, case_id)) == (403, "forbidden")
