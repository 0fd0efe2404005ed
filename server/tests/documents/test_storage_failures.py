import errno
import os
from contextlib import contextmanager
from unittest.mock import patch
from uuid import uuid4

import pytest

from tests.support.files import create_pdf
from tests.support.responses import get_error, get_item_ids

PDF = create_pdf()


@contextmanager
def fill_disk():
    """One more file fits. Each file takes two calls of fsync, the second for its directory."""
    with patch.object(os, "fsync", side_effect=[None, None, OSError(errno.ENOSPC, "No space left")]):
        yield


@pytest.fixture
def case_id(scenario, employee):
    return scenario.create_draft_case(employee)


@pytest.fixture(params=["pages", "attachments"])
def upload_path(request, case_id):
    return f"/cases/{case_id}/{request.param}"


def count_files(owner):
    return owner.get("/account/export/size").json()["fileCount"]


def test_failed_write_gets_503_and_adds_nothing(employee, upload_path):
    with fill_disk():
        response = employee.upload(upload_path, PDF)

    assert get_error(response) == (503, "storage_unavailable")
    assert count_files(employee) == 1


def test_upload_repeated_after_a_failed_write_is_stored_whole(employee, upload_path):
    upload_id = uuid4()
    with fill_disk():
        employee.upload(upload_path, PDF, upload_id=upload_id)

    employee.upload(upload_path, PDF, upload_id=upload_id).raise_for_status()

    assert employee.get(f"{upload_path}/{upload_id}?variant=thumbnail").status_code == 200


def test_failed_write_leaves_no_fragment(context, employee, case_id):
    with fill_disk():
        employee.upload(f"/cases/{case_id}/pages", PDF)

    assert list(context.storage.directory.glob("*/*.partial")) == []


def test_second_handover_that_cannot_copy_the_pages_creates_no_case(scenario, employee, lawyer):
    case_id = scenario.create_closed_case(employee, lawyer, "no_mandate")

    with fill_disk():
        response = scenario.hand_over_case(employee, case_id)

    assert get_error(response) == (503, "storage_unavailable")
    assert get_item_ids(employee.get("/cases")) == [case_id]
