import pytest


@pytest.fixture
def contact_path(conversation):
    return f"/contacts/{conversation.contact_id}"
