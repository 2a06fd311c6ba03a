import pytest
from sqlalchemy import func, select

from ansero.core.queries import select_capped_count


@pytest.mark.parametrize(("row_count", "expected_count"), [(0, 0), (9, 9), (10, 10), (11, 10)])
async def test_count_stops_at_maximum(session, row_count, expected_count):
    statement = select_capped_count(select(func.generate_series(1, row_count)), max_count=10)

    assert await session.scalar(statement) == expected_count
