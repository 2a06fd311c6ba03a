from ansero.core.enums import Role
from dev.demo.team_chat import build_direct_key
from tests.isolation import cases
from tests.support.valid_requests import build_valid_values, format_id, get_record_source


async def assert_only_own_id_is_found(operation, field, own_factory, other_factory):
    values = await build_valid_values(operation, own_factory, [field.name])
    other_id = format_id(field, await get_record_source(operation, field)(other_factory))

    other_response = await operation.send_request(
        own_factory.client, values | {field.name: other_id}
    )
    own_response = await operation.send_request(own_factory.client, values)

    assert other_response.status_code == 404, other_response.text
    assert own_response.is_success, f"Complete tests/support/valid_requests.py: {own_response.text}"


def test_every_id_field_has_a_case():
    session_keys = {key for key, (operation, _) in cases.ID_FIELDS.items() if operation.min_role}

    unknown_keys = session_keys - cases.REFERENCES - cases.FILTERS - cases.NEW_ID_SOURCES.keys()

    assert not unknown_keys, (
        "Add each field to RECORD_SOURCES in tests/support/valid_requests.py. Also add a filter to "
        "FILTERS, or a client-chosen id only to NEW_ID_SOURCES, in tests/isolation/cases.py."
    )


def test_every_sessionless_route_with_an_id_is_listed():
    routes = {str(operation) for operation, _ in cases.ID_FIELDS.values() if not operation.min_role}

    assert routes == cases.SESSIONLESS_ROUTES, (
        "Test the route's own credential, then add it to SESSIONLESS_ROUTES in "
        "tests/isolation/cases.py."
    )


@cases.parametrize_fields(cases.REFERENCES)
async def test_record_of_other_company_is_not_found(operation, field, own_factory, other_factory):
    await assert_only_own_id_is_found(operation, field, own_factory, other_factory)


@cases.parametrize_fields(cases.QUEUE_SCOPED_REFERENCES)
async def test_record_of_other_queue_is_not_found_by_agent(
    operation, field, create_record_factory, company
):
    own_factory = await create_record_factory(company, Role.AGENT)
    other_factory = await create_record_factory(company, Role.AGENT)

    await assert_only_own_id_is_found(operation, field, own_factory, other_factory)


@cases.parametrize_fields(cases.NEW_ID_SOURCES)
async def test_new_record_cannot_take_id_from_other_company(
    operation, field, own_factory, other_factory
):
    values = await build_valid_values(operation, own_factory)
    other_id = await cases.NEW_ID_SOURCES[f"{operation} {field.name}"](other_factory)

    response = await operation.send_request(
        own_factory.client, values | {field.name: str(other_id)}
    )

    assert response.status_code == 404


@cases.parametrize_fields(key for key in cases.REFERENCES if key.endswith(" channel_key"))
async def test_direct_channel_with_user_of_other_company_is_not_found(
    operation, field, own_factory, other_factory
):
    values = await build_valid_values(operation, own_factory)
    values[field.name] = build_direct_key(own_factory.user, other_factory.user)

    assert (await operation.send_request(own_factory.client, values)).status_code == 404
