"""Opens audio and video files."""

import errno
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import av
from av.container import InputContainer, OutputContainer
from av.stream import Disposition
from av.video import VideoStream

from ansero.integrations.media.errors import InvalidMediaError, MediaTooLargeError

MAX_DURATION_SECONDS = 3600
# Excludes playlist formats, which would make FFmpeg open the files and URLs that they name.
DEMUXER_NAMES = "mov,matroska,ogg,mp3,aac,wav,amr,flac"


@contextmanager
def open_input(path: Path) -> Iterator[InputContainer]:
    try:
        with av.open(str(path), container_options={"format_whitelist": DEMUXER_NAMES}) as container:
            yield container
    except (av.FFmpegError, ValueError) as error:
        # A full disk says nothing about the input, and the request can be repeated.
        if isinstance(error, OSError) and error.errno == errno.ENOSPC:
            raise
        raise InvalidMediaError("file is not complete audio or video in a known format") from error


def open_mp4_output(path: Path) -> OutputContainer:
    """faststart puts the index first, so playback can begin before the download ends."""
    return av.open(str(path), "w", format="mp4", container_options={"movflags": "+faststart"})


def find_video_stream(container: InputContainer) -> VideoStream | None:
    """Cover art in an audio file is a video stream too, and does not count."""
    streams = container.streams.video
    return next((item for item in streams if not item.disposition & Disposition.attached_pic), None)


def measure_duration_ms(path: Path) -> int:
    """Read every packet: a header can lack the duration, or describe data that is missing."""
    end_seconds = 0.0
    with open_input(path) as container:
        for packet in container.demux():
            if packet.is_corrupt and container.format.name.startswith("mov"):
                raise InvalidMediaError("file is truncated")
            if packet.pts is not None and packet.time_base:
                packet_end = (packet.pts + (packet.duration or 0)) * packet.time_base
                end_seconds = max(end_seconds, float(packet_end))
    if end_seconds == 0:
        raise InvalidMediaError("file has no audio or video packets")
    if end_seconds > MAX_DURATION_SECONDS:
        raise MediaTooLargeError(
            f"duration must be <= {MAX_DURATION_SECONDS} s, got {end_seconds:.0f}"
        )
    return round(end_seconds * 1000)
