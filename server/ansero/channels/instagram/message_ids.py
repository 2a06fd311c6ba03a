"""An Instagram message id is Base64 text with Z as an escape character.

Some accounts get one prefix in the send response and another in webhooks about the same message.
"""

import base64
import re

SEND_RESPONSE_PREFIX = b"new_ig_dm_item:"
WEBHOOK_PREFIX = b"ig_dm_item:"

ESCAPE_SEQUENCES = {"Z": "ZA", "/": "ZB", "+": "ZC", "=": "ZD"}
ESCAPED_CHARACTERS = {sequence: character for character, sequence in ESCAPE_SEQUENCES.items()}


def normalize_message_id(message_id: str) -> str:
    """Return the form of message_id that webhooks use."""
    unescaped_id = re.sub("Z[A-D]", lambda match: ESCAPED_CHARACTERS[match[0]], message_id)
    try:
        decoded_id = base64.b64decode(unescaped_id, validate=True)
    except ValueError:
        return message_id
    if not decoded_id.startswith(SEND_RESPONSE_PREFIX):
        return message_id
    encoded_id = base64.b64encode(WEBHOOK_PREFIX + decoded_id.removeprefix(SEND_RESPONSE_PREFIX))
    return encoded_id.decode().translate(str.maketrans(ESCAPE_SEQUENCES))
