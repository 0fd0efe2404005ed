def get_error(response):
    return response.status_code, response.json()["code"]


def get_field_errors(response):
    assert response.status_code == 422
    return {error["field"]: error["code"] for error in response.json()["fieldErrors"]}


def get_item_ids(response):
    return [item["id"] for item in response.json()["items"]]


def receive_frame(socket, *events):
    """Return the next frame of one of these events, skipping others."""
    while (frame := socket.receive_json())["event"] not in events:
        pass
    return frame
