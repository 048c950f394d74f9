"""Password hashing with Argon2id, off the event loop."""

import asyncio
from concurrent.futures import ThreadPoolExecutor

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

# One of OWASP's settings. A thread keeps its 9 MiB after a hash, so each worker has only one.
hasher = PasswordHasher(time_cost=4, memory_cost=9 * 1024, parallelism=1)
executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="argon2")


async def hash_password(password: str) -> str:
    return await asyncio.get_running_loop().run_in_executor(executor, hasher.hash, password)


async def verify_password(password_hash: str | None, password: str) -> bool:
    """Check `password`. With no `password_hash` it fails, after the same amount of work."""
    if password_hash is None:
        await hash_password(password)
        return False
    try:
        return await asyncio.get_running_loop().run_in_executor(
            executor, hasher.verify, password_hash, password
        )
    except VerifyMismatchError:
        return False
