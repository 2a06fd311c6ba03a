"""The API's operations and their input fields, read from openapi.json."""

import json
from dataclasses import dataclass
from pathlib import Path
from urllib.parse import quote, urlencode

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_bytes())
JSON_TYPE = "application/json"


@dataclass(frozen=True)
class Field:
    # A nested body field has a dotted name.
    name: str
    location: str
    schema: dict
    is_required: bool


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    # None for a route that takes no session token.
    min_role: str | None
    content_type: str | None
    fields: dict[str, Field]

    def __str__(self):
        return f"{self.method} {self.path}"

    async def send_request(self, client, values):
        """values maps field names to values, which need not be valid or even encodable."""
        parts = {"path": {}, "query": {}, "body": {}}
        for name, value in values.items():
            *parent_names, leaf_name = (
                name.split(".") if self.fields[name].location == "body" else [name]
            )
            parent = parts[self.fields[name].location]
            for parent_name in parent_names:
                parent = parent.setdefault(parent_name, {})
            parent[leaf_name] = value
        path_values = {
            name: quote(str(value), safe="", errors="surrogatepass")
            for name, value in parts["path"].items()
        }
        url = f"{self.path.format(**path_values)}?{encode_form(parts['query'])}"
        return await client.request(self.method, url, **self._encode_body(parts["body"]))

    def _encode_body(self, body):
        if self.content_type is None:
            return {}
        if self.content_type == "multipart/form-data":
            return {"files": {name: encode_file(value) for name, value in body.items()}}
        content = json.dumps(body) if self.content_type == JSON_TYPE else encode_form(body)
        return {"content": content, "headers": {"Content-Type": self.content_type}}


def encode_form(values):
    return urlencode(values, doseq=True, errors="surrogatepass")


def encode_file(value):
    return value if isinstance(value, bytes) else json.dumps(value).encode()


def inline_references(schema):
    if isinstance(schema, list):
        return [inline_references(item) for item in schema]
    if not isinstance(schema, dict):
        return schema
    if "$ref" in schema:
        return inline_references(DOCUMENT["components"]["schemas"][schema["$ref"].split("/")[-1]])
    return {key: inline_references(value) for key, value in schema.items()}


def list_body_fields(schema, prefix=""):
    for variant in schema.get("anyOf", [schema]):
        for name, child in variant.get("properties", {}).items():
            is_required = not prefix and name in variant.get("required", [])
            nested_fields = list(list_body_fields(child, f"{prefix}{name}."))
            yield from nested_fields or [Field(prefix + name, "body", child, is_required)]


def parse_operation(method, path, definition):
    fields = [
        Field(item["name"], item["in"], inline_references(item["schema"]), item["required"])
        for item in definition.get("parameters", [])
        if item["in"] != "header"
    ]
    content = definition.get("requestBody", {}).get("content", {})
    content_type = next(iter(content), None)
    if content_type:
        fields += list_body_fields(inline_references(content[content_type]["schema"]))
    roles = [role for item in definition.get("security", []) for role in item["HTTPBearer"]]
    fields_by_name = {field.name: field for field in fields}
    return Operation(method.upper(), path, next(iter(roles), None), content_type, fields_by_name)


OPERATIONS = [
    parse_operation(method, path, definition)
    for path, definitions in DOCUMENT["paths"].items()
    for method, definition in definitions.items()
]
