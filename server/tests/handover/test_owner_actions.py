import pytest

from tests.support.responses import get_field_errors, get_item_ids


def count_firms(owner, case_id, postcode):
    return owner.get(f"/cases/{case_id}/firm-coverage", params={"postcode": postcode}).json()["firmCount"]


def test_handover_records_the_consent(scenario, employee, owner_connection):
    case_id = scenario.create_pooled_case(employee)

    consents = owner_connection.execute("SELECT kind FROM consents WHERE case_id = %s", [case_id]).fetchall()

    assert consents == [("handover",)]


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("hasConsent", False, "invalid"),
        ("name", "  ", "required"),
        ("postcode", "2025", "invalid"),
        ("phone", "call me", "invalid"),
        ("note", "x" * 1001, "too_long"),
    ],
)
def test_invalid_handover_names_its_field(scenario, employee, field, value, expected_code):
    response = scenario.hand_over_case(employee, scenario.create_analysed_case(employee), **{field: value})

    assert get_field_errors(response) == {field: expected_code}


@pytest.mark.parametrize("phone", ["+49 (0)40 123456-78", "040/1234567", "(040) 12 34 56", "0171 2345678"])
def test_phone_number_is_taken_as_people_write_it(scenario, employee, phone):
    response = scenario.hand_over_case(employee, scenario.create_analysed_case(employee), phone=phone)

    assert response.json()["handover"]["clientPhone"] == phone


def test_draft_cannot_be_handed_over(scenario, employee):
    assert scenario.hand_over_case(employee, scenario.create_draft_case(employee)).status_code == 409


def test_poor_scan_does_not_keep_the_owner_from_a_lawyer(scenario, employee, lawyer):
    scenario.hand_over_case(employee, scenario.create_failed_case(employee))

    assert [case["summary"] for case in lawyer.get("/pool").json()["items"]] == [None]


def test_withdrawal_restores_the_previous_status(scenario, employee):
    case_id = scenario.create_failed_case(employee)
    scenario.hand_over_case(employee, case_id)

    assert employee.delete(f"/cases/{case_id}/handover").json()["status"] == "analysis_failed"


def test_accepted_case_cannot_be_withdrawn(scenario, employee, lawyer):
    case_id = scenario.create_accepted_case(employee, lawyer)

    assert employee.delete(f"/cases/{case_id}/handover").status_code == 409


def test_coverage_counts_only_firms_that_can_accept(scenario, employee, lawyer):
    scenario.create_lawyer(firm_id=lawyer.firm_id)
    scenario.create_lawyer(is_verified=False)
    scenario.create_lawyer(regions=["80"])

    assert count_firms(employee, scenario.create_analysed_case(employee), "20257") == 1


def test_region_without_a_firm_urges_filing_alone(scenario, employee):
    handover = employee.get(f"/cases/{scenario.create_pooled_case(employee)}").json()["handover"]

    assert (handover["firmCount"], handover["isSelfFilingUrged"]) == (0, True)


def test_leaving_a_firm_closes_without_a_mandate(scenario, employee, lawyer):
    case = employee.post(f"/cases/{scenario.create_accepted_case(employee, lawyer)}/leave-firm").json()

    assert (case["status"], case["handover"]["outcome"]) == ("closed", "no_mandate")


class TestSecondHandover:
    @pytest.fixture
    def first_case_id(self, scenario, employee, lawyer):
        case_id = scenario.create_accepted_case(employee, lawyer)
        scenario.send_message(employee, case_id)
        employee.post(f"/cases/{case_id}/leave-firm")
        return case_id

    @pytest.fixture
    def second_case(self, scenario, employee, first_case_id):
        return scenario.hand_over_case(employee, first_case_id).json()

    def test_keeps_deadline_and_result(self, second_case):
        assert (second_case["deadlineDate"], second_case["analysis"]["successEstimate"]) == (
            "2025-03-26",
            "high",
        )

    def test_pages_outlive_the_first_case(self, employee, first_case_id, second_case):
        employee.delete(f"/cases/{first_case_id}")

        response = employee.get(f"/cases/{second_case['id']}/pages/{second_case['pages'][0]['id']}")

        assert response.status_code == 200

    def test_has_no_chat(self, employee, second_case):
        assert get_item_ids(employee.get(f"/cases/{second_case['id']}/messages")) == []

    def test_is_hidden_from_the_earlier_firm(self, lawyer, second_case):
        assert get_item_ids(lawyer.get("/pool")) == []
        assert lawyer.post(f"/cases/{second_case['id']}/accept").status_code == 409

    def test_first_case_names_its_successor_only_to_the_owner(
        self, employee, lawyer, first_case_id, second_case
    ):
        successor_ids = [
            reader.get(f"/cases/{first_case_id}").json()["handover"]["successorCaseId"]
            for reader in (employee, lawyer)
        ]

        assert successor_ids == [second_case["id"], None]

    def test_is_offered_to_other_firms(self, scenario, second_case):
        assert get_item_ids(scenario.create_lawyer().get("/pool")) == [second_case["id"]]

    def test_coverage_leaves_out_the_earlier_firm(self, employee, first_case_id):
        assert count_firms(employee, first_case_id, "20257") == 0

    @pytest.mark.usefixtures("second_case")
    def test_happens_once(self, scenario, employee, first_case_id):
        assert scenario.hand_over_case(employee, first_case_id).status_code == 409


def test_settled_case_cannot_be_handed_over_again(scenario, employee, lawyer):
    assert scenario.hand_over_case(employee, scenario.create_closed_case(employee, lawyer)).status_code == 409
