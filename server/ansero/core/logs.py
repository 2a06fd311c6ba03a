"""JSON logs. An exception's message can quote user data, so only its type and stack are logged."""

import logging
import sys
import traceback

import structlog
from structlog.typing import ExcInfo, Processor


def configure_logging() -> None:
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(_format_exception),
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(
        processors=[*processors, renderer],
        # The default writes a long line and its newline separately, so concurrent lines can merge.
        logger_factory=structlog.WriteLoggerFactory(sys.stdout),
        cache_logger_on_first_use=True,
    )

    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(foreign_pre_chain=processors, processor=renderer)
    )
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.captureWarnings(True)


def _format_exception(exc_info: ExcInfo) -> str:
    _, exception, stack = exc_info
    return "".join([*traceback.format_tb(stack), _format_types(exception)])


def _format_types(exception: BaseException) -> str:
    name = type(exception).__qualname__
    return f"{name} from {_format_types(exception.__cause__)}" if exception.__cause__ else name
