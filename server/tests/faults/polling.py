import asyncio
import inspect

from sqlalchemy import text

# Far below the 310 s for which arq locks the job of a killed worker.
RECOVERY_TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.1


async def wait_until(get_value):
    """Return the first truthy result of `get_value`, which may be a coroutine function."""
    async with asyncio.timeout(RECOVERY_TIMEOUT_SECONDS):
        while True:
            result = get_value()
            if value := await result if inspect.isawaitable(result) else result:
                return value
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def wait_for_blocked_statement(resources):
    async def find_blocked_statement():
        async with resources.database.open_transaction() as session:
            return (await session.exec(text("SELECT pid FROM pg_locks WHERE NOT granted"))).first()

    await wait_until(find_blocked_statement)


async def wait_for_log_entry(service, expected_text):
    """Wait until `service` has logged `expected_text` during the current test."""
    await wait_until(lambda: expected_text in service.log_file.read_text())
