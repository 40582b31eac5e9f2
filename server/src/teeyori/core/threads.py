import asyncio
from collections.abc import Callable
from concurrent.futures import Executor
from contextvars import copy_context
from typing import TypeVar, TypeVarTuple

Arguments = TypeVarTuple("Arguments")
Result = TypeVar("Result")


async def run_in_executor(
    executor: Executor, function: Callable[[*Arguments], Result], *arguments: *Arguments
) -> Result:
    """Run `function` in `executor` with the caller's context variables, such as the request id."""
    context = copy_context()
    return await asyncio.wrap_future(executor.submit(lambda: context.run(function, *arguments)))
