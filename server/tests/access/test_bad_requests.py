"""Seeded bad requests for every operation in the OpenAPI file. None may crash the server."""

import json
import os
import re
from random import Random

import pytest
from fastapi.encoders import jsonable_encoder

from tests.access.route_case import Request, RouteCase, get_test_id, load_cases
from tests.support.bad_values import corrupt_value, draw_bad_text

REQUEST_COUNT = int(os.environ.get("BAD_REQUEST_COUNT", 20))
PATH_ID = re.compile(r"[0-9a-f]{8}-[0-9a-f-]{27}")


class BadRequestGenerator:
    """Corrupts one part of a valid request at a time, so that the rest reaches the service."""

    def __init__(self, document, route, request):
        method, path = route.split()
        self.schemas = document["components"]["schemas"]
        self.operation = document["paths"][path][method.lower()]
        self.generator = Random(route)
        self.method, self.request = method, request

    def get_body_schema(self):
        content = self.operation.get("requestBody", {}).get("content", {})
        return content.get("application/json", {}).get("schema")

    def list_query_parameters(self):
        return [each for each in self.operation.get("parameters", []) if each["in"] == "query"]

    def corrupt_body(self, options):
        body = jsonable_encoder(options.pop("json", None))
        bad_body = corrupt_value(self.generator, self.schemas, self.get_body_schema(), body)
        options["content"] = json.dumps(bad_body)
        options["headers"] = {"Content-Type": "application/json"}

    def corrupt_query(self, options):
        parameter = self.generator.choice(self.list_query_parameters())
        value = draw_bad_text(self.generator, parameter["schema"])
        options["params"] = {**options.get("params", {}), parameter["name"]: value}

    def corrupt_form(self, options):
        name = self.generator.choice(["file", *options.get("data", {})])
        options["data"] = {**options.get("data", {}), name: draw_bad_text(self.generator, {})}
        options["files"] = {"file": ("upload", self.generator.randbytes(200))}

    def corrupt_path(self, options):
        bad_id = self.generator.choice(["0", "null", "%00", "0" * 32, "f" * 32])
        options["url"] = PATH_ID.sub(bad_id, options["url"], count=1)

    def draw_options(self):
        options = {"url": self.request.url, **self.request.options}
        corruptions = [self.corrupt_path]
        corruptions += [self.corrupt_body] * 9 if self.get_body_schema() else []
        corruptions += [self.corrupt_query] * 9 if self.list_query_parameters() else []
        corruptions += [self.corrupt_form] * 9 if "files" in options else []
        self.generator.choice(corruptions)(options)
        return options


def build_base_request(cafe, case):
    if isinstance(case, RouteCase):
        return case.build_request(cafe)
    return Request(re.sub(r"\{\w+\}", str(cafe.brand_id), case.route.split()[1]))


@pytest.mark.parametrize("case", load_cases(), ids=get_test_id)
def test_no_bad_request_gives_a_server_error(server, cafe, case):
    document = server.http.app.openapi()
    bad_requests = BadRequestGenerator(document, case.route, build_base_request(cafe, case))

    for _ in range(REQUEST_COUNT):
        options = bad_requests.draw_options()
        response = cafe.owner.request(bad_requests.method, **options)

        assert response.status_code < 500, options
