import asyncio
from collections.abc import Callable, Sequence
from concurrent.futures import Executor, Future
from contextlib import suppress
from queue import Empty, SimpleQueue
from typing import Generic, TypeVar

Item = TypeVar("Item")
Result = TypeVar("Result")


class BatchProcessor(Generic[Item, Result]):
    """Passes the items that arrive while `executor` is busy to one call of `function`.

    No item waits for a batch to fill. `function` returns one result for each item, in order.
    """

    def __init__(
        self,
        executor: Executor,
        function: Callable[[list[Item]], Sequence[Result]],
        max_batch_size: int,
    ) -> None:
        self._executor = executor
        self._function = function
        self._max_batch_size = max_batch_size
        self._queue: SimpleQueue[tuple[Item, Future[Result]]] = SimpleQueue()

    def submit_item(self, item: Item) -> asyncio.Future[Result]:
        future: Future[Result] = Future()
        self._queue.put((item, future))
        # If an earlier call takes this item, this one takes later items or finds none.
        self._executor.submit(self._process_batch)
        return asyncio.wrap_future(future)

    def _process_batch(self) -> None:
        items_by_future = self._take_batch()
        if not items_by_future:
            return
        try:
            results = self._function(list(items_by_future.values()))
        except Exception as error:  # noqa: BLE001 (raised again in each caller)
            for future in items_by_future:
                future.set_exception(error)
        else:
            for future, result in zip(items_by_future, results, strict=True):
                future.set_result(result)

    def _take_batch(self) -> dict[Future[Result], Item]:
        items_by_future: dict[Future[Result], Item] = {}
        with suppress(Empty):
            while len(items_by_future) < self._max_batch_size:
                item, future = self._queue.get_nowait()
                if future.set_running_or_notify_cancel():
                    items_by_future[future] = item
        return items_by_future
