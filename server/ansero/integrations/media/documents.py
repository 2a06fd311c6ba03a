import os
import shutil
from pathlib import Path, PurePath

import filetype

from ansero.integrations.media.errors import InvalidMediaError
from ansero.integrations.media.metadata import MediaMetadata

BINARY_MIME_TYPE = "application/octet-stream"
SAMPLE_SIZE_BYTES = 128 * 1024

PDF_SIGNATURE = b"%PDF-"
ZIP_SIGNATURE = b"PK\x03\x04"
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
TRAILERS = {PDF_SIGNATURE: b"%%EOF", ZIP_SIGNATURE: b"PK\x05\x06"}
OPEN_XML = "application/vnd.openxmlformats-officedocument"

# Office formats share two container signatures, so the extension tells them apart.
FORMATS_BY_EXTENSION = {
    ".pdf": (PDF_SIGNATURE, "application/pdf"),
    ".doc": (OLE_SIGNATURE, "application/msword"),
    ".xls": (OLE_SIGNATURE, "application/vnd.ms-excel"),
    ".ppt": (OLE_SIGNATURE, "application/vnd.ms-powerpoint"),
    ".docx": (ZIP_SIGNATURE, f"{OPEN_XML}.wordprocessingml.document"),
    ".xlsx": (ZIP_SIGNATURE, f"{OPEN_XML}.spreadsheetml.sheet"),
    ".pptx": (ZIP_SIGNATURE, f"{OPEN_XML}.presentationml.presentation"),
}


def store_document(source: Path, destination: Path, file_name: str | None) -> MediaMetadata:
    mime_type = _detect_mime_type(source, PurePath(file_name or "").suffix.lower())
    shutil.copyfile(source, destination)
    return MediaMetadata(mime_type)


def _detect_mime_type(path: Path, extension: str) -> str:
    with path.open("rb") as file:
        head = file.read(SAMPLE_SIZE_BYTES)
        file.seek(-len(head), os.SEEK_END)
        tail = file.read()
    if extension not in FORMATS_BY_EXTENSION:
        # HTML and SVG are plain text here, so no browser renders them.
        return filetype.guess_mime(head) or (BINARY_MIME_TYPE if b"\0" in head else "text/plain")
    signature, mime_type = FORMATS_BY_EXTENSION[extension]
    if not head.lstrip().startswith(signature) or TRAILERS.get(signature, b"") not in tail:
        raise InvalidMediaError(f"file is not a complete {extension} document")
    return mime_type
