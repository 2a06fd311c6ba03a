import pytest

from tests.support.api import get_json


async def test_regional_settings_are_normalized(admin_client, agent_client):
    change = {"timezone": "america/sao paulo", "currency": " brl", "country_code": "br"}

    await admin_client.patch("/company", json=change)

    company = await get_json(agent_client, "/company")
    assert [company[field] for field in change] == ["America/Sao_Paulo", "BRL", "BR"]


@pytest.mark.parametrize("field", ["timezone", "currency", "country_code"])
async def test_unknown_value_is_field_error(admin_client, field):
    response = await admin_client.patch("/company", json={field: "ZZZ"})

    assert (response.status_code, response.json()["field"]) == (422, field)


@pytest.mark.parametrize(
    ("list_name", "value", "label", "detail"),
    [
        ("timezones", "America/Sao_Paulo", "Sao Paulo", "Brazil · GMT-03:00"),
        ("currencies", "BRL", "Brazilian Real", "BRL"),
        ("countries", "GB", "United Kingdom", "GB · +44"),
    ],
)
async def test_region_options_are_named(admin_client, list_name, value, label, detail):
    options = await get_json(admin_client, "/company/region-options")

    assert {"value": value, "label": label, "detail": detail} in options[list_name]
