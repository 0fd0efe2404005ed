"""Fixtures for tests that run the production entries as processes."""

import pytest

from benchmarks.processes import build_environment
from dev.smtp_server import run_smtp_server
from dreiwochen.core.clock import get_system_time


@pytest.fixture
def use_system_time(context):
    context.clock.now = get_system_time()


@pytest.fixture
def smtp_server():
    with run_smtp_server() as server:
        yield server


@pytest.fixture
def environment(context, smtp_server):
    return build_environment(context.settings, smtp_server.port)


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "log"
