"""One case in each state, and one reader of each kind."""

from dataclasses import dataclass

import pytest

from tests.support.doubles import UNREADABLE_FACTS
from tests.support.files import create_pdf
from tests.support.scenario import ApiUser

STATES = (
    "draft",
    "analysing",
    "analysed",
    "analysis_failed",
    "handed_over",
    "accepted_before_conflict_check",
    "accepted",
    "closed",
)


@dataclass
class SampleCase:
    state: str
    id: str
    page_id: str
    attachment_id: str
    readers: dict[str, ApiUser]
    # The names of the readers who may see the whole case, its pool entry, and its row in the firm's list.
    case_readers: set[str]
    pool_readers: set[str]
    firm_list_readers: set[str]


@pytest.fixture
def readers(scenario, employee, lawyer):
    revoked_lawyer = scenario.create_lawyer(firm_id=lawyer.firm_id)
    scenario.revoke_lawyer(revoked_lawyer)
    return {
        "owner": employee,
        "other employee": scenario.create_employee(),
        "lawyer": lawyer,
        "colleague": scenario.create_lawyer(firm_id=lawyer.firm_id),
        "lawyer of another firm": scenario.create_lawyer(),
        "lawyer of another region": scenario.create_lawyer(regions=["80"]),
        "unverified lawyer": scenario.create_lawyer(firm_id=lawyer.firm_id, is_verified=False),
        "revoked lawyer": revoked_lawyer,
        "operator": scenario.operator,
    }


@pytest.fixture(params=STATES)
def case(request, scenario, employee, lawyer, readers):
    state, firm = request.param, {"lawyer", "colleague"}
    case_id = scenario.create_draft_case(employee)
    attachment_id = employee.upload(f"/cases/{case_id}/attachments", create_pdf()).json()["id"]
    advance_case(scenario, employee, lawyer, case_id, state)
    return SampleCase(
        state=state,
        id=case_id,
        page_id=employee.get(f"/cases/{case_id}").json()["pages"][0]["id"],
        attachment_id=attachment_id,
        readers=readers,
        case_readers={"owner"} | (firm if state in ("accepted", "closed") else set()),
        pool_readers=firm | {"lawyer of another firm"} if state == "handed_over" else set(),
        firm_list_readers=firm if state.startswith(("accepted", "closed")) else set(),
    )


def advance_case(scenario, owner, lawyer, case_id, state):
    path = f"/cases/{case_id}"

    def accept_case():
        lawyer.post(f"{path}/accept")
        scenario.send_message(owner, case_id)
        owner.put(f"{path}/read-marker", json={"sequence": 1})

    transitions = {
        "draft": lambda: None,
        "analysing": lambda: owner.post(f"{path}/analyse"),
        "analysed": scenario.run_worker,
        "handed_over": lambda: scenario.hand_over_case(owner, case_id),
        "accepted_before_conflict_check": accept_case,
        "accepted": lambda: lawyer.post(f"{path}/clear-conflict"),
        "closed": lambda: lawyer.post(f"{path}/close", json={"outcome": "settled"}),
    }
    if state == "analysis_failed":
        owner.post(f"{path}/analyse")
        scenario.run_worker(UNREADABLE_FACTS)
    else:
        for name in list(transitions)[: list(transitions).index(state) + 1]:
            transitions[name]()
    assert state.startswith(owner.get(path).json()["status"])
