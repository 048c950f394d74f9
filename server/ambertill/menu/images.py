"""Checks an uploaded image and re-encodes it, so that no uploaded byte is ever served."""

import sys
from pathlib import Path
from typing import IO

from anyio import CapacityLimiter, run_process

from ambertill.errors import InvalidFieldError, ServerBusyError
from ambertill.menu.image_exit_codes import ExitCode

CONVERTER_COMMAND = [sys.executable, "-m", "ambertill.menu.image_converter"]
SERVER_DIRECTORY = Path(__file__).parents[2]

# One converter at a time bounds the memory that a burst of uploads takes.
converter_limiter = CapacityLimiter(1)


async def encode_photo(upload: IO[bytes]) -> bytes:
    """Return the file `upload` as a small WebP image."""
    async with converter_limiter:
        result = await run_process(
            CONVERTER_COMMAND, cwd=SERVER_DIRECTORY, stdin=upload, stderr=None, check=False
        )
    if result.returncode == ExitCode.TOO_MANY_PIXELS:
        limit = int(result.stdout)
        message = f"file exceeds the limit of {limit} megapixels"
        raise InvalidFieldError("file", "too_many_pixels", message, limit=limit)
    if result.returncode == ExitCode.INVALID_IMAGE:
        message = "file is not a readable JPEG, PNG or WebP image"
        raise InvalidFieldError("file", "invalid_image", message)
    if result.returncode != 0:
        raise ServerBusyError
    return result.stdout
