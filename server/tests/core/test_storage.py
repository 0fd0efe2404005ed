import shutil
from uuid import uuid4

import pytest
from cryptography.exceptions import InvalidTag

from dreiwochen.core.storage import FileStorage

CASE_ID = uuid4()
CONTENT = "Kündigung Ihres Arbeitsverhältnisses".encode()


@pytest.fixture
def storage(tmp_path):
    storage = FileStorage(tmp_path, key=b"k" * 32)
    storage.write_file(CASE_ID, "page", CONTENT)
    return storage


def test_file_is_read_back(storage):
    assert storage.read_file(CASE_ID, "page") == CONTENT


def test_disk_holds_no_plain_text(storage, tmp_path):
    assert b"Ihres" not in (tmp_path / str(CASE_ID) / "page").read_bytes()


def test_another_key_cannot_read_the_file(storage):
    with pytest.raises(InvalidTag):
        FileStorage(storage.directory, key=b"x" * 32).read_file(CASE_ID, "page")


def test_file_moved_to_another_case_does_not_decrypt(storage, tmp_path):
    other_case_id = uuid4()
    shutil.copytree(tmp_path / str(CASE_ID), tmp_path / str(other_case_id))

    with pytest.raises(InvalidTag):
        storage.read_file(other_case_id, "page")
