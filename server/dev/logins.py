"""The demo logins, which the demo, the benchmarks and the drills share."""

import json

from dev.databases import SERVER_DIRECTORY

LOGINS = json.loads((SERVER_DIRECTORY.parent / "dev" / "logins.json").read_text())
[OWNER_EMAIL] = [login["email"] for login in LOGINS["users"] if login["role"] == "owner"]
OWNER_CREDENTIALS = {"email": OWNER_EMAIL, "password": LOGINS["password"]}
