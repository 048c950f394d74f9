from io import BytesIO

from PIL import Image

from tests.support.responses import read_json


def encode_image(image_format="PNG", size=(8, 8), mode="RGB", color="red", **save_options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **save_options)
    return output.getvalue()


def put_photo(cafe, item, content):
    return cafe.owner.put(f"/menu-items/{item.id}/photo", files={"file": ("photo.png", content)})


def post_item(cafe, **fields):
    body = {"categoryId": cafe.drinks.id, "name": "Latte", "price": 450, "cost": 120, **fields}
    return cafe.owner.post(f"/brands/{cafe.brand_id}/menu-items", body)


def get_menu(cafe, client=None, **params):
    return read_json((client or cafe.owner).get(f"/brands/{cafe.brand_id}/menu", params=params))
