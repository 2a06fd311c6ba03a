import re

import pytest

from ansero.channels.webchat.assets import load_widget_files

MAX_TRANSFER_SIZE_BYTES = 30_000


async def test_loader_imports_a_module_that_browsers_cache(client):
    loader = await client.get("/webchat/widget.js")
    [assets_path] = re.findall(r"assets/\w+/", loader.text)

    response = await client.get(f"/webchat/{assets_path}main.js")

    assert response.headers["Content-Type"] == "text/javascript; charset=utf-8"
    assert "immutable" in response.headers["Cache-Control"]


async def test_loader_lists_nested_modules(client):
    assert "views/messageMenu.js" in (await client.get("/webchat/widget.js")).text


async def test_previous_version_is_served_uncached(client):
    response = await client.get("/webchat/assets/previous/main.js")

    assert response.headers["Cache-Control"] == "no-store"


async def test_all_files_together_fit_the_transfer_budget(client):
    files = load_widget_files()

    responses = [
        (await client.get(f"/webchat/assets/{files.version}/{path}")).raise_for_status()
        for path in files.assets_by_path
    ]

    assert sum(response.num_bytes_downloaded for response in responses) < MAX_TRANSFER_SIZE_BYTES


async def test_client_without_gzip_gets_plain_content(client):
    response = await client.get("/webchat/widget.js", headers={"Accept-Encoding": "identity"})

    assert response.num_bytes_downloaded == len(response.content) > 0


@pytest.mark.parametrize("path", ["tsconfig.json", "..%2Fadapter.py", "missing.js"])
async def test_other_file_is_not_found(client, path):
    assert (await client.get(f"/webchat/assets/current/{path}")).status_code == 404
