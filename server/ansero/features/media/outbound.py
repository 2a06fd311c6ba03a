"""Prepares stored media for a channel."""

import asyncio
from contextlib import suppress

from ansero.channels.capabilities import Capabilities, MediaRule
from ansero.channels.errors import ChannelError, FailureKind
from ansero.channels.outbound import OutboundMedia
from ansero.core.context import AppContext
from ansero.core.enums import MessageType
from ansero.core.settings import Settings
from ansero.features.media.files import get_media_file
from ansero.features.media.signed_urls import build_signed_url
from ansero.integrations.media.errors import (
    MediaError,
    MediaTooLargeError,
    UnsupportedFileTypeError,
)
from ansero.integrations.media.processing import EXTENSIONS_BY_MIME_TYPE, convert_file
from ansero.integrations.media.storage import ORIGINAL, get_media_path
from ansero.integrations.media.video import has_b_frames
from ansero.models.media import Media

# Conversion, upload and send must together end within the dispatch lease.
CONVERSION_TIMEOUT_SECONDS = 25


def require_sendable_media(capabilities: Capabilities, media: Media) -> None:
    """Every type but document can be converted to fit the channel's rule."""
    rule = _get_rule(capabilities, media)
    if media.type != MessageType.DOCUMENT:
        return
    if not _has_accepted_format(media, rule):
        raise UnsupportedFileTypeError(f"channel does not accept mime_type {media.mime_type}")
    if not _has_accepted_size(media, rule):
        raise MediaTooLargeError(
            f"size_bytes must be <= {rule.max_size_bytes}, got {media.size_bytes}"
        )


async def prepare_outbound_media(
    context: AppContext, capabilities: Capabilities, media: Media
) -> OutboundMedia:
    settings = context.settings
    try:
        async with asyncio.timeout(CONVERSION_TIMEOUT_SECONDS):
            variant = await _create_variant(settings, media, _get_rule(capabilities, media))
        file = get_media_file(settings, media, variant)
        content = await asyncio.to_thread(file.path.read_bytes)
    except TimeoutError as error:
        raise ChannelError(FailureKind.RETRYABLE, "the file took too long to convert") from error
    except FileNotFoundError as error:
        raise ChannelError(FailureKind.MESSAGE, "the file is no longer on the server") from error
    except MediaError as error:
        raise ChannelError(FailureKind.MESSAGE, "this channel cannot take this file") from error
    signed_url = build_signed_url(settings, media.id, context.clock(), variant=variant)
    return OutboundMedia(content, file.mime_type, file.file_name, signed_url)


async def convert_in_advance(context: AppContext, capabilities: Capabilities, media: Media) -> None:
    """Transcoding at the due time would delay a scheduled message. Dispatch reports any error."""
    with suppress(MediaError):
        await _create_variant(context.settings, media, _get_rule(capabilities, media))


async def _create_variant(settings: Settings, media: Media, rule: MediaRule) -> str:
    source = get_media_path(settings, media.id)
    # WhatsApp for Android cannot play H.264 with B-frames, which iPhones record.
    is_unplayable = media.type == MessageType.VIDEO and await asyncio.to_thread(
        has_b_frames, source
    )
    if _has_accepted_format(media, rule) and _has_accepted_size(media, rule) and not is_unplayable:
        return ORIGINAL
    mime_type = rule.mime_types[0] if rule.mime_types else media.mime_type
    variant = f"max-{rule.max_size_bytes}{EXTENSIONS_BY_MIME_TYPE[mime_type]}"
    destination = get_media_path(settings, media.id, variant)
    await convert_file(source, destination, media.type, mime_type, rule.max_size_bytes)
    return variant


def _get_rule(capabilities: Capabilities, media: Media) -> MediaRule:
    for rule in capabilities.media_rules:
        if rule.type == media.type:
            return rule
    raise UnsupportedFileTypeError(f"channel does not accept media of type {media.type}")


def _has_accepted_format(media: Media, rule: MediaRule) -> bool:
    return rule.mime_types is None or media.mime_type in rule.mime_types


def _has_accepted_size(media: Media, rule: MediaRule) -> bool:
    return (media.size_bytes or 0) <= rule.max_size_bytes
