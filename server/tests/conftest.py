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

settings.register_profile("seeded", derandomize=True, deadline=None, max_examples=50, database=None)
settings.load_profile("seeded")
