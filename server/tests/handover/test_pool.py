from functools import partial

from tests.support.concurrency import run_concurrently
from tests.support.responses import get_error, get_item_ids, list_paged_ids, receive_frame


def test_pool_shows_only_deadline_region_verdicts_and_range(scenario, employee, lawyer):
    case_id = scenario.create_pooled_case(employee)

    assert lawyer.get("/pool").json()["items"] == [
        {
            "id": case_id,
            "region": "20",
            "deadlineDate": "2025-03-26",
            "summary": {
                "checks": [
                    {"code": "notice_period", "verdict": "issue"},
                    {"code": "authority", "verdict": "issue"},
                    {"code": "social_selection", "verdict": "unclear"},
                    {"code": "works_council", "verdict": "pass"},
                    {"code": "written_form", "verdict": "pass"},
                ],
                "successEstimate": "high",
                "severanceMin": "18900.00",
                "severanceMax": "37800.00",
            },
        }
    ]


def test_special_protection_changes_nothing_in_the_pool(scenario, employee, lawyer):
    for protections in ([], ["pregnancy"], ["apprentice"]):
        scenario.create_pooled_case(
            employee,
            signerIsPrincipal="yes",
            specialProtections=protections,
            hasSpecialProtectionConsent=True,
        )

    plain, pregnant, apprentice = (case["summary"] for case in lawyer.get("/pool").json()["items"])

    assert plain == pregnant == apprentice


def test_pool_pages_by_nearest_deadline(scenario, employee, lawyer):
    later_id, sooner_id = (
        scenario.create_pooled_case(employee, receivedDate=day) for day in ("2025-03-06", "2025-03-04")
    )

    assert list_paged_ids(lawyer, "/pool") == [sooner_id, later_id]


def test_expired_cases_page_by_latest_deadline(scenario, employee, lawyer):
    sooner_id, later_id = (
        scenario.create_pooled_case(employee, receivedDate=day) for day in ("2025-02-12", "2025-02-14")
    )

    assert list_paged_ids(lawyer, "/pool", expired=True) == [later_id, sooner_id]


def test_case_expires_after_its_last_day(scenario, employee, lawyer):
    last_day_id, expired_id = (
        scenario.create_pooled_case(employee, receivedDate=day) for day in ("2025-02-17", "2025-02-14")
    )

    assert get_item_ids(lawyer.get("/pool")) == [last_day_id]
    assert get_item_ids(lawyer.get("/pool", params={"expired": True})) == [expired_id]


def test_handover_refreshes_the_regions_pool(scenario, employee, lawyer):
    case_id = scenario.create_analysed_case(employee)
    with lawyer.open_socket() as socket:
        scenario.hand_over_case(employee, case_id)

        assert socket.receive_json() == {"event": "pool:changed"}


def test_owner_is_told_of_the_acceptance(scenario, employee, lawyer):
    case_id = scenario.create_pooled_case(employee)
    with employee.open_socket() as socket:
        lawyer.post(f"/cases/{case_id}/accept")

        assert receive_frame(socket, "case:accepted")["caseId"] == case_id


def test_owner_sees_who_accepted(scenario, employee, lawyer):
    handover = employee.get(f"/cases/{scenario.create_accepted_case(employee, lawyer)}").json()["handover"]

    assert (handover["firmName"], handover["acceptedByName"]) == ("Kanzlei Muster", "RAin Erika Muster")


def test_second_acceptance_gets_already_taken(scenario, employee, lawyer):
    case_id = scenario.create_accepted_case(employee, lawyer)

    assert get_error(scenario.create_lawyer().post(f"/cases/{case_id}/accept")) == (409, "already_taken")


def test_lawyer_of_another_region_cannot_accept(scenario, employee):
    case_id = scenario.create_pooled_case(employee)

    assert scenario.create_lawyer(regions=["80"]).post(f"/cases/{case_id}/accept").status_code == 409


def test_unverified_lawyer_cannot_accept(scenario, employee):
    response = scenario.create_lawyer(is_verified=False).post(
        f"/cases/{scenario.create_pooled_case(employee)}/accept"
    )

    assert get_error(response) == (403, "verification_required")


def test_50_concurrent_accepts_have_one_winner(scenario, employee):
    case_id = scenario.create_pooled_case(employee)
    lawyers = [scenario.create_lawyer() for _ in range(50)]

    responses = run_concurrently([partial(lawyer.post, f"/cases/{case_id}/accept") for lawyer in lawyers])

    assert sorted(response.status_code for response in responses) == [200] + [409] * 49


def test_accept_against_withdraw_has_one_winner(scenario, employee, lawyer):
    for _ in range(8):
        case_path = f"/cases/{scenario.create_pooled_case(employee)}"

        acceptance, withdrawal = run_concurrently(
            [partial(lawyer.post, f"{case_path}/accept"), partial(employee.delete, f"{case_path}/handover")]
        )

        outcome = (acceptance.status_code, withdrawal.status_code, employee.get(case_path).json()["status"])
        assert outcome in {(200, 409, "accepted"), (409, 200, "analysed")}
