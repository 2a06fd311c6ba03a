from datetime import timedelta

from ansero.core.enums import Availability
from tests.support import factories
from tests.support.api import get_json
from tests.support.clock import START_TIME
from tests.support.ratings import resolve_conversation


async def test_panel_counts_each_status(
    supervisor_client, session, connection, conversation, agent
):
    for assignee in [agent, agent, None, None, None]:
        await factories.create_conversation(session, connection, assignee=assignee)
    await resolve_conversation(supervisor_client, conversation)

    panel = await get_json(supervisor_client, "/reports/live")

    assert (panel["open_count"], panel["waiting_count"], panel["resolved_today_count"]) == (2, 3, 1)


async def test_backlog_has_count_and_longest_wait(supervisor_client, session, connection, agent):
    earlier_time = START_TIME - timedelta(minutes=25)
    await factories.create_conversation(session, connection)
    await factories.create_conversation(session, connection, waiting_since=earlier_time)
    await factories.create_conversation(session, connection, queue_id=None)
    await factories.create_conversation(session, connection, assignee=agent)

    rows = (await get_json(supervisor_client, "/reports/live"))["queues"]

    assert [(row["name"], row["waiting_count"], row["longest_waiting_since"]) for row in rows] == [
        ("Reception", 2, "2027-01-13T09:35:00Z"),
        (None, 1, "2027-01-13T10:00:00Z"),
    ]


async def test_online_agents_are_available_and_seen_within_12_hours(
    supervisor_client, session, company
):
    cutoff = START_TIME - timedelta(hours=12)
    await factories.create_user(session, company, name="Grace Lim", last_seen_at=cutoff)
    for fields in [
        {"last_seen_at": cutoff - timedelta(seconds=1)},
        {"last_seen_at": START_TIME, "availability": Availability.AWAY},
        {"last_seen_at": START_TIME, "active": False},
    ]:
        await factories.create_user(session, company, **fields)

    panel = await get_json(supervisor_client, "/reports/live")

    assert [agent["name"] for agent in panel["online_agents"]] == ["Ben Cole", "Grace Lim"]
    assert panel["away_count"] == 2
