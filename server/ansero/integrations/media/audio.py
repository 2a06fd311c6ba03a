from collections.abc import Iterator
from itertools import chain
from pathlib import Path
from statistics import fmean

import av
from av.container import InputContainer

from ansero.integrations.media.containers import measure_duration_ms, open_input, open_mp4_output
from ansero.integrations.media.errors import InvalidMediaError
from ansero.integrations.media.metadata import MediaMetadata

SAMPLE_RATE = 48_000
AAC_BIT_RATE = 64_000
OPUS_BIT_RATE = 32_000

WAVEFORM_LENGTH = 48
MAX_WAVEFORM_LEVEL = 100
ANALYSIS_SAMPLE_RATE = 8000
ANALYSIS_FRAME_SIZE = 160


def normalize_audio(source: Path, destination: Path) -> MediaMetadata:
    """Store AAC in MP4, which both phones can play and seek. iOS before 18.4 cannot play Ogg."""
    duration_ms = measure_duration_ms(source)
    waveform = _compute_waveform(source)
    convert_audio(source, destination, "audio/mp4")
    return MediaMetadata("audio/mp4", duration_ms=duration_ms, waveform=waveform)


def convert_audio(source: Path, destination: Path, mime_type: str) -> None:
    """Encode mono Opus for audio/ogg and mono AAC for audio/mp4."""
    is_ogg = mime_type == "audio/ogg"
    with (
        open_input(source) as container,
        av.open(str(destination), "w", "ogg") if is_ogg else open_mp4_output(destination) as output,
    ):
        stream = output.add_stream("libopus" if is_ogg else "aac", SAMPLE_RATE, layout="mono")
        stream.cctx.bit_rate = OPUS_BIT_RATE if is_ogg else AAC_BIT_RATE
        for frame in _decode_frames(container):
            output.mux(stream.encode(frame))


def _decode_frames(container: InputContainer) -> Iterator[av.AudioFrame | None]:
    """The final None flushes an encoder or a resampler."""
    if not container.streams.audio:
        raise InvalidMediaError("file has no audio stream")
    return chain(container.decode(container.streams.audio[0]), [None])


def _compute_waveform(path: Path) -> list[int]:
    resampler = av.AudioResampler("s16", "mono", ANALYSIS_SAMPLE_RATE, ANALYSIS_FRAME_SIZE)
    with open_input(path) as container:
        peaks = [
            max(map(abs, memoryview(bytes(frame.planes[0])).cast("h")[: frame.samples]))
            for decoded_frame in _decode_frames(container)
            for frame in resampler.resample(decoded_frame)
        ]
    if not peaks:
        raise InvalidMediaError("audio stream has no samples")
    bucket_size = max(len(peaks) // WAVEFORM_LENGTH, 1)
    start_indexes = [index * len(peaks) // WAVEFORM_LENGTH for index in range(WAVEFORM_LENGTH)]
    levels = [fmean(peaks[start : start + bucket_size]) for start in start_indexes]
    max_level = max(levels) or 1
    return [round(level / max_level * MAX_WAVEFORM_LEVEL) for level in levels]
