from concurrent.futures import ThreadPoolExecutor
from functools import partial

from sqlalchemy import delete

from dreiwochen.cases.models import Case
from tests.support.concurrency import run_concurrently, wait_until_blocked
from tests.support.files import create_pdf
from tests.support.responses import receive_frame


def list_sequences(reader, case_id, **parameters):
    page = reader.get(f"/cases/{case_id}/messages", params=parameters).json()
    return [message["sequence"] for message in page["items"]], page["hasMore"]


def send_messages(scenario, sender, case_id, count):
    for _ in range(count):
        scenario.send_message(sender, case_id)


def mark_read(reader, case_id, sequence):
    reader.put(f"/cases/{case_id}/read-marker", json={"sequence": sequence}).raise_for_status()


def get_unread_count(reader, case_id):
    return reader.get(f"/cases/{case_id}").json()["unreadCount"]


def test_first_page_holds_the_newest_messages(scenario, employee, case_id):
    send_messages(scenario, employee, case_id, 5)

    assert list_sequences(employee, case_id, limit=2) == ([4, 5], True)


def test_earlier_messages_come_with_before(scenario, employee, case_id):
    send_messages(scenario, employee, case_id, 5)

    assert list_sequences(employee, case_id, limit=2, before=3) == ([1, 2], False)


def test_missed_messages_come_with_after(scenario, employee, case_id):
    send_messages(scenario, employee, case_id, 5)

    assert list_sequences(employee, case_id, limit=2, after=1) == ([2, 3], True)


def test_concurrent_senders_leave_no_gap(scenario, employee, lawyer, case_id):
    run_concurrently([partial(scenario.send_message, sender, case_id) for sender in [employee, lawyer] * 5])

    assert list_sequences(employee, case_id) == ([1, 2, 3, 4, 5, 6, 7, 8, 9, 10], False)


def test_own_messages_are_not_unread(scenario, employee, lawyer, case_id):
    send_messages(scenario, employee, case_id, 2)

    assert (get_unread_count(employee, case_id), get_unread_count(lawyer, case_id)) == (0, 2)


def test_each_lawyer_has_an_own_unread_count(scenario, employee, lawyer, case_id):
    colleague = scenario.create_lawyer(firm_id=lawyer.firm_id)
    send_messages(scenario, employee, case_id, 3)

    mark_read(lawyer, case_id, 2)

    assert [
        reader.get("/firm/cases").json()["items"][0]["unreadCount"] for reader in (lawyer, colleague)
    ] == [1, 3]


def test_firm_unread_count_sums_the_open_cases(scenario, employee, lawyer, case_id):
    send_messages(scenario, employee, case_id, 2)
    send_messages(scenario, employee, scenario.create_accepted_case(employee, lawyer), 1)

    assert lawyer.get("/firm/unread-count").json() == {"unreadCount": 3}


def test_firm_unread_count_omits_the_cases_of_another_firm(scenario, employee, case_id):
    send_messages(scenario, employee, case_id, 2)

    assert scenario.create_lawyer().get("/firm/unread-count").json() == {"unreadCount": 0}


def test_read_marker_never_moves_back(scenario, employee, lawyer, case_id):
    send_messages(scenario, lawyer, case_id, 2)
    mark_read(employee, case_id, 2)

    mark_read(employee, case_id, 1)

    assert get_unread_count(employee, case_id) == 0


def test_read_marker_does_not_cover_future_messages(scenario, employee, lawyer, case_id):
    mark_read(employee, case_id, 99)

    scenario.send_message(lawyer, case_id)

    assert get_unread_count(employee, case_id) == 1


def test_history_says_how_far_the_other_party_has_read(scenario, employee, lawyer, case_id):
    send_messages(scenario, employee, case_id, 3)
    mark_read(employee, case_id, 3)
    mark_read(lawyer, case_id, 2)

    assert employee.get(f"/cases/{case_id}/messages").json()["counterpartReadSequence"] == 2


def test_sender_is_told_when_the_message_is_read(scenario, employee, lawyer, case_id):
    scenario.send_message(employee, case_id)
    with employee.open_socket() as socket:
        mark_read(lawyer, case_id, 1)

        assert receive_frame(socket, "message:read")["sequence"] == 1


def test_document_request_is_open_until_an_upload_answers_it(scenario, employee, lawyer, case_id):
    contract_request = scenario.send_message(lawyer, case_id, "Arbeitsvertrag", kind="document_request")
    scenario.send_message(lawyer, case_id, "Gehaltsabrechnung", kind="document_request")
    attachment_id = employee.upload(f"/cases/{case_id}/attachments", create_pdf()).json()["id"]

    scenario.send_message(
        employee, case_id, "", attachment_id=attachment_id, answered_request_id=contract_request.id
    )

    open_requests = employee.get(f"/cases/{case_id}/document-requests").json()
    assert [request["body"] for request in open_requests] == ["Gehaltsabrechnung"]


def test_read_marker_during_a_deletion_gets_404(scenario, employee, lawyer, context, owner_connection):
    case_id = scenario.create_accepted_case(employee, lawyer)

    with ThreadPoolExecutor() as executor, context.database.open_session(employee.identity) as session:
        session.execute(delete(Case))
        request = executor.submit(lawyer.put, f"/cases/{case_id}/read-marker", json={"sequence": 0})
        wait_until_blocked(owner_connection)

    assert request.result().status_code == 404
