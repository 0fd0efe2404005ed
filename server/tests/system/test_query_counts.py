import pytest
from sqlalchemy import event

from tests.support.files import create_image


def count_queries(context, reader, path):
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(context.database.engine, "before_cursor_execute", record_statement)
    reader.get(path).raise_for_status()
    event.remove(context.database.engine, "before_cursor_execute", record_statement)
    return len(statements)


@pytest.mark.parametrize(
    ("role", "path"),
    [
        ("employee", "/cases"),
        ("employee", "/cases/{case_id}/messages"),
        ("employee", "/cases/{case_id}/attachments"),
        ("employee", "/cases/{case_id}/document-requests"),
        ("lawyer", "/pool"),
        ("lawyer", "/firm/cases"),
    ],
)
def test_query_count_does_not_grow_with_the_list(context, scenario, employee, lawyer, role, path):
    case_id = scenario.create_accepted_case(employee, lawyer)
    reader = employee if role == "employee" else lawyer
    query_counts = []

    for _ in range(2):
        scenario.create_pooled_case(employee)
        scenario.create_accepted_case(employee, lawyer)
        attachment_id = lawyer.upload(f"/cases/{case_id}/attachments", create_image()).json()["id"]
        scenario.send_message(lawyer, case_id, kind="document_request", attachment_id=attachment_id)
        query_counts.append(count_queries(context, reader, path.format(case_id=case_id)))

    assert query_counts[0] == query_counts[1]
