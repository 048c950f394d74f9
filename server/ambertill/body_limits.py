"""The size limit of each request body."""

import re

BYTES_PER_MEGABYTE = 1024 * 1024
JSON_LIMIT_MEGABYTES = 1
PHOTO_LIMIT_MEGABYTES = 10
IMPORT_LIMIT_MEGABYTES = 100

UPLOAD_LIMITS = [
    (re.compile(r"/menu-items/[^/]+/photo$"), PHOTO_LIMIT_MEGABYTES),
    (re.compile(r"/brands/[^/]+/imports$"), IMPORT_LIMIT_MEGABYTES),
]


def get_body_limit_megabytes(path: str) -> int:
    for path_pattern, limit in UPLOAD_LIMITS:
        if path_pattern.search(path):
            return limit
    return JSON_LIMIT_MEGABYTES
