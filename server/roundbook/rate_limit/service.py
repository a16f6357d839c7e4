"""Fixed-window rate limits, kept in PostgreSQL so that all workers share them."""

from datetime import UTC, datetime, timedelta
from math import ceil
from typing import Annotated

from fastapi import Depends
from sqlalchemy import case, delete, select
from sqlalchemy.dialects.postgresql import insert

from roundbook.database import DatabaseDependency
from roundbook.errors import ApiError
from roundbook.hashing import compute_keyed_hash
from roundbook.rate_limit.models import RateLimitCounter
from roundbook.settings import SettingsDependency


class RateLimiter:
    def __init__(self, database: DatabaseDependency, settings: SettingsDependency) -> None:
        self.database = database
        self.secret_key = settings.secret_key

    def count_request(self, scope: str, subject: str, limit: int, window: timedelta) -> None:
        """Raise a 429 once `subject` exceeds `limit` requests in `scope` within `window`."""
        now = datetime.now(UTC)
        is_expired = RateLimitCounter.window_ends_at <= now
        increment = (
            insert(RateLimitCounter)
            .values(
                key_hash=compute_keyed_hash(self.secret_key, scope, subject),
                request_count=1,
                window_ends_at=now + window,
            )
            .on_conflict_do_update(
                index_elements=[RateLimitCounter.key_hash],
                set_={
                    "request_count": case(
                        (is_expired, 1), else_=RateLimitCounter.request_count + 1
                    ),
                    "window_ends_at": case(
                        (is_expired, now + window), else_=RateLimitCounter.window_ends_at
                    ),
                },
            )
            .returning(RateLimitCounter.request_count, RateLimitCounter.window_ends_at)
        )
        # SKIP LOCKED keeps concurrent cleanups from deadlocking.
        expired_keys = (
            select(RateLimitCounter.key_hash).where(is_expired).with_for_update(skip_locked=True)
        )
        with self.database.begin() as session:
            request_count, window_ends_at = session.execute(increment).one()
            session.execute(
                delete(RateLimitCounter).where(RateLimitCounter.key_hash.in_(expired_keys))
            )
        if request_count > limit:
            retry_after_sec = ceil((window_ends_at - now).total_seconds())
            raise ApiError(429, "rate_limited", f"Too many {scope} requests.", retry_after_sec)


RateLimiterDependency = Annotated[RateLimiter, Depends()]
