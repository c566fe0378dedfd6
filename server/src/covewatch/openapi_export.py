"""`python -m covewatch.openapi_export` writes `server/openapi.json`. It needs no settings and no database."""

import json
from pathlib import Path

from covewatch.app import create_unconfigured_app

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"


def render_openapi_document() -> str:
    return json.dumps(create_unconfigured_app().openapi(), indent=2) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi_document())
