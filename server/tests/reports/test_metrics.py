import pytest

from ansero.core.enums import Channel
from tests.support import factories
from tests.support.clock import START_TIME

AVERAGE_NAMES = ["average_first_response_seconds", "average_resolution_seconds", "average_rating"]


@pytest.mark.parametrize("path", ["/reports", "/reports/live"])
async def test_agent_is_forbidden(agent_client, path):
    assert (await agent_client.get(path)).status_code == 403


async def test_empty_company_has_null_averages(get_report):
    report = await get_report("30d")

    assert [report[name] for name in AVERAGE_NAMES] == [None, None, None]
    assert [report["previous"][name] for name in AVERAGE_NAMES] == [None, None, None]


async def test_other_company_is_excluded(get_report, create_cycle, session):
    other_company = await factories.create_company(session)
    await create_cycle("01-13 08:00", resolved_at="01-13 09:00", company_id=other_company.id)

    report = await get_report()

    assert (report["opened_count"], report["resolved_today_count"]) == (0, 0)


async def test_first_response_averages_answered_cycles(get_report, create_cycle):
    await create_cycle("01-13 08:00", first_response_at="01-13 08:01")
    await create_cycle("01-13 09:00", first_response_at="01-13 09:04:01")
    await create_cycle("01-13 09:30")

    report = await get_report()

    assert (report["average_first_response_seconds"], report["first_response_count"]) == (150.5, 2)


async def test_resolution_runs_from_first_inbound_message(get_report, create_cycle):
    await create_cycle("01-13 06:00", first_inbound_at="01-13 08:00", resolved_at="01-13 08:30")
    await create_cycle("01-13 08:00", resolved_at="01-13 09:30")

    report = await get_report()

    assert (report["average_resolution_seconds"], report["resolution_count"]) == (3600, 2)


async def test_cycle_without_inbound_message_has_no_resolution_time(get_report, create_cycle):
    await create_cycle("01-13 08:00", first_inbound_at=None, resolved_at="01-13 09:00")

    report = await get_report()

    assert (report["resolved_count"], report["resolution_count"]) == (1, 0)
    assert report["average_resolution_seconds"] is None


async def test_average_rating_excludes_unrated_cycles(get_report, create_cycle):
    for rating in [5, 5, 4, 1]:
        await create_cycle("01-13 08:00", rating=rating, rated_at="01-13 09:00")
    await create_cycle("01-13 08:00", resolved_at="01-13 09:00")

    report = await get_report()

    assert (report["average_rating"], report["rating_count"]) == (3.75, 4)


async def test_distribution_counts_every_rating(get_report, create_cycle):
    for rating in [5, 5, 4, 1]:
        await create_cycle("01-13 08:00", rating=rating, rated_at="01-13 09:00")

    rows = (await get_report())["rating_distribution"]

    assert {row["rating"]: row["count"] for row in rows} == {1: 1, 2: 0, 3: 0, 4: 1, 5: 2}


async def test_each_metric_belongs_to_period_of_its_event(get_report, create_cycle):
    await create_cycle(
        "01-12 08:00",
        first_response_at="01-12 08:05",
        resolved_at="01-13 08:00",
        rating=4,
        rated_at="01-13 09:00",
    )

    report = await get_report()

    assert [report[name] for name in AVERAGE_NAMES] == [None, 86400, 4]
    assert [report["previous"][name] for name in AVERAGE_NAMES] == [300, None, None]
    assert (report["opened_count"], report["previous"]["opened_count"]) == (0, 1)


async def test_agent_breakdown_lists_most_resolved_first(
    get_report, create_cycle, agent, colleague
):
    await create_cycle("01-13 08:00", resolved_at="01-13 08:10", assignee_id=agent.id)
    await create_cycle("01-13 08:00", resolved_at="01-13 08:01", assignee_id=colleague.id)
    await create_cycle("01-13 08:00", resolved_at="01-13 08:03", assignee_id=colleague.id)
    await create_cycle("01-13 08:00")

    rows = (await get_report())["agents"]

    assert [
        (row["name"], row["resolved_count"], row["average_resolution_seconds"]) for row in rows
    ] == [("Cleo Diaz", 2, 120), ("Bea Novak", 1, 600), (None, 0, None)]


async def test_queue_breakdown_keeps_name_of_deleted_queue(
    get_report, create_cycle, queue, other_queue
):
    other_queue.archived_at = START_TIME
    for queue_id, rating in [(queue.id, 5), (queue.id, 4), (other_queue.id, 2)]:
        await create_cycle("01-13 08:00", queue_id=queue_id, rating=rating, rated_at="01-13 09:00")

    rows = (await get_report())["queues"]

    assert {row["name"]: row["average_rating"] for row in rows} == {"Reception": 4.5, "Billing": 2}


async def test_total_weights_channels_by_sample_size(get_report, create_cycle):
    await create_cycle("01-13 08:00", first_response_at="01-13 08:01", channel=Channel.WEBCHAT)
    await create_cycle("01-13 08:00", first_response_at="01-13 08:01", channel=Channel.WEBCHAT)
    await create_cycle("01-13 08:00", first_response_at="01-13 08:10", channel=Channel.INSTAGRAM)

    report = await get_report()

    averages = {row["channel"]: row["average_first_response_seconds"] for row in report["channels"]}
    assert averages == {"webchat": 60, "instagram": 600}
    assert report["average_first_response_seconds"] == 240
