from tests.support.files import create_image
from tests.support.scenario import DEFAULT_HANDOVER


def list_read_paths(case):
    path = f"/cases/{case.id}"
    return [
        path,
        f"{path}/pages/{case.page_id}",
        f"{path}/pages/{case.page_id}?variant=thumbnail",
        f"{path}/attachments",
        f"{path}/attachments/{case.attachment_id}",
        f"{path}/attachments/{case.attachment_id}?variant=thumbnail",
        f"{path}/messages",
        f"{path}/document-requests",
    ]


def find_readers_of_list(case, path):
    return {name for name, reader in case.readers.items() if case.id in reader.get(path).text}


def test_case_and_its_files_exist_only_for_its_parties(client, case):
    expected = {name: 200 if name in case.case_readers else 404 for name in case.readers}
    expected |= {"operator": 403, "anonymous": 401}
    requesters = case.readers | {"anonymous": client}

    for path in list_read_paths(case):
        assert {
            name: requester.get(path).status_code for name, requester in requesters.items()
        } == expected, path


def test_lists_show_the_case_only_to_those_entitled(case):
    firm_list_path = "/firm/cases?status=closed" if case.state == "closed" else "/firm/cases"

    assert find_readers_of_list(case, "/cases") == case.case_readers
    assert find_readers_of_list(case, "/pool") == case.pool_readers
    assert find_readers_of_list(case, firm_list_path) == case.firm_list_readers


def test_outsiders_change_nothing(case):
    path = f"/cases/{case.id}"
    outsider_names = case.readers.keys() - case.case_readers - case.firm_list_readers

    for name in outsider_names:
        outsider = case.readers[name]
        responses = [
            outsider.patch(path, json={"age": 50}),
            outsider.upload(f"{path}/pages", create_image()),
            outsider.upload(f"{path}/attachments", create_image()),
            outsider.delete(f"{path}/pages/{case.page_id}"),
            outsider.delete(f"{path}/attachments/{case.attachment_id}"),
            outsider.post(f"{path}/analyse"),
            outsider.post(f"{path}/handover", json=DEFAULT_HANDOVER),
            outsider.delete(f"{path}/handover"),
            outsider.post(f"{path}/leave-firm"),
            outsider.post(f"{path}/clear-conflict"),
            outsider.post(f"{path}/close", json={"outcome": "no_mandate"}),
            outsider.put(f"{path}/claim-filing", json={"filedDate": "2025-03-07"}),
            outsider.put(f"{path}/read-marker", json={"sequence": 1}),
            outsider.delete(path),
        ]
        assert {response.status_code for response in responses} <= {403, 404}, name
