from datetime import UTC, datetime

import pytest


@pytest.mark.parametrize(
    ("period", "first_date", "previous_dates"),
    [
        ("today", "2027-01-13", ("2027-01-12", "2027-01-12")),
        ("7d", "2027-01-07", ("2026-12-31", "2027-01-06")),
        ("30d", "2026-12-15", ("2026-11-15", "2026-12-14")),
    ],
)
async def test_period_ends_today(get_report, period, first_date, previous_dates):
    report = await get_report(period)

    assert (report["first_date"], report["last_date"]) == (first_date, "2027-01-13")
    assert (report["previous"]["first_date"], report["previous"]["last_date"]) == previous_dates


async def test_previous_period_ends_at_same_time_of_day(get_report, create_cycle):
    await create_cycle("01-12 09:59")
    await create_cycle("01-12 10:01")

    assert (await get_report())["previous"]["opened_count"] == 1


async def test_volume_counts_each_day(get_report, create_cycle):
    await create_cycle("01-06 23:59", resolved_at="01-07 08:00")
    for opened_at in ["01-07 00:00", "01-07 23:59", "01-10 12:00", "01-13 10:00"]:
        await create_cycle(opened_at)

    volume = (await get_report("7d"))["volume"]

    assert [bucket["opened_count"] for bucket in volume] == [2, 0, 0, 1, 0, 0, 1]
    assert volume[0] == {"local_date": "2027-01-07", "local_hour": None, "opened_count": 2}


@pytest.mark.parametrize(("utc_hour", "expected"), [(2, ("2027-01-08", 1)), (3, ("2027-01-09", 0))])
async def test_late_evening_in_sao_paulo_counts_on_local_day(
    get_report, create_cycle, company, clock, utc_hour, expected
):
    company.timezone = "America/Sao_Paulo"
    await create_cycle("01-09 01:00", resolved_at="01-09 01:30")
    clock.now = datetime(2027, 1, 9, utc_hour, tzinfo=UTC)

    report = await get_report()

    assert (report["last_date"], report["resolved_today_count"]) == expected


async def test_today_volume_uses_local_hours(get_report, create_cycle, company):
    company.timezone = "Asia/Kolkata"
    await create_cycle("01-13 03:29")
    await create_cycle("01-13 03:30")

    volume = (await get_report())["volume"]

    assert len(volume) == 24
    assert [bucket["local_hour"] for bucket in volume if bucket["opened_count"]] == [8, 9]


@pytest.mark.parametrize(("month", "day", "hour_count"), [(3, 14, 23), (11, 7, 25)])
async def test_volume_follows_daylight_saving_time(
    create_client, supervisor, company, clock, month, day, hour_count
):
    company.timezone = "America/New_York"
    clock.now = datetime(2027, month, day, 18, tzinfo=UTC)
    client = await create_client(supervisor)

    response = await client.get("/reports", params={"period": "today"})

    assert len(response.json()["volume"]) == hour_count
