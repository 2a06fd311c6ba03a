from datetime import timedelta

from ansero.core.rate_limits import RateLimit

TOKENS_PER_ADDRESS = RateLimit("webchat_tokens", 30, timedelta(hours=1))
MESSAGES_PER_ADDRESS = RateLimit("webchat_address_messages", 120, timedelta(minutes=1))
UPLOADS_PER_ADDRESS = RateLimit("webchat_uploads", 40, timedelta(hours=1))
MESSAGES_PER_VISITOR = RateLimit("webchat_visitor_messages", 30, timedelta(minutes=1))
REQUESTS_PER_VISITOR = RateLimit("webchat_requests", 300, timedelta(minutes=1))

MIN_TYPING_INTERVAL = timedelta(seconds=1)
