"""Each example is a valid request with up to three fields replaced."""

import json
from functools import cache

import pytest
from hypothesis import given
from hypothesis import strategies as st
from hypothesis_jsonschema import from_schema

from ansero.core.enums import Channel
from tests.properties.strategies import json_values, property_settings
from tests.support.operations import OPERATIONS
from tests.support.valid_requests import build_valid_values
from tests.support.visitors import ORIGIN, create_visitor

# The isolation tests cover the operations that take only UUIDs in their path.
INPUT_OPERATIONS = [
    operation
    for operation in OPERATIONS
    if any(
        field.location != "path" or field.schema.get("format") != "uuid"
        for field in operation.fields.values()
    )
]


@cache
def build_schema_strategy(schema_json):
    # Python's re cannot compile the Unicode properties in the emoji pattern.
    if r"\\p{" in schema_json:
        return st.text(st.characters(categories=["So", "Sk", "Lu"]), max_size=2)
    return from_schema(json.loads(schema_json), custom_formats={"uuid": st.uuids().map(str)})


@pytest.fixture
async def factory(create_record_factory, company):
    return await create_record_factory(company)


@pytest.fixture
async def caller(operation, factory, client, create_account):
    """The client that may call operation, and the values that only it knows."""
    if not operation.path.startswith("/webchat"):
        return factory.client, {}
    connection = (await create_account(Channel.WEBCHAT, allowed_origins=[ORIGIN])).connection
    visitor = await create_visitor(client, connection)
    message_id = (await visitor.send_text())["id"]
    client.headers["Authorization"] = f"Bearer {visitor.token}"
    values = {
        "connection_id": connection.id,
        "message_id": message_id,
        "last_message_id": message_id,
    }
    return client, {name: value for name, value in values.items() if name in operation.fields}


@pytest.mark.parametrize("operation", INPUT_OPERATIONS, ids=str)
@property_settings
@given(data=st.data())
async def test_request_causes_no_server_error(operation, factory, caller, clock, data):
    client, caller_values = caller
    field_names = st.sampled_from(list(operation.fields))
    optional_names = data.draw(st.lists(field_names, max_size=1), label="valid optional fields")
    values = await build_valid_values(operation, factory, optional_names) | caller_values
    for name in data.draw(
        st.lists(field_names, min_size=1, max_size=3, unique=True), label="fields"
    ):
        schema_values = build_schema_strategy(json.dumps(operation.fields[name].schema))
        values[name] = data.draw(schema_values | json_values, label=name)
    # Keeps the examples below the per-minute rate limits.
    clock.advance_time(seconds=3)

    response = await operation.send_request(client, values)

    assert response.status_code < 500
