"""The picture of a person without a photo. Letters and colours match the app's avatars."""

import unicodedata
from array import array
from functools import lru_cache
from io import BytesIO
from pathlib import Path
from urllib.parse import urlencode

from PIL import Image, ImageDraw, ImageFont

from ansero.core.settings import Settings

IMAGE_PATH = "/notifications/initials.png"
IMAGE_SIDE = 256
FONT_PATH = Path(__file__).with_name("fonts") / "Inter-SemiBold.ttf"
FONT_SIZE = 96
NONCHARACTER = "\uffff"

# Background and foreground.
COLOR_PAIRS = [
    ("#c9eee6", "#0f5c52"),
    ("#ffe9a8", "#6f4a06"),
    ("#cfe4ff", "#1a479e"),
    ("#e9dcff", "#5b2da8"),
    ("#ffdcc8", "#8a3410"),
    ("#daf2c4", "#356012"),
]


def build_initials_url(settings: Settings, name: str) -> str:
    query = urlencode({"initials": get_initials(name), "color_index": _get_color_index(name)})
    return f"{settings.public_url}{IMAGE_PATH}?{query}"


def get_initials(name: str) -> str:
    words = unicodedata.normalize("NFC", name).upper().split()
    letters = "".join(next(filter(str.isalpha, word), "") for word in words)
    return letters[:1] + letters[1:][-1:]


@lru_cache(maxsize=512)
def render_initials(initials: str, color_index: int) -> bytes:
    """Return a PNG. It shows a silhouette unless initials are letters that the font has."""
    background, foreground = COLOR_PAIRS[color_index]
    image = Image.new("RGB", (IMAGE_SIDE, IMAGE_SIDE), background)
    canvas = ImageDraw.Draw(image)
    font = ImageFont.truetype(FONT_PATH, FONT_SIZE)
    center = IMAGE_SIDE / 2
    if initials.isalpha() and all(_has_glyph(font, letter) for letter in initials):
        canvas.text((center, center), initials, fill=foreground, font=font, anchor="mm")
    else:
        canvas.circle((center, IMAGE_SIDE * 0.4), IMAGE_SIDE * 0.17, fill=foreground)
        canvas.circle((center, IMAGE_SIDE), IMAGE_SIDE * 0.36, fill=foreground)
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()


def _has_glyph(font: ImageFont.FreeTypeFont, letter: str) -> bool:
    return font.getbbox(letter) != font.getbbox(NONCHARACTER)


def _get_color_index(name: str) -> int:
    name_hash = 0
    for code_unit in array("H", name.encode("utf-16-le")):
        name_hash = (name_hash * 31 + code_unit) % 2**32
    return name_hash % len(COLOR_PAIRS)
