import json
from contextlib import ExitStack
from uuid import uuid4

import pytest
from starlette.websockets import WebSocketDisconnect

from tests.support.responses import receive_frame

END_MARKER = {"event": "case:updated", "caseId": "00000000-0000-0000-0000-000000000000"}


def get_socket_users(case):
    return {name: reader for name, reader in case.readers.items() if name != "operator"}


def receive_until_end_marker(socket):
    return list(iter(socket.receive_json, END_MARKER))


def collect_frames(owner_connection, users, action):
    """Return the frames that each user receives because of `action`."""
    with ExitStack() as stack:
        sockets = {name: stack.enter_context(user.open_socket()) for name, user in users.items()}

        def drain_sockets():
            for user in users.values():
                owner_connection.execute(
                    "SELECT publish_event(%s, %s)", [user.identity.user_id, json.dumps(END_MARKER)]
                )
            return {name: receive_until_end_marker(socket) for name, socket in sockets.items()}

        drain_sockets()
        action()
        return drain_sockets()


def find_recipients(frames_by_name, event):
    return {
        name for name, frames in frames_by_name.items() if any(frame["event"] == event for frame in frames)
    }


def test_events_of_a_case_reach_only_those_entitled(owner_connection, employee, case):
    frames = collect_frames(
        owner_connection, get_socket_users(case), lambda: employee.delete(f"/cases/{case.id}")
    )

    assert find_recipients(frames, "case:deleted") == {"owner"} | case.firm_list_readers
    assert find_recipients(frames, "pool:changed") == case.pool_readers


@pytest.mark.parametrize("case", ["accepted_before_conflict_check", "accepted"], indirect=True)
def test_message_reaches_only_those_who_may_read_the_case(owner_connection, scenario, employee, case):
    frames = collect_frames(
        owner_connection, get_socket_users(case), lambda: scenario.send_message(employee, case.id)
    )

    assert find_recipients(frames, "message:new") == case.case_readers


def test_outsider_cannot_send_a_message(case):
    for name in get_socket_users(case).keys() - case.case_readers:
        with case.readers[name].open_socket() as socket:
            socket.send_json(
                {"event": "message:send", "id": str(uuid4()), "caseId": case.id, "body": "Hallo"}
            )

            assert receive_frame(socket, "message:rejected")["error"]["code"] == "not_found", name


def test_open_socket_of_a_revoked_lawyer_receives_no_message(owner_connection, scenario, employee, lawyer):
    scenario.create_lawyer(firm_id=lawyer.firm_id)
    case_id = scenario.create_accepted_case(employee, lawyer)

    def revoke_lawyer_and_send_message():
        scenario.revoke_lawyer(lawyer)
        scenario.send_message(employee, case_id)

    frames = collect_frames(owner_connection, {"lawyer": lawyer}, revoke_lawyer_and_send_message)

    assert frames == {"lawyer": [{"event": "account:updated"}]}


def test_operator_gets_no_socket(scenario):
    with pytest.raises(WebSocketDisconnect) as disconnection, scenario.operator.open_socket():
        pass

    assert disconnection.value.code == 4401
