import codecs
import os
import shutil
from pathlib import Path, PurePath

import filetype

from ansero.integrations.media.errors import InvalidMediaError
from ansero.integrations.media.metadata import MediaMetadata

BINARY_MIME_TYPE = "application/octet-stream"
SAMPLE_SIZE_BYTES = 128 * 1024
# PDF readers accept this many bytes before the signature.
MAX_SIGNATURE_OFFSET = 1024

PDF_SIGNATURE = b"%PDF-"
RTF_SIGNATURE = b"{\\rtf"
ZIP_SIGNATURE = b"PK\x03\x04"
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
TRAILERS = {PDF_SIGNATURE: b"%%EOF", ZIP_SIGNATURE: b"PK\x05\x06"}
UTF_16_MARKS = (codecs.BOM_UTF16_LE, codecs.BOM_UTF16_BE)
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


def is_text_file(path: Path) -> bool:
    """Text can start with another format's signature: "BMI" with BMP's, "GIFT" with GIF's."""
    head, _ = _read_samples(path)
    if head.startswith((PDF_SIGNATURE, RTF_SIGNATURE)):
        return False
    return head.startswith(UTF_16_MARKS) or b"\0" not in head


def _detect_mime_type(path: Path, extension: str) -> str:
    if extension not in FORMATS_BY_EXTENSION:
        # HTML and SVG are plain text here, so no browser renders them.
        return "text/plain" if is_text_file(path) else filetype.guess_mime(path) or BINARY_MIME_TYPE
    signature, mime_type = FORMATS_BY_EXTENSION[extension]
    head, tail = _read_samples(path)
    # Office wraps a password-protected Open XML file in an OLE container.
    is_encrypted = signature == ZIP_SIGNATURE and head.startswith(OLE_SIGNATURE)
    is_complete = signature in head[:MAX_SIGNATURE_OFFSET] and TRAILERS.get(signature, b"") in tail
    if not (is_complete or is_encrypted):
        raise InvalidMediaError(f"file is not a complete {extension} document")
    return mime_type


def _read_samples(path: Path) -> tuple[bytes, bytes]:
    """Return the first and the last SAMPLE_SIZE_BYTES."""
    with path.open("rb") as file:
        head = file.read(SAMPLE_SIZE_BYTES)
        file.seek(-len(head), os.SEEK_END)
        return head, file.read()
