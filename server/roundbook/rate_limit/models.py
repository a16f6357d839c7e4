from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from roundbook.database import Base


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    # A keyed hash, so the table holds no email address, client address or user id.
    key_hash: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    window_ends_at: Mapped[datetime] = mapped_column(index=True)
