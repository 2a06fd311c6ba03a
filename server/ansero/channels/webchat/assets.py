"""The widget's static files, read and compressed once per process."""

import gzip
from dataclasses import dataclass
from functools import cache
from hashlib import sha256
from pathlib import Path

WIDGET_DIRECTORY = Path(__file__).with_name("widget")
LOADER_PATH = "widget.js"
VERSION_PLACEHOLDER = b"{version}"
MODULE_PATHS_PLACEHOLDER = b"{module_paths}"
MIME_TYPES = {".css": "text/css", ".js": "text/javascript", ".svg": "image/svg+xml"}


@dataclass(frozen=True)
class Asset:
    mime_type: str
    content: bytes
    gzip_content: bytes


@dataclass(frozen=True)
class WidgetFiles:
    version: str
    assets_by_path: dict[str, Asset]


@cache
def load_widget_files() -> WidgetFiles:
    contents = {
        path.relative_to(WIDGET_DIRECTORY).as_posix(): path.read_bytes()
        for path in sorted(WIDGET_DIRECTORY.rglob("*"))
        if path.suffix in MIME_TYPES
    }
    version = sha256(b"".join(contents.values())).hexdigest()[:12]
    module_paths = [path for path in contents if path.endswith(".js") and path != LOADER_PATH]
    contents[LOADER_PATH] = (
        contents[LOADER_PATH]
        .replace(VERSION_PLACEHOLDER, version.encode())
        .replace(MODULE_PATHS_PLACEHOLDER, " ".join(module_paths).encode())
    )
    assets_by_path = {
        path: Asset(MIME_TYPES[Path(path).suffix], content, gzip.compress(content))
        for path, content in contents.items()
    }
    return WidgetFiles(version, assets_by_path)
