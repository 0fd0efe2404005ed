from uuid import uuid4

import pytest

from dreiwochen.documents.file_names import clean_file_name
from tests.support.files import create_pdf
from tests.support.responses import get_item_ids, list_paged_ids

PDF = create_pdf()


def attach_pdf(uploader, case_id, **options):
    return uploader.upload(f"/cases/{case_id}/attachments", PDF, "Kündigung März.pdf", **options)


def test_firm_downloads_the_clients_pdf_unchanged(scenario, employee, lawyer):
    case_id = scenario.create_accepted_case(employee, lawyer)
    attachment_id = attach_pdf(employee, case_id).json()["id"]

    assert lawyer.get(f"/cases/{case_id}/attachments/{attachment_id}").content == PDF


def test_download_carries_the_file_name(scenario, employee):
    case_id = scenario.create_draft_case(employee)
    attachment_id = attach_pdf(employee, case_id).json()["id"]

    disposition = employee.get(f"/cases/{case_id}/attachments/{attachment_id}").headers["Content-Disposition"]

    assert disposition == "attachment; filename*=UTF-8''K%C3%BCndigung%20M%C3%A4rz.pdf"


def test_list_names_the_uploader(scenario, employee, lawyer):
    case_id = scenario.create_accepted_case(employee, lawyer)
    attach_pdf(lawyer, case_id)

    (attachment,) = employee.get(f"/cases/{case_id}/attachments").json()["items"]

    assert (attachment["uploaderRole"], attachment["uploaderName"]) == ("lawyer", "RAin Erika Muster")


def test_list_pages_newest_first(context, scenario, employee):
    case_id = scenario.create_draft_case(employee)
    older_id = attach_pdf(employee, case_id).json()["id"]
    context.clock.advance(minutes=1)
    newer_id = attach_pdf(employee, case_id).json()["id"]

    assert list_paged_ids(employee, f"/cases/{case_id}/attachments") == [newer_id, older_id]


def test_repeated_upload_is_stored_once(scenario, employee):
    case_id, upload_id = scenario.create_draft_case(employee), uuid4()
    for _ in range(2):
        attach_pdf(employee, case_id, upload_id=upload_id).raise_for_status()

    assert get_item_ids(employee.get(f"/cases/{case_id}/attachments")) == [str(upload_id)]


def test_closed_case_takes_no_attachment(scenario, employee, lawyer):
    assert attach_pdf(employee, scenario.create_closed_case(employee, lawyer)).status_code == 409


def test_owner_deletes_an_attachment_before_acceptance(context, scenario, employee):
    case_id = scenario.create_pooled_case(employee)
    attachment_id = attach_pdf(employee, case_id).json()["id"]

    employee.delete(f"/cases/{case_id}/attachments/{attachment_id}")

    assert list(context.storage.directory.glob("*/attachment-*")) == []


def test_attachment_stays_once_a_firm_has_accepted(scenario, employee, lawyer):
    case_id = scenario.create_accepted_case(employee, lawyer)
    attachment_id = attach_pdf(employee, case_id).json()["id"]

    assert employee.delete(f"/cases/{case_id}/attachments/{attachment_id}").status_code == 409


@pytest.mark.parametrize(
    ("uploaded_name", "expected"),
    [
        ("Kündigung März.pdf", "Kündigung März.pdf"),
        ("K%C3%BCndigung%20M%C3%A4rz.pdf", "Kündigung März.pdf"),
        ("Ku\u0308ndigung.pdf", "Kündigung.pdf"),
        ("Bonus 100%.PDF", "Bonus 100%.PDF"),
        ("../../Vertrag.pdf", "Vertrag.pdf"),
        ("C:\\Scans\\Vertrag.pdf", "Vertrag.pdf"),
        ("Vertrag 1.3.2017", "Vertrag 1.3.2017.pdf"),
        ("Rechnung.exe", "Rechnung.exe.pdf"),
        ("a%0D%0Ab.pdf", "a b.pdf"),
        ("", "Dokument.pdf"),
        ("x" * 300 + ".pdf", "x" * 100 + ".pdf"),
    ],
)
def test_file_name_is_cleaned(uploaded_name, expected):
    assert clean_file_name(uploaded_name, "application/pdf") == expected
