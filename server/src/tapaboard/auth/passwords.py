"""Password hashing."""

import asyncio
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

from tapaboard.fields import MAX_PASSWORD_BYTES

_crypt_context = CryptContext(schemes=["bcrypt"])
# Two threads, so that a burst of sign-ins leaves CPU time for scans.
_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="bcrypt")


async def hash_password(password: str) -> str:
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(_executor, _crypt_context.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """A `password_hash` of None takes as long as a mismatch, so timing reveals no account."""
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        return False
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(_executor, _crypt_context.verify, password, password_hash)
