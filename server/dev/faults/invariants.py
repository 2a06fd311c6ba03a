"""Each function yields one line for each violation that it finds."""

import json
from collections import Counter
from collections.abc import Iterator, Sequence

from ansero.core.enums import Direction, FailureCode, MessageStatus
from ansero.core.schemas import JsonObject

SENT_STATUSES = {MessageStatus.SENT, MessageStatus.DELIVERED, MessageStatus.READ}


def find_storage_violations(
    acknowledged_texts: Sequence[str], thread: Sequence[JsonObject]
) -> Iterator[str]:
    row_counts = Counter(message["body"] for message in thread)
    for text in acknowledged_texts:
        if row_counts[text] != 1:
            yield f"{text!r} was acknowledged and is stored {row_counts[text]} times"


def find_delivery_violations(
    outbound_texts: Sequence[str], delivered_texts: Sequence[str]
) -> Iterator[str]:
    """outbound_texts is in the expected order of delivery."""
    indexes = {text: index for index, text in enumerate(outbound_texts)}
    previous_index = -1
    for text in delivered_texts:
        if text not in indexes:
            yield f"{text!r} reached the customer and is not a reply"
        elif indexes[text] <= previous_index:
            yield f"{text!r} reached the customer twice or out of order"
        else:
            previous_index = indexes[text]


def find_status_violations(
    thread: Sequence[JsonObject], delivered_texts: Sequence[str]
) -> Iterator[str]:
    for message in thread:
        is_unconfirmed = message["failure_code"] == FailureCode.DELIVERY_UNCONFIRMED
        if message["direction"] != Direction.OUT or is_unconfirmed:
            continue
        is_delivered = message["body"] in delivered_texts
        if message["status"] not in (SENT_STATUSES if is_delivered else {MessageStatus.FAILED}):
            yield f"{message['body']!r} has status {message['status']} with {is_delivered=}"


def find_log_violations(lines: Sequence[str], secrets: Sequence[str]) -> Iterator[str]:
    for line in lines:
        try:
            json.loads(line)
        except ValueError:
            yield f"log line is not JSON: {line}"
        if any(secret in line for secret in secrets):
            yield f"log line holds a secret: {line}"
