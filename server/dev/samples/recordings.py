"""Synthesizes audio and video files."""

import math
from array import array
from io import BytesIO
from typing import Literal

import av
from av.container import OutputContainer
from PIL import Image, ImageDraw

SAMPLE_RATE = 8000
FRAME_RATE = 15
NOTE_FREQUENCIES = [262, 330, 392, 440, 392, 330, 294]
NOTE_VOLUMES = [0.5, 0.9, 0.3, 0.7, 1.0, 0.15, 0.6, 0.8, 0.25, 0.45, 0.1]
NOTE_SAMPLE_COUNT = SAMPLE_RATE // 2

AudioCodec = Literal["aac", "libopus"]


def build_audio(
    duration_seconds: float,
    *,
    container_format: str = "ogg",
    codec: AudioCodec = "libopus",
    leading_silence_seconds: float = 0,
) -> bytes:
    buffer = BytesIO()
    with av.open(buffer, "w", container_format) as output:
        stream = output.add_stream(codec, SAMPLE_RATE, layout="mono")
        _write_melody(output, stream, duration_seconds, leading_silence_seconds)
    return buffer.getvalue()


def build_video(
    duration_seconds: float,
    *,
    size: tuple[int, int] = (480, 270),
    container_format: str = "mp4",
    codec: str = "libx264",
    rotation: int = 0,
    metadata: dict[str, str] | None = None,
) -> bytes:
    buffer = BytesIO()
    with av.open(buffer, "w", container_format) as output:
        output.metadata.update(metadata or {})
        video = output.add_stream(codec, FRAME_RATE)
        assert isinstance(video, av.VideoStream)
        video.cctx.width, video.cctx.height = size
        # The encoded bytes would otherwise depend on the number of cores.
        video.cctx.thread_count = 1
        video.set_display_rotation(rotation)
        audio_codec: AudioCodec = "libopus" if container_format == "webm" else "aac"
        audio = output.add_stream(audio_codec, SAMPLE_RATE, layout="mono")
        for index in range(round(duration_seconds * FRAME_RATE)):
            frame = av.VideoFrame.from_image(_draw_frame(size, index / FRAME_RATE))
            output.mux(video.encode(frame))
        output.mux(video.encode(None))
        _write_melody(output, audio, duration_seconds, leading_silence_seconds=0)
    return buffer.getvalue()


def _draw_frame(size: tuple[int, int], time_seconds: float) -> Image.Image:
    width, height = size
    image = Image.new("RGB", size, "#dbeafe")
    center = (width * (0.5 + 0.3 * math.sin(time_seconds * 2)), height / 2)
    ImageDraw.Draw(image).circle(center, height / 4, fill="#2563eb")
    return image


def _write_melody(
    output: OutputContainer,
    stream: av.AudioStream,
    duration_seconds: float,
    leading_silence_seconds: float,
) -> None:
    first_index = leading_silence_seconds * SAMPLE_RATE
    indexes = range(round(duration_seconds * SAMPLE_RATE))
    samples = array("h", (_compute_sample(i) if i >= first_index else 0 for i in indexes))
    frame = av.AudioFrame("s16", "mono", len(samples))
    frame.planes[0].update(samples.tobytes())
    frame.sample_rate = SAMPLE_RATE
    frame.pts = 0
    output.mux([*stream.encode(frame), *stream.encode(None)])


def _compute_sample(index: int) -> int:
    note_index, offset = divmod(index, NOTE_SAMPLE_COUNT)
    frequency = NOTE_FREQUENCIES[note_index % len(NOTE_FREQUENCIES)]
    volume = NOTE_VOLUMES[note_index % len(NOTE_VOLUMES)] * (1 - offset / NOTE_SAMPLE_COUNT)
    return round(16_000 * volume * math.sin(math.tau * frequency * offset / SAMPLE_RATE))
