from io import BytesIO

import pytest
from PIL import ExifTags, Image

from ambertill.menu import images
from tests.support.menu import encode_image, get_menu, put_photo
from tests.support.responses import read_error, read_field_errors, read_json


def upload_photo(cafe, content):
    return read_json(put_photo(cafe, cafe.latte, content))["photoUrl"]


def load_uploaded_image(cafe, content):
    return Image.open(BytesIO(cafe.server.anonymous.get(upload_photo(cafe, content)).content))


def encode_jpeg_with_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return encode_image("JPEG", size=(40, 20), exif=exif)


@pytest.mark.parametrize(
    ("image_format", "mode"), [("JPEG", "RGB"), ("JPEG", "CMYK"), ("PNG", "P"), ("WEBP", "RGB")]
)
def test_a_photo_is_served_as_webp(cafe, image_format, mode):
    assert load_uploaded_image(cafe, encode_image(image_format, mode=mode)).format == "WEBP"


def test_a_photo_needs_no_token_and_is_cacheable(server, cafe):
    response = server.anonymous.get(upload_photo(cafe, encode_image()))

    assert response.headers["content-type"] == "image/webp"
    assert response.headers["cache-control"] == "public, max-age=31536000, immutable"


def test_a_large_photo_is_shrunk_in_proportion(cafe):
    assert load_uploaded_image(cafe, encode_image("JPEG", size=(3200, 1600))).size == (640, 320)


def test_transparency_is_kept(cafe):
    image = load_uploaded_image(cafe, encode_image(mode="RGBA", color=(255, 0, 0, 0)))

    assert image.getchannel("A").getextrema() == (0, 0)


def test_16_bit_grey_is_scaled_and_not_clipped(cafe):
    image = load_uploaded_image(cafe, encode_image(mode="I;16", color=32768))

    assert image.convert("L").getpixel((0, 0)) == pytest.approx(128, abs=2)


def test_the_exif_orientation_is_applied(cafe):
    content = encode_jpeg_with_exif(ExifTags.Base.Orientation, 6)

    assert load_uploaded_image(cafe, content).size == (20, 40)


@pytest.mark.parametrize(
    ("image_format", "mode"), [("JPEG", "CMYK"), ("PNG", "P"), ("WEBP", "RGB")]
)
def test_the_exif_orientation_is_applied_to_a_shrunk_photo(cafe, image_format, mode):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    content = encode_image(image_format, mode=mode, size=(1280, 640), exif=exif)

    assert load_uploaded_image(cafe, content).size == (320, 640)


def test_metadata_is_removed(cafe):
    content = encode_jpeg_with_exif(ExifTags.Base.Artist, "Mara Okafor")

    assert dict(load_uploaded_image(cafe, content).getexif()) == {}


@pytest.mark.parametrize(
    "content",
    [b"", b"name,price\n", encode_image("TIFF"), encode_image("JPEG", size=(400, 400))[:700]],
    ids=["empty", "text", "tiff", "truncated"],
)
def test_an_unreadable_file_is_refused_and_the_photo_stays(cafe, content):
    photo_url = upload_photo(cafe, encode_image())

    assert read_field_errors(put_photo(cafe, cafe.latte, content)) == {"file": "invalid_image"}
    assert get_menu(cafe)["items"][0]["photoUrl"] == photo_url


@pytest.mark.parametrize(("image_format", "limit"), [("JPEG", 50), ("PNG", 16)])
def test_too_many_pixels_are_refused_with_the_limit(cafe, image_format, limit):
    content = encode_image(image_format, size=(10_000, limit * 100 + 1), mode="L", color=0)

    error = put_photo(cafe, cafe.latte, content).json()["fields"]["file"]

    assert (error["code"], error["params"]) == ("too_many_pixels", {"limit": limit})


def test_a_phone_photo_with_a_second_picture_is_accepted_as_a_jpeg(cafe):
    depth_map = Image.new("L", (8, 8))
    options = {"save_all": True, "append_images": [depth_map]}
    content = encode_image("MPO", size=(5712, 4284), mode="L", color=0, **options)

    assert load_uploaded_image(cafe, content).size == (640, 480)


def test_more_than_10_megabytes_are_refused(cafe):
    response = put_photo(cafe, cafe.latte, bytes(10 * 1024 * 1024 + 1))

    assert read_error(response) == (413, "payload_too_large")


def test_a_new_photo_has_a_new_url_and_deletes_the_previous_one(server, cafe):
    urls = [upload_photo(cafe, encode_image()), upload_photo(cafe, encode_image())]

    assert [server.anonymous.get(url).status_code for url in urls] == [404, 200]


def test_a_removed_photo_is_deleted(server, cafe):
    photo_url = upload_photo(cafe, encode_image())

    item = read_json(cafe.owner.delete(f"/menu-items/{cafe.latte.id}/photo"))

    assert item["photoUrl"] is None
    assert server.anonymous.get(photo_url).status_code == 404


def test_a_duplicate_keeps_its_photo_when_the_original_is_deleted(server, cafe):
    upload_photo(cafe, encode_image())
    copy = read_json(cafe.owner.post(f"/menu-items/{cafe.latte.id}/duplicate", {"name": "Mocha"}))

    cafe.owner.delete(f"/menu-items/{cafe.latte.id}")

    assert server.anonymous.get(copy["photoUrl"]).status_code == 200


def test_a_photo_is_decoded_outside_the_api_process(cafe, monkeypatch):
    content = encode_image()
    monkeypatch.delattr(Image, "open")

    assert put_photo(cafe, cafe.latte, content).status_code == 200


def test_a_converter_that_dies_gives_an_error_to_retry(cafe, monkeypatch):
    monkeypatch.setattr(images, "CONVERTER_COMMAND", ["false"])

    assert read_error(put_photo(cafe, cafe.latte, encode_image())) == (503, "server_busy")
