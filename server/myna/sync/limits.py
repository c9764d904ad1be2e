"""What one account may send and store."""

from limits import RateLimitItemPerMinute

from myna.concurrency_limits import ConcurrencyLimit

MAX_BODY_SIZE_BYTES = 8 * 1024 * 1024
# Ten years of daily use take about 50 MB, and 365 requests to pull in pages of 500.
STORAGE_QUOTA_BYTES = 256 * 1024 * 1024
SYNC_RATE_LIMIT = RateLimitItemPerMinute(1200, namespace="sync")
# Each socket holds a Redis connection.
NOTICE_SOCKET_LIMIT = ConcurrencyLimit(20, namespace="notice_sockets")
