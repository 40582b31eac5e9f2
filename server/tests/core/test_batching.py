import asyncio
from concurrent.futures import ThreadPoolExecutor
from threading import Event
from unittest.mock import Mock

from teeyori.core.batching import BatchProcessor
from tests.support.waiting import TIMEOUT_SECONDS


def double_numbers(numbers):
    return [2 * number for number in numbers]


def submit_while_busy(function, items, *, max_batch_size=10, canceled_index=None):
    """Submit `items` while the only thread is occupied, and return each result or exception."""

    async def submit_items(executor):
        are_items_submitted = Event()
        executor.submit(are_items_submitted.wait, TIMEOUT_SECONDS)
        processor = BatchProcessor(executor, function, max_batch_size)
        futures = [processor.submit_item(item) for item in items]
        if canceled_index is not None:
            futures.pop(canceled_index).cancel()
            # The cancellation reaches the thread's future in the next iteration of the loop.
            await asyncio.sleep(0)
        are_items_submitted.set()
        async with asyncio.timeout(TIMEOUT_SECONDS):
            return await asyncio.gather(*futures, return_exceptions=True)

    with ThreadPoolExecutor(1) as executor:
        return asyncio.run(submit_items(executor))


def test_each_caller_gets_the_result_of_its_item():
    assert submit_while_busy(double_numbers, [1, 2, 3]) == [2, 4, 6]


def test_waiting_items_are_batched_in_order_up_to_the_maximum_size():
    function = Mock(side_effect=double_numbers)

    submit_while_busy(function, [1, 2, 3, 4, 5], max_batch_size=2)

    assert [call.args[0] for call in function.call_args_list] == [[1, 2], [3, 4], [5]]


def test_exception_reaches_only_the_callers_of_its_batch():
    error = RuntimeError()

    results = submit_while_busy(Mock(side_effect=[error, [6]]), [1, 2, 3], max_batch_size=2)

    assert results == [error, error, 6]


def test_canceled_caller_does_not_affect_the_others():
    assert submit_while_busy(double_numbers, [1, 2, 3], canceled_index=0) == [4, 6]
