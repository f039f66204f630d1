"""`python -m evenday.openapi` prints the OpenAPI document. It needs no settings or database."""

import json

from evenday.api import build_api

if __name__ == "__main__":
    print(json.dumps(build_api().openapi(), indent=2))
