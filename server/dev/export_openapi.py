"""Writes openapi.json, from which the app's API types are generated."""

import json
import secrets

from ambertill.config import Settings
from ambertill.main import create_app
from dev.databases import DEFAULT_DATABASE_URL, SERVER_DIRECTORY


def main() -> None:
    app = create_app(Settings(database_url=DEFAULT_DATABASE_URL, secret_key=secrets.token_hex()))
    (SERVER_DIRECTORY / "openapi.json").write_text(json.dumps(app.openapi(), indent=2) + "\n")


if __name__ == "__main__":
    main()
