from io import BytesIO

from PIL import Image

from tests.support.files import create_image, create_pdf
from tests.support.responses import get_field_errors


def list_page_ids(owner, case_id):
    return [page["id"] for page in owner.get(f"/cases/{case_id}").json()["pages"]]


def create_case_with_pdf(scenario, owner):
    """Return a case with a photo and then two pages of one PDF, and its page ids."""
    case_id = scenario.create_draft_case(owner)
    owner.upload(f"/cases/{case_id}/pages", create_pdf(2))
    return case_id, list_page_ids(owner, case_id)


def test_pages_can_be_reordered(scenario, employee):
    case_id, page_ids = create_case_with_pdf(scenario, employee)

    employee.put(f"/cases/{case_id}/page-order", json={"pageIds": page_ids[::-1]})

    assert list_page_ids(employee, case_id) == page_ids[::-1]


def test_order_must_name_every_page(scenario, employee):
    case_id, page_ids = create_case_with_pdf(scenario, employee)

    response = employee.put(f"/cases/{case_id}/page-order", json={"pageIds": page_ids[1:]})

    assert get_field_errors(response) == {"pageIds": "invalid"}


def test_pdf_stays_while_one_of_its_pages_does(scenario, employee):
    case_id, page_ids = create_case_with_pdf(scenario, employee)
    employee.delete(f"/cases/{case_id}/pages/{page_ids[1]}")

    employee.post(f"/cases/{case_id}/analyse")
    scenario.run_worker()

    assert employee.get(f"/cases/{case_id}").json()["status"] == "analysed"


def test_deleting_all_pages_leaves_no_file(context, scenario, employee):
    case_id, page_ids = create_case_with_pdf(scenario, employee)

    for page_id in page_ids:
        employee.delete(f"/cases/{case_id}/pages/{page_id}")

    assert list((context.storage.directory / case_id).iterdir()) == []


def test_pages_cannot_be_added_after_handover(scenario, employee):
    case_id = scenario.create_pooled_case(employee)

    assert employee.upload(f"/cases/{case_id}/pages", create_image()).status_code == 409


def test_pages_cannot_be_deleted_during_the_analysis(scenario, employee):
    case_id = scenario.create_analysing_case(employee)

    assert employee.delete(f"/cases/{case_id}/pages/{list_page_ids(employee, case_id)[0]}").status_code == 409


def test_thumbnail_is_small(scenario, employee):
    case_id, page_ids = create_case_with_pdf(scenario, employee)

    response = employee.get(f"/cases/{case_id}/pages/{page_ids[1]}", params={"variant": "thumbnail"})

    assert Image.open(BytesIO(response.content)).height == 480


def test_page_is_neither_cached_nor_sniffed(scenario, employee):
    case_id, page_ids = create_case_with_pdf(scenario, employee)

    headers = employee.get(f"/cases/{case_id}/pages/{page_ids[0]}").headers

    assert (headers["Cache-Control"], headers["X-Content-Type-Options"]) == ("no-store", "nosniff")


def test_text_of_a_removed_page_is_discarded(scenario, employee):
    case_id = scenario.create_analysed_case(employee)

    employee.delete(f"/cases/{case_id}/pages/{list_page_ids(employee, case_id)[0]}")

    assert employee.get(f"/cases/{case_id}").json()["analysis"]["extractedText"] == ""
