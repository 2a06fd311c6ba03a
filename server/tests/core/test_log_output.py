import logging
from contextlib import redirect_stdout
from io import StringIO

import pytest
import structlog

from ansero.core.logs import configure_logging


class RecordingStream(StringIO):
    def __init__(self):
        super().__init__()
        self.chunks = []

    def write(self, text):
        self.chunks.append(text)


@pytest.fixture(autouse=True)
def restored_configuration(monkeypatch):
    monkeypatch.setattr(logging.root, "handlers", [])
    configuration = structlog.get_config()
    yield
    structlog.configure(**configuration)
    logging.captureWarnings(False)


def test_line_and_its_newline_are_one_write():
    with redirect_stdout(RecordingStream()) as stream:
        configure_logging()
        structlog.get_logger().info("request")

    assert [chunk[-2:] for chunk in stream.chunks] == ["}\n"]
