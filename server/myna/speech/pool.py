"""The threads on which recognition and synthesis run, off the event loop."""

import asyncio
from collections.abc import Callable, Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from typing import TypeVar, TypeVarTuple

from myna.speech.errors import SpeechBusyError

# A thread keeps up with about this many live streams, or scores this many clips in two seconds.
SLOTS_PER_THREAD = 8
RETRY_AFTER_SECONDS = 1

ResultT = TypeVar("ResultT")
ArgumentsT = TypeVarTuple("ArgumentsT")


class SpeechPool:
    def __init__(self, thread_count: int) -> None:
        self._executor = ThreadPoolExecutor(thread_count, thread_name_prefix="speech")
        self.slot_count = thread_count * SLOTS_PER_THREAD
        self._reserved_slot_count = 0

    @contextmanager
    def reserve_slot(self) -> Iterator[None]:
        """Admit one request or live utterance, or raise SpeechBusyError."""
        if self._reserved_slot_count >= self.slot_count:
            raise SpeechBusyError(
                f"all slot_count={self.slot_count} speech slots are reserved",
                retry_after_seconds=RETRY_AFTER_SECONDS,
            )
        self._reserved_slot_count += 1
        try:
            yield
        finally:
            self._reserved_slot_count -= 1

    async def run_in_reserved_slot(
        self, function: Callable[[*ArgumentsT], ResultT], *arguments: *ArgumentsT
    ) -> ResultT:
        loop = asyncio.get_running_loop()
        return await loop.run_in_executor(self._executor, function, *arguments)

    async def run_task(
        self, function: Callable[[*ArgumentsT], ResultT], *arguments: *ArgumentsT
    ) -> ResultT:
        with self.reserve_slot():
            return await self.run_in_reserved_slot(function, *arguments)

    def close(self) -> None:
        self._executor.shutdown(wait=False, cancel_futures=True)
