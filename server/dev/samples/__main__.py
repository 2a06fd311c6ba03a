"""Writes a sample file to standard output: python -m dev.samples audio|video"""

import sys

from dev.samples.recordings import build_audio, build_video

BUILDERS = {"audio": lambda: build_audio(40), "video": lambda: build_video(6)}

sys.stdout.buffer.write(BUILDERS[sys.argv[1]]())
