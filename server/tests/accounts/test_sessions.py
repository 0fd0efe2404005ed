import jwt
import pytest
from starlette.websockets import WebSocketDisconnect

from tests.support.responses import get_error


def test_request_without_a_token_gets_401(client):
    assert get_error(client.get("/account")) == (401, "unauthorized")


def test_token_signed_with_another_key_gets_401(employee):
    employee.token = jwt.encode({"sid": str(employee.identity.session_id)}, "k" * 32, "HS256")

    assert employee.get("/account").status_code == 401


def test_sign_out_ends_the_token_at_once(employee):
    employee.post("/auth/sign-out")

    assert employee.get("/account").status_code == 401


def test_sign_out_closes_the_socket(employee):
    with employee.open_socket() as socket:
        employee.post("/auth/sign-out")

        with pytest.raises(WebSocketDisconnect) as disconnection:
            socket.receive_json()

    assert disconnection.value.code == 4401


def test_session_expires_after_90_idle_days(context, employee):
    context.clock.advance(days=90, seconds=1)

    assert employee.get("/account").status_code == 401


def test_use_extends_the_session(context, employee):
    context.clock.advance(days=60)
    employee.get("/account")
    context.clock.advance(days=60)

    assert employee.get("/account").status_code == 200
