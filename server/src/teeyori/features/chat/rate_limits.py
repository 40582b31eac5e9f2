from limits import RateLimitItemPerMinute

# Far above typing speed, because an outbox sends a whole offline day's messages at once.
MESSAGES_PER_MEMBER = RateLimitItemPerMinute(600, namespace="messages-per-member")
