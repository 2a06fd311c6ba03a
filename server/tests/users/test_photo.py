from tests.support.media import build_pdf, upload_media


async def set_photo(client, media):
    return await client.put("/me/photo", json={"media_id": media and media["id"]})


async def test_colleague_can_download_photo(agent_client, colleague_client):
    user = (await set_photo(agent_client, await upload_media(agent_client))).json()

    assert (await colleague_client.get(user["photo_url"])).status_code == 200


async def test_removed_photo_is_erased(agent_client):
    media = await upload_media(agent_client)
    await set_photo(agent_client, media)

    response = await set_photo(agent_client, None)

    assert response.json()["photo_url"] is None
    assert (await agent_client.get(media["url"])).status_code == 404


async def test_document_is_refused(agent_client):
    media = await upload_media(agent_client, build_pdf())

    assert (await set_photo(agent_client, media)).is_client_error
