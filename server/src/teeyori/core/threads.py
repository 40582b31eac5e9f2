import asyncio
from collections.abc import Callable
from concurrent.futures import Executor, ThreadPoolExecutor
from contextvars import copy_context
from functools import cache
from typing import TypeVar, TypeVarTuple

Arguments = TypeVarTuple("Arguments")
Result = TypeVar("Result")

# SQLite runs inside this process, so further threads would only compete for its cores and the GIL.
THREAD_COUNTS_BY_DIALECT = {"sqlite": 1, "postgresql": 4}


@cache
def get_database_executor(executor_name: str, dialect_name: str) -> Executor:
    """Return the threads of one kind of database work, separate from those of HTTP requests."""
    return ThreadPoolExecutor(THREAD_COUNTS_BY_DIALECT[dialect_name], executor_name)


async def run_in_executor(
    executor: Executor, function: Callable[[*Arguments], Result], *arguments: *Arguments
) -> Result:
    """Run `function` in `executor` with the caller's context variables, such as the request id."""
    context = copy_context()
    return await asyncio.wrap_future(executor.submit(lambda: context.run(function, *arguments)))
