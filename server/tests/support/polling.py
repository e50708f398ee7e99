import asyncio

# Generous, because it only bounds how long a failing test takes.
TIMEOUT_SECONDS = 60
_POLL_INTERVAL_SECONDS = 0.02


async def wait_until(condition):
    """Poll the async function `condition` until it returns a true value."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if await condition():
                return
            await asyncio.sleep(_POLL_INTERVAL_SECONDS)
