"""How the image converter refuses an image. It is apart, so that the API never loads Pillow."""

from enum import IntEnum


class ExitCode(IntEnum):
    INVALID_IMAGE = 3
    # Standard output holds the limit, in megapixels.
    TOO_MANY_PIXELS = 4
