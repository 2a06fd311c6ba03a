from dataclasses import dataclass
from pathlib import Path

from ansero.core.enums import MessageType
from ansero.core.settings import Settings
from ansero.integrations.media.processing import EXTENSIONS_BY_MIME_TYPE
from ansero.integrations.media.storage import ORIGINAL, get_media_path
from ansero.models.media import Media

MIME_TYPES_BY_EXTENSION = {value: key for key, value in EXTENSIONS_BY_MIME_TYPE.items()}


@dataclass(frozen=True)
class MediaFile:
    path: Path
    mime_type: str
    file_name: str
    is_attachment: bool


def get_media_file(settings: Settings, media: Media, variant: str = ORIGINAL) -> MediaFile:
    """The name of every variant but the original ends with the extension of its format."""
    path = get_media_path(settings, media.id, variant)
    mime_type = MIME_TYPES_BY_EXTENSION.get(path.suffix, media.mime_type)
    return MediaFile(
        path=path,
        mime_type=mime_type,
        file_name=media.file_name or media.type + EXTENSIONS_BY_MIME_TYPE.get(mime_type, ""),
        is_attachment=media.type == MessageType.DOCUMENT,
    )
