"""Checks an uploaded image and re-encodes it, so that no uploaded byte is ever served."""

import sys
from typing import IO

from anyio import CapacityLimiter, run_process

from ambertill.errors import InvalidFieldError, ServerBusyError
from ambertill.menu import image_converter
from ambertill.menu.image_converter import (
    INVALID_IMAGE_EXIT_CODE,
    MAX_MEGAPIXELS,
    TOO_MANY_PIXELS_EXIT_CODE,
)

# -P keeps this package's modules off the converter's import path.
CONVERTER_COMMAND = [sys.executable, "-P", image_converter.__file__]

# One converter at a time bounds the memory that a burst of uploads takes.
converter_limiter = CapacityLimiter(1)


async def encode_photo(upload: IO[bytes]) -> bytes:
    """Return the file `upload` as a small WebP image."""
    async with converter_limiter:
        result = await run_process(CONVERTER_COMMAND, stdin=upload, stderr=None, check=False)
    if result.returncode == TOO_MANY_PIXELS_EXIT_CODE:
        message = f"file exceeds the limit of {MAX_MEGAPIXELS} megapixels"
        raise InvalidFieldError("file", "too_many_pixels", message, limit=MAX_MEGAPIXELS)
    if result.returncode == INVALID_IMAGE_EXIT_CODE:
        message = "file is not a readable JPEG, PNG or WebP image"
        raise InvalidFieldError("file", "invalid_image", message)
    if result.returncode != 0:
        raise ServerBusyError
    return result.stdout
