"""A program that reads an image from standard input and writes it as a small WebP image.

Decoding 50 megapixels takes hundreds of megabytes, so the API runs it as a process of its own.
"""

import sys
from io import BytesIO
from typing import IO

from PIL import Image, ImageOps
from PIL.JpegImagePlugin import JpegImageFile
from PIL.PngImagePlugin import PngImageFile
from PIL.WebPImagePlugin import WebPImageFile

# Importing the plugins by name spares Pillow from loading all of its others.
ACCEPTED_FORMATS = (JpegImageFile.format, PngImageFile.format, WebPImageFile.format)
MAX_MEGAPIXELS = 50
MAX_SIDE_PIXELS = 640
WEBP_QUALITY = 82

INVALID_IMAGE_EXIT_CODE = 3
TOO_MANY_PIXELS_EXIT_CODE = 4


def shrink_image(image: Image.Image) -> Image.Image:
    """Return `image` upright, within MAX_SIDE_PIXELS, as RGB or RGBA."""
    if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
        raise Image.DecompressionBombError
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
    output = BytesIO()
    image = shrink_image(Image.open(file, formats=ACCEPTED_FORMATS))
    image.save(output, "WEBP", quality=WEBP_QUALITY)
    return output.getvalue()


def main() -> None:
    try:
        content = convert_to_webp(sys.stdin.buffer)
    except Image.DecompressionBombError:
        sys.exit(TOO_MANY_PIXELS_EXIT_CODE)
    # Pillow's decoders report damaged data with many exception types.
    except Exception:
        sys.exit(INVALID_IMAGE_EXIT_CODE)
    sys.stdout.buffer.write(content)


if __name__ == "__main__":
    main()
