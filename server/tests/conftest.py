import structlog
from hypothesis import settings

pytest_plugins = [
    "tests.fixtures.server",
    "tests.fixtures.records",
    "tests.fixtures.clients",
    "tests.fixtures.accounts",
    "tests.fixtures.channels",
    "tests.fixtures.processes",
    "tests.fixtures.record_factories",
]

# The default renderer formats each frame's variables, which blocks the event loop for seconds.
renderer = structlog.dev.ConsoleRenderer(exception_formatter=structlog.dev.plain_traceback)
structlog.configure(processors=[renderer])

settings.register_profile("seeded", derandomize=True, deadline=None, max_examples=50, database=None)
settings.load_profile("seeded")
