"""The fault test's checks must be able to fail."""

import pytest

from dev.faults import invariants


@pytest.mark.parametrize("row_count", [0, 2])
def test_lost_or_duplicated_row_is_violation(row_count):
    thread = [{"body": "a"}] * row_count

    assert len(list(invariants.find_storage_violations(["a"], thread))) == 1


@pytest.mark.parametrize("delivered_texts", [["a", "a"], ["b", "a"], ["a", "note"]])
def test_repeated_reordered_or_unknown_delivery_is_violation(delivered_texts):
    assert len(list(invariants.find_delivery_violations(["a", "b"], delivered_texts))) == 1


@pytest.mark.parametrize(
    ("status", "delivered_texts"), [("sent", []), ("queued", []), ("failed", ["a"])]
)
def test_status_that_contradicts_delivery_is_violation(status, delivered_texts):
    thread = [{"body": "a", "direction": "out", "status": status, "failure_code": None}]

    assert len(list(invariants.find_status_violations(thread, delivered_texts))) == 1


@pytest.mark.parametrize("line", ["Traceback", '{"token": "secret"}'])
def test_plain_or_secret_log_line_is_violation(line):
    assert len(list(invariants.find_log_violations([line], ["secret"]))) == 1
