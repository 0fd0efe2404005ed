from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from starlette.websockets import WebSocketDisconnect

from dreiwochen.main import create_app
from tests.support.files import create_pdf
from tests.support.responses import get_item_ids, receive_frame
from tests.support.scenario import ApiUser


def send_message(sender, case_id, **fields):
    """Return the stored message, or the error."""
    with sender.open_socket() as socket:
        socket.send_json(
            {"event": "message:send", "id": str(uuid4()), "caseId": case_id, "body": "Hallo", **fields}
        )
        while (frame := socket.receive_json())["event"] not in ("message:ack", "message:rejected"):
            pass
        return frame.get("message") or frame["error"]


@pytest.mark.parametrize("first_frame", ['{"token": "forged"}', "{}", "no JSON"])
def test_socket_without_a_valid_token_is_closed(client, first_frame):
    with client.websocket_connect("/events") as socket:
        socket.send_text(first_frame)

        with pytest.raises(WebSocketDisconnect) as disconnection:
            socket.receive_json()

    assert disconnection.value.code == 4401


def test_acknowledgement_carries_the_stored_message(employee, case_id):
    message = send_message(employee, case_id, body=" <b>Hallo</b> 👋\r\nJana ")

    assert (message["sequence"], message["body"], message["senderName"]) == (
        1,
        "<b>Hallo</b> 👋\nJana",
        "Jana Beispiel",
    )


def test_message_reaches_a_socket_of_another_api_instance(context, employee, lawyer, case_id):
    with TestClient(create_app(context)) as other_client:
        remote_lawyer = ApiUser(other_client, context, lawyer.identity, lawyer.email)
        with remote_lawyer.open_socket() as socket:
            send_message(employee, case_id, body="Guten Tag")

            assert receive_frame(socket, "message:new")["message"]["body"] == "Guten Tag"


def test_resent_message_is_stored_once(employee, case_id):
    message_id = str(uuid4())
    for _ in range(2):
        send_message(employee, case_id, id=message_id)

    assert get_item_ids(employee.get(f"/cases/{case_id}/messages")) == [message_id]


def test_body_may_have_4000_characters(employee, case_id):
    assert len(send_message(employee, case_id, body="👋" * 4000)["body"]) == 4000


@pytest.mark.parametrize(("body", "expected_code"), [("x" * 4001, "too_long"), (" \n", "required")])
def test_invalid_body_is_rejected(employee, case_id, body, expected_code):
    assert send_message(employee, case_id, body=body)["fieldErrors"][0]["code"] == expected_code


def test_malformed_frame_is_rejected_without_closing_the_socket(employee):
    with employee.open_socket() as socket:
        socket.send_text("no JSON")
        socket.send_bytes(b"\xff")

        assert [socket.receive_json()["event"] for _ in range(2)] == ["message:rejected"] * 2


def test_closed_chat_is_read_only(scenario, employee, lawyer):
    assert send_message(employee, scenario.create_closed_case(employee, lawyer))["code"] == "chat_closed"


def test_chat_starts_only_with_the_acceptance(scenario, employee):
    assert send_message(employee, scenario.create_pooled_case(employee))["code"] == "chat_closed"


def test_rate_limit_rejects_the_message(context, employee, case_id):
    context.settings.messages_per_minute = 1
    send_message(employee, case_id)

    assert send_message(employee, case_id)["code"] == "too_many_messages"


def test_attachment_of_another_case_is_rejected(scenario, employee, case_id):
    other_case_id = scenario.create_draft_case(employee)
    attachment_id = employee.upload(f"/cases/{other_case_id}/attachments", create_pdf()).json()["id"]

    assert send_message(employee, case_id, attachmentId=attachment_id)["code"] == "not_found"


def test_only_a_lawyer_requests_a_document(employee, case_id):
    assert send_message(employee, case_id, kind="document_request")["code"] == "invalid_input"


def test_firm_is_told_of_the_deletion(employee, lawyer, case_id):
    with lawyer.open_socket() as socket:
        employee.delete(f"/cases/{case_id}")

        assert receive_frame(socket, "case:deleted")["caseId"] == case_id


def test_sockets_resync_after_the_listener_reconnects(employee, owner_connection):
    with employee.open_socket() as socket:
        owner_connection.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND query = 'LISTEN events'"
        )

        assert socket.receive_json() == {"event": "resync"}
