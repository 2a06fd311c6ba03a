"""JSON logs. An exception's message can quote user data, so only its type and stack are logged."""

import logging
import traceback

import structlog
from structlog.typing import ExcInfo, Processor


def configure_logging() -> None:
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(format_exception),
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(processors=[*processors, renderer], cache_logger_on_first_use=True)

    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(foreign_pre_chain=processors, processor=renderer)
    )
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)


def format_exception(exc_info: ExcInfo) -> str:
    exception_type, _, stack = exc_info
    return "".join([*traceback.format_tb(stack), exception_type.__qualname__])
