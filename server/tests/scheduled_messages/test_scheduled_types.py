from datetime import timedelta

import pytest

from dev.samples.recordings import build_audio, build_video
from tests.support.api import send_message
from tests.support.media import build_image, build_pdf, list_stored_files, send_media, upload_media


@pytest.fixture
def scheduled_for(now):
    return (now + timedelta(minutes=5)).isoformat()


def list_sent_types(network):
    return [body["type"] for body in network.get_json_bodies("/messages")]


@pytest.mark.parametrize(
    ("media_type", "build_content"),
    [
        ("image", build_image),
        ("sticker", build_image),
        ("document", build_pdf),
        ("audio", lambda: build_audio(1)),
    ],
)
async def test_scheduled_file_is_sent(
    agent_client, conversation, scheduled_for, run_worker, clock, network, media_type, build_content
):
    media = await upload_media(agent_client, build_content(), type=media_type)
    await send_media(agent_client, conversation, media, scheduled_for=scheduled_for)
    clock.advance_time(minutes=5)

    await run_worker()

    assert list_sent_types(network) == [media_type]


async def test_scheduled_video_is_converted_before_it_is_due(
    agent_client, conversation, scheduled_for, run_worker, clock, network, settings
):
    media = await upload_media(agent_client, build_video(1))
    await send_media(agent_client, conversation, media, scheduled_for=scheduled_for)
    expected_files = set(list_stored_files(settings))
    clock.advance_time(minutes=5)

    await run_worker()

    assert list_sent_types(network) == ["video"]
    assert set(list_stored_files(settings)) == expected_files


async def test_scheduled_buttons_are_sent(
    agent_client, conversation, scheduled_for, run_worker, clock, network
):
    interactive = {"kind": "buttons", "options": [{"title": "Yes"}]}
    fields = {"type": "interactive", "interactive": interactive, "scheduled_for": scheduled_for}
    await send_message(agent_client, conversation, **fields)
    clock.advance_time(minutes=5)

    await run_worker()

    assert list_sent_types(network) == ["interactive"]
