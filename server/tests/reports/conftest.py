from datetime import UTC, datetime

import pytest

from ansero.core.enums import Channel
from ansero.models.conversations import ConversationCycle
from tests.support.api import get_json
from tests.support.factories import save_record


@pytest.fixture
def get_report(supervisor_client):
    """The clock starts on Wednesday 13 January 2027 at 10:00 UTC."""

    async def get_report(period="today"):
        return await get_json(supervisor_client, "/reports", period=period)

    return get_report


@pytest.fixture
def create_cycle(session, company):
    """Times are in UTC in 2027, written as "01-13 09:00"."""

    async def create_cycle(opened_at, **fields):
        defaults = {
            "company_id": company.id,
            "channel": Channel.WHATSAPP_OFFICIAL,
            "opened_at": opened_at,
            "first_inbound_at": opened_at,
        }
        values = {
            name: parse_time(value) if name.endswith("_at") and value else value
            for name, value in (defaults | fields).items()
        }
        return await save_record(session, ConversationCycle(**values))

    return create_cycle


def parse_time(text):
    return datetime.fromisoformat(f"2027-{text}").replace(tzinfo=UTC)
