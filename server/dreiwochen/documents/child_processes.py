"""Runs each task in a child process with limited memory and CPU time.

A small file can expand without bound, and its decoder cannot be interrupted. Only the child is lost then.
"""

import multiprocessing
import os
import resource
import signal
import sys
from collections.abc import Callable, Iterable, Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager, suppress
from functools import partial
from multiprocessing.connection import Connection
from pathlib import Path
from typing import TypeVar

import structlog

from dreiwochen.core.errors import ApplicationError, FileTooLargeError
from dreiwochen.core.logs import configure_logging

Result = TypeVar("Result")

MAX_MEMORY_BYTES = 272 * 2**20
# CPU time, because elapsed time would count the wait for a core on a busy machine.
MAX_DECODING_SECONDS = 1.5
MAX_CHILD_COUNT = min(3, os.cpu_count() or 1)

# Children are forked from a small server process, because forking the threaded API is unsafe.
_processes = multiprocessing.get_context("forkserver")
# Each child imports the parent's main script again, which in production imports uvicorn.
_processes.set_forkserver_preload(["dreiwochen.documents.renditions", "uvicorn"])
_executor = ThreadPoolExecutor(MAX_CHILD_COUNT)

logger = structlog.get_logger()


def run_tasks(tasks: Iterable[Callable[[], Result]], limit_error: type[FileTooLargeError]) -> list[Result]:
    """Return the results in order. Raise a task's ApplicationError, or limit_error if it exceeded a limit."""
    return list(_executor.map(partial(_run_task, limit_error=limit_error), tasks))


@contextmanager
def limit_decoding_time() -> Iterator[None]:
    """Terminate the process with SIGPROF after MAX_DECODING_SECONDS. For use inside a task only."""
    set_remaining_time(MAX_DECODING_SECONDS)
    try:
        yield
    finally:
        set_remaining_time(0)


def set_remaining_time(seconds: float) -> None:
    """0 removes the limit."""
    signal.setitimer(signal.ITIMER_PROF, seconds)


def _run_task(task: Callable[[], Result], limit_error: type[FileTooLargeError]) -> Result:
    receiver, sender = _processes.Pipe(duplex=False)
    process = _processes.Process(target=_send_result, args=(sender, task))
    with receiver:
        with sender:
            process.start()
        try:
            result: Result | Exception = receiver.recv()
        except EOFError as error:
            raise limit_error(f"decoding exceeded its CPU time or {MAX_MEMORY_BYTES} bytes") from error
        finally:
            process.join()
    if isinstance(result, Exception):
        raise result
    return result


def _send_result(sender: Connection, task: Callable[[], object]) -> None:
    # A core dump would write the letter to disk unencrypted.
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    # macOS does not support this limit.
    if sys.platform == "linux":
        max_data_bytes = _read_data_segment_bytes() + MAX_MEMORY_BYTES
        resource.setrlimit(resource.RLIMIT_DATA, (max_data_bytes, max_data_bytes))
    try:
        # The parent takes a missing result as an exceeded limit.
        with suppress(MemoryError):
            sender.send(task())
    except ApplicationError as error:
        sender.send(error)
    except Exception:
        # Left uncaught, it would count as an exceeded limit, and multiprocessing would print its message.
        configure_logging()
        logger.exception("decoding_failed")
        sender.send(RuntimeError("the task raised an unexpected exception in its child process"))


def _read_data_segment_bytes() -> int:
    """What the process uses before the task, which depends on the imports of the parent's main script."""
    return int(Path("/proc/self/statm").read_text().split()[5]) * resource.getpagesize()
