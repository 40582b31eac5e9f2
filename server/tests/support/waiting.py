import time
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

TIMEOUT_SECONDS = 20
POLL_INTERVAL_SECONDS = 0.005


def wait_until(condition, description, timeout_seconds=TIMEOUT_SECONDS):
    """Poll `condition` and return its first truthy result."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"waited {timeout_seconds} seconds for {description}")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


def run_simultaneously(functions):
    """Start each of `functions` at the same moment in its own thread, and return the results."""
    barrier = Barrier(len(functions), timeout=TIMEOUT_SECONDS)

    def run(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run, functions))
