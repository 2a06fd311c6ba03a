from pathlib import Path

import av
from av.container import InputContainer
from av.video import VideoStream

from ansero.integrations.media.audio import AAC_BIT_RATE, SAMPLE_RATE
from ansero.integrations.media.containers import (
    find_video_stream,
    measure_duration_ms,
    open_input,
    open_mp4_output,
)
from ansero.integrations.media.errors import InvalidMediaError, MediaTooLargeError
from ansero.integrations.media.images import save_thumbnail
from ansero.integrations.media.metadata import MediaMetadata, require_pixel_limit

MAX_VIDEO_SIDE = 1280
MIN_VIDEO_BIT_RATE = 50_000
MAX_VIDEO_BIT_RATE = 2_500_000
# The share of a size limit that is left after container overhead and rate control error.
PAYLOAD_RATIO = 0.85


def normalize_video(
    source: Path, destination: Path, thumbnail_path: Path, max_size_bytes: int
) -> MediaMetadata:
    """Store H.264 and AAC in MP4, without container metadata, which can hold a location."""
    duration_ms = measure_duration_ms(source)
    with open_input(source) as container:
        stream = _get_video_stream(container)
        frame = _decode_first_frame(container)
        is_playable = (stream.cctx.name, frame.format.name) == ("h264", "yuv420p") and all(
            audio.cctx.name == "aac" for audio in _select_audio_streams(container)
        )
        poster = frame.to_image().rotate(frame.rotation, expand=True)
    save_thumbnail(poster, thumbnail_path)
    if is_playable:
        _remux_video(source, destination)
    else:
        transcode_video(source, destination, max_size_bytes)
    return MediaMetadata("video/mp4", *poster.size, duration_ms)


def has_b_frames(path: Path) -> bool:
    with open_input(path) as container:
        return _get_video_stream(container).cctx.has_b_frames


def transcode_video(source: Path, destination: Path, max_size_bytes: int) -> None:
    """Encode H.264 Baseline, at a bit rate that keeps the file within max_size_bytes."""
    options = _build_encoder_options(measure_duration_ms(source), max_size_bytes)
    with open_input(source) as container:
        rotation = _decode_first_frame(container).rotation
    with open_input(source) as container, open_mp4_output(destination) as output:
        stream = _get_video_stream(container)
        video = output.add_stream("libx264", stream.guessed_rate, options)
        video.cctx.width, video.cctx.height = _get_output_size(
            stream.cctx.width, stream.cctx.height
        )
        video.cctx.pix_fmt = "yuv420p"
        video.set_display_rotation(rotation)
        if stream.time_base:
            # Phones record at a variable frame rate, which 1 / rate cannot represent.
            video.cctx.time_base = stream.time_base
        audio_streams = _select_audio_streams(container)
        if audio_streams:
            audio = output.add_stream("aac", SAMPLE_RATE, layout="mono", bit_rate=AAC_BIT_RATE)
        for frame in container.decode(stream, *audio_streams):
            if isinstance(frame, av.VideoFrame):
                frame.pict_type = av.video.frame.PictureType.NONE
                output.mux(video.encode(frame))
            elif isinstance(frame, av.AudioFrame):
                output.mux(audio.encode(frame))
        output.mux(video.encode(None))
        if audio_streams:
            output.mux(audio.encode(None))


def _remux_video(source: Path, destination: Path) -> None:
    with open_input(source) as container, open_mp4_output(destination) as output:
        streams = (_get_video_stream(container), *_select_audio_streams(container))
        copies = {stream.index: output.add_stream_from_template(stream) for stream in streams}
        for packet in container.demux(streams):
            if packet.size and packet.stream:
                packet.stream = copies[packet.stream.index]
                output.mux(packet)


def _get_video_stream(container: InputContainer) -> VideoStream:
    stream = find_video_stream(container)
    if stream is None or stream.cctx is None:
        raise InvalidMediaError("file has no video stream in a known codec")
    require_pixel_limit(stream.cctx.width, stream.cctx.height)
    return stream


def _select_audio_streams(container: InputContainer) -> list[av.AudioStream]:
    """Return the first audio stream that has a decoder, or none."""
    return [stream for stream in container.streams.audio if stream.cctx is not None][:1]


def _decode_first_frame(container: InputContainer) -> av.VideoFrame:
    frame = next(container.decode(_get_video_stream(container)), None)
    if frame is None:
        raise InvalidMediaError("video stream has no frames")
    return frame


def _get_output_size(width: int, height: int) -> tuple[int, int]:
    """yuv420p needs even dimensions."""
    scale = min(MAX_VIDEO_SIDE / max(width, height), 1)
    return max(round(width * scale / 2), 1) * 2, max(round(height * scale / 2), 1) * 2


def _build_encoder_options(duration_ms: int, max_size_bytes: int) -> dict[str, str]:
    total_bit_rate = int(max_size_bytes * 8 * PAYLOAD_RATIO * 1000 / max(duration_ms, 1))
    bit_rate = min(total_bit_rate - AAC_BIT_RATE, MAX_VIDEO_BIT_RATE)
    if bit_rate < MIN_VIDEO_BIT_RATE:
        raise MediaTooLargeError(f"{duration_ms} ms of video do not fit in {max_size_bytes} bytes")
    return {
        "profile": "baseline",
        "preset": "veryfast",
        "crf": "24",
        "maxrate": str(bit_rate),
        "bufsize": str(bit_rate),
    }
