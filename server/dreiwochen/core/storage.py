"""Encrypted files, in one directory per case.

A file is one format-version byte, a 12-byte nonce and the AES-256-GCM ciphertext. The case id and the
file name are authenticated with it, so a file that is moved to another case does not decrypt.
"""

import os
import shutil
from contextlib import suppress
from pathlib import Path
from uuid import UUID, uuid4

from cryptography.hazmat.primitives.ciphers.aead import AESGCM

from dreiwochen.core.errors import NotFoundError, UnavailableError

FORMAT_VERSION = b"\x01"
NONCE_LENGTH = 12
CASE_DIRECTORY_PATTERN = "-".join("[0-9a-f]" * length for length in (8, 4, 4, 4, 12))


class StorageUnavailableError(UnavailableError):
    code = "storage_unavailable"


class FileStorage:
    def __init__(self, directory: Path, key: bytes) -> None:
        self.directory = directory
        self._cipher = AESGCM(key)

    def get_case_directory(self, case_id: UUID) -> Path:
        return self.directory / str(case_id)

    def list_case_ids(self) -> list[UUID]:
        return [UUID(path.name) for path in self.directory.glob(CASE_DIRECTORY_PATTERN)]

    def write_file(self, case_id: UUID, name: str, content: bytes) -> None:
        """Store the file durably; a reader sees all of it or none."""
        nonce = os.urandom(NONCE_LENGTH)
        ciphertext = self._cipher.encrypt(nonce, content, f"{case_id}/{name}".encode())
        case_directory = self.get_case_directory(case_id)
        temporary_path = case_directory / f"{uuid4()}.partial"
        try:
            case_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
            with temporary_path.open("wb") as file:
                file.writelines([FORMAT_VERSION, nonce, ciphertext])
                file.flush()
                os.fsync(file.fileno())
            temporary_path.replace(case_directory / name)
            _sync_directory(case_directory)
        except OSError as error:
            # On a full disk, each retry of the upload would leave another fragment.
            with suppress(OSError):
                temporary_path.unlink()
            raise StorageUnavailableError(f"cannot write to storage: {error.strerror}") from error

    def read_file(self, case_id: UUID, name: str) -> bytes:
        try:
            stored = memoryview((self.get_case_directory(case_id) / name).read_bytes())
        except FileNotFoundError as error:
            raise NotFoundError(f"file {name} of case {case_id} does not exist") from error
        nonce, ciphertext = stored[1 : 1 + NONCE_LENGTH], stored[1 + NONCE_LENGTH :]
        return self._cipher.decrypt(nonce, ciphertext, f"{case_id}/{name}".encode())

    def delete_file(self, case_id: UUID, name: str) -> None:
        (self.get_case_directory(case_id) / name).unlink(missing_ok=True)

    def delete_case_files(self, case_id: UUID) -> None:
        with suppress(FileNotFoundError):
            shutil.rmtree(self.get_case_directory(case_id))


def _sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
