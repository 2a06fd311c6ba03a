import pytest

from ansero.features.media.erasure import erase_abandoned_media
from tests.support.media import list_stored_files, send_media, upload_media


@pytest.mark.parametrize(("age_days", "is_kept"), [(6, True), (8, False)])
async def test_unattached_upload_is_erased_after_seven_days(
    agent_client, context, clock, settings, age_days, is_kept
):
    media = await upload_media(agent_client)

    clock.advance_time(days=age_days)
    await erase_abandoned_media(context)

    assert (await agent_client.get(media["url"])).is_success == is_kept
    assert bool(list_stored_files(settings)) == is_kept


async def test_attached_upload_is_kept(agent_client, conversation, context, clock):
    media = await upload_media(agent_client)
    await send_media(agent_client, conversation, media, direction="note")

    clock.advance_time(days=8)
    await erase_abandoned_media(context)

    assert (await agent_client.get(media["url"])).status_code == 200
