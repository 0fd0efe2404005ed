import re
from uuid import uuid4

import pytest

INVITE_CODE = r"(\w{4}-\w{4}-\w{4}-\w{4})</code>"


def get_verification_status(lawyer):
    return lawyer.get("/account").json()["firm"]["verificationStatus"]


def request_code(client, invite_code):
    return client.post("/auth/code", json={"email": "new@example.com", "inviteCode": invite_code})


def test_new_firm_starts_unverified(console):
    text = console.submit_form(f"/firms/{uuid4()}", name="Kanzlei Nord", regions="22, 20 21 04")

    assert "Kanzlei Nord Pending Regions 04, 20–22" in text


def test_form_sent_twice_creates_one_firm(console):
    path = f"/firms/{uuid4()}"
    for _ in range(2):
        console.submit_form(path, name="Kanzlei Nord", regions="20")

    assert "1 entry" in console.open_page("/firms")


def test_editing_keeps_the_verification(console, lawyer):
    console.open_page(f"/firms/{lawyer.firm_id}/edit")

    text = console.submit_form(f"/firms/{lawyer.firm_id}", name="Kanzlei Süd", regions="80")

    assert "Kanzlei Süd Verified Region 80" in text


@pytest.mark.parametrize(
    ("name", "regions", "expected_error"),
    [
        ("Kanzlei", "20, 20095", "“20095” is not a region."),
        ("Kanzlei", " , ", "Please fill in this field."),
        (" ", "20", "Please fill in this field."),
        ("K" * 151, "20", "Please use at most 150 characters."),
    ],
)
def test_invalid_firm_shows_the_error_and_keeps_the_text(console, name, regions, expected_error):
    text = console.submit_form(f"/firms/{uuid4()}", name=name, regions=regions)

    assert expected_error in text
    assert console.find_match(r'name="name" value="(.*?)"') == name
    assert console.find_match(r'name="regions" value="(.*?)"') == regions


def test_firm_name_stays_text(console):
    firm_id = uuid4()
    console.submit_form(f"/firms/{firm_id}", name="<b>Müller & {Co}</b>", regions="20")

    for path in ("/firms", f"/firms/{firm_id}", f"/firms/{firm_id}/access/revoke"):
        assert "<b>Müller & {Co}</b>" in console.open_page(path)
        assert "<b>" not in console.response.text


@pytest.fixture
def forty_firms(owner_connection):
    owner_connection.execute(
        "INSERT INTO firms (name, region_prefixes) SELECT 'Büro ' || n, '{20}' FROM generate_series(1, 40) n"
    )


def test_list_pages_through_every_firm_once(console, forty_firms):
    first_text = console.open_page("/firms?search=büro")
    second_text = console.open_next_page()

    assert sorted(map(int, re.findall(r"Büro (\d+)", first_text + second_text))) == list(range(1, 41))


def test_every_page_counts_the_whole_list(console, forty_firms):
    assert "40 entries" in console.open_page("/firms?search=büro")
    assert "40 entries" in console.open_next_page()


@pytest.mark.parametrize(
    ("query", "expected_text"),
    [
        ("search=muster+81", "1 entry"),
        ("search=%25", "Nothing found"),
        ("search=%00", "2 entries"),
        ("status=pending", "Nothing found"),
        ("status=verified", "2 entries"),
        ("status=unknown", "Nothing found"),
    ],
)
def test_firms_are_filtered(console, scenario, lawyer, query, expected_text):
    scenario.create_lawyer(regions=["80", "81"])

    assert expected_text in console.open_page(f"/firms?{query}")


def test_list_pages_through_every_lawyer_once(console, lawyer, owner_connection):
    owner_connection.execute(
        "WITH new_users AS (INSERT INTO users (email, role, locale, display_name)"
        " SELECT n || '@example.com', 'lawyer', 'de', 'Person ' || n"
        " FROM generate_series(1, 40) n RETURNING id)"
        " INSERT INTO lawyer_profiles (user_id, firm_id) SELECT id, %s FROM new_users",
        [lawyer.firm_id],
    )

    text = console.open_page("/lawyers") + console.open_next_page()

    assert sorted(map(int, re.findall(r"Person (\d+)", text))) == list(range(1, 41))


def test_deleted_lawyer_leaves_the_list(console, lawyer):
    lawyer.delete("/account").raise_for_status()

    assert "Kanzlei Muster" not in console.open_page("/lawyers")


def test_lawyers_are_filtered(console, scenario, lawyer):
    scenario.create_lawyer(name="RA Max Neu", is_verified=False)

    assert "1 entry RA Max Neu" in console.open_page("/lawyers?status=pending&search=kanzlei")


@pytest.mark.parametrize(
    ("statement", "expected_status"),
    [
        ("UPDATE firms SET is_verified = true", "verified"),
        ("UPDATE firms SET is_verified = false", "pending"),
        ("UPDATE lawyer_profiles SET is_bar_admission_verified = false", "pending"),
        ("UPDATE lawyer_profiles SET is_specialist_title_verified = false", "pending"),
        ("UPDATE firms SET revoked_at = now()", "revoked"),
        ("UPDATE lawyer_profiles SET revoked_at = now(), is_bar_admission_verified = false", "revoked"),
    ],
)
def test_lawyer_is_listed_under_one_status(console, lawyer, owner_connection, statement, expected_status):
    owner_connection.execute(statement)

    statuses = [
        status
        for status in ("pending", "verified", "revoked")
        if "1 entry" in console.open_page(f"/lawyers?status={status}")
    ]

    assert statuses == [expected_status]


def test_invite_is_shown_once(console, client, lawyer):
    console.submit_form(f"/firms/{lawyer.firm_id}/invites", email="")
    code = console.find_match(INVITE_CODE)

    assert request_code(client, code).status_code == 204
    assert code not in console.open_page(f"/firms/{lawyer.firm_id}")


def test_invite_is_mailed_in_the_chosen_language(console, context, lawyer):
    console.submit_form(f"/firms/{lawyer.firm_id}/invites", email="new@example.com", locale="de")

    [mail] = context.mail_sender.mails
    assert (mail.to, mail.subject) == ("new@example.com", "Ihre Einladung zu Dreiwochen")
    assert console.find_match(INVITE_CODE) in mail.body


def test_invite_is_shown_when_its_mail_fails(console, context, lawyer):
    context.mail_sender.is_failing = True

    text = console.submit_form(f"/firms/{lawyer.firm_id}/invites", email="new@example.com")

    assert "could not be sent" in text
    assert console.find_match(INVITE_CODE) in text


def test_invalid_address_issues_no_invite(console, lawyer):
    text = console.submit_form(f"/firms/{lawyer.firm_id}/invites", email="new@")

    assert "Please enter a valid e-mail address." in text
    assert "There is no open invite." in console.open_page(f"/firms/{lawyer.firm_id}")


def test_cancelled_invite_admits_nobody(console, client, lawyer):
    console.submit_form(f"/firms/{lawyer.firm_id}/invites")
    code = console.find_match(INVITE_CODE)
    console.open_page(f"/firms/{lawyer.firm_id}")

    console.submit_form(console.find_match(r'action="/admin([^"]*/cancel)"'))

    assert request_code(client, code).status_code == 422


def test_lawyer_needs_all_three_verifications(console, scenario):
    firm_id = uuid4()
    console.submit_form(f"/firms/{firm_id}", name="Kanzlei Nord", regions="20")
    lawyer = scenario.create_lawyer(firm_id=firm_id, is_verified=False)
    verify_path = f"/lawyers/{lawyer.identity.user_id}/verify"
    statuses = []

    for path in (
        f"{verify_path}/bar-admission",
        f"{verify_path}/specialist-title",
        f"/firms/{firm_id}/verify",
    ):
        console.submit_form(path)
        statuses.append(get_verification_status(lawyer))

    assert statuses == ["pending", "pending", "verified"]


def test_verification_of_a_pending_lawyer_can_be_undone(console, scenario):
    lawyer = scenario.create_lawyer(is_verified=False)
    path = f"/lawyers/{lawyer.identity.user_id}/verify/bar-admission"
    console.submit_form(path)

    assert "Verify bar admission" in console.submit_form(f"{path}/undo")


def test_refusal_does_not_look_like_a_confirmation(console, lawyer):
    console.submit_form(f"/lawyers/{lawyer.identity.user_id}/verify/bar-admission/undo")

    assert console.find_match(r'class="notice (\w+)"') == "danger"


def test_undo_cannot_end_a_lawyers_access(console, lawyer):
    text = console.submit_form(f"/lawyers/{lawyer.identity.user_id}/verify/bar-admission/undo")

    assert "Revoke it first." in text
    assert get_verification_status(lawyer) == "verified"


@pytest.fixture(params=["firm", "lawyer"])
def access_path(request, lawyer):
    if request.param == "firm":
        return f"/firms/{lawyer.firm_id}/access"
    return f"/lawyers/{lawyer.identity.user_id}/access"


def test_revocation_closes_the_cases_that_it_announced(console, scenario, employee, lawyer, access_path):
    case_id = scenario.create_accepted_case(employee, lawyer)
    scenario.create_closed_case(employee, lawyer)

    assert "This closes 1 open case for good." in console.open_page(f"{access_path}/revoke")
    console.submit_form(f"{access_path}/revoke")

    assert employee.get(f"/cases/{case_id}").json()["status"] == "closed"


def test_revoking_a_lawyer_with_a_colleague_closes_no_case(console, scenario, employee, lawyer):
    scenario.create_accepted_case(employee, lawyer)
    scenario.create_lawyer(firm_id=lawyer.firm_id)

    text = console.open_page(f"/lawyers/{lawyer.identity.user_id}/access/revoke")

    assert "This closes no open case." in text


def test_revoked_access_can_be_restored(console, lawyer, access_path):
    console.submit_form(f"{access_path}/revoke")
    assert get_verification_status(lawyer) == "revoked"

    console.open_page(f"{access_path}/restore")
    console.submit_form(f"{access_path}/restore")

    assert get_verification_status(lawyer) == "verified"
