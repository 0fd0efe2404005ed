from tests.support.files import create_image

OVERSIZED_TEXT = "x" * 70_000


def test_oversized_json_is_refused_before_authentication(client):
    assert client.post("/auth/code", json={"email": OVERSIZED_TEXT}).status_code == 413


def test_oversized_json_without_a_content_length_is_refused(client):
    assert client.post("/auth/code", content=iter([OVERSIZED_TEXT.encode()])).status_code == 413


def test_large_upload_without_a_session_gets_401(scenario, employee, client):
    path = f"/cases/{scenario.create_draft_case(employee)}/attachments"

    response = client.post(path, files={"file": create_image() + OVERSIZED_TEXT.encode()})

    assert response.status_code == 401
