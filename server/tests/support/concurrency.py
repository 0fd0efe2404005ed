import threading
from concurrent.futures import ThreadPoolExecutor


def run_concurrently(actions):
    """Start all actions at the same moment and return their results in order."""
    barrier = threading.Barrier(len(actions))

    def run_action(action):
        barrier.wait()
        return action()

    with ThreadPoolExecutor(len(actions)) as executor:
        return list(executor.map(run_action, actions))
