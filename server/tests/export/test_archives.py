import json
from io import BytesIO
from uuid import UUID
from zipfile import ZipFile

import pytest

from dreiwochen.export.account_archive import iterate_account_entries, load_account_file
from tests.export.pdf_text import extract_text
from tests.support.files import create_pdf


def download_archive(user, path="/account/export", **options):
    """Return the content of each entry by path."""
    archive = ZipFile(BytesIO(user.get(path, **options).raise_for_status().content))
    assert len(set(archive.namelist())) == len(archive.namelist())
    return {name: archive.read(name) for name in archive.namelist()}


def get_case_entries(archive):
    return {path.partition("/")[2]: content for path, content in archive.items() if "/" in path}


@pytest.fixture
def case_id(scenario, employee, lawyer):
    return scenario.create_accepted_case(employee, lawyer)


def test_account_export_has_data_readable_forms_and_files(scenario, employee, lawyer, case_id):
    scenario.send_attachment(lawyer, case_id, "Vollmacht März.pdf", create_pdf())

    directory = f"01 Fall {case_id[:8].upper()}"
    assert list(download_archive(employee)) == [
        "Konto.pdf",
        "account.json",
        f"{directory}/Zusammenfassung.pdf",
        f"{directory}/Chat.txt",
        f"{directory}/case.json",
        f"{directory}/messages.json",
        f"{directory}/attachments.json",
        f"{directory}/Schreiben/Seite 1.jpg",
        f"{directory}/Dokumente/001 Vollmacht März.pdf",
    ]


def test_account_export_holds_profile_consents_and_analysis(employee, case_id):
    archive = download_archive(employee)

    account = json.loads(archive["account.json"])
    assert account["profile"]["email"] == employee.email
    assert {consent["kind"] for consent in account["consents"]} == {"terms", "disclaimer", "handover"}
    assert json.loads(get_case_entries(archive)["case.json"])["analysis"]["extractedText"] == "Kündigung"
    assert "Nutzungsbedingungen akzeptiert" in extract_text(archive["Konto.pdf"])


def test_uploaded_pdf_is_exported_once_and_unchanged(scenario, employee):
    content = create_pdf(2)
    employee.upload(f"/cases/{scenario.create_draft_case(employee)}/pages", content)

    entries = get_case_entries(download_archive(employee, headers={"Accept-Language": "en"}))

    assert [path for path in entries if path.startswith("Letter/Original")] == ["Letter/Original 1.pdf"]
    assert entries["Letter/Original 1.pdf"] == content


def test_only_the_owner_gets_a_pdf_with_a_removed_page(scenario, employee, lawyer):
    case_id = scenario.create_analysed_case(employee)
    _, removed_page = employee.upload(f"/cases/{case_id}/pages", create_pdf(2)).json()
    employee.delete(f"/cases/{case_id}/pages/{removed_page['id']}").raise_for_status()
    scenario.hand_over_case(employee, case_id).raise_for_status()
    for action in ("accept", "clear-conflict"):
        lawyer.post(f"/cases/{case_id}/{action}").raise_for_status()

    owner_entries, firm_entries = (
        get_case_entries(download_archive(reader, f"/cases/{case_id}/export"))
        for reader in (employee, lawyer)
    )

    assert owner_entries.keys() - firm_entries.keys() == {"Schreiben/Original 1.pdf"}


def test_attachment_paths_are_safe_and_unique(scenario, employee, case_id):
    for file_name in ("../../a.jpg", "..\\A.jpg", "CON.jpg", "😀" * 100 + ".jpg"):
        scenario.send_attachment(employee, case_id, file_name)

    entries = get_case_entries(download_archive(employee))

    assert [path for path in entries if path.startswith("Dokumente")] == [
        "Dokumente/001 a.jpg",
        "Dokumente/002 A.jpg",
        "Dokumente/003 CON.jpg",
        f"Dokumente/004 {'😀' * 25}.jpg",
    ]


def test_lawyer_exports_no_case_of_the_firm(lawyer, case_id):
    archive = download_archive(lawyer)

    assert list(archive) == ["Konto.pdf", "account.json"]
    assert case_id not in archive["account.json"].decode()
    assert lawyer.get("/account/export/size").json() == {"caseCount": 0, "fileCount": 0, "sizeBytes": 0}


def test_export_size_counts_the_exported_files(scenario, employee, lawyer, case_id):
    scenario.send_attachment(lawyer, case_id)

    files = [content for path, content in download_archive(employee).items() if path.endswith(".jpg")]

    expected = {"caseCount": 1, "fileCount": 2, "sizeBytes": len(b"".join(files))}
    assert employee.get("/account/export/size").json() == expected


def test_no_connection_is_held_between_entries(context, employee, case_id):
    account_file = load_account_file(context, employee.identity)

    entries = iterate_account_entries(context, employee.identity, account_file, "de")

    assert {context.database.engine.pool.checkedout() for _ in entries} == {0}


def test_case_deleted_during_the_export_is_left_out(context, employee, case_id):
    account_file = load_account_file(context, employee.identity)
    employee.delete(f"/cases/{case_id}")

    entries = iterate_account_entries(context, employee.identity, account_file, "de")

    assert [entry.path for entry in entries] == ["Konto.pdf", "account.json"]


def test_missing_file_is_named_in_the_archive(context, employee, case_id):
    context.storage.delete_case_files(UUID(case_id))

    entries = get_case_entries(download_archive(employee))

    assert entries["Fehlende Dateien.txt"].decode("utf-8-sig") == "Schreiben/Seite 1.jpg"


def test_firm_archive_holds_the_chat(scenario, employee, lawyer, case_id):
    scenario.send_message(lawyer, case_id, "Arbeitsvertrag", kind="document_request")
    scenario.send_message(employee, case_id, "Gern.\nKommt sofort 🙂")
    scenario.send_attachment(employee, case_id)

    entries = get_case_entries(download_archive(lawyer, f"/cases/{case_id}/export"))

    assert entries["Chat.txt"].decode("utf-8-sig").splitlines() == [
        "10. März 2025, 10:00 · RAin Erika Muster (Kanzlei) · Dokument angefordert",
        "    Arbeitsvertrag",
        "",
        "10. März 2025, 10:00 · Jana Beispiel (Mandantschaft)",
        "    Gern.",
        "    Kommt sofort 🙂",
        "",
        "10. März 2025, 10:00 · Jana Beispiel (Mandantschaft)",
        "→ Dokumente/001 Vertrag.jpg",
    ]


@pytest.mark.parametrize(
    "expected",
    [
        "Klagefrist endet am 26. März 2025",
        "Şule <b>Wałęsa</b> & Co",
        "Kündigungsfrist: angreifbar",
        "4.200",
        "Weitere Fristen",
    ],
)
def test_case_summary_prints(scenario, employee, lawyer, expected):
    case_id = scenario.create_accepted_case(employee, lawyer, employerName="Şule <b>Wałęsa</b> & Co")

    assert expected in extract_text(lawyer.get(f"/cases/{case_id}/summary").content)


@pytest.mark.parametrize("route", ["summary", "export"])
def test_case_is_not_exported_to_outsiders(scenario, employee, lawyer, route):
    case_id = scenario.create_pooled_case(employee)
    # The accepting firm is an outsider too, until it has ruled out a conflict of interest.
    lawyer.post(f"/cases/{case_id}/accept").raise_for_status()
    outsiders = (lawyer, scenario.create_lawyer(), scenario.create_employee())

    assert {user.get(f"/cases/{case_id}/{route}").status_code for user in outsiders} == {404}
