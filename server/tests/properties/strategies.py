import os
from importlib import import_module

from hypothesis import HealthCheck, Phase, settings
from hypothesis import strategies as st

# Hypothesis draws constants from the imported modules, and only some tests import this one.
import_module("ansero.worker")

# Examples share one test's records, so a failure is reported as found and not shrunk.
property_settings = settings(
    max_examples=int(os.environ.get("PROPERTY_EXAMPLE_COUNT", "20")),
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)

# Values that JSON can hold and that PostgreSQL, Python or a header often cannot.
BOUNDARY_VALUES = [
    *["", " ", "\0", "a\0b", "\ud800", "\r\n", "%_\\", "'\"<b>", "İß²٣", "👍" * 100, "a" * 3000],
    *["../x", "http://[", "+0", "1e999", "NaN", "Infinity", "9" * 30],
    *["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "2027-01-15T14:30:00"],
    *[-1, 0, 2**31, 2**63, -(2**63) - 1, 10**400, 1e308, float("inf"), float("nan")],
    *[None, True, [], {}, [None], ["\0"], {"\0": "\ud800"}],
]

json_scalars = st.none() | st.booleans() | st.integers() | st.floats() | st.text(st.characters())
json_values = st.sampled_from(BOUNDARY_VALUES) | st.recursive(
    json_scalars,
    lambda children: st.lists(children) | st.dictionaries(st.text(), children),
    max_leaves=4,
)
