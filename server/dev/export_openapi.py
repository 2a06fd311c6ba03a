"""Prints the OpenAPI document, with the socket's frames added to its schemas."""

import json

from pydantic.json_schema import models_json_schema

from ansero.main import create_app
from ansero.realtime.frames import ClientFrame
from ansero.realtime.schemas import ServerFrame


def main() -> None:
    document = create_app().openapi()
    _, frames = models_json_schema(
        [(ServerFrame, "serialization"), (ClientFrame, "validation")],
        ref_template="#/components/schemas/{model}",
    )
    schemas = frames["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    print(json.dumps(document, indent=2))


if __name__ == "__main__":
    main()
