import time
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

TIMEOUT_SECONDS = 20
POLL_INTERVAL_SECONDS = 0.005


def wait_until(condition, description):
    """Poll `condition` and return its first truthy result."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"waited {TIMEOUT_SECONDS} seconds for {description}")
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
