def get_error(response):
    return response.status_code, response.json()["code"]


def get_field_errors(response):
    assert response.status_code == 422
    return {error["field"]: error["code"] for error in response.json()["fieldErrors"]}


def get_item_ids(response):
    return [item["id"] for item in response.json()["items"]]


def list_paged_ids(reader, path, **parameters):
    """Follow the cursors through pages of one item."""
    response = reader.get(path, params={**parameters, "limit": 1})
    item_ids = get_item_ids(response)
    while cursor := response.json()["nextCursor"]:
        response = reader.get(path, params={**parameters, "limit": 1, "cursor": cursor})
        item_ids += get_item_ids(response)
    return item_ids


def receive_frame(socket, *events):
    """Return the next frame of one of these events, skipping others."""
    while (frame := socket.receive_json())["event"] not in events:
        pass
    return frame
