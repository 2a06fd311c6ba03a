import pytest

from ansero.integrations.media.documents import OLE_SIGNATURE
from tests.support.media import build_pdf, download_file, upload_media


@pytest.mark.parametrize(
    "content",
    [
        b"BMI,Weight\n22,70\n",
        b"GIFT CARD;Value\r\n41;50\r\n",
        "Name\tCity\nJoão\tSão Paulo\n".encode("utf-16"),
    ],
)
async def test_text_is_stored_unchanged_as_plain_text(agent_client, content):
    media = await upload_media(agent_client, content, "export.csv")

    assert (media["type"], media["mime_type"]) == ("document", "text/plain")
    assert await download_file(agent_client, media["url"]) == content


async def test_password_protected_spreadsheet_is_accepted(agent_client):
    media = await upload_media(agent_client, OLE_SIGNATURE + bytes(508), "fees.xlsx")

    assert media["mime_type"].endswith("spreadsheetml.sheet")


async def test_pdf_with_leading_byte_order_mark_is_accepted(agent_client):
    media = await upload_media(agent_client, b"\xef\xbb\xbf" + build_pdf(), "results.pdf")

    assert media["mime_type"] == "application/pdf"
