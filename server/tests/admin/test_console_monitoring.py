import re

from dreiwochen.admin.services.overview import RegionSummary


def test_region_counts_cases_by_deadline_and_each_firm_once(scenario, employee, lawyer, list_summaries):
    scenario.create_lawyer(firm_id=lawyer.firm_id)
    for received_date in ("2025-03-05", "2025-02-21", "2025-02-10"):
        scenario.create_pooled_case(employee, receivedDate=received_date)

    assert list_summaries() == [
        RegionSummary("20", firm_count=1, waiting_count=3, urgent_count=1, passed_count=1, days_left=4)
    ]


def test_filed_claim_is_not_urgent(scenario, employee, list_summaries):
    case_id = scenario.create_pooled_case(employee, receivedDate="2025-02-21")

    employee.put(f"/cases/{case_id}/claim-filing", json={"filedDate": "2025-03-10"}).raise_for_status()

    assert list_summaries() == [RegionSummary("20", waiting_count=1)]


def test_region_without_a_firm_comes_first(console, scenario, employee, lawyer):
    scenario.create_pooled_case(employee, receivedDate="2025-02-21")
    scenario.hand_over_case(employee, scenario.create_analysed_case(employee), postcode="80331")

    assert "80 1 0 0 16 days left No firm 20 1 1 0 4 days left 1" in console.open_page("/")


def test_report_shows_its_text_reporter_firm_and_reference(console, employee, reported_case_id):
    text = console.open_page("/reports")

    assert f"Case {reported_case_id[:8].upper()}" in text
    assert f"From the client ({employee.email}) · Kanzlei Muster" in text
    assert "<i>Keine</i> Antwort" in text


def test_no_page_shows_case_content(console, lawyer, reported_case_id):
    for path in ("/", "/reports", "/firms", "/lawyers", f"/firms/{lawyer.firm_id}"):
        console.open_page(path)
        for secret in ("Jana", "Nordlicht", "Vertraulich", reported_case_id):
            assert secret not in console.response.text


def test_list_pages_through_every_report_once(console, employee, lawyer, owner_connection):
    owner_connection.execute(
        "INSERT INTO reports (id, reporter_id, client_id, firm_id, reference, text)"
        " SELECT gen_random_uuid(), %(user_id)s, %(user_id)s, %(firm_id)s, 'ABCD1234', 'Meldung ' || n"
        " FROM generate_series(1, 40) n",
        {"user_id": employee.identity.user_id, "firm_id": lawyer.firm_id},
    )

    text = console.open_page("/reports") + console.open_next_page()

    assert sorted(map(int, re.findall(r"Meldung (\d+)", text))) == list(range(1, 41))


def test_resolved_report_moves_to_its_own_list(console, reported_case_id):
    console.open_page("/reports")

    text = console.submit_form(console.find_match(r'action="/admin([^"]*/resolve)"'))

    assert "There are no open reports." in text
    assert "Antwort" in console.open_page("/reports?status=resolved")
