"""A program that reads an image from standard input and writes it as a small WebP image.

Decoding a large image takes hundreds of megabytes, so the API runs it as a process of its own.
"""

import sys
from io import BytesIO
from typing import IO

from PIL import Image, ImageOps
from PIL.JpegImagePlugin import JpegImageFile
from PIL.PngImagePlugin import PngImageFile
from PIL.WebPImagePlugin import WebPImageFile

from ambertill.menu.image_exit_codes import ExitCode

# Importing the plugins by name spares Pillow from loading all of its others.
ACCEPTED_FORMATS = (JpegImageFile.format, PngImageFile.format, WebPImageFile.format)
# Only JPEG can be decoded at a reduced size.
MAX_JPEG_MEGAPIXELS = 50
MAX_OTHER_MEGAPIXELS = 16
MAX_SIDE_PIXELS = 640
WEBP_QUALITY = 82


class TooManyPixelsError(Exception):
    """Its argument is the limit, in megapixels."""


def check_pixel_count(image: Image.Image) -> None:
    limit = MAX_JPEG_MEGAPIXELS if isinstance(image, JpegImageFile) else MAX_OTHER_MEGAPIXELS
    if image.width * image.height > limit * 1_000_000:
        raise TooManyPixelsError(limit)


def shrink_image(image: Image.Image) -> Image.Image:
    """Return `image` upright, within MAX_SIDE_PIXELS, as RGB or RGBA."""
    image.draft("RGB", (2 * MAX_SIDE_PIXELS, 2 * MAX_SIDE_PIXELS))
    if image.mode == "I;16":
        # `convert` clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 256)
    mode = "RGBA" if image.has_transparency_data else "RGB"
    if image.mode != mode:
        image = image.convert(mode)
    image.thumbnail((MAX_SIDE_PIXELS, MAX_SIDE_PIXELS), Image.Resampling.LANCZOS)
    ImageOps.exif_transpose(image, in_place=True)
    return image


def convert_to_webp(file: IO[bytes]) -> bytes:
    """Return the image in `file` with its transparency and without its metadata."""
    image = Image.open(file, formats=ACCEPTED_FORMATS)
    check_pixel_count(image)
    output = BytesIO()
    shrink_image(image).save(output, "WEBP", quality=WEBP_QUALITY)
    return output.getvalue()


def main() -> None:
    # Pillow's own limit is higher, and would fail before `check_pixel_count` can name ours.
    Image.MAX_IMAGE_PIXELS = None
    try:
        content = convert_to_webp(sys.stdin.buffer)
    except TooManyPixelsError as error:
        print(error)
        sys.exit(ExitCode.TOO_MANY_PIXELS)
    # Pillow's decoders report damaged data with many exception types.
    except Exception:
        sys.exit(ExitCode.INVALID_IMAGE)
    sys.stdout.buffer.write(content)


if __name__ == "__main__":
    main()
