"""Checks an uploaded image and re-encodes it, so that no uploaded byte is ever served."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO

from PIL import Image, ImageOps

from ambertill.errors import InvalidFieldError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_MEGAPIXELS = 50
MAX_SIDE_PIXELS = 640
WEBP_QUALITY = 82

# Each copy of an image of the largest size takes 200 MB, so one image is processed at a time.
executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="images")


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


def convert_to_webp(upload: bytes) -> bytes:
    try:
        image = shrink_image(Image.open(BytesIO(upload), formats=ACCEPTED_FORMATS))
    except Image.DecompressionBombError as error:
        message = f"file exceeds the limit of {MAX_MEGAPIXELS} megapixels"
        raise InvalidFieldError("file", "too_many_pixels", message, limit=MAX_MEGAPIXELS) from error
    # Pillow's decoders report damaged data with many exception types.
    except Exception as error:
        message = "file is not a readable JPEG, PNG or WebP image"
        raise InvalidFieldError("file", "invalid_image", message) from error
    output = BytesIO()
    image.save(output, "WEBP", quality=WEBP_QUALITY)
    return output.getvalue()


async def encode_photo(upload: bytes) -> bytes:
    """Return `upload` as a small WebP image with its transparency and without its metadata."""
    return await asyncio.get_running_loop().run_in_executor(executor, convert_to_webp, upload)
