import json
from itertools import product
from uuid import uuid4

import pytest
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st

from dev.context import SERVER_DIRECTORY
from tests.support.files import create_image, create_pdf
from tests.support.responses import receive_frame
from tests.system.schema_strategies import EDGE_TEXTS, build_strategy, replace_one_field, texts

DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text(encoding="utf-8"))
OPERATIONS = [
    pytest.param(method, path, operation, id=operation["operationId"])
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
]
FILES = [create_image(), create_image("PNG"), create_pdf()]


def encode_text(value):
    """A URL or a multipart header cannot hold a lone surrogate."""
    return str(value).encode(errors="replace").decode()


def draw_parameters(data, operation, location, known_values):
    return {
        parameter["name"]: known_values.get(parameter["name"])
        or encode_text(data.draw(build_strategy(parameter["schema"], DOCUMENT)))
        for parameter in operation.get("parameters", [])
        if parameter["in"] == location and (parameter["required"] or data.draw(st.booleans()))
    }


def draw_body_options(data, operation):
    content = operation.get("requestBody", {}).get("content", {})
    if "multipart/form-data" in content:
        file = data.draw(st.sampled_from(FILES))
        prefix = file[: data.draw(st.just(len(file)) | st.integers(0, len(file)))]
        return {"files": {"file": (encode_text(data.draw(texts))[:200], prefix)}}
    if "application/json" in content:
        bodies = build_strategy(content["application/json"]["schema"], DOCUMENT)
        body = data.draw(bodies | replace_one_field(bodies))
        return {"content": json.dumps(body), "headers": {"Content-Type": "application/json"}}
    return {}


@pytest.mark.parametrize(("method", "path", "operation"), OPERATIONS)
def test_route_never_fails_with_a_server_error(scenario, employee, lawyer, method, path, operation):
    case_ids = [scenario.create_analysed_case(employee), scenario.create_accepted_case(employee, lawyer)]

    @settings(
        max_examples=25,
        derandomize=True,
        database=None,
        deadline=None,
        # Requests change the database, so an example cannot be replayed for shrinking.
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(st.data())
    def send_request(data):
        user = data.draw(st.sampled_from([employee, employee, lawyer]))
        path_values = draw_parameters(
            data, operation, "path", {"case_id": data.draw(st.sampled_from(case_ids))}
        )
        query = draw_parameters(data, operation, "query", {})

        response = user.request(
            method, path.format(**path_values), params=query, **draw_body_options(data, operation)
        )

        assert response.status_code < 500

    send_request()


def test_socket_answers_a_message_with_any_text_in_any_field(scenario, employee, lawyer):
    frame = {"event": "message:send", "caseId": scenario.create_accepted_case(employee, lawyer), "body": "x"}
    answers = set()

    with employee.open_socket() as socket:
        for field, text in product(("id", "caseId", "kind", "body", "attachmentId"), EDGE_TEXTS):
            socket.send_text(json.dumps({"id": str(uuid4()), **frame, field: text}))
            answer = receive_frame(socket, "message:ack", "message:rejected")
            answers.add(answer["error"]["code"] if "error" in answer else "stored")

    assert answers == {"stored", "invalid_input"}
