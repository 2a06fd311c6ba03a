import pytest

from dev.demo.team_chat import build_direct_key, build_queue_key


@pytest.fixture
def direct_key(agent, colleague):
    return build_direct_key(agent, colleague)


@pytest.fixture
def other_queue_key(other_queue):
    return build_queue_key(other_queue)
