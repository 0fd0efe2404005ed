import threading
from concurrent.futures import ThreadPoolExecutor

from benchmarks.processes import wait_until


def run_concurrently(actions):
    """Start all actions at the same moment and return their results in order."""
    barrier = threading.Barrier(len(actions))

    def run_action(action):
        barrier.wait()
        return action()

    with ThreadPoolExecutor(len(actions)) as executor:
        return list(executor.map(run_action, actions))


def wait_until_blocked(connection):
    """Return once another connection to the database waits for a lock."""
    query = "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
    wait_until(lambda: connection.execute(query).rowcount)
